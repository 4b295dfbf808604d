import { type BandValues, BANDWIDTHS_HZ, createBandValues, smoothBands } from '@/dsp/analysis/bandValues';
import type { AnalysisFrame } from '@/types/analysisFrame';
import type { AdaptiveSettings } from '@/types/settings';

import { limitFall } from './fallLimit';
import { spreadLift } from './liftSpread';

/** Sound this far below the noise is inaudible. */
const INAUDIBLE_BELOW_NOISE_DB = 12;

const MAX_FALL_DB_PER_HZ = 0.024;

/** Changes mode: max(0, room - baseline - 3 dB). */
export function getChangesExcessDb(roomDb: number, baselineDb: number): number {
  return Math.max(0, roomDb - baselineDb - 3);
}

/** All sound mode: max(0, room - noise + 2 dB). */
export function getAllSoundExcessDb(roomDb: number, noiseDb: number): number {
  return Math.max(0, roomDb - noiseDb + 2);
}

/** In a silent room the baseline is silence, so Changes mode alone would lift fully for the faintest sound. */
export function getAudibilityLimitDb(roomDb: number, noiseDb: number): number {
  return Math.max(0, roomDb - noiseDb + INAUDIBLE_BELOW_NOISE_DB);
}

/** Band lift: min(maxLiftDb, excess). */
export function getBandLiftDb(excessDb: number, maxLiftDb: number): number {
  return Math.min(maxLiftDb, excessDb);
}

/**
 * Limits the fall of the lift toward higher bands to 24 dB per kilohertz. Detection is least sensitive in the
 * bass, where it often finds only the peak of a sound whose harmonics are audible too.
 */
export function extendUpward(liftsDb: BandValues): number[] {
  return limitFall(liftsDb, (bandIndex) => MAX_FALL_DB_PER_HZ * BANDWIDTHS_HZ[bandIndex]);
}

/** Returns the lift that `frame` calls for in each analysed band, smoothed over +-2 bands. */
export function getTargetLiftDb(
  { roomBandsDb, noiseBandsDb, baselineDb, isBandLiftable, distortionShare }: AnalysisFrame,
  { adaptiveMode, maxLiftDb }: Pick<AdaptiveSettings, 'adaptiveMode' | 'maxLiftDb'>,
): number[] {
  const bandLiftsDb = createBandValues((bandIndex) => {
    if (!isBandLiftable[bandIndex]) return 0;
    const roomDb = roomBandsDb[bandIndex];
    const noiseDb = noiseBandsDb[bandIndex];
    const excessDb =
      adaptiveMode === 'changes'
        ? getChangesExcessDb(roomDb, baselineDb[bandIndex])
        : getAllSoundExcessDb(roomDb, noiseDb);
    return getBandLiftDb(Math.min(excessDb, getAudibilityLimitDb(roomDb, noiseDb)), maxLiftDb);
  });
  return smoothBands(spreadLift(extendUpward(bandLiftsDb), distortionShare));
}
