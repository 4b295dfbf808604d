/** The rate of the output context and the recorder: the native rate of most phones. */
export const SAMPLE_RATE_HZ = 48_000;

/** The duration of one queued block, which is also the period of ticks and of analysis frames. */
export const BLOCK_SECONDS = 0.25;

export const BLOCK_SAMPLE_COUNT = SAMPLE_RATE_HZ * BLOCK_SECONDS;
