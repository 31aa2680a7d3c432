import type { GedEvent, Person } from './records';
import { getEventPeople } from './relatives';

/** Returns the people to open for `event`. A family without partners gives its first child. */
export function getEventSubjects(event: GedEvent): Person[] {
  const people = [...new Set(getEventPeople(event))];
  if (people.length > 0 || event.owner.kind === 'person') return people;
  return event.owner.childLinks.slice(0, 1).map((link) => link.child);
}
