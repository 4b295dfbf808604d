import { createStore, type StoreApi } from 'zustand/vanilla';

import type { VolumeTransition } from '@/types/audioEngine';
import { SCHEMA_VERSION, type Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  colour: 'pink',
  tone: 50,
  volume: 0.5,
  adaptiveOn: false,
  adaptiveMode: 'changes',
  response: 'balanced',
  maxLiftDb: 6,
  timerMinutes: null,
  timerClockTime: null,
  showOverlays: { room: true, noise: true, change: true },
  micExplained: false,
  schemaVersion: SCHEMA_VERSION,
};

export interface SettingsState {
  settings: Settings;
  /** How the output reaches `settings.volume` after the latest change. */
  volumeTransition: VolumeTransition;
  /** A higher volume in `patch` is reached gradually. */
  updateSettings: (patch: Partial<Settings>) => void;
  /** For the volume controls, which the output follows directly. */
  setVolume: (volume: number) => void;
  resetSettings: () => void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,
    volumeTransition: 'gradual',
    updateSettings: (patch) =>
      set({ settings: { ...get().settings, ...patch }, volumeTransition: 'gradual' }),
    setVolume: (volume) => set({ settings: { ...get().settings, volume }, volumeTransition: 'direct' }),
    resetSettings: () => get().updateSettings(DEFAULT_SETTINGS),
  }));
}
