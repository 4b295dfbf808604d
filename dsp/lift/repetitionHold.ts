import { type BandValues, getBandMaxima } from '@/dsp/analysis/bandValues';
import { sumRange } from '@/dsp/sum';
import type { ResponseSpeed } from '@/types/settings';

/** The target summed over the bands, below which a sound is not a burst: 1 dB in three bands. */
const MIN_BURST_SIZE_DB = 3;

/** A burst ends when its size falls by this factor, and the next starts when the size rises by it again. */
const BURST_SIZE_RATIO = 1.5;

/** A burst that starts within this time of the end of the previous one is a repetition. */
const MAX_REPETITION_GAP_SECONDS = 20;

/** Each is longer than the pause between two snores. */
const HOLD_SECONDS: Record<ResponseSpeed, number> = { gentle: 12, balanced: 10, fast: 6 };

/** Takes each frame's target, and returns the target to follow. */
export type RepetitionHold = (targetDb: BandValues, timeSeconds: number) => BandValues;

/**
 * Holds the target of a repeating sound at its recent maximum, so that the noise is already up for the next
 * snore. The target of a single sound passes unchanged.
 */
export function createRepetitionHold(response: ResponseSpeed): RepetitionHold {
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

    recentTargets = recentTargets.filter(
      (recent) => timeSeconds - recent.timeSeconds < HOLD_SECONDS[response],
    );
    if (sizeDb > 0) recentTargets.push({ targetDb, timeSeconds });
    return isRepeating && recentTargets.length > 0
      ? getBandMaxima([targetDb, ...recentTargets.map((recent) => recent.targetDb)])
      : targetDb;
  };
}
