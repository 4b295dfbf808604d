import { getBlockCount } from './analysisFormat';
import type { BlockUse } from './roomEstimator';

export const PROBE_GAIN_DB = -6;
export const PROBE_RAMP_SECONDS = 1;

const MIN_INTERVAL_SECONDS = 60;
const MAX_INTERVAL_SECONDS = 30 * 60;

export interface ProbeStep {
  gainDb: number;
  use: BlockUse;
}

function createSteps(durationSeconds: number, gainDb: number, use: BlockUse): ProbeStep[] {
  return new Array<ProbeStep>(getBlockCount(durationSeconds)).fill({ gainDb, use });
}

/** At each level, the ramp, the latency and the 1 s window pass before the measurement starts. */
const PROBE_STEPS = [
  ...createSteps(2.25, PROBE_GAIN_DB, 'none'),
  ...createSteps(1.75, PROBE_GAIN_DB, 'probeLow'),
  ...createSteps(2.25, 0, 'none'),
  ...createSteps(1.75, 0, 'probeHigh'),
];

export interface ProbeSchedule {
  /** Starts a probe, unless the previous one was too recent. Returns whether it started. */
  start(): boolean;
  cancel(): void;
  isActive(): boolean;
  /** Advances by one block. Returns `null` between probes. */
  advance(): ProbeStep | null;
}

/** A sleeper can hear a probe, so the interval between probes doubles from 60 s up to 30 min. */
export function createProbeSchedule(): ProbeSchedule {
  let remainingSteps: ProbeStep[] = [];
  let intervalSeconds = MIN_INTERVAL_SECONDS;
  let blocksUntilAllowed = 0;

  return {
    start() {
      if (remainingSteps.length > 0 || blocksUntilAllowed > 0) return false;
      remainingSteps = [...PROBE_STEPS];
      return true;
    },
    cancel() {
      remainingSteps = [];
    },
    isActive: () => remainingSteps.length > 0,
    advance() {
      blocksUntilAllowed = Math.max(0, blocksUntilAllowed - 1);
      if (remainingSteps.length === 1) {
        blocksUntilAllowed = getBlockCount(intervalSeconds);
        intervalSeconds = Math.min(MAX_INTERVAL_SECONDS, 2 * intervalSeconds);
      }
      return remainingSteps.shift() ?? null;
    },
  };
}
