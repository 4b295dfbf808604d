import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { useSystemStatus } from '@/hooks/appServices';
import { textStyles, type ColourToken, type TextVariant } from '@/theme';
import { formatClockTime } from '@/utils/clockTime';

interface LargeClockTimeProps {
  timestamp: number;
  variant: TextVariant;
  colour?: ColourToken;
}

/** A local time in the system's format, with "am" or "pm" smaller than the digits. */
export function LargeClockTime({ timestamp, variant, colour }: LargeClockTimeProps): ReactElement {
  const is24HourClock = useSystemStatus((status) => status.is24HourClock);
  const [digitsText, periodText] = formatClockTime(timestamp, is24HourClock).split(/\s/);
  return (
    <ThemedText variant={variant} colour={colour} isCentred>
      {digitsText}
      {!is24HourClock && (
        <ThemedText colour={colour} variant={variant} style={styles.period}>
          {`\u00a0${periodText}`}
        </ThemedText>
      )}
    </ThemedText>
  );
}

// Only the size differs: on Android, a nested text with its own line height would clip the digits.
const styles = StyleSheet.create({
  period: { fontSize: textStyles.title.fontSize, letterSpacing: 0 },
});
