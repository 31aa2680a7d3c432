import { z } from 'zod';

import { parseJson } from './parseJson';
import { getPairRecordId, getPersonRecordId } from './recordIds';
import { annotationsSchema, STORAGE_FORMAT_VERSION, type Annotations } from './schemas';

const BACKUP_FORMAT = 'goldbough-backup';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

export type BackupProblem = 'notABackup' | 'newerVersion' | 'corrupt';

export class InvalidBackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup file is invalid: ${problem}`);
    this.name = 'InvalidBackupError';
  }
}

export function serializeBackup(annotations: Annotations): Uint8Array {
  const backup = { format: BACKUP_FORMAT, version: STORAGE_FORMAT_VERSION, ...annotations };
  return new TextEncoder().encode(JSON.stringify(backup));
}

/** Throws `InvalidBackupError` unless the whole file is valid. */
export function parseBackup(bytes: Uint8Array): Annotations {
  const text = new TextDecoder().decode(bytes);
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header)
    throw new InvalidBackupError(text.includes(BACKUP_FORMAT) ? 'corrupt' : 'notABackup');
  if (header.version > STORAGE_FORMAT_VERSION) throw new InvalidBackupError('newerVersion');

  const annotations = annotationsSchema.safeParse(json).data;
  if (!annotations || !hasConsistentIds(annotations)) throw new InvalidBackupError('corrupt');
  return annotations;
}

/** A record is looked up by its id, so an id that contradicts its xref would show on another person. */
function hasConsistentIds({
  notes,
  bookmarks,
  dismissedDuplicates,
  homePeople,
}: Annotations): boolean {
  return (
    [...notes, ...bookmarks].every(
      ({ id, fileHash, xref }) => id === getPersonRecordId(fileHash, xref),
    ) &&
    dismissedDuplicates.every(
      ({ id, fileHash, xrefA, xrefB }) => id === getPairRecordId(fileHash, xrefA, xrefB),
    ) &&
    homePeople.every(({ id, fileHash }) => id === fileHash)
  );
}
