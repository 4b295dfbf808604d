// Sources that replace the random one, so that a short measurement has no statistical error.
import FFT from 'fft.js';

import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

const MULTISINE_RMS = 0.2;

/** The level of a multisine relative to uniform noise from -1 to 1, whose power is 1 / 3. */
export const MULTISINE_OFFSET_DB = 10 * Math.log10(3 * MULTISINE_RMS ** 2);

/** Returns a `getRandom` for which the noise source plays `getSample(index)`. */
function createSource(getSample) {
  let index = 0;
  return () => (getSample(index++) + 1) / 2;
}

/** A periodic signal with equal power, and a random phase, in every FFT bin of `period` samples. */
export function createMultisine(period) {
  const getRandom = createSeededRandom(7);
  const fft = new FFT(period);
  const spectrum = fft.createComplexArray();
  const signal = fft.createComplexArray();
  const magnitude = MULTISINE_RMS * Math.sqrt(period);
  for (let bin = 1; bin < period / 2; bin++) {
    const phase = 2 * Math.PI * getRandom();
    spectrum[2 * bin] = magnitude * Math.cos(phase);
    spectrum[2 * bin + 1] = magnitude * Math.sin(phase);
  }
  fft.completeSpectrum(spectrum);
  fft.inverseTransform(signal, spectrum);
  return createSource((index) => signal[2 * (index % period)]);
}

export const createSine = (frequencyHz) =>
  createSource((index) => 0.5 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ));
