import { GedcomError } from '@/domain/gedcom/GedcomError';
import { FileTooLargeError, NotEnoughSpaceError } from '@/services/FileService';

export type ImportFailureReason =
  GedcomError['code'] | 'unreadable' | 'copyUnavailable' | 'copyNotSaved' | 'unexpected';

class ImportError extends Error {
  readonly reason: ImportFailureReason;

  constructor(reason: ImportFailureReason, cause: unknown) {
    super(`The import failed with reason ${reason}`, { cause });
    this.name = 'ImportError';
    this.reason = reason;
  }
}

/** Returns a rejection handler that gives `reason` to an error that has no reason of its own. */
export function rethrowWithReason(reason: ImportFailureReason): (error: unknown) => never {
  return (error) => {
    throw getFailureReason(error) === 'unexpected' ? new ImportError(reason, error) : error;
  };
}

export function getFailureReason(error: unknown): ImportFailureReason {
  if (error instanceof ImportError) return error.reason;
  if (error instanceof GedcomError) return error.code;
  if (error instanceof NotEnoughSpaceError) return 'copyNotSaved';
  return error instanceof FileTooLargeError ? 'tooLarge' : 'unexpected';
}
