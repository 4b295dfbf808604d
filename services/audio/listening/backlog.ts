import { BLOCK_SECONDS } from '@/types/audioFormat';

/**
 * Returns a function that takes the output's time at the arrival of each microphone block, and returns how
 * late that block is. After a stalled JavaScript thread the blocks arrive in a burst, each 250 ms less late.
 * A block that arrives after a pause starts a new count, so lost chunks leave no lasting backlog.
 */
export function createBacklogMeter(): (arrivalSeconds: number) => number {
  let previousArrivalSeconds: number | null = null;
  let backlogSeconds = 0;
  return (arrivalSeconds) => {
    const intervalSeconds = arrivalSeconds - (previousArrivalSeconds ?? arrivalSeconds);
    const carriedSeconds = intervalSeconds < BLOCK_SECONDS / 2 ? backlogSeconds : 0;
    backlogSeconds = Math.max(0, carriedSeconds + intervalSeconds - BLOCK_SECONDS);
    previousArrivalSeconds = arrivalSeconds;
    return backlogSeconds;
  };
}
