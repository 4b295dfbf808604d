import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type FlatList } from 'react-native';

import { ScreenScaffold } from '@/components/layout/ScreenScaffold';
import { IconButton } from '@/components/ui/IconButton';
import { usePresets } from '@/hooks/usePresets';
import { useUndoablePresetChanges } from '@/hooks/useUndoablePresetChanges';
import type { Preset } from '@/types/settings';

import type { PresetActionHandler } from './presetActions';
import { PresetMenuSheet } from './PresetMenuSheet';
import { PresetNameSheet } from './PresetNameSheet';
import { PresetRows } from './PresetRows';
import { SavePresetSheet } from './SavePresetSheet';
import { UndoSnackbar } from './UndoSnackbar';

type SheetName = 'save' | 'menu' | 'rename';

/** The Presets screen: the list, its three sheets and the undo snackbar. */
export function PresetLibrary(): ReactElement {
  const { t } = useTranslation();
  const renamePreset = usePresets((state) => state.renamePreset);
  const { lastChange, deletePreset, updatePreset, undoLastChange, clearChanges } = useUndoablePresetChanges();
  const listRef = useRef<FlatList<Preset>>(null);
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  // Each sheet keeps its preset after closing, while it slides out.
  const [menuPreset, setMenuPreset] = useState<Preset | null>(null);
  const [renamedPreset, setRenamedPreset] = useState<Preset | null>(null);
  const [snackbarHeight, setSnackbarHeight] = useState(0);

  const closeSheet = (): void => setOpenSheet(null);

  const openMenu = useCallback((preset: Preset) => {
    setMenuPreset(preset);
    setOpenSheet('menu');
  }, []);

  const handleAction = useCallback<PresetActionHandler>(
    (action, preset) => {
      if (action === 'delete') return deletePreset(preset);
      if (action === 'update') return updatePreset(preset);
      setRenamedPreset(preset);
      setOpenSheet('rename');
    },
    [deletePreset, updatePreset],
  );

  function revealSavedPreset(name: string): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(t('presets.saved', { name }));
  }

  return (
    <ScreenScaffold
      title={t('presets.title')}
      body="list"
      headerAction={
        <IconButton
          icon="add"
          accessibilityLabel={t('presets.saveAsPreset')}
          onPress={() => setOpenSheet('save')}
        />
      }
      snackbar={
        lastChange && (
          <UndoSnackbar
            change={lastChange}
            onUndo={undoLastChange}
            onDismiss={clearChanges}
            onLayout={(event) => setSnackbarHeight(event.nativeEvent.layout.height)}
          />
        )
      }
    >
      <PresetRows
        ref={listRef}
        bottomInset={lastChange ? snackbarHeight : 0}
        onAction={handleAction}
        onOpenMenu={openMenu}
      />
      <SavePresetSheet isOpen={openSheet === 'save'} onSaved={revealSavedPreset} onClose={closeSheet} />
      {menuPreset && (
        <PresetMenuSheet
          isOpen={openSheet === 'menu'}
          preset={menuPreset}
          onAction={handleAction}
          onClose={closeSheet}
        />
      )}
      {renamedPreset && (
        <PresetNameSheet
          key={renamedPreset.id}
          isOpen={openSheet === 'rename'}
          title={t('presets.prompt.renameTitle')}
          settings={renamedPreset}
          currentName={renamedPreset.name}
          onSubmit={(name) => renamePreset(renamedPreset.id, name)}
          onClose={closeSheet}
        />
      )}
    </ScreenScaffold>
  );
}
