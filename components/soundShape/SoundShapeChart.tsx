import { memo, useMemo, useState, type ReactElement } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import { BAND_COUNT } from '@/dsp/bands';
import { colourTokens } from '@/theme';
import type { OverlayVisibility } from '@/types/settings';

import { NOISE_PEAK_HEIGHT } from './barHeights';
import { createLinearLayout, UNITS_PER_PIXEL } from './barLayout';
import { SoundShapeImage } from './SoundShapeImage';
import { SoundShapeLayers } from './SoundShapeLayers';

interface SoundShapeChartProps {
  height: number;
  /** All three by default. */
  overlays?: OverlayVisibility;
}

/** The Sound Shape on a straight frequency axis, as wide as its parent. */
export const SoundShapeChart = memo(function SoundShapeChart({
  height,
  overlays,
}: SoundShapeChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const barLayout = useMemo(() => createLinearLayout(width, height, BAND_COUNT), [width, height]);
  const baseY = height * UNITS_PER_PIXEL;
  const peakY = baseY * (1 - NOISE_PEAK_HEIGHT);

  const renderNoiseGradient = (id: string): ReactElement => (
    <LinearGradient id={id} gradientUnits="userSpaceOnUse" x1={0} y1={baseY} x2={0} y2={peakY}>
      <Stop offset={0} stopColor={colourTokens.noiseBarBase} stopOpacity={0.65} />
      <Stop offset={0.4} stopColor={colourTokens.noiseBarBase} />
      <Stop offset={1} stopColor={colourTokens.noiseBarTip} />
    </LinearGradient>
  );

  return (
    <SoundShapeImage style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <SoundShapeLayers layout={barLayout} overlays={overlays} renderNoiseGradient={renderNoiseGradient} />
    </SoundShapeImage>
  );
});
