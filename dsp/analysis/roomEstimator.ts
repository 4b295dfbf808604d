import { WINDOW_BLOCK_COUNT } from './analysisFormat';
import { type BandValues, getBandMeans, pushBounded } from './bandValues';
import { type CouplingEstimate, createCouplingEstimator, type MeasuredWindow } from './couplingEstimator';
import { getCouplingWithout } from './initialRoomSound';
import type { OutputLevels } from './outputHistory';
import { getProbedCoupling } from './probeMeasurement';

/** What a block is used for: the history, one level of a probe, or nothing while the output is changing. */
export type BlockUse = 'history' | 'probeLow' | 'probeHigh' | 'none';

export interface BlockContext {
  use: BlockUse;
  /** This and `unmodelledPowers` are for the 1 s window that the block completes. */
  output: OutputLevels;
  unmodelledPowers: BandValues;
  /** Steady sound that was in the room before the output started. */
  initialRoomPowers: BandValues | null;
}

export interface RoomMeasurement {
  window: MeasuredWindow;
  estimate: CouplingEstimate;
  /** Whether a probe has measured the coupling for the present sound and path. */
  isProbed: boolean;
}

/** Follows one signal: the microphone as it is, or what remains after echo cancellation. */
export interface RoomEstimator {
  /** `blockPowers` is `null` if the block is not valid. Returns `null` without a full window and an estimate. */
  addBlock(blockPowers: BandValues | null, context: BlockContext): RoomMeasurement | null;
  /** Discards the history and any unfinished probe, but keeps what is known about the coupling. */
  restart(): void;
}

export function createRoomEstimator(): RoomEstimator {
  const coupling = createCouplingEstimator();
  let windowBlocks: BandValues[] = [];
  let probeWindows: Record<'probeLow' | 'probeHigh', MeasuredWindow[]> = { probeLow: [], probeHigh: [] };
  let probedGains: BandValues | null = null;
  /** Whether a probe or the initial room sound has set the coupling. */
  let hasCoupling = false;

  function discardProbe(): void {
    probeWindows = { probeLow: [], probeHigh: [] };
  }

  function finishProbe(): void {
    const { probeLow, probeHigh } = probeWindows;
    discardProbe();
    if (probeLow.length === 0 || probeHigh.length === 0) return;
    probedGains = getProbedCoupling(probeLow, probeHigh, probedGains);
    coupling.setCoupling(probedGains);
    hasCoupling = true;
  }

  function addToHistory(window: MeasuredWindow, initialRoomPowers: BandValues | null): void {
    if (initialRoomPowers !== null && !hasCoupling) {
      hasCoupling = true;
      const measurement = { powers: window.powers, outputPowers: window.output.minPowers };
      coupling.setCoupling(getCouplingWithout(initialRoomPowers, measurement));
    }
    coupling.addWindow(window);
  }

  return {
    addBlock(blockPowers, { use, output, unmodelledPowers, initialRoomPowers }) {
      if (use === 'history') finishProbe();
      if (blockPowers === null) windowBlocks = [];
      else pushBounded(windowBlocks, blockPowers, WINDOW_BLOCK_COUNT);
      if (windowBlocks.length < WINDOW_BLOCK_COUNT) return null;

      const window = { powers: getBandMeans(windowBlocks), output, unmodelledPowers };
      if (use === 'history') addToHistory(window, initialRoomPowers);
      else if (use !== 'none') probeWindows[use].push(window);
      const estimate = coupling.getEstimate();
      return estimate && { window, estimate, isProbed: probedGains !== null };
    },
    restart() {
      coupling.restart();
      probedGains = null;
      discardProbe();
    },
  };
}
