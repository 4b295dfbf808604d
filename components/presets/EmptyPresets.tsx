import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { space } from '@/theme';

import { SoundTile } from './SoundTile';

export function EmptyPresets(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.illustration}>
        <View style={styles.leftTile}>
          <SoundTile colour="brown" tone={50} size={68} />
        </View>
        <SoundTile colour="pink" tone={50} size={96} />
        <View style={styles.rightTile}>
          <SoundTile colour="fan" tone={50} size={68} />
        </View>
      </View>
      {/* One text, so that a screen reader says both sentences together. */}
      <ThemedText variant="title" isCentred>
        {t('presets.empty.title')}
        {'\n'}
        <ThemedText colour="softText">{t('presets.empty.detail')}</ThemedText>
      </ThemedText>
      <ThemedButton
        icon="options-outline"
        label={t('presets.empty.action')}
        onPress={() => router.navigate('/sound')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.x6,
    paddingVertical: space.x6,
  },
  illustration: { flexDirection: 'row', alignItems: 'flex-end', gap: space.x4 },
  leftTile: { transform: [{ rotate: '-10deg' }] },
  rightTile: { transform: [{ rotate: '10deg' }] },
  button: { minWidth: 220 },
});
