import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import { panelStyles } from '@/components/ui/GlassPanel';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAppServices, useSettings } from '@/hooks/appServices';
import { space } from '@/theme';
import type { Preset } from '@/types/settings';
import { hasSamePresetSettings } from '@/utils/presetSettings';

import { getAvailableActions, type PresetActionHandler } from './presetActions';
import { PresetSummary } from './PresetSummary';
import { SwipeToDelete } from './SwipeToDelete';
import { usePresetDescription } from './usePresetDescription';

interface PresetRowProps {
  preset: Preset;
  onAction: PresetActionHandler;
  onOpenMenu: (preset: Preset) => void;
}

/** Subscribes only to whether it matches the settings, so a settings change renders no other row. */
export const PresetRow = memo(function PresetRow({
  preset,
  onAction,
  onOpenMenu,
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const { adaptive } = useAppServices();
  const isCurrent = useSettings((settings) => hasSamePresetSettings(settings, preset));
  const description = usePresetDescription(preset);
  const isShortWindow = useIsShortWindow();
  const actions = getAvailableActions(isCurrent);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const action = actions.find((name) => name === nativeEvent.actionName);
    if (action) onAction(action, preset);
  }

  function handleLongPress(): void {
    playSelectionHaptic();
    onAction('rename', preset);
  }

  return (
    <SwipeToDelete gestureTestId={`swipe-${preset.id}`} onDelete={() => onAction('delete', preset)}>
      <View style={[panelStyles.surface, styles.row, isCurrent && panelStyles.selected]}>
        <ThemedPressable
          accessibilityLabel={`${preset.name}, ${description.spoken}`}
          accessibilityHint={t('presets.row.hint')}
          aria-selected={isCurrent}
          accessibilityActions={actions.map((name) => ({ name, label: t(`presets.actions.${name}`) }))}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => adaptive.applyPresetSettings(preset)}
          onLongPress={handleLongPress}
          style={styles.summary}
        >
          <PresetSummary
            settings={preset}
            name={preset.name}
            isCurrent={isCurrent}
            tileSize={isShortWindow ? 48 : 68}
          />
        </ThemedPressable>
        <IconButton
          icon="ellipsis-vertical"
          iconSize={18}
          variant="plain"
          colour="softText"
          accessibilityLabel={t('presets.row.menu', { name: preset.name })}
          onPress={() => onOpenMenu(preset)}
          style={styles.menuButton}
        />
      </View>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', overflow: 'hidden' },
  summary: { flex: 1, paddingVertical: space.x3, paddingLeft: space.x3 },
  // The text may extend into the blank edge of the button's target.
  menuButton: { marginLeft: -space.x2 },
});
