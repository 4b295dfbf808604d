import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES, type TimerSettings } from '@/types/settings';
import { clamp } from '@/utils/clamp';
import { formatTimeOfDay, parseTimeOfDay, type TimeOfDay } from '@/utils/clockTime';
import { MINUTES_PER_HOUR } from '@/utils/timeUnits';

export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const DEFAULT_DURATION_MINUTES = MINUTES_PER_HOUR;
const DEFAULT_CLOCK_TIME = '07:00';

/** The custom picker's value. It has no effect on playback until it is confirmed. */
export interface TimerDraft {
  kind: 'duration' | 'clockTime';
  durationMinutes: number;
  clockTime: TimeOfDay;
}

export function splitMinutes(totalMinutes: number): TimeOfDay {
  return { hours: Math.floor(totalMinutes / MINUTES_PER_HOUR), minutes: totalMinutes % MINUTES_PER_HOUR };
}

export function createDraft({ timerMinutes, timerClockTime }: TimerSettings): TimerDraft {
  return {
    kind: timerClockTime === null ? 'duration' : 'clockTime',
    durationMinutes: timerMinutes ?? DEFAULT_DURATION_MINUTES,
    clockTime: parseTimeOfDay(timerClockTime ?? DEFAULT_CLOCK_TIME),
  };
}

/** A duration stops at its limits; a clock time wraps around midnight. */
export function stepDraft(draft: TimerDraft, stepMinutes: number): TimerDraft {
  if (draft.kind === 'duration') {
    const durationMinutes = clamp(draft.durationMinutes + stepMinutes, MIN_TIMER_MINUTES, MAX_TIMER_MINUTES);
    return { ...draft, durationMinutes };
  }
  const minuteOfDay = draft.clockTime.hours * MINUTES_PER_HOUR + draft.clockTime.minutes + stepMinutes;
  return { ...draft, clockTime: splitMinutes((minuteOfDay + MINUTES_PER_DAY) % MINUTES_PER_DAY) };
}

export function convertDraftToTimer({ kind, durationMinutes, clockTime }: TimerDraft): TimerSettings {
  return kind === 'duration'
    ? { timerMinutes: durationMinutes, timerClockTime: null }
    : { timerMinutes: null, timerClockTime: formatTimeOfDay(clockTime, true) };
}
