import type { NoiseColour } from '@/types/settings';
import { clamp } from '@/utils/clamp';

import type { CurvePoint } from './gainCurves';
import { A_WEIGHTS, GRID_POINT_COUNT } from './levelGrid';
import { getColourModel, getLevelGain, getTiltedSourcePowers } from './noiseSpectrum';
import { addScaledVector, getDotProduct, multiplyVectors } from './vectors';

export interface Timbre {
  colour: NoiseColour;
  tone: number;
}

/** A point of a transition: several colours may sound, and the tone may be fractional. */
export interface TimbreMix {
  branches: { colour: NoiseColour; gain: number }[];
  tone: number;
}

const WEIGHTINGS = ['unweighted', 'aWeighted'] as const;

/** RMS amplitudes. */
type MixLevels = Record<(typeof WEIGHTINGS)[number], number>;

/** The level stays steady along linear ramps between this many corrected points. */
const SEGMENT_COUNT = 4;
/** A tone change up to this size, as in a drag, needs no corrected point. */
const MAX_UNCORRECTED_TONE_CHANGE = 25;

const interpolate = (start: number, end: number, progress: number): number =>
  start + progress * (end - start);

/**
 * All branches filter one source, so a pair is anywhere from identical to uncorrelated, and only the sum of
 * their complex responses gives the mix's power.
 */
function getMixLevels({ branches, tone }: TimbreMix): MixLevels {
  const real = new Float64Array(GRID_POINT_COUNT);
  const imaginary = new Float64Array(GRID_POINT_COUNT);
  for (const { colour, gain } of branches) {
    addScaledVector(real, getColourModel(colour).real, gain);
    addScaledVector(imaginary, getColourModel(colour).imaginary, gain);
  }
  const powerResponse = multiplyVectors(real, real);
  addScaledVector(powerResponse, multiplyVectors(imaginary, imaginary), 1);
  const sourcePowers = getTiltedSourcePowers(tone);
  return {
    unweighted: Math.sqrt(getDotProduct(powerResponse, sourcePowers)),
    aWeighted: Math.sqrt(getDotProduct(powerResponse, multiplyVectors(sourcePowers, A_WEIGHTS))),
  };
}

/**
 * Returns the gain that moves the A-weighted level linearly from `start` to `end`, as far as both levels stay
 * between their end values. Where no gain keeps both there, they miss by equal amounts.
 */
function getLevelCorrection(levels: MixLevels, start: MixLevels, end: MixLevels, progress: number): number {
  const minimum = Math.max(...WEIGHTINGS.map((key) => Math.min(start[key], end[key]) / levels[key]));
  const maximum = Math.min(...WEIGHTINGS.map((key) => Math.max(start[key], end[key]) / levels[key]));
  if (minimum > maximum) return Math.sqrt(minimum * maximum);
  return clamp(interpolate(start.aWeighted, end.aWeighted, progress) / levels.aWeighted, minimum, maximum);
}

/**
 * Returns a gain curve for each of `start.branches`, which must include `end.colour`, while the tone moves
 * linearly. The level moves steadily from that of `start` to that of `end`, whereas a fixed crossfade law would
 * bump or dip by 3 dB or more.
 */
export function getTransitionCurves(start: TimbreMix, end: Timbre, durationSeconds: number): CurvePoint[][] {
  const endGain = getLevelGain(end.colour, end.tone);
  const getMix = (progress: number): TimbreMix => ({
    branches: start.branches.map(({ colour, gain }) => ({
      colour,
      gain: (1 - progress) * gain + (colour === end.colour ? progress * endGain : 0),
    })),
    tone: interpolate(start.tone, end.tone, progress),
  });
  const endMix = getMix(1);
  const curves = endMix.branches.map(({ gain }) => [{ offsetSeconds: durationSeconds, value: gain }]);
  const isSmallChange =
    start.branches.length === 1 && Math.abs(end.tone - start.tone) <= MAX_UNCORRECTED_TONE_CHANGE;
  if (isSmallChange || durationSeconds === 0) return curves;

  const startLevels = getMixLevels(start);
  const endLevels = getMixLevels(endMix);
  for (let pointIndex = SEGMENT_COUNT - 1; pointIndex > 0; pointIndex--) {
    const progress = pointIndex / SEGMENT_COUNT;
    const mix = getMix(progress);
    const correction = getLevelCorrection(getMixLevels(mix), startLevels, endLevels, progress);
    mix.branches.forEach(({ gain }, index) => {
      curves[index].unshift({ offsetSeconds: progress * durationSeconds, value: correction * gain });
    });
  }
  return curves;
}
