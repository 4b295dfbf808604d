import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SoundShapeChart } from '@/components/soundShape/SoundShapeChart';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { space } from '@/theme';

import { AdaptiveSwitch } from './AdaptiveSwitch';
import { useMaskingStatus } from './useMaskingStatus';

const CHART_HEIGHT = 84;

export function MaskingPanel(): ReactElement {
  const { t } = useTranslation();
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
      <SoundShapeChart height={CHART_HEIGHT} />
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
