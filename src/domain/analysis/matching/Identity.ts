import type { GedDate } from '../../model/GedDate';
import type { Person, Sex } from '../../model/records';
import { foldText } from '../text/foldText';
import { isPlaceholderName } from '../text/isPlaceholderName';

export interface ComparableName {
  /** The folded full name. */
  readonly nameKey: string;
  readonly isPlaceholder: boolean;
}

/** The facts that matching compares. */
export interface Identity extends ComparableName {
  readonly uids: readonly string[];
  readonly sex: Sex;
  readonly birthDate: GedDate | null;
  readonly deathDate: GedDate | null;
  readonly parents: readonly ComparableName[];
  readonly spouses: readonly ComparableName[];
}

export function createComparableName(
  name: Pick<Person, 'fullName' | 'givenName' | 'surname'>,
): ComparableName {
  return { nameKey: foldText(name.fullName), isPlaceholder: isPlaceholderName(name) };
}

/**
 * Returns whether two namesakes agree in a full date or a relative's name, and contradict each
 * other in nothing. A placeholder name such as "Baby Smith" needs both agreements.
 */
export function isConfirmedNamesake(first: Identity, second: Identity): boolean {
  const isConfirmed = first.isPlaceholder
    ? hasCommonFullDate(first, second) && hasCommonRelative(first, second)
    : hasCommonFullDate(first, second) || hasCommonRelative(first, second);
  return isConfirmed && !hasContradiction(first, second);
}

/** Two identities that satisfy `isConfirmedNamesake` have at least one of these keys in common. */
export function listEvidenceKeys(identity: Identity): (string | number)[] {
  const keys: (string | number)[] = [];
  if (isFullDate(identity.birthDate)) keys.push(identity.birthDate.sortKey);
  if (isFullDate(identity.deathDate)) keys.push(identity.deathDate.sortKey);
  for (const relative of identity.parents.concat(identity.spouses)) {
    if (!relative.isPlaceholder) keys.push(relative.nameKey);
  }
  return keys;
}

export function hasCommonUid(first: Identity, second: Identity): boolean {
  return first.uids.some((uid) => second.uids.includes(uid));
}

export function hasConflictingSex(first: Identity, second: Identity): boolean {
  return first.sex !== second.sex && first.sex !== 'U' && second.sex !== 'U';
}

export function hasContradiction(first: Identity, second: Identity): boolean {
  return (
    hasConflictingSex(first, second) ||
    areDatesDisjoint(first.birthDate, second.birthDate) ||
    areDatesDisjoint(first.deathDate, second.deathDate) ||
    hasConflictingRelatives(first, second)
  );
}

/** When a full date and one relative agree, another relative's differing name is a correction. */
function hasConflictingRelatives(first: Identity, second: Identity): boolean {
  return (
    (doNamesConflict(first.parents, second.parents) ||
      doNamesConflict(first.spouses, second.spouses)) &&
    !(hasCommonFullDate(first, second) && hasCommonRelative(first, second))
  );
}

export function hasCommonFullDate(first: Identity, second: Identity): boolean {
  return (
    isSameFullDate(first.birthDate, second.birthDate) ||
    isSameFullDate(first.deathDate, second.deathDate)
  );
}

export function hasCommonRelative(first: Identity, second: Identity): boolean {
  return (
    hasCommonName(first.parents, second.parents) || hasCommonName(first.spouses, second.spouses)
  );
}

function isFullDate(date: GedDate | null): date is GedDate {
  return date !== null && date.qualifier === 'exact' && date.year !== null && date.day !== null;
}

function isSameFullDate(first: GedDate | null, second: GedDate | null): boolean {
  return isFullDate(first) && isFullDate(second) && first.sortKey === second.sortKey;
}

function areDatesDisjoint(first: GedDate | null, second: GedDate | null): boolean {
  if (first === null || second === null) return false;
  return first.latestKey < second.earliestKey || second.latestKey < first.earliestKey;
}

type Names = readonly ComparableName[];

function hasCommonName(first: Names, second: Names): boolean {
  return first.some((name) => !name.isPlaceholder && includesName(second, name));
}

/** A relative that only one list has is a missing value; the lists conflict when each has one. */
function doNamesConflict(first: Names, second: Names): boolean {
  return hasAdditionalName(first, second) && hasAdditionalName(second, first);
}

function hasAdditionalName(names: Names, otherNames: Names): boolean {
  return names.some((name) => !name.isPlaceholder && !includesName(otherNames, name));
}

function includesName(names: Names, { nameKey }: ComparableName): boolean {
  return names.some((name) => name.nameKey === nameKey);
}
