import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';

import { type ColourToken, colourTokens } from '@/theme';

export type IconName = IoniconsIconName;

interface ThemedIconProps {
  name: IconName;
  size?: number;
  colour?: ColourToken;
}

/** A decorative icon. The control or the text beside it carries the accessible name. */
export function ThemedIcon({ name, size = 22, colour = 'link' }: ThemedIconProps): ReactElement {
  return <Ionicons name={name} size={size} color={colourTokens[colour]} aria-hidden />;
}
