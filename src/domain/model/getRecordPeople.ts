import type { Family, Person } from './records';
import { getPartners } from './relatives';

/** Returns the person, or the partners of the family. */
export function getRecordPeople(record: Person | Family): Person[] {
  return record.kind === 'person' ? [record] : getPartners(record);
}
