import type { LifeBounds } from './LifeBounds';
import type { Person, Sex } from '../../model/records';
import { foldText } from '../../text/foldText';
import { isPlaceholderName } from '../../text/isPlaceholderName';

export interface FoldedName {
  /** The folded full name. */
  readonly nameKey: string;
  readonly isPlaceholder: boolean;
}

/** The facts that matching compares. */
export interface Identity extends FoldedName, LifeBounds {
  readonly uids: readonly string[];
  readonly sex: Sex;
  readonly parents: readonly FoldedName[];
  readonly spouses: readonly FoldedName[];
}

export function createFoldedName(
  name: Pick<Person, 'fullName' | 'givenName' | 'surname'>,
): FoldedName {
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
  if (hasFullBirthDate(identity)) keys.push(identity.earliestBirthKey);
  if (hasFullDeathDate(identity)) keys.push(identity.earliestDeathKey);
  for (const relative of identity.parents.concat(identity.spouses)) {
    if (!relative.isPlaceholder) keys.push(relative.nameKey);
  }
  return keys;
}

export function hasCommonUid(
  first: Pick<Identity, 'uids'>,
  second: Pick<Identity, 'uids'>,
): boolean {
  return first.uids.some((uid) => second.uids.includes(uid));
}

export function hasConflictingSex(first: Identity, second: Identity): boolean {
  return first.sex !== second.sex && first.sex !== 'U' && second.sex !== 'U';
}

export function hasConflictingDates(first: Identity, second: Identity): boolean {
  return hasEarlierDate(first, second) || hasEarlierDate(second, first);
}

export function hasContradiction(first: Identity, second: Identity): boolean {
  return (
    hasConflictingSex(first, second) ||
    hasConflictingDates(first, second) ||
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
  const isSameBirth = first.earliestBirthKey === second.earliestBirthKey;
  const isSameDeath = first.earliestDeathKey === second.earliestDeathKey;
  return (
    (isSameBirth && hasFullBirthDate(first) && hasFullBirthDate(second)) ||
    (isSameDeath && hasFullDeathDate(first) && hasFullDeathDate(second))
  );
}

export function hasCommonRelative(first: Identity, second: Identity): boolean {
  return (
    hasCommonName(first.parents, second.parents) || hasCommonName(first.spouses, second.spouses)
  );
}

function hasFullBirthDate(identity: Identity): boolean {
  return identity.earliestBirthKey === identity.latestBirthKey;
}

function hasFullDeathDate(identity: Identity): boolean {
  return identity.earliestDeathKey === identity.latestDeathKey;
}

/** Returns whether `first` was certainly born, or certainly died, before `second`. */
function hasEarlierDate(first: Identity, second: Identity): boolean {
  return (
    first.latestBirthKey < second.earliestBirthKey ||
    first.latestDeathKey < second.earliestDeathKey ||
    // A death before the person's own birth is a mistyped date, which both files may have.
    (first.latestDeathKey < second.earliestBirthKey &&
      first.latestDeathKey >= first.earliestBirthKey)
  );
}

type Names = readonly FoldedName[];

export function hasCommonName(first: Names, second: Names): boolean {
  return first.some((name) => !name.isPlaceholder && includesName(second, name));
}

/** A relative that only one list has is a missing value; the lists conflict when each has one. */
function doNamesConflict(first: Names, second: Names): boolean {
  return hasAdditionalName(first, second) && hasAdditionalName(second, first);
}

function hasAdditionalName(names: Names, otherNames: Names): boolean {
  return names.some((name) => !name.isPlaceholder && !includesName(otherNames, name));
}

function includesName(names: Names, { nameKey }: FoldedName): boolean {
  return names.some((name) => name.nameKey === nameKey);
}
