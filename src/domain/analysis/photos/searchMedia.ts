import { mediaIndex, type MediaItem } from './mediaIndex';
import type { MediaKind } from './readMediaLink';
import { memoize } from '../../memoize';
import type { FamilyTree } from '../../model/FamilyTree';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { filterByWords } from '../../text/filterByWords';
import { sourceIndex } from '../evidence/sourceIndex';
import type { ScopeMembers } from '../scope/ScopeMembers';

interface MediaQuery {
  /** Null selects both kinds. */
  readonly kind: MediaKind | null;
  /** Folded. */
  readonly words: readonly string[];
  readonly members: ScopeMembers;
}

export function* searchMedia(
  tree: FamilyTree,
  { kind, words, members }: MediaQuery,
): ChunkedTask<MediaItem[]> {
  const { items, keys } = yield* scaleProgress(mediaIndex.load(tree), 0, 0.6);
  const isInScope = yield* scaleProgress(createScopeTest(tree, members), 0.6, 0.9);
  const matches = yield* scaleProgress(filterByWords(items, keys, words), 0.9, 0.95);
  const isSelected = (item: MediaItem): boolean =>
    (kind === null || item.kind === kind) && isInScope(item);
  return yield* scaleProgress(filterInBatches(matches, isSelected), 0.95, 1);
}

/** The media of a source record are in the scope of everyone who cites that source. */
function* createScopeTest(
  tree: FamilyTree,
  members: ScopeMembers,
): ChunkedTask<(item: MediaItem) => boolean> {
  if (members.isEveryone) return () => true;
  const { entriesByXref } = yield* sourceIndex.load(tree);
  const isCitedInScope = memoize((sourceXref: string) =>
    (entriesByXref.get(sourceXref)?.uses ?? []).some(({ record }) => members.hasRecord(record)),
  );
  return ({ uses }) =>
    uses.some(({ record, sourceXref }) =>
      record ? members.hasRecord(record) : sourceXref !== null && isCitedInScope(sourceXref),
    );
}
