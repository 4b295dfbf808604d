import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillChip } from '@/components/ui/PillChip';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useAppServices } from '@/hooks/appServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useStopTime } from '@/hooks/useStopTime';
import { useTimerSettings } from '@/hooks/useTimerSettings';
import { space } from '@/theme';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '@/utils/timeUnits';

import type { DurationStyle } from './useDurationFormatter';

const PRESET_MINUTES = [15, 30, 45, 60, 90, 120, 240, 480];
const MAX_PRESET_SHOWN_IN_MINUTES = 90;

function ExtendChip(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAppServices();
  const { stopAt, isRunning } = useStopTime();
  // `canExtendTimer` depends on the remaining time, so it is read again as each minute passes.
  useCurrentTime(isRunning ? MS_PER_MINUTE : null, stopAt ?? 0);
  return (
    <PillChip
      label={t('timer.extend')}
      accessibilityLabel={t('timer.extendName')}
      disabled={!isRunning || !playback.canExtendTimer()}
      onPress={playback.extendTimer}
      style={styles.half}
    />
  );
}

/** The preset durations, Off and +15 min. Each applies at once. */
export function TimerChips(): ReactElement {
  const { t } = useTranslation();
  const { playback } = useAppServices();
  const { timerMinutes, timerClockTime } = useTimerSettings();
  const presetStyle = useIsLargeText() ? styles.half : styles.quarter;

  const formatPreset = (minutes: number, style: DurationStyle): string =>
    minutes <= MAX_PRESET_SHOWN_IN_MINUTES
      ? t(`timer.duration.${style}.minutes`, { count: minutes })
      : t(`timer.duration.${style}.hours`, { count: minutes / MINUTES_PER_HOUR });

  return (
    <View role="radiogroup" aria-label={t('timer.presets')} style={styles.grid}>
      {PRESET_MINUTES.map((minutes) => (
        <PillChip
          key={minutes}
          role="radio"
          label={formatPreset(minutes, 'short')}
          accessibilityLabel={formatPreset(minutes, 'spoken')}
          isSelected={timerMinutes === minutes}
          onPress={() => playback.setTimer({ timerMinutes: minutes, timerClockTime: null })}
          style={presetStyle}
        />
      ))}
      <PillChip
        role="radio"
        label={t('timer.off')}
        accessibilityLabel={t('timer.offName')}
        isSelected={timerMinutes === null && timerClockTime === null}
        onPress={() => playback.setTimer({ timerMinutes: null, timerClockTime: null })}
        style={styles.half}
      />
      <ExtendChip />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  quarter: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: space.x1 },
  half: { flexGrow: 1, flexBasis: '40%' },
});
