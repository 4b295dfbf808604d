import { useTranslation } from 'react-i18next';

import { formatClockTime } from '@/utils/clockTime';

import { useSession, useSystemStatus } from './appServices';

/** Returns "Stopped at 03:12: headphones disconnected", or null unless the last run stopped automatically. */
export function useAutomaticStopMessage(): string | null {
  const { t } = useTranslation();
  const automaticStop = useSession((session) => session.automaticStop);
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  if (automaticStop === null) return null;
  const time = formatClockTime(automaticStop.stoppedAt, is24HourClock);
  return t(`player.automaticStop.${automaticStop.reason}`, { time });
}
