import { useEffect, useReducer } from 'react';

import { MS_PER_MINUTE } from '@/utils/timeUnits';

import { useAppServices } from './appServices';
import { useIsScreenVisible } from './useIsScreenVisible';

/**
 * Returns the current time and, while the screen is visible, renders again at each `alignedTo + n * intervalMs`.
 * The defaults suit a wall clock. A countdown passes its deadline as `alignedTo`; a `null` interval never ticks.
 */
export function useCurrentTime(intervalMs: number | null = MS_PER_MINUTE, alignedTo = 0): number {
  const { clock } = useAppServices();
  const isVisible = useIsScreenVisible();
  const [tickCount, countTick] = useReducer((count: number) => count + 1, 0);
  const now = clock.getTime();
  const nextTickAt =
    isVisible && intervalMs !== null
      ? alignedTo + (Math.floor((now - alignedTo) / intervalMs) + 1) * intervalMs
      : null;

  // `tickCount` is a dependency because a timer that fires early leaves `nextTickAt` unchanged.
  useEffect(
    () => (nextTickAt === null ? undefined : clock.setTimer(countTick, nextTickAt - clock.getTime())),
    [clock, nextTickAt, tickCount],
  );

  return now;
}
