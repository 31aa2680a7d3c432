import type { Change } from './Change';
import { compareEvents } from './compareEvents';
import type { Versions } from './Version';
import { appendToGroup } from '../../appendToGroup';
import type { Family, GedEvent, Person } from '../../model/records';
import { getSpouseInFamily } from '../../model/relatives';
import { getCoupleStatus, type UnionStatus } from '../../model/unions';

const NO_FAMILIES: readonly Family[] = [];

/** Compares the events and the status of each couple, which can have several families. */
export function compareUnions(before: Person, after: Person, versions: Versions): Change[] {
  const { previous, current } = versions;
  // Partners whom only one export has share the key undefined, so a marriage outlasts their removal.
  const familiesBefore = groupFamilies(before, previous.getCounterpart);
  const familiesAfter = groupFamilies(after, (partner) =>
    current.getCounterpart(partner) ? partner : undefined,
  );

  const changes: Change[] = [];
  for (const partner of new Set([...familiesAfter.keys(), ...familiesBefore.keys()])) {
    const previousFamilies = familiesBefore.get(partner) ?? NO_FAMILIES;
    const families = familiesAfter.get(partner) ?? NO_FAMILIES;
    const partnerName =
      partner?.fullName ??
      (families.length > 0
        ? findOnlyPartnerName(after, families)
        : findOnlyPartnerName(before, previousFamilies));
    changes.push(
      ...compareEvents(listEvents(previousFamilies), listEvents(families), versions, partnerName),
    );

    const previousPartner = partner && current.getCounterpart(partner);
    if (!previousPartner || previousFamilies.length === 0 || families.length === 0) continue;
    const previousStatus = getCoupleStatus(before, previousPartner);
    const status = getCoupleStatus(after, partner);
    if (!isSameStatus(previousStatus, status)) {
      changes.push({
        kind: 'union',
        partnerName: partner.fullName,
        before: previousStatus,
        after: status,
      });
    }
  }
  return changes;
}

export function isSameStatus(first: UnionStatus, second: UnionStatus): boolean {
  return first.isMarriage === second.isMarriage && first.hasEnded === second.hasEnded;
}

function groupFamilies(
  person: Person,
  getKey: (partner: Person) => Person | undefined,
): Map<Person | undefined, Family[]> {
  const groups = new Map<Person | undefined, Family[]>();
  for (const family of person.familyAsSpouse) {
    const partner = getSpouseInFamily(person, family);
    appendToGroup(groups, partner ? getKey(partner) : undefined, family);
  }
  return groups;
}

function listEvents(families: readonly Family[]): readonly GedEvent[] {
  return families.flatMap(({ events }) => events);
}

function findOnlyPartnerName(person: Person, families: readonly Family[]): string | null {
  const [family, otherFamily] = families.filter(({ events }) => events.length > 0);
  return family && !otherFamily ? (getSpouseInFamily(person, family)?.fullName ?? null) : null;
}
