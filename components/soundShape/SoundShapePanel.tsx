import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GlassPanel } from '@/components/ui/GlassPanel';
import { ThemedIcon, type IconName } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useSettings } from '@/hooks/appServices';
import { colourTokens, radii, space } from '@/theme';

import { FrequencyAxis, FrequencyGrid } from './FrequencyAxis';
import { SoundShapeChart } from './SoundShapeChart';
import { useIsListening } from './useIsListening';

const MIN_PLOT_HEIGHT = 150;

function PlotNote({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.note}>
      <ThemedIcon name={icon} size={16} />
      <ThemedText variant="strongFootnote" colour="softText" style={styles.noteText}>
        {text}
      </ThemedText>
    </View>
  );
}

/** The chart with its axis. It takes the height that the rest of the screen leaves. */
export function SoundShapePanel(): ReactElement {
  const { t } = useTranslation();
  const overlays = useSettings((settings) => settings.showOverlays);
  const isListening = useIsListening();
  const isLargeText = useIsLargeText();
  const [plotHeight, setPlotHeight] = useState(MIN_PLOT_HEIGHT);
  const isEmpty = !overlays.noise && !(isListening && (overlays.room || overlays.change));

  return (
    <GlassPanel style={styles.panel}>
      <View
        style={[styles.plot, isLargeText && styles.tallPlot, isEmpty && styles.emptyPlot]}
        onLayout={(event) => setPlotHeight(event.nativeEvent.layout.height)}
      >
        <FrequencyGrid />
        <View style={StyleSheet.absoluteFill}>
          <SoundShapeChart height={plotHeight} overlays={overlays} />
        </View>
        {!isListening && <PlotNote icon="mic-off-outline" text={t('soundShape.listeningOff')} />}
        {isEmpty && <PlotNote icon="eye-off-outline" text={t('soundShape.nothingShown')} />}
      </View>
      <FrequencyAxis />
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, borderRadius: radii.large },
  plot: {
    flexGrow: 1,
    minHeight: MIN_PLOT_HEIGHT,
    alignItems: 'center',
    gap: space.x2,
    paddingTop: space.x2,
  },
  tallPlot: { minHeight: 240 },
  emptyPlot: { justifyContent: 'center' },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    paddingHorizontal: space.x4,
    paddingVertical: space.x2,
    borderRadius: radii.medium,
    backgroundColor: colourTokens.sheet,
  },
  noteText: { flexShrink: 1 },
});
