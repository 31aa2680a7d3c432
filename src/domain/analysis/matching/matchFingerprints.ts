import { createComparableProfile } from './createComparableProfile';
import type { Profile } from './Identity';
import { matchByFacts } from './matchByFacts';
import { createMatchSide, type MatchSide } from './MatchSide';
import { matchUnchangedRecord } from './matchUnchangedRecord';
import { createNameKey, getNamesakes } from './namesakeIndex';
import type { PersonFingerprint } from './PersonFingerprint';
import { restoreProfile } from './restoreProfile';
import { areUidsDisjoint, findUidOwner, getUniqueUids } from './uidIndex';
import { hasCommonDay } from './weighDates';
import { weighEvidence } from './weighEvidence';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const BATCH_SIZE = 2;

/**
 * Returns the person of `tree` whom each fingerprint certainly describes, under the fingerprint's
 * key. Each is matched on its own, so the fingerprints of one person from two files both match.
 */
export function* matchFingerprints(
  fingerprintsByKey: ReadonlyMap<string, PersonFingerprint>,
  tree: FamilyTree,
): ChunkedTask<Map<string, Person>> {
  const side = yield* scaleProgress(createMatchSide(tree), 0, 0.6);
  const peopleByKey = new Map<string, Person>();
  function addMatch([key, fingerprint]: [string, PersonFingerprint]): void {
    const person = findPerson(fingerprint, side);
    if (person) peopleByKey.set(key, person);
  }
  yield* scaleProgress(forEachInBatches([...fingerprintsByKey], addMatch, BATCH_SIZE), 0.6, 1);
  return peopleByKey;
}

function findPerson(fingerprint: PersonFingerprint, side: MatchSide): Person | null {
  const uidOwner = findUidOwner(side.uids, fingerprint.uids);
  if (!uidOwner) return findWithoutUid(fingerprint, side);

  // The stored UID may have belonged to two people, of whom `uidOwner` is the other.
  const differences = compareWithUidOwner(restoreProfile(fingerprint), uidOwner);
  if (differences === 'none') return uidOwner;
  if (differences === 'contradiction') return null;
  return (findWithoutUid(fingerprint, side) ?? uidOwner) === uidOwner ? uidOwner : null;
}

/** One difference is taken for a correction, and more for another person. */
function compareWithUidOwner(
  profile: Profile,
  owner: Person,
): 'none' | 'correction' | 'contradiction' {
  const other = createComparableProfile(owner, profile);
  const evidence = weighEvidence(profile, other);
  const isRenamed = evidence.nameAgreement === 'different' && !evidence.hasPlaceholderName;
  const differenceCount =
    evidence.factConflictCount + Number(isRenamed) + Number(evidence.hasRelativeConflict);
  if (differenceCount === 0) return evidence.nameAgreement === 'variant' ? 'correction' : 'none';
  // Undated siblings also differ only in name, so common parents do not confirm a new name.
  const isConfirmed =
    !isRenamed ||
    evidence.ownFamilyCount > 0 ||
    hasCommonDay(profile.identity.bounds, other.identity.bounds);
  return differenceCount === 1 && isConfirmed ? 'correction' : 'contradiction';
}

function findWithoutUid(fingerprint: PersonFingerprint, side: MatchSide): Person | null {
  const { uids, relativeUid = '', unchangedRecord } = fingerprint;
  const namesakes = getNamesakes(side.namesakes, createNameKey(fingerprint));
  if (namesakes.length === 0) return null;
  const person =
    matchByFacts(fingerprint, namesakes) ??
    (unchangedRecord &&
      matchUnchangedRecord(unchangedRecord, side.tree, side.namesakes, namesakes));
  if (!person) return null;
  const keepsUids = side.uids.peopleByUid.has(relativeUid);
  return keepsUids && areUidsDisjoint(uids, getUniqueUids(side.uids, person)) ? null : person;
}
