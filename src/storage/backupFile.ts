import { z } from 'zod';

import { convertAnnotations } from './format1/convertAnnotations';
import { format1AnnotationsSchema } from './format1/schemas';
import { isValid } from './isValid';
import { parseJson } from './parseJson';
import {
  annotatedPersonSchema,
  knownFileSchema,
  placeChoiceSchema,
  STORAGE_FORMAT_VERSION,
} from './schemas';

const BACKUP_FORMAT = 'goldbough-backup';
const BACKUP_START = new RegExp(`^\\s*\\{\\s*"format"\\s*:\\s*"${BACKUP_FORMAT}"`);
const START_BYTE_COUNT = 100;

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().positive() });

const backupSchema = z.object({
  people: z.array(annotatedPersonSchema),
  files: z.array(knownFileSchema),
  chosenEncodings: z.array(z.object({ fileHash: z.string(), encoding: z.string() })),
  placeChoices: z.array(placeChoiceSchema).optional(),
});

export type Backup = z.infer<typeof backupSchema>;
export type BackupProblem = 'notABackup' | 'newerVersion' | 'corrupt';

export class InvalidBackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup file is invalid: ${problem}`);
    this.name = 'InvalidBackupError';
  }
}

export function serializeBackup(backup: Backup): Uint8Array {
  const json = { format: BACKUP_FORMAT, version: STORAGE_FORMAT_VERSION, ...backup };
  return new TextEncoder().encode(JSON.stringify(json));
}

/** Tests only the first bytes, so it is quick for any file and true for a damaged backup too. */
export function isBackupFile(bytes: Uint8Array): boolean {
  return BACKUP_START.test(new TextDecoder().decode(bytes.subarray(0, START_BYTE_COUNT)));
}

/** Reads a backup of either format. Throws `InvalidBackupError` unless the whole file is valid. */
export function parseBackup(bytes: Uint8Array): Backup {
  const text = new TextDecoder().decode(bytes);
  const json = parseJson(text);
  const version = headerSchema.safeParse(json).data?.version;
  if (!version)
    throw new InvalidBackupError(text.includes(BACKUP_FORMAT) ? 'corrupt' : 'notABackup');
  if (version > STORAGE_FORMAT_VERSION) throw new InvalidBackupError('newerVersion');

  if (version === STORAGE_FORMAT_VERSION && isValid(backupSchema, json)) return json;
  if (version === 1 && isValid(format1AnnotationsSchema, json))
    return { ...convertAnnotations(json), chosenEncodings: [] };
  throw new InvalidBackupError('corrupt');
}
