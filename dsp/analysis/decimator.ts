import { getBiquadCoefficients } from '@/dsp/biquad';

import { ANALYSIS_BLOCK_LENGTH, DECIMATION_FACTOR } from './analysisFormat';
import type { BufferPool } from './bufferPool';

// A fourth-order Chebyshev low-pass: 1 dB of ripple up to 7 kHz, -20 dB at 9 kHz and -37 dB at 12 kHz.
const FIRST_SECTION = getBiquadCoefficients({ type: 'lowpass', frequency: 3900, Q: -2.11 });
const SECOND_SECTION = getBiquadCoefficients({ type: 'lowpass', frequency: 6960, Q: 11.03 });

/** `block` is overwritten after the call. `pendingSampleCount` input samples follow it in the same chunk. */
export type BlockListener = (block: readonly number[], pendingSampleCount: number) => void;

/** Returns a function that converts 48 kHz chunks of any length to 16 kHz blocks of 250 ms. */
export function createDecimator(pool: BufferPool, onBlock: BlockListener): (samples: Float32Array) => void {
  const ringBuffer = pool.allocate(ANALYSIS_BLOCK_LENGTH);
  const filterState = pool.allocate(4);
  let inputCount = 0;

  // Direct form II. A low-pass numerator is b0 * (1, 2, 1), so both gains apply once, to the kept samples.
  function filterSamples(samples: Float32Array, startIndex: number, endIndex: number): void {
    const { a1, a2 } = FIRST_SECTION;
    const { a1: c1, a2: c2 } = SECOND_SECTION;
    const gain = FIRST_SECTION.b0 * SECOND_SECTION.b0;
    const output = ringBuffer;
    let [u1, u2, v1, v2] = filterState;
    let outputIndex = Math.floor(inputCount / DECIMATION_FACTOR);
    let keptIndex = startIndex + DECIMATION_FACTOR - 1 - (inputCount % DECIMATION_FACTOR);
    for (let index = startIndex; index < endIndex; index++) {
      const u = samples[index] - a1 * u1 - a2 * u2;
      const v = u + 2 * u1 + u2 - c1 * v1 - c2 * v2;
      if (index === keptIndex) {
        output[outputIndex++] = gain * (v + 2 * v1 + v2);
        keptIndex += DECIMATION_FACTOR;
      }
      u2 = u1;
      u1 = u;
      v2 = v1;
      v1 = v;
    }
    filterState.splice(0, 4, u1, u2, v1, v2);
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
