import {
  createIdentity,
  createProfile,
  listIndirectRelatives,
  PersonIdentity,
  type Profile,
} from './Identity';
import { createBound, createLifeBounds } from './LifeBounds';
import { getEventDate } from '../../model/events';
import type { GedDate } from '../../model/GedDate';
import { getLifeEnd, getLifeStart, type LifeSpanBound } from '../../model/lifeSpan';
import type { Person } from '../../model/records';

/**
 * Returns the identity of `person` for a comparison with a fingerprint's profile. Among alternative
 * births or deaths it takes the fingerprint's, since another one may be preferred by now.
 */
export function createComparableIdentity(person: Person, restored: Profile): PersonIdentity {
  const { startDate, endDate } = restored.identity.bounds;
  const bounds = createLifeBounds(
    findAlternative(person, 'BIRT', startDate) ?? getLifeStart(person),
    findAlternative(person, 'DEAT', endDate) ?? getLifeEnd(person),
  );
  return new PersonIdentity(person, bounds);
}

/** Has indirect relatives only if `restored` has, since listing them is slow. */
export function createComparableProfile(
  person: Person,
  restored: Profile,
): Profile<PersonIdentity> {
  const indirectRelatives =
    restored.indirectRelatives.length > 0 ? listIndirectRelatives(person) : [];
  return {
    ...createProfile(person, (member) =>
      member === person ? createComparableIdentity(person, restored) : createIdentity(member),
    ),
    indirectRelatives: indirectRelatives.map(createIdentity),
  };
}

function findAlternative(
  { events }: Person,
  type: LifeSpanBound['type'],
  date: GedDate | null,
): LifeSpanBound | null {
  const event = date && events.find((other) => other.type === type && other.dateText === date.raw);
  return event ? createBound(type, getEventDate(event)) : null;
}
