import { BLOCK_SAMPLE_COUNT, BLOCK_SECONDS, SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { OutputContext, SampleQueue } from '@/types/audioOutput';

export interface WebAudioOutputOptions extends Pick<OutputContext, 'resume' | 'close'> {
  /** Must run at SAMPLE_RATE_HZ. */
  context: BaseAudioContext;
  /** The browser's `window`, or the exports of node-web-audio-api. */
  nodeConstructors: Pick<
    typeof globalThis,
    'AudioBufferSourceNode' | 'BiquadFilterNode' | 'GainNode' | 'IIRFilterNode' | 'WaveShaperNode'
  >;
  destination: AudioNode;
}

/** Adapts standard Web Audio. It has no queue source, so each block is a buffer source of its own. */
export function createWebAudioOutput({
  context,
  nodeConstructors,
  destination,
  resume,
  close,
}: WebAudioOutputOptions): OutputContext {
  const { AudioBufferSourceNode, BiquadFilterNode, GainNode, IIRFilterNode, WaveShaperNode } =
    nodeConstructors;
  const outputNode = new GainNode(context, { channelCount: 1, channelCountMode: 'explicit' });
  outputNode.connect(destination);
  let isClosed = false;

  function createSampleQueue(onBlockEnded: () => void): SampleQueue {
    const node = new GainNode(context, { channelCount: 1, channelCountMode: 'explicit' });
    const pendingBuffers: AudioBuffer[] = [];
    let nextStartTime: number | null = null;

    function schedulePendingBuffers(startTime: number): void {
      nextStartTime = Math.max(startTime, context.currentTime);
      for (const buffer of pendingBuffers.splice(0)) {
        const source = new AudioBufferSourceNode(context, { buffer });
        source.onended = () => {
          if (!isClosed) onBlockEnded();
        };
        source.connect(node);
        source.start(nextStartTime);
        nextStartTime += BLOCK_SECONDS;
      }
    }

    return {
      node,
      enqueue(samples) {
        const buffer = context.createBuffer(1, BLOCK_SAMPLE_COUNT, SAMPLE_RATE_HZ);
        buffer.copyToChannel(samples, 0);
        pendingBuffers.push(buffer);
        if (nextStartTime !== null) schedulePendingBuffers(nextStartTime);
      },
      start: () => schedulePendingBuffers(context.currentTime),
    };
  }

  return {
    destination: outputNode,
    getCurrentTime: () => context.currentTime,
    createGain: (options) => new GainNode(context, options),
    createBiquad(options) {
      const node = new BiquadFilterNode(context, options);
      // As on the phone, a ramp updates the coefficients once per render quantum instead of once per sample.
      for (const param of [node.gain, node.frequency, node.Q, node.detune]) param.automationRate = 'k-rate';
      return node;
    },
    createIirFilter: (options) => new IIRFilterNode(context, options),
    // Inside Jest's sandbox, node-web-audio-api 1.0.9 does not recognise a typed array here.
    createWaveShaper: (options) => new WaveShaperNode(context, { ...options, curve: [...options.curve] }),
    createSampleQueue,
    resume,
    close() {
      isClosed = true;
      outputNode.disconnect();
      return close();
    },
  };
}
