// Levels include what lies outside the 96 bands: a tenth of Brown's power is below 40 Hz, and a third of
// White's is above 16 kHz. The level grid continues the bands from 10 Hz to the Nyquist frequency.
import { BAND_COUNT, getBandPosition, getFrequencyHz } from '@/dsp/bands';
import { createResponseGrid } from '@/dsp/biquad';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

const LOWEST_GRID_FREQUENCY_HZ = 10;
const NYQUIST_HZ = SAMPLE_RATE_HZ / 2;
/** The variance of samples that are uniform from -1 to 1. */
const WHITE_NOISE_POWER = 1 / 3;

/** The grid index of band 0. */
export const FIRST_BAND_INDEX = -Math.floor(getBandPosition(LOWEST_GRID_FREQUENCY_HZ));
export const GRID_POINT_COUNT = FIRST_BAND_INDEX + Math.ceil(getBandPosition(NYQUIST_HZ));

const GRID_EDGES_HZ = Array.from({ length: GRID_POINT_COUNT + 1 }, (_, index) =>
  Math.min(NYQUIST_HZ, getFrequencyHz(index - FIRST_BAND_INDEX)),
);

export const GRID_CENTERS_HZ = GRID_EDGES_HZ.slice(1).map((upperHz, index) =>
  Math.sqrt(GRID_EDGES_HZ[index] * upperHz),
);

export const LEVEL_RESPONSE_GRID = createResponseGrid(GRID_CENTERS_HZ);

/** The power of the white source in each interval of the grid. */
export const SOURCE_POWERS = new Float64Array(
  GRID_EDGES_HZ.slice(1).map(
    (upperHz, index) => (WHITE_NOISE_POWER * (upperHz - GRID_EDGES_HZ[index])) / NYQUIST_HZ,
  ),
);

/** Returns the power gain of the IEC 61672 A-weighting curve, before its normalisation to 1 at 1 kHz. */
function getUnnormalisedAWeight(frequencyHz: number): number {
  const squaredHz = frequencyHz ** 2;
  const outerPoles = ((squaredHz + 20.6 ** 2) * (squaredHz + 12194 ** 2)) ** 2;
  return squaredHz ** 4 / (outerPoles * (squaredHz + 107.7 ** 2) * (squaredHz + 737.9 ** 2));
}

const A_WEIGHT_AT_1_KHZ = getUnnormalisedAWeight(1000);

export const A_WEIGHTS = new Float64Array(
  GRID_CENTERS_HZ.map((frequencyHz) => getUnnormalisedAWeight(frequencyHz) / A_WEIGHT_AT_1_KHZ),
);

/** Returns a copy of the part of `gridValues` that covers the 96 bands. */
export function selectBands(gridValues: Float64Array): Float64Array {
  return gridValues.slice(FIRST_BAND_INDEX, FIRST_BAND_INDEX + BAND_COUNT);
}
