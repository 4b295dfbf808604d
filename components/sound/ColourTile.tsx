import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SpectrumThumbnail } from '@/components/soundShape/SpectrumThumbnail';
import { panelStyles } from '@/components/ui/GlassPanel';
import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedPressable } from '@/components/ui/ThemedPressable';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useSettings } from '@/hooks/appServices';
import { useUpdateSettings } from '@/hooks/useUpdateSettings';
import { space } from '@/theme';
import { MAX_TONE, type NoiseColour } from '@/types/settings';
import { clamp } from '@/utils/clamp';

const BAR_COUNT = 24;
const MIDDLE_TONE = MAX_TONE / 2;

/** The three rows of pictures share half of the window height above 600 dp. */
function getSpectrumHeight(windowHeight: number): number {
  return clamp(Math.round((windowHeight - 600) / 6), 22, 60);
}

export function ColourTile({ colour }: { colour: NoiseColour }): ReactElement {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const isSelected = useSettings((settings) => settings.colour === colour);
  const isLargeText = useIsLargeText();
  const name = t(`common.colours.${colour}`);
  const description = t(`sound.descriptions.${colour}`);

  return (
    <ThemedPressable
      role="radio"
      accessibilityLabel={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={() => updateSettings({ colour })}
      style={[
        panelStyles.surface,
        styles.tile,
        isLargeText && styles.wideTile,
        isSelected && panelStyles.selected,
      ]}
    >
      <TileSpectrum colour={colour} />
      <ThemedText variant="heading">{name}</ThemedText>
      <View style={styles.footer}>
        <ThemedText variant="footnote" colour="softText" style={styles.description}>
          {description}
        </ThemedText>
        {isSelected && <ThemedIcon name="checkmark-circle" size={18} colour="text" />}
      </View>
    </ThemedPressable>
  );
}

/** The selected colour's picture follows the tone slider; the others stay at the middle tone. */
function TileSpectrum({ colour }: { colour: NoiseColour }): ReactElement {
  const tone = useSettings((settings) => (settings.colour === colour ? settings.tone : MIDDLE_TONE));
  const height = getSpectrumHeight(useWindowDimensions().height);
  const [width, setWidth] = useState(0);

  return (
    <View
      style={[styles.spectrum, { height }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <SpectrumThumbnail colour={colour} tone={tone} width={width} height={height} barCount={BAR_COUNT} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: space.x4, paddingVertical: space.x3 },
  wideTile: { flexBasis: '100%' },
  spectrum: { marginTop: space.x1, marginBottom: space.x1 + 2 },
  footer: { minHeight: 20, flexDirection: 'row', alignItems: 'center', marginRight: -space.x1 },
  description: { flex: 1 },
});
