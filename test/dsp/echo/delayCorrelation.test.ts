import { createBufferPool } from '@/dsp/analysis/bufferPool';
import { createDelayCorrelator } from '@/dsp/echo/delayCorrelation';
import { createNoise, createSine, getBlockSpectrum } from '@/test/support/signals';

const SOURCE = createNoise(6000, 1);
const REFERENCE = getBlockSpectrum(SOURCE, 1000);

const findPeak = (microphone: Float64Array, maxLag = 600) =>
  createDelayCorrelator(createBufferPool())(getBlockSpectrum(microphone), REFERENCE)(maxLag);

it.each([0, 1, -1, 550, -550])('finds a lag of %d samples', (lag) => {
  const peak = findPeak(SOURCE.subarray(1000 - lag));

  expect(peak.lag).toBeCloseTo(lag);
  expect(peak.strength).toBeGreaterThan(15);
});

it('finds an inverted echo under a hum that is 30 dB louder', () => {
  const hum = createSine(120, 5100);

  expect(findPeak(SOURCE.subarray(900).map((sample, index) => 26 * hum[index] - sample)).lag).toBe(100);
});

it('finds no more than the expected extreme of 1201 normal values in an unrelated signal', () => {
  const { strength } = findPeak(createNoise(4000, 2));

  expect(strength).toBeGreaterThan(2.5);
  expect(strength).toBeLessThan(4.5);
});

it('finds nothing in silence', () => {
  expect(findPeak(new Float64Array(4000)).strength).toBe(0);
});
