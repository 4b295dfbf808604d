import type { BandValues } from '@/dsp/analysis/bandValues';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';
import { BAND_CENTERS_HZ } from '@/dsp/bands';
import { convertPowerToDb } from '@/dsp/decibels';
import { MAX_LIFT_LIMIT_DB } from '@/types/settings';

const NEIGHBOUR_BAND_COUNT = 5;

/** The share of the echo left by a 12 dB edge, measured in simulation. It is negligible above 400 Hz. */
const EDGE_ERROR_RATIOS = BAND_CENTERS_HZ.filter((centerHz) => centerHz < 400).map((centerHz) =>
  Math.min(0.3, (45 / centerHz) ** 3.5),
);

/**
 * Returns an upper bound of the echo that lift leaves uncancelled. In the bass, the edge of a lift is no wider
 * than the group of bins that share one fit.
 */
export function getFitErrorPowers(
  totalGains: BandValues,
  { unliftedPowers, maxPowers }: OutputLevels,
): number[] {
  const liftsDb = maxPowers
    .slice(0, EDGE_ERROR_RATIOS.length + NEIGHBOUR_BAND_COUNT)
    .map((power, index) => convertPowerToDb(power / unliftedPowers[index]));
  return maxPowers.map((power, index) => {
    if (index >= EDGE_ERROR_RATIOS.length) return 0;
    const nearbyLiftsDb = liftsDb.slice(
      Math.max(0, index - NEIGHBOUR_BAND_COUNT),
      index + NEIGHBOUR_BAND_COUNT + 1,
    );
    const edgeDb = Math.max(...nearbyLiftsDb) - Math.min(...nearbyLiftsDb);
    return totalGains[index] * power * EDGE_ERROR_RATIOS[index] * (edgeDb / MAX_LIFT_LIMIT_DB) ** 2;
  });
}
