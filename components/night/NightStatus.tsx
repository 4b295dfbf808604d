import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ThemedText } from '@/components/ui/ThemedText';
import { useAppServices, useSession } from '@/hooks/appServices';
import { useAutomaticStopMessage } from '@/hooks/useAutomaticStopMessage';
import { useStopTimeLabel } from '@/hooks/useStopTimeLabel';

function useStatusText(): string {
  const { t } = useTranslation();
  const state = useSession((session) => session.state);
  const stopMessage = useAutomaticStopMessage();
  const hasOutputFailed = useStore(useAppServices().stores.notices, ({ notices }) =>
    notices.includes('outputFailed'),
  );
  const stopTimeLabel = useStopTimeLabel();

  if (state === 'starting' || state === 'playing') return stopTimeLabel;
  if (state === 'interrupted') return `${t('night.paused')}\n${stopTimeLabel}`;
  if (state === 'fadingOut') return t('night.fadingOut');
  return stopMessage ?? t(hasOutputFailed ? 'notices.outputFailed.title' : 'night.stopped');
}

/** The stop time, or why there is no sound. It replaces the banners, which are too bright here. */
export function NightStatus(): ReactElement {
  return (
    <ThemedText colour="nightText" isCentred>
      {useStatusText()}
    </ThemedText>
  );
}
