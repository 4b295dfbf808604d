import { type BandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';
import { getRoomPowers } from '@/dsp/analysis/roomDetection';
import { type BlockUse, createRoomEstimator } from '@/dsp/analysis/roomEstimator';
import type { BlockPowers } from '@/dsp/echo/echoCanceller';
import { createGlitchFilter } from '@/dsp/echo/glitchFilter';
import { createPathMonitor } from '@/dsp/echo/pathMonitor';
import { getDistortionPowers, getFirstPlayableBandIndex } from '@/dsp/echo/speakerModel';

export interface RoomLevels {
  roomPowers: BandValues;
  baselinePowers: BandValues;
  couplingGains: BandValues;
  firstPlayableBandIndex: number;
  isProbed: boolean;
  isCancellingEcho: boolean;
}

/** Everything learned about one acoustic path. A new path needs a new model. */
export interface RoomModel {
  /** Takes each block from a settled output, and returns whether the path is no longer the one learned. */
  detectPathChange(block: BlockPowers, output: OutputLevels): boolean;
  /** Returns `null` until there is an estimate. */
  addBlock(block: BlockPowers, output: OutputLevels, use: BlockUse): RoomLevels | null;
  /** For a change of the sound on the same path. */
  restart(): void;
}

/**
 * Follows the microphone both with and without echo cancellation. The estimate without it is less sensitive
 * but always valid, so the canceller can lose and regain its lock at any time with no restart.
 */
export function createRoomModel(): RoomModel {
  const totalEstimator = createRoomEstimator();
  const residualEstimator = createRoomEstimator();
  const filterGlitches = createGlitchFilter();
  let hasPathChanged = createPathMonitor();
  let firstPlayableBandIndex = 0;

  return {
    detectPathChange: ({ totalPowers, residualPowers }, output) =>
      residualPowers !== null && hasPathChanged({ totalPowers, residualPowers, output: output.block }),
    addBlock({ totalPowers, residualPowers }, output, use) {
      const total = totalEstimator.addBlock(totalPowers, output, use);
      const residual = residualEstimator.addBlock(
        residualPowers && filterGlitches(residualPowers),
        output,
        use,
      );
      if (total === null) return null;

      let distortionPowers = ZERO_BANDS;
      if (residual !== null) {
        const totalGains = total.estimate.couplingGains;
        distortionPowers = getDistortionPowers(totalGains, residual.estimate.couplingGains, output);
        firstPlayableBandIndex = getFirstPlayableBandIndex(totalGains);
      }
      const { powers, estimate, isProbed } = residual ?? total;
      const outputPowers = output.window.maxPowers;
      return {
        roomPowers: getRoomPowers({ powers, outputPowers, distortionPowers, estimate }),
        baselinePowers: estimate.baselinePowers,
        couplingGains: estimate.couplingGains,
        firstPlayableBandIndex,
        isProbed,
        isCancellingEcho: residual !== null,
      };
    },
    restart() {
      totalEstimator.restart();
      residualEstimator.restart();
      hasPathChanged = createPathMonitor();
    },
  };
}
