import { BAND_COUNT } from '@/dsp/bands';
import { applyBiquadPowerResponse } from '@/dsp/biquad';
import { convertPowerToDb } from '@/dsp/decibels';
import type { BiquadOptions } from '@/types/audioOutput';

import { factoriseCholesky, solveCholesky } from './cholesky';
import { LEVEL_RESPONSE_GRID, selectBands } from './levelGrid';
import { addScaledVector, getDotProduct, getMaximum, scaleVector } from './vectors';

/** One filter for every third band, from 43 Hz to 8 kHz. */
export const LIFT_FILTERS: readonly BiquadOptions[] = Array.from({ length: 29 }, (_, index) => ({
  type: 'peaking',
  frequency: 42.58 * 1.2059 ** index,
  Q: 2.5,
  gain: 0,
}));

/** A peaking filter's response in decibels is nearly proportional to its gain. It is sampled at this gain. */
const LINEARISATION_GAIN_DB = 6;
const REGULARISATION = 0.001;
/** Keeps rounding errors from taking the response above the highest requested lift. */
const CAP_MARGIN_DB = 1e-9;

export interface LiftSolution {
  /** One gain per element of LIFT_FILTERS. */
  filterGainsDb: Float64Array;
  /** The response of the filters in series, per band. */
  responseDb: Float64Array;
}

export function scaleLiftSolution({ filterGainsDb, responseDb }: LiftSolution, scale: number): LiftSolution {
  return { filterGainsDb: scaleVector(filterGainsDb, scale), responseDb: scaleVector(responseDb, scale) };
}

/**
 * Returns a function that fits the filter gains to a lift per band, by least squares. Neighbouring filters
 * overlap, so giving each one its band's lift would overshoot by 4 to 10 dB. The response never exceeds the
 * highest requested lift.
 */
export function createLiftSolver(): (liftDb: Float64Array) => LiftSolution {
  const responseGrid = selectBands(LEVEL_RESPONSE_GRID);
  const unitResponses = LIFT_FILTERS.map((filter) => {
    const powers = new Float64Array(BAND_COUNT).fill(1);
    applyBiquadPowerResponse(powers, { ...filter, gain: LINEARISATION_GAIN_DB }, responseGrid);
    return powers.map((power) => convertPowerToDb(power) / LINEARISATION_GAIN_DB);
  });
  const projectOnto = (responses: Float64Array[], vector: Float64Array): Float64Array =>
    new Float64Array(responses.map((response) => getDotProduct(response, vector)));
  const normalMatrix = unitResponses.map((response, index) => {
    const row = projectOnto(unitResponses.slice(0, index + 1), response);
    row[index] += REGULARISATION;
    return row;
  });
  const factor = factoriseCholesky(normalMatrix);

  return (liftDb) => {
    const filterGainsDb = solveCholesky(factor, projectOnto(unitResponses, liftDb));
    const responseDb = new Float64Array(BAND_COUNT);
    unitResponses.forEach((response, index) => addScaledVector(responseDb, response, filterGainsDb[index]));
    const solution = { filterGainsDb, responseDb };
    const scale = (getMaximum(liftDb) - CAP_MARGIN_DB) / getMaximum(responseDb);
    return scale < 1 ? scaleLiftSolution(solution, scale) : solution;
  };
}
