import { FileTooLargeError } from '@/services/FileService';
import type { OutputFile, Services } from '@/services/Services';
import {
  InvalidBackupError,
  parseBackup,
  serializeBackup,
  type BackupProblem,
} from '@/storage/backupFile';
import type { Annotations } from '@/storage/schemas';

import type { Stores } from '../createStores';
import { addAnnotations, getAnnotations, loadAnnotations } from './annotationStores';

const MAX_BACKUP_BYTE_COUNT = 100 * 1024 * 1024;

export type RestoreProblem = BackupProblem | 'unreadable' | 'storageUnreadable';

type RestoreResult =
  | { readonly status: 'cancelled' }
  | { readonly status: 'refused'; readonly problem: RestoreProblem }
  | { readonly status: 'merged'; readonly annotations: Annotations; readonly isSaved: boolean };

/** Rejects when the storage is unreadable, because the backup would be incomplete. */
export async function createBackupFile(stores: Stores, fileName: string): Promise<OutputFile> {
  if (!(await loadAnnotations(stores))) throw new Error('The stored annotations are unreadable');
  const bytes = serializeBackup(getAnnotations(stores));
  return { fileName, mimeType: 'application/json', bytes };
}

/** Asks for a backup file, validates all of it, and merges it into the stores. Never rejects. */
export async function restoreBackup(stores: Stores, { files }: Services): Promise<RestoreResult> {
  try {
    const file = await files.pickFile('anyType');
    if (!file) return { status: 'cancelled' };
    const { bytes } = await files.readExternalFile(file, MAX_BACKUP_BYTE_COUNT);
    const annotations = parseBackup(bytes);
    if (!(await loadAnnotations(stores)))
      return { status: 'refused', problem: 'storageUnreadable' };
    const isSaved = await addAnnotations(stores, annotations);
    await reopenCarryOverOffer(stores);
    return { status: 'merged', annotations, isSaved };
  } catch (error) {
    if (error instanceof InvalidBackupError) return { status: 'refused', problem: error.problem };
    return {
      status: 'refused',
      problem: error instanceof FileTooLargeError ? 'notABackup' : 'unreadable',
    };
  }
}

/** On a new phone, the open file is often a newer export than the one that the notes belong to. */
async function reopenCarryOverOffer({ openFile, filePreferences }: Stores): Promise<void> {
  const fileHash = openFile.getState().openFile?.fileHash;
  if (fileHash === undefined) return;
  await filePreferences.getState().updatePreferences(fileHash, { isCarryOverOfferClosed: false });
}
