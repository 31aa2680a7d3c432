import { isRemotePath, type MediaCatalog } from '@/domain/analysis/photos/mediaCatalog';

import { forEachAsync } from './forEachAsync';
import { loadReferences, matchReferences, type MediaContext } from './MediaContext';
import {
  filterStoredItems,
  getItemPath,
  readUnfinishedImport,
  type ManifestItem,
} from './mediaManifest';
import type { MediaSummary } from './MediaState';

/** Of two stored files for one reference, the later one in `manifest` wins. */
export async function loadCatalog(
  context: MediaContext,
  manifest: readonly ManifestItem[],
): Promise<MediaCatalog> {
  const { files, signal } = context;
  const storedItems = await filterStoredItems(files, manifest);
  const unmatchedItems = storedItems.filter(({ references }) => !references);
  const matches = await matchReferences(
    context,
    unmatchedItems.map((item) => ({ item, paths: [item.entryPath] })),
  );
  const matchedItems = [...matches].map(([{ item }, references]) => ({ ...item, references }));

  const catalog = new Map<string, string>();
  await forEachAsync([...matchedItems, ...storedItems], signal, async (item) => {
    for (const reference of item.references ?? [])
      catalog.set(reference, await files.getFileUri(getItemPath(item)));
  });
  return catalog;
}

export async function summarizeMedia(
  context: MediaContext,
  manifest: readonly ManifestItem[],
  catalog: MediaCatalog,
): Promise<MediaSummary> {
  const references = await loadReferences(context);
  const localPaths = references.filter((reference) => !isRemotePath(reference));
  const missingPaths = localPaths.filter((path) => !catalog.has(path));
  const isUnfinished = (await readUnfinishedImport(context.files, context.fileHash)) !== null;
  const plannedPaths = new Set(manifest.flatMap((item) => item.references ?? []));
  const plannedCount = missingPaths.filter((path) => plannedPaths.has(path)).length;
  return {
    localCount: localPaths.length,
    matchedCount: localPaths.length - missingPaths.length,
    missingPaths,
    remoteCount: references.length - localPaths.length,
    // An import that was interrupted before it had matched its files may have any missing one.
    unfinishedCount: isUnfinished ? plannedCount || missingPaths.length : 0,
  };
}
