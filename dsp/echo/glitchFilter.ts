import { type BandValues } from '@/dsp/analysis/bandValues';
import { getBandPosition } from '@/dsp/bands';
import { sumRange } from '@/dsp/sum';

const TREBLE_START_INDEX = Math.round(getBandPosition(2500));
const MAX_RISE_RATIO = 1.4;

/** The misaligned part is short, so its power in one band can be several times the mean. */
const GLITCH_MARGIN = 5;

export interface FilteredResidual {
  powers: BandValues;
  /** Whether part of the block may be misaligned. */
  isSuspect: boolean;
}

/**
 * Returns a function that removes the effect of lost samples from one block. They misalign a share of the echo,
 * which is largest in the treble. When the treble residual jumps, as much of each band's rise as that share can
 * explain is withheld for this block. Snoring and voices rise far more in their own bands, and pass.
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
