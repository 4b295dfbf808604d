import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { ThemedSlider } from '@/components/ui/ThemedSlider';
import { ThemedText } from '@/components/ui/ThemedText';
import { useSettings } from '@/hooks/appServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { space } from '@/theme';
import { MAX_TONE } from '@/types/settings';
import { clamp } from '@/utils/clamp';
import { getToneName, TONE_NAMES } from '@/utils/toneName';

const ACCESSIBILITY_STEP = 5;

/** Four labels in a row fit a 320 dp phone up to this font scale. */
const MAX_LABEL_FONT_SCALE = 1.6;

export function TonePanel(): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const tone = useSettings((settings) => settings.tone);
  const toneName = getToneName(tone);
  const setTone = (nextTone: number): void => updateSettings({ tone: clamp(nextTone, 0, MAX_TONE) });

  return (
    <GlassPanel
      label={t('sound.tone')}
      accessory={<ThemedText variant="heading">{tone}</ThemedText>}
      style={styles.panel}
    >
      <ThemedSlider
        accessibilityLabel={t('sound.tone')}
        valueText={t('sound.toneValue', { tone, toneName: t(`common.tones.${toneName}`) })}
        value={tone}
        maxValue={MAX_TONE}
        onChange={setTone}
        onIncrement={() => setTone(tone + ACCESSIBILITY_STEP)}
        onDecrement={() => setTone(tone - ACCESSIBILITY_STEP)}
        isTapEnabled
        fillColours={['link', 'lift']}
      />
      <View style={styles.labels}>
        {TONE_NAMES.map((name) => (
          <ThemedText
            key={name}
            variant={name === toneName ? 'strongFootnote' : 'footnote'}
            colour={name === toneName ? 'text' : 'softText'}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            isCentred
            style={styles.label}
          >
            {t(`common.tones.${name}`)}
          </ThemedText>
        ))}
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: space.x3 },
  labels: { flexDirection: 'row', marginTop: -space.x1 },
  label: { flex: 1 },
});
