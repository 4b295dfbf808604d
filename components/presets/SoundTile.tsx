import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpectrumThumbnail } from '@/components/soundShape/SpectrumThumbnail';
import { noiseTints } from '@/theme';
import type { NoiseColour } from '@/types/settings';

interface SoundTileProps {
  colour: NoiseColour;
  tone: number;
  size: number;
}

/** A sound's spectrum on a square of its tint. */
export function SoundTile({ colour, tone, size }: SoundTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size }]}>
      <View style={[styles.tint, { borderRadius: size * 0.26, backgroundColor: noiseTints[colour] }]} />
      <SpectrumThumbnail colour={colour} tone={tone} width={size * 0.68} height={size * 0.46} barCount={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  tint: { ...StyleSheet.absoluteFill, opacity: 0.15 },
});
