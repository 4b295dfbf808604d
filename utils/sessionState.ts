import type { SessionState } from '@/types/session';

/** Returns whether the last request was Play, so that the main control offers Stop. */
export function isSessionActive(state: SessionState): boolean {
  return state === 'starting' || state === 'playing' || state === 'interrupted';
}

/** Returns whether the session has ended or never began, so that the app holds no audio resource. */
export function isSessionEnded(state: SessionState): state is 'idle' | 'stopped' {
  return state === 'idle' || state === 'stopped';
}
