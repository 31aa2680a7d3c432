import type { FileService } from '@/services/FileService';
import type { Services } from '@/services/Services';

/** Holds one directory per content hash, with the GEDCOM and the media that were imported for it. */
const IMPORTS_DIRECTORY = 'imports';

export function getCopyDirectory(fileHash: string): string {
  return `${IMPORTS_DIRECTORY}/${fileHash}`;
}

export function getGedcomPath(fileHash: string): string {
  return `${getCopyDirectory(fileHash)}/tree.ged`;
}

/** Rejects when the copy is missing, unreadable or no longer has the hash `fileHash`. */
export async function readStoredGedcom(
  { files }: Pick<Services, 'files'>,
  fileHash: string,
): Promise<Uint8Array> {
  const [bytes] = await Promise.all([
    files.readFile(getGedcomPath(fileHash)),
    assertCopyIntact(files, fileHash),
  ]);
  return bytes;
}

/** Leaves an intact copy as it is, because a failed overwrite would lose it. */
export async function storeGedcom(
  { files }: Pick<Services, 'files'>,
  fileHash: string,
  bytes: Uint8Array,
): Promise<void> {
  await assertCopyIntact(files, fileHash).catch(() =>
    files.writeFile(getGedcomPath(fileHash), bytes),
  );
}

async function assertCopyIntact(files: FileService, fileHash: string): Promise<void> {
  const actualHash = await files.computeFileSha256(getGedcomPath(fileHash));
  if (actualHash !== fileHash)
    throw new Error(`The copy of ${fileHash} has the hash ${actualHash}`);
}

export function getMediaDirectory(fileHash: string): string {
  return `${getCopyDirectory(fileHash)}/images`;
}

export function listCopyHashes(files: FileService): Promise<readonly string[]> {
  return files.listDirectory(IMPORTS_DIRECTORY);
}

export function deleteAllCopies(files: FileService): Promise<void> {
  return files.deleteDirectory(IMPORTS_DIRECTORY);
}
