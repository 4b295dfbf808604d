import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillChip } from '@/components/ui/PillChip';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useSettings } from '@/hooks/appServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { colourTokens, DISABLED_OPACITY, space } from '@/theme';

const OVERLAY_NAMES = ['room', 'noise', 'change'] as const;

/** The chart's legend, whose entries show and hide the overlays. */
export function OverlayToggles(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const overlays = useSettings((settings) => settings.showOverlays);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {OVERLAY_NAMES.map((name) => (
        <PillChip
          key={name}
          role="checkbox"
          label={t(`soundShape.overlays.${name}`)}
          accessibilityLabel={t(`soundShape.overlayNames.${name}`)}
          isSelected={overlays[name]}
          leading={<View style={[styles.swatch, styles[name], !overlays[name] && styles.hiddenSwatch]} />}
          onPress={() => updateSettings({ showOverlays: { ...overlays, [name]: !overlays[name] } })}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.x2 },
  row: { flexDirection: 'row' },
  chip: { flexGrow: 1 },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  hiddenSwatch: { opacity: DISABLED_OPACITY },
  room: { borderWidth: 1.5, borderColor: colourTokens.roomOutline },
  noise: { backgroundColor: colourTokens.noiseBarTip },
  change: { backgroundColor: colourTokens.lift },
});
