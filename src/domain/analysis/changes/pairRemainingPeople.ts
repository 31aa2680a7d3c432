import type { Version, Versions } from './Version';
import { appendToGroup } from '../../appendToGroup';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { createSignature } from '../matching/createSignature';
import { hasRelatedName } from '../matching/findBestCandidates';
import { listCloseRelatives } from '../matching/Identity';
import { addLink, type Linkage, type LinkRule } from '../matching/Linkage';
import { linkPeople } from '../matching/linkPeople';
import type { MatchSide } from '../matching/MatchSide';
import { SAME_TREE_RULE } from '../matching/matchTrees';
import { areUidsDisjoint, getUniqueUids } from '../matching/uidIndex';
import { SAME_DAY_POINTS } from '../matching/weighDates';
import type { Evidence } from '../matching/weighEvidence';

const SIGNATURE_BATCH_SIZE = 50;

const EDIT_RULE: LinkRule = {
  ...SAME_TREE_RULE,
  isEligible: isProbableEdit,
  requiresCertainty: false,
};

/**
 * Extends the certain matches with probable ones, so that an unedited or corrected person is not
 * reported as removed and added. These pairs only describe changes; no note follows them.
 */
export function* pairRemainingPeople(linkage: Linkage, versions: Versions): ChunkedTask<void> {
  yield* scaleProgress(linkPeople(linkage, EDIT_RULE), 0, 0.4);
  yield* scaleProgress(pairIdenticalPeople(linkage, versions), 0.4, 0.8);
  yield* scaleProgress(linkPeople(linkage, EDIT_RULE), 0.8, 1);
}

function isProbableEdit(evidence: Evidence): boolean {
  const { points, datePoints, factConflictCount, hasRelativeConflict } = evidence;
  const isConsistent = factConflictCount === 0 && !hasRelativeConflict;
  if (!hasRelatedName(evidence)) {
    // Siblings share their parents and twins a year, so a new name needs more.
    const isConfirmed =
      datePoints >= SAME_DAY_POINTS ||
      evidence.hasSameGivenName ||
      (evidence.ownFamilyCount > 0 && (datePoints > 0 || evidence.hasPlaceholderName));
    return isConsistent && isConfirmed;
  }
  if (points === 0) return isConsistent && evidence.nameAgreement !== 'variant';
  const isOnlySibling = datePoints === 0 && evidence.ownFamilyCount === 0;
  if (evidence.nameAgreement === 'variant' && isOnlySibling) return isConsistent;
  return factConflictCount <= (isOnlySibling ? 1 : 2);
}

/** Pairs records that nothing tells apart in file order, and then their relatives. */
function* pairIdenticalPeople(
  linkage: Linkage,
  { previous, current }: Versions,
): ChunkedTask<void> {
  const { source, target } = linkage;
  const sources = yield* scaleProgress(listUnmatchedPeople(source), 0, 0.1);
  const targets = yield* scaleProgress(listUnmatchedPeople(target), 0.1, 0.2);
  const targetsByKey = new Map<string, Person[]>();
  const grouping = forEachInBatches(
    targets.reverse(),
    (person) => appendToGroup(targetsByKey, createKey(person, current), person),
    SIGNATURE_BATCH_SIZE,
  );
  yield* scaleProgress(grouping, 0.2, 0.5);

  for (const [index, person] of sources.entries()) {
    const progress = 0.5 + (0.5 * index) / sources.length;
    yield progress;
    if (source.getCounterpart(person)) continue;
    const counterpart = takeCounterpart(
      linkage,
      person,
      targetsByKey.get(createKey(person, previous)),
    );
    if (!counterpart) continue;
    addLink(linkage, person, counterpart);
    const linking = linkPeople(linkage, EDIT_RULE, listCloseRelatives(person));
    yield* scaleProgress(linking, progress, progress);
  }
}

function createKey(person: Person, { details }: Version): string {
  const otherFacts = [
    details.otherNames.get(person),
    details.addresses.get(person),
    person.events.flatMap((event) => details.events.get(event) ?? []),
  ];
  return createSignature(person) + JSON.stringify(otherFacts);
}

/** `candidates` are in reverse file order. The result has the same matched relatives. */
function takeCounterpart(
  { source, target, sharesUids }: Linkage,
  person: Person,
  candidates: Person[] = [],
): Person | undefined {
  const uids = sharesUids ? getUniqueUids(source.uids, person) : [];
  const matchedRelatives = listCloseRelatives(person).flatMap(
    (relative) => source.getCounterpart(relative) ?? [],
  );
  for (let index = candidates.length - 1; index >= 0; index--) {
    const candidate = candidates[index];
    if (!candidate || target.getCounterpart(candidate)) continue;
    if (areUidsDisjoint(uids, getUniqueUids(target.uids, candidate))) continue;
    const relatives = new Set(listCloseRelatives(candidate));
    if (matchedRelatives.every((relative) => relatives.has(relative))) {
      return candidates.splice(index, 1)[0];
    }
  }
  return undefined;
}

function listUnmatchedPeople(side: MatchSide): ChunkedTask<Person[]> {
  return filterInBatches(side.tree.people, (person) => !side.getCounterpart(person));
}
