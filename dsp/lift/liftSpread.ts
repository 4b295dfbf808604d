import type { BandValues } from '@/dsp/analysis/bandValues';
import { getBandPosition } from '@/dsp/bands';
import { MIN_PLAYABLE_BAND_INDEX } from '@/dsp/echo/speakerRange';
import { clamp } from '@/utils/clamp';

import { limitFall } from './fallLimit';

/** The spread starts at the first distortion share, and is complete at the second. */
const START_SHARE = 0.15;
const FULL_SHARE = 0.25;

const BANDS_PER_OCTAVE = getBandPosition(200) - getBandPosition(100);
const FALL_DB_PER_BAND = 2 / BANDS_PER_OCTAVE;

/** More would add distortion that hides the next sound, for little gain in masking. */
const MAX_SPREAD_DB = 8;

/**
 * Beside a full-range speaker that distorts, the microphone detects only the peaks of a broad sound, and nothing
 * once the lift is up. The lift is then spread to both sides of each peak, falling by 2 dB per octave.
 */
export function spreadLift(liftsDb: BandValues, distortionShare: number): BandValues {
  const weight = clamp((distortionShare - START_SHARE) / (FULL_SHARE - START_SHARE), 0, 1);
  if (weight === 0) return liftsDb;
  const upwardDb = limitFall(liftsDb, () => FALL_DB_PER_BAND);
  const envelopeDb = limitFall(upwardDb.reverse(), () => FALL_DB_PER_BAND).reverse();
  return liftsDb.map((liftDb, index) =>
    index < MIN_PLAYABLE_BAND_INDEX
      ? liftDb
      : Math.max(liftDb, weight * Math.min(MAX_SPREAD_DB, envelopeDb[index])),
  );
}
