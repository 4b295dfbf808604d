import type { AppStores } from '@/stores/appStores';
import type { AudioEngine } from '@/types/audioEngine';

/** Turns Adaptive Masking off and offers the system settings. */
export function recordMicrophoneDenial({ settings, session, notices }: AppStores): void {
  settings.getState().updateSettings({ adaptiveOn: false });
  session.setState({ micState: 'denied' });
  notices.getState().showNotice('micDenied');
}

/** Publishes the microphone's state and the analysis frames to the screens. */
export function connectListeningStatus(engine: AudioEngine, stores: AppStores): void {
  engine.on('micState', (micState) => {
    const { showNotice, dismissNotice } = stores.notices.getState();
    stores.session.setState({ micState });
    if (micState !== 'granted') stores.frame.setState({ frame: null });
    if (micState === 'unavailable') showNotice('micUnavailable');
    else dismissNotice('micUnavailable');
    if (micState === 'denied') recordMicrophoneDenial(stores);
  });

  engine.on('frame', (frame) => {
    if (stores.system.getState().isForeground) stores.frame.setState({ frame });
  });
}
