import { z } from 'zod';

import type { FileService } from '@/services/FileService';

import { deleteJsonFile, getPendingPath, readJsonFile, writeJsonFile } from './jsonFile';
import { MEDIA_SOURCE_KINDS, type MediaSourceKind } from './MediaSource';
import { getMediaDirectory } from '../fileImport/importedCopies';

const manifestItemSchema = z.looseObject({
  /** The path in the archive or directory that the file came from. */
  entryPath: z.string(),
  /** Generated, so no text of a file reaches the disk. */
  fileName: z.string(),
  /** The copy whose directory holds the file. Without it, that is the manifest's own. */
  ownerHash: z.string().optional(),
  /** The FILE values that the file matched. Release 1.0 kept every image and stored no match. */
  references: z.array(z.string()).optional(),
});

/** The file may be missing, because an import writes the manifest first. */
export type ManifestItem = z.infer<typeof manifestItemSchema> & { readonly ownerHash: string };

const MANIFEST_FILE_NAME = 'manifest.json';
const UNFINISHED_IMPORT_FILE_NAME = 'unfinished.json';
const JSON_FILE_NAMES = [MANIFEST_FILE_NAME, UNFINISHED_IMPORT_FILE_NAME].flatMap((name) => [
  name,
  getPendingPath(name),
]);
const unfinishedImportSchema = z.object({ sourceKind: z.enum(MEDIA_SOURCE_KINDS) });

export function getItemPath({ ownerHash, fileName }: ManifestItem): string {
  return getMediaPath(ownerHash, fileName);
}

/** A missing or invalid manifest is empty. A read error rejects, so that nothing is overwritten. */
export async function readManifest(files: FileService, fileHash: string): Promise<ManifestItem[]> {
  const value = await readJsonFile(files, getMediaPath(fileHash, MANIFEST_FILE_NAME));
  const items = z.array(manifestItemSchema).safeParse(value).data ?? [];
  return items.map((item) => ({ ...item, ownerHash: item.ownerHash ?? fileHash }));
}

export function writeManifest(
  files: FileService,
  fileHash: string,
  items: readonly ManifestItem[],
): Promise<void> {
  const path = getMediaPath(fileHash, MANIFEST_FILE_NAME);
  if (items.length === 0) return deleteJsonFile(files, path);
  const storedItems = items.map((item) =>
    item.ownerHash === fileHash ? { ...item, ownerHash: undefined } : item,
  );
  return writeJsonFile(files, path, storedItems);
}

/** Returns the kind of source whose import has not finished, if any. */
export async function readUnfinishedImport(
  files: FileService,
  fileHash: string,
): Promise<MediaSourceKind | null> {
  const value = await readJsonFile(files, getMediaPath(fileHash, UNFINISHED_IMPORT_FILE_NAME));
  return unfinishedImportSchema.safeParse(value).data?.sourceKind ?? null;
}

export function writeUnfinishedImport(
  files: FileService,
  fileHash: string,
  sourceKind: MediaSourceKind | null,
): Promise<void> {
  const path = getMediaPath(fileHash, UNFINISHED_IMPORT_FILE_NAME);
  if (sourceKind === null) return deleteJsonFile(files, path);
  return writeJsonFile(files, path, { sourceKind });
}

/** Returns the names of the media files in the directory of `ownerHash`. */
export async function listMediaFileNames(files: FileService, ownerHash: string): Promise<string[]> {
  const names = await files.listDirectory(getMediaDirectory(ownerHash));
  return names.filter((name) => !JSON_FILE_NAMES.includes(name));
}

/** Returns the items whose file exists. */
export async function filterStoredItems(
  files: FileService,
  items: readonly ManifestItem[],
): Promise<ManifestItem[]> {
  const namesByOwner = new Map<string, Set<string>>();
  for (const ownerHash of new Set(items.map((item) => item.ownerHash)))
    namesByOwner.set(ownerHash, new Set(await listMediaFileNames(files, ownerHash)));
  return items.filter(({ ownerHash, fileName }) => namesByOwner.get(ownerHash)?.has(fileName));
}

export function getMediaPath(ownerHash: string, fileName: string): string {
  return `${getMediaDirectory(ownerHash)}/${fileName}`;
}
