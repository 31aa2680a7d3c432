import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import { getLifeEvents } from '../../model/lifeEvents';
import type { Family, GedEvent, Person } from '../../model/records';
import { isRestricted } from '../privacy/restrictions';
import { isPersonalData } from '../privacy/sensitiveStructures';

/** Returns the life events without identity numbers, contact details and restricted facts. */
export function listShareableEvents(tree: FamilyTree, person: Person): GedEvent[] {
  const owners = [person, ...person.familyAsSpouse];
  const privateEvents = new Set(owners.flatMap((owner) => findPrivateEvents(tree, owner)));
  return getLifeEvents(person).flatMap(({ event }) => (privateEvents.has(event) ? [] : event));
}

function findPrivateEvents(tree: FamilyTree, owner: Person | Family): GedEvent[] {
  const { children } = readRecord(tree, owner);
  return owner.events.filter(({ nodeIndex }) => {
    const node = children[nodeIndex];
    return node === undefined || isPersonalData(node) || isRestricted(node);
  });
}
