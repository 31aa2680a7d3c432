import { findUniquePairs, indexByKeys, type PairingRule } from './findUniquePairs';
import { hasCommonUid, isConfirmedNamesake, listEvidenceKeys, type Identity } from './Identity';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const NAME_BATCH_SIZE = 100;
const UID_RULE: PairingRule<Identity> = { listKeys: ({ uids }) => uids, isMatch: hasCommonUid };

/**
 * Returns the target of each source that is certainly the same person: by UID, or else by a name
 * that `isConfirmedNamesake` confirms for exactly one person of each list.
 */
export function* matchIdentities<Source extends Identity, Target extends Identity>(
  sources: readonly Source[],
  targets: readonly Target[],
): ChunkedTask<Map<Source, Target>> {
  const matches = new Map<Source, Target>();
  const targetsMatchedByUid = new Set<Target>();

  const uidMatching = findUniquePairs(sources, targets, UID_RULE, (source, target) => {
    matches.set(source, target);
    targetsMatchedByUid.add(target);
  });
  yield* scaleProgress(uidMatching, 0, 0.2);

  function addNameMatch(source: Source, target: Target): void {
    if (!matches.has(source) && !targetsMatchedByUid.has(target)) matches.set(source, target);
  }

  // People who matched by UID stay in their groups, where they can make a namesake ambiguous.
  const sourcesByName = yield* scaleProgress(indexByKeys<Source>(sources, listNameKeys), 0.2, 0.3);
  const targetsByName = yield* scaleProgress(indexByKeys<Target>(targets, listNameKeys), 0.3, 0.4);
  const nameRule = createNameRule(matches.size > 0);
  let finishedNameCount = 0;
  for (const [nameKey, sourceGroup] of sourcesByName) {
    const progress = 0.4 + (0.6 * finishedNameCount++) / sourcesByName.size;
    if (finishedNameCount % NAME_BATCH_SIZE === 0) yield progress;
    const targetGroup = targetsByName.get(nameKey);
    if (!targetGroup || sourceGroup.every((source) => matches.has(source))) continue;
    const source = getOnlyItem(sourceGroup);
    const target = getOnlyItem(targetGroup);
    if (source && target) {
      // Most names are unique in both lists, so no namesake has to be ruled out.
      if (nameRule.isMatch(source, target)) addNameMatch(source, target);
    } else {
      const nameMatching = findUniquePairs(sourceGroup, targetGroup, nameRule, addNameMatch);
      yield* scaleProgress(nameMatching, progress, progress);
    }
  }
  return matches;
}

function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function listNameKeys({ nameKey }: Identity): string[] {
  return [nameKey];
}

/** Each program generates its own UIDs, so differing ones count only when the files share some. */
function createNameRule(doFilesShareUids: boolean): PairingRule<Identity> {
  function isMatch(first: Identity, second: Identity): boolean {
    const areUidsComparable = doFilesShareUids && first.uids.length > 0 && second.uids.length > 0;
    if (areUidsComparable && !hasCommonUid(first, second)) return false;
    return isConfirmedNamesake(first, second);
  }

  return { listKeys: listEvidenceKeys, isMatch, isIndistinguishable: isConfirmedNamesake };
}
