import type { Adapters } from '@/types/adapters';

import { parseDocument, type StoredDocument } from './storedDocument';

export const DOCUMENT_KEY = 'evenhush.document';
export const BACKUP_KEY = `${DOCUMENT_KEY}.backup`;

type FileAdapters = Pick<Adapters, 'storage' | 'reportError'>;

/** Only `openDocumentFile` returns one, so the stored text cannot be overwritten before it has been read. */
export interface DocumentFile {
  initialDocument: StoredDocument;
  /** Rejects if the write, or the backup that must precede it, fails. Calls must not overlap. */
  writeDocument(document: StoredDocument): Promise<void>;
}

/** Copies `text` to BACKUP_KEY, after moving an earlier backup to the first unused `BACKUP_KEY.<index>`. */
async function writeBackup({ storage }: FileAdapters, text: string): Promise<void> {
  const earlierBackup = await storage.getItem(BACKUP_KEY);
  if (earlierBackup === text) return;

  if (earlierBackup !== null) {
    for (let index = 1; ; index += 1) {
      const archivedBackup = await storage.getItem(`${BACKUP_KEY}.${index}`);
      if (archivedBackup === null) await storage.setItem(`${BACKUP_KEY}.${index}`, earlierBackup);
      if (archivedBackup === null || archivedBackup === earlierBackup) break;
    }
  }
  await storage.setItem(BACKUP_KEY, text);
}

/** Rejects if the read itself fails. Invalid content does not reject. */
export async function openDocumentFile(adapters: FileAdapters): Promise<DocumentFile> {
  let storedText = await adapters.storage.getItem(DOCUMENT_KEY);
  const { document: initialDocument, isLossless } = parseDocument(storedText, adapters.reportError);
  let textToBackUp = isLossless ? null : storedText;

  return {
    initialDocument,
    async writeDocument(document) {
      if (textToBackUp !== null) {
        await writeBackup(adapters, textToBackUp);
        textToBackUp = null;
      }

      const text = JSON.stringify(document);
      if (text === storedText) return;
      // The stored text is unknown after a failed write, so the next write must not be skipped.
      storedText = null;
      await adapters.storage.setItem(DOCUMENT_KEY, text);
      storedText = text;
    },
  };
}
