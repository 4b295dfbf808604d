import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { useSystemStatus } from '@/hooks/appServices';
import { space } from '@/theme';
import { MAX_TIMER_MINUTES, MIN_TIMER_MINUTES } from '@/types/settings';
import { formatTimeOfDay, padTwoDigits } from '@/utils/clockTime';
import { MINUTES_PER_HOUR } from '@/utils/timeUnits';

import { ArrowStepper } from './ArrowStepper';
import { MINUTES_PER_DAY, splitMinutes, type TimerDraft } from './timerDraft';
import { useDurationFormatter } from './useDurationFormatter';

const MINUTE_STEP = 5;

interface DraftSteppersProps {
  draft: TimerDraft;
  onStep: (stepMinutes: number) => void;
}

export function DurationSteppers({ draft: { durationMinutes }, onStep }: DraftSteppersProps): ReactElement {
  const { t } = useTranslation();
  const formatDuration = useDurationFormatter();
  const { hours, minutes } = splitMinutes(durationMinutes);
  const sharedProps = {
    spokenValue: formatDuration(durationMinutes, 'spoken'),
    canIncrease: durationMinutes < MAX_TIMER_MINUTES,
    onStep,
  };

  return (
    <View style={[styles.row, styles.durationRow]}>
      <ArrowStepper
        name={t('timer.stepper.hours')}
        text={String(hours)}
        unit={t('timer.stepper.hoursUnit')}
        stepMinutes={MINUTES_PER_HOUR}
        canDecrease={hours > 0}
        {...sharedProps}
      />
      <ArrowStepper
        name={t('timer.stepper.minutes')}
        text={padTwoDigits(minutes)}
        unit={t('timer.stepper.minutesUnit')}
        stepMinutes={MINUTE_STEP}
        canDecrease={durationMinutes > MIN_TIMER_MINUTES}
        {...sharedProps}
      />
    </View>
  );
}

export function ClockTimeSteppers({ draft: { clockTime }, onStep }: DraftSteppersProps): ReactElement {
  const { t } = useTranslation();
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  const spokenValue = formatTimeOfDay(clockTime, is24HourClock);
  const [hoursText, minutesText, periodText] = spokenValue.split(/[:\s]/);
  const sharedProps = { spokenValue, onStep };

  return (
    <View style={styles.row}>
      <ArrowStepper
        name={t('timer.stepper.hours')}
        text={hoursText}
        stepMinutes={MINUTES_PER_HOUR}
        {...sharedProps}
      />
      <ThemedText variant="numeral" colour="softText" aria-hidden style={styles.separator}>
        :
      </ThemedText>
      <ArrowStepper
        name={t('timer.stepper.minutes')}
        text={minutesText}
        stepMinutes={MINUTE_STEP}
        {...sharedProps}
      />
      {!is24HourClock && (
        <ArrowStepper
          name={t('timer.stepper.period')}
          text={periodText}
          textVariant="title"
          stepMinutes={MINUTES_PER_DAY / 2}
          {...sharedProps}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The arrows' targets are mostly blank, so they take the place of the panel's gaps.
  row: { flexDirection: 'row', justifyContent: 'center', marginVertical: -space.x2 },
  durationRow: { gap: space.x8 },
  separator: { alignSelf: 'center' },
});
