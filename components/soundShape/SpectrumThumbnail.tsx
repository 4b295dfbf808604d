import { memo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BAND_COUNT } from '@/dsp/bands';
import { noiseTints } from '@/theme';
import type { NoiseColour } from '@/types/settings';

import { getNoiseHeights, NOISE_PEAK_HEIGHT } from './barHeights';
import { createLinearLayout } from './barLayout';
import { buildBarPath, type BarHeights } from './barPaths';

interface SpectrumThumbnailProps {
  colour: NoiseColour;
  tone: number;
  width: number;
  height: number;
  barCount: number;
}

/**
 * Each bar takes the maximum of its bands, which keeps Fan's narrow resonance. Squaring steepens the slopes, so
 * that the colours are distinct at this size.
 */
function getThumbnailHeights(bandHeights: BarHeights, barCount: number): BarHeights {
  const getFirstBand = (barIndex: number): number => Math.floor((barIndex * BAND_COUNT) / barCount);
  return Array.from({ length: barCount }, (_, barIndex) => {
    const heights = bandHeights.slice(getFirstBand(barIndex), getFirstBand(barIndex + 1));
    return (Math.max(...heights) / NOISE_PEAK_HEIGHT) ** 2;
  });
}

/** A static, decorative picture of a sound's spectrum. */
export const SpectrumThumbnail = memo(function SpectrumThumbnail({
  colour,
  tone,
  width,
  height,
  barCount,
}: SpectrumThumbnailProps): ReactElement {
  const barLayout = createLinearLayout(width, height, barCount);
  return (
    <Svg {...barLayout.canvas} aria-hidden>
      <Path
        d={buildBarPath(barLayout, getThumbnailHeights(getNoiseHeights(colour, tone), barCount))}
        fill="none"
        stroke={noiseTints[colour]}
        strokeWidth={barLayout.barWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
});
