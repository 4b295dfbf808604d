import { convertDbToPower } from '@/dsp/decibels';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

import { type BandValues, BANDWIDTHS_HZ } from './bandValues';

/** The coupling assumed where the microphone hears less than this of our noise, as with headphones. */
const MIN_COUPLING_GAIN = convertDbToPower(-35);

/** White noise at -78 dBFS: a little above a microphone's own noise, which is not room sound. */
export const MICROPHONE_FLOOR_POWERS: BandValues = BANDWIDTHS_HZ.map(
  (bandwidthHz) => (convertDbToPower(-78) * bandwidthHz) / (SAMPLE_RATE_HZ / 2),
);

/** Returns the level of the unlifted noise on the microphone's scale, to which room sound is compared. */
export function getNoisePowers(unliftedPowers: BandValues, couplingGains: BandValues): number[] {
  return unliftedPowers.map((power, bandIndex) =>
    Math.max(couplingGains[bandIndex] * power, MIN_COUPLING_GAIN * power, MICROPHONE_FLOOR_POWERS[bandIndex]),
  );
}
