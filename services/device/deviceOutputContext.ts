import {
  AudioContext,
  BiquadFilterNode,
  GainNode,
  IIRFilterNode,
  WaveShaperNode,
  type AudioBufferQueueSourceNode,
} from 'react-native-audio-api';

import { BLOCK_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { OutputContext, SampleQueue } from '@/types/audioOutput';

import { guardHandler } from './errorReporting';

/** Nodes come from constructors, because the context's `create` methods take no channel options. */
export function createDeviceOutputContext(): OutputContext {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
  // These references also keep the nodes alive: a garbage-collected queue node stops emitting events.
  const queueNodes: AudioBufferQueueSourceNode[] = [];

  function createSampleQueue(onBlockEnded: () => void): SampleQueue {
    const node = context.createBufferQueueSource();
    node.onBufferEnded = guardHandler(() => onBlockEnded());
    queueNodes.push(node);
    // `enqueueBuffer` copies, so one buffer serves every block.
    const buffer = context.createBuffer(1, BLOCK_SAMPLE_COUNT, SAMPLE_RATE_HZ);

    return {
      node,
      enqueue(samples) {
        buffer.copyToChannel(samples, 0);
        node.enqueueBuffer(buffer);
      },
      // react-native-audio-api 0.13.6 rejects its own default offset of -1.
      start: () => node.start(0, 0),
    };
  }

  return {
    destination: context.destination,
    getCurrentTime: () => context.currentTime,
    createGain: (options) => new GainNode(context, options),
    createBiquad: (options) => new BiquadFilterNode(context, options),
    createIirFilter: (options) => new IIRFilterNode(context, options),
    createWaveShaper({ curve, ...channelOptions }) {
      const node = new WaveShaperNode(context, channelOptions);
      // The native side of react-native-audio-api 0.13.6 ignores a `curve` given to the constructor.
      node.curve = curve;
      return node;
    },
    createSampleQueue,
    resume: () => context.resume(),
    close() {
      for (const node of queueNodes) node.onBufferEnded = null;
      return context.close();
    },
  };
}
