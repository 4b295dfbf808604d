import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Session } from '@/types/session';

/** Written only by services/playback. */
export type SessionStore = StoreApi<Session>;

export function createSessionStore(): SessionStore {
  return createStore<Session>(() => ({
    state: 'idle',
    startedAt: null,
    stopAt: null,
    timerStartedAt: null,
    isTimerFading: false,
    micState: 'off',
    micPrompt: 'none',
    automaticStop: null,
  }));
}
