import type { AppStores } from '@/stores/appStores';
import { resolvePresetConflicts } from '@/stores/presetsStore';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import type { Adapters } from '@/types/adapters';
import type { Unsubscribe } from '@/types/events';
import type { Settings } from '@/types/settings';
import { createCommandQueue } from '@/utils/commandQueue';
import { isSessionActive } from '@/utils/sessionState';

import { openDocumentFile, type DocumentFile } from './documentFile';
import type { StoredDocument } from './storedDocument';

/** The longest that a settings change waits in the foreground. A slider drag writes twice a second. */
export const WRITE_DELAY_MS = 500;

/** Returns `stored` with the fields of `current` that the user has changed from their defaults. */
function mergeSettings(stored: Settings, current: Settings): Settings {
  const defaultValues = new Map(Object.entries(DEFAULT_SETTINGS));
  const changedEntries = Object.entries(current).filter(([key, value]) => value !== defaultValues.get(key));
  const { timerMinutes, timerClockTime } =
    (current.timerMinutes ?? current.timerClockTime) ? current : stored;
  return { ...stored, ...Object.fromEntries(changedEntries), timerMinutes, timerClockTime };
}

/** After a failed first read the stores already hold the user's changes, which are kept. */
function mergeIntoStores(stores: AppStores, document: StoredDocument): void {
  const unsavedPresets = stores.presets.getState().presets;
  stores.presets.setState({
    presets:
      unsavedPresets.length === 0
        ? document.presets
        : resolvePresetConflicts([...document.presets, ...unsavedPresets]),
  });

  // A late read must not change the sound, start a timer or open the microphone while the user sleeps.
  if (isSessionActive(stores.session.getState().state)) return;
  const { settings, updateSettings } = stores.settings.getState();
  updateSettings(mergeSettings(document.settings, settings));
}

/** Resolves once the stored document is in the stores or its read has failed, then keeps it saved. Never rejects. */
export async function connectPersistence(
  stores: AppStores,
  adapters: Pick<Adapters, 'storage' | 'clock' | 'reportError'>,
): Promise<void> {
  const { showNotice, dismissNotice } = stores.notices.getState();
  const enqueue = createCommandQueue();
  let file: DocumentFile | null = null;
  let isSaveQueued = false;
  let cancelWriteTimer: Unsubscribe | null = null;

  async function loadDocument(): Promise<void> {
    try {
      const openedFile = await openDocumentFile(adapters);
      mergeIntoStores(stores, openedFile.initialDocument);
      file = openedFile;
      dismissNotice('storageReadFailed');
    } catch (error) {
      adapters.reportError(error);
      showNotice('storageReadFailed');
    }
  }

  async function saveDocument(): Promise<void> {
    isSaveQueued = false;
    if (file === null) await loadDocument();
    if (file === null) return;

    try {
      const { settings } = stores.settings.getState();
      const { presets } = stores.presets.getState();
      await file.writeDocument({ settings, presets });
      dismissNotice('storageWriteFailed');
    } catch (error) {
      adapters.reportError(error);
      showNotice('storageWriteFailed');
    }
  }

  function queueSave(): void {
    cancelWriteTimer?.();
    cancelWriteTimer = null;
    if (isSaveQueued) return;
    isSaveQueued = true;
    void enqueue(saveDocument);
  }

  function scheduleSave(): void {
    // Android suspends timers in the background.
    if (!stores.system.getState().isForeground) queueSave();
    else cancelWriteTimer ??= adapters.clock.setTimer(queueSave, WRITE_DELAY_MS);
  }

  await loadDocument();
  stores.settings.subscribe(scheduleSave);
  stores.presets.subscribe(queueSave);
  // Leaving the foreground flushes a scheduled write; returning retries a failed read or write.
  stores.system.subscribe(queueSave);
  // Replaces a repaired document, and saves any change made during the read.
  if (file !== null) queueSave();
}
