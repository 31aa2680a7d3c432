import type { RecentFile } from '@/storage/schemas';

import { matchReferences, type MediaContext } from './MediaContext';
import { filterStoredItems, readManifest, type ManifestItem } from './mediaManifest';
import type { EarlierExport } from './MediaState';

/** An unrelated tree shares a few file names by chance. */
const MIN_MATCHED_RATIO = 0.5;

export interface EarlierMedia {
  readonly earlierExport: EarlierExport;
  /** What the open tree's manifest needs in order to share the files. */
  readonly items: readonly ManifestItem[];
}

/** Returns the tree among `recentFiles` that has the most of `missingPaths`; the first wins a tie. */
export async function findEarlierMedia(
  context: MediaContext,
  missingPaths: readonly string[],
  recentFiles: readonly RecentFile[],
): Promise<EarlierMedia | null> {
  if (missingPaths.length === 0) return null;
  const { files } = context;
  const missingPathSet = new Set(missingPaths);
  let best: EarlierMedia | null = null;

  for (const { contentHash: fileHash, fileName } of recentFiles) {
    if (fileHash === context.fileHash) continue;
    const storedItems = await filterStoredItems(files, await readManifest(files, fileHash));
    const matches = await matchReferences(
      context,
      storedItems.map((item) => ({ item, paths: item.references ?? [item.entryPath] })),
    );
    const items = [...matches]
      .map(([{ item }, paths]) => ({
        ...item,
        references: paths.filter((path) => missingPathSet.has(path)),
      }))
      .filter(({ references }) => references.length > 0);
    const matchedCount = items.reduce((total, { references }) => total + references.length, 0);
    const isRelated =
      matchedCount >= MIN_MATCHED_RATIO * Math.min(missingPaths.length, storedItems.length);
    if (isRelated && matchedCount > (best?.earlierExport.matchedCount ?? 0))
      best = { earlierExport: { fileHash, fileName, matchedCount }, items };
  }
  return best;
}
