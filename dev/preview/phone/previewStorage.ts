import type { KeyValueStorage } from '@/types/adapters';

import type { ConditionsStore } from './conditions';

export function createPreviewStorage(conditions: ConditionsStore): KeyValueStorage {
  return {
    async getItem(key) {
      if (conditions.getState().isStorageReadFailing) throw new Error(`Simulated failure to read ${key}`);
      return localStorage.getItem(key);
    },
    async setItem(key, value) {
      if (conditions.getState().isStorageWriteFailing) throw new Error(`Simulated failure to write ${key}`);
      localStorage.setItem(key, value);
    },
  };
}
