import type { Clock } from '@/types/adapters';

const CHECK_INTERVAL_MS = 1000;

/** One missed check is not a stall: after a busy JavaScript thread, a timer can run before the ticks that are queued. */
const MAX_MISSED_CHECK_COUNT = 2;

export interface StallWatchdog {
  recordTick(): void;
  /** Checks for missing ticks, at most once per interval. For callers that run while timers are frozen. */
  checkIfDue(): void;
  dispose(): void;
}

/** Calls `onStall` when ticks stop arriving. A failed native restart of the output emits no event. */
export function createStallWatchdog(clock: Clock, onStall: () => void): StallWatchdog {
  let lastCheckTime = clock.getTime();
  let missedCheckCount = 0;
  let hasTicked = false;
  let cancelTimer = clock.setTimer(checkTicks, CHECK_INTERVAL_MS);

  function checkTicks(): void {
    cancelTimer();
    lastCheckTime = clock.getTime();
    missedCheckCount = hasTicked ? 0 : missedCheckCount + 1;
    hasTicked = false;
    if (missedCheckCount >= MAX_MISSED_CHECK_COUNT) onStall();
    else cancelTimer = clock.setTimer(checkTicks, CHECK_INTERVAL_MS);
  }

  return {
    recordTick() {
      hasTicked = true;
    },
    checkIfDue() {
      if (Math.abs(clock.getTime() - lastCheckTime) >= CHECK_INTERVAL_MS) checkTicks();
    },
    dispose: () => cancelTimer(),
  };
}
