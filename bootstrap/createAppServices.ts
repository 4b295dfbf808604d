import { createAdaptiveController } from '@/services/playback/adaptiveController';
import type { AppServices } from '@/services/playback/appServices';
import { connectLiftControl } from '@/services/playback/liftControl';
import { connectListeningStatus } from '@/services/playback/listeningStatus';
import { connectLockScreen } from '@/services/playback/lockScreenSync';
import { createPlaybackController } from '@/services/playback/playbackController';
import { connectSettings } from '@/services/playback/settingsSync';
import { connectPersistence } from '@/services/storage/persistence';
import { createAppStores } from '@/stores/appStores';
import type { Adapters } from '@/types/adapters';
import type { AudioEngine } from '@/types/audioEngine';

/** Wires the stores, the controllers and `engine` together. Imports neither React nor React Native. */
export function createAppServices(adapters: Adapters, engine: AudioEngine): AppServices {
  const stores = createAppStores(adapters);
  const playback = createPlaybackController(engine, stores, adapters);
  const adaptive = createAdaptiveController(stores, adapters);

  connectSettings(engine, stores.settings);
  connectLiftControl(engine, stores);
  connectListeningStatus(engine, stores);
  connectLockScreen({ playback, adaptive }, stores, adapters);
  const ready = connectPersistence(stores, adapters);

  return { stores, playback, adaptive, ready, clock: adapters.clock, reportError: adapters.reportError };
}
