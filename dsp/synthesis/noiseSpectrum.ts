import { applyBiquadPowerResponse } from '@/dsp/biquad';
import { convertDbToPower } from '@/dsp/decibels';
import type { NoiseColour } from '@/types/settings';

import { type ColourResponse, computeColourResponse } from './colourResponse';
import { A_WEIGHTS, LEVEL_RESPONSE_GRID, SOURCE_POWERS, selectBands } from './levelGrid';
import { getTiltFilters, SUBSONIC_FILTER } from './noiseFilters';
import { getDotProduct, multiplyVectors } from './vectors';

const REFERENCE_TONE = 50;
const REFERENCE_A_WEIGHTED_POWER = convertDbToPower(-24);
const MAX_UNLIFTED_POWER = convertDbToPower(-15);

interface ColourModel extends ColourResponse {
  /** The power gain that gives REFERENCE_A_WEIGHTED_POWER at REFERENCE_TONE. */
  referencePowerGain: number;
}

const colourModelCache: Partial<Record<NoiseColour, ColourModel>> = {};

/** Returns the white source's powers on the level grid, after the filters that all colours share. */
export function getTiltedSourcePowers(tone: number): Float64Array {
  const powers = SOURCE_POWERS.slice();
  for (const filter of [SUBSONIC_FILTER, ...getTiltFilters(tone)]) {
    applyBiquadPowerResponse(powers, filter, LEVEL_RESPONSE_GRID);
  }
  return powers;
}

function computeColourModel(colour: NoiseColour): ColourModel {
  const response = computeColourResponse(colour);
  const referencePowers = multiplyVectors(response.power, getTiltedSourcePowers(REFERENCE_TONE));
  return {
    ...response,
    referencePowerGain: REFERENCE_A_WEIGHTED_POWER / getDotProduct(referencePowers, A_WEIGHTS),
  };
}

export function getColourModel(colour: NoiseColour): ColourModel {
  return (colourModelCache[colour] ??= computeColourModel(colour));
}

/** Returns the colour's reference gain, or less where that would exceed MAX_UNLIFTED_POWER. */
function getLevelPowerGain(colour: NoiseColour, tiltedSourcePowers: Float64Array): number {
  const { power, referencePowerGain } = getColourModel(colour);
  return Math.min(referencePowerGain, MAX_UNLIFTED_POWER / getDotProduct(power, tiltedSourcePowers));
}

/** Returns the amplitude gain that sets the level of `colour` and `tone` at volume 1. */
export function getLevelGain(colour: NoiseColour, tone: number): number {
  return Math.sqrt(getLevelPowerGain(colour, getTiltedSourcePowers(tone)));
}

/** Returns the output power in each interval of the level grid, at volume 1. Full scale is 1. */
export function getNoiseGridPowers(colour: NoiseColour, tone: number): Float64Array {
  const sourcePowers = getTiltedSourcePowers(tone);
  return multiplyVectors(getColourModel(colour).power, sourcePowers, getLevelPowerGain(colour, sourcePowers));
}

/** Returns the output power in each of the 96 bands, at volume 1. Full scale is 1. */
export function getNoiseBandPowers(colour: NoiseColour, tone: number): Float64Array {
  return selectBands(getNoiseGridPowers(colour, tone));
}
