import { getBlockCount } from './analysisFormat';
import type { BlockUse } from './roomEstimator';

export const PROBE_GAIN_DB = -6;

const MIN_INTERVAL_SECONDS = 60;
const MAX_INTERVAL_SECONDS = 30 * 60;

/** While the user adjusts the sound, they must hear its true level. */
const POSTPONEMENT_SECONDS = 10;

export interface ProbeStep {
  gainDb: number;
  use: BlockUse;
}

/** At each level, the ramp, the latency and the 1 s window pass before the measurement starts. */
function createLevelSteps(gainDb: number, use: BlockUse): ProbeStep[] {
  return [
    ...new Array<ProbeStep>(getBlockCount(2.25)).fill({ gainDb, use: 'none' }),
    ...new Array<ProbeStep>(getBlockCount(2.25)).fill({ gainDb, use }),
  ];
}

export interface ProbeSchedule {
  /** Starts a probe, unless the previous one was too recent. Returns whether it started. */
  start(): boolean;
  cancel(): void;
  /** Cancels a probe so that it can be repeated soon, and allows none before then. */
  postpone(): void;
  isActive(): boolean;
  /** Advances by one block, but measures only a settled output. Returns `null` between probes. */
  advance(isSettled: boolean): ProbeStep | null;
}

/** A sleeper can hear a probe, so the interval between probes doubles from 60 s up to 30 min. */
export function createProbeSchedule(): ProbeSchedule {
  let remainingSteps: ProbeStep[] = [];
  let intervalSeconds = MIN_INTERVAL_SECONDS;
  let blocksUntilAllowed = 0;

  const isActive = (): boolean => remainingSteps.length > 0;

  return {
    start() {
      if (isActive() || blocksUntilAllowed > 0) return false;
      remainingSteps = [...createLevelSteps(PROBE_GAIN_DB, 'probeLow'), ...createLevelSteps(0, 'probeHigh')];
      blocksUntilAllowed = getBlockCount(intervalSeconds);
      intervalSeconds = Math.min(MAX_INTERVAL_SECONDS, 2 * intervalSeconds);
      return true;
    },
    cancel() {
      remainingSteps = [];
    },
    postpone() {
      blocksUntilAllowed = Math.max(isActive() ? 0 : blocksUntilAllowed, getBlockCount(POSTPONEMENT_SECONDS));
      remainingSteps = [];
    },
    isActive,
    advance(isSettled) {
      if (!isActive()) {
        blocksUntilAllowed = Math.max(0, blocksUntilAllowed - 1);
        return null;
      }
      const [step] = remainingSteps;
      if (isSettled || step.use === 'none') remainingSteps.shift();
      return step;
    },
  };
}
