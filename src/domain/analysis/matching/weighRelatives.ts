import { compareNames } from './compareNames';
import { hasConflictingSex, type Identity } from './Identity';
import { countDateConflicts, MAX_CEREMONY_DELAY } from './LifeBounds';
import { weighDates } from './weighDates';

/** Also the most that any one relative adds. */
const MATCHED_RELATIVE_POINTS = 16;
const EQUAL_NAME_POINTS = 4;
const VARIANT_NAME_POINTS = 2;
/** Added once for each surname other than the person's own. */
const SURNAME_POINTS = 6;

/** The comparison of two people's relatives in one role. */
export interface RelativeEvidence {
  readonly points: number;
  readonly commonCount: number;
  readonly hasMatchedRelative: boolean;
  /** Whether each person has a named relative who cannot be any of the other's. */
  readonly hasConflict: boolean;
}

const NO_EVIDENCE: RelativeEvidence = {
  points: 0,
  commonCount: 0,
  hasMatchedRelative: false,
  hasConflict: false,
};

/** `countedSurnames` holds the surnames that have added their points, and receives the new ones. */
export function weighRelatives(
  firstRelatives: readonly Identity[],
  secondRelatives: readonly Identity[],
  countedSurnames: string[],
): RelativeEvidence {
  if (firstRelatives.length === 0 || secondRelatives.length === 0) return NO_EVIDENCE;
  const unpairedFirst: Identity[] = [];
  const unpairedSecond = secondRelatives.slice();
  let points = 0;
  let hasMatchedRelative = false;

  for (const relative of firstRelatives) {
    const other = takeSameRelative(relative, unpairedSecond);
    if (!other) unpairedFirst.push(relative);
    else points += weighRelative(relative, other, countedSurnames);
    if (other?.counterpart) hasMatchedRelative = true;
  }
  return {
    points,
    commonCount: firstRelatives.length - unpairedFirst.length,
    hasMatchedRelative,
    hasConflict: unpairedFirst.some((relative) =>
      unpairedSecond.some((other) => isReplacement(relative, other)),
    ),
  };
}

/** Returns whether nothing in the two people's own facts tells them apart. */
function canBeSamePerson(first: Identity, second: Identity): boolean {
  if (first.counterpart || second.counterpart) return first.counterpart === second;
  return (
    !first.isPlaceholder &&
    !second.isPlaceholder &&
    !hasConflictingSex(first, second) &&
    countDateConflicts(first.bounds, second.bounds, MAX_CEREMONY_DELAY) === 0 &&
    compareNames(first.name, second.name) !== 'different'
  );
}

/** Removes the one of `others` who can be `relative`, preferring the same spelling. */
function takeSameRelative(relative: Identity, others: Identity[]): Identity | undefined {
  let index = others.findIndex(
    (other) => other.name.fullName === relative.name.fullName && canBeSamePerson(relative, other),
  );
  if (index < 0) index = others.findIndex((other) => canBeSamePerson(relative, other));
  return index < 0 ? undefined : others.splice(index, 1)[0];
}

/** `second` comes from a tree. The surname of a fingerprint's relative is unknown. */
function weighRelative(first: Identity, second: Identity, countedSurnames: string[]): number {
  if (first.counterpart) return MATCHED_RELATIVE_POINTS;
  let points = weighDates(first.bounds, second.bounds);
  if (compareNames(first.name, second.name) !== 'variant') {
    const { surname } = second.name;
    const isNewSurname = surname !== '' && !countedSurnames.includes(surname);
    if (isNewSurname) countedSurnames.push(surname);
    points += EQUAL_NAME_POINTS + (isNewSurname ? SURNAME_POINTS : 0);
  } else {
    points += VARIANT_NAME_POINTS;
  }
  return Math.min(points, MATCHED_RELATIVE_POINTS);
}

/** One file's father and the other's mother are two missing values. */
function isReplacement(first: Identity, second: Identity): boolean {
  return !first.isPlaceholder && !second.isPlaceholder && !hasConflictingSex(first, second);
}
