import type { FileService } from '@/services/FileService';

import { getCopyDirectory, getMediaDirectory, listCopyHashes } from './importedCopies';

export interface UsedSpace {
  readonly treeByteCount: number;
  readonly photoByteCount: number;
}

export async function measureUsedSpace(files: FileService): Promise<UsedSpace> {
  let totalByteCount = 0;
  let photoByteCount = 0;
  for (const fileHash of await listCopyHashes(files)) {
    totalByteCount += await files.getDirectoryByteCount(getCopyDirectory(fileHash));
    photoByteCount += await files.getDirectoryByteCount(getMediaDirectory(fileHash));
  }
  return { treeByteCount: totalByteCount - photoByteCount, photoByteCount };
}
