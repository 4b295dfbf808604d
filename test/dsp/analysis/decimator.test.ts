import { createBufferPool } from '@/dsp/analysis/bufferPool';
import { createDecimator } from '@/dsp/analysis/decimator';
import { convertPowerToDb } from '@/dsp/decibels';
import { createNoise, createSine } from '@/test/support/signals';

function decimateChunks(chunks: ArrayLike<number>[]) {
  const blocks: { samples: number[]; pendingSampleCount: number }[] = [];
  const decimate = createDecimator(createBufferPool(), (block, pendingSampleCount) =>
    blocks.push({ samples: Array.from(block), pendingSampleCount }),
  );
  chunks.forEach((chunk) => decimate(Float32Array.from(chunk)));
  return blocks;
}

function measureGainDb(frequencyHz) {
  const { samples } = decimateChunks([createSine(frequencyHz, 24_000, 48_000)])[1];
  return convertPowerToDb((2 * samples.reduce((sum, sample) => sum + sample ** 2, 0)) / samples.length);
}

it.each([100, 1000, 4000, 6500])('passes %d Hz within 1 dB', (frequencyHz) => {
  expect(Math.abs(measureGainDb(frequencyHz))).toBeLessThan(1.05);
});

it.each([9200, 12_000, 15_000, 23_000])('attenuates %d Hz, which would alias, by 38 dB', (frequencyHz) => {
  expect(measureGainDb(frequencyHz)).toBeLessThan(-37.9);
});

it('gives the same blocks however the input is divided into chunks', () => {
  const input = createNoise(30_000, 1);
  const boundaries = [0, 1, 3, 4099, 11_999, 12_001, 30_000];
  const chunks = boundaries.slice(1).map((endIndex, index) => input.subarray(boundaries[index], endIndex));

  const getSamples = (blocks) => blocks.map(({ samples }) => samples);
  expect(getSamples(decimateChunks(chunks))).toEqual(getSamples(decimateChunks([input])));
});

it('gives 4000 samples for every 12,000, and counts the rest of the chunk as pending', () => {
  const blocks = decimateChunks([createNoise(30_000, 1)]);

  expect(blocks.map(({ samples }) => samples.length)).toEqual([4000, 4000]);
  expect(blocks.map(({ pendingSampleCount }) => pendingSampleCount)).toEqual([18_000, 6000]);
});
