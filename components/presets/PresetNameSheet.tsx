import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ModalSheet } from '@/components/ui/ModalSheet';
import type { SavePresetError } from '@/hooks/usePresets';
import type { PresetSettings } from '@/types/settings';

import { PresetNameForm } from './PresetNameForm';
import { PresetSummary } from './PresetSummary';

/** The least window height, in dp at font scale 1, at which the summary fits above the keyboard. */
const MIN_HEIGHT_FOR_SUMMARY = 700;

interface PresetNameSheetProps {
  isOpen: boolean;
  title: string;
  settings: PresetSettings;
  currentName?: string;
  /** Returns the reason for a refusal, or null if the name was accepted, which closes the sheet. */
  onSubmit: (name: string) => SavePresetError | null;
  onClose: () => void;
}

/** Only Save and Cancel discard the typed text. After a swipe or a back action, it is there on reopening. */
export function PresetNameSheet({
  isOpen,
  title,
  settings,
  currentName = '',
  onSubmit,
  onClose,
}: PresetNameSheetProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const [draftName, setDraftName] = useState<string | null>(null);

  function discardDraftAndClose(): void {
    setDraftName(null);
    onClose();
  }

  function submitName(name: string): SavePresetError | null {
    const error = onSubmit(name);
    if (!error) discardDraftAndClose();
    return error;
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={title}>
      {height / fontScale >= MIN_HEIGHT_FOR_SUMMARY && <PresetSummary settings={settings} tileSize={52} />}
      <PresetNameForm
        initialName={draftName ?? currentName}
        onChangeName={setDraftName}
        onSubmit={submitName}
        onCancel={discardDraftAndClose}
      />
    </ModalSheet>
  );
}
