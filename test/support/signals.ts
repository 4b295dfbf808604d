import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { ANALYSIS_BLOCK_LENGTH, ANALYSIS_RATE_HZ } from '@/dsp/analysis/analysisFormat';
import { type BandValues, createBandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import { allocateBlockSpectrum, createBlockTransform } from '@/dsp/analysis/blockSpectrum';
import { createBufferPool } from '@/dsp/analysis/bufferPool';
import type { MeasuredWindow } from '@/dsp/analysis/couplingEstimator';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';
import { getBandPosition } from '@/dsp/bands';

export const getBandIndex = (frequencyHz) => Math.floor(getBandPosition(frequencyHz));

/** Returns `value` in every analysed band but those in `overrides`, which is keyed by band index. */
export const fillBands = (value: number, overrides: Record<number, number> = {}) =>
  createBandValues((bandIndex) => overrides[bandIndex] ?? value);

/** Uniform noise from -1 to 1, whose mean square is 1/3. */
export function createNoise(length, seed) {
  const getRandom = createSeededRandom(seed);
  return Float64Array.from({ length }, () => 2 * getRandom() - 1);
}

export function createSine(frequencyHz, length = ANALYSIS_BLOCK_LENGTH, rateHz = ANALYSIS_RATE_HZ) {
  return Float64Array.from({ length }, (_, index) => Math.sin((2 * Math.PI * frequencyHz * index) / rateHz));
}

/** Returns the spectrum of the block of `samples` that starts at `startIndex`. */
export function getBlockSpectrum(samples: Float64Array, startIndex = 0) {
  const pool = createBufferPool();
  const spectrum = allocateBlockSpectrum(pool);
  createBlockTransform(pool)(samples.subarray(startIndex), spectrum);
  return spectrum;
}

/** Returns the levels of an output that holds still. */
export function createOutputLevels(powers: BandValues, unliftedPowers = powers): OutputLevels {
  return { unliftedPowers, minPowers: powers, maxPowers: powers };
}

export function createWindow(powers: BandValues, outputPowers = fillBands(1)): MeasuredWindow {
  return { powers, output: createOutputLevels(outputPowers), unmodelledPowers: ZERO_BANDS };
}
