import type { AppStores } from '@/stores/appStores';
import { resolvePresetConflicts } from '@/stores/presetsStore';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import type { Adapters } from '@/types/adapters';
import type { Unsubscribe } from '@/types/events';
import type { Preset, Settings } from '@/types/settings';
import { createCommandQueue } from '@/utils/commandQueue';
import { isSessionEnded } from '@/utils/sessionState';

import { openDocumentFile, type DocumentFile } from './documentFile';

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

/** After a failed first read the store can already hold new presets, which are kept. */
function mergePresets(stored: readonly Preset[], current: readonly Preset[]): readonly Preset[] {
  return current.length === 0 ? stored : resolvePresetConflicts([...stored, ...current]);
}

/** Resolves once the stored document is in the stores or its read has failed, then keeps it saved. Never rejects. */
export async function connectPersistence(
  stores: AppStores,
  adapters: Pick<Adapters, 'storage' | 'clock' | 'reportError'>,
): Promise<void> {
  const { showNotice, dismissNotice } = stores.notices.getState();
  const enqueue = createCommandQueue();
  let file: DocumentFile | null = null;
  /** Settings that were read but are not in the store yet. */
  let pendingSettings: Settings | null = null;
  let isSaveQueued = false;
  let cancelWriteTimer: Unsubscribe | null = null;

  function getMergedSettings(): Settings {
    const { settings } = stores.settings.getState();
    return pendingSettings === null ? settings : mergeSettings(pendingSettings, settings);
  }

  /** A late read must not change the sound, start a timer or open the microphone while the user sleeps. */
  function applyPendingSettings(): void {
    if (pendingSettings === null || !isSessionEnded(stores.session.getState().state)) return;
    const settings = getMergedSettings();
    pendingSettings = null;
    stores.settings.getState().updateSettings(settings);
  }

  async function loadDocument(): Promise<void> {
    try {
      file = await openDocumentFile(adapters);
      const stored = file.initialDocument;
      stores.presets.setState(({ presets }) => ({ presets: mergePresets(stored.presets, presets) }));
      pendingSettings = stored.settings;
      applyPendingSettings();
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
      await file.writeDocument({ settings: getMergedSettings(), presets: stores.presets.getState().presets });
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
  stores.session.subscribe(applyPendingSettings);
  // Leaving the foreground flushes a scheduled write; returning retries a failed read or write.
  stores.system.subscribe(queueSave);
  // Replaces a repaired document, and saves any change made during the read.
  if (file !== null) queueSave();
}
