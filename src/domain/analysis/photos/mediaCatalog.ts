/** The URI of the stored file for each trimmed FILE value that has one. */
export type MediaCatalog = ReadonlyMap<string, string>;

// SVG is left out because it can refer to remote resources.
const IMAGE_EXTENSION = /\.(jpe?g|jfif|png|gif|webp|bmp|tiff?|hei[cf]|avif)$/i;
const REMOTE_PATH = /^(?!file:)[a-z][a-z0-9+.-]+:\/\//i;
const PATH_SEPARATOR = /[\\/:]/;
const PERCENT_ENCODED_BYTES = /(%[0-9a-f]{2})+/gi;

/** Returns the URI of the image or document that the FILE value `filePath` names, if it is stored. */
export function findMediaUri(catalog: MediaCatalog, filePath: string): string | null {
  return catalog.get(filePath.trim()) ?? null;
}

export function hasImageExtension(path: string): boolean {
  return IMAGE_EXTENSION.test(path);
}

export function isRemotePath(filePath: string): boolean {
  return REMOTE_PATH.test(filePath);
}

export function getFileName(filePath: string): string {
  return splitPath(filePath).pop() ?? '';
}

/** Returns the percent-decoded segments of a path of any operating system, or of a file URL. */
export function splitPath(path: string): string[] {
  return decodePercentEncoding(path).split(PATH_SEPARATOR);
}

function decodePercentEncoding(path: string): string {
  try {
    return path.replace(PERCENT_ENCODED_BYTES, decodeURIComponent);
  } catch {
    return path;
  }
}
