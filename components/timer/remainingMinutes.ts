import { MS_PER_MINUTE } from '@/utils/timeUnits';

/** Rounds up, so that the last minute reads as 1 and not as 0. */
export function getRemainingMinutes(stopAt: number, now: number): number {
  return Math.max(1, Math.ceil((stopAt - now) / MS_PER_MINUTE));
}
