import type { AppStores } from '@/stores/appStores';
import type { SystemStore } from '@/stores/systemStore';
import type { Adapters } from '@/types/adapters';
import type { PresetSettings } from '@/types/settings';
import { pickPresetSettings } from '@/utils/presetSettings';
import { createRequestTracker } from '@/utils/requestTracker';

import { recordMicrophoneDenial } from './listeningStatus';

/** The only way to turn Adaptive Masking on: the explanation once, then the permission, then the setting. */
export interface AdaptiveController {
  setAdaptiveOn: (isOn: boolean) => void;
  confirmExplanation: () => void;
  dismissExplanation: () => void;
  openSystemSettings: () => void;
  /** Applies the sound at once, and `adaptiveOn` as the toggle would. */
  applyPresetSettings: (presetSettings: PresetSettings) => void;
}

function waitUntilForeground(system: SystemStore): Promise<void> {
  return new Promise((resolve) => {
    if (system.getState().isForeground) return resolve();
    const unsubscribe = system.subscribe(({ isForeground }) => {
      if (!isForeground) return;
      unsubscribe();
      resolve();
    });
  });
}

export function createAdaptiveController(
  stores: AppStores,
  { microphonePermission, reportError }: Pick<Adapters, 'microphonePermission' | 'reportError'>,
): AdaptiveController {
  const { settings, session, notices, system } = stores;
  const { updateSettings } = settings.getState();
  const { beginRequest } = createRequestTracker();

  async function obtainPermission(isLatest: () => boolean): Promise<boolean> {
    if (await microphonePermission.isGranted()) return true;
    if (!isLatest()) return false;
    session.setState({ micPrompt: 'system' });
    const isGranted = await microphonePermission.request();
    // The prompt covers the app, and Android gives the microphone only to a visible one.
    await waitUntilForeground(system);
    return isGranted;
  }

  async function enableAdaptive(): Promise<void> {
    const isLatest = beginRequest();
    const isGranted = await obtainPermission(isLatest).catch(reportError);
    if (!isLatest()) return;
    session.setState({ micPrompt: 'none' });
    if (!isGranted) return recordMicrophoneDenial(stores);
    clearDenial();
    updateSettings({ adaptiveOn: true });
  }

  function clearDenial(): void {
    notices.getState().dismissNotice('micDenied');
    if (session.getState().micState === 'denied') session.setState({ micState: 'off' });
  }

  function setAdaptiveOn(isOn: boolean): void {
    const { adaptiveOn, micExplained } = settings.getState().settings;
    if (!isOn) {
      beginRequest();
      session.setState({ micPrompt: 'none' });
      updateSettings({ adaptiveOn: false });
    } else if (!adaptiveOn && session.getState().micPrompt === 'none') {
      if (micExplained) void enableAdaptive();
      else session.setState({ micPrompt: 'explanation' });
    }
  }

  /** Returns whether the explanation was open, so that a double tap acts once. */
  function closeExplanation(): boolean {
    const wasOpen = session.getState().micPrompt === 'explanation';
    if (wasOpen) session.setState({ micPrompt: 'none' });
    return wasOpen;
  }

  // The user may be back from allowing the microphone in the system settings.
  system.subscribe(({ isForeground }) => {
    if (!isForeground || !notices.getState().notices.includes('micDenied')) return;
    microphonePermission.isGranted().then((isGranted) => isGranted && clearDenial(), reportError);
  });

  return {
    setAdaptiveOn,
    confirmExplanation() {
      if (!closeExplanation()) return;
      updateSettings({ micExplained: true });
      void enableAdaptive();
    },
    dismissExplanation: closeExplanation,
    openSystemSettings() {
      microphonePermission.openSystemSettings().catch(reportError);
    },
    applyPresetSettings(presetSettings) {
      const { adaptiveOn, ...otherSettings } = pickPresetSettings(presetSettings);
      updateSettings(otherSettings);
      setAdaptiveOn(adaptiveOn);
    },
  };
}
