import { MS_PER_MINUTE } from '@/utils/timeUnits';

import { ADAPTIVE_SETTINGS, LIFTING_STATE, type ScreenStates } from './screenState';

export const PLAYER_STATES: ScreenStates = {
  'player-fresh': {},
  'player-starting': { conditions: { output: 'hangs' }, prepare: ({ pressControl }) => pressControl('Play') },
  'player-playing': { isPlaying: true },
  'player-lifting': LIFTING_STATE,
  'player-fading-out': {
    isPlaying: true,
    async prepare({ advanceClock, pressControl }) {
      await advanceClock(MS_PER_MINUTE);
      await pressControl('Stop');
    },
  },
  'player-timer-fade': {
    settings: { timerMinutes: 15 },
    isPlaying: true,
    prepare: ({ advanceClock }) => advanceClock(14 * MS_PER_MINUTE),
  },
  'player-interrupted': {
    isPlaying: true,
    prepare: ({ setConditions }) => setConditions({ isInCall: true }),
  },
  'player-stopped-with-reason': {
    isPlaying: true,
    prepare: ({ page }) => page.getByRole('button', { name: 'Disconnect headphones' }).click(),
  },
  'player-output-error': {
    conditions: { output: 'fails' },
    prepare: ({ pressControl }) => pressControl('Play'),
  },
  'player-microphone-denied': {
    conditions: { permission: 'deny' },
    settings: { micExplained: true },
    isPlaying: true,
    prepare: ({ pressControl }) => pressControl('Adaptive Masking', 'switch'),
  },
  'player-microphone-unavailable': {
    conditions: { isMicrophoneLost: true },
    settings: ADAPTIVE_SETTINGS,
    isPlaying: true,
  },
  'player-menu': { prepare: ({ pressControl }) => pressControl('Menu') },
  'player-storage-read-error': { conditions: { isStorageReadFailing: true } },
  'player-storage-write-error': {
    conditions: { isStorageWriteFailing: true },
    prepare: ({ pressControl }) => pressControl('Louder'),
  },
};
