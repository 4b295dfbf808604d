import { type BandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import type { CouplingEstimate } from '@/dsp/analysis/couplingEstimator';
import { getInitialRoomPowers, type PowerMeasurement } from '@/dsp/analysis/initialRoomSound';
import { getNoisePowers } from '@/dsp/analysis/noiseLevel';
import { createOutputWindow, type OutputLevels } from '@/dsp/analysis/outputHistory';
import { getRoomPowers } from '@/dsp/analysis/roomDetection';
import { type BlockUse, createRoomEstimator } from '@/dsp/analysis/roomEstimator';
import type { BlockPowers } from '@/dsp/echo/echoCanceller';
import { createGlitchFilter } from '@/dsp/echo/glitchFilter';
import { createPathMonitor } from '@/dsp/echo/pathMonitor';
import { createSpeakerModel } from '@/dsp/echo/speakerModel';

export interface RoomLevels {
  roomPowers: BandValues;
  baselinePowers: BandValues;
  noisePowers: BandValues;
  firstPlayableBandIndex: number;
  isProbed: boolean;
  isCancellingEcho: boolean;
  distortionShare: number;
}

/** Everything learned about one acoustic path. Another path needs a new model. */
export interface RoomModel {
  /** `settling`: there is no estimate yet. `pathChanged`: this model no longer holds. */
  addBlock(block: BlockPowers, output: OutputLevels, use: BlockUse): RoomLevels | 'settling' | 'pathChanged';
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
  const pathMonitor = createPathMonitor();
  const addToOutputWindow = createOutputWindow();
  const speaker = createSpeakerModel();
  /** The estimate that the speaker model last saw. There is a new one each second. */
  let residualEstimate: CouplingEstimate | null = null;
  let firstBlock: PowerMeasurement | null = null;
  let initialRoomPowers: BandValues | null = null;

  return {
    addBlock({ totalPowers, residualPowers }, blockOutput, use) {
      const filtered = residualPowers && filterGlitches(residualPowers, totalPowers);
      if (filtered && !filtered.isSuspect && use !== 'none') {
        const echoBlock = { totalPowers, residualPowers: filtered.powers, output: blockOutput };
        if (!pathMonitor.addBlock(echoBlock)) return 'pathChanged';
      }
      const output = addToOutputWindow(blockOutput, pathMonitor.getPathGain());
      const context = { use, output, initialRoomPowers, unmodelledPowers: ZERO_BANDS };
      const total = totalEstimator.addBlock(totalPowers, context);
      const residual = residualEstimator.addBlock(filtered && filtered.powers, {
        ...context,
        unmodelledPowers: filtered ? speaker.getUnmodelledPowers(output) : ZERO_BANDS,
      });
      firstBlock ??= { powers: totalPowers, outputPowers: blockOutput.maxPowers };
      if (total === null) return 'settling';

      initialRoomPowers ??= getInitialRoomPowers(firstBlock, {
        powers: total.window.powers,
        outputPowers: output.minPowers,
      });
      if (residual !== null && residual.estimate !== residualEstimate) {
        residualEstimate = residual.estimate;
        const gains = {
          totalGains: total.estimate.apparentGains,
          residualGains: residualEstimate.apparentGains,
        };
        speaker.update(gains, residual.window);
      }
      const { window, estimate, isProbed } = residual ?? total;
      return {
        roomPowers: getRoomPowers(window, estimate),
        baselinePowers: estimate.baselinePowers,
        noisePowers: getNoisePowers(output.unliftedPowers, estimate.couplingGains),
        firstPlayableBandIndex: speaker.getFirstPlayableBandIndex(),
        isProbed,
        isCancellingEcho: residual !== null,
        distortionShare: speaker.getDistortionShare(),
      };
    },
    restart() {
      totalEstimator.restart();
      residualEstimator.restart();
      pathMonitor.restart();
    },
  };
}
