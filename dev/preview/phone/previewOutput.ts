import { createWebAudioOutput } from '@/dev/standIns/webAudioOutput';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { OutputContext } from '@/types/audioOutput';

import type { ConditionsStore } from './conditions';
import { playSimulatedRoom } from './simulatedRoom';

function waitWhileOutputHangs(conditions: ConditionsStore): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = conditions.subscribe(checkOutput);
    function checkOutput(): void {
      if (conditions.getState().output === 'hangs') return;
      unsubscribe();
      resolve();
    }
    checkOutput();
  });
}

/** The browser's audio output, with the panel's faults. The simulated room plays for as long as it is open. */
export function createPreviewOutput(
  conditions: ConditionsStore,
  onMicrophoneSamples: (samples: Float32Array) => void,
): OutputContext {
  const audioContext = new AudioContext({ sampleRate: SAMPLE_RATE_HZ, latencyHint: 'playback' });
  const context = createWebAudioOutput({
    context: audioContext,
    nodeConstructors: window,
    destination: audioContext.destination,
    resume: () => audioContext.resume(),
    close: () => audioContext.close(),
  });
  let isRoomPlaying = false;

  return {
    ...context,
    createSampleQueue: (onBlockEnded) =>
      context.createSampleQueue(() => {
        if (conditions.getState().output !== 'stalls') onBlockEnded();
      }),
    async resume() {
      await waitWhileOutputHangs(conditions);
      if (conditions.getState().output === 'fails') throw new Error('Simulated failure to start the output');
      await context.resume();
      if (!isRoomPlaying) playSimulatedRoom(context, conditions, onMicrophoneSamples);
      isRoomPlaying = true;
    },
  };
}
