import type { RelativeFinding } from './Finding';
import { getMainParents } from '../../model/parents';
import type { Person } from '../../model/records';
import { getChildren, getParents, getSpouses } from '../../model/relatives';
import { splitFoldedWords } from '../../text/foldText';
import { isPlaceholderName } from '../../text/isPlaceholderName';
import { summarizePerson } from '../comparison/describePerson';
import { compareNames } from '../matching/compareNames';
import type { Linkage } from '../matching/Linkage';

/** Returns the named relatives of `theirs` whom `ours`, the same person in the target, lacks. */
export function findNewRelatives(
  theirs: Person,
  ours: Person,
  linkage: Linkage,
): RelativeFinding[] {
  const findings: RelativeFinding[] = [];
  function addFindings(kind: RelativeFinding['kind'], relatives: Person[], known: Person[]): void {
    for (const relative of selectNewRelatives(relatives, known, linkage)) {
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
  addFindings('child', getChildren(theirs), getChildren(ours));
  return findings;
}

/** A relative who may be one of `known`, though not certainly, is not new. */
function selectNewRelatives(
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
    return !unmatched.some((person) => hasSimilarName(person, relative));
  });
}

/** One tree may list a woman under her married name. */
function hasSimilarName(first: Person, second: Person): boolean {
  const [firstWord] = splitFoldedWords(first.givenName);
  return (
    firstWord === splitFoldedWords(second.givenName)[0] ||
    (!isPlaceholderName(first) && compareNames(first, second) !== 'different')
  );
}
