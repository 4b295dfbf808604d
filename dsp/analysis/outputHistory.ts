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

/** A block of microphone samples holds output that is up to this much older: latency and reverberation. */
const MAX_ECHO_DELAY_SECONDS = 0.5;

/** Keeps the ratio of microphone power to output power finite at volume 0. */
const MIN_OUTPUT_POWER = 1e-20;

/** The bounds of the output power that reached the microphone, smoothed over +-2 bands. */
export interface OutputRange {
  minPowers: BandValues;
  maxPowers: BandValues;
}

export interface OutputLevels {
  /** The present output without lift and probe gain, smoothed over +-2 bands. */
  unliftedPowers: BandValues;
  /** For the latest block. */
  block: OutputRange;
  /** For the 1 s window. */
  window: OutputRange;
}

export interface OutputSample {
  unliftedPowers: ArrayLike<number>;
  liftDb: ArrayLike<number>;
  probeGainDb: number;
}

/** Returns a function that takes the state of the output at the end of each block. */
export function createOutputHistory(): (sample: OutputSample) => OutputLevels {
  const recentPowers: BandValues[] = [];
  const blockRanges: OutputRange[] = [];

  return ({ unliftedPowers, liftDb, probeGainDb }) => {
    const powers = createBandValues((bandIndex) => unliftedPowers[bandIndex] + MIN_OUTPUT_POWER);
    const liftedPowers = powers.map(
      (power, bandIndex) => power * convertDbToPower(liftDb[bandIndex] + probeGainDb),
    );
    pushBounded(recentPowers, smoothBands(liftedPowers), getBlockCount(MAX_ECHO_DELAY_SECONDS) + 2);
    const block = { minPowers: getBandMinima(recentPowers), maxPowers: getBandMaxima(recentPowers) };
    pushBounded(blockRanges, block, WINDOW_BLOCK_COUNT);
    return {
      unliftedPowers: smoothBands(powers),
      block,
      window: {
        minPowers: getBandMeans(blockRanges.map((range) => range.minPowers)),
        maxPowers: getBandMeans(blockRanges.map((range) => range.maxPowers)),
      },
    };
  };
}
