import { SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { BiquadOptions } from '@/types/audioOutput';

/** H(z) = (b0 + b1 z^-1 + b2 z^-2) / (1 + a1 z^-1 + a2 z^-2) */
export interface BiquadCoefficients {
  b0: number;
  b1: number;
  b2: number;
  a1: number;
  a2: number;
}

type Polynomial = [number, number, number];

/** Web Audio reads the Q of a low-pass or high-pass filter in decibels. This is 1 / sqrt(2). */
export const BUTTERWORTH_Q_DB = 20 * Math.log10(Math.SQRT1_2);

function normaliseCoefficients([b0, b1, b2]: Polynomial, [a0, a1, a2]: Polynomial): BiquadCoefficients {
  return { b0: b0 / a0, b1: b1 / a0, b2: b2 / a0, a1: a1 / a0, a2: a2 / a0 };
}

/** Returns the coefficients of a Web Audio BiquadFilterNode at SAMPLE_RATE_HZ, by that standard's formulas. */
export function getBiquadCoefficients({
  type,
  frequency,
  Q = 1,
  gain = 0,
}: BiquadOptions): BiquadCoefficients {
  const angularFrequency = (2 * Math.PI * frequency) / SAMPLE_RATE_HZ;
  const cosine = Math.cos(angularFrequency);
  const sine = Math.sin(angularFrequency);
  const A = 10 ** (gain / 40);
  // A high-pass or high shelf is the low one mirrored about a quarter of the sample rate: z becomes -z.
  const sign = type === 'highpass' || type === 'highshelf' ? -1 : 1;
  const mirroredCosine = sign * cosine;

  switch (type) {
    case 'lowpass':
    case 'highpass': {
      const alpha = sine / (2 * 10 ** (Q / 20));
      const b0 = (1 - mirroredCosine) / 2;
      return normaliseCoefficients([b0, sign * 2 * b0, b0], [1 + alpha, -2 * cosine, 1 - alpha]);
    }
    case 'lowshelf':
    case 'highshelf': {
      const slopeTerm = Math.sqrt(2 * A) * sine;
      const numeratorTerm = A + 1 - (A - 1) * mirroredCosine;
      const denominatorTerm = A + 1 + (A - 1) * mirroredCosine;
      const b1 = sign * 2 * A * (A - 1 - (A + 1) * mirroredCosine);
      const a1 = sign * -2 * (A - 1 + (A + 1) * mirroredCosine);
      return normaliseCoefficients(
        [A * (numeratorTerm + slopeTerm), b1, A * (numeratorTerm - slopeTerm)],
        [denominatorTerm + slopeTerm, a1, denominatorTerm - slopeTerm],
      );
    }
    case 'peaking': {
      const alpha = sine / (2 * Q);
      return normaliseCoefficients(
        [1 + alpha * A, -2 * cosine, 1 - alpha * A],
        [1 + alpha / A, -2 * cosine, 1 - alpha / A],
      );
    }
  }
}

/** Returns sin^2(w / 2) for each frequency: the variable in which a biquad's power response is rational. */
export function createResponseGrid(frequenciesHz: readonly number[]): Float64Array {
  return new Float64Array(
    frequenciesHz.map((frequencyHz) => Math.sin((Math.PI * frequencyHz) / SAMPLE_RATE_HZ) ** 2),
  );
}

/** Returns |p0 + p1 z^-1 + p2 z^-2|^2 on the unit circle, as a polynomial in sin^2(w / 2). */
function getPowerPolynomial(p0: number, p1: number, p2: number): Polynomial {
  return [(p0 + p1 + p2) ** 2, -4 * (p0 * p1 + 4 * p0 * p2 + p1 * p2), 16 * p0 * p2];
}

/** Multiplies each element of `powers` by the filter's power gain at the same index of `responseGrid`. */
export function applyBiquadPowerResponse(
  powers: Float64Array,
  filter: BiquadOptions,
  responseGrid: Float64Array,
): void {
  const { b0, b1, b2, a1, a2 } = getBiquadCoefficients(filter);
  const [n0, n1, n2] = getPowerPolynomial(b0, b1, b2);
  const [d0, d1, d2] = getPowerPolynomial(1, a1, a2);
  const pointCount = responseGrid.length;
  for (let index = 0; index < pointCount; index++) {
    const x = responseGrid[index];
    powers[index] *= (n0 + (n1 + n2 * x) * x) / (d0 + (d1 + d2 * x) * x);
  }
}
