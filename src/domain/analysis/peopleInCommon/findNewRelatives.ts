import type { RelativeFinding } from './Finding';
import { getMainParents } from '../../model/parents';
import type { Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';
import { splitFoldedWords } from '../../text/foldText';
import { isPlaceholderName } from '../../text/isPlaceholderName';
import { summarizePerson } from '../comparison/describePerson';
import { compareNames } from '../matching/compareNames';
import { createIdentity, hasConflictingSex } from '../matching/Identity';
import { countDateConflicts, MAX_CEREMONY_DELAY } from '../matching/LifeBounds';
import type { Linkage } from '../matching/Linkage';
import { SAME_YEAR_POINTS, weighDates } from '../matching/weighDates';

/**
 * Returns the named relatives of `theirs` whom `ours`, the same person in the target, lacks.
 * `listedChildren` receives the children, so that each is listed for one parent only.
 */
export function findNewRelatives(
  theirs: Person,
  ours: Person,
  linkage: Linkage,
  listedChildren: Set<Person>,
): RelativeFinding[] {
  const findings: RelativeFinding[] = [];
  function addFindings(kind: RelativeFinding['kind'], relatives: Person[], known: Person[]): void {
    for (const relative of selectNewRelatives(kind, relatives, known, linkage)) {
      if (kind === 'child') listedChildren.add(relative);
      findings.push({ kind, person: ours, relative: summarizePerson(relative) });
    }
  }

  const theirParents = getMainParents(theirs);
  const ourParents = getMainParents(ours);
  for (const role of ['father', 'mother'] as const) {
    const theirLink = theirParents[role];
    const ourLink = ourParents[role];
    const isKnown = ourLink?.pedigree === 'birth' && !isPlaceholderName(ourLink.parent);
    if (theirLink?.pedigree === 'birth' && !isKnown) {
      addFindings(role, [theirLink.parent], getParents(ours));
    }
  }
  addFindings('spouse', getSpouses(theirs), getSpouses(ours));
  const children = getChildren(theirs).filter((child) => !listedChildren.has(child));
  addFindings('child', children, getChildren(ours));
  return findings;
}

/** A relative who may be one of `known`, though not certainly, is not new. */
function selectNewRelatives(
  kind: RelativeFinding['kind'],
  relatives: readonly Person[],
  known: readonly Person[],
  { source, target }: Linkage,
): Person[] {
  const knownPeople = new Set(known);
  const unmatched = known.filter((person) => !target.getCounterpart(person));
  return relatives.filter((relative) => {
    if (isPlaceholderName(relative)) return false;
    const counterpart = source.getCounterpart(relative);
    if (counterpart) return !knownPeople.has(counterpart);
    return !unmatched.some((person) => mayBeSameRelative(kind, person, relative));
  });
}

/** Another name is common: a regnal or a religious one, or the same name in another language. */
function mayBeSameRelative(kind: RelativeFinding['kind'], ours: Person, theirs: Person): boolean {
  if (hasSimilarName(ours, theirs)) return true;
  const [first, second] = [createIdentity(ours), createIdentity(theirs)];
  if (first.isPlaceholder || hasConflictingSex(first, second)) return false;
  return kind === 'spouse'
    ? countDateConflicts(first.bounds, second.bounds, MAX_CEREMONY_DELAY) === 0
    : weighDates(first.bounds, second.bounds) >= SAME_YEAR_POINTS;
}

/** One tree may list a woman under her married name. */
function hasSimilarName(first: Person, second: Person): boolean {
  const [firstWord] = splitFoldedWords(first.givenName);
  return (
    firstWord === splitFoldedWords(second.givenName)[0] ||
    (!isPlaceholderName(first) && compareNames(first, second) !== 'different')
  );
}
