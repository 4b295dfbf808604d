import { useTranslation } from 'react-i18next';

import { formatClockTime } from '@/utils/clockTime';

import { useSystemStatus } from './appServices';
import { useStopTime } from './useStopTime';

/** Returns "Stops at 06:30" or "No timer". */
export function useStopTimeLabel(): string {
  const { t } = useTranslation();
  const { stopAt } = useStopTime();
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  if (stopAt === null) return t('timer.noTimer');
  return t('timer.stopsAtTime', { time: formatClockTime(stopAt, is24HourClock) });
}
