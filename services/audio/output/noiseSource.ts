import { fillWithWhiteNoise } from '@/dsp/synthesis/whiteNoise';
import { BLOCK_SAMPLE_COUNT, BLOCK_SECONDS } from '@/types/audioFormat';
import type { GraphNode, OutputContext } from '@/types/audioOutput';
import type { OutputMonitor } from '@/types/noiseOutput';

/** The sound survives a stall of the JavaScript thread that is shorter than the queue. */
const QUEUED_BLOCK_COUNT = 10 / BLOCK_SECONDS;
/** The queue grows in steps, so that neither Play nor one tick generates all of it. */
const MAX_BLOCKS_PER_REFILL = 4;
const PAST_BLOCK_COUNT = 2 / BLOCK_SECONDS;
const RETAINED_BLOCK_COUNT = QUEUED_BLOCK_COUNT + PAST_BLOCK_COUNT;

export interface NoiseSource extends Pick<OutputMonitor, 'getRenderedSeconds' | 'getSourceBlock'> {
  readonly node: GraphNode;
  start(): void;
}

/** Streams white noise that is never repeated. `onBlockEnded` is called after each refill. */
export function createNoiseSource(
  context: OutputContext,
  getRandom: () => number,
  onBlockEnded: () => void,
): NoiseSource {
  const blockRing: Float32Array<ArrayBuffer>[] = [];
  let enqueuedCount = 0;
  let endedCount = 0;
  let startTime: number | null = null;

  const queue = context.createSampleQueue(() => {
    endedCount++;
    refillQueue();
    onBlockEnded();
  });

  function getRenderedSeconds(): number {
    if (startTime === null) return 0;
    return Math.min(context.getCurrentTime() - startTime, enqueuedCount * BLOCK_SECONDS);
  }

  function refillQueue(): void {
    // If the queue ran empty, the context's clock went on while the source waited.
    if (startTime !== null) {
      startTime = Math.max(startTime, context.getCurrentTime() - enqueuedCount * BLOCK_SECONDS);
    }
    const endIndex = Math.min(enqueuedCount + MAX_BLOCKS_PER_REFILL, endedCount + QUEUED_BLOCK_COUNT);
    for (; enqueuedCount < endIndex; enqueuedCount++) {
      const block = (blockRing[enqueuedCount % RETAINED_BLOCK_COUNT] ??= new Float32Array(
        BLOCK_SAMPLE_COUNT,
      ));
      fillWithWhiteNoise(block, getRandom);
      queue.enqueue(block);
    }
  }

  return {
    node: queue.node,
    start() {
      refillQueue();
      queue.start();
      startTime = context.getCurrentTime();
    },
    getRenderedSeconds,
    getSourceBlock(blockIndex) {
      const isAvailable =
        blockIndex >= Math.max(0, endedCount - PAST_BLOCK_COUNT) && blockIndex < enqueuedCount;
      return isAvailable ? blockRing[blockIndex % RETAINED_BLOCK_COUNT] : undefined;
    },
  };
}
