import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type ColourToken, colourTokens, radii } from '@/theme';

import { type IconName, ThemedIcon } from './ThemedIcon';
import { ThemedPressable, type ThemedPressableProps } from './ThemedPressable';

interface IconButtonProps extends Omit<ThemedPressableProps, 'children'> {
  icon: IconName;
  iconSize?: number;
  colour?: ColourToken;
  /** `filled` draws a translucent disc behind the icon. */
  variant?: 'filled' | 'plain';
}

export const IconButton = memo(function IconButton({
  icon,
  iconSize,
  colour = 'text',
  variant = 'filled',
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  return (
    <ThemedPressable
      style={[styles.button, variant === 'filled' && styles.filled, style]}
      {...pressableProps}
    >
      <ThemedIcon name={icon} size={iconSize} colour={colour} />
    </ThemedPressable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colourTokens.panel },
});
