import type { AppStores } from '@/stores/appStores';
import type { Adapters } from '@/types/adapters';

import type { AdaptiveController } from './adaptiveController';
import type { PlaybackController } from './playbackController';

/** Everything that the screens read and do. It lives outside React, and runs with no screen mounted. */
export interface AppServices extends Pick<Adapters, 'clock' | 'reportError'> {
  stores: AppStores;
  playback: PlaybackController;
  adaptive: AdaptiveController;
  /** Resolves when the stored settings and presets are in the stores. */
  ready: Promise<void>;
}
