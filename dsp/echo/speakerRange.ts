import type { BandValues } from '@/dsp/analysis/bandValues';
import { getBandPosition } from '@/dsp/bands';

/** Deeper bass is barely audible at a sleeping level, and takes the most power. */
export const MIN_PLAYABLE_BAND_INDEX = Math.round(getBandPosition(80));
const MIDRANGE_START_INDEX = Math.round(getBandPosition(450));
const MIDRANGE_END_INDEX = Math.round(getBandPosition(2000));

/** A bass band is playable if its gain has this share of the weakest midrange gain. */
const MIN_BASS_RATIO = 0.1;

/** Returns the lowest band that a speaker with these couplings can play. Lift below it only adds distortion. */
export function findFirstPlayableBand(couplingGains: BandValues): number {
  const minGain = MIN_BASS_RATIO * Math.min(...couplingGains.slice(MIDRANGE_START_INDEX, MIDRANGE_END_INDEX));
  return couplingGains.findIndex(
    (gain, bandIndex) => bandIndex >= MIN_PLAYABLE_BAND_INDEX && gain >= minGain,
  );
}
