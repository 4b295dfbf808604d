import { createSimulatedAdapters } from '@/dev/standIns/simulatedAdapters';
import { connectPersistence } from '@/services/storage/persistence';
import { createAppStores } from '@/stores/appStores';
import { flushPromises } from '@/test/support/flushPromises';

export const DOCUMENT_KEY = 'evenhush.document';
export const BACKUP_KEY = 'evenhush.document.backup';

interface LaunchOptions {
  items?: Record<string, string>;
  /** Keys whose reads reject. The returned set of the same name can be changed after launch. */
  unreadableKeys?: string[];
  /** Keys whose writes reject. The returned set of the same name can be changed after launch. */
  unwritableKeys?: string[];
}

/** Connects fresh stores to an in-memory storage, and waits for the load and its follow-up write. */
export async function launchPersistence(options: LaunchOptions = {}) {
  const adapters = createSimulatedAdapters({ createOutputContext: jest.fn() });
  const { items } = adapters.storage;
  const unreadableKeys = new Set(options.unreadableKeys);
  const unwritableKeys = new Set(options.unwritableKeys);
  Object.entries(options.items ?? {}).forEach(([key, value]) => items.set(key, value));

  const storage = {
    async getItem(key: string) {
      if (unreadableKeys.has(key)) throw new Error(`Read of ${key} failed`);
      return adapters.storage.getItem(key);
    },
    setItem: jest.fn(async (key: string, value: string) => {
      if (unwritableKeys.has(key)) throw new Error(`Write of ${key} failed`);
      return adapters.storage.setItem(key, value);
    }),
  };
  const stores = createAppStores(adapters);
  await connectPersistence(stores, { ...adapters, storage });
  await flushPromises();

  return {
    ...adapters,
    stores,
    items,
    unreadableKeys,
    unwritableKeys,
    setItem: storage.setItem,
    updateSettings: stores.settings.getState().updateSettings,
    getSettings: () => stores.settings.getState().settings,
    getPresets: () => stores.presets.getState().presets,
    getNotices: () => stores.notices.getState().notices,
    getStoredDocument: () => JSON.parse(items.get(DOCUMENT_KEY)!),
    async savePreset(name: string) {
      stores.presets.getState().savePreset(name, stores.settings.getState().settings);
      await flushPromises();
    },
    async advanceClock(durationMs: number) {
      adapters.clock.advance(durationMs);
      await flushPromises();
    },
    async setForeground(isForeground: boolean) {
      adapters.system.setStatus({ isForeground });
      await flushPromises();
    },
  };
}

export function launchWithDocument(text: string, options: LaunchOptions = {}) {
  return launchPersistence({ ...options, items: { ...options.items, [DOCUMENT_KEY]: text } });
}
