import { AnalyserNode, OfflineAudioContext } from 'node-web-audio-api';

import { createWebAudioOutput } from '@/dev/standIns/webAudioOutput';
import { BLOCK_SAMPLE_COUNT, BLOCK_SECONDS, SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { OutputContext, SampleQueue } from '@/types/audioOutput';

import { offlineNodeConstructors } from './offlineNodes';

const RENDER_QUANTUM_SAMPLE_COUNT = 128;
/** The analyser keeps this many of the latest samples: at least one block and one render quantum. */
const ANALYSER_SAMPLE_COUNT = 16_384;
/** node-web-audio-api 1.0.9 registers suspensions asynchronously, and panics if rendering starts first. */
const SUSPENSION_REGISTRATION_MS = 50;
/** Rendering pauses a little after a block's end, when the next block must already be playing. */
const SCHEDULED_BLOCK_COUNT = 2;

type BlockCallback = (samples: Float32Array, endSeconds: number) => void | Promise<void>;

export interface OfflineOutput {
  context: OutputContext;
  /** Renders block by block. After each, with the clock stopped, it reports the queue's ended block and awaits `onBlock`. */
  render(onBlock: BlockCallback): Promise<void>;
}

/** Returns the first sample index, at or after the end of `blockCount` blocks, at which rendering can pause. */
function getPauseSampleIndex(blockCount: number): number {
  return (
    Math.ceil((blockCount * BLOCK_SAMPLE_COUNT) / RENDER_QUANTUM_SAMPLE_COUNT) * RENDER_QUANTUM_SAMPLE_COUNT
  );
}

/** An output that renders faster than real time, and gives the same samples on every run. */
export function createOfflineOutput(durationSeconds: number): OfflineOutput {
  const blockCount = Math.ceil(durationSeconds / BLOCK_SECONDS);
  const length = getPauseSampleIndex(blockCount) + RENDER_QUANTUM_SAMPLE_COUNT;
  const offlineContext = new OfflineAudioContext(1, length, SAMPLE_RATE_HZ);
  const analyser = new AnalyserNode(offlineContext, { fftSize: ANALYSER_SAMPLE_COUNT });
  analyser.connect(offlineContext.destination);
  let reportBlockEnded: (() => void) | undefined;

  const webOutput = createWebAudioOutput({
    context: offlineContext,
    nodeConstructors: offlineNodeConstructors,
    destination: analyser,
    resume: async () => undefined,
    close: async () => (reportBlockEnded = undefined),
  });

  function createSampleQueue(onBlockEnded: () => void): SampleQueue {
    // The library's `ended` events are not synchronised with the suspensions, so `render` replaces them.
    const queue = webOutput.createSampleQueue(() => undefined);
    // A scheduled source costs time in every render quantum, so blocks wait here until they are almost due.
    const waitingBlocks: Float32Array<ArrayBuffer>[] = [];
    const scheduleBlocks = (count: number): void => waitingBlocks.splice(0, count).forEach(queue.enqueue);
    return {
      node: queue.node,
      enqueue: (samples) => waitingBlocks.push(samples.slice()),
      start() {
        scheduleBlocks(SCHEDULED_BLOCK_COUNT);
        queue.start();
        reportBlockEnded = () => {
          scheduleBlocks(1);
          onBlockEnded();
        };
      },
    };
  }

  async function render(onBlock: BlockCallback): Promise<void> {
    const suspensions = Array.from({ length: blockCount }, (_, blockIndex) =>
      offlineContext.suspend((getPauseSampleIndex(blockIndex + 1) - 1) / SAMPLE_RATE_HZ),
    );
    await new Promise((resolve) => setTimeout(resolve, SUSPENSION_REGISTRATION_MS));
    const rendering = offlineContext.startRendering();
    const latestSamples = new Float32Array(ANALYSER_SAMPLE_COUNT);
    for (const [blockIndex, suspension] of suspensions.entries()) {
      await suspension;
      const pauseIndex = getPauseSampleIndex(blockIndex + 1);
      const renderedCount = Math.round(offlineContext.currentTime * SAMPLE_RATE_HZ);
      if (renderedCount !== pauseIndex) {
        throw new Error(`Rendering paused at sample ${renderedCount}; expected ${pauseIndex}`);
      }
      analyser.getFloatTimeDomainData(latestSamples);
      const startIndex = ANALYSER_SAMPLE_COUNT - (pauseIndex - blockIndex * BLOCK_SAMPLE_COUNT);
      reportBlockEnded?.();
      await onBlock(
        latestSamples.slice(startIndex, startIndex + BLOCK_SAMPLE_COUNT),
        (blockIndex + 1) * BLOCK_SECONDS,
      );
      await offlineContext.resume();
    }
    await rendering;
  }

  return { context: { ...webOutput, createSampleQueue }, render };
}
