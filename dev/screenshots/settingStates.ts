import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES, NOISE_COLOURS } from '@/types/settings';

import { createSamplePreset } from '../preview/automation/samplePresets';
import {
  ADAPTIVE_SETTINGS,
  createScrollStep,
  LIFTING_STATE,
  type ScreenState,
  type ScreenStates,
} from './screenState';

/** The name prompt above the keyboard, after submitting `name` if there is one. */
function createNamePromptState(name?: string): ScreenState {
  return {
    route: '/sound',
    conditions: { isKeyboardShown: true },
    presets: [createSamplePreset('Rain')],
    async prepare({ pressControl, submitPresetName }) {
      await pressControl('Save as preset');
      if (name !== undefined) await submitPresetName(name);
    },
  };
}

function createOverlayState(room: boolean, noise: boolean, change: boolean): ScreenState {
  const settings = { ...LIFTING_STATE.settings, showOverlays: { room, noise, change } };
  return { ...LIFTING_STATE, route: '/sound-shape', settings };
}

export const SOUND_STATES: ScreenStates = {
  ...Object.fromEntries(
    NOISE_COLOURS.map((colour) => [`sound-${colour}`, { route: '/sound', settings: { colour } }]),
  ),
  'sound-playing': {
    route: '/sound',
    settings: { colour: 'warmPink', tone: 62, timerClockTime: '06:30' },
    isPlaying: true,
  },
  'sound-name-prompt': createNamePromptState(),
  'sound-name-empty': createNamePromptState(''),
  'sound-name-too-long': createNamePromptState('Rain on the conservatory roof at half past two'),
  'sound-name-duplicate': createNamePromptState('rain'),
  'sound-saved': {
    route: '/sound',
    async prepare({ pressControl, submitPresetName }) {
      await pressControl('Save as preset');
      await submitPresetName('Rain');
    },
  },
};

export const ADAPTIVE_STATES: ScreenStates = {
  'adaptive-off': { route: '/adaptive' },
  'adaptive-explanation': {
    route: '/adaptive',
    prepare: ({ pressControl }) => pressControl('Adaptive Masking', 'switch'),
  },
  'adaptive-waiting': {
    route: '/adaptive',
    conditions: { permission: 'wait' },
    settings: { micExplained: true },
    prepare: ({ pressControl }) => pressControl('Adaptive Masking', 'switch'),
  },
  'adaptive-denied': {
    route: '/adaptive',
    conditions: { permission: 'deny' },
    settings: { micExplained: true },
    prepare: ({ pressControl }) => pressControl('Adaptive Masking', 'switch'),
  },
  'adaptive-on-stopped': { route: '/adaptive', settings: ADAPTIVE_SETTINGS },
  'adaptive-listening': { ...LIFTING_STATE, route: '/adaptive' },
  'adaptive-max-lift-0': {
    route: '/adaptive',
    settings: { ...ADAPTIVE_SETTINGS, maxLiftDb: 0 },
    isPlaying: true,
  },
};

const CUSTOM_TIMER_STATE: ScreenState = { route: '/timer', prepare: createScrollStep(/^Stop (after|at) /) };

export const TIMER_STATES: ScreenStates = {
  'timer-off': { route: '/timer' },
  'timer-chosen-stopped': { route: '/timer', settings: { timerMinutes: 45 } },
  'timer-running': { route: '/timer', settings: { timerMinutes: 480 }, isPlaying: true },
  'timer-custom-minimum': { ...CUSTOM_TIMER_STATE, settings: { timerMinutes: MIN_TIMER_MINUTES } },
  'timer-custom-maximum': { ...CUSTOM_TIMER_STATE, settings: { timerMinutes: MAX_TIMER_MINUTES } },
  'timer-clock-time': { ...CUSTOM_TIMER_STATE, settings: { timerClockTime: '06:30' } },
  'timer-12-hour': {
    ...CUSTOM_TIMER_STATE,
    conditions: { is12HourClock: true },
    settings: { timerClockTime: '10:30' },
  },
};

export const SOUND_SHAPE_STATES: ScreenStates = {
  'shape-all-overlays': createOverlayState(true, true, true),
  'shape-room-off': createOverlayState(false, true, true),
  'shape-noise-off': createOverlayState(true, false, true),
  'shape-change-off': createOverlayState(true, true, false),
  'shape-all-off': createOverlayState(false, false, false),
  'shape-listening-off': { route: '/sound-shape', isPlaying: true },
  'shape-stopped': { route: '/sound-shape' },
};
