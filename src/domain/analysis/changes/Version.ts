import type { RecordDetails } from './readRecordDetails';
import type { Person } from '../../model/records';

/** One of the two exports that are compared. */
export interface Version {
  readonly details: RecordDetails;
  /** Returns the same person in the other export. */
  readonly getCounterpart: (person: Person) => Person | undefined;
}

export interface Versions {
  readonly previous: Version;
  readonly current: Version;
}
