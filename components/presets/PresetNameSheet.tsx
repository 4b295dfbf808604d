import { type ReactElement, useState } from 'react';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useSettings } from '@/hooks/appServices';
import type { SavePresetError } from '@/hooks/usePresets';
import type { PresetSettings } from '@/types/settings';

import { PresetNameForm } from './PresetNameForm';
import { PresetSummary } from './PresetSummary';

interface PresetNameSheetProps {
  isOpen: boolean;
  title: string;
  /** The settings to summarise. The default is the current settings. */
  settings?: PresetSettings;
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
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const doesSummaryFitAboveKeyboard = !isShortWindow && !isLargeText;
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
      {doesSummaryFitAboveKeyboard && <SheetSummary settings={settings} />}
      <PresetNameForm
        initialName={draftName ?? currentName}
        onChangeName={setDraftName}
        onSubmit={submitName}
        onCancel={discardDraftAndClose}
      />
    </ModalSheet>
  );
}

/** Mounted only while the sheet shows, so that a slider drag does not render a closed sheet. */
function SheetSummary({ settings }: Pick<PresetNameSheetProps, 'settings'>): ReactElement {
  const summarisedSettings = useSettings((currentSettings) => settings ?? currentSettings);
  return <PresetSummary settings={summarisedSettings} tileSize={52} />;
}
