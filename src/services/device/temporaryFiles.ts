import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

const TEMPORARY_DIRECTORY_NAME = 'temporary';
/** expo-print writes its PDFs to this cache directory. */
const PRINT_DIRECTORY_NAME = 'Print';
/** iOS copies the files that other apps send to this document directory. */
const INBOX_DIRECTORY_NAME = 'Inbox';

/** Creates an empty directory that lasts until `deleteTemporaryFiles`. */
export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** Runs `operation` with an empty directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  operation: (directory: Directory) => Promise<Result>,
): Promise<Result> {
  const directory = createTemporaryDirectory();
  try {
    return await operation(directory);
  } finally {
    deleteIfExists(directory);
  }
}

export async function deleteTemporaryFiles(): Promise<void> {
  deleteIfExists(new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME));
  deleteIfExists(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
  // iOS lets an app delete the entries of Inbox, but not the directory.
  const inbox = new Directory(Paths.document, INBOX_DIRECTORY_NAME);
  if (inbox.exists) inbox.list().forEach(deleteIfExists);
}

export function deleteIfExists(entry: Pick<Directory, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}
