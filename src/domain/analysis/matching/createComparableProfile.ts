import {
  createIdentity,
  createProfile,
  listIndirectRelatives,
  PersonIdentity,
  type Profile,
} from './Identity';
import { createBound, createLifeBounds, type LifeBounds } from './LifeBounds';
import { getEventDate } from '../../model/events';
import type { GedDate } from '../../model/GedDate';
import { getLifeEnd, getLifeStart, type LifeSpanBound } from '../../model/lifeSpan';
import type { Person } from '../../model/records';

/**
 * Returns the bounds of `person` for a comparison with a fingerprint's profile. Among alternative
 * births or deaths it takes the fingerprint's, since another one may be preferred by now.
 */
export function getComparableBounds(person: Person, restored: Profile): LifeBounds {
  const { startDate, endDate } = restored.identity.bounds;
  return createLifeBounds(
    findAlternative(person, 'BIRT', startDate) ?? getLifeStart(person),
    findAlternative(person, 'DEAT', endDate) ?? getLifeEnd(person),
  );
}

export function createComparableIdentity(person: Person, restored: Profile): PersonIdentity {
  return new PersonIdentity(person, getComparableBounds(person, restored));
}

export function createComparableProfile(
  person: Person,
  restored: Profile,
): Profile<PersonIdentity> {
  return createProfile(
    person,
    (member) =>
      member === person ? createComparableIdentity(person, restored) : createIdentity(member),
    () => listIndirectRelatives(person).map(createIdentity),
  );
}

function findAlternative(
  { events }: Person,
  type: LifeSpanBound['type'],
  date: GedDate | null,
): LifeSpanBound | null {
  if (date === null) return null;
  for (const event of events) {
    if (event.type === type && event.dateText === date.raw)
      return createBound(type, getEventDate(event));
  }
  return null;
}
