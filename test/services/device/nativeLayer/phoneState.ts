import { Platform } from 'react-native';

import { createEventRegistry } from './eventRegistry';

const BUILT_IN_OUTPUTS = {
  ios: [{ id: 'Speaker', name: 'Speaker', category: 'Speaker' }],
  android: [
    { id: '1', name: 'Pixel', category: 'Built-in Earpiece' },
    { id: '2', name: 'Pixel', category: 'Built-in Speaker' },
    { id: '3', name: 'Pixel', category: 'Other (18)' },
  ],
};

export type PhoneState = ReturnType<typeof createPhoneState>;

/** The state of the operating system, which the parts of the native stand-in share and the tests read. */
export function createPhoneState() {
  const isIos = Platform.OS === 'ios';
  /** Calls that the real library accepts silently and then gets wrong. Any entry fails the test. */
  const violations = new Set<string>();
  return {
    isIos,
    violations,
    events: createEventRegistry(violations),
    isLocked: false,
    is24HourClock: true,
    microphonePermission: 'granted' as 'granted' | 'undetermined' | 'denied',
    isMicrophoneBusy: false,
    builtInOutputs: BUILT_IN_OUTPUTS[isIos ? 'ios' : 'android'],
    externalOutputs: [] as { id: string; name: string; category: string }[],
    /** Whether a call or an alarm holds the output. */
    isInterrupted: false,
    isObservingInterruptions: false,
    isObservingVolume: false,
    ios: {
      isSessionActive: false,
      category: 'soloAmbient',
      categoryOptions: [] as string[],
      /** The recorder and the output share one AVAudioEngine. */
      isEngineRunning: false,
    },
    /** The types of Android's foreground service; empty while it is not running. */
    serviceTypes: [] as string[],
  };
}
