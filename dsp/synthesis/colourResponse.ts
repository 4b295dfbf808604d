import { getBiquadCoefficients } from '@/dsp/biquad';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { BiquadOptions } from '@/types/audioOutput';
import type { NoiseColour } from '@/types/settings';

import { GRID_CENTERS_HZ, GRID_POINT_COUNT } from './levelGrid';
import { COLOUR_DESCRIPTIONS, type IirCoefficients } from './noiseFilters';

/** A frequency response on the level grid. Crossfades need the phase, because all colours share one source. */
export interface ColourResponse {
  real: Float64Array;
  imaginary: Float64Array;
  power: Float64Array;
}

export function convertBiquadToIir(biquad: BiquadOptions): IirCoefficients {
  const { b0, b1, b2, a1, a2 } = getBiquadCoefficients(biquad);
  return { feedforward: [b0, b1, b2], feedback: [1, a1, a2] };
}

/** Returns the squared magnitude and the phase of the sum of `coefficients[k] * exp(-j k angularFrequency)`. */
function evaluatePolynomial(
  coefficients: number[],
  angularFrequency: number,
): { power: number; phase: number } {
  let real = 0;
  let imaginary = 0;
  for (let delay = 0; delay < coefficients.length; delay++) {
    real += coefficients[delay] * Math.cos(delay * angularFrequency);
    imaginary -= coefficients[delay] * Math.sin(delay * angularFrequency);
  }
  return { power: real * real + imaginary * imaginary, phase: Math.atan2(imaginary, real) };
}

/** Returns the response of the filters that are particular to `colour`. */
export function computeColourResponse(colour: NoiseColour): ColourResponse {
  const { slopeFilter, biquads } = COLOUR_DESCRIPTIONS[colour];
  const filters = [...(slopeFilter ? [slopeFilter] : []), ...biquads.map(convertBiquadToIir)];
  const response = {
    real: new Float64Array(GRID_POINT_COUNT),
    imaginary: new Float64Array(GRID_POINT_COUNT),
    power: new Float64Array(GRID_POINT_COUNT),
  };
  GRID_CENTERS_HZ.forEach((frequencyHz, index) => {
    const angularFrequency = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
    let power = 1;
    let phase = 0;
    for (const { feedforward, feedback } of filters) {
      const numerator = evaluatePolynomial(feedforward, angularFrequency);
      const denominator = evaluatePolynomial(feedback, angularFrequency);
      power *= numerator.power / denominator.power;
      phase += numerator.phase - denominator.phase;
    }
    response.power[index] = power;
    response.real[index] = Math.sqrt(power) * Math.cos(phase);
    response.imaginary[index] = Math.sqrt(power) * Math.sin(phase);
  });
  return response;
}
