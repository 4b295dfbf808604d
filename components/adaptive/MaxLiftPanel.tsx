import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { playSelectionHaptic } from '@/components/ui/haptics';
import { ThemedSlider } from '@/components/ui/ThemedSlider';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSettings } from '@/hooks/appServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { space } from '@/theme';
import { MAX_LIFT_LIMIT_DB } from '@/types/settings';
import { clamp } from '@/utils/clamp';

export function MaxLiftPanel(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const maxLiftDb = useSettings((settings) => settings.maxLiftDb);
  const valueText = t('common.decibels', { value: maxLiftDb });

  function setMaxLift(liftDb: number): void {
    playSelectionHaptic();
    updateSettings({ maxLiftDb: clamp(liftDb, 0, MAX_LIFT_LIMIT_DB) });
  }

  return (
    <GlassPanel
      label={t('adaptive.maxLift')}
      accessory={
        <ThemedText variant="heading" colour="lift">
          {valueText}
        </ThemedText>
      }
      style={styles.panel}
    >
      <ThemedSlider
        accessibilityLabel={t('adaptive.maxLift')}
        valueText={valueText}
        value={maxLiftDb}
        maxValue={MAX_LIFT_LIMIT_DB}
        onChange={setMaxLift}
        onIncrement={() => setMaxLift(maxLiftDb + 1)}
        onDecrement={() => setMaxLift(maxLiftDb - 1)}
        isTapEnabled
        fillColours={['lift', 'lift']}
      />
      <ThemedText variant="footnote" colour="softText">
        {t(maxLiftDb === 0 ? 'adaptive.zeroLiftDescription' : 'adaptive.maxLiftDescription')}
      </ThemedText>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingTop: space.x3 } });
