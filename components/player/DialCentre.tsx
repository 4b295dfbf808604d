import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ARC_SWEEP_DEGREES, getArcInnerRadius, getArcPoint } from '@/components/soundShape/arcGeometry';
import { ThemedText } from '@/components/ui/ThemedText';
import { colourTokens } from '@/theme';

import { useDialReading } from './useDialReading';

/** Below this arc size, tracked capitals no longer fit inside the ring. */
const MIN_SIZE_FOR_CAPITALS = 290;

function buildRingPath(size: number, fraction: number): string {
  const radius = getArcInnerRadius(size) - 0.04 * size;
  const start = getArcPoint(size, radius, 0);
  const end = getArcPoint(size, radius, fraction);
  const largeArcFlag = fraction * ARC_SWEEP_DEGREES > 180 ? 1 : 0;
  return `M${start.x} ${start.y}A${radius} ${radius} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

/**
 * The countdown ring and its text. The text scales with the ring, not with the system font; the timer chip gives
 * the stop time at the user's font size.
 */
export function DialCentre({ size }: { size: number }): ReactElement {
  const { title, detail, isCountdown, remainingFraction } = useDialReading();
  const fontSize = size * (isCountdown ? 0.13 : 0.085);
  const ringProps = { fill: 'none', strokeWidth: size / 70, strokeLinecap: 'round' } as const;

  return (
    <View style={[StyleSheet.absoluteFill, styles.centre]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size}>
          <Path d={buildRingPath(size, 1)} stroke={colourTokens.divider} {...ringProps} />
          {remainingFraction > 0 && (
            <Path d={buildRingPath(size, remainingFraction)} stroke={colourTokens.link} {...ringProps} />
          )}
        </Svg>
      </View>
      <View accessible>
        <ThemedText
          variant={isCountdown ? 'hero' : 'headline'}
          allowFontScaling={false}
          isCentred
          style={{ fontSize, lineHeight: fontSize * 1.3 }}
        >
          {title}
        </ThemedText>
        <ThemedText
          variant="label"
          colour="softText"
          allowFontScaling={false}
          isCentred
          style={size < MIN_SIZE_FOR_CAPITALS && styles.narrowDetail}
        >
          {detail}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  narrowDetail: { letterSpacing: 0, textTransform: 'none' },
});
