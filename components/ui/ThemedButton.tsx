import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColourToken, colourTokens, radii, space } from '@/theme';

import { type IconName, ThemedIcon } from './ThemedIcon';
import { ThemedPressable, type ThemedPressableProps } from './ThemedPressable';
import { ThemedText } from './ThemedText';

type ButtonVariant = 'primary' | 'outline' | 'plain' | 'link' | 'danger';

interface ThemedButtonProps extends Omit<ThemedPressableProps, 'accessibilityLabel' | 'children'> {
  /** The visible text, which is also the accessible name unless `accessibilityLabel` is given. */
  label: string;
  accessibilityLabel?: string;
  variant?: ButtonVariant;
  icon?: IconName;
}

const LABEL_COLOURS: Record<ButtonVariant, ColourToken> = {
  primary: 'text',
  outline: 'link',
  plain: 'softText',
  link: 'link',
  danger: 'text',
};

export function ThemedButton({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  style,
  ...pressableProps
}: ThemedButtonProps): ReactElement {
  const colour = LABEL_COLOURS[variant];
  return (
    <ThemedPressable
      accessibilityLabel={accessibilityLabel}
      style={[styles.button, styles[variant], style]}
      {...pressableProps}
    >
      {icon && <ThemedIcon name={icon} size={18} colour={colour} />}
      <ThemedText variant="strong" colour={colour} isCentred style={styles.label}>
        {label}
      </ThemedText>
    </ThemedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x2,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
    borderRadius: radii.pill,
  },
  primary: { minHeight: 52, backgroundColor: colourTokens.action },
  outline: { minHeight: 52, borderWidth: 1, borderColor: colourTokens.link },
  plain: {},
  link: { paddingHorizontal: space.x3 },
  danger: { minHeight: 52, backgroundColor: colourTokens.dangerSurface },
  label: { flexShrink: 1 },
});
