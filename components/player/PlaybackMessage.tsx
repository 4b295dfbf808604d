import { Alert } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useScreenAnnouncement } from '@/components/layout/useScreenAnnouncement';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { type IconName, ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useAppServices, useSession } from '@/hooks/appServices';
import { useAutomaticStopMessage } from '@/hooks/useAutomaticStopMessage';
import { MIN_TARGET_SIZE, space } from '@/theme';
import type { StopReason } from '@/types/session';

const STOP_ICONS: Record<StopReason, IconName> = {
  timer: 'timer-outline',
  headphonesLost: 'headset-outline',
  otherAudio: 'musical-notes-outline',
  outputFailed: 'volume-mute-outline',
};

/** Says why the noise has paused, is fading or has stopped, when the user did not ask for it. */
export function PlaybackMessage(): ReactElement | null {
  const { t } = useTranslation();
  const isInterrupted = useSession((session) => session.state === 'interrupted');
  const isTimerFading = useSession((session) => session.state === 'playing' && session.isTimerFading);
  const stopReason = useSession((session) => session.automaticStop?.reason);
  const stopMessage = useAutomaticStopMessage();

  if (isInterrupted || isTimerFading) {
    const key = isInterrupted ? 'interruption' : 'timerFade';
    return (
      <MessageRow
        icon={isInterrupted ? 'pause-circle-outline' : 'moon-outline'}
        message={t(`player.${key}.message`)}
        playLabel={t(`player.${key}.action`)}
      />
    );
  }
  return stopReason && stopMessage ? (
    <MessageRow icon={STOP_ICONS[stopReason]} message={stopMessage} />
  ) : null;
}

interface MessageRowProps {
  icon: IconName;
  message: string;
  /** Adds a button with this label that restores playback. */
  playLabel?: string;
}

function MessageRow({ icon, message, playLabel }: MessageRowProps): ReactElement {
  const { playback } = useAppServices();
  const isLargeText = useIsLargeText();
  useScreenAnnouncement(message);

  return (
    <Alert style={[styles.row, isLargeText && styles.wrappingRow]}>
      <ThemedIcon name={icon} size={20} />
      <ThemedText variant="footnote" style={[styles.message, isLargeText && styles.wideMessage]}>
        {message}
      </ThemedText>
      {playLabel !== undefined && (
        <ThemedButton variant="link" label={playLabel} onPress={playback.play} style={styles.action} />
      )}
    </Alert>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: space.x3,
    paddingLeft: space.x5,
    paddingRight: space.x2,
  },
  wrappingRow: { flexWrap: 'wrap' },
  message: { flex: 1, paddingVertical: space.x1 },
  wideMessage: { minWidth: '75%' },
  action: { paddingLeft: 0 },
});
