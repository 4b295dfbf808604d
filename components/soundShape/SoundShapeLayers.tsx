import { useId, useMemo, type ReactElement } from 'react';
import { Defs } from 'react-native-svg';

import { BAND_COUNT } from '@/dsp/bands';
import { useAppServices } from '@/hooks/appServices';
import { useStoreWhileVisible } from '@/hooks/useStoreWhileVisible';
import type { OverlayVisibility } from '@/types/settings';

import { getLiftHeights, getNoiseHeights, getRoomHeights } from './barHeights';
import type { BarLayout } from './barLayout';
import type { BarHeights } from './barPaths';
import { FadingLayer } from './FadingLayer';
import { ChangePath, NoisePath, RoomPath } from './overlayPaths';

const ALL_OVERLAYS: OverlayVisibility = { room: true, noise: true, change: true };
const ZERO_HEIGHTS: BarHeights = new Array<number>(BAND_COUNT).fill(0);
const STOPPED_OPACITY = 0.55;

interface FramePathsProps {
  layout: BarLayout;
  noiseHeights: BarHeights;
  overlays: OverlayVisibility;
}

/** The only part of the drawing that renders for an analysis frame. */
function FramePaths({ layout, noiseHeights, overlays }: FramePathsProps): ReactElement | null {
  const frame = useStoreWhileVisible(useAppServices().stores.frame, (state) => state.frame);
  if (frame === null) return null;
  const baseHeights = overlays.noise ? noiseHeights : ZERO_HEIGHTS;
  return (
    <>
      {overlays.change && (
        <ChangePath layout={layout} baseHeights={baseHeights} heights={getLiftHeights(frame)} />
      )}
      {overlays.room && <RoomPath layout={layout} heights={getRoomHeights(frame, noiseHeights)} />}
    </>
  );
}

interface SoundShapeLayersProps {
  layout: BarLayout;
  overlays?: OverlayVisibility;
  renderNoiseGradient: (id: string) => ReactElement;
}

/** The noise bars have a canvas of their own, so that an analysis frame does not rasterise them again. */
export function SoundShapeLayers({
  layout,
  overlays = ALL_OVERLAYS,
  renderNoiseGradient,
}: SoundShapeLayersProps): ReactElement {
  const { settings, session } = useAppServices().stores;
  const colour = useStoreWhileVisible(settings, (state) => state.settings.colour);
  const tone = useStoreWhileVisible(settings, (state) => state.settings.tone);
  const isAudible = useStoreWhileVisible(session, ({ state }) => state === 'starting' || state === 'playing');
  const noiseHeights = useMemo(() => getNoiseHeights(colour, tone), [colour, tone]);
  const gradientId = useId();

  return (
    <>
      {overlays.noise && (
        <FadingLayer layout={layout} opacity={isAudible ? 1 : STOPPED_OPACITY}>
          <Defs>{renderNoiseGradient(gradientId)}</Defs>
          <NoisePath layout={layout} heights={noiseHeights} stroke={`url(#${gradientId})`} />
        </FadingLayer>
      )}
      <FadingLayer layout={layout} opacity={isAudible ? 1 : 0}>
        <FramePaths layout={layout} noiseHeights={noiseHeights} overlays={overlays} />
      </FadingLayer>
    </>
  );
}
