import type { Microphone } from '@/types/adapters';

export type CaptureState = 'stopped' | 'capturing' | 'suspended';

export interface SimulatedMicrophone extends Microphone {
  getCaptureState(): CaptureState;
  /** Delivers a chunk to the app if it is capturing. */
  deliverSamples(samples: Float32Array): void;
  /** While unavailable, `start` rejects and chunks are discarded without an event. */
  setAvailable(isAvailable: boolean): void;
}

export function createSimulatedMicrophone(): SimulatedMicrophone {
  let captureState: CaptureState = 'stopped';
  let isAvailable = true;
  let sampleListener: ((samples: Float32Array) => void) | undefined;

  return {
    isStartGapless: false,
    async start(onSamples) {
      if (!isAvailable) throw new Error('Simulated microphone: unavailable');
      sampleListener = onSamples;
      captureState = 'capturing';
    },
    async suspend() {
      if (captureState === 'capturing') captureState = 'suspended';
    },
    async stop() {
      captureState = 'stopped';
    },
    getCaptureState: () => captureState,
    deliverSamples(samples) {
      if (isAvailable && captureState === 'capturing') sampleListener?.(samples);
    },
    setAvailable(isNowAvailable) {
      isAvailable = isNowAvailable;
    },
  };
}
