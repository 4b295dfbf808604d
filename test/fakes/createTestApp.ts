import { createAppServices } from '@/bootstrap/createAppServices';
import { createSimulatedAdapters, type SimulatedAdapters } from '@/dev/standIns/simulatedAdapters';

import { createFakeAudioEngine } from './fakeAudioEngine';
import { createFakeMediaSession } from './fakeMediaSession';

/** Returns the real services on the fake engine. `prepareAdapters` runs before the app launches. */
export function createTestApp(prepareAdapters?: (adapters: SimulatedAdapters) => void) {
  const adapters = {
    ...createSimulatedAdapters({ createOutputContext: jest.fn() }),
    mediaSession: createFakeMediaSession(),
  };
  prepareAdapters?.(adapters);
  const engine = createFakeAudioEngine();
  const services = createAppServices(adapters, engine);
  return { services, stores: services.stores, engine, adapters };
}
