import { BLOCK_SAMPLE_COUNT, BLOCK_SECONDS } from '@/types/audioFormat';

import { createNativeGraph } from './nativeGraph';
import type { PhoneState } from './phoneState';

export type NativeContext = ReturnType<typeof createNativeContext>;

/** An AudioBuffer host object. Like the real one, it copies a view's whole ArrayBuffer. */
export function createNativeBuffer(samples: Float32Array, sampleRate: number) {
  return {
    length: samples.length,
    duration: samples.length / sampleRate,
    sampleRate,
    numberOfChannels: 1,
    getChannelData: () => samples,
    copyToChannel: (source) => samples.set(new Float32Array(source.buffer)),
  };
}

function createQueueSource(node, { events, violations }: PhoneState) {
  let listenerId = '0';
  let isStarted = false;
  let blockCount = 0;

  Object.defineProperty(node, 'onBufferEnded', {
    set(nextListenerId) {
      events.removeAudioEventListener('bufferEnded', listenerId);
      listenerId = nextListenerId;
    },
  });
  return Object.assign(node, {
    start: () => (isStarted = true),
    enqueueBuffer(buffer) {
      if (buffer.length !== BLOCK_SAMPLE_COUNT) violations.add(`A block has ${buffer.length} samples`);
      blockCount++;
    },
    /** An empty queue emits no event, so nothing refills it. */
    renderBlock() {
      if (!isStarted || blockCount === 0) return;
      if (--blockCount === 0) violations.add('The sample queue ran empty');
      events.dispatch('bufferEnded', { isLastBufferInQueue: blockCount === 0 }, listenerId);
    },
    getBlockCount: () => (isStarted ? blockCount : 0),
  });
}

/** An AudioContext host object, which renders one block for each call of `renderBlock`. */
export function createNativeContext(sampleRate: number, phone: PhoneState) {
  const graph = createNativeGraph(() => context.currentTime, phone.violations);
  let queue: ReturnType<typeof createQueueSource> | null = null;
  let state: 'suspended' | 'running' | 'stalled' | 'closed' = 'suspended';

  const isRendering = () => state === 'running' && (!phone.isIos || phone.ios.isEngineRunning);

  const context = {
    sampleRate,
    currentTime: 0,
    destination: graph.destination,
    createGain: (options) => graph.createNode('gain', options, { gain: 1 }),
    createBiquadFilter: (options) =>
      graph.createNode('biquad', options, { frequency: 350, detune: 0, Q: 1, gain: 0 }),
    createIIRFilter: (options) => graph.createNode('iir', options),
    createWaveShaper(options) {
      // NodeOptionsParser.h does not read `options.curve`.
      const node = Object.assign(graph.createNode('waveShaper', options), {
        curve: null,
        setCurve: (curve) => (node.curve = curve),
      });
      return node;
    },
    createBufferQueueSource(options) {
      queue = createQueueSource(graph.createNode('queue', options, { detune: 0, playbackRate: 1 }), phone);
      return queue;
    },
    async resume() {
      if (state === 'closed' || (phone.isIos && phone.isInterrupted)) {
        throw new Error('Failed to resume audio context.');
      }
      if (state === 'suspended') state = 'running';
      phone.ios.isEngineRunning = true;
    },
    async close() {
      state = 'closed';
    },

    graph,
    isClosed: () => state === 'closed',
    /** Stops rendering with no event, as a failed native restart does. */
    stall() {
      if (state === 'running') state = 'stalled';
    },
    renderBlock() {
      if (!isRendering()) return;
      context.currentTime += BLOCK_SECONDS;
      graph.render();
      queue?.renderBlock();
    },
    getQueuedBlockCount: (): number => queue?.getBlockCount() ?? 0,
    getOutputGain: () => (isRendering() && queue?.getBlockCount() ? graph.getGain() : 0),
  };
  return context;
}
