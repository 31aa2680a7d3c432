import { MAX_FILE_BYTES } from './limits';

export type GedcomErrorCode =
  | 'empty'
  | 'notGedcom'
  | 'noPeople'
  | 'tooLarge'
  | 'nestingTooDeep'
  | 'archiveCorrupt'
  | 'archiveUnsupported'
  | 'archiveTooLarge'
  | 'archiveWithoutGedcom'
  | 'archiveWithSeveralGedcoms';

/** The refusal of a file. The UI chooses its message by `code`. */
export class GedcomError extends Error {
  readonly code: GedcomErrorCode;

  constructor(code: GedcomErrorCode, message: string) {
    super(message);
    this.name = 'GedcomError';
    this.code = code;
  }
}

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTES) {
    throw new GedcomError(
      'tooLarge',
      `byteCount must be at most ${MAX_FILE_BYTES}, got ${byteCount}`,
    );
  }
}
