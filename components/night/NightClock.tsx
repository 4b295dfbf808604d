import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { useSystemStatus } from '@/hooks/appServices';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { space } from '@/theme';
import { formatClockTime } from '@/utils/clockTime';

export function NightClock(): ReactElement {
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  const timeText = formatClockTime(useCurrentTime(), is24HourClock);
  const [digitsText, periodText] = timeText.split(/\s/);

  return (
    <View accessible aria-label={timeText} style={styles.clock}>
      <ThemedText variant="nightClock" colour="nightText">
        {digitsText}
      </ThemedText>
      {!is24HourClock && (
        <ThemedText variant="heading" colour="nightText">
          {periodText}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: space.x2 },
});
