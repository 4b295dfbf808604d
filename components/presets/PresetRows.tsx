import { type ReactElement, type Ref, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type FlatList, type ListRenderItem, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { bodyContentStyle } from '@/components/layout/ScreenScaffold';
import { useContentColumnStyle } from '@/components/layout/useContentColumnStyle';
import { ThemedText } from '@/components/ui/ThemedText';
import { usePresets } from '@/hooks/usePresets';
import { space } from '@/theme';
import type { Preset } from '@/types/settings';

import { EmptyPresets } from './EmptyPresets';
import type { PresetActionHandler } from './presetActions';
import { PresetRow } from './PresetRow';

/** The rows of this many screen heights stay mounted. */
const WINDOW_SIZE = 7;

/** The rows that the tallest phone shows. The screen opens once they have rendered. */
const INITIAL_ROW_COUNT = 8;

interface PresetRowsProps {
  ref: Ref<FlatList<Preset>>;
  /** Space after the last row, in dp, for whatever floats over the list. */
  bottomInset: number;
  onAction: PresetActionHandler;
  onOpenMenu: (preset: Preset) => void;
}

/** The virtualised list of presets, newest first. */
export function PresetRows({ ref, bottomInset, onAction, onOpenMenu }: PresetRowsProps): ReactElement {
  const { t } = useTranslation();
  const columnStyle = useContentColumnStyle();
  const presets = usePresets((state) => state.presets);
  const newestFirstPresets = useMemo(() => [...presets].reverse(), [presets]);

  const renderRow = useCallback<ListRenderItem<Preset>>(
    ({ item }) => (
      <View style={styles.cell}>
        <PresetRow preset={item} onAction={onAction} onOpenMenu={onOpenMenu} />
      </View>
    ),
    [onAction, onOpenMenu],
  );

  return (
    <Animated.FlatList
      ref={ref}
      testID="preset-list"
      data={newestFirstPresets}
      renderItem={renderRow}
      itemLayoutAnimation={LinearTransition}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      indicatorStyle="white"
      alwaysBounceVertical={false}
      contentContainerStyle={[
        columnStyle,
        bodyContentStyle,
        styles.content,
        { paddingBottom: bodyContentStyle.paddingBottom + bottomInset },
      ]}
      ListEmptyComponent={EmptyPresets}
      ListFooterComponent={
        presets.length > 0 ? (
          <ThemedText variant="footnote" colour="softText" isCentred aria-hidden style={styles.gestureHint}>
            {t('presets.gestureHint')}
          </ThemedText>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  // The list measures its cells, and would miss a gap between them.
  content: { gap: 0 },
  cell: { paddingBottom: space.x3 },
  gestureHint: { paddingTop: space.x1, paddingBottom: space.x3 },
});
