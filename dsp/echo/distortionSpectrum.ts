import { type BandValues, BANDWIDTHS_HZ, createBandValues } from '@/dsp/analysis/bandValues';
import { ANALYSED_BAND_COUNT, BAND_CENTERS_HZ, BAND_EDGES_HZ, getBandPosition } from '@/dsp/bands';
import { sumRange } from '@/dsp/sum';

/** The powers are smoothed over five bands, so every fourth band stands for its neighbours. */
const BAND_STRIDE = 4;

/** Fitted to the highest windows of the six colours in simulation. */
const MIN_PEAK_FACTOR = 1.2;
const PEAK_FACTOR_BANDWIDTH_HZ = 400;

/** Pairs of bands, as two arrays of equal length. */
interface BandPairs {
  lowerIndices: number[];
  upperIndices: number[];
}

/** Returns the pairs whose frequencies have their sum or their difference in `bandIndex`. */
function findMixingPairs(bandIndex: number): BandPairs {
  const pairs: BandPairs = { lowerIndices: [], upperIndices: [] };
  function addPair(lowerIndex: number, upperHz: number): void {
    if (upperHz < BAND_CENTERS_HZ[lowerIndex] || upperHz >= BAND_EDGES_HZ[ANALYSED_BAND_COUNT]) return;
    pairs.lowerIndices.push(lowerIndex);
    pairs.upperIndices.push(Math.floor(getBandPosition(upperHz)));
  }
  for (let lowerIndex = 1; lowerIndex < ANALYSED_BAND_COUNT; lowerIndex += BAND_STRIDE) {
    addPair(lowerIndex, BAND_CENTERS_HZ[bandIndex] - BAND_CENTERS_HZ[lowerIndex]);
    addPair(lowerIndex, BAND_CENTERS_HZ[bandIndex] + BAND_CENTERS_HZ[lowerIndex]);
  }
  return pairs;
}

/**
 * Returns a function that gives the second-order distortion of a noise per band, scaled so that its sum is
 * the square of the noise's power. Squaring a signal mixes every pair of its frequencies:
 *
 *     density(f) = sum over u of power(u) * (density(f + u) + density(f - u) if f - u >= u)
 */
export function createDistortionSpectrum(): (powers: BandValues) => number[] {
  const mixingPairs = createBandValues(findMixingPairs);
  return (powers) => {
    const densities = powers.map((power, bandIndex) => power / BANDWIDTHS_HZ[bandIndex]);
    return mixingPairs.map(({ lowerIndices, upperIndices }, bandIndex) => {
      const pairCount = lowerIndices.length;
      let density = 0;
      for (let index = 0; index < pairCount; index++) {
        density += powers[lowerIndices[index]] * densities[upperIndices[index]];
      }
      return BAND_STRIDE * density * BANDWIDTHS_HZ[bandIndex];
    });
  };
}

/**
 * Returns the factor by which the distortion in one window can exceed its mean. It follows the square of the
 * noise's envelope, and a narrow spectrum, such as Fan's, has a slow envelope that 1 s does not average out.
 */
export function getDistortionPeakFactor(powers: BandValues): number {
  const squaredDensitySum = sumRange(powers.map((power, index) => power ** 2 / BANDWIDTHS_HZ[index]));
  const effectiveBandwidthHz = sumRange(powers) ** 2 / squaredDensitySum;
  return MIN_PEAK_FACTOR + PEAK_FACTOR_BANDWIDTH_HZ / effectiveBandwidthHz;
}
