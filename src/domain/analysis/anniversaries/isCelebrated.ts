import { getKeyYear } from '../../model/GedDate';
import { getLifeStart, hasDeathRecord } from '../../model/lifeSpan';
import type { Family, GedEvent, Person } from '../../model/records';
import { getFamiliesInMarriageOrder, getPartners } from '../../model/relatives';
import { getUnionStatus } from '../../model/unions';
import { hasConflictingDates } from '../quality/hasConflictingDates';

/** Above these, a missing death record is far more likely than a living person. */
const MAX_AGE_YEARS = 100;
const MAX_MARRIAGE_YEARS = 75;

const TYPES_AFTER_DEATH = ['FUNERAL', 'OBITUARY', 'CAUSE_OF_DEATH', 'PROB'];

/**
 * Returns whether `event`, which is `yearCount` years before `dateKey`, is the birth of a living
 * person or the wedding of a living couple who are still married.
 */
export function isCelebrated(
  { type, owner }: GedEvent,
  yearCount: number,
  dateKey: number,
): boolean {
  if (owner.kind === 'person') {
    return type === 'BIRT' && yearCount <= MAX_AGE_YEARS && isLiving(owner, dateKey);
  }
  return type === 'MARR' && yearCount <= MAX_MARRIAGE_YEARS && isCurrentMarriage(owner, dateKey);
}

function isCurrentMarriage(family: Family, dateKey: number): boolean {
  const partners = getPartners(family);
  const isCurrentFor = (partner: Person): boolean =>
    isLiving(partner, dateKey) && getFamiliesInMarriageOrder(partner).at(-1) === family;
  return partners.length === 2 && partners.every(isCurrentFor) && !getUnionStatus(family).hasEnded;
}

function isLiving(person: Person, dateKey: number): boolean {
  if (hasDeathRecord(person)) return false;
  if (person.events.some(({ type }) => TYPES_AFTER_DEATH.includes(type))) return false;
  const birthYear = getLifeStart(person)?.date.year ?? Infinity;
  return getKeyYear(dateKey) - birthYear <= MAX_AGE_YEARS && !hasConflictingDates(person);
}
