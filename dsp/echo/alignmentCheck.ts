import { getBlockCount } from '@/dsp/analysis/analysisFormat';
import { type BandValues } from '@/dsp/analysis/bandValues';
import { getBandPosition } from '@/dsp/bands';
import { sumRange } from '@/dsp/sum';

const CHECK_INTERVAL_BLOCK_COUNT = getBlockCount(1);

/** Above this, misalignment shows first and room sound is rare. */
const START_BAND_INDEX = Math.round(getBandPosition(1000));
const MAX_FALL_RATIO = 1.3;

/**
 * Returns a function that says whether a block's alignment must be checked, which costs one more transform:
 * once a second for clock drift, and whenever the echo has fallen relative to the residual.
 */
export function createAlignmentCheckTrigger(): (
  totalPowers: BandValues,
  residualPowers: BandValues,
) => boolean {
  let previousEchoRatio = Infinity;
  let blockCount = 0;
  return (totalPowers, residualPowers) => {
    const echoRatio =
      sumRange(totalPowers, START_BAND_INDEX) / sumRange(residualPowers, START_BAND_INDEX) - 1;
    // The ratio is NaN without a reference, which also counts as a fall.
    const isSteady = echoRatio > 0 && echoRatio * MAX_FALL_RATIO >= previousEchoRatio;
    previousEchoRatio = echoRatio;
    return ++blockCount % CHECK_INTERVAL_BLOCK_COUNT === 0 || !isSteady;
  };
}
