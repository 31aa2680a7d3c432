import { str as computeCrc32 } from 'crc-32';

import type { ExternalEntry, FileService } from '@/services/FileService';

import { forEachAsync } from './forEachAsync';
import type { MediaSource, SourceFile } from './MediaSource';

/** Also ends a cycle of symbolic links. */
const MAX_DIRECTORY_DEPTH = 16;

/** Returns null when the user cancels. */
export async function pickFiles(files: FileService): Promise<MediaSource | null> {
  const entries = await files.pickFiles();
  if (entries.length === 0) return null;
  const sourceFiles = entries.map(({ uri, name }) => createSourceFile(files, uri, name));
  return {
    kind: 'files',
    listFiles: async () => ({ files: sourceFiles, baseDirectory: '' }),
    async close() {
      await Promise.allSettled(entries.map(({ uri }) => files.releaseExternalFile(uri)));
    },
  };
}

/** Returns null when the user cancels. */
export async function pickDirectory(files: FileService): Promise<MediaSource | null> {
  const directory = await files.pickDirectory();
  if (!directory) return null;
  return {
    kind: 'directory',
    listFiles: async (signal) => ({
      files: await listFilesUnder(files, directory, signal),
      baseDirectory: directory.name,
    }),
    close: () => Promise.resolve(),
  };
}

/** Leaves out hidden entries, such as thumbnail caches and the trash. */
async function listFilesUnder(
  files: FileService,
  root: ExternalEntry,
  signal: AbortSignal,
): Promise<SourceFile[]> {
  const sourceFiles: SourceFile[] = [];
  const directories = [{ uri: root.uri, path: root.name, depth: 0 }];
  // The loop also visits the directories that it appends.
  await forEachAsync(directories, signal, async ({ uri, path, depth }) => {
    for (const entry of await files.listExternalDirectory(uri)) {
      if (entry.name.startsWith('.')) continue;
      const entryPath = `${path}/${entry.name}`;
      if (!entry.isDirectory) sourceFiles.push(createSourceFile(files, entry.uri, entryPath));
      else if (depth < MAX_DIRECTORY_DEPTH)
        directories.push({ uri: entry.uri, path: entryPath, depth: depth + 1 });
    }
  });
  return sourceFiles;
}

function createSourceFile(files: FileService, uri: string, path: string): SourceFile {
  return {
    path,
    paths: [path],
    async getIdentity() {
      const { byteCount, modifiedAtMs } = await files.getExternalFileInfo(uri);
      // Without a modification time, the file counts as new at each import.
      const timeMs = Math.round(modifiedAtMs ?? Date.now());
      return { byteCount, version: `${(computeCrc32(path) >>> 0).toString(16)}-${timeMs}` };
    },
    copyTo: (targetPath) => files.copyExternalFile(uri, targetPath),
  };
}
