import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';
import { openSettings } from 'expo-linking';

import type { Adapters, Clock, MicrophonePermission } from '@/types/adapters';

import { createDeviceAudioSession } from './deviceAudioSession';
import { createDeviceMediaSession } from './deviceMediaSession';
import { createDeviceMicrophone } from './deviceMicrophone';
import { createDeviceOutputContext } from './deviceOutputContext';
import { createDeviceSystemMonitor } from './deviceSystemMonitor';
import { reportError } from './errorReporting';

const microphonePermission: MicrophonePermission = {
  isGranted: async () => (await getRecordingPermissionsAsync()).granted,
  request: async () => (await requestRecordingPermissionsAsync()).granted,
  openSystemSettings: openSettings,
};

const clock: Clock = {
  getTime: () => Date.now(),
  setTimer(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};

/** Returns the adapters of a real phone. Call it once: its native listeners last as long as the process. */
export function createDeviceAdapters(): Adapters {
  return {
    createOutputContext: createDeviceOutputContext,
    audioSession: createDeviceAudioSession(),
    microphone: createDeviceMicrophone(),
    microphonePermission,
    mediaSession: createDeviceMediaSession(),
    storage: AsyncStorage,
    clock,
    system: createDeviceSystemMonitor(),
    getRandom: Math.random,
    reportError,
  };
}
