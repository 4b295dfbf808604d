import {
  createSimulatedAudioSession,
  type SimulatedAudioSession,
} from '@/dev/standIns/simulatedAudioSession';
import {
  createSimulatedMediaSession,
  type SimulatedMediaSession,
} from '@/dev/standIns/simulatedMediaSession';
import type { SimulatedMicrophone } from '@/dev/standIns/simulatedMicrophone';
import { createSimulatedPermission, type SimulatedPermission } from '@/dev/standIns/simulatedPermission';
import { createSimulatedSystem } from '@/dev/standIns/simulatedSystem';
import type { Adapters } from '@/types/adapters';

import { createConditionsStore, watchCondition, type ConditionsStore } from './conditions';
import { createPreviewClock } from './previewClock';
import { createPreviewMicrophone } from './previewMicrophone';
import { createPreviewOutput } from './previewOutput';
import { createPreviewStorage } from './previewStorage';

interface PreviewAdapters extends Adapters {
  audioSession: SimulatedAudioSession;
  mediaSession: SimulatedMediaSession;
  microphone: SimulatedMicrophone;
  microphonePermission: SimulatedPermission;
}

/** The adapters that the app runs on, and the conditions that they follow. */
export interface PreviewPhone {
  adapters: PreviewAdapters;
  conditions: ConditionsStore;
  advanceClock(durationMs: number): void;
}

export function createPreviewPhone(): PreviewPhone {
  const conditions = createConditionsStore();
  const audioSession = createSimulatedAudioSession();
  const microphone = createPreviewMicrophone(conditions);
  const microphonePermission = createSimulatedPermission();
  const system = createSimulatedSystem();

  watchCondition(conditions, 'permission', (answer) => {
    microphonePermission.setPromptAnswer(answer);
    microphonePermission.setGranted(answer === 'allow');
  });
  watchCondition(conditions, 'isInCall', (isInCall) =>
    isInCall ? audioSession.beginInterruption() : audioSession.endInterruption(true),
  );
  watchCondition(conditions, 'isLocked', (isLocked) => system.setStatus({ isForeground: !isLocked }));
  watchCondition(conditions, 'is12HourClock', (is12Hour) => system.setStatus({ is24HourClock: !is12Hour }));

  return {
    conditions,
    advanceClock: (durationMs) =>
      conditions.setState(({ clockOffsetMs }) => ({ clockOffsetMs: clockOffsetMs + durationMs })),
    adapters: {
      createOutputContext: () => createPreviewOutput(conditions, microphone.deliverSamples),
      audioSession,
      microphone,
      microphonePermission,
      mediaSession: createSimulatedMediaSession(),
      storage: createPreviewStorage(conditions),
      clock: createPreviewClock(conditions),
      system,
      getRandom: Math.random,
      reportError: console.warn,
    },
  };
}
