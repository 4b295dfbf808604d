import type { TimerSettings } from '@/types/settings';

import { parseTimeOfDay } from './clockTime';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from './timeUnits';

/** Returns the next local occurrence of `clockTime` that leaves a minute for the fade. */
function getNextOccurrence(clockTime: string, now: number): number {
  const { hours, minutes } = parseTimeOfDay(clockTime);
  const earliest = new Date(now + MS_PER_MINUTE);
  // Calendar arithmetic, because a day has 23 or 25 hours at a daylight-saving change.
  const getOccurrence = (dayOffset: number): Date =>
    new Date(earliest.getFullYear(), earliest.getMonth(), earliest.getDate() + dayOffset, hours, minutes);
  const today = getOccurrence(0);
  if (today >= earliest) return today.getTime();
  // When the clocks go back an hour repeats, and the Date constructor picks its first occurrence.
  const repeat = new Date(today.getTime() + MINUTES_PER_HOUR * MS_PER_MINUTE);
  const isRepeatAhead = repeat.getHours() === hours && repeat >= earliest;
  return (isRepeatAhead ? repeat : getOccurrence(1)).getTime();
}

/** Returns when a timer that starts at `now` expires, or `null` without a timer. */
export function getStopAt({ timerMinutes, timerClockTime }: TimerSettings, now: number): number | null {
  if (timerMinutes !== null) return now + timerMinutes * MS_PER_MINUTE;
  if (timerClockTime !== null) return getNextOccurrence(timerClockTime, now);
  return null;
}
