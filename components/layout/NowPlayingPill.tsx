import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { useSession, useSettings } from '@/hooks/appServices';
import { useStopTimeLabel } from '@/hooks/useStopTimeLabel';
import { MIN_TARGET_SIZE, radii, space } from '@/theme';

import { bottomBarStyles } from './bottomBarStyles';
import { PlayButton } from './PlayButton';

/** Keeps the sound, the stop time and the play button in view on every screen below the Player. */
export function NowPlayingPill(): ReactElement {
  const { t } = useTranslation();
  const colourName = t(`common.colours.${useSettings((settings) => settings.colour)}`);
  const isInterrupted = useSession((session) => session.state === 'interrupted');
  const stopTimeLabel = useStopTimeLabel();

  return (
    <View style={[bottomBarStyles.pill, styles.pill]}>
      <View accessible style={styles.text}>
        <ThemedText variant="heading">
          {isInterrupted ? t('player.status.interrupted.title') : colourName}
        </ThemedText>
        <ThemedText variant="footnote" colour="softText">
          {stopTimeLabel}
        </ThemedText>
      </View>
      <PlayButton size={MIN_TARGET_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    gap: space.x3,
    padding: space.x2,
    paddingLeft: space.x6,
    borderRadius: radii.large + 1,
  },
  text: { flex: 1 },
});
