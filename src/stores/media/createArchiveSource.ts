import { getBaseDirectory, type ArchiveListing } from '@/domain/gedcom/archive/extractGedcom';
import type { ArchiveEntry } from '@/domain/gedcom/archive/readDirectoryHeader';
import { runReadingTask, type ByteRange } from '@/domain/gedcom/archive/ReadingTask';
import { unpackEntry } from '@/domain/gedcom/archive/unpackEntry';
import type { AppendBytes, FileService, OpenedFile } from '@/services/FileService';

import type { MediaSource, SourceFile } from './MediaSource';

export function createArchiveSource(
  files: FileService,
  archive: OpenedFile,
  listing: ArchiveListing,
): MediaSource {
  function createSourceFile(entry: ArchiveEntry): SourceFile {
    return {
      path: entry.path,
      paths: entry.paths,
      getIdentity: async () => ({ byteCount: entry.byteCount, version: entry.crc32.toString(16) }),
      copyTo: (path, signal) =>
        files.writeFileInParts(path, (append) => copyEntry(archive, entry, append, signal)),
    };
  }

  return {
    kind: 'archive',
    listFiles: async () => ({
      files: listing.otherEntries.map(createSourceFile),
      baseDirectory: getBaseDirectory(listing),
    }),
    close: archive.close,
  };
}

/** Appends the output of each read before the next one, so that no entry is in memory whole. */
async function copyEntry(
  archive: OpenedFile,
  entry: ArchiveEntry,
  append: AppendBytes,
  signal: AbortSignal,
): Promise<void> {
  const parts: Uint8Array[] = [];

  async function flushParts(): Promise<void> {
    if (parts.length > 0) await append(concatenateBytes(parts.splice(0)));
  }

  async function readRange(range: ByteRange): Promise<Uint8Array> {
    await flushParts();
    return archive.readRange(range);
  }

  await runReadingTask(
    unpackEntry(entry, (part) => parts.push(part)),
    readRange,
    { signal },
  );
  await flushParts();
}

function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
