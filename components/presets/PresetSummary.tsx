import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemedIcon } from '@/components/ui/ThemedIcon';
import { ThemedText } from '@/components/ui/ThemedText';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { colourTokens, radii, space } from '@/theme';
import type { PresetSettings } from '@/types/settings';

import { SoundTile } from './SoundTile';
import { usePresetDescription } from './usePresetDescription';

interface PresetSummaryProps {
  settings: PresetSettings;
  tileSize: number;
  name?: string;
  isCurrent?: boolean;
}

/** A preset's picture beside its name and settings. */
export function PresetSummary({ settings, tileSize, name, isCurrent }: PresetSummaryProps): ReactElement {
  const { sound, volume, adaptive } = usePresetDescription(settings);
  const isLargeText = useIsLargeText();

  return (
    <View style={[styles.summary, isLargeText && styles.stackedSummary]}>
      <View>
        <SoundTile colour={settings.colour} tone={settings.tone} size={tileSize} />
        {isCurrent && (
          <View style={styles.checkmark}>
            <ThemedIcon name="checkmark" size={15} colour="canvas" />
          </View>
        )}
      </View>
      <View style={styles.text}>
        {name !== undefined && <ThemedText variant="heading">{name}</ThemedText>}
        <View style={styles.soundLine}>
          <ThemedText variant="footnote" colour="softText">
            {sound}
          </ThemedText>
          <View style={styles.volume}>
            <ThemedIcon name="volume-medium" size={isLargeText ? 24 : 14} colour="softText" />
            <ThemedText variant="footnote" colour="softText">
              {volume}
            </ThemedText>
          </View>
        </View>
        <ThemedText variant="footnote" colour={settings.adaptiveOn ? 'lift' : 'softText'}>
          {adaptive}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.x3 },
  stackedSummary: { flexDirection: 'column', alignItems: 'flex-start' },
  // On the tile, so that marking a row does not reflow its text.
  checkmark: {
    position: 'absolute',
    top: -space.x1,
    right: -space.x1,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colourTokens.text,
  },
  text: { flexShrink: 1, maxWidth: '100%', alignItems: 'flex-start' },
  soundLine: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.x2 },
  volume: { flexDirection: 'row', alignItems: 'center', gap: space.x1 },
});
