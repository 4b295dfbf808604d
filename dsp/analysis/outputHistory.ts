import { convertDbToPower } from '@/dsp/decibels';

import { getBlockCount, WINDOW_BLOCK_COUNT } from './analysisFormat';
import {
  type BandValues,
  createBandValues,
  getBandMaxima,
  getBandMeans,
  getBandMinima,
  pushBounded,
  smoothBands,
} from './bandValues';

/** The samples at both ends of a block, and those of the 0.5 s before it: latency and reverberation. */
const RECENT_SAMPLE_COUNT = 2 + getBlockCount(0.5);

/** Keeps the ratio of microphone power to output power finite at volume 0. */
const MIN_OUTPUT_POWER = 1e-20;

/** The bounds of the output power that reached the microphone, smoothed over +-2 bands. */
export interface OutputRange {
  minPowers: BandValues;
  maxPowers: BandValues;
}

export interface OutputLevels extends OutputRange {
  /** The present output without lift and probe gain, smoothed over +-2 bands. */
  unliftedPowers: BandValues;
}

export interface OutputSample {
  unliftedPowers: ArrayLike<number>;
  liftDb: ArrayLike<number>;
  probeGainDb: number;
}

const scalePowers = (powers: BandValues, gain: number): BandValues =>
  gain === 1 ? powers : powers.map((power) => power * gain);

export function scaleOutputRange({ minPowers, maxPowers }: OutputRange, gain: number): OutputRange {
  return { minPowers: scalePowers(minPowers, gain), maxPowers: scalePowers(maxPowers, gain) };
}

/** Returns a function that takes the state of the output at the end of each block, and bounds that block. */
export function createOutputHistory(): (sample: OutputSample) => OutputLevels {
  const recentPowers: BandValues[] = [];
  return ({ unliftedPowers, liftDb, probeGainDb }) => {
    const powers = createBandValues((bandIndex) => unliftedPowers[bandIndex] + MIN_OUTPUT_POWER);
    const liftedPowers = powers.map(
      (power, bandIndex) => power * convertDbToPower(liftDb[bandIndex] + probeGainDb),
    );
    pushBounded(recentPowers, smoothBands(liftedPowers), RECENT_SAMPLE_COUNT);
    return {
      unliftedPowers: smoothBands(powers),
      minPowers: getBandMinima(recentPowers),
      maxPowers: getBandMaxima(recentPowers),
    };
  };
}

/** Returns a function that takes each block's levels and path gain, and returns the levels of the 1 s window. */
export function createOutputWindow(): (block: OutputLevels, pathGain: number) => OutputLevels {
  const ranges: OutputRange[] = [];
  return (block, pathGain) => {
    pushBounded(ranges, scaleOutputRange(block, pathGain), WINDOW_BLOCK_COUNT);
    return {
      unliftedPowers: scalePowers(block.unliftedPowers, pathGain),
      minPowers: getBandMeans(ranges.map((range) => range.minPowers)),
      maxPowers: getBandMeans(ranges.map((range) => range.maxPowers)),
    };
  };
}
