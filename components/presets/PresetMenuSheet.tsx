import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { GroupedRow, RowGroup } from '@/components/ui/RowGroup';
import type { IconName } from '@/components/ui/ThemedIcon';
import { useSettings } from '@/hooks/appServices';
import type { Preset } from '@/types/settings';
import { hasSamePresetSettings } from '@/utils/presetSettings';

import { getAvailableActions, type PresetAction, type PresetActionHandler } from './presetActions';
import { PresetSummary } from './PresetSummary';
import { usePresetDescription } from './usePresetDescription';

const ACTION_ICONS: Record<PresetAction, IconName> = {
  rename: 'create-outline',
  update: 'sync-outline',
  delete: 'trash-outline',
};

interface PresetMenuSheetProps {
  isOpen: boolean;
  preset: Preset;
  onAction: PresetActionHandler;
  onClose: () => void;
}

export function PresetMenuSheet({ isOpen, preset, onAction, onClose }: PresetMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const currentSettings = useSettings((settings) => settings);
  const { sound, volume } = usePresetDescription(currentSettings);

  function selectAction(action: PresetAction): void {
    onClose();
    onAction(action, preset);
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title={preset.name}>
      <PresetSummary settings={preset} tileSize={52} />
      <RowGroup>
        {getAvailableActions(hasSamePresetSettings(currentSettings, preset)).map((action) => (
          <GroupedRow
            key={action}
            icon={ACTION_ICONS[action]}
            title={t(`presets.actions.${action}`)}
            detail={action === 'update' ? t('presets.summary.soundAndVolume', { sound, volume }) : undefined}
            isDestructive={action === 'delete'}
            onPress={() => selectAction(action)}
          />
        ))}
      </RowGroup>
    </ModalSheet>
  );
}
