import { convertDbToAmplitude } from '@/dsp/decibels';

const PEAK_LIMIT = convertDbToAmplitude(-1);
// A parabola that leaves the identity at this input reaches PEAK_LIMIT, with zero slope, at an input of 1.
// A wave shaper holds its end values beyond that, so the transfer function has no corner at any input.
const KNEE_AMPLITUDE = 2 * PEAK_LIMIT - 1;
// The point count is odd, so that silence maps to exactly zero.
const POINTS_PER_POLARITY = 128;

/** Returns the wave shaper curve of the -1 dBFS soft limiter. It is the identity up to -2.1 dBFS. */
export function createLimiterCurve(): Float32Array<ArrayBuffer> {
  return new Float32Array(2 * POINTS_PER_POLARITY + 1).map((_, index) => {
    const input = index / POINTS_PER_POLARITY - 1;
    const excess = Math.max(0, Math.abs(input) - KNEE_AMPLITUDE);
    return input - (Math.sign(input) * excess ** 2) / (2 * (1 - KNEE_AMPLITUDE));
  });
}
