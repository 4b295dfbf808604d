import type { TimerSettings } from '@/types/settings';

import { parseTimeOfDay } from './clockTime';
import { MS_PER_MINUTE } from './timeUnits';

/** Returns the next local occurrence of `clockTime` that leaves a minute for the fade. */
function getNextOccurrence(clockTime: string, now: number): number {
  const { hours, minutes } = parseTimeOfDay(clockTime);
  const earliest = new Date(now + MS_PER_MINUTE);
  // Calendar arithmetic, because a day has 23 or 25 hours at a daylight-saving change.
  const getOccurrence = (dayOffset: number): number =>
    new Date(
      earliest.getFullYear(),
      earliest.getMonth(),
      earliest.getDate() + dayOffset,
      hours,
      minutes,
    ).getTime();
  return getOccurrence(0) >= earliest.getTime() ? getOccurrence(0) : getOccurrence(1);
}

/** Returns when a timer that starts at `now` expires, or `null` without a timer. */
export function getStopAt({ timerMinutes, timerClockTime }: TimerSettings, now: number): number | null {
  if (timerMinutes !== null) return now + timerMinutes * MS_PER_MINUTE;
  if (timerClockTime !== null) return getNextOccurrence(timerClockTime, now);
  return null;
}
