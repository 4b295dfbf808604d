// Heights are fractions of a bar's full length. Noise bars show the shape of the sound, not its volume; the lift
// and the room are drawn relative to the end of each noise bar.

import { ANALYSED_BAND_COUNT } from '@/dsp/bands';
import { convertPowerToDb } from '@/dsp/decibels';
import { getNoiseBandPowers } from '@/dsp/synthesis/noiseSpectrum';
import type { AnalysisFrame } from '@/types/analysisFrame';
import { MAX_LIFT_LIMIT_DB, type NoiseColour } from '@/types/settings';

import type { BarHeights } from './barPaths';

/** The height of the strongest noise band. The rest of the bar's length is for the lift. */
export const NOISE_PEAK_HEIGHT = 0.56;

const HEIGHT_PER_LIFT_DB = (1 - NOISE_PEAK_HEIGHT) / MAX_LIFT_LIMIT_DB;

/** A geometric scale, so that bands 70 dB down, as in Deep Brown, taper off instead of meeting a floor. */
const HALVING_DB = 15;

/** Triangular weights over +-3 bands, which sum to 1. */
const SMOOTHING_WEIGHTS = [1, 2, 3, 4, 3, 2, 1].map((weight) => weight / 16);

function getHeightRatio(levelDifferenceDb: number): number {
  return 2 ** (levelDifferenceDb / HALVING_DB);
}

export function getNoiseHeights(colour: NoiseColour, tone: number): BarHeights {
  const levelsDb = Array.from(getNoiseBandPowers(colour, tone), convertPowerToDb);
  const peakDb = Math.max(...levelsDb);
  return levelsDb.map((levelDb) => NOISE_PEAK_HEIGHT * getHeightRatio(levelDb - peakDb));
}

export function getLiftHeights({ gainDb }: AnalysisFrame): BarHeights {
  return Array.from(gainDb.subarray(0, ANALYSED_BAND_COUNT), (liftDb) => liftDb * HEIGHT_PER_LIFT_DB);
}

function smoothHeights(heights: BarHeights): BarHeights {
  const radius = (SMOOTHING_WEIGHTS.length - 1) / 2;
  return heights.map((height, index) =>
    SMOOTHING_WEIGHTS.reduce(
      (sum, weight, offset) => sum + weight * (heights[index + offset - radius] ?? height),
      0,
    ),
  );
}

/** The outline meets a noise bar's end where the two are equally loud, and above it uses the lift's scale. */
export function getRoomHeights(frame: AnalysisFrame, noiseHeights: BarHeights): BarHeights {
  const heights = noiseHeights.slice(0, ANALYSED_BAND_COUNT).map((noiseHeight, band) => {
    const differenceDb = frame.roomBandsDb[band] - frame.noiseBandsDb[band];
    return differenceDb > 0
      ? Math.min(1, noiseHeight + differenceDb * HEIGHT_PER_LIFT_DB)
      : noiseHeight * getHeightRatio(differenceDb);
  });
  return smoothHeights(heights);
}
