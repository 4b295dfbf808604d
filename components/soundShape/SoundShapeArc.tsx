import { memo, useMemo, type ReactElement } from 'react';
import { RadialGradient, Stop } from 'react-native-svg';

import { colourTokens } from '@/theme';

import { getArcInnerRadius } from './arcGeometry';
import { NOISE_PEAK_HEIGHT } from './barHeights';
import { createArcLayout, UNITS_PER_PIXEL } from './barLayout';
import { SoundShapeImage } from './SoundShapeImage';
import { SoundShapeLayers } from './SoundShapeLayers';

/** Gradient offsets, as fractions of the outer radius. */
const BASE_OFFSET = 2 * getArcInnerRadius(1);
const PEAK_OFFSET = BASE_OFFSET + NOISE_PEAK_HEIGHT * (1 - BASE_OFFSET);

/** The compact Sound Shape, in a square of side `size`. */
export const SoundShapeArc = memo(function SoundShapeArc({ size }: { size: number }): ReactElement {
  const barLayout = useMemo(() => createArcLayout(size), [size]);
  const radius = (size / 2) * UNITS_PER_PIXEL;

  const renderNoiseGradient = (id: string): ReactElement => (
    <RadialGradient id={id} gradientUnits="userSpaceOnUse" cx={radius} cy={radius} r={radius}>
      <Stop offset={BASE_OFFSET} stopColor={colourTokens.noiseBarBase} />
      <Stop offset={PEAK_OFFSET} stopColor={colourTokens.noiseBarTip} />
    </RadialGradient>
  );

  return (
    <SoundShapeImage style={{ width: size, height: size }}>
      <SoundShapeLayers layout={barLayout} renderNoiseGradient={renderNoiseGradient} />
    </SoundShapeImage>
  );
});
