import type { Pedigree, Person, Sex } from '../../model/records';
import type { UnionStatus } from '../../model/unions';
import type { PersonSummary, RelativeKind } from '../comparison/describePerson';
import type { EventFacts } from '../comparison/EventFacts';

export type ParentLinkType = Pedigree | 'disproven';

export interface DetailedEventFacts extends EventFacts {
  readonly address: string | null;
  readonly cause: string | null;
}

/** `before` is null for an addition, and `after` for a removal. */
interface Difference<Kind, Value> {
  readonly kind: Kind;
  readonly before: Value | null;
  readonly after: Value | null;
}

export interface EventChange extends Difference<'event', DetailedEventFacts> {
  /** The other partner of a family's event. */
  readonly partnerName: string | null;
}

export type Change =
  | Difference<'name' | 'otherNames' | 'address', string>
  | Difference<'sex', Sex>
  | Difference<RelativeKind, PersonSummary>
  | EventChange
  | (Difference<'parentLink', ParentLinkType> & { readonly parentName: string })
  | (Difference<'union', UnionStatus> & { readonly partnerName: string });

export interface ChangedPerson {
  readonly person: Person;
  readonly changes: readonly Change[];
}
