import { getBlockCount } from '@/dsp/analysis/analysisFormat';
import { scaleOutputRange } from '@/dsp/analysis/outputHistory';
import { convertDbToPower } from '@/dsp/decibels';
import { clamp } from '@/utils/clamp';

import { createEchoGains, type EchoBlock, type EchoRatio } from './echoGains';

const LEARNING_BLOCK_COUNT = getBlockCount(10);

/** The path gain moves only as far as needed to stay within this many standard errors of its measurement. */
const GAIN_STANDARD_SCORE = 2;

/** A louder path distorts more, so beyond this gain what was learned no longer holds. */
const MAX_PATH_GAIN = convertDbToPower(3);

/** One region that departs from the others by both limits means another frequency response. */
const MAX_REGION_RATIO = convertDbToPower(2);
const REGION_STANDARD_SCORE = 5;

export interface PathMonitor {
  /** Returns the present gain of the path, relative to when the monitor was created. */
  getPathGain(): number;
  /** Returns whether the path is still the one that was learned. */
  addBlock(block: EchoBlock): boolean;
  /** Learns the echo anew from the present path gain, for a different sound. */
  restart(): void;
}

/** Returns the mean weighted by inverse variance. */
function combineRatios(ratios: EchoRatio[]): EchoRatio {
  const variance = 1 / ratios.reduce((sum, ratio) => sum + 1 / ratio.variance, 0);
  const getMean = (key: 'minRatio' | 'maxRatio'): number =>
    variance * ratios.reduce((sum, ratio) => sum + ratio[key] / ratio.variance, 0);
  return { minRatio: getMean('minRatio'), maxRatio: getMean('maxRatio'), variance };
}

function isConsistent({ minRatio, maxRatio, variance }: EchoRatio, commonRatio: number): boolean {
  const tolerance = REGION_STANDARD_SCORE * Math.sqrt(variance) * Math.max(1, commonRatio);
  return (
    minRatio <= Math.max(commonRatio * MAX_REGION_RATIO, commonRatio + tolerance) &&
    maxRatio >= Math.min(commonRatio / MAX_REGION_RATIO, commonRatio - tolerance)
  );
}

/**
 * Follows changes of the path that nobody reports. Microphone gain control and a compressing speaker change
 * only its gain, which is tracked. A moved phone or a much louder speaker makes it another path.
 */
export function createPathMonitor(): PathMonitor {
  let echoGains = createEchoGains();
  let learnedBlockCount = 0;
  let pathGain = 1;

  return {
    getPathGain: () => pathGain,
    addBlock(block) {
      const scaleBlock = (): EchoBlock => ({ ...block, output: scaleOutputRange(block.output, pathGain) });
      const ratios = echoGains.compare(scaleBlock());
      let commonRatio = 1;
      if (ratios.length > 0) {
        const { minRatio, maxRatio, variance } = combineRatios(ratios);
        const tolerance = GAIN_STANDARD_SCORE * Math.sqrt(variance);
        commonRatio = clamp(1, minRatio - tolerance, Math.max(0, maxRatio) + tolerance);
        pathGain *= commonRatio;
      }
      if (learnedBlockCount++ < LEARNING_BLOCK_COUNT) echoGains.learn(scaleBlock());
      return pathGain <= MAX_PATH_GAIN && ratios.every((ratio) => isConsistent(ratio, commonRatio));
    },
    restart() {
      echoGains = createEchoGains();
      learnedBlockCount = 0;
    },
  };
}
