import { memo, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { ThemedText } from '@/components/ui/ThemedText';
import { colourTokens, space } from '@/theme';

interface LicenceRowProps {
  name: string;
  licence: string;
  /** The copyright lines and the licence text. */
  notice: string;
}

export const LicenceRow = memo(function LicenceRow({ name, licence, notice }: LicenceRowProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.row}>
      <ThemedPressable
        accessibilityLabel={`${name}, ${licence}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <View style={styles.title}>
          <ThemedText variant="strong">{name}</ThemedText>
          <ThemedText variant="footnote" colour="softText">
            {licence}
          </ThemedText>
        </View>
        <ThemedIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} colour="softText" />
      </ThemedPressable>
      {isExpanded && (
        <ThemedText variant="footnote" colour="softText" selectable style={styles.notice}>
          {notice}
        </ThemedText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colourTokens.divider },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.x3, paddingVertical: space.x3 },
  title: { flex: 1 },
  notice: { paddingBottom: space.x4 },
});
