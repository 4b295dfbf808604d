import { useTranslation } from 'react-i18next';

import { useSession } from '@/hooks/appServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { clamp } from '@/utils/clamp';
import { padTwoDigits } from '@/utils/clockTime';
import { isSessionEnded } from '@/utils/sessionState';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '@/utils/timeUnits';

interface DialReading {
  title: string;
  detail: string;
  isCountdown: boolean;
  /** The part of the timer that remains, from 0 to 1. It is 0 if no timer is running. */
  remainingFraction: number;
}

/** Returns what the centre of the dial shows: the countdown while a timer runs, and otherwise the state. */
export function useDialReading(): DialReading {
  const { t } = useTranslation();
  const state = useSession((session) => session.state);
  const stopAt = useSession((session) => session.stopAt);
  const timerStartedAt = useSession((session) => session.timerStartedAt);
  const isTimerFading = useSession((session) => session.isTimerFading);
  const hasStoppedAutomatically = useSession((session) => session.automaticStop !== null);
  const isTimerRunning = stopAt !== null && timerStartedAt !== null;
  const unitMs = isTimerFading ? MS_PER_SECOND : MS_PER_MINUTE;
  const now = useCurrentTime(isTimerRunning ? unitMs : null, stopAt ?? 0);

  const remainingFraction = isTimerRunning ? clamp((stopAt - now) / (stopAt - timerStartedAt), 0, 1) : 0;

  if (state !== 'playing' || !isTimerRunning) {
    const endedStatus = hasStoppedAutomatically ? 'stopped' : 'ready';
    const status = isSessionEnded(state) ? endedStatus : state;
    const title = t(`player.status.${status}.title`);
    return { title, detail: t(`player.status.${status}.detail`), isCountdown: false, remainingFraction };
  }

  const count = Math.max(0, Math.ceil((stopAt - now) / unitMs));
  const countdown = { isCountdown: true, remainingFraction };
  if (isTimerFading)
    return { ...countdown, title: String(count), detail: t('player.countdown.seconds', { count }) };
  if (count < MINUTES_PER_HOUR) {
    return { ...countdown, title: String(count), detail: t('player.countdown.minutes', { count }) };
  }
  const title = `${Math.floor(count / MINUTES_PER_HOUR)}:${padTwoDigits(count % MINUTES_PER_HOUR)}`;
  return { ...countdown, title, detail: t('player.countdown.hours') };
}
