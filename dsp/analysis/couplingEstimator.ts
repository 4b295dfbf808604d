import { sumRange } from '@/dsp/sum';

import { getBlockCount } from './analysisFormat';
import { type BandValues, createBandValues, pushBounded } from './bandValues';
import { STEADY_MARGINS } from './detectionMargins';
import { MICROPHONE_FLOOR_POWERS } from './noiseLevel';
import type { OutputLevels } from './outputHistory';
import { getPercentile } from './percentile';

const BASELINE_PERCENT = 20;
const HISTORY_SECONDS = 30;
const BLOCKS_PER_ENTRY = getBlockCount(1);

/** One 1 s window. */
export interface MeasuredWindow {
  powers: BandValues;
  output: OutputLevels;
  /** An upper bound of our own noise that is not proportional to the output, such as distortion. */
  unmodelledPowers: BandValues;
}

/** The quietest level of the last 30 s, divided between our own noise and steady room sound. */
export interface CouplingEstimate {
  /** Measured power over output power, if all of that level is our own noise. */
  apparentGains: BandValues;
  /** The speaker-to-microphone coupling: the apparent gain, less what is known to be room sound. */
  couplingGains: BandValues;
  /** The 20th percentile of the room sound; 0 where it is within the estimation error. */
  baselinePowers: BandValues;
  /** The number of windows behind this estimate. */
  entryCount: number;
}

export interface CouplingEstimator {
  /** Returns `null` until the first window after a restart. */
  getEstimate(): CouplingEstimate | null;
  /** Takes a window for each block, and keeps one a second. */
  addWindow(window: MeasuredWindow): void;
  /** Replaces the coupling with a measured one. The history restarts. */
  setCoupling(couplingGains: BandValues): void;
  /** Discards the history, but keeps what is known about the coupling. */
  restart(): void;
}

/** Returns the spec's baseline: the 20th percentile of `history`, which spans the last 30 s. */
export function getBaseline(history: readonly number[]): number {
  return getPercentile(history, BASELINE_PERCENT);
}

/** Returns the spec's feedback avoidance: the measured power less the generated power times the coupling. */
export function subtractEcho(measuredPower: number, outputPower: number, couplingGain: number): number {
  return Math.max(0, measuredPower - couplingGain * outputPower);
}

/** Returns what `window` holds in one band besides our own noise. */
export function getRoomPower(window: MeasuredWindow, bandIndex: number, couplingGain: number): number {
  const linearPower = window.powers[bandIndex] - window.unmodelledPowers[bandIndex];
  return subtractEcho(linearPower, window.output.maxPowers[bandIndex], couplingGain);
}

/** Returns the power of second-order distortion relative to each band's own power, up to a constant. */
function getDistortionExposures(outputPowers: BandValues): number[] {
  const totalPower = sumRange(outputPowers);
  return outputPowers.map((power) => totalPower ** 2 / power);
}

/**
 * Room sound only ever adds to the measured power, so on an unchanged path the lowest apparent gain so far is
 * the best estimate of the coupling. A hum that starts later stays room sound for as long as it lasts.
 */
export function createCouplingEstimator(): CouplingEstimator {
  let history: MeasuredWindow[] = [];
  let lowestGains: BandValues = createBandValues(() => Infinity);
  let estimate: CouplingEstimate | null = null;
  let previous: { estimate: CouplingEstimate; unliftedPowers: BandValues } | null = null;
  let isCouplingMeasured = false;
  let blocksUntilEntry = 0;

  /** What was known for the previous sound can be too low for a louder or different one. */
  function relaxLowestGains(unliftedPowers: BandValues): void {
    if (previous === null) return;
    const {
      estimate: { apparentGains, baselinePowers },
      unliftedPowers: previousPowers,
    } = previous;
    const previousExposures = getDistortionExposures(previousPowers);
    const exposures = getDistortionExposures(unliftedPowers);
    lowestGains = lowestGains.map((gain, index) => {
      // A coupling measured under steady sound has an error, which matters for the power that was added.
      const errorGain = isCouplingMeasured ? (STEADY_MARGINS[index] - 1) * apparentGains[index] : 0;
      const addedShare = Math.max(0, 1 - previousPowers[index] / unliftedPowers[index]);
      // Where there is no steady sound to keep, the whole gain may be distortion.
      const growth = baselinePowers[index] > 0 ? 1 : Math.max(1, exposures[index] / previousExposures[index]);
      return growth * gain + addedShare * errorGain;
    });
  }

  function computeEstimate(unliftedPowers: BandValues): CouplingEstimate {
    // The lower bound of the output errs toward a higher coupling, and so toward less lift.
    const apparentGains = createBandValues((bandIndex) =>
      getBaseline(history.map((entry) => entry.powers[bandIndex] / entry.output.minPowers[bandIndex])),
    );
    lowestGains = lowestGains.map((gain, bandIndex) => Math.min(gain, apparentGains[bandIndex]));
    const couplingGains = apparentGains.map((gain, bandIndex) =>
      Math.min(gain, lowestGains[bandIndex] * STEADY_MARGINS[bandIndex]),
    );
    const baselinePowers = couplingGains.map((gain, bandIndex) => {
      if (gain === apparentGains[bandIndex]) return 0;
      const baselinePower = getBaseline(history.map((entry) => getRoomPower(entry, bandIndex, gain)));
      const errorPower = (STEADY_MARGINS[bandIndex] - 1) * gain * unliftedPowers[bandIndex];
      return baselinePower > Math.max(errorPower, MICROPHONE_FLOOR_POWERS[bandIndex]) ? baselinePower : 0;
    });
    return { apparentGains, couplingGains, baselinePowers, entryCount: history.length };
  }

  function restart(): void {
    history = [];
    estimate = null;
    blocksUntilEntry = 0;
  }

  return {
    getEstimate: () => estimate,
    addWindow(window) {
      const { unliftedPowers } = window.output;
      if (blocksUntilEntry-- > 0) return;
      blocksUntilEntry = BLOCKS_PER_ENTRY - 1;
      if (history.length === 0) relaxLowestGains(unliftedPowers);
      pushBounded(history, window, HISTORY_SECONDS);
      estimate = computeEstimate(unliftedPowers);
      previous = { estimate, unliftedPowers };
    },
    setCoupling(couplingGains) {
      lowestGains = couplingGains;
      isCouplingMeasured = true;
      previous = null;
      restart();
    },
    restart,
  };
}
