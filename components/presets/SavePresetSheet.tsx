import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAppServices } from '@/hooks/appServices';
import { type SavePresetError, usePresets } from '@/hooks/usePresets';
import { normalisePresetName } from '@/utils/presetName';
import { MAX_PRESET_COUNT } from '@/utils/presetSettings';

import { PresetNameSheet } from './PresetNameSheet';

interface SavePresetSheetProps {
  isOpen: boolean;
  onSaved: (name: string) => void;
  onClose: () => void;
}

/** Saves the current settings under a name. At the preset limit it refuses before anything is typed. */
export function SavePresetSheet({ isOpen, onSaved, onClose }: SavePresetSheetProps): ReactElement {
  const { t } = useTranslation();
  const { stores } = useAppServices();
  const savePreset = usePresets((state) => state.savePreset);
  const isAtLimit = usePresets((state) => state.presets.length >= MAX_PRESET_COUNT);

  function submitName(name: string): SavePresetError | null {
    const error = savePreset(name, stores.settings.getState().settings);
    if (!error) onSaved(normalisePresetName(name));
    return error;
  }

  return (
    <>
      <PresetNameSheet
        isOpen={isOpen && !isAtLimit}
        title={t('presets.prompt.saveTitle')}
        onSubmit={submitName}
        onClose={onClose}
      />
      <ModalSheet isOpen={isOpen && isAtLimit} onClose={onClose} title={t('presets.limit.title')}>
        <ThemedText colour="softText">
          {t('presets.errors.limitReached', { maxCount: MAX_PRESET_COUNT })}
        </ThemedText>
        <ThemedButton label={t('presets.limit.confirm')} onPress={onClose} />
      </ModalSheet>
    </>
  );
}
