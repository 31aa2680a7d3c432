import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { runChunkedTask, TaskAbortedError, type RunOptions } from '@/domain/task/runChunkedTask';
import type { ExternalFileContent, OpenedFile } from '@/services/FileService';
import { isBackupFile } from '@/storage/backupFile';

import { storeGedcom } from './importedCopies';
import { rethrowWithReason } from './ImportError';
import type { LoadContext, LoadedFile } from './LoadContext';
import { readTreeFile } from './readTreeFile';
import { createArchiveSource } from '../media/createArchiveSource';

const PROGRESS_AFTER_UNPACKING = 0.3;

/**
 * Parses a GEDCOM file or the one inside an archive, and only then copies it to the app's storage.
 * Closes `source`, unless the result's `mediaSource` reads from it. A backup goes to `onBackup`,
 * which must abort the import.
 */
export async function importFile(
  source: OpenedFile,
  context: LoadContext,
  onBackup: (backup: ExternalFileContent) => void,
): Promise<LoadedFile> {
  const { services, signal, onProgress, getChosenEncoding } = context;
  let mediaSource: LoadedFile['mediaSource'];

  function createStageOptions(start: number, end: number): RunOptions {
    return { signal, onProgress: (progress) => onProgress(start + progress * (end - start)) };
  }

  try {
    const unpackOptions = createStageOptions(0, PROGRESS_AFTER_UNPACKING);
    const { fileName, bytes, archive } = await readTreeFile(source, unpackOptions);
    if (!signal.aborted && isBackupFile(bytes)) onBackup({ fileName, bytes });
    if (signal.aborted) throw new TaskAbortedError();

    const fileHash = await services.hashing
      .computeSha256(bytes)
      .catch(rethrowWithReason('copyNotSaved'));
    const tree = await runChunkedTask(
      parseGedcom(bytes, { encoding: getChosenEncoding(fileHash) }),
      createStageOptions(archive ? PROGRESS_AFTER_UNPACKING : 0, 1),
    );
    if (signal.aborted) throw new TaskAbortedError();
    await storeGedcom(services, fileHash, bytes).catch(rethrowWithReason('copyNotSaved'));

    if (archive?.otherEntries.length)
      mediaSource = createArchiveSource(services.files, source, archive);
    return { fileHash, fileName, tree, mediaSource };
  } finally {
    if (!mediaSource) await source.close();
  }
}
