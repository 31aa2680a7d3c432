/** An image that was extracted from an archive. */
export interface ArchiveImage {
  readonly entryPath: string;
  readonly uri: string;
}

interface CatalogImage {
  /** The normalised segments of the entry's path, starting with the file name. */
  readonly segments: readonly string[];
  readonly uri: string;
}

/** The images of an archive by normalised file name. It is empty for a plain GEDCOM file. */
export type ImageCatalog = ReadonlyMap<string, readonly CatalogImage[]>;

// SVG is left out because it can refer to remote resources.
const IMAGE_EXTENSION = /\.(jpe?g|jfif|png|gif|webp|bmp|tiff?|hei[cf]|avif)$/i;
const REMOTE_PATH = /^(?!file:)[a-z][a-z0-9+.-]+:\/\//i;
/** Starts with a separator, a drive letter or a scheme. */
const ABSOLUTE_PATH = /^([\\/~]|[a-z]+:)/i;
const PATH_SEPARATOR = /[\\/:]/;
const PERCENT_ENCODED_BYTES = /(%[0-9a-f]{2})+/gi;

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

export function createImageCatalog(images: readonly ArchiveImage[]): ImageCatalog {
  const catalog = new Map<string, CatalogImage[]>();
  for (const { entryPath, uri } of images) {
    const segments = splitPath(entryPath);
    const [fileName = ''] = segments;
    const namesakes = catalog.get(fileName) ?? [];
    namesakes.push({ segments, uri });
    catalog.set(fileName, namesakes);
  }
  return catalog;
}

/** Returns the URI of the image that the FILE value `filePath` names, or null without one. */
export function findImageUri(catalog: ImageCatalog, filePath: string): string | null {
  if (isRemotePath(filePath)) return null;
  return matchPath(catalog, filePath) ?? matchPath(catalog, decodePercentEncoding(filePath));
}

function matchPath(catalog: ImageCatalog, filePath: string): string | null {
  const segments = splitPath(filePath);
  const matches = (catalog.get(segments[0] ?? '') ?? []).map((image) => {
    const sharedCount = countSharedSegments(segments, image.segments);
    const isExact = sharedCount === Math.max(segments.length, image.segments.length);
    const isSuffix = sharedCount === Math.min(segments.length, image.segments.length);
    return { uri: image.uri, isSuffix, score: isExact ? sharedCount + 1 : sharedCount };
  });
  // The directories of an absolute path are those of another computer, so they may differ.
  const [best, runnerUp] = matches
    .filter(({ isSuffix }) => isSuffix || ABSOLUTE_PATH.test(filePath))
    .sort((first, second) => second.score - first.score);
  // An ambiguous match could show the wrong person.
  return best && best.score !== runnerUp?.score ? best.uri : null;
}

function countSharedSegments(first: readonly string[], second: readonly string[]): number {
  const differingIndex = first.findIndex((segment, index) => segment !== second[index]);
  return differingIndex === -1 ? first.length : differingIndex;
}

function splitPath(path: string): string[] {
  return path
    .normalize()
    .toLowerCase()
    .split(PATH_SEPARATOR)
    .filter((segment) => !['', '.', '..'].includes(segment))
    .reverse();
}

function decodePercentEncoding(path: string): string {
  try {
    return path.replace(PERCENT_ENCODED_BYTES, decodeURIComponent);
  } catch {
    return path;
  }
}
