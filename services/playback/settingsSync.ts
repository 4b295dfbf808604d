import type { SettingsStore } from '@/stores/settingsStore';
import type { AudioEngine } from '@/types/audioEngine';
import type { AdaptiveSettings } from '@/types/settings';

const ADAPTIVE_KEYS: (keyof AdaptiveSettings)[] = ['adaptiveOn', 'adaptiveMode', 'response', 'maxLiftDb'];

/** Sends each changed setting to the engine, which ignores it while stopped. */
export function connectSettings(engine: AudioEngine, settingsStore: SettingsStore): void {
  settingsStore.subscribe(({ settings, volumeTransition }, { settings: previous }) => {
    if (settings.volume !== previous.volume) engine.setVolume(settings.volume, volumeTransition);
    if (settings.colour !== previous.colour) engine.setColour(settings.colour);
    if (settings.tone !== previous.tone) engine.setTone(settings.tone);
    if (ADAPTIVE_KEYS.some((key) => settings[key] !== previous[key])) {
      const { adaptiveOn, adaptiveMode, response, maxLiftDb } = settings;
      engine.setAdaptiveSettings({ adaptiveOn, adaptiveMode, response, maxLiftDb });
    }
  });
}
