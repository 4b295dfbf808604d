import { type BandValues, sumRange } from '@/dsp/analysis/bandValues';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';
import { getBandPosition } from '@/dsp/bands';
import { convertDbToPower } from '@/dsp/decibels';

/** The most distortion assumed without lift, relative to the echo. */
const MAX_DISTORTION_RATIO = convertDbToPower(-26);

const MIDRANGE_START_INDEX = Math.round(getBandPosition(450));
const MIDRANGE_END_INDEX = Math.round(getBandPosition(2000));

/** A bass band is playable if its coupling has this share of the weakest midrange coupling. */
const MIN_BASS_RATIO = 0.1;

/**
 * Returns the distortion that lift adds, which the canceller cannot remove. Second-order distortion grows
 * with the square of the total power, and without lift it was no more than the whole residual.
 */
export function getDistortionPowers(
  totalGains: BandValues,
  residualGains: BandValues,
  { unliftedPowers, window }: OutputLevels,
): number[] {
  const liftRatio = sumRange(window.maxPowers) / sumRange(unliftedPowers);
  const growth = Math.max(0, liftRatio ** 2 - 1);
  return unliftedPowers.map(
    (power, bandIndex) =>
      growth * power * Math.min(residualGains[bandIndex], MAX_DISTORTION_RATIO * totalGains[bandIndex]),
  );
}

/** Returns the lowest band that the speaker can play. Lift below it would add only distortion. */
export function getFirstPlayableBandIndex(totalGains: BandValues): number {
  const minGain = MIN_BASS_RATIO * Math.min(...totalGains.slice(MIDRANGE_START_INDEX, MIDRANGE_END_INDEX));
  return totalGains.findIndex((gain) => gain >= minGain);
}
