import { useNavigation } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { MIN_TARGET_SIZE, space } from '@/theme';

/** The header does not scroll, and a larger title would take two lines from the body of a small phone. */
const MAX_TITLE_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  action?: ReactNode;
}

export function ScreenHeader({ title, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function goBack(): void {
    // The second tap of a double tap arrives when the screen has already lost focus.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={goBack} />
      <ThemedText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        isCentred
        style={styles.title}
      >
        {title}
      </ThemedText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.x1, paddingVertical: space.x2 },
  title: { flex: 1 },
  action: { minWidth: MIN_TARGET_SIZE },
});
