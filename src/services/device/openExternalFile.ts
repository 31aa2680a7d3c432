import { File, FileMode, Paths, type Directory } from 'expo-file-system';
import { Platform } from 'react-native';

import { MAX_FILE_BYTES } from '@/domain/gedcom/limits';

import {
  assertByteCountWithinLimit,
  assertSpaceAvailable,
  type ExternalFile,
  type OpenedFile,
} from '../FileService';
import { createTemporaryDirectory, deleteIfExists } from './temporaryFiles';

type FileHandle = ReturnType<File['open']>;

/** iOS hands over a copy: in Documents/Inbox from other apps, in tmp/<id>-Inbox from the picker. */
const IOS_INBOX_COPY_URI = /\/(Documents\/|tmp\/[^/]+-)Inbox\/[^/]+$/;
/** Only a copy reveals the name of an incoming content URI. Above this size it takes too long. */
const MAX_BYTES_COPIED_FOR_NAME = MAX_FILE_BYTES;

export async function openExternalFile(
  { uri, fileName }: ExternalFile,
  maxByteCount: number,
): Promise<OpenedFile> {
  let handle: FileHandle | null = null;
  let copyDirectory: Directory | null = null;

  async function close(): Promise<void> {
    try {
      handle?.close();
      if (copyDirectory) deleteIfExists(copyDirectory);
      deleteSystemCopy(uri);
    } catch {
      // The next launch deletes temporary files.
    }
  }

  try {
    const source = new File(uri);
    const statedByteCount = source.size;
    assertByteCountWithinLimit(statedByteCount, maxByteCount);
    let name = fileName ?? (uri.startsWith('file:') ? source.name : null);
    if (name !== null || statedByteCount > MAX_BYTES_COPIED_FOR_NAME) handle = openSeekable(source);
    if (!handle) {
      assertSpaceAvailable(statedByteCount, Paths.availableDiskSpace);
      copyDirectory = createTemporaryDirectory();
      const copy = await copyIntoDirectory(source, copyDirectory);
      name ??= copy.name;
      handle = copy.open(FileMode.ReadOnly);
    }
    // A content URI may state the size 0.
    const byteCount = handle.size ?? 0;
    assertByteCountWithinLimit(byteCount, maxByteCount);
    return { fileName: name, byteCount, readRange: createRangeReader(handle), close };
  } catch (error) {
    await close();
    throw error;
  }
}

export function deleteSystemCopy(uri: string): void {
  if (Platform.OS === 'ios' && IOS_INBOX_COPY_URI.test(uri)) deleteIfExists(new File(uri));
}

/** Returns null for a provider that streams through a pipe, or that gives no file descriptor. */
function openSeekable(file: File): FileHandle | null {
  let handle: FileHandle;
  try {
    handle = file.open(FileMode.ReadOnly);
  } catch {
    return null;
  }
  if (handle.offset !== null && handle.size) return handle;
  handle.close();
  return null;
}

async function copyIntoDirectory(source: File, directory: Directory): Promise<File> {
  await source.copy(directory);
  const [copy] = directory.list();
  if (!(copy instanceof File)) throw new Error(`Copying uri ${source.uri} produced no file`);
  return copy;
}

function createRangeReader(handle: FileHandle): OpenedFile['readRange'] {
  return async function readRange({ offset, length }) {
    handle.offset = offset;
    return handle.readBytes(length);
  };
}
