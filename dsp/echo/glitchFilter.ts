import { type BandValues, sumRange } from '@/dsp/analysis/bandValues';
import { getBandPosition } from '@/dsp/bands';

const TREBLE_START_INDEX = Math.round(getBandPosition(2500));
const MAX_RISE_RATIO = 1.4;
const GLITCH_MARGIN = 3;

export interface FilteredResidual {
  powers: BandValues;
  isSuspect: boolean;
}

/**
 * Returns a function that ignores one corrupt block. Lost samples misalign part of a block, which raises the
 * residual most in the treble. A block whose treble jumps is therefore limited by the previous block. Real sound
 * with treble is delayed by 250 ms; snoring, traffic and voices through a wall mostly have none.
 */
export function createGlitchFilter(): (
  residualPowers: BandValues,
  totalPowers: BandValues,
) => FilteredResidual {
  let previousPowers: BandValues | null = null;
  return (residualPowers, totalPowers) => {
    const limits = previousPowers ?? residualPowers;
    previousPowers = residualPowers;
    const treblePower = sumRange(residualPowers, TREBLE_START_INDEX);
    const previousTreblePower = sumRange(limits, TREBLE_START_INDEX);
    if (treblePower <= MAX_RISE_RATIO * previousTreblePower)
      return { powers: residualPowers, isSuspect: false };

    const misalignedShare = (treblePower - previousTreblePower) / sumRange(totalPowers, TREBLE_START_INDEX);
    const powers = residualPowers.map((power, bandIndex) => {
      const maxGlitchPower = GLITCH_MARGIN * misalignedShare * totalPowers[bandIndex];
      return Math.max(power - maxGlitchPower, Math.min(power, limits[bandIndex]));
    });
    return { powers, isSuspect: true };
  };
}
