import { NotEnoughSpaceError } from '@/services/FileService';

import type { MediaFailure, SkipReason } from './MediaState';
import { getFailureReason } from '../fileImport/ImportError';

export function describeFailure(
  error: unknown,
  defaultReason: 'unreadable' | 'notSaved' = 'notSaved',
): MediaFailure {
  if (error instanceof NotEnoughSpaceError)
    return { reason: 'notEnoughSpace', requiredByteCount: error.requiredByteCount };
  return { reason: getFailureReason(error) === 'unexpected' ? defaultReason : 'unreadable' };
}

export function getSkipReason(error: unknown): SkipReason {
  const reason = getFailureReason(error);
  return reason === 'archiveCorrupt' || reason === 'archiveUnsupported' ? reason : 'copyFailed';
}
