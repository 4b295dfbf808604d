import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThemedButton } from '@/components/ui/ThemedButton';
import { useConfirmation } from '@/hooks/useConfirmation';

import { SavePresetSheet } from './SavePresetSheet';

/** Opens the name prompt. After a save, the button briefly shows the confirmation in place of its label. */
export function SavePresetButton(): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [confirmation, showConfirmation] = useConfirmation();

  return (
    <>
      <ThemedButton
        variant="outline"
        icon={confirmation ? 'checkmark-circle' : 'bookmark-outline'}
        label={confirmation ?? t('presets.saveAsPreset')}
        accessibilityLabel={t('presets.saveAsPreset')}
        onPress={() => setIsSheetOpen(true)}
      />
      <SavePresetSheet
        isOpen={isSheetOpen}
        onSaved={(name) => showConfirmation(t('presets.saved', { name }))}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
