import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColourToken, colourTokens, getMaxFontScale, textStyles, type TextVariant } from '@/theme';

interface ThemedTextProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourToken;
  isCentred?: boolean;
}

export function ThemedText({
  variant = 'paragraph',
  colour = 'text',
  isCentred = false,
  style,
  ...textProps
}: ThemedTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        textStyles[variant],
        { color: colourTokens[colour] },
        isCentred && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
