import { str as computeCrc32 } from 'crc-32';

import { countEqualSegments } from '@/domain/analysis/photos/matchMediaPaths';
import { getFileName } from '@/domain/analysis/photos/mediaCatalog';
import type { FileService } from '@/services/FileService';

import { forEachAsync } from './forEachAsync';
import { matchReferences, type MediaContext } from './MediaContext';
import { listMediaFileNames, type ManifestItem } from './mediaManifest';
import type { SourceFile, SourceFileIdentity, SourceListing } from './MediaSource';
import { listCopyHashes } from '../fileImport/importedCopies';

const SAFE_EXTENSION = /\.[a-z0-9]{1,8}$/;

export interface PlannedFile {
  readonly source: SourceFile;
  readonly item: ManifestItem;
  readonly byteCount: number;
  /** Whether this or another tree already has the file. */
  readonly isStored: boolean;
}

/**
 * Lists the files that the tree refers to, with where each is or will be stored. A file replaces
 * one of `storedItems` only if its path fits the reference at least as well.
 */
export async function planImport(
  context: MediaContext,
  listing: SourceListing,
  storedItems: readonly ManifestItem[],
): Promise<PlannedFile[]> {
  const matches = await matchReferences(context, listing.files, listing.baseDirectory);
  const ownersByFileName = await listStoredFiles(context.files);
  const storedPathsByReference = new Map(
    storedItems.flatMap(({ entryPath, references = [] }) =>
      references.map((reference) => [reference, entryPath] as const),
    ),
  );
  const plan: PlannedFile[] = [];
  await forEachAsync(matches, context.signal, async ([source, matchedReferences]) => {
    const references = matchedReferences.filter((reference) =>
      canReplace(source, reference, storedPathsByReference.get(reference)),
    );
    if (references.length === 0) return;
    const identity = await source.getIdentity();
    const fileName = createFileName(source.path, identity);
    const ownerHash = ownersByFileName.get(fileName) ?? context.fileHash;
    const item = { entryPath: source.path, fileName, ownerHash, references };
    const { byteCount } = identity;
    plan.push({ source, item, byteCount, isStored: ownersByFileName.has(fileName) });
  });
  return plan;
}

function canReplace(
  { paths }: SourceFile,
  reference: string,
  storedPath: string | undefined,
): boolean {
  if (storedPath === undefined) return true;
  const storedSegmentCount = countEqualSegments(reference, storedPath);
  return paths.some((path) => countEqualSegments(reference, path) >= storedSegmentCount);
}

/** Needs no read of the content, so a repeated import finds what is stored at once. */
function createFileName(path: string, { byteCount, version }: SourceFileIdentity): string {
  const sourceName = getFileName(path).toLowerCase();
  const nameChecksum = (computeCrc32(sourceName) >>> 0).toString(16);
  return `${nameChecksum}-${byteCount}-${version}${SAFE_EXTENSION.exec(sourceName)?.[0] ?? ''}`;
}

async function listStoredFiles(files: FileService): Promise<Map<string, string>> {
  const ownersByFileName = new Map<string, string>();
  for (const ownerHash of await listCopyHashes(files)) {
    for (const fileName of await listMediaFileNames(files, ownerHash))
      ownersByFileName.set(fileName, ownerHash);
  }
  return ownersByFileName;
}
