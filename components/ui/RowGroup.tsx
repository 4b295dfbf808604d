import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colourTokens, space } from '@/theme';

import { panelStyles } from './GlassPanel';
import { type IconName, ThemedIcon } from './ThemedIcon';
import { ThemedPressable } from './ThemedPressable';
import { ThemedText } from './ThemedText';
import { useIsLargeText } from './useIsLargeText';

/** One panel of GroupedRows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={panelStyles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

interface GroupedRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** Shown at the end of the row, such as a value or a chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a button named `title`. */
  onPress?: () => void;
}

export function GroupedRow({
  title,
  detail,
  icon,
  trailing,
  isDestructive = false,
  onPress,
}: GroupedRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <ThemedIcon name={icon} colour={isDestructive ? 'danger' : 'link'} />}
      <View style={styles.text}>
        <ThemedText variant="strong" colour={isDestructive ? 'danger' : 'text'}>
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="footnote" colour="softText">
            {detail}
          </ThemedText>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <ThemedPressable
      accessibilityLabel={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </ThemedPressable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x4,
    paddingHorizontal: space.x4,
    paddingVertical: space.x3,
  },
  text: { flex: 1 },
  divider: { height: 1, marginHorizontal: space.x4, backgroundColor: colourTokens.divider },
});
