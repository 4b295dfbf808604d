import type { Clock } from '@/types/adapters';

import type { ConditionsStore } from './conditions';

/** The computer's clock plus the panel's offset. Timers that a change of the offset passes run at once. */
export function createPreviewClock(conditions: ConditionsStore): Clock {
  const getTime = (): number => Date.now() + conditions.getState().clockOffsetMs;

  return {
    getTime,
    setTimer(callback, delayMs) {
      const dueAt = getTime() + delayMs;
      let timerId = setTimeout(runTimer, delayMs);
      const unsubscribe = conditions.subscribe(() => {
        clearTimeout(timerId);
        timerId = setTimeout(runTimer, dueAt - getTime());
      });

      function cancelTimer(): void {
        clearTimeout(timerId);
        unsubscribe();
      }

      function runTimer(): void {
        cancelTimer();
        callback();
      }

      return cancelTimer;
    },
  };
}
