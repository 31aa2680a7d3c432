import { extractGedcom } from '@/domain/gedcom/archive/extractGedcom';
import { isArchive } from '@/domain/gedcom/archive/listArchiveEntries';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import type { ExternalFileContent } from '@/services/FileService';

import { storeGedcom } from './importedCopies';
import { rethrowWithReason } from './ImportError';
import type { LoadContext, LoadedFile } from './LoadContext';
import { loadImageCatalog, storeArchiveImages } from './storedImages';

/** The part of the progress that parsing takes. Unpacking precedes it, and the images follow. */
const ARCHIVE_PARSE_RANGE = { start: 0.25, end: 0.75 };
const PLAIN_PARSE_RANGE = { start: 0, end: 1 };

/** Parses a GEDCOM file or an archive, and only then copies it to the app's storage. */
export async function importFile(
  { fileName, bytes }: ExternalFileContent,
  { services, signal, onProgress, getChosenEncoding }: LoadContext,
): Promise<LoadedFile> {
  function createStageOptions(start: number, end: number): RunOptions {
    return { signal, onProgress: (progress) => onProgress(start + progress * (end - start)) };
  }

  const { start, end } = isArchive(bytes) ? ARCHIVE_PARSE_RANGE : PLAIN_PARSE_RANGE;
  const gedcomBytes = await runChunkedTask(extractGedcom(bytes), createStageOptions(0, start));
  const fileHash = await services.hashing
    .computeSha256(gedcomBytes)
    .catch(rethrowWithReason('copyNotSaved'));
  const parsing = parseGedcom(gedcomBytes, { encoding: getChosenEncoding(fileHash) });
  const tree = await runChunkedTask(parsing, createStageOptions(start, end));

  // The GEDCOM is written last, because its presence marks a copy as complete.
  async function storeCopy(): Promise<void> {
    if (isArchive(bytes))
      await storeArchiveImages(services, fileHash, bytes, createStageOptions(end, 1));
    if (!signal.aborted) await storeGedcom(services, fileHash, gedcomBytes);
  }

  await storeCopy().catch(rethrowWithReason('copyNotSaved'));
  return { fileHash, fileName, tree, images: await loadImageCatalog(services.files, fileHash) };
}
