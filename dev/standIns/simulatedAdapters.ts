import type { Adapters } from '@/types/adapters';

import { createManualClock, type ManualClock } from './manualClock';
import { createMemoryStorage, type MemoryStorage } from './memoryStorage';
import { createSeededRandom } from './seededRandom';
import { createSimulatedAudioSession, type SimulatedAudioSession } from './simulatedAudioSession';
import { createSimulatedMediaSession, type SimulatedMediaSession } from './simulatedMediaSession';
import { createSimulatedMicrophone, type SimulatedMicrophone } from './simulatedMicrophone';
import { createSimulatedPermission, type SimulatedPermission } from './simulatedPermission';
import { createSimulatedSystem, type SimulatedSystem } from './simulatedSystem';

/** 23:00 local time, on a night with no daylight-saving change. */
export const SIMULATION_START_TIME = new Date(2027, 0, 12, 23, 0).getTime();

export interface SimulatedAdapters extends Adapters {
  audioSession: SimulatedAudioSession;
  microphone: SimulatedMicrophone;
  microphonePermission: SimulatedPermission;
  mediaSession: SimulatedMediaSession;
  storage: MemoryStorage;
  clock: ManualClock;
  system: SimulatedSystem;
  /** Everything that was passed to `reportError`. */
  reportedErrors: unknown[];
}

interface SimulatedAdapterOptions {
  createOutputContext: Adapters['createOutputContext'];
  seed?: number;
}

/** Returns a deterministic phone for the simulation, the benchmarks and the tests. */
export function createSimulatedAdapters({
  createOutputContext,
  seed = 1,
}: SimulatedAdapterOptions): SimulatedAdapters {
  const reportedErrors: unknown[] = [];
  return {
    createOutputContext,
    audioSession: createSimulatedAudioSession(),
    microphone: createSimulatedMicrophone(),
    microphonePermission: createSimulatedPermission(),
    mediaSession: createSimulatedMediaSession(),
    storage: createMemoryStorage(),
    clock: createManualClock(SIMULATION_START_TIME),
    system: createSimulatedSystem(),
    getRandom: createSeededRandom(seed),
    reportError: (error) => reportedErrors.push(error),
    reportedErrors,
  };
}
