import { getHiddenPeopleIndex, type HiddenPeople } from './hiddenPeopleIndex';
import { NameSet } from './NameSet';
import { getNameParts, type NameParts } from './nameWords';
import { findRestrictedRecords } from './restrictions';
import { readRecord, readRecordText } from '../../gedcom/readRecord';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { getPartners } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';
import { readNames } from '../evidence/readNames';

const POINTER = /@[^@\n]+@/g;
const BATCH_SIZE = 50;
/** Reading a record may decode a chunk. */
const RECORD_BATCH_SIZE = 8;

/** Where a file may say something about a hidden person, outside that person's own record. */
export interface RedactionIndex {
  readonly hiddenPeople: HiddenPeople;
  readonly hiddenNames: NameSet;
  /** The further names and nicknames of the hidden people who have any. */
  readonly otherNames: ReadonlyMap<Person, readonly NameParts[]>;
  /** Hidden people, their parents, spouses, siblings and children, and those people's families. */
  readonly closeRecords: ReadonlySet<Person | Family>;
  /** The supporting records that one of `closeRecords` points to. */
  readonly closeSupportingRecords: ReadonlySet<SupportingRecord>;
  readonly restrictedSupportingRecords: ReadonlySet<SupportingRecord>;
}

/** Covers the whole file, because a person outside the exported branch can be named inside it. */
export const getRedactionIndex = defineKeyedTreeIndex(buildRedactionIndex);

function* buildRedactionIndex(tree: FamilyTree, currentYear: number): ChunkedTask<RedactionIndex> {
  const hiddenPeople = yield* scaleProgress(getHiddenPeopleIndex(currentYear).load(tree), 0, 0.6);
  const { hiddenNames, otherNames } = yield* scaleProgress(
    collectNames(tree, hiddenPeople),
    0.6,
    0.7,
  );
  const closeRecords = yield* scaleProgress(findCloseRecords(tree, hiddenPeople), 0.7, 0.75);
  const pointerScan = findPointerTargets(tree, closeRecords);
  const closeSupportingRecords = yield* scaleProgress(pointerScan, 0.75, 0.95);
  const restrictionScan = findRestrictedRecords(tree, [...tree.supportingRecordsByXref.values()]);
  const restrictedSupportingRecords = yield* scaleProgress(restrictionScan, 0.95, 1);
  return {
    hiddenPeople,
    hiddenNames,
    otherNames,
    closeRecords,
    closeSupportingRecords,
    restrictedSupportingRecords,
  };
}

function* collectNames(
  tree: FamilyTree,
  hiddenPeople: HiddenPeople,
): ChunkedTask<Pick<RedactionIndex, 'hiddenNames' | 'otherNames'>> {
  const hiddenNames = new NameSet();
  const otherNames = new Map<Person, NameParts[]>();
  function addNames(person: Person): void {
    if (!hiddenPeople.has(person)) return;
    const names = readNames(readRecord(tree, person)).filter(({ kind }) => kind !== 'primary');
    if (names.length > 0) otherNames.set(person, names.map(getNameParts));
    hiddenNames.addPerson(person, otherNames.get(person));
  }
  yield* forEachInBatches(tree.people, addNames, RECORD_BATCH_SIZE);
  return { hiddenNames, otherNames };
}

function* findCloseRecords(
  tree: FamilyTree,
  hiddenPeople: HiddenPeople,
): ChunkedTask<Set<Person | Family>> {
  const closeRecords = new Set<Person | Family>();
  const expandedFamilies = new Set<Family>();

  function addPerson(person: Person): void {
    if (closeRecords.has(person)) return;
    closeRecords.add(person);
    for (const family of person.familyAsSpouse) closeRecords.add(family);
  }

  function addFamilyMembers(family: Family): void {
    if (expandedFamilies.has(family)) return;
    expandedFamilies.add(family);
    closeRecords.add(family);
    getPartners(family).forEach(addPerson);
    for (const { child } of family.childLinks) addPerson(child);
  }

  function addRelatives(person: Person): void {
    if (!hiddenPeople.has(person)) return;
    addPerson(person);
    person.familyAsSpouse.forEach(addFamilyMembers);
    for (const { family } of person.familyAsChild) {
      addFamilyMembers(family);
      // The parents' other families hold the half-siblings.
      for (const parent of getPartners(family)) parent.familyAsSpouse.forEach(addFamilyMembers);
    }
  }

  yield* forEachInBatches(tree.people, addRelatives, BATCH_SIZE);
  return closeRecords;
}

function* findPointerTargets(
  tree: FamilyTree,
  records: ReadonlySet<Person | Family>,
): ChunkedTask<Set<SupportingRecord>> {
  const targets = new Set<SupportingRecord>();
  if (tree.supportingRecordsByXref.size === 0) return targets;

  function addTargets(record: Person | Family): void {
    if (!records.has(record)) return;
    for (const xref of readRecordText(tree, record).match(POINTER) ?? []) {
      const target = tree.supportingRecordsByXref.get(xref);
      if (target) targets.add(target);
    }
  }
  yield* scaleProgress(forEachInBatches(tree.people, addTargets, RECORD_BATCH_SIZE), 0, 0.8);
  yield* scaleProgress(forEachInBatches(tree.families, addTargets, RECORD_BATCH_SIZE), 0.8, 1);
  return targets;
}
