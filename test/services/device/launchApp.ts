import { installNativeLayer } from './nativeLayer/installNativeLayer';
import { createPhoneActions } from './nativeLayer/phoneActions';

import { Platform } from 'react-native';

import { createAppServices } from '@/bootstrap/createAppServices';
import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { createAudioEngine } from '@/services/audio/audioEngine';
import { createDeviceAdapters } from '@/services/device/deviceAdapters';

export const isIos = Platform.OS === 'ios';

export const EARBUDS = {
  id: '41',
  name: 'Sleep buds',
  category: isIos ? 'BluetoothA2DPOutput' : 'Bluetooth A2DP',
};

/** Declares tests for one platform only, without listing them as skipped on the other. */
export function describeOn(platform: 'ios' | 'android', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}

let violations = new Set<string>();
const loggedErrors: string[] = [];

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation((error) => loggedErrors.push(String(error)));
  // The library logs each refused session activation.
  jest.spyOn(console, 'log').mockImplementation();
});

afterEach(() => {
  jest.mocked(console.error).mockRestore();
  jest.mocked(console.log).mockRestore();
  expect({ violations: [...violations], errors: loggedErrors.splice(0) }).toEqual({
    violations: [],
    errors: [],
  });
});

/** Returns the real adapters on a new native stand-in. A violation or a logged error fails the test. */
export async function createAdaptersOnPhone() {
  const layer = await installNativeLayer();
  violations = layer.phone.violations;
  return {
    ...layer,
    ...createPhoneActions(layer),
    adapters: { ...createDeviceAdapters(), getRandom: createSeededRandom(1) },
    /** Returns the errors logged so far, which then no longer fail the test. */
    takeLoggedErrors: () => loggedErrors.splice(0),
  };
}

/** Launches the real controller, engine and adapters on react-native-audio-api's real TypeScript layer. */
export async function launchApp(settings = {}) {
  const device = await createAdaptersOnPhone();
  const { adapters, phone, contexts, recorder, notifications, clock } = device;
  const engine = createAudioEngine(adapters);
  const services = createAppServices(adapters, engine);
  await services.ready;
  services.stores.settings.getState().updateSettings({ micExplained: true, ...settings });
  await device.advanceSeconds(2);
  const idleListenerCount = phone.events.getListenerCount() + device.appStateListeners.size;

  return {
    ...services,
    ...device,
    engine,
    getSession: () => services.stores.session.getState(),
    getSettings: () => services.stores.settings.getState().settings,
    getNotices: () => services.stores.notices.getState().notices,
    getOutputGain: () => contexts.reduce((sum, context) => sum + context.getOutputGain(), 0),
    /** Returns the names of the system resources that the app holds. */
    getHeldResources: () =>
      Object.entries({
        context: contexts.some((context) => !context.isClosed()),
        recorder: recorder.getState() !== 'idle',
        session: phone.ios.isSessionActive || phone.isObservingInterruptions || phone.isObservingVolume,
        controls: notifications.getNotification('playback') !== null,
        listeningNotification: notifications.getNotification('recording') !== null,
        foregroundService: phone.serviceTypes.length > 0,
        listeners: phone.events.getListenerCount() + device.appStateListeners.size > idleListenerCount,
        timers: clock.getTimerCount() > 0,
      }).flatMap(([name, isHeld]) => (isHeld ? [name] : [])),
  };
}

/** Launches the app, presses Play, and waits until the level is steady. */
export async function launchPlayingApp(settings = {}) {
  const app = await launchApp(settings);
  app.playback.play();
  await app.advanceSeconds(10);
  return app;
}
