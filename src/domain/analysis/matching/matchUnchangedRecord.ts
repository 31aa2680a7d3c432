import { str as computeCrc32 } from 'crc-32';

import { createSignature } from './createSignature';
import { getNamesakes, type NamesakeIndex } from './namesakeIndex';
import type { UnchangedRecord } from './PersonFingerprint';
import { haveSameNames } from './sameTree';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';

/** Bounds the time of one call. */
const MAX_NAMESAKE_COUNT = 200;
const SAMPLE_SIZE = 10;

/** Returns null when a namesake has the same record, or when there are too many to tell. */
export function describeUnchangedRecord(
  tree: FamilyTree,
  index: NamesakeIndex,
  person: Person,
): UnchangedRecord | null {
  const namesakes = getNamesakes(index, index.nameKeys[person.index]);
  if (namesakes.length > MAX_NAMESAKE_COUNT) return null;
  const checksum = computeChecksum(person);
  const checksums = namesakes.map(computeChecksum);
  if (checksums.indexOf(checksum) !== checksums.lastIndexOf(checksum)) return null;
  const interval = Math.max(1, Math.floor(tree.people.length / SAMPLE_SIZE));
  const sampledKeys = Array.from({ length: SAMPLE_SIZE }, (_, n) => index.nameKeys[n * interval]);
  return {
    checksum,
    namesakesChecksum: addChecksums(checksums),
    personCount: tree.people.length,
    sampledNameKeys: [...new Set(sampledKeys)].filter((nameKey) => nameKey !== undefined),
  };
}

/** Returns the one of `namesakes` whose record is unchanged, if `tree` is the same tree. */
export function matchUnchangedRecord(
  { checksum, namesakesChecksum, personCount, sampledNameKeys }: UnchangedRecord,
  tree: FamilyTree,
  index: NamesakeIndex,
  namesakes: readonly Person[],
): Person | null {
  const nameCount = sampledNameKeys.filter((key) => index.peopleByNameKey.has(key)).length;
  const isSameTree = haveSameNames(
    { nameCount, personCount: (personCount * nameCount) / sampledNameKeys.length },
    [personCount, tree.people.length],
  );
  if (!isSameTree || namesakes.length > MAX_NAMESAKE_COUNT) return null;
  const checksums = namesakes.map(computeChecksum);
  // Once any namesake changes, a record may look unchanged because an edit made it like another.
  if (addChecksums(checksums) !== namesakesChecksum) return null;
  return namesakes[checksums.indexOf(checksum)] ?? null;
}

function addChecksums(checksums: readonly number[]): number {
  return checksums.reduce((sum, checksum) => sum + checksum, 0);
}

function computeChecksum(person: Person): number {
  return computeCrc32(createSignature(person));
}
