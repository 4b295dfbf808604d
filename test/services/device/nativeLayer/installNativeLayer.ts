// Import this module before react-native-audio-api, which reads its native module and globals when it loads.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, NativeModules } from 'react-native';

import { createManualClock } from '@/dev/standIns/manualClock';
import { SIMULATION_START_TIME } from '@/dev/standIns/simulatedAdapters';

import { createNativeBuffer, createNativeContext, type NativeContext } from './nativeContext';
import { createNativeNotifications } from './nativeNotifications';
import { createNativeRecorder } from './nativeRecorder';
import { createNativeSession } from './nativeSession';
import { createPhoneState } from './phoneState';

export type NativeLayer = ReturnType<typeof createNativeLayer>;

let mockLayer: NativeLayer;

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-linking', () => ({ openSettings: () => mockLayer.openSettings() }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: mockLayer.phone.is24HourClock }],
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: (mode) => mockLayer.setAudioModeAsync(mode),
  getRecordingPermissionsAsync: async () => ({ granted: mockLayer.phone.microphonePermission === 'granted' }),
  requestRecordingPermissionsAsync: () => mockLayer.requestPermission(),
}));

function createNativeLayer() {
  const phone = createPhoneState();
  const notifications = createNativeNotifications(phone);
  return {
    phone,
    notifications,
    audioModule: { ...createNativeSession(phone), ...notifications },
    recorder: createNativeRecorder(phone),
    contexts: [] as NativeContext[],
    clock: createManualClock(SIMULATION_START_TIME),
    appStateListeners: new Set<(appState: string) => void>(),
    openSettings: jest.fn(async () => undefined),
    setAudioModeAsync: jest.fn(async (_mode) => undefined),
    /** The user refuses, unless a test replaces this. */
    requestPermission: jest.fn(async () => ({ granted: false })),
  };
}

/** The library keeps the objects that it reads at load time, so these forward to the present test's layer. */
const createForwarder = (getTarget) => new Proxy({}, { get: (_, name) => getTarget()[name] });

NativeModules.AudioAPIModule = createForwarder(() => mockLayer.audioModule);
Object.assign(globalThis, {
  AudioEventEmitter: createForwarder(() => mockLayer.phone.events),
  createAudioContext(sampleRate) {
    mockLayer.contexts.push(createNativeContext(sampleRate, mockLayer.phone));
    return mockLayer.contexts.at(-1);
  },
  createAudioBuffer: (_channelCount, length, sampleRate) =>
    createNativeBuffer(new Float32Array(length), sampleRate),
  createAudioRecorder: () => mockLayer.recorder,
  isRecordingOngoing: () => mockLayer.recorder.getState() !== 'idle',
  createOfflineAudioContext: jest.fn(),
  createAudioDecoder: jest.fn(),
  createAudioFileUtils: jest.fn(),
});

// Plain assignments, because a Jest spy would record each of a night's millions of calls.
const realTimers = { setTimeout, clearTimeout };
const getRealTime = Date.now;

afterEach(() => {
  Object.assign(globalThis, realTimers);
  Date.now = getRealTime;
});

/** Returns a phone with empty storage and the app in the foreground. Timers and `Date.now` follow its clock. */
export async function installNativeLayer() {
  const layer = createNativeLayer();
  mockLayer = layer;
  await AsyncStorage.clear();
  Date.now = layer.clock.getTime;
  Object.assign(globalThis, { setTimeout: layer.clock.setTimer, clearTimeout: (cancel) => cancel() });
  Object.assign(AppState, {
    currentState: 'active',
    addEventListener(_name, listener) {
      layer.appStateListeners.add(listener);
      return { remove: () => layer.appStateListeners.delete(listener) };
    },
  });
  return layer;
}
