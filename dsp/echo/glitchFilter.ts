import { type BandValues } from '@/dsp/analysis/bandValues';

const MAX_RISE_RATIO = 2;

/** Returns a function that limits the residual's rise from one block to the next. */
export function createGlitchFilter(): (residualPowers: BandValues) => BandValues {
  let previousPowers: BandValues | null = null;
  return (residualPowers) => {
    const limits = previousPowers ?? residualPowers;
    previousPowers = residualPowers;
    return residualPowers.map((power, bandIndex) => Math.min(power, MAX_RISE_RATIO * limits[bandIndex]));
  };
}
