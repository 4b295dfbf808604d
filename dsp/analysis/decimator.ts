import { ANALYSIS_BLOCK_LENGTH, DECIMATION_FACTOR } from './analysisFormat';
import type { BufferPool } from './bufferPool';

// A fourth-order elliptic low-pass for 48 kHz: 1 dB of ripple up to 6.7 kHz, and -38 dB from 9.1 kHz. The echo
// canceller cannot remove aliases. Each section is (1 + b1 z^-1 + z^-2) / (1 + a1 z^-1 + a2 z^-2).
const FIRST_SECTION = { b1: 0.83923064, a1: -1.28712577, a2: 0.51700476 };
const SECOND_SECTION = { b1: -0.62870812, a1: -1.18644811, a2: 0.85517075 };
const FILTER_GAIN = 0.03518963;

/** `block` is overwritten after the call. `pendingSampleCount` input samples follow it in the same chunk. */
export type BlockListener = (block: Float64Array, pendingSampleCount: number) => void;

/** Returns a function that converts 48 kHz chunks of any length to 16 kHz blocks of 250 ms. */
export function createDecimator(pool: BufferPool, onBlock: BlockListener): (samples: Float32Array) => void {
  const ringBuffer = pool.allocate(ANALYSIS_BLOCK_LENGTH);
  const filterState = pool.allocate(4);
  let inputCount = 0;

  // Direct form II, whose last numerator is needed only for the samples that are kept.
  function filterSamples(samples: Float32Array, startIndex: number, endIndex: number): void {
    const { b1, a1, a2 } = FIRST_SECTION;
    const { b1: d1, a1: c1, a2: c2 } = SECOND_SECTION;
    const output = ringBuffer;
    let [u1, u2, v1, v2] = filterState;
    let outputIndex = Math.floor(inputCount / DECIMATION_FACTOR);
    let keptIndex = startIndex + DECIMATION_FACTOR - 1 - (inputCount % DECIMATION_FACTOR);
    for (let index = startIndex; index < endIndex; index++) {
      const u = samples[index] - a1 * u1 - a2 * u2;
      const v = u + b1 * u1 + u2 - c1 * v1 - c2 * v2;
      if (index === keptIndex) {
        output[outputIndex++] = FILTER_GAIN * (v + d1 * v1 + v2);
        keptIndex += DECIMATION_FACTOR;
      }
      u2 = u1;
      u1 = u;
      v2 = v1;
      v1 = v;
    }
    filterState.set([u1, u2, v1, v2]);
    inputCount += endIndex - startIndex;
  }

  return (samples) => {
    const blockInputCount = ANALYSIS_BLOCK_LENGTH * DECIMATION_FACTOR;
    for (let startIndex = 0; startIndex < samples.length;) {
      const endIndex = Math.min(samples.length, startIndex + blockInputCount - inputCount);
      filterSamples(samples, startIndex, endIndex);
      startIndex = endIndex;
      if (inputCount === blockInputCount) {
        inputCount = 0;
        onBlock(ringBuffer, samples.length - endIndex);
      }
    }
  };
}
