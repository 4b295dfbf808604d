import { createSimulatedMediaSession } from '@/dev/standIns/simulatedMediaSession';

/** Records each `show` and `hide` in a Jest mock. */
export function createFakeMediaSession() {
  const mediaSession = createSimulatedMediaSession();
  return { ...mediaSession, show: jest.fn(mediaSession.show), hide: jest.fn(mediaSession.hide) };
}
