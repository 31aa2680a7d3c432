import type { RecentFile } from '@/storage/schemas';

import { getGedcomPath } from './importedCopies';
import type { LoadedFile } from './LoadContext';

export function createRecentFile(
  { fileHash, fileName, tree }: LoadedFile,
  openedAt: string,
): Omit<RecentFile, 'id'> {
  return {
    contentHash: fileHash,
    fileName,
    sourceUri: getGedcomPath(fileHash),
    version: tree.version,
    personCount: tree.people.length,
    familyCount: tree.families.length,
    openedAt,
    lastError: null,
    isRemoved: false,
  };
}
