import { NOISE_COLOURS } from '@/types/settings';

import { createSamplePreset } from '../preview/automation/samplePresets';
import { createScrollStep, type ScreenState, type ScreenStates } from './screenState';

const RAIN_SETTINGS = { colour: 'warmPink', tone: 62, volume: 0.5, adaptiveOn: true } as const;

const LIST_STATE: ScreenState = {
  route: '/presets',
  presets: [
    createSamplePreset('Night train', { colour: 'deepBrown', tone: 30, volume: 0.7 }),
    createSamplePreset('Afternoon nap', { colour: 'white', tone: 70, volume: 0.3 }),
    createSamplePreset('Hotel room', { colour: 'fan', tone: 80, volume: 0.55 }),
    createSamplePreset('Snoring', { volume: 0.6, adaptiveOn: true, maxLiftDb: 9 }),
    createSamplePreset('Rain', RAIN_SETTINGS),
  ],
};

function createMenuActionState(action: string): ScreenState {
  return {
    ...LIST_STATE,
    async prepare({ pressControl }) {
      await pressControl('Options for Snoring');
      await pressControl(action);
    },
  };
}

export const PRESET_STATES: ScreenStates = {
  'presets-empty': { route: '/presets' },
  'presets-list': LIST_STATE,
  'presets-current': {
    ...LIST_STATE,
    settings: { ...RAIN_SETTINGS, micExplained: true, timerClockTime: '06:30' },
    isPlaying: true,
  },
  'presets-long-names': {
    route: '/presets',
    presets: ['W'.repeat(40), 'Rain on the conservatory roof at 3 a.m.', 'Дождь за окном'].map((name) =>
      createSamplePreset(name),
    ),
  },
  'presets-many': {
    route: '/presets',
    presets: Array.from({ length: 200 }, (_, index) =>
      createSamplePreset(`Night ${index + 1}`, { colour: NOISE_COLOURS[index % NOISE_COLOURS.length] }),
    ),
  },
  'presets-swiping': {
    ...LIST_STATE,
    prepare: ({ beginDrag, getControl }) => beginDrag(getControl('button', /^Snoring,/), -105, 0),
  },
  'presets-row-menu': { ...LIST_STATE, prepare: ({ pressControl }) => pressControl('Options for Snoring') },
  'presets-undo': createMenuActionState('Delete'),
  'presets-rename': { ...createMenuActionState('Rename'), conditions: { isKeyboardShown: true } },
};

export const ABOUT_STATES: ScreenStates = {
  'about-statements': { route: '/about' },
  'about-version': {
    route: '/about',
    prepare: createScrollStep('Reset all settings'),
  },
  'about-licences': { route: '/licences' },
  'about-reset': { route: '/about', prepare: ({ pressControl }) => pressControl('Reset all settings') },
};
