import type { GedDate } from '../../model/GedDate';
import type { GedEvent, Person } from '../../model/records';

export interface EventFacts extends Pick<GedEvent, 'type' | 'typeDescription' | 'place'> {
  readonly date: GedDate | null;
}

export type RelativeRole = 'parents' | 'spouses' | 'children';

/** `before` is null for an addition, and `after` for a removal. A relative is given by name. */
export type Change =
  | {
      readonly kind: 'name' | RelativeRole;
      readonly before: string | null;
      readonly after: string | null;
    }
  | {
      readonly kind: 'event';
      readonly before: EventFacts | null;
      readonly after: EventFacts | null;
    };

export interface ChangedPerson {
  readonly person: Person;
  readonly changes: readonly Change[];
}

/** A person whom only the previous file has. */
export interface RemovedPerson extends Pick<Person, 'fullName' | 'givenName' | 'surname' | 'sex'> {
  readonly birthDate: GedDate | null;
  readonly deathDate: GedDate | null;
  readonly relativeNames: Readonly<Record<RelativeRole, readonly string[]>>;
}
