import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colourTokens, radii, space } from '@/theme';

import { panelStyles } from './GlassPanel';
import { ThemedPressable, type ThemedPressableProps } from './ThemedPressable';
import { ThemedText } from './ThemedText';

interface PillChipProps extends Omit<ThemedPressableProps, 'accessibilityLabel' | 'children' | 'role'> {
  /** The visible text, which is also the accessible name unless `accessibilityLabel` is given. */
  label: string;
  accessibilityLabel?: string;
  /** A selected `radio` is filled with the action colour; a selected `checkbox` is a brighter panel. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  leading?: ReactNode;
}

export function PillChip({
  label,
  accessibilityLabel = label,
  role = 'button',
  isSelected = false,
  leading,
  style,
  ...pressableProps
}: PillChipProps): ReactElement {
  const selectedStyle = role === 'radio' ? styles.selectedRadio : panelStyles.selected;
  return (
    <ThemedPressable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={[panelStyles.surface, styles.chip, isSelected && selectedStyle, style]}
      {...pressableProps}
    >
      {leading}
      <ThemedText variant="strong" isCentred style={styles.label}>
        {label}
      </ThemedText>
    </ThemedPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x2,
    paddingHorizontal: space.x2,
    paddingVertical: space.x1,
    borderRadius: radii.pill,
  },
  selectedRadio: { borderColor: colourTokens.action, backgroundColor: colourTokens.action },
  label: { flexShrink: 1 },
});
