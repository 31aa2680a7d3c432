import { getFileName } from '@/domain/analysis/photos/mediaCatalog';
import { extractGedcom, type ExtractedGedcom } from '@/domain/gedcom/archive/extractGedcom';
import { runReadingTask } from '@/domain/gedcom/archive/ReadingTask';
import { MAX_ARCHIVE_BYTES } from '@/domain/gedcom/limits';
import type { RunOptions } from '@/domain/task/runChunkedTask';
import type { ExternalFile, FileService, OpenedFile } from '@/services/FileService';

import { rethrowWithReason } from './ImportError';

interface TreeFileContent extends ExtractedGedcom {
  readonly fileName: string;
}

/** Only the content tells a plain file, which has a lower limit, from an archive. */
export function openTreeFile(files: FileService, file: ExternalFile): Promise<OpenedFile> {
  return files.openExternalFile(file, MAX_ARCHIVE_BYTES);
}

/** Reads a GEDCOM file, or the one inside an archive, and leaves `source` open. */
export async function readTreeFile(
  source: OpenedFile,
  options: RunOptions,
): Promise<TreeFileContent> {
  const content = await runReadingTask(
    extractGedcom(source.byteCount),
    (range) => source.readRange(range).catch(rethrowWithReason('unreadable')),
    options,
  );
  const fileName = source.fileName ?? getFileName(content.archive?.gedcomEntry.path ?? '');
  return { ...content, fileName };
}
