import { getEventDate } from './events';
import { isSupersededVersion } from './eventVersions';
import { hasYear } from './GedDate';
import { isCertainlyBefore } from './isCertainlyBefore';
import { isDissolution } from './isDissolution';
import type { Family, GedEvent, Person } from './records';
import { getSpouseInFamily, PARTNERSHIP_EVENT_TYPE, sortByDate } from './relatives';

export interface UnionStatus {
  /** False for partners who did not marry. They have no in-laws and no steprelatives. */
  readonly isMarriage: boolean;
  /** True after a divorce, an annulment or a status that states it. A death does not set it. */
  readonly hasEnded: boolean;
}

export function getUnionStatus(family: Family): UnionStatus {
  const { isUnmarried, hasEnded } = family.statedUnion;
  return { isMarriage: !isUnmarried, hasEnded: hasEnded || findFinalDissolution(family) !== null };
}

/** Returns the families in which `person` and `partner` are the couple, in file order. */
export function getCoupleFamilies(person: Person, partner: Person): Family[] {
  return person.familyAsSpouse.filter((family) => getSpouseInFamily(person, family) === partner);
}

/** Returns the status of two people, who can have a FAM record for each of their unions. */
export function getCoupleStatus(person: Person, partner: Person): UnionStatus {
  const statuses = getCoupleFamilies(person, partner).map(getUnionStatus);
  const marriages = statuses.filter(({ isMarriage }) => isMarriage);
  const isMarriage = marriages.length > 0;
  return {
    isMarriage,
    hasEnded: (isMarriage ? marriages : statuses).every(({ hasEnded }) => hasEnded),
  };
}

/** Returns the preferred version of each event that starts or ends the union, in date order. */
export function getUnionEvents(family: Family): GedEvent[] {
  const events = family.events.filter(
    (event) =>
      (event.type === 'MARR' || event.type === PARTNERSHIP_EVENT_TYPE || isDissolution(event)) &&
      !isSupersededVersion(event),
  );
  return sortByDate(events, getEventDate);
}

/** Returns a divorce or annulment that no marriage follows: the earliest one that has a date. */
export function findFinalDissolution(family: Family): GedEvent | null {
  if (!family.events.some(isDissolution)) return null;
  const events = getUnionEvents(family);
  const marriages = events.filter((event) => event.type === 'MARR');
  const dissolutions = events.filter(
    (event) => isDissolution(event) && !isFollowedByMarriage(event, marriages),
  );
  return dissolutions.find((event) => hasYear(getEventDate(event))) ?? dissolutions[0] ?? null;
}

/** Where the dates overlap, a marriage follows only if it is a second one and is listed later. */
function isFollowedByMarriage(dissolution: GedEvent, marriages: readonly GedEvent[]): boolean {
  const endDate = getEventDate(dissolution);
  if (!hasYear(endDate)) return false;
  return marriages.some((marriage, index) => {
    const date = getEventDate(marriage);
    if (isCertainlyBefore(endDate, date)) return true;
    const isListedAsRemarriage = index > 0 && marriage.nodeIndex > dissolution.nodeIndex;
    return isListedAsRemarriage && hasYear(date) && date.year >= endDate.year;
  });
}
