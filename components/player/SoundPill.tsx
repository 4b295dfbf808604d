import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { bottomBarStyles } from '@/components/layout/bottomBarStyles';
import { PlayButton } from '@/components/layout/PlayButton';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAppServices } from '@/hooks/appServices';
import { useStoreWhileVisible } from '@/hooks/useStoreWhileVisible';
import { space } from '@/theme';
import { getToneName } from '@/utils/toneName';

const PADDING = 10;

/** The chosen sound, which opens Sound, and the main play button. */
export function SoundPill(): ReactElement {
  const { t } = useTranslation();
  const { stores } = useAppServices();
  // A change on Sound must not render the covered Player.
  const colour = useStoreWhileVisible(stores.settings, ({ settings }) => settings.colour);
  const tone = useStoreWhileVisible(stores.settings, ({ settings }) => settings.tone);
  const buttonSize = useIsShortWindow() ? 56 : 76;
  const colourName = t(`common.colours.${colour}`);
  const toneSummary = t('player.toneSummary', { toneName: t(`common.tones.${getToneName(tone)}`), tone });

  return (
    <View style={[bottomBarStyles.pill, styles.pill, { borderRadius: buttonSize / 2 + PADDING + 1 }]}>
      <ThemedPressable
        accessibilityLabel={t('player.openSound', { colourName, toneSummary })}
        accessibilityHint={t('player.openSoundHint')}
        onPress={() => router.navigate('/sound')}
        style={styles.link}
      >
        <View style={styles.titleRow}>
          <ThemedText variant="title" style={styles.title}>
            {colourName}
          </ThemedText>
          <ThemedIcon name="chevron-forward" size={16} colour="softText" />
        </View>
        <ThemedText variant="footnote" colour="softText">
          {toneSummary}
        </ThemedText>
      </ThemedPressable>
      <PlayButton size={buttonSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { padding: PADDING },
  link: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingLeft: space.x5 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.x1 },
  title: { flexShrink: 1 },
});
