import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SoundShapeChart } from '@/components/soundShape/SoundShapeChart';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { space } from '@/theme';
import { clamp } from '@/utils/clamp';

import { AdaptiveSwitch } from './AdaptiveSwitch';
import { useMaskingStatus } from './useMaskingStatus';

/** The height of everything else on the screen, with a tall phone's insets, in dp. The chart takes the rest. */
const RESERVED_HEIGHT = 776;
const MIN_CHART_HEIGHT = 84;
const MAX_CHART_HEIGHT = 180;

export function MaskingPanel(): ReactElement {
  const { t } = useTranslation();
  const chartHeight = clamp(
    useWindowDimensions().height - RESERVED_HEIGHT,
    MIN_CHART_HEIGHT,
    MAX_CHART_HEIGHT,
  );

  return (
    <GlassPanel style={styles.panel}>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <ThemedText variant="heading">{t('adaptive.masking')}</ThemedText>
          <ThemedText variant="footnote" colour="softText">
            {t('adaptive.summary')}
          </ThemedText>
        </View>
        <AdaptiveSwitch />
      </View>
      <SoundShapeChart height={chartHeight} />
      <MaskingCaption />
    </GlassPanel>
  );
}

function MaskingCaption(): ReactElement {
  const { t } = useTranslation();
  const { kind, liftDb } = useMaskingStatus();
  const colour = kind === 'lifting' ? 'lift' : 'softText';
  const isMicrophoneOff = kind === 'off' || kind === 'unavailable';

  return (
    <View style={styles.row}>
      <ThemedIcon name={isMicrophoneOff ? 'mic-off-outline' : 'mic-outline'} size={16} colour={colour} />
      <ThemedText variant="footnote" colour={colour} style={styles.text}>
        {t(`adaptive.status.${kind}`, { liftDb })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.x3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.x2 },
  text: { flex: 1 },
});
