import { type BandValues, getBandMaxima, sumRange } from '@/dsp/analysis/bandValues';

/** The target summed over the bands, below which a sound is not a burst: 1 dB in three bands. */
const MIN_BURST_SIZE_DB = 3;

/** A burst ends when its size falls by this factor, and the next starts when the size rises by it again. */
const BURST_SIZE_RATIO = 1.5;

/** A burst that starts within this time of the end of the previous one is a repetition. */
const MAX_REPETITION_GAP_SECONDS = 10;
const HOLD_SECONDS = 8;

export function createRepetitionHold(): (targetDb: BandValues, timeSeconds: number) => BandValues {
  let recentTargets: { targetDb: BandValues; timeSeconds: number }[] = [];
  let lastBurstSeconds = -Infinity;
  let isBurst = false;
  let isRepeating = false;
  /** The peak size during a burst, and the lowest size between bursts. */
  let extremeSizeDb = 0;

  return (targetDb, timeSeconds) => {
    const sizeDb = sumRange(targetDb);
    const wasBurst = isBurst;
    const thresholdDb = wasBurst ? extremeSizeDb / BURST_SIZE_RATIO : extremeSizeDb * BURST_SIZE_RATIO;
    isBurst = sizeDb > Math.max(MIN_BURST_SIZE_DB, thresholdDb);
    extremeSizeDb = isBurst ? Math.max(extremeSizeDb, sizeDb) : Math.min(extremeSizeDb, sizeDb);
    if (isBurst && !wasBurst) isRepeating = timeSeconds - lastBurstSeconds <= MAX_REPETITION_GAP_SECONDS;
    if (isBurst) lastBurstSeconds = timeSeconds;

    recentTargets = recentTargets.filter((recent) => timeSeconds - recent.timeSeconds < HOLD_SECONDS);
    if (sizeDb > 0) recentTargets.push({ targetDb, timeSeconds });
    return isRepeating
      ? getBandMaxima([targetDb, ...recentTargets.map((recent) => recent.targetDb)])
      : targetDb;
  };
}
