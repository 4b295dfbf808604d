import type { Clock } from '@/types/adapters';

interface Timer {
  dueAt: number;
  callback: () => void;
}

export interface ManualClock extends Clock {
  /** Moves the time forward, running each timer at its due time unless timers are frozen. */
  advance(durationMs: number): void;
  /** Frozen timers run at the first `advance` after they are unfrozen, as on a locked Android phone. */
  setTimersFrozen(isFrozen: boolean): void;
  getTimerCount(): number;
}

export function createManualClock(startTime: number): ManualClock {
  const timers = new Set<Timer>();
  let time = startTime;
  let areTimersFrozen = false;

  function findNextTimer(endTime: number): Timer | undefined {
    if (areTimersFrozen) return undefined;
    return [...timers].filter((timer) => timer.dueAt <= endTime).sort((a, b) => a.dueAt - b.dueAt)[0];
  }

  return {
    getTime: () => time,
    setTimer(callback, delayMs) {
      const timer = { dueAt: time + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance(durationMs) {
      const endTime = time + durationMs;
      for (let timer = findNextTimer(endTime); timer; timer = findNextTimer(endTime)) {
        timers.delete(timer);
        time = Math.max(time, timer.dueAt);
        timer.callback();
      }
      time = endTime;
    },
    setTimersFrozen(isFrozen) {
      areTimersFrozen = isFrozen;
    },
    getTimerCount: () => timers.size,
  };
}
