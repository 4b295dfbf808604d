import FFT from 'fft.js';

import { ANALYSED_BIN_COUNT, ANALYSIS_BLOCK_LENGTH, FFT_SIZE } from './analysisFormat';
import type { BufferPool } from './bufferPool';

const SEGMENT_LENGTH = ANALYSIS_BLOCK_LENGTH / 2;

/**
 * The segments have a Tukey window. It is mostly flat, so two segments give nearly the variance of four
 * overlapping Hann segments, for half the transforms.
 */
const TAPER_LENGTH = 300;

/** The sum of the squared window: each taper contributes 3/8 of its length. */
const WINDOW_ENERGY = SEGMENT_LENGTH - 2 * TAPER_LENGTH * (1 - 3 / 8);

/** Scales |Y|^2, summed over both segments, so that the bins add up to the signal's mean square. */
const BIN_POWER_SCALE = 1 / (FFT_SIZE * WINDOW_ENERGY);

/** The transforms of a block's two halves, as interleaved real and imaginary parts. */
export type BlockSpectrum = readonly [Float64Array, Float64Array];

export function allocateBlockSpectrum(pool: BufferPool): BlockSpectrum {
  return [pool.allocate(2 * FFT_SIZE), pool.allocate(2 * FFT_SIZE)];
}

/** Returns a function that writes the spectrum of `block` to `spectrum`. */
export function createBlockTransform(
  pool: BufferPool,
): (block: Float64Array, spectrum: BlockSpectrum) => void {
  const fft = new FFT(FFT_SIZE);
  const segment = pool.allocate(FFT_SIZE);
  const taper = Array.from(
    { length: TAPER_LENGTH },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / (2 * TAPER_LENGTH)) ** 2,
  );

  return (block, spectrum) => {
    spectrum.forEach((segmentSpectrum, segmentIndex) => {
      const startIndex = segmentIndex * SEGMENT_LENGTH;
      segment.set(block.subarray(startIndex, startIndex + SEGMENT_LENGTH));
      for (let index = 0; index < TAPER_LENGTH; index++) {
        segment[index] *= taper[index];
        segment[SEGMENT_LENGTH - 1 - index] *= taper[index];
      }
      fft.realTransform(segmentSpectrum, segment);
    });
  };
}

/** Writes each bin's power, averaged over the block, to `binPowers`. */
export function computeBinPowers([first, second]: BlockSpectrum, binPowers: Float64Array): void {
  for (let bin = 0; bin < ANALYSED_BIN_COUNT; bin++) {
    const firstReal = first[2 * bin];
    const firstImaginary = first[2 * bin + 1];
    const secondReal = second[2 * bin];
    const secondImaginary = second[2 * bin + 1];
    const firstPower = firstReal * firstReal + firstImaginary * firstImaginary;
    const secondPower = secondReal * secondReal + secondImaginary * secondImaginary;
    binPowers[bin] = BIN_POWER_SCALE * (firstPower + secondPower);
  }
}
