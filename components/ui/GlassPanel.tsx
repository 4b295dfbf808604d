import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colourTokens, radii, space } from '@/theme';

import { ThemedText } from './ThemedText';

interface GlassPanelProps extends ViewProps {
  /** A heading in tracked capitals. */
  label?: string;
  /** Shown opposite `label`, typically the present value. */
  accessory?: ReactNode;
}

export function GlassPanel({
  label,
  accessory,
  style,
  children,
  ...viewProps
}: GlassPanelProps): ReactElement {
  return (
    <View style={[panelStyles.surface, styles.content, style]} {...viewProps}>
      {label !== undefined && (
        <View style={styles.header}>
          <ThemedText variant="label" colour="softText" role="heading" style={styles.label}>
            {label}
          </ThemedText>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}

/** The panel's surface, for pressables that look like one. */
export const panelStyles = StyleSheet.create({
  surface: {
    borderRadius: radii.medium,
    borderWidth: 1,
    borderColor: colourTokens.panelBorder,
    backgroundColor: colourTokens.panel,
  },
  selected: { borderColor: colourTokens.selectedPanelBorder, backgroundColor: colourTokens.selectedPanel },
});

const styles = StyleSheet.create({
  content: { padding: space.x4, gap: space.x2 },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.x2 },
  label: { flexShrink: 1 },
});
