import { createNanoEvents } from 'nanoevents';

import type { SystemMonitor, SystemStatus } from '@/types/adapters';

export interface SimulatedSystem extends SystemMonitor {
  setStatus(patch: Partial<SystemStatus>): void;
}

export function createSimulatedSystem(): SimulatedSystem {
  const emitter = createNanoEvents<{ statusChanged(status: SystemStatus): void }>();
  let status: SystemStatus = { isForeground: true, is24HourClock: true };

  return {
    on: (name, listener) => emitter.on(name, listener),
    getStatus: () => status,
    setStatus(patch) {
      status = { ...status, ...patch };
      emitter.emit('statusChanged', status);
    },
  };
}
