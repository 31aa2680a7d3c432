import { strFromU8, strToU8 } from 'fflate';

import type { FileService } from '@/services/FileService';
import { parseJson } from '@/storage/parseJson';

// `FileService.writeFile` deletes the file that it replaces, and may then be interrupted. A pending
// copy holds the new content during that time, so that one of the two files always exists.

export function getPendingPath(path: string): string {
  return path.replace(/\.json$/, '.pending.json');
}

/** Returns null when the file is missing or invalid. */
export async function readJsonFile(files: FileService, path: string): Promise<unknown> {
  for (const candidatePath of [path, getPendingPath(path)]) {
    if (await files.hasFile(candidatePath))
      return parseJson(strFromU8(await files.readFile(candidatePath)));
  }
  return null;
}

export async function writeJsonFile(
  files: FileService,
  path: string,
  value: unknown,
): Promise<void> {
  const bytes = strToU8(JSON.stringify(value));
  // Without the file, the pending copy may be the only one, and must not be replaced.
  if (await files.hasFile(path)) await files.writeFile(getPendingPath(path), bytes);
  await files.writeFile(path, bytes);
  await files.deleteFile(getPendingPath(path));
}

export async function deleteJsonFile(files: FileService, path: string): Promise<void> {
  await files.deleteFile(getPendingPath(path));
  await files.deleteFile(path);
}
