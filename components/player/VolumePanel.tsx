import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { panelStyles } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { ThemedSlider } from '@/components/ui/ThemedSlider';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useVolumeControl } from '@/hooks/useVolumeControl';
import { radii, space } from '@/theme';

/** A short window omits the heading and the percentage, and gives their height to the dial. */
export function VolumePanel(): ReactElement {
  const { t } = useTranslation();
  const { percent, setPercent, increaseVolume, decreaseVolume } = useVolumeControl();
  const isShortWindow = useIsShortWindow();
  const valueText = percent === 0 ? t('common.volume.silent') : t('common.volume.percent', { percent });

  return (
    <View style={[panelStyles.surface, styles.panel]}>
      {!isShortWindow && (
        <View style={styles.header}>
          <ThemedText variant="label" colour="softText">
            {t('common.volume.title')}
          </ThemedText>
          <ThemedText variant="label" colour="softText">
            {valueText}
          </ThemedText>
        </View>
      )}
      <View style={styles.controls}>
        <IconButton
          variant="plain"
          icon={percent === 0 ? 'volume-mute' : 'volume-low'}
          accessibilityLabel={t('common.volume.decrease')}
          onPress={decreaseVolume}
        />
        {/* A stray tap must not make the noise suddenly loud. */}
        <ThemedSlider
          accessibilityLabel={t('common.volume.title')}
          valueText={valueText}
          value={percent}
          maxValue={100}
          onChange={setPercent}
          onIncrement={increaseVolume}
          onDecrement={decreaseVolume}
          isTapEnabled={false}
          style={styles.slider}
        />
        <IconButton
          variant="plain"
          icon="volume-high"
          accessibilityLabel={t('common.volume.increase')}
          onPress={increaseVolume}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.x1, borderRadius: radii.large },
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: space.x5,
    marginTop: space.x2 + 2,
    marginBottom: -space.x1,
  },
  controls: { flexDirection: 'row', paddingHorizontal: space.x2 },
  slider: { flex: 1 },
});
