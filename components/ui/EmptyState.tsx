import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { IconBadge } from './IconBadge';
import type { IconName } from './ThemedIcon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  /** The buttons that say what to do next. */
  children: ReactNode;
}

/** A centred message that takes the place of a screen's content. */
export function EmptyState({ icon, title, detail, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <IconBadge name={icon} />
      <ThemedText variant="title" role="heading" isCentred style={styles.title}>
        {title}
      </ThemedText>
      {detail !== undefined && (
        <ThemedText colour="softText" isCentred>
          {detail}
        </ThemedText>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x2,
    padding: space.x4,
  },
  title: { marginTop: space.x3 },
  actions: { minWidth: 220, gap: space.x2, marginTop: space.x4 },
});
