import { Directory, File, Paths } from 'expo-file-system';

// Helpers for the in-memory file system that jest-expo puts behind expo-file-system.

export function clearFileSystem() {
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
}

export async function createTextFile(uri: string, text: string) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  return file;
}

export function listFileNames(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : [entry.name]));
}
