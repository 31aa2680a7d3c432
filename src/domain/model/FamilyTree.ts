import type { RecordLocation } from './RecordLocation';
import type { Family, Person } from './records';

/** A level-0 record other than INDI and FAM, such as SOUR, NOTE, OBJE or REPO. */
export interface SupportingRecord extends RecordLocation {
  readonly xref: string;
  readonly tag: string;
}

export interface FamilyTree {
  /** HEAD.GEDC.VERS for display: 7.0.x is "7.0", and a missing version is "5.5.1". */
  readonly version: string;
  readonly majorVersion: number;
  /** In file order. */
  readonly people: readonly Person[];
  readonly families: readonly Family[];
  readonly eventCount: number;
  readonly peopleByXref: ReadonlyMap<string, Person>;
  readonly familiesByXref: ReadonlyMap<string, Family>;
  readonly supportingRecordsByXref: ReadonlyMap<string, SupportingRecord>;
}
