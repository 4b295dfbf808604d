import { useCallback, useState } from 'react';

import type { Preset } from '@/types/settings';

import { useAppServices } from './appServices';

export interface PresetChange {
  type: 'deleted' | 'updated';
  presetName: string;
  revert: () => void;
}

interface UndoablePresetChanges {
  /** The change that `undoLastChange` reverts. */
  lastChange: PresetChange | undefined;
  deletePreset: (preset: Preset) => void;
  /** Overwrites the preset's settings with the current ones. */
  updatePreset: (preset: Preset) => void;
  undoLastChange: () => void;
  clearChanges: () => void;
}

/** The two actions that discard data, with an undo stack that lasts as long as the calling component. */
export function useUndoablePresetChanges(): UndoablePresetChanges {
  const { stores } = useAppServices();
  const [changes, setChanges] = useState<readonly PresetChange[]>([]);
  const lastChange = changes.at(-1);

  const deletePreset = useCallback(
    ({ id, name }: Preset) => {
      const presetsState = stores.presets.getState();
      const deletedPreset = presetsState.deletePreset(id);
      if (!deletedPreset) return;
      const revert = (): void => presetsState.restorePreset(deletedPreset);
      setChanges((earlierChanges) => [...earlierChanges, { type: 'deleted', presetName: name, revert }]);
    },
    [stores],
  );

  const updatePreset = useCallback(
    (preset: Preset) => {
      const { updatePresetSettings } = stores.presets.getState();
      updatePresetSettings(preset.id, stores.settings.getState().settings);
      const revert = (): void => updatePresetSettings(preset.id, preset);
      setChanges((earlierChanges) => [
        ...earlierChanges,
        { type: 'updated', presetName: preset.name, revert },
      ]);
    },
    [stores],
  );

  function undoLastChange(): void {
    lastChange?.revert();
    setChanges(changes.slice(0, -1));
  }

  return { lastChange, deletePreset, updatePreset, undoLastChange, clearChanges: () => setChanges([]) };
}
