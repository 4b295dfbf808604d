import { router } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SoundShapeArc } from '@/components/soundShape/SoundShapeArc';
import { useSoundShapeSummary } from '@/components/soundShape/useSoundShapeSummary';
import { PillChip } from '@/components/ui/PillChip';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { useStopTimeLabel } from '@/hooks/useStopTimeLabel';
import { space } from '@/theme';
import { clamp } from '@/utils/clamp';

import { DialCentre } from './DialCentre';

const MIN_ARC_SIZE = 184;
const MAX_ARC_SIZE = 440;

/** The arc opens downwards and draws nothing below this fraction of its square. The timer chip goes there. */
const DRAWN_HEIGHT_FRACTION = 0.85;

/** The compact Sound Shape around the countdown, as large as the free height allows, and the timer chip. */
export function PlayerDial(): ReactElement {
  const maxSize = Math.min(MAX_ARC_SIZE, useWindowDimensions().width - space.x4);
  const maxHeight = maxSize * DRAWN_HEIGHT_FRACTION;
  const [height, setHeight] = useState(maxHeight);
  const size = Math.round(clamp(height / DRAWN_HEIGHT_FRACTION, MIN_ARC_SIZE, maxSize));

  return (
    <View style={styles.dial}>
      <View
        style={[styles.arcArea, { maxHeight }]}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        <View style={[styles.square, { width: size, height: size }]}>
          <SoundShapeButton height={height}>
            <SoundShapeArc size={size} />
          </SoundShapeButton>
          <DialCentre size={size} />
        </View>
      </View>
      <TimerChip />
    </View>
  );
}

function SoundShapeButton({ height, children }: { height: number; children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <ThemedPressable
      accessibilityLabel={t('player.openSoundShape', { summary: useSoundShapeSummary() })}
      accessibilityHint={t('player.openSoundShapeHint')}
      onPress={() => router.navigate('/sound-shape')}
      style={{ height }}
    >
      <View aria-hidden style={styles.arc}>
        {children}
      </View>
    </ThemedPressable>
  );
}

function TimerChip(): ReactElement {
  const { t } = useTranslation();
  return (
    <PillChip
      label={useStopTimeLabel()}
      accessibilityHint={t('player.openTimerHint')}
      leading={<ThemedIcon name="timer-outline" size={18} />}
      onPress={() => router.navigate('/timer')}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  dial: { flexGrow: 1, justifyContent: 'center' },
  arcArea: { flexGrow: 1, minHeight: MIN_ARC_SIZE * DRAWN_HEIGHT_FRACTION, alignItems: 'center' },
  square: { position: 'absolute', top: 0, pointerEvents: 'box-none' },
  arc: { pointerEvents: 'none' },
  chip: { alignSelf: 'center', paddingHorizontal: space.x5 },
});
