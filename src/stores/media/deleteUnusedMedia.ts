import type { FileService } from '@/services/FileService';

import { forEachAsync } from './forEachAsync';
import {
  getMediaPath,
  listMediaFileNames,
  readManifest,
  writeManifest,
  writeUnfinishedImport,
} from './mediaManifest';
import { getCopyDirectory, getGedcomPath, listCopyHashes } from '../fileImport/importedCopies';

/** Deletes a tree's copy with its media, except the files that another tree uses. */
export async function deleteCopy(files: FileService, fileHash: string): Promise<void> {
  const otherHashes = (await listCopyHashes(files)).filter((hash) => hash !== fileHash);
  const usedNames = await listUsedFileNames(files, fileHash, otherHashes);
  if (usedNames.size === 0) return files.deleteDirectory(getCopyDirectory(fileHash));
  await files.deleteFile(getGedcomPath(fileHash));
  await writeUnfinishedImport(files, fileHash, null);
  await writeManifest(files, fileHash, []);
  await deleteOtherFiles(files, fileHash, usedNames);
}

/** Deletes the files in the directory of `ownerHash` that no manifest lists. */
export async function deleteUnusedMedia(files: FileService, ownerHash: string): Promise<void> {
  const usedNames = await listUsedFileNames(files, ownerHash, await listCopyHashes(files));
  await deleteOtherFiles(files, ownerHash, usedNames);
}

async function listUsedFileNames(
  files: FileService,
  ownerHash: string,
  manifestHashes: readonly string[],
): Promise<Set<string>> {
  const usedNames = new Set<string>();
  for (const fileHash of manifestHashes) {
    for (const item of await readManifest(files, fileHash))
      if (item.ownerHash === ownerHash) usedNames.add(item.fileName);
  }
  return usedNames;
}

async function deleteOtherFiles(
  files: FileService,
  ownerHash: string,
  usedNames: ReadonlySet<string>,
): Promise<void> {
  const names = await listMediaFileNames(files, ownerHash);
  await forEachAsync(
    names.filter((name) => !usedNames.has(name)),
    undefined,
    (name) => files.deleteFile(getMediaPath(ownerHash, name)),
  );
}
