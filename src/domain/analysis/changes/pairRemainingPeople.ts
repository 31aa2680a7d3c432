import { EDIT_RULES, getSignature, type RecordIdentity } from './pairingRules';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { getChildren } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { filterInBatches } from '../../task/filterInBatches';
import { findUniquePairs, indexByKeys } from '../matching/findUniquePairs';
import { identityIndex } from '../matching/identityIndex';
import type { VersionMatch } from '../matching/matchVersions';

const IDENTITY_BATCH_SIZE = 100;

type Identities = readonly RecordIdentity[];

export interface Pairing {
  /** Returns the person of the current tree who is paired with one of the previous tree. */
  readonly getCounterpart: (previousPerson: Person) => Person | undefined;
  readonly added: readonly Person[];
}

/**
 * Extends the certain matches with probable ones, so that an unedited or corrected person is not
 * reported as removed and added. These pairs only describe changes; no note follows them.
 */
export function* pairRemainingPeople({
  previousTree,
  tree,
  matches,
}: VersionMatch): ChunkedTask<Pairing> {
  const probablePairs = new Map<Person, Person>();
  const isTargetPaired = new Uint8Array(tree.people.length);
  const getCounterpart = (source: Person): Person | undefined =>
    matches.get(source) ?? probablePairs.get(source);
  const isRemoved = (source: Person): boolean => !getCounterpart(source);
  const isAdded = (target: Person): boolean => !isTargetPaired[target.index];

  function addPair(source: RecordIdentity, target: RecordIdentity | undefined): void {
    if (!target) return;
    probablePairs.set(source.owner, target.owner);
    isTargetPaired[target.owner.index] = 1;
  }

  const marking = forEachInBatches(previousTree.people, (source) => {
    const target = matches.get(source);
    if (target) isTargetPaired[target.index] = 1;
  });
  yield* scaleProgress(marking, 0, 0.1);
  let sources = yield* scaleProgress(listIdentities(previousTree, isRemoved), 0.1, 0.3);
  let targets = yield* scaleProgress(listIdentities(tree, isAdded), 0.3, 0.5);

  const stages: (() => ChunkedTask<void>)[] = [
    () => pairIdenticalPeople(sources, targets, addPair),
    ...EDIT_RULES.map((rule) => () => findUniquePairs(sources, targets, rule, addPair)),
  ];
  function* runStage(stage: ChunkedTask<void>): ChunkedTask<void> {
    yield* stage;
    sources = yield* scaleProgress(
      filterInBatches(sources, ({ owner }) => isRemoved(owner)),
      1,
      1,
    );
    targets = yield* scaleProgress(
      filterInBatches(targets, ({ owner }) => isAdded(owner)),
      1,
      1,
    );
  }
  const getProgress = (stageCount: number): number => 0.5 + (0.5 * stageCount) / stages.length;
  for (const [index, createStage] of stages.entries()) {
    yield* scaleProgress(runStage(createStage()), getProgress(index), getProgress(index + 1));
  }
  return { getCounterpart, added: targets.map(({ owner }) => owner) };
}

function* listIdentities(
  tree: FamilyTree,
  isIncluded: (person: Person) => boolean,
): ChunkedTask<Identities> {
  const { getIdentity, getName } = yield* scaleProgress(identityIndex.load(tree), 0, 0);
  const identities: RecordIdentity[] = [];
  function addIdentity(person: Person): void {
    if (!isIncluded(person)) return;
    identities.push({ ...getIdentity(person), children: getChildren(person).map(getName) });
  }
  yield* forEachInBatches(tree.people, addIdentity, IDENTITY_BATCH_SIZE);
  return identities;
}

/** Pairs people with equal names, dates and relatives in file order, since nothing else differs. */
function* pairIdenticalPeople(
  sources: Identities,
  targets: Identities,
  addPair: (source: RecordIdentity, target: RecordIdentity | undefined) => void,
): ChunkedTask<void> {
  const listKeys = (person: RecordIdentity): string[] => [getSignature(person)];
  const sourceGroups = yield* scaleProgress(indexByKeys(sources, listKeys), 0, 0.5);
  const targetGroups = yield* scaleProgress(indexByKeys(targets, listKeys), 0.5, 1);
  for (const [signature, sourceGroup] of sourceGroups) {
    const remainingTargets = targetGroups.get(signature)?.values();
    const pairing = forEachInBatches(sourceGroup, (source) =>
      addPair(source, remainingTargets?.next().value),
    );
    yield* scaleProgress(pairing, 1, 1);
  }
}
