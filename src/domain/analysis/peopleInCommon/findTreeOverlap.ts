import { FINDING_KINDS, type Finding } from './Finding';
import { findNewEvents } from './findNewEvents';
import { findNewRelatives } from './findNewRelatives';
import { findSharedPlaces, findSharedSurnames, type SharedName } from './findSharedNames';
import { appendToGroup } from '../../appendToGroup';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { describePerson, type PersonDescription } from '../comparison/describePerson';
import type { Linkage } from '../matching/Linkage';
import { nameOrderIndex } from '../surnames/surnameIndex';

const BATCH_SIZE = 20;

export interface PersonInCommon {
  readonly person: Person;
  readonly theirs: PersonDescription;
}

export interface TreeOverlap {
  /** In name order. */
  readonly people: readonly PersonInCommon[];
  /** In the order of `FINDING_KINDS`, then in name order. */
  readonly findings: readonly Finding[];
  readonly surnames: readonly SharedName[];
  readonly places: readonly SharedName[];
}

/** The target of `linkage` is the open tree. */
export function* findTreeOverlap(linkage: Linkage): ChunkedTask<TreeOverlap> {
  const { source, target } = linkage;
  const nameOrder = yield* scaleProgress(nameOrderIndex.load(target.tree), 0, 0.1);
  const people: PersonInCommon[] = [];
  const findingsByKind = new Map<Finding['kind'], Finding[]>();
  const listedChildren = new Set<Person>();

  function addIfCommon(person: Person): void {
    const theirs = target.getCounterpart(person);
    if (!theirs) return;
    people.push({ person, theirs: describePerson(theirs) });
    const findings = [
      ...findNewRelatives(theirs, person, linkage, listedChildren),
      ...findNewEvents(theirs, person, linkage),
    ];
    for (const finding of findings) appendToGroup(findingsByKind, finding.kind, finding);
  }
  yield* scaleProgress(forEachInBatches(nameOrder.people, addIfCommon, BATCH_SIZE), 0.1, 0.4);

  return {
    people,
    findings: FINDING_KINDS.flatMap((kind) => findingsByKind.get(kind) ?? []),
    surnames: yield* scaleProgress(findSharedSurnames(source.tree, target.tree), 0.4, 0.7),
    places: yield* scaleProgress(findSharedPlaces(source.tree, target.tree), 0.7, 1),
  };
}
