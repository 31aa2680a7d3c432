import { getWordKey, splitWords, type NameParts } from './nameWords';
import type { RedactionIndex } from './redactionIndex';
import { forEachRecord } from '../../gedcom/readRecord';
import { memoize } from '../../memoize';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { Family, Person } from '../../model/records';
import { getPartners } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { isPlaceholderName } from '../../text/isPlaceholderName';

/** The families on a path: 2 lead to a grandchild, and 3 to a great-grandchild or a cousin. */
const MAX_FAMILY_DISTANCE = 3;
/** More children or marriages mark a record that groups unrelated people, and cost quadratic time. */
const MAX_LINK_COUNT = 100;
const BATCH_SIZE = 20;

type FileRecord = Person | Family | SupportingRecord;

/** The given names that may mean a hidden person in the text of a record, as word keys. */
export type NearbyGivenNames = ReadonlyMap<FileRecord, ReadonlySet<string>>;

/** Covers `records` and the supporting records that they point to, directly or through others. */
export function* findNearbyGivenNames(
  tree: FamilyTree,
  records: readonly (Person | Family)[],
  index: RedactionIndex,
): ChunkedTask<NearbyGivenNames> {
  const namesByRecord = new Map<FileRecord, Set<string>>();
  const getFamilyNames = createFamilyLookup(index, MAX_FAMILY_DISTANCE);

  function addRecord(record: Person | Family): void {
    const names = new Set<string>();
    const families = record.kind === 'person' ? listFamilies(record) : [record];
    for (const family of families) addAll(names, getFamilyNames(family));
    if (names.size > 0) namesByRecord.set(record, names);
  }

  yield* scaleProgress(forEachInBatches(records, addRecord, BATCH_SIZE), 0, 0.5);
  if (tree.supportingRecordsByXref.size > 0) {
    yield* scaleProgress(copyAlongPointers(tree, namesByRecord), 0.5, 1);
  }
  return namesByRecord;
}

/** The lookup returns the given names of the hidden people within `distance` families. */
function createFamilyLookup(
  index: RedactionIndex,
  distance: number,
): (family: Family) => ReadonlySet<string> {
  const getCloserNames = distance > 1 ? createFamilyLookup(index, distance - 1) : null;
  return memoize((family) => {
    const names = new Set<string>();
    if (family.childLinks.length > MAX_LINK_COUNT) return names;
    const members = getPartners(family).concat(family.childLinks.map((link) => link.child));
    if (getCloserNames) {
      for (const other of new Set(members.flatMap(listFamilies)))
        addAll(names, getCloserNames(other));
    } else {
      for (const member of members) addAll(names, listHiddenGivenNames(index, member));
    }
    return names;
  });
}

function* copyAlongPointers(
  tree: FamilyTree,
  namesByRecord: Map<FileRecord, Set<string>>,
): ChunkedTask<void> {
  const changedRecords = new Set(namesByRecord.keys());

  function copyToTargets(node: GedNode, record: FileRecord): void {
    for (const child of node.children) copyToTargets(child, record);
    const target = node.pointer !== null && tree.supportingRecordsByXref.get(node.pointer);
    if (!target) return;
    const names = namesByRecord.get(target) ?? new Set<string>();
    const previousSize = names.size;
    addAll(names, namesByRecord.get(record) ?? []);
    namesByRecord.set(target, names);
    if (names.size > previousSize) changedRecords.add(target);
  }

  for (let progress = 0; changedRecords.size > 0; progress = 1) {
    const records = [...changedRecords];
    changedRecords.clear();
    yield* scaleProgress(forEachRecord(tree, records, copyToTargets), progress, 1);
  }
}

function listFamilies(person: Person): Family[] {
  if (person.familyAsChild.length + person.familyAsSpouse.length > MAX_LINK_COUNT) return [];
  return person.familyAsChild.map((link) => link.family).concat(person.familyAsSpouse);
}

function listHiddenGivenNames(
  { hiddenPeople, otherNames }: RedactionIndex,
  person: Person,
): string[] {
  if (!hiddenPeople.has(person)) return [];
  return [person, ...(otherNames.get(person) ?? [])].flatMap(listGivenNames);
}

/** Omits a last initial, and a lower-case particle such as that of "Ann of Kent". */
function listGivenNames(name: NameParts): string[] {
  if (isPlaceholderName(name)) return [];
  const writtenWords = name.givenName
    .split(' ')
    .filter((word, index) => index === 0 || !isLowerCase(word));
  return splitWords(writtenWords.join(' '))
    .map(getWordKey)
    .filter((key) => !key.endsWith(' '));
}

function isLowerCase(word: string): boolean {
  return word === word.toLowerCase() && word !== word.toUpperCase();
}

function addAll(names: Set<string>, addedNames: Iterable<string>): void {
  for (const name of addedNames) names.add(name);
}
