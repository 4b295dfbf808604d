import { BAND_COUNT } from '@/dsp/bands';
import { convertDbToPower, convertPowerToDb } from '@/dsp/decibels';
import { sumRange } from '@/dsp/sum';

import { FIRST_BAND_INDEX, selectBands } from './levelGrid';
import { getMaximum } from './vectors';

// The ceiling is -12 dBFS RMS. The margin covers the error of the lift filters' linear model.
const CEILING_DB = -12.3;
const ITERATION_COUNT = 4;

/** Returns 96 band powers in which the outermost bands also hold the power beyond them. */
export function foldIntoBands(gridPowers: Float64Array): Float64Array {
  const bandPowers = selectBands(gridPowers);
  bandPowers[0] += sumRange(gridPowers.subarray(0, FIRST_BAND_INDEX));
  bandPowers[BAND_COUNT - 1] += sumRange(gridPowers.subarray(FIRST_BAND_INDEX + BAND_COUNT));
  return bandPowers;
}

function getLiftedLevelDb(bandPowers: Float64Array, liftDb: Float64Array, scale: number): number {
  let power = 0;
  for (let index = 0; index < liftDb.length; index++) {
    power += bandPowers[index] * convertDbToPower(scale * liftDb[index]);
  }
  return convertPowerToDb(power);
}

/** Returns the factor, from 0 to 1, by which `liftDb` must be multiplied to keep the output under the ceiling. */
export function getLiftScale(bandPowers: Float64Array, liftDb: Float64Array): number {
  if (convertPowerToDb(sumRange(bandPowers)) + getMaximum(liftDb) <= CEILING_DB) return 1;
  const fullLevelDb = getLiftedLevelDb(bandPowers, liftDb, 1);
  if (fullLevelDb <= CEILING_DB) return 1;

  // False position. The level is convex in the scale, so every iterate stays under the ceiling.
  let scale = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const levelDb = getLiftedLevelDb(bandPowers, liftDb, scale);
    scale += ((1 - scale) * (CEILING_DB - levelDb)) / (fullLevelDb - levelDb);
  }
  return scale;
}
