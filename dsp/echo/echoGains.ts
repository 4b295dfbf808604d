import { type BandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import type { OutputRange } from '@/dsp/analysis/outputHistory';
import { BAND_EDGES_HZ } from '@/dsp/bands';
import { sumRange } from '@/dsp/sum';
import { BLOCK_SECONDS } from '@/types/audioFormat';

/** Five regions of about an octave, from 310 Hz to 7.1 kHz. */
const REGION_BAND_COUNT = 10;
const REGION_START_INDICES = [33, 43, 53, 63, 73];

/** Independent values per hertz in one block. The window and the speaker's resonances cost about half. */
const DEGREES_OF_FREEDOM_PER_HZ = BLOCK_SECONDS / 2;

export interface EchoBlock {
  totalPowers: BandValues;
  residualPowers: BandValues;
  output: OutputRange;
}

/** The direct echo relative to the expected echo. The bounds come from those of the output. */
export interface EchoRatio {
  minRatio: number;
  maxRatio: number;
  variance: number;
}

/** The gain from the output to the direct echo. Room sound does not bias it, and only makes it less precise. */
export interface EchoGains {
  learn(block: EchoBlock): void;
  /** Returns a ratio for each region in which an echo has been learned. */
  compare(block: EchoBlock): EchoRatio[];
}

function sumRegion(values: BandValues, startIndex: number): number {
  return sumRange(values, startIndex, startIndex + REGION_BAND_COUNT);
}

function getDegreesOfFreedom(startIndex: number): number {
  return (
    (BAND_EDGES_HZ[startIndex + REGION_BAND_COUNT] - BAND_EDGES_HZ[startIndex]) * DEGREES_OF_FREEDOM_PER_HZ
  );
}

export function createEchoGains(): EchoGains {
  const weightedEchoPowers = [...ZERO_BANDS];
  const weightedOutputPowers = [...ZERO_BANDS];
  /** Each weight is the inverse variance of one block's gain. */
  const weightSums = REGION_START_INDICES.map(() => 0);

  function getExpectedPower(outputPowers: BandValues, startIndex: number): number {
    let expectedPower = 0;
    for (let index = startIndex; index < startIndex + REGION_BAND_COUNT; index++) {
      expectedPower += (outputPowers[index] * weightedEchoPowers[index]) / weightedOutputPowers[index];
    }
    return expectedPower;
  }

  return {
    learn({ totalPowers, residualPowers, output: { minPowers, maxPowers } }) {
      REGION_START_INDICES.forEach((startIndex, regionIndex) => {
        const totalGain = sumRegion(totalPowers, startIndex) / sumRegion(maxPowers, startIndex);
        const weight = getDegreesOfFreedom(startIndex) / totalGain ** 2;
        weightSums[regionIndex] += weight;
        for (let index = startIndex; index < startIndex + REGION_BAND_COUNT; index++) {
          weightedEchoPowers[index] += weight * (totalPowers[index] - residualPowers[index]);
          weightedOutputPowers[index] += (weight * (minPowers[index] + maxPowers[index])) / 2;
        }
      });
    },
    compare({ totalPowers, residualPowers, output: { minPowers, maxPowers } }) {
      return REGION_START_INDICES.flatMap((startIndex, regionIndex) => {
        const minExpectedPower = getExpectedPower(minPowers, startIndex);
        const maxExpectedPower = getExpectedPower(maxPowers, startIndex);
        if (!(minExpectedPower > 0 && maxExpectedPower > 0)) return [];
        const residualPower = sumRegion(residualPowers, startIndex);
        const echoPower = sumRegion(totalPowers, startIndex) - residualPower;
        const blockVariance = (maxExpectedPower + residualPower) ** 2 / getDegreesOfFreedom(startIndex);
        const learnedVariance = sumRegion(maxPowers, startIndex) ** 2 / weightSums[regionIndex];
        return {
          minRatio: echoPower / maxExpectedPower,
          maxRatio: echoPower / minExpectedPower,
          variance: (blockVariance + learnedVariance) / maxExpectedPower ** 2,
        };
      });
    },
  };
}
