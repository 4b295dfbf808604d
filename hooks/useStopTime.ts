import { isSessionActive } from '@/utils/sessionState';
import { getStopAt } from '@/utils/sleepTimer';
import { MS_PER_MINUTE } from '@/utils/timeUnits';

import { useSession } from './appServices';
import { useCurrentTime } from './useCurrentTime';
import { useTimerSettings } from './useTimerSettings';

interface StopTime {
  /** While stopped, the time at which the chosen timer would expire if playback started now. */
  stopAt: number | null;
  isRunning: boolean;
}

export function useStopTime(): StopTime {
  const timer = useTimerSettings();
  const isActive = useSession((session) => isSessionActive(session.state));
  const sessionStopAt = useSession((session) => session.stopAt);
  // Only a duration that has not started yet gives a different time of day as the clock advances.
  const now = useCurrentTime(!isActive && timer.timerMinutes !== null ? MS_PER_MINUTE : null);
  return isActive
    ? { stopAt: sessionStopAt, isRunning: sessionStopAt !== null }
    : { stopAt: getStopAt(timer, now), isRunning: false };
}
