import { Directory, type File } from 'expo-file-system';

import type { ExternalEntry } from '../FileService';
import { hasErrorCode } from './hasErrorCode';

/** Android's code, then that of iOS. */
const PICKER_CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** Any provider but Android's own storage, whose document ids are paths such as "primary:a/b.jpg". */
const OPAQUE_DOCUMENT_URI = /^content:\/\/(?!com\.android\.externalstorage\.documents\/)/;

export async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (hasErrorCode(error, PICKER_CANCELLED_CODES)) return null;
    throw error;
  }
}

export async function listExternalDirectory(uri: string): Promise<ExternalEntry[]> {
  const directory = new Directory(uri);
  const children = directory.list();
  const displayNames = OPAQUE_DOCUMENT_URI.test(uri) ? listDisplayNames(directory, children) : [];
  return children.map((child, index) => ({
    uri: child.uri,
    name: displayNames[index] ?? getUriName(child),
    isDirectory: child instanceof Directory,
  }));
}

/** Returns the end of the URI's path, or of the document id that it ends with. */
export function getUriName({ uri }: File | Directory): string {
  return decodeURIComponent(uri).replace(/\/$/, '').split(/[/:]/).pop() ?? '';
}

/** Only their order relates the names to `children`, and a shifted name would show a wrong face. */
function listDisplayNames(
  directory: Directory,
  children: readonly (File | Directory)[],
): readonly string[] {
  const names = directory.info().files ?? [];
  const isOrderStable = directory.list().every(({ uri }, index) => uri === children[index]?.uri);
  if (names.length !== children.length || !isOrderStable)
    throw new Error(`The listing of uri ${directory.uri} changed while it was read`);
  return names;
}
