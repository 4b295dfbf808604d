import { type BandValues, sumRange, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import type { OutputRange } from '@/dsp/analysis/outputHistory';
import { BAND_EDGES_HZ } from '@/dsp/bands';
import { convertDbToPower } from '@/dsp/decibels';
import { BLOCK_SECONDS } from '@/types/audioFormat';

/** Five regions of about an octave, from 310 Hz to 7.1 kHz. */
const REGION_BAND_COUNT = 10;
const REGION_START_INDICES = [33, 43, 53, 63, 73];

const MAX_GAIN_RATIO = convertDbToPower(1.5);

/** A change must also exceed this many standard errors of the measurement. */
const MIN_STANDARD_SCORE = 5;

export interface EchoBlock {
  totalPowers: BandValues;
  residualPowers: BandValues;
  output: OutputRange;
}

/**
 * Returns a function that reports whether the gain from the output to the direct echo has changed: a hardware
 * volume key, microphone gain control, or a moved phone. Room sound does not bias that gain; it only makes
 * the measurement less precise.
 */
export function createPathMonitor(): (block: EchoBlock) => boolean {
  const weightedEchoPowers = [...ZERO_BANDS];
  const weightedOutputPowers = [...ZERO_BANDS];
  /** Per region: the sum of the weights, each the inverse variance of one block's gain. */
  const precisions = REGION_START_INDICES.map(() => 0);

  function updateRegion({ totalPowers, residualPowers, output }: EchoBlock, regionIndex: number): boolean {
    const startIndex = REGION_START_INDICES[regionIndex];
    const endIndex = startIndex + REGION_BAND_COUNT;
    const degreesOfFreedom = (BAND_EDGES_HZ[endIndex] - BAND_EDGES_HZ[startIndex]) * BLOCK_SECONDS;
    const residualPower = sumRange(residualPowers, startIndex, endIndex);
    const totalPower = sumRange(totalPowers, startIndex, endIndex);
    const outputPower = sumRange(output.maxPowers, startIndex, endIndex);
    const weight = degreesOfFreedom * (outputPower / totalPower) ** 2;

    let minExpectedPower = 0;
    let maxExpectedPower = 0;
    for (let bandIndex = startIndex; bandIndex < endIndex; bandIndex++) {
      const gain = weightedEchoPowers[bandIndex] / weightedOutputPowers[bandIndex];
      minExpectedPower += gain * output.minPowers[bandIndex];
      maxExpectedPower += gain * output.maxPowers[bandIndex];
      weightedEchoPowers[bandIndex] += weight * (totalPowers[bandIndex] - residualPowers[bandIndex]);
      weightedOutputPowers[bandIndex] +=
        (weight * (output.minPowers[bandIndex] + output.maxPowers[bandIndex])) / 2;
    }
    const blockVariance = (maxExpectedPower + residualPower) ** 2 / degreesOfFreedom;
    const tolerance =
      MIN_STANDARD_SCORE * Math.sqrt(blockVariance + outputPower ** 2 / precisions[regionIndex]);
    precisions[regionIndex] += weight;

    const echoPower = totalPower - residualPower;
    const isLouder = echoPower > Math.max(maxExpectedPower * MAX_GAIN_RATIO, maxExpectedPower + tolerance);
    const isQuieter = echoPower < Math.min(minExpectedPower / MAX_GAIN_RATIO, minExpectedPower - tolerance);
    return isLouder || isQuieter;
  }

  return (block) => REGION_START_INDICES.some((_, regionIndex) => updateRegion(block, regionIndex));
}
