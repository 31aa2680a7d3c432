import { collectHiddenNames, type HiddenNames } from './collectHiddenNames';
import { getHiddenPeopleIndex, type HiddenPeople } from './hiddenPeopleIndex';
import { findRestrictedRecords } from './restrictions';
import { readRecordText } from '../../gedcom/readRecord';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { getPartners } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineKeyedTreeIndex } from '../../task/TreeIndex';

const POINTER = /@[^@\n]+@/g;
const BATCH_SIZE = 50;
/** Reading a record may decode a chunk. */
const RECORD_BATCH_SIZE = 8;

/** The records that may disclose data about a hidden person, outside that person's own record. */
export interface RedactionIndex extends HiddenNames {
  readonly hiddenPeople: HiddenPeople;
  /** Hidden people, their parents, spouses, siblings and children, and those people's families. */
  readonly closeRecords: ReadonlySet<Person | Family>;
  /** The supporting records that one of `closeRecords` points to. */
  readonly closeSupportingRecords: ReadonlySet<SupportingRecord>;
  readonly restrictedSupportingRecords: ReadonlySet<SupportingRecord>;
}

/** Covers the whole file, because a person outside the exported branch can be named inside it. */
export const getRedactionIndex = defineKeyedTreeIndex(buildRedactionIndex);

function* buildRedactionIndex(tree: FamilyTree, currentYear: number): ChunkedTask<RedactionIndex> {
  const hiddenPeople = yield* scaleProgress(getHiddenPeopleIndex(currentYear).load(tree), 0, 0.35);
  const names = yield* scaleProgress(collectHiddenNames(tree, hiddenPeople), 0.35, 0.55);
  const closeRecords = yield* scaleProgress(findCloseRecords(tree, hiddenPeople), 0.55, 0.65);
  const pointerScan = findPointerTargets(tree, closeRecords);
  const closeSupportingRecords = yield* scaleProgress(pointerScan, 0.65, 0.95);
  const restrictionScan = findRestrictedRecords(tree, [...tree.supportingRecordsByXref.values()]);
  const restrictedSupportingRecords = yield* scaleProgress(restrictionScan, 0.95, 1);
  return {
    ...names,
    hiddenPeople,
    closeRecords,
    closeSupportingRecords,
    restrictedSupportingRecords,
  };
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
