import { createSimulatedMicrophone, type SimulatedMicrophone } from '@/dev/standIns/simulatedMicrophone';

import { watchCondition, type ConditionsStore } from './conditions';
import { openRealMicrophone } from './realMicrophone';

/** A simulated microphone that keeps the computer's own open while that is the room and the app captures. */
export function createPreviewMicrophone(conditions: ConditionsStore): SimulatedMicrophone {
  const microphone = createSimulatedMicrophone();
  let closeRealMicrophone: (() => Promise<void>) | undefined;
  let lastUpdate = Promise.resolve();

  async function updateRealMicrophone(): Promise<void> {
    if (conditions.getState().room === 'realMicrophone' && microphone.getCaptureState() === 'capturing') {
      closeRealMicrophone ??= await openRealMicrophone(microphone.deliverSamples);
    } else {
      await closeRealMicrophone?.();
      closeRealMicrophone = undefined;
    }
  }

  /** Updates run in order, because the browser's permission prompt can hold one for any time. */
  function queueUpdate(): Promise<void> {
    lastUpdate = lastUpdate.then(updateRealMicrophone, updateRealMicrophone);
    return lastUpdate;
  }

  watchCondition(conditions, 'room', () => queueUpdate().catch(console.warn));
  watchCondition(conditions, 'isMicrophoneLost', (isLost) => microphone.setAvailable(!isLost));

  return {
    ...microphone,
    start: (onSamples) => microphone.start(onSamples).then(queueUpdate),
    suspend: () => microphone.suspend().then(queueUpdate),
    stop: () => microphone.stop().then(queueUpdate),
  };
}
