import type { Change, ChangedPerson } from './Change';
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

/** Someone whom only one export has: a person of the open tree, or a copy from the other. */
export type UnpairedPerson = Person | PersonDescription;

/** The people of the open tree are in name order, and the copies in file order. */
export interface TreeChanges {
  readonly added: readonly UnpairedPerson[];
  readonly changed: readonly ChangedPerson[];
  readonly removed: readonly UnpairedPerson[];
}

/**
 * Lists the changes from the older export to the newer one. The target of `linkage` is the open
 * tree. The probable pairs are added to `linkage`.
 */
export function* listChanges(linkage: Linkage, isTargetOlder = false): ChunkedTask<TreeChanges> {
  const { source, target } = linkage;
  const sourceVersion = yield* scaleProgress(loadVersion(source), 0, 0.1);
  const targetVersion = yield* scaleProgress(loadVersion(target), 0.1, 0.2);
  const sourceToTarget = { previous: sourceVersion, current: targetVersion };
  const targetToSource = { previous: targetVersion, current: sourceVersion };
  yield* scaleProgress(pairRemainingPeople(linkage, sourceToTarget), 0.2, 0.4);
  const { people } = yield* scaleProgress(nameOrderIndex.load(target.tree), 0.4, 0.45);

  const onlyInTarget: Person[] = [];
  const onlyInSource: PersonDescription[] = [];
  const changed: ChangedPerson[] = [];
  const changesByPerson = new Map<Person, Change[]>();

  function compareTargetPerson(person: Person): void {
    const counterpart = target.getCounterpart(person);
    if (!counterpart) return;
    const changes = isTargetOlder
      ? comparePerson(person, counterpart, targetToSource)
      : comparePerson(counterpart, person, sourceToTarget);
    if (changes.length > 0) changesByPerson.set(person, changes);
  }

  function addTargetPerson(person: Person): void {
    const changes = changesByPerson.get(person);
    if (changes) changed.push({ person, changes });
    else if (!target.getCounterpart(person)) onlyInTarget.push(person);
  }

  function addSourcePerson(person: Person): void {
    if (!source.getCounterpart(person)) onlyInSource.push(describePerson(person));
  }

  // Records that are adjacent in the file are adjacent in memory, which makes this order faster.
  const comparison = forEachInBatches(target.tree.people, compareTargetPerson, BATCH_SIZE);
  yield* scaleProgress(comparison, 0.45, 0.9);
  yield* scaleProgress(forEachInBatches(people, addTargetPerson), 0.9, 0.95);
  yield* scaleProgress(forEachInBatches(source.tree.people, addSourcePerson, BATCH_SIZE), 0.95, 1);
  return isTargetOlder
    ? { added: onlyInSource, changed, removed: onlyInTarget }
    : { added: onlyInTarget, changed, removed: onlyInSource };
}

function* loadVersion({ tree, getCounterpart }: MatchSide): ChunkedTask<Version> {
  return { details: yield* readRecordDetails(tree), getCounterpart };
}
