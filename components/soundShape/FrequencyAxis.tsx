import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { ThemedText } from '@/components/ui/ThemedText';
import { BAND_COUNT, getBandPosition, HIGHEST_FREQUENCY_HZ, LOWEST_FREQUENCY_HZ } from '@/dsp/bands';
import { colourTokens } from '@/theme';

const TICK_FREQUENCIES_HZ = [200, 800, 3000];
const TICK_LABEL_WIDTH = 64;

/** Larger labels would overlap. They are not read aloud, and the caption says where the lift is. */
const MAX_LABEL_FONT_SCALE = 1.2;

function getLeftOffset(frequencyHz: number): DimensionValue {
  return `${(100 * getBandPosition(frequencyHz)) / BAND_COUNT}%`;
}

/** A hairline behind the bars for each label of the axis. */
export function FrequencyGrid(): ReactElement[] {
  return TICK_FREQUENCIES_HZ.map((frequencyHz) => (
    <View key={frequencyHz} style={[styles.gridLine, { left: getLeftOffset(frequencyHz) }]} />
  ));
}

export function FrequencyAxis(): ReactElement {
  const { t } = useTranslation();
  const textProps = {
    variant: 'footnote',
    colour: 'softText',
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
  } as const;
  return (
    <View aria-hidden style={styles.axis}>
      <ThemedText {...textProps}>{t('soundShape.axis.lowest', { value: LOWEST_FREQUENCY_HZ })}</ThemedText>
      {TICK_FREQUENCIES_HZ.map((frequencyHz) => (
        <ThemedText
          key={frequencyHz}
          {...textProps}
          isCentred
          style={[styles.tick, { left: getLeftOffset(frequencyHz) }]}
        >
          {frequencyHz < 1000 ? frequencyHz : t('soundShape.axis.thousands', { value: frequencyHz / 1000 })}
        </ThemedText>
      ))}
      <ThemedText {...textProps}>
        {t('soundShape.axis.highest', { value: HIGHEST_FREQUENCY_HZ / 1000 })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
  tick: { position: 'absolute', width: TICK_LABEL_WIDTH, marginLeft: -TICK_LABEL_WIDTH / 2 },
  gridLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: StyleSheet.hairlineWidth,
    backgroundColor: colourTokens.divider,
  },
});
