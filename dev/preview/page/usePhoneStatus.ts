import { useSyncExternalStore } from 'react';

import type { NowPlaying } from '@/types/adapters';
import { formatClockTime } from '@/utils/clockTime';

import type { PreviewPhone } from '../phone/previewPhone';

const POLL_INTERVAL_MS = 200;

interface PhoneStatus {
  timeText: string;
  isCapturing: boolean;
  nowPlaying: NowPlaying | null;
  settingsOpenCount: number;
}

function subscribeToPolling(onPoll: () => void): () => void {
  const intervalId = setInterval(onPoll, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Returns what the phone's system interface shows. It polls, because the stand-ins emit no change events. */
export function usePhoneStatus({ adapters }: PreviewPhone): PhoneStatus {
  const { clock, system, microphone, mediaSession, microphonePermission } = adapters;
  return {
    timeText: useSyncExternalStore(subscribeToPolling, () =>
      formatClockTime(clock.getTime(), system.getStatus().is24HourClock),
    ),
    isCapturing: useSyncExternalStore(subscribeToPolling, microphone.getCaptureState) === 'capturing',
    nowPlaying: useSyncExternalStore(subscribeToPolling, mediaSession.getNowPlaying),
    settingsOpenCount: useSyncExternalStore(subscribeToPolling, microphonePermission.getSettingsOpenCount),
  };
}
