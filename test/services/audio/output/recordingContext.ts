import { createNoiseOutput } from '@/services/audio/output/noiseOutput';
import { BLOCK_SECONDS } from '@/types/audioFormat';

import { FULL_VOLUME_PINK } from './renderNoise';

/** Starts an output on a context that renders nothing, and records what a native graph would have to do. */
export function startRecordedOutput({ sound = {}, getRandom = () => 0.5, onTick = () => undefined } = {}) {
  const nodes: ReturnType<typeof createNode>[] = [];
  const record = { writeCount: 0, disconnectedWriteCount: 0, maxPendingEventCount: 0, queuedBlockCount: 0 };
  const destination = createNode('destination');
  const source = createNode('source');
  let currentTime = 0;
  let isPlaying = false;
  let reportBlockEnded;

  function isRendered(node) {
    return node === destination || [...node.targets].some(isRendered);
  }

  function createNode(type, options?) {
    const targets = new Set();
    let eventTimes: number[] = [];
    const addEvent = (_, time) => {
      eventTimes = [...eventTimes.filter((eventTime) => eventTime >= currentTime), time];
      record.writeCount++;
      record.maxPendingEventCount = Math.max(record.maxPendingEventCount, eventTimes.length);
      if (isPlaying && !isRendered(node)) record.disconnectedWriteCount++;
    };
    const cancelAndHoldAtTime = (time) => (eventTimes = eventTimes.filter((eventTime) => eventTime <= time));
    const node = {
      type,
      options,
      targets,
      gain: { setValueAtTime: addEvent, linearRampToValueAtTime: addEvent, cancelAndHoldAtTime },
      connect: (target) => targets.add(target),
      disconnect: (target) => targets.delete(target),
    };
    if (options) nodes.push(node);
    return node;
  }

  const context = {
    destination,
    getCurrentTime: () => currentTime,
    createGain: (options) => createNode('gain', options),
    createBiquad: (options) => createNode(options.type, options),
    createIirFilter: (options) => createNode('iir', options),
    createWaveShaper: (options) => createNode('waveShaper', options),
    createSampleQueue(onBlockEnded) {
      reportBlockEnded = onBlockEnded;
      return { node: source, enqueue: () => record.queuedBlockCount++, start: () => (isPlaying = true) };
    },
    resume: async () => undefined,
    close: async () => undefined,
  };
  const output = createNoiseOutput({ context, sound: { ...FULL_VOLUME_PINK, ...sound }, getRandom, onTick });
  output.start();

  return {
    output,
    record,
    nodes,
    getRenderedCount: (type) => nodes.filter((node) => node.type === type && isRendered(node)).length,
    play(seconds) {
      for (let elapsed = 0; elapsed < seconds; elapsed += BLOCK_SECONDS) {
        currentTime += BLOCK_SECONDS;
        record.queuedBlockCount--;
        reportBlockEnded();
      }
    },
    /** The audio thread runs on for `seconds`, and its events arrive only afterwards. */
    stallJavaScript(seconds) {
      const endedCount = Math.min(record.queuedBlockCount, seconds / BLOCK_SECONDS);
      currentTime += seconds;
      record.queuedBlockCount -= endedCount;
      for (let index = 0; index < endedCount; index++) reportBlockEnded();
    },
  };
}
