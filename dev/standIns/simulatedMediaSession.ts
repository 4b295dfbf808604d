import { createNanoEvents } from 'nanoevents';

import type { MediaSession, MediaSessionEvents, NowPlaying } from '@/types/adapters';

export interface SimulatedMediaSession extends MediaSession {
  /** Returns what the lock screen shows, or `null` while the controls are hidden. */
  getNowPlaying(): NowPlaying | null;
  /** Also emits while the controls are hidden, as iOS does. */
  pressControl(control: keyof MediaSessionEvents): void;
}

export function createSimulatedMediaSession(): SimulatedMediaSession {
  const emitter = createNanoEvents<MediaSessionEvents>();
  let shownNowPlaying: NowPlaying | null = null;

  return {
    on: (name, listener) => emitter.on(name, listener),
    async show(nowPlaying) {
      shownNowPlaying = nowPlaying;
    },
    async hide() {
      shownNowPlaying = null;
    },
    getNowPlaying: () => shownNowPlaying,
    pressControl: (control) => emitter.emit(control),
  };
}
