import { WINDOW_BLOCK_COUNT } from './analysisFormat';
import { type BandValues, getBandMeans, pushBounded, ZERO_BANDS } from './bandValues';
import { type CouplingEstimate, createCouplingEstimator } from './couplingEstimator';
import type { OutputLevels } from './outputHistory';
import { getProbedCoupling, type ProbeWindows } from './probeMeasurement';

/** What a block is used for: the history, one level of a probe, or nothing while the output is changing. */
export type BlockUse = 'history' | 'probeLow' | 'probeHigh' | 'none';

export interface RoomMeasurement {
  /** The mean power of the 1 s window. */
  powers: BandValues;
  estimate: CouplingEstimate;
  /** Whether a probe has measured the coupling of the present path. */
  isProbed: boolean;
}

/** Follows one signal: the microphone as it is, or what remains after echo cancellation. */
export interface RoomEstimator {
  /** `blockPowers` is `null` if the block is not valid. Returns `null` without a full window and an estimate. */
  addBlock(blockPowers: BandValues | null, output: OutputLevels, use: BlockUse): RoomMeasurement | null;
  /** Discards the history and any unfinished probe, but keeps what is known about the coupling. */
  restart(): void;
}

const createProbeWindows = (): ProbeWindows => ({ powers: [], outputPowers: [] });

export function createRoomEstimator(): RoomEstimator {
  const coupling = createCouplingEstimator();
  let windowBlocks: BandValues[] = [];
  let probe = { probeLow: createProbeWindows(), probeHigh: createProbeWindows() };
  let probedGains: BandValues | null = null;

  function finishProbe(): void {
    if (probe.probeLow.powers.length > 0 && probe.probeHigh.powers.length > 0) {
      // A slope that is too low makes the lift chase itself, so a later probe can only raise it.
      const previousGains = probedGains ?? ZERO_BANDS;
      probedGains = getProbedCoupling(probe.probeLow, probe.probeHigh).map((gain, bandIndex) =>
        previousGains[bandIndex] === Infinity ? gain : Math.max(gain, previousGains[bandIndex]),
      );
      coupling.setCoupling(probedGains);
    }
    discardProbe();
  }

  function discardProbe(): void {
    probe = { probeLow: createProbeWindows(), probeHigh: createProbeWindows() };
  }

  return {
    addBlock(blockPowers, output, use) {
      if (use === 'history') finishProbe();
      if (blockPowers === null) windowBlocks = [];
      else pushBounded(windowBlocks, blockPowers, WINDOW_BLOCK_COUNT);
      if (windowBlocks.length < WINDOW_BLOCK_COUNT) return null;

      const powers = getBandMeans(windowBlocks);
      if (use === 'history') {
        coupling.addWindow(powers, output);
      } else if (use !== 'none') {
        probe[use].powers.push(powers);
        probe[use].outputPowers.push(output.window.maxPowers);
      }
      const estimate = coupling.getEstimate();
      return estimate && { powers, estimate, isProbed: probedGains !== null };
    },
    restart() {
      coupling.restart();
      discardProbe();
    },
  };
}
