import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourTokens, radii } from '@/theme';

import { type IconName, ThemedIcon } from './ThemedIcon';

/** The large icon on a tinted tile that heads a sheet or an empty state. */
export function IconBadge({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.badge}>
      <ThemedIcon name={name} size={30} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.medium,
    backgroundColor: colourTokens.linkSurface,
  },
});
