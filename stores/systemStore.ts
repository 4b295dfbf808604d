import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SystemMonitor, SystemStatus } from '@/types/adapters';

export type SystemStore = StoreApi<SystemStatus>;

export function createSystemStore(system: SystemMonitor): SystemStore {
  const store = createStore<SystemStatus>(() => system.getStatus());
  system.on('statusChanged', (status) => store.setState(status));
  return store;
}
