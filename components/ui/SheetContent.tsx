import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, space } from '@/theme';

import { useIsSheetOpen } from './SheetProvider';
import { ThemedText } from './ThemedText';

interface SheetContentProps {
  sheetId: string;
  title?: string;
  onClose: () => void;
  children: ReactNode;
}

/** Ignores touches while its sheet closes: the second tap of a double tap would land on another control. */
export function SheetContent({ sheetId, title, onClose, children }: SheetContentProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + space.x4;
  const isOpen = useIsSheetOpen(sheetId);

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      // React Native 0.86 would flatten this view, and VoiceOver's escape gesture would have no receiver.
      collapsable={false}
      style={[styles.content, { paddingBottom }, !isOpen && styles.closing]}
    >
      {title !== undefined && (
        <ThemedText variant="title" role="heading">
          {title}
        </ThemedText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: space.x3,
    paddingTop: space.x2,
    paddingHorizontal: space.x6,
  },
  closing: { pointerEvents: 'none' },
});
