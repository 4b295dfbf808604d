import { BAND_COUNT } from '@/dsp/bands';
import { DECLICK_SECONDS } from '@/dsp/synthesis/gainCurves';
import { getLiftScale } from '@/dsp/synthesis/liftCeiling';
import {
  createLiftSolver,
  LIFT_FILTERS,
  type LiftSolution,
  scaleLiftSolution,
} from '@/dsp/synthesis/liftSolver';
import { getMaximum } from '@/dsp/synthesis/vectors';
import { BLOCK_SECONDS } from '@/types/audioFormat';
import type { GraphNode, OutputContext } from '@/types/audioOutput';

import { createLiftFilterBank } from './liftFilterBank';

/** A lower lift counts as none, so that an exponential release ends. */
const MIN_LIFT_DB = 0.1;
/** The lift must fall faster than a volume rise, which takes DECLICK_SECONDS. */
const CEILING_RAMP_SECONDS = DECLICK_SECONDS / 2;

const FLAT_SOLUTION: LiftSolution = {
  filterGainsDb: new Float64Array(LIFT_FILTERS.length),
  responseDb: new Float64Array(BAND_COUNT),
};

/** Applies the requested lift, as far as the output ceiling allows. */
export interface LiftStage {
  setLift(liftDb: Float64Array, now: number): void;
  /** Reduces the lift if the unlifted sound has become louder. Only `setLift` raises it again. */
  enforceCeiling(now: number): void;
  getLiftDb(): Float64Array;
  handleTick(now: number): void;
}

export interface LiftStageOptions {
  input: GraphNode;
  output: GraphNode;
  /** Returns the highest output power per band that the present settings reach without lift. */
  getPeakBandPowers(): Float64Array;
}

export function createLiftStage(
  context: OutputContext,
  { input, output, getPeakBandPowers }: LiftStageOptions,
): LiftStage {
  const filterBank = createLiftFilterBank(context, input, output);
  let solveLift: ReturnType<typeof createLiftSolver> | undefined;
  let applied = FLAT_SOLUTION;
  let appliedLiftDb = FLAT_SOLUTION.responseDb;

  function limitToCeiling(solution: LiftSolution): LiftSolution {
    const scale = getLiftScale(getPeakBandPowers(), solution.responseDb);
    return scale < 1 ? scaleLiftSolution(solution, scale) : solution;
  }

  function applySolution(solution: LiftSolution, rampSeconds: number, now: number): void {
    if (solution === applied) return;
    applied = solution;
    // The fit ripples slightly below zero next to a lifted region.
    appliedLiftDb = solution.responseDb.map((liftDb) => (liftDb > 0 ? liftDb : 0));
    filterBank.setGains(solution.filterGainsDb, rampSeconds, now);
  }

  return {
    setLift(liftDb, now) {
      const isLifted = getMaximum(liftDb) >= MIN_LIFT_DB;
      const solution = isLifted ? limitToCeiling((solveLift ??= createLiftSolver())(liftDb)) : FLAT_SOLUTION;
      applySolution(solution, BLOCK_SECONDS, now);
    },
    enforceCeiling(now) {
      if (applied !== FLAT_SOLUTION) applySolution(limitToCeiling(applied), CEILING_RAMP_SECONDS, now);
    },
    getLiftDb: () => appliedLiftDb,
    handleTick: filterBank.handleTick,
  };
}
