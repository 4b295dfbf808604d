import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useAppServices, useSession } from '@/hooks/appServices';
import { useVolumeControl } from '@/hooks/useVolumeControl';
import { colourTokens, space } from '@/theme';
import { isSessionActive } from '@/utils/sessionState';

import { HoldButton } from './HoldButton';

export function NightControls(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAppServices();
  const isActive = useSession((session) => isSessionActive(session.state));
  const { percent, increaseVolume, decreaseVolume } = useVolumeControl();
  const volumeText = t('night.volume', { percent });
  useAnnouncement(volumeText);
  const volumeButtonProps = { variant: 'plain', colour: 'nightText', style: styles.volumeButton } as const;

  return (
    <View style={styles.controls}>
      <ThemedText variant="footnote" colour="nightText">
        {volumeText}
      </ThemedText>
      <View style={styles.buttons}>
        <IconButton
          icon="remove"
          accessibilityLabel={t('common.volume.decrease')}
          onPress={decreaseVolume}
          {...volumeButtonProps}
        />
        <HoldButton
          icon={isActive ? 'stop' : 'play'}
          accessibilityLabel={t(isActive ? 'common.stop' : 'common.play')}
          onActivate={isActive ? playback.stop : playback.play}
        />
        <IconButton
          icon="add"
          accessibilityLabel={t('common.volume.increase')}
          onPress={increaseVolume}
          {...volumeButtonProps}
        />
      </View>
      <ThemedText variant="footnote" colour="nightText" aria-hidden>
        {t(isActive ? 'night.holdToStop' : 'night.holdToPlay')}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center', gap: space.x4, paddingVertical: space.x4 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: space.x6 },
  volumeButton: { width: 64, height: 64, borderWidth: 1, borderColor: colourTokens.nightBorder },
});
