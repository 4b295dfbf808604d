import { createBufferPool } from '@/dsp/analysis/bufferPool';
import { createDecimator } from '@/dsp/analysis/decimator';
import { createReferenceReader } from '@/dsp/echo/referenceReader';
import { createNoise } from '@/test/support/signals';

const SOURCE_BLOCKS = [1, 2, 3].map((seed) => Float32Array.from(createNoise(12_000, seed)));

const createReader = () =>
  createReferenceReader(createBufferPool(), (blockIndex) => SOURCE_BLOCKS[blockIndex]);

it('reads across block boundaries what one continuous decimation gives', () => {
  const expectedSamples: number[] = [];
  SOURCE_BLOCKS.forEach(createDecimator(createBufferPool(), (block) => expectedSamples.push(...block)));
  const readReference = createReader();

  const reads = [1500, 5500, 5452].map((startIndex) => Array.from(readReference(startIndex)));

  expect(reads).toEqual(
    [1500, 5500, 5452].map((startIndex) => expectedSamples.slice(startIndex, startIndex + 4000)),
  );
});

it('reads silence before the source started', () => {
  const reference = createReader()(-1000);

  expect(reference.findIndex((sample) => sample !== 0)).toBe(1000);
});
