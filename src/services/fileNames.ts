/** Path separators, what FAT, Windows and URIs reserve, controls and direction overrides. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|^%#\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const SURROUNDING_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;

/** A code point takes up to 4 bytes in UTF-8, and a file name may have 255. */
const MAX_BASE_NAME_CODE_POINTS = 58;
const FALLBACK_BASE_NAME = 'Goldbough';

/** Turns `fileName`, which may hold any text from a GEDCOM file, into one portable path segment. */
export function createSafeFileName(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName);
  const cleanBaseName = baseName
    // expo-file-system leaves brackets unencoded in a URI, which java.net.URI then rejects.
    .replace(/\[/g, '(')
    .replace(/\]/g, ')')
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const safeBaseName = Array.from(cleanBaseName)
    .slice(0, MAX_BASE_NAME_CODE_POINTS)
    .join('')
    .replace(SURROUNDING_DOTS_AND_SPACES, '');
  return (safeBaseName || FALLBACK_BASE_NAME) + extension;
}

/** Numbers `fileName`, as in "Ashby (2).ged", until it differs from `existingNames` in any case. */
export function createUnusedFileName(fileName: string, existingNames: readonly string[]): string {
  const usedNames = new Set(existingNames.map((name) => name.normalize().toLowerCase()));
  const { baseName, extension } = splitFileName(fileName);
  let candidateName = fileName;
  for (let number = 2; usedNames.has(candidateName.normalize().toLowerCase()); number += 1) {
    candidateName = `${baseName} (${number})${extension}`;
  }
  return candidateName;
}

function splitFileName(fileName: string): { baseName: string; extension: string } {
  const extension = EXTENSION.exec(fileName)?.[0] ?? '';
  return { baseName: fileName.slice(0, fileName.length - extension.length), extension };
}
