import { findUniquePairs, type PairingRule } from './findUniquePairs';
import { hasCommonUid, isConfirmedNamesake, listEvidenceKeys, type Identity } from './Identity';
import type { IdentityIndex, OwnedIdentity } from './identityIndex';
import type { OwnedUids } from './readUids';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const NAME_BATCH_SIZE = 50;
const IDENTITY_BATCH_SIZE = 100;
const UID_RULE: PairingRule<OwnedUids<unknown>> = {
  listKeys: ({ uids }) => uids,
  isMatch: hasCommonUid,
};

/**
 * Returns the target of each source that is certainly the same person: by UID, or else by a name
 * that `isConfirmedNamesake` confirms for exactly one person of each side.
 */
export function* matchIdentities<Source extends object>(
  sources: IdentityIndex<Source>,
  targets: IdentityIndex<Person>,
): ChunkedTask<Map<Source, Person>> {
  const matches = new Map<Source, Person>();
  const targetsMatchedByUid = new Set<Person>();

  function addUidMatch(source: OwnedUids<Source>, target: OwnedUids<Person>): void {
    matches.set(source.owner, target.owner);
    targetsMatchedByUid.add(target.owner);
  }

  const uidMatching = findUniquePairs(
    sources.uidEntries,
    targets.uidEntries,
    UID_RULE,
    addUidMatch,
  );
  yield* scaleProgress(uidMatching, 0, 0.2);

  function addNameMatch(source: OwnedIdentity<Source>, target: OwnedIdentity<Person>): void {
    if (matches.has(source.owner) || targetsMatchedByUid.has(target.owner)) return;
    matches.set(source.owner, target.owner);
  }

  // People who matched by UID stay in their groups, where they can make a namesake ambiguous.
  const nameRule = createNameRule(matches.size > 0);
  let finishedNameCount = 0;
  for (const [nameKey, sourceGroup] of sources.ownersByNameKey) {
    const progress = 0.2 + (0.8 * finishedNameCount++) / sources.ownersByNameKey.size;
    if (finishedNameCount % NAME_BATCH_SIZE === 0) yield progress;
    const targetGroup = targets.ownersByNameKey.get(nameKey);
    if (!targetGroup || sourceGroup.every((source) => matches.has(source))) continue;
    const onlySource = getOnlyItem(sourceGroup);
    const onlyTarget = getOnlyItem(targetGroup);
    if (onlySource && onlyTarget) {
      // Most names are unique on both sides. Skipping `findUniquePairs` for them halves the time.
      const source = sources.getIdentity(onlySource);
      const target = targets.getIdentity(onlyTarget);
      if (nameRule.isMatch(source, target)) addNameMatch(source, target);
    } else {
      yield* scaleProgress(matchNamesakes(sourceGroup, targetGroup), progress, progress);
    }
  }
  return matches;

  function* matchNamesakes(
    sourceGroup: readonly Source[],
    targetGroup: readonly Person[],
  ): ChunkedTask<void> {
    const sourceIdentities = yield* listIdentities(sources, sourceGroup);
    const targetIdentities = yield* listIdentities(targets, targetGroup);
    yield* findUniquePairs(sourceIdentities, targetIdentities, nameRule, addNameMatch);
  }
}

function* listIdentities<Owner>(
  { getIdentity }: IdentityIndex<Owner>,
  owners: readonly Owner[],
): ChunkedTask<OwnedIdentity<Owner>[]> {
  const identities: OwnedIdentity<Owner>[] = [];
  yield* forEachInBatches(
    owners,
    (owner) => identities.push(getIdentity(owner)),
    IDENTITY_BATCH_SIZE,
  );
  return identities;
}

function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

/** Each program generates its own UIDs, so differing ones count only when the files share some. */
function createNameRule(haveCommonUids: boolean): PairingRule<Identity> {
  function isMatch(first: Identity, second: Identity): boolean {
    const areUidsComparable = haveCommonUids && first.uids.length > 0 && second.uids.length > 0;
    if (areUidsComparable && !hasCommonUid(first, second)) return false;
    return isConfirmedNamesake(first, second);
  }

  return { listKeys: listEvidenceKeys, isMatch, isIndistinguishable: isConfirmedNamesake };
}
