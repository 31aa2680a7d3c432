import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { findUniquePairs, indexByKeys, type PairingRule } from '../matching/findUniquePairs';
import { hasConflictingSex, hasContradiction, listEvidenceKeys } from '../matching/Identity';
import type { VersionMatch } from '../matching/matchVersions';
import type { RecordIdentity } from '../matching/readIdentities';

type Identities = readonly RecordIdentity[];

export interface Pairing {
  /** From identities of the previous file to those of the current one. */
  readonly pairs: ReadonlyMap<RecordIdentity, RecordIdentity>;
  readonly removed: Identities;
  readonly added: Identities;
}

const hasCompatibleSex = (first: RecordIdentity, second: RecordIdentity): boolean =>
  !hasConflictingSex(first, second);
const isConsistent = (first: RecordIdentity, second: RecordIdentity): boolean =>
  !hasContradiction(first, second);

/** The same name and one date or relative, whatever else contradicts. */
const CORRECTED_FACT_RULE: PairingRule<RecordIdentity> = {
  listKeys: (person) =>
    [...listEvidenceKeys(person), ...listRelativeKeys(person)].map(
      (key) => `${person.nameKey}|${key}`,
    ),
  isMatch: hasCompatibleSex,
};

/** The same relative, and the same first name or birth date. */
const CORRECTED_NAME_RULE: PairingRule<RecordIdentity> = {
  listKeys(person) {
    const [firstName] = person.nameKey.split(' ');
    const birthKey = Number.isFinite(person.earliestBirthKey) && person.earliestBirthKey;
    const facts = [firstName, birthKey].filter(Boolean);
    return listRelativeKeys(person).flatMap((key) => facts.map((fact) => `${fact}|${key}`));
  },
  isMatch: isConsistent,
};

/** The same name alone. */
const ADDED_FACT_RULE: PairingRule<RecordIdentity> = {
  listKeys: (person) => (person.isPlaceholder ? [] : [person.nameKey]),
  isMatch: isConsistent,
};

const EDIT_RULES = [CORRECTED_FACT_RULE, CORRECTED_NAME_RULE, ADDED_FACT_RULE];

/**
 * Extends the certain matches with probable ones, so that an unedited or corrected person is not
 * reported as removed and added. These pairs only describe changes; no note follows them.
 */
export function* pairRemainingPeople({
  previous,
  current,
  matches,
}: VersionMatch): ChunkedTask<Pairing> {
  const pairs = new Map<RecordIdentity, RecordIdentity>();
  const pairedTargets = new Set<RecordIdentity>();
  let removed = previous.identities;
  let added = current;

  function addPair(source: RecordIdentity, target: RecordIdentity | undefined): void {
    if (!target) return;
    pairs.set(source, target);
    pairedTargets.add(target);
  }

  const stages: (() => ChunkedTask<void>)[] = [
    () => forEachInBatches(removed, (source) => addPair(source, matches.get(source))),
    () => pairIdenticalPeople(removed, added, addPair),
    ...EDIT_RULES.map((rule) => () => findUniquePairs(removed, added, rule, addPair)),
  ];
  for (const [index, createStage] of stages.entries()) {
    const progress = (index + 1) / stages.length;
    yield* scaleProgress(createStage(), index / stages.length, progress);
    removed = yield* scaleProgress(listUnpaired(removed, pairs), progress, progress);
    added = yield* scaleProgress(listUnpaired(added, pairedTargets), progress, progress);
  }
  return { pairs, removed, added };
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

function getSignature(person: RecordIdentity): string {
  const dateKeys = [
    person.earliestBirthKey,
    person.latestBirthKey,
    person.earliestDeathKey,
    person.latestDeathKey,
  ];
  return [person.nameKey, person.sex, ...dateKeys, ...listRelativeKeys(person).sort()].join('|');
}

function listRelativeKeys({ parents, spouses, children }: RecordIdentity): string[] {
  return [
    ...parents.map(({ nameKey }) => `parent:${nameKey}`),
    ...spouses.map(({ nameKey }) => `spouse:${nameKey}`),
    ...children.map(({ nameKey }) => `child:${nameKey}`),
  ];
}

function* listUnpaired(
  people: Identities,
  paired: Pick<ReadonlySet<RecordIdentity>, 'has'>,
): ChunkedTask<Identities> {
  const unpaired: RecordIdentity[] = [];
  yield* forEachInBatches(people, (person) => {
    if (!paired.has(person)) unpaired.push(person);
  });
  return unpaired;
}
