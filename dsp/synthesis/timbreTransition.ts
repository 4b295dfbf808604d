import type { NoiseColour } from '@/types/settings';

import { type ColourShare, getMixGains } from './colourMix';
import { type CurvePoint, sampleCurve } from './gainCurves';

export interface Timbre {
  colour: NoiseColour;
  tone: number;
}

/** A point of a transition: several colours may sound, and the tone may be fractional. */
export interface TimbreMix {
  shares: ColourShare[];
  tone: number;
}

/** Linear ramps between this many level-corrected points keep any crossfade level. */
const CROSSFADE_SEGMENT_COUNT = 4;
/** A tone change up to this size is level with a single ramp. */
const MAX_TONE_PER_SEGMENT = 25;

/** Returns the mix at `progress`, from 0 to 1, of the way from `start` to `end`. It omits silent colours. */
export function interpolateTimbre(start: TimbreMix, end: Timbre, progress: number): TimbreMix {
  const fadingShares = start.shares
    .filter(({ colour }) => colour !== end.colour && progress < 1)
    .map(({ colour, share }) => ({ colour, share: share * (1 - progress) }));
  const endShare = fadingShares.reduce((remainder, { share }) => remainder - share, 1);
  return {
    shares: endShare > 0 ? [...fadingShares, { colour: end.colour, share: endShare }] : fadingShares,
    tone: start.tone + progress * (end.tone - start.tone),
  };
}

/** Returns the gain curve of each colour that sounds between `start` and `end`. */
export function getTransitionCurves(
  start: TimbreMix,
  end: Timbre,
  durationSeconds: number,
): { colour: NoiseColour; curve: CurvePoint[] }[] {
  const colours = interpolateTimbre(start, end, 0.5).shares.map(({ colour }) => colour);
  const segmentCount =
    colours.length > 1
      ? CROSSFADE_SEGMENT_COUNT
      : Math.max(1, Math.ceil(Math.abs(end.tone - start.tone) / MAX_TONE_PER_SEGMENT));
  const curves = colours.map((colour) => ({
    colour,
    curve: sampleCurve(durationSeconds, segmentCount, () => 0),
  }));
  for (let pointIndex = 0; pointIndex < segmentCount; pointIndex++) {
    const { shares, tone } = interpolateTimbre(start, end, (pointIndex + 1) / segmentCount);
    getMixGains(shares, tone).forEach((gain, index) => {
      curves[colours.indexOf(shares[index].colour)].curve[pointIndex].value = gain;
    });
  }
  return curves;
}
