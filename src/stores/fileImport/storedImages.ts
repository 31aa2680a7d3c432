import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import {
  buildImageCatalog,
  getImageExtension,
  type ImageCatalog,
} from '@/domain/analysis/photos/imageCatalog';
import { listArchiveEntries } from '@/domain/gedcom/archive/listArchiveEntries';
import { readArchiveEntry } from '@/domain/gedcom/archive/readArchiveEntry';
import { GedcomError } from '@/domain/gedcom/GedcomError';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import type { FileService } from '@/services/FileService';
import type { Services } from '@/services/Services';

import { getCopyDirectory } from './importedCopies';

/** Maps the path of each archive entry to the generated name of its extracted file. */
const manifestSchema = z.array(z.object({ entryPath: z.string(), fileName: z.string() }));
const MANIFEST_FILE_NAME = 'manifest.json';

/** Extracts the images of `archive`. Each is named by its hash, so no entry path reaches the disk. */
export async function storeArchiveImages(
  { files, hashing }: Services,
  fileHash: string,
  archive: Uint8Array,
  { signal, onProgress }: RunOptions,
): Promise<void> {
  const entries = await runChunkedTask(listArchiveEntries(archive), { signal });
  const manifest: z.infer<typeof manifestSchema> = [];
  for (const [index, entry] of entries.entries()) {
    const extension = getImageExtension(entry.path);
    if (extension === null) continue;
    const bytes = await runChunkedTask(readArchiveEntry(entry), { signal }).catch(skipCorruptEntry);
    if (bytes === null) continue;
    const fileName = (await hashing.computeSha256(bytes)) + extension;
    await files.writeFile(getImagePath(fileHash, fileName), bytes);
    manifest.push({ entryPath: entry.path, fileName });
    onProgress?.((index + 1) / entries.length);
  }
  // An archive without images keeps those of an earlier archive with the same GEDCOM.
  if (manifest.length === 0) return;
  await files.writeFile(
    getImagePath(fileHash, MANIFEST_FILE_NAME),
    strToU8(JSON.stringify(manifest)),
  );
}

/** A missing or unreadable manifest gives an empty catalog, so that the tree still opens. */
export async function loadImageCatalog(
  files: FileService,
  fileHash: string,
): Promise<ImageCatalog> {
  try {
    const manifestBytes = await files.readFile(getImagePath(fileHash, MANIFEST_FILE_NAME));
    const manifest = manifestSchema.parse(JSON.parse(strFromU8(manifestBytes)));
    const images = manifest.map(async ({ entryPath, fileName }) => ({
      entryPath,
      uri: await files.getFileUri(getImagePath(fileHash, fileName)),
    }));
    return await runChunkedTask(buildImageCatalog(await Promise.all(images)));
  } catch {
    return new Map();
  }
}

export function getImageDirectory(fileHash: string): string {
  return `${getCopyDirectory(fileHash)}/images`;
}

function getImagePath(fileHash: string, fileName: string): string {
  return `${getImageDirectory(fileHash)}/${fileName}`;
}

function skipCorruptEntry(error: unknown): null {
  if (error instanceof GedcomError) return null;
  throw error;
}
