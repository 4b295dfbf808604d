import { type BandValues, getBandMaxima } from '@/dsp/analysis/bandValues';

const MIN_BURST_BAND_COUNT = 3;
const MIN_BURST_LIFT_DB = 1;

/** A burst that starts within this time of the end of the previous one is a repetition. */
const MAX_REPETITION_GAP_SECONDS = 10;
const HOLD_SECONDS = 5;

/**
 * Returns a function that holds the target of a repeating sound at its maximum over the last 5 s, so that the
 * noise is already up for the next snore. The target of a single sound passes unchanged.
 */
export function createRepetitionHold(): (targetDb: BandValues, timeSeconds: number) => BandValues {
  let bursts: { targetDb: BandValues; timeSeconds: number }[] = [];
  let lastBurstSeconds = -Infinity;
  let wasBurst = false;
  let isRepeating = false;

  return (targetDb, timeSeconds) => {
    const isBurst = targetDb.filter((liftDb) => liftDb > MIN_BURST_LIFT_DB).length >= MIN_BURST_BAND_COUNT;
    bursts = bursts.filter((burst) => timeSeconds - burst.timeSeconds < HOLD_SECONDS);
    if (isBurst) {
      if (!wasBurst) isRepeating = timeSeconds - lastBurstSeconds <= MAX_REPETITION_GAP_SECONDS;
      lastBurstSeconds = timeSeconds;
      bursts.push({ targetDb, timeSeconds });
    }
    wasBurst = isBurst;
    return isRepeating ? getBandMaxima([targetDb, ...bursts.map((burst) => burst.targetDb)]) : targetDb;
  };
}
