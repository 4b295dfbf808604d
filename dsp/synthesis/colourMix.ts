import type { NoiseColour } from '@/types/settings';

import { A_WEIGHTS, GRID_POINT_COUNT } from './levelGrid';
import { getColourModel, getLevelPowerGain, getTiltedSourcePowers } from './noiseSpectrum';
import { addScaledVector, getDotProduct, multiplyVectors } from './vectors';

export interface ColourShare {
  colour: NoiseColour;
  /** From 0 to 1. The shares of a mix add up to 1. */
  share: number;
}

/**
 * Returns the gain of each colour's branch, such that the mix's power is the mean of the colours' own powers,
 * weighted by their shares.
 *
 * All branches filter one source, so a pair is anywhere from identical to uncorrelated, and a fixed crossfade
 * law would bump or dip by up to 3 dB. The sum of the complex responses gives the true power instead. The
 * correction is the geometric mean of the unweighted and the A-weighted one, which keeps both levels steady.
 */
export function getMixGains(shares: ColourShare[], tone: number): number[] {
  const sourcePowers = getTiltedSourcePowers(tone);
  const levelGains = shares.map(({ colour }) => Math.sqrt(getLevelPowerGain(colour, sourcePowers)));
  if (shares.length === 1) return levelGains;

  const real = new Float64Array(GRID_POINT_COUNT);
  const imaginary = new Float64Array(GRID_POINT_COUNT);
  const expectedResponse = new Float64Array(GRID_POINT_COUNT);
  shares.forEach(({ colour, share }, index) => {
    const model = getColourModel(colour);
    addScaledVector(real, model.real, share * levelGains[index]);
    addScaledVector(imaginary, model.imaginary, share * levelGains[index]);
    addScaledVector(expectedResponse, model.power, share * levelGains[index] ** 2);
  });
  const mixedResponse = multiplyVectors(real, real);
  addScaledVector(mixedResponse, multiplyVectors(imaginary, imaginary), 1);

  const getPowerCorrection = (weights: Float64Array): number =>
    getDotProduct(expectedResponse, weights) / getDotProduct(mixedResponse, weights);
  const powerCorrection = Math.sqrt(
    getPowerCorrection(sourcePowers) * getPowerCorrection(multiplyVectors(sourcePowers, A_WEIGHTS)),
  );
  return shares.map(({ share }, index) => share * levelGains[index] * Math.sqrt(powerCorrection));
}
