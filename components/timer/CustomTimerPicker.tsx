import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { SegmentGroup } from '@/components/ui/SegmentGroup';
import { ThemedButton } from '@/components/ui/ThemedButton';
import { ThemedText } from '@/components/ui/ThemedText';
import { useAppServices, useSystemStatus } from '@/hooks/appServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useTimerSettings } from '@/hooks/useTimerSettings';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES, type TimerSettings } from '@/types/settings';
import { formatTimeOfDay } from '@/utils/clockTime';
import { getStopAt } from '@/utils/sleepTimer';

import { ClockTimeSteppers, DurationSteppers } from './draftSteppers';
import { getRemainingMinutes } from './remainingMinutes';
import { convertDraftToTimer, createDraft, stepDraft, type TimerDraft } from './timerDraft';
import { useDurationFormatter } from './useDurationFormatter';

/** The limits of a duration, or how far away a clock time is. */
function DraftHint({ draft }: { draft: TimerDraft }): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const now = useCurrentTime();
  const stopAt = draft.kind === 'clockTime' ? getStopAt(convertDraftToTimer(draft), now) : null;
  return (
    <ThemedText variant="footnote" colour="softText">
      {stopAt === null
        ? t('timer.custom.range', {
            minimum: formatDuration(MIN_TIMER_MINUTES, 'short'),
            maximum: formatDuration(MAX_TIMER_MINUTES, 'short'),
          })
        : t('timer.custom.fromNow', { duration: formatDuration(getRemainingMinutes(stopAt, now), 'short') })}
    </ThemedText>
  );
}

/** The steppers edit a draft, so that passing through a time that is a minute away cannot fade the sound. */
export function CustomTimerPicker(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAppServices();
  const formatDuration = useDurationFormatter();
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  const timer = useTimerSettings();
  const [edit, setEdit] = useState<{ baseTimer: TimerSettings; draft: TimerDraft }>();

  // An edit lapses when the timer changes, so that the picker starts from the timer last chosen.
  const isEdited = edit?.baseTimer === timer;
  const draft = isEdited ? edit.draft : createDraft(timer);
  const setDraft = (nextDraft: TimerDraft): void => setEdit({ baseTimer: timer, draft: nextDraft });
  const draftTimer = convertDraftToTimer(draft);
  const isApplied = shallow(draftTimer, timer);
  const Steppers = draft.kind === 'duration' ? DurationSteppers : ClockTimeSteppers;

  return (
    <GlassPanel label={t('timer.custom.title')} accessory={<DraftHint draft={draft} />}>
      <SegmentGroup
        accessibilityLabel={t('timer.custom.kind')}
        options={[
          { value: 'duration', label: t('timer.custom.duration') },
          { value: 'clockTime', label: t('timer.custom.clockTime') },
        ]}
        value={draft.kind}
        onChange={(kind) => setDraft({ ...draft, kind })}
      />
      <Steppers draft={draft} onStep={(stepMinutes) => setDraft(stepDraft(draft, stepMinutes))} />
      <ThemedButton
        label={
          draft.kind === 'duration'
            ? t('timer.custom.confirmDuration', { duration: formatDuration(draft.durationMinutes, 'short') })
            : t('timer.custom.confirmClockTime', { time: formatTimeOfDay(draft.clockTime, is24HourClock) })
        }
        variant={isEdited && !isApplied ? 'primary' : 'outline'}
        icon={isApplied ? 'checkmark' : undefined}
        aria-selected={isApplied}
        onPress={() => playback.setTimer(draftTimer)}
      />
    </GlassPanel>
  );
}
