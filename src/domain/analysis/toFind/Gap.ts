import type { Family, GedEvent, Person } from '../../model/records';

/** One thing that the file does not say about a person. */
export type Gap = ParentGap | FactGap | { readonly kind: 'name' };

export interface ParentGap {
  readonly kind: 'parent';
  readonly role: 'parents' | 'father' | 'mother';
  /** Whether the person has an adoptive, foster or step parent, who is not the one to find. */
  readonly hasNonBirthParent: boolean;
}

export interface FactGap {
  readonly kind: 'dateAndPlace' | 'date' | 'exactDate' | 'place' | 'exactPlace' | 'source';
  readonly fact: 'birth' | 'marriage' | 'death' | 'burial';
  readonly owner: Person | Family;
  /** The preferred version of the fact; null if the file has none. */
  readonly event: GedEvent | null;
}

export type Precision = 'missing' | 'vague' | 'exact';

/** What the rules need to know about the whole file. */
export interface GapContext {
  readonly mayBeLiving: (person: Person) => boolean;
  /** Takes a PLAC value. */
  readonly getPlacePrecision: (text: string) => Precision;
  /** Null if the file cites no source at all. */
  readonly citedEvents: ReadonlySet<GedEvent> | null;
}
