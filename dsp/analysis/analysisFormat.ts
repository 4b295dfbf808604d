import { BLOCK_SECONDS, SAMPLE_RATE_HZ } from '@/types/audioFormat';

export const ANALYSIS_RATE_HZ = 16_000;
export const DECIMATION_FACTOR = SAMPLE_RATE_HZ / ANALYSIS_RATE_HZ;

/** The length of one 250 ms block after decimation. */
export const ANALYSIS_BLOCK_LENGTH = ANALYSIS_RATE_HZ * BLOCK_SECONDS;

export const FFT_SIZE = 2048;
export const BIN_WIDTH_HZ = ANALYSIS_RATE_HZ / FFT_SIZE;

/** The bins up to 7.125 kHz, which cover the analysed bands. */
export const ANALYSED_BIN_COUNT = 912;

/** Returns the number of blocks, and so of frames and ticks, in `durationSeconds`. */
export function getBlockCount(durationSeconds: number): number {
  return Math.round(durationSeconds / BLOCK_SECONDS);
}

/** The length of the rolling analysis window. */
export const WINDOW_BLOCK_COUNT = getBlockCount(1);
