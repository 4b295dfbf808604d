import { BAND_EDGES_HZ } from '@/dsp/bands';
import { convertDbToPower } from '@/dsp/decibels';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

/** The coupling assumed where the microphone hears less than this of our noise, as with headphones. */
const MIN_COUPLING_GAIN = convertDbToPower(-35);

/** White noise a little above a microphone's own, which must not count as audible room sound. */
const MIN_POWER_PER_HZ = convertDbToPower(-78) / (SAMPLE_RATE_HZ / 2);

/** Returns the level of the unlifted noise on the microphone's scale, to which room sound is compared. */
export function getNoisePower(bandIndex: number, unliftedPower: number, couplingGain: number): number {
  const bandwidthHz = BAND_EDGES_HZ[bandIndex + 1] - BAND_EDGES_HZ[bandIndex];
  return Math.max(Math.max(couplingGain, MIN_COUPLING_GAIN) * unliftedPower, MIN_POWER_PER_HZ * bandwidthHz);
}
