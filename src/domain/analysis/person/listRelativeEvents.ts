import { findKnownLifetime } from './findKnownLifetime';
import { listRelativeGroups, type AcceptedRelative, type Relative } from './listRelativeGroups';
import { getMarriageDate } from '../../model/events';
import { createDateKey, removeApproximationMargin, type DateWithYear } from '../../model/GedDate';
import { isCertainlyBefore } from '../../model/isCertainlyBefore';
import { getLifeEnd, getLifeStart, type LifeSpanBound } from '../../model/lifeSpan';
import type { Person } from '../../model/records';

const LISTED_ROLES: readonly Relative['role'][] = ['parent', 'spouse', 'child'];

/** The start or the end of a relative's life. */
export interface RelativeEvent extends LifeSpanBound {
  readonly relative: AcceptedRelative;
}

/**
 * Returns the births of the birth children of `person`, and the deaths of their parents, partners
 * and children, in date order. Each is within the life of `person`.
 */
export function listRelativeEvents(person: Person, todayKey: number): RelativeEvent[] {
  const start = getLifeStart(person)?.date ?? null;
  const end = getLifeEnd(person)?.date ?? null;
  const { firstKey, lastKey } = findKnownLifetime(person, todayKey);

  /** A birth shows that the parent was alive, unless the dates contradict it. */
  function isBirthInLife(date: DateWithYear): boolean {
    const isPosthumous = end !== null && (date.year > end.year || isCertainlyBefore(end, date));
    return !isPosthumous && !isCertainlyBefore(date, start) && date.sortKey <= todayKey;
  }

  /** Only a parent can have died before the birth of `person`. */
  function isDeathInLife(date: DateWithYear, { role }: Relative): boolean {
    const { earliestKey, latestKey } = removeApproximationMargin(date);
    const isAfterStart =
      role === 'parent' ? earliestKey >= firstKey : !isCertainlyBefore(date, start);
    return isAfterStart && latestKey <= lastKey;
  }

  const entries: { event: RelativeEvent; orderKey: number }[] = [];
  for (const relative of listCloseRelatives(person)) {
    const isBirthChild = relative.role === 'child' && relative.pedigree === 'birth';
    const birth = isBirthChild ? getLifeStart(relative.person) : null;
    const death = getLifeEnd(relative.person);
    if (birth && isBirthInLife(birth.date)) {
      entries.push({ event: { ...birth, relative }, orderKey: birth.date.sortKey });
    }
    if (
      death &&
      isDeathInLife(death.date, relative) &&
      wasRelatedAt(death.date, person, relative)
    ) {
      entries.push({ event: { ...death, relative }, orderKey: getDeathOrderKey(death.date) });
    }
  }
  return entries
    .sort((first, second) => first.orderKey - second.orderKey)
    .map(({ event }) => event);
}

/** A stepchild is related to `person` only from the marriage on. */
function wasRelatedAt(date: DateWithYear, person: Person, relative: AcceptedRelative): boolean {
  if (relative.role !== 'child' || relative.pedigree !== 'step') return true;
  return person.familyAsSpouse.some(
    (family) =>
      family.childLinks.some(({ child }) => child === relative.person) &&
      isCertainlyBefore(getMarriageDate(family), date),
  );
}

/** Lists a relative once, even if several families hold them. */
function listCloseRelatives(person: Person): AcceptedRelative[] {
  const relativesByPerson = new Map<Person, AcceptedRelative>();
  for (const relative of listRelativeGroups(person).flatMap(({ relatives }) => relatives)) {
    const isNew = relative.person !== person && !relativesByPerson.has(relative.person);
    if (isNew && hasListedRole(relative)) {
      relativesByPerson.set(relative.person, relative);
    }
  }
  return [...relativesByPerson.values()];
}

function hasListedRole(relative: Relative): relative is AcceptedRelative {
  return LISTED_ROLES.includes(relative.role);
}

/** A death in "1901" follows a birth on 5 March 1901. */
function getDeathOrderKey({ year, month, day, sortKey }: DateWithYear): number {
  return day === null ? createDateKey(year, month ?? 12, 31) : sortKey;
}
