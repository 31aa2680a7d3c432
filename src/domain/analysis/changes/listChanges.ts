import type { ChangedPerson } from './Change';
import { comparePerson } from './comparePerson';
import { pairRemainingPeople } from './pairRemainingPeople';
import { readRecordDetails } from './readRecordDetails';
import type { Version } from './Version';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { describePerson, type PersonDescription } from '../comparison/describePerson';
import type { Linkage } from '../matching/Linkage';
import type { MatchSide } from '../matching/MatchSide';
import { nameOrderIndex } from '../surnames/surnameIndex';

const BATCH_SIZE = 40;

export interface TreeChanges {
  /** In name order. */
  readonly added: readonly Person[];
  /** In name order. */
  readonly changed: readonly ChangedPerson[];
  /** In the order of the previous file. */
  readonly removed: readonly PersonDescription[];
}

/** The source of `linkage` is the previous export. The probable pairs are added to `linkage`. */
export function* listChanges(linkage: Linkage): ChunkedTask<TreeChanges> {
  const { source, target } = linkage;
  const versions = {
    previous: yield* scaleProgress(loadVersion(source), 0, 0.1),
    current: yield* scaleProgress(loadVersion(target), 0.1, 0.2),
  };
  yield* scaleProgress(pairRemainingPeople(linkage, versions), 0.2, 0.4);
  const { people } = yield* scaleProgress(nameOrderIndex.load(target.tree), 0.4, 0.45);

  const added: Person[] = [];
  const changed: ChangedPerson[] = [];
  const removed: PersonDescription[] = [];
  function addIfNewOrChanged(person: Person): void {
    const previousPerson = target.getCounterpart(person);
    if (!previousPerson) {
      added.push(person);
      return;
    }
    const changes = comparePerson(previousPerson, person, versions);
    if (changes.length > 0) changed.push({ person, changes });
  }
  function addIfRemoved(person: Person): void {
    if (!source.getCounterpart(person)) removed.push(describePerson(person));
  }
  yield* scaleProgress(forEachInBatches(people, addIfNewOrChanged, BATCH_SIZE), 0.45, 0.95);
  yield* scaleProgress(forEachInBatches(source.tree.people, addIfRemoved, BATCH_SIZE), 0.95, 1);
  return { added, changed, removed };
}

function* loadVersion({ tree, getCounterpart }: MatchSide): ChunkedTask<Version> {
  return { details: yield* readRecordDetails(tree), getCounterpart };
}
