import FFT from 'fft.js';

import { BAND_CENTERS_HZ, BAND_EDGES_HZ } from '@/dsp/bands';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

import { MULTISINE_OFFSET_DB } from './testSignals';

/** 43 ms: the period of the multisine for levels over time. */
export const SHORT_PERIOD = 2048;
/** 683 ms: the period of the multisine for spectra. */
export const LONG_PERIOD = 32_768;

const toDb = (power) => 10 * Math.log10(power);

export const sliceSeconds = (samples, startSeconds, endSeconds = Infinity) =>
  samples.subarray(Math.round(startSeconds * SAMPLE_RATE_HZ), Math.round(endSeconds * SAMPLE_RATE_HZ));

export const getRmsDb = (samples) =>
  toDb(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);

export const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

/** The IEC 61672 A-weighting curve. */
function getAWeightDb(frequencyHz) {
  const squared = frequencyHz ** 2;
  const middlePoles = Math.sqrt((squared + 107.7 ** 2) * (squared + 737.9 ** 2));
  const gain = (12194 ** 2 * squared ** 2) / ((squared + 20.6 ** 2) * middlePoles * (squared + 12194 ** 2));
  return 20 * Math.log10(gain) + 2;
}

/** Analyses one period of a rendered multisine. Levels are those that the random source would give. */
export function measureMultisine(samples, centerSeconds, period) {
  const startIndex = Math.round(centerSeconds * SAMPLE_RATE_HZ) - period / 2;
  const spectrum = new Float64Array(2 * period);
  new FFT(period).realTransform(spectrum, samples.subarray(startIndex, startIndex + period));
  const binHz = SAMPLE_RATE_HZ / period;
  const scale = 2 / period ** 2 / 10 ** (MULTISINE_OFFSET_DB / 10);
  const powers = new Float64Array(period / 2).map(
    (_, bin) => scale * (spectrum[2 * bin] ** 2 + spectrum[2 * bin + 1] ** 2),
  );
  const getDensityDb = (frequencyHz) => toDb(powers[Math.round(frequencyHz / binHz)] / binHz);

  return {
    /** Returns the power per hertz. */
    getDensityDb,
    bandsDb: BAND_CENTERS_HZ.map(
      (centerHz, index) => getDensityDb(centerHz) + toDb(BAND_EDGES_HZ[index + 1] - BAND_EDGES_HZ[index]),
    ),
    rmsDb: toDb(powers.reduce((sum, power) => sum + power, 0)),
    aWeightedDb: toDb(
      powers.reduce((sum, power, bin) => sum + power * 10 ** (getAWeightDb(bin * binHz) / 10), 0),
    ),
  };
}

/** Returns the RMS level of a short-period multisine around `seconds`. */
export const getLevelDb = (samples, seconds) => measureMultisine(samples, seconds, SHORT_PERIOD).rmsDb;

/** Returns the times from `startSeconds` to `endSeconds`, `stepSeconds` apart. */
export const getTimes = (startSeconds, endSeconds, stepSeconds) =>
  Array.from(
    { length: Math.round((endSeconds - startSeconds) / stepSeconds) + 1 },
    (_, index) => startSeconds + index * stepSeconds,
  );

/** Returns the largest step that is not part of a sine of `frequencyHz`, in dB relative to the peak. */
export function getClickDb(samples, frequencyHz) {
  // Any sine of this frequency satisfies x[n] - 2 cos(w) x[n - 1] + x[n - 2] = 0.
  const coefficient = 2 * Math.cos((2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ);
  const residual = samples
    .subarray(2)
    .map((sample, index) => sample - coefficient * samples[index + 1] + samples[index]);
  return 20 * Math.log10(getPeak(residual) / getPeak(samples));
}

export function expectWithin(value, expected, tolerance) {
  expect(value).toBeGreaterThanOrEqual(expected - tolerance);
  expect(value).toBeLessThanOrEqual(expected + tolerance);
}
