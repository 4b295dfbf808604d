import { useTranslation } from 'react-i18next';

import { splitMinutes } from './timerDraft';

/** `short` gives "7 h 12 min"; `spoken` gives "7 hours 12 minutes", for a screen reader. */
export type DurationStyle = 'short' | 'spoken';

type DurationFormatter = (totalMinutes: number, style: DurationStyle) => string;

export function useDurationFormatter(): DurationFormatter {
  const { t } = useTranslation();
  return (totalMinutes, style) => {
    const { hours, minutes } = splitMinutes(totalMinutes);
    const hoursText = t(`timer.duration.${style}.hours`, { count: hours });
    const minutesText = t(`timer.duration.${style}.minutes`, { count: minutes });
    if (hours === 0) return minutesText;
    return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
  };
}
