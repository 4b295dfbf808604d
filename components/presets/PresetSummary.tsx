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

/** A preset's picture beside its name and settings. Large text takes the picture's space. */
export function PresetSummary({ settings, tileSize, name, isCurrent }: PresetSummaryProps): ReactElement {
  const { sound, volume, adaptive } = usePresetDescription(settings);
  const isLargeText = useIsLargeText();

  const checkmark = isCurrent && (
    <View style={[styles.checkmark, !isLargeText && styles.checkmarkOnTile]}>
      <ThemedIcon name="checkmark" size={15} colour="canvas" />
    </View>
  );

  return (
    <View style={styles.summary}>
      {!isLargeText && (
        <View>
          <SoundTile colour={settings.colour} tone={settings.tone} size={tileSize} />
          {checkmark}
        </View>
      )}
      <View style={styles.text}>
        {name !== undefined && (
          <View style={styles.nameLine}>
            {isLargeText && checkmark}
            <ThemedText variant="heading" style={styles.name}>
              {name}
            </ThemedText>
          </View>
        )}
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
  checkmark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colourTokens.text,
  },
  // Marking a row then does not reflow its text.
  checkmarkOnTile: { position: 'absolute', top: -6, right: -6 },
  text: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: space.x2 },
  name: { flexShrink: 1, minWidth: 0 },
  soundLine: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.x2 },
  volume: { flexDirection: 'row', alignItems: 'center', gap: space.x1 },
});
