import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { panelStyles } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { PresetChange } from '@/hooks/useUndoablePresetChanges';
import { colourTokens, space } from '@/theme';

interface UndoSnackbarProps {
  change: PresetChange;
  onUndo: () => void;
  onDismiss: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Has no timeout, so that a drowsy user or a screen reader user can always reach Undo. */
export function UndoSnackbar({ change, onUndo, onDismiss, onLayout }: UndoSnackbarProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const message = t(`presets.undo.${change.type}`, { name: change.presetName });
  useAnnouncement(message);

  return (
    <View onLayout={onLayout} style={[panelStyles.surface, styles.snackbar]}>
      {/* A long name is shortened in the middle, which keeps the verb. */}
      <ThemedText
        numberOfLines={isLargeText ? 1 : undefined}
        ellipsizeMode="middle"
        style={[styles.message, isLargeText && styles.fullWidth]}
      >
        {message}
      </ThemedText>
      <ThemedButton variant="link" label={t('presets.undo.action')} onPress={onUndo} />
      <IconButton
        icon="close"
        iconSize={18}
        variant="plain"
        colour="softText"
        accessibilityLabel={t('common.dismiss')}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: space.x1,
    backgroundColor: colourTokens.raised,
    boxShadow: `0 4px 20px 8px ${colourTokens.canvas}`,
  },
  message: { flexGrow: 1, flexBasis: 0, minWidth: 0, paddingLeft: space.x4, paddingVertical: space.x1 },
  fullWidth: { flexBasis: '100%' },
});
