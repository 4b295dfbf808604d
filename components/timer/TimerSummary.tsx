import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useScreenAnnouncement } from '@/components/layout/useScreenAnnouncement';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSession } from '@/hooks/appServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStopTime } from '@/hooks/useStopTime';
import { useStopTimeLabel } from '@/hooks/useStopTimeLabel';
import { radii, space } from '@/theme';
import { MS_PER_MINUTE } from '@/utils/timeUnits';

import { LargeClockTime } from './LargeClockTime';
import { getRemainingMinutes } from './remainingMinutes';
import { useDurationFormatter, type DurationStyle } from './useDurationFormatter';

export function TimerSummary(): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const isFading = useSession((session) => session.isTimerFading);
  const { stopAt, isRunning } = useStopTime();
  const now = useCurrentTime(
    stopAt === null ? null : MS_PER_MINUTE,
    isRunning && stopAt !== null ? stopAt : 0,
  );
  const stopTimeLabel = useStopTimeLabel();
  useScreenAnnouncement(stopTimeLabel);

  function getDetail(style: DurationStyle): string {
    if (stopAt === null) return t('timer.details.off');
    if (isRunning && isFading) return t('timer.details.fading');
    const duration = formatDuration(getRemainingMinutes(stopAt, now), style);
    return t(isRunning ? 'timer.details.running' : 'timer.details.waiting', { duration });
  }

  return (
    <GlassPanel accessible aria-label={`${stopTimeLabel}. ${getDetail('spoken')}`} style={styles.panel}>
      <ThemedText variant="label" colour="softText">
        {t(stopAt === null ? 'timer.offLabel' : 'timer.stopsAt')}
      </ThemedText>
      {stopAt === null ? (
        <ThemedText variant="hero">{t('timer.off')}</ThemedText>
      ) : (
        <LargeClockTime timestamp={stopAt} variant="hero" />
      )}
      <ThemedText variant="footnote" colour="softText" isCentred>
        {getDetail('short')}
      </ThemedText>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingVertical: space.x2,
    borderRadius: radii.large,
  },
});
