import type { AssociationIndex } from './associationIndex';
import { listDetailRecords } from './listDetailRecords';
import type { Association, Role } from './readAssociations';
import { appendToGroup } from '../../appendToGroup';
import type { GedEvent, Person } from '../../model/records';
import { getEventPeople } from '../../model/relatives';

/** Returns who had a role for `person`, for their families, or at the events of either. */
export function listAssociates(index: AssociationIndex, person: Person): Association[] {
  return listDetailRecords(person).flatMap((record) => index.listBySubject(record));
}

export function listEventAssociates(index: AssociationIndex, event: GedEvent): Association[] {
  const associations = index.listBySubject(event.owner);
  return associations.filter((association) => association.event === event);
}

/** Returns the roles that `person` had for others outside any event. */
export function listRolesForOthers(index: AssociationIndex, person: Person): Association[] {
  const associations = index.listByAssociate(person);
  return associations.filter(({ event }) => event === null);
}

/** Returns the events of other people in which `person` took part, with the roles in each. */
export function findSharedEvents(
  index: AssociationIndex,
  person: Person,
): ReadonlyMap<GedEvent, readonly Role[]> {
  const rolesByEvent = new Map<GedEvent, Role[]>();
  for (const { event, role } of index.listByAssociate(person)) {
    if (event && !getEventPeople(event).includes(person)) appendToGroup(rolesByEvent, event, role);
  }
  return rolesByEvent;
}
