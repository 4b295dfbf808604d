import { ANALYSIS_BLOCK_LENGTH } from '@/dsp/analysis/analysisFormat';
import type { BufferPool } from '@/dsp/analysis/bufferPool';
import { createDecimator } from '@/dsp/analysis/decimator';

/** Covers the longest delay and the block that is read from it. */
const SLOT_COUNT = 6;

/** Returns one 250 ms block of the source's white noise at 48 kHz, if it is available. */
export type SourceBlockReader = (blockIndex: number) => Float32Array | undefined;

/**
 * Returns a function that reads 250 ms of the source at 16 kHz from any `startIndex`, into an array that
 * the next call overwrites. A source block is decimated when it is first needed; a missing one is silence.
 */
export function createReferenceReader(
  pool: BufferPool,
  getSourceBlock: SourceBlockReader,
): (startIndex: number) => Float64Array {
  const allocateBlock = (): Float64Array => pool.allocate(ANALYSIS_BLOCK_LENGTH);
  const slots = Array.from({ length: SLOT_COUNT }, () => ({ blockIndex: -1, samples: allocateBlock() }));
  const silence = allocateBlock();
  const reference = allocateBlock();
  let slot = slots[0];
  const decimate = createDecimator(pool, (block) => slot.samples.set(block));

  function getBlock(blockIndex: number): Float64Array {
    const sourceBlock = getSourceBlock(blockIndex);
    if (sourceBlock === undefined) return silence;
    slot = slots[blockIndex % SLOT_COUNT];
    if (slot.blockIndex !== blockIndex) decimate(sourceBlock);
    slot.blockIndex = blockIndex;
    return slot.samples;
  }

  return (startIndex) => {
    const blockIndex = Math.floor(startIndex / ANALYSIS_BLOCK_LENGTH);
    const offset = startIndex - blockIndex * ANALYSIS_BLOCK_LENGTH;
    reference.set(getBlock(blockIndex).subarray(offset));
    reference.set(getBlock(blockIndex + 1).subarray(0, offset), ANALYSIS_BLOCK_LENGTH - offset);
    return reference;
  };
}
