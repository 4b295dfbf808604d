import { DECLICK_SECONDS } from '@/dsp/synthesis/gainCurves';
import { LIFT_FILTERS } from '@/dsp/synthesis/liftSolver';
import type { GraphNode, OutputContext } from '@/types/audioOutput';

import { type AutomatedNode, connectInSeries, createAutomatedBiquad, createAutomatedGain } from './monoNodes';
import { createSwitchedBranch, type SwitchedBranch } from './switchedBranch';

/** A smaller change is inaudible, and is not written unless it makes the filter flat. */
const MIN_GAIN_CHANGE_DB = 0.1;
/** Longer than the pause between two snores. */
const BYPASS_DELAY_SECONDS = 5;

/** The lift filters, and a bypass that replaces them while they are flat. */
export interface LiftFilterBank {
  /** Takes one gain per element of LIFT_FILTERS. */
  setGains(gainsDb: Float64Array, rampSeconds: number, now: number): void;
  handleTick(now: number): void;
}

export function createLiftFilterBank(
  context: OutputContext,
  input: GraphNode,
  output: GraphNode,
): LiftFilterBank {
  const bypass = createAutomatedGain(context, 1);
  connectInSeries([input, bypass.node, output]);
  let filters: AutomatedNode[] = [];
  let branch: SwitchedBranch | undefined;
  let bypassTime = Infinity;

  function createFilterBranch(): SwitchedBranch {
    filters = LIFT_FILTERS.map((options) => createAutomatedBiquad(context, options));
    return createSwitchedBranch(context, { input, filters: filters.map(({ node }) => node), output });
  }

  // Flat peaking filters pass their input unchanged, so a linear crossfade with the bypass is inaudible.
  function crossfadeWithBypass(filterBranch: SwitchedBranch, branchGain: 0 | 1, now: number): void {
    filterBranch.gain.rampTo(branchGain, DECLICK_SECONDS, now);
    bypass.gain.rampTo(1 - branchGain, DECLICK_SECONDS, now);
  }

  return {
    setGains(gainsDb, rampSeconds, now) {
      const isFlat = gainsDb.every((gainDb) => gainDb === 0);
      bypassTime = isFlat ? Math.min(bypassTime, now + BYPASS_DELAY_SECONDS) : Infinity;
      if (!isFlat) {
        branch ??= createFilterBranch();
        branch.connect();
        crossfadeWithBypass(branch, 1, now);
      }
      filters.forEach(({ gain }, index) => {
        if (isFlat || Math.abs(gainsDb[index] - gain.getTarget()) >= MIN_GAIN_CHANGE_DB) {
          gain.rampTo(gainsDb[index], rampSeconds, now);
        }
      });
    },
    handleTick(now) {
      if (!branch || now < bypassTime) return;
      crossfadeWithBypass(branch, 0, now);
      branch.disconnectIfSilent(now);
    },
  };
}
