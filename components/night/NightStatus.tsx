import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ThemedText } from '@/components/ui/ThemedText';
import { useAppServices, useSession, useSystemStatus } from '@/hooks/appServices';
import { useStopTimeLabel } from '@/hooks/useStopTimeLabel';
import { formatClockTime } from '@/utils/clockTime';

function useStatusText(): string {
  const { t } = useTranslation();
  const state = useSession((session) => session.state);
  const automaticStop = useSession((session) => session.automaticStop);
  const hasOutputFailed = useStore(useAppServices().stores.notices, ({ notices }) =>
    notices.includes('outputFailed'),
  );
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  const stopTimeLabel = useStopTimeLabel();

  if (state === 'starting' || state === 'playing') return stopTimeLabel;
  if (state === 'interrupted') return t('night.paused');
  if (state === 'fadingOut') return t('night.fadingOut');
  if (automaticStop !== null) {
    const time = formatClockTime(automaticStop.stoppedAt, is24HourClock);
    return t(`player.automaticStop.${automaticStop.reason}`, { time });
  }
  return t(hasOutputFailed ? 'notices.outputFailed.title' : 'night.stopped');
}

/** The stop time, or why there is no sound. It stands in for the banners, which are too bright here. */
export function NightStatus(): ReactElement {
  return (
    <ThemedText colour="nightText" isCentred>
      {useStatusText()}
    </ThemedText>
  );
}
