import { FileTooLargeError } from '@/services/FileService';
import type { OutputFile, Services } from '@/services/Services';
import {
  InvalidBackupError,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupProblem,
} from '@/storage/backupFile';

import type { Stores } from '../createStores';
import { listLinkedFileKeys } from './annotatedPerson';
import { getAnnotationIndex } from './annotationIndex';
import { listPlaceChoices } from './restorePlaceChoices';

const MAX_BACKUP_BYTE_COUNT = 100 * 1024 * 1024;

export type RestoreProblem = BackupProblem | 'unreadable' | 'storageUnreadable';

export type BackupChoice =
  | { readonly status: 'cancelled' }
  | { readonly status: 'refused'; readonly problem: RestoreProblem }
  | { readonly status: 'valid'; readonly backup: Backup };

/** Rejects when the storage is unreadable, because the backup would be incomplete. */
export async function createBackupFile(stores: Stores, fileName: string): Promise<OutputFile> {
  if (!(await stores.loadPersistedState()))
    throw new Error('The stored annotations are unreadable');
  const people = [...getAnnotationIndex(stores.annotations.getState().records).annotatedPeople];
  const linkedFileKeys = new Set(people.flatMap(listLinkedFileKeys));
  const knownFiles = [...stores.knownFiles.getState().records.values()];
  const preferences = [...stores.filePreferences.getState().records.values()];
  const bytes = serializeBackup({
    people,
    files: knownFiles.filter(({ id }) => linkedFileKeys.has(id)),
    chosenEncodings: preferences.flatMap(({ id, chosenEncoding }) =>
      chosenEncoding ? [{ fileHash: id, encoding: chosenEncoding }] : [],
    ),
    placeChoices: listPlaceChoices(stores.placeChoices.getState().records),
  });
  return { fileName, mimeType: 'application/json', bytes };
}

/** Asks for a backup file and validates all of it. It changes nothing, and never rejects. */
export async function pickBackup(stores: Stores, { files }: Services): Promise<BackupChoice> {
  try {
    const file = await files.pickFile('anyType');
    if (!file) return { status: 'cancelled' };
    const source = await files.openExternalFile(file, MAX_BACKUP_BYTE_COUNT);
    const bytes = await source
      .readRange({ offset: 0, length: source.byteCount })
      .finally(source.close);
    return await validateBackup(stores, bytes);
  } catch (error) {
    return {
      status: 'refused',
      problem: error instanceof FileTooLargeError ? 'notABackup' : 'unreadable',
    };
  }
}

/** Validates all of a backup file's `bytes`. It changes nothing, and never rejects. */
export async function validateBackup(stores: Stores, bytes: Uint8Array): Promise<BackupChoice> {
  try {
    const backup = parseBackup(bytes);
    return (await stores.loadPersistedState())
      ? { status: 'valid', backup }
      : { status: 'refused', problem: 'storageUnreadable' };
  } catch (error) {
    const problem = error instanceof InvalidBackupError ? error.problem : 'unreadable';
    return { status: 'refused', problem };
  }
}
