import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

interface ArchiveImage {
  readonly entryPath: string;
  readonly uri: string;
}

interface SuffixMatches {
  /** The images whose entry path ends with the suffix. */
  readonly uris: string[];
  /** Those of them whose entry path is the suffix. */
  readonly exactUris: string[];
}

/** The images of an archive, by each suffix of their paths. It is empty for a plain file. */
export type ImageCatalog = ReadonlyMap<string, SuffixMatches>;

// SVG is left out because it can refer to remote resources.
const IMAGE_EXTENSION = /\.(jpe?g|jfif|png|gif|webp|bmp|tiff?|hei[cf]|avif)$/i;
const REMOTE_PATH = /^(?!file:)[a-z][a-z0-9+.-]+:\/\//i;
/** Starts with a separator, a home directory, a drive letter or a scheme. */
const ABSOLUTE_PATH = /^([\\/~]|[a-z]+:)/i;
const PATH_SEPARATOR = /[\\/:]/;
const PERCENT_ENCODED_BYTES = /(%[0-9a-f]{2})+/gi;
const IGNORED_SEGMENTS = ['', '.', '..'];
const MAX_SUFFIX_SEGMENT_COUNT = 8;
const IMAGE_BATCH_SIZE = 100;

/** Returns the lower-case extension with its dot, or null when `path` does not name an image. */
export function getImageExtension(path: string): string | null {
  return IMAGE_EXTENSION.exec(path)?.[0].toLowerCase() ?? null;
}

export function isRemotePath(filePath: string): boolean {
  return REMOTE_PATH.test(filePath);
}

export function getFileName(filePath: string): string {
  return decodePercentEncoding(filePath.split(PATH_SEPARATOR).pop() ?? '');
}

export function* buildImageCatalog(images: readonly ArchiveImage[]): ChunkedTask<ImageCatalog> {
  const catalog = new Map<string, SuffixMatches>();

  function addImage({ entryPath, uri }: ArchiveImage): void {
    listPathSuffixes(entryPath).forEach((suffix, index) => {
      const matches = catalog.get(suffix) ?? { uris: [], exactUris: [] };
      matches.uris.push(uri);
      if (index === 0) matches.exactUris.push(uri);
      catalog.set(suffix, matches);
    });
  }

  yield* forEachInBatches(images, addImage, IMAGE_BATCH_SIZE);
  return catalog;
}

/** Returns the URI of the image that the FILE value `filePath` names, or null without one. */
export function findImageUri(catalog: ImageCatalog, filePath: string): string | null {
  if (isRemotePath(filePath)) return null;
  const literalUris = listMatchingUris(catalog, filePath);
  const uris =
    literalUris.length > 0
      ? literalUris
      : listMatchingUris(catalog, decodePercentEncoding(filePath));
  // An ambiguous match could show the wrong person.
  return uris.length > 1 ? null : (uris[0] ?? null);
}

function listMatchingUris(catalog: ImageCatalog, filePath: string): readonly string[] {
  for (const [index, suffix] of listPathSuffixes(filePath).entries()) {
    const matches = catalog.get(suffix);
    if (!matches) continue;
    if (matches.exactUris.length > 0) return matches.exactUris;
    // The directories of an absolute path are those of another computer, so they may differ.
    return index === 0 || ABSOLUTE_PATH.test(filePath) ? matches.uris : [];
  }
  return [];
}

/** Returns `["media/ada.jpg", "ada.jpg"]` for `Media\Ada.jpg`. */
function listPathSuffixes(path: string): string[] {
  const segments = path
    .normalize()
    .toLowerCase()
    .split(PATH_SEPARATOR)
    .filter((segment) => !IGNORED_SEGMENTS.includes(segment))
    .slice(-MAX_SUFFIX_SEGMENT_COUNT);
  return segments.map((_segment, index) => segments.slice(index).join('/'));
}

function decodePercentEncoding(path: string): string {
  try {
    return path.replace(PERCENT_ENCODED_BYTES, decodeURIComponent);
  } catch {
    return path;
  }
}
