import type { Person } from '../../model/records';
import type { PersonSummary } from '../comparison/describePerson';
import type { EventFacts } from '../comparison/EventFacts';

/** From the most valuable to a researcher to the least. */
export const FINDING_KINDS = [
  'father',
  'mother',
  'spouse',
  'child',
  'event',
  'date',
  'exactDate',
  'place',
] as const;

export interface RelativeFinding {
  readonly kind: 'father' | 'mother' | 'spouse' | 'child';
  readonly person: Person;
  readonly relative: PersonSummary;
}

/** `event` is a whole event. The other kinds complete an event that `person` has. */
export interface EventFinding {
  readonly kind: 'event' | 'date' | 'exactDate' | 'place';
  readonly person: Person;
  readonly event: EventFacts;
}

/** Something that the other tree has for `person`, and the open tree lacks. */
export type Finding = RelativeFinding | EventFinding;
