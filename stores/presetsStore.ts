import { nanoid } from 'nanoid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/types/adapters';
import type { Preset, PresetSettings } from '@/types/settings';
import {
  createNameAllocator,
  findPresetNameError,
  normalisePresetName,
  type PresetNameError,
} from '@/utils/presetName';
import { MAX_PRESET_COUNT, pickPresetSettings } from '@/utils/presetSettings';

export type SavePresetError = PresetNameError | 'limitReached';

export interface DeletedPreset {
  preset: Preset;
  index: number;
}

export interface PresetsState {
  /** Oldest first. */
  presets: readonly Preset[];
  /** Returns the reason for a refusal, or null once the preset is saved. */
  savePreset: (name: string, settings: PresetSettings) => SavePresetError | null;
  /** Returns the reason for a refusal, or null once the preset is renamed. */
  renamePreset: (id: string, name: string) => PresetNameError | null;
  updatePresetSettings: (id: string, settings: PresetSettings) => void;
  /** Returns the argument for `restorePreset`, or null if no preset has this id. */
  deletePreset: (id: string) => DeletedPreset | null;
  /** Undoes a deletion, even past MAX_PRESET_COUNT. Several deletions are restored in reverse order. */
  restorePreset: (deletedPreset: DeletedPreset) => void;
}

export type PresetsStore = StoreApi<PresetsState>;

/** Keeps every preset. The later of two with the same id gets a new id; with the same name, a numbered name. */
export function resolvePresetConflicts(presets: readonly Preset[]): Preset[] {
  const allocateName = createNameAllocator();
  const usedIds = new Set<string>();

  return presets.map((preset) => {
    const id = usedIds.has(preset.id) ? nanoid() : preset.id;
    usedIds.add(id);
    return { ...preset, id, name: allocateName(preset.name) };
  });
}

export function createPresetsStore(clock: Clock): PresetsStore {
  return createStore<PresetsState>((set, get) => {
    const getTimestamp = (): string => new Date(clock.getTime()).toISOString();

    const getNames = (excludedId?: string): string[] =>
      get()
        .presets.filter((preset) => preset.id !== excludedId)
        .map((preset) => preset.name);

    const patchPreset = (id: string, patch: Partial<Preset>): void =>
      set({
        presets: get().presets.map((preset) =>
          preset.id === id ? { ...preset, ...patch, updatedAt: getTimestamp() } : preset,
        ),
      });

    return {
      presets: [],

      savePreset: (name, settings) => {
        const { presets } = get();
        const error =
          presets.length >= MAX_PRESET_COUNT ? 'limitReached' : findPresetNameError(name, getNames());
        if (error) return error;

        const timestamp = getTimestamp();
        const preset: Preset = {
          id: nanoid(),
          name: normalisePresetName(name),
          ...pickPresetSettings(settings),
          createdAt: timestamp,
          updatedAt: timestamp,
        };
        set({ presets: [...presets, preset] });
        return null;
      },

      renamePreset: (id, name) => {
        const error = findPresetNameError(name, getNames(id));
        if (!error) patchPreset(id, { name: normalisePresetName(name) });
        return error;
      },

      updatePresetSettings: (id, settings) => patchPreset(id, pickPresetSettings(settings)),

      deletePreset: (id) => {
        const { presets } = get();
        const index = presets.findIndex((preset) => preset.id === id);
        if (index === -1) return null;

        set({ presets: presets.filter((preset) => preset.id !== id) });
        return { preset: presets[index], index };
      },

      restorePreset: ({ preset, index }) => {
        const { presets } = get();
        if (presets.some(({ id }) => id === preset.id)) return;

        const allocateName = createNameAllocator(getNames());
        const restoredPreset = { ...preset, name: allocateName(preset.name) };
        set({ presets: [...presets.slice(0, index), restoredPreset, ...presets.slice(index)] });
      },
    };
  });
}
