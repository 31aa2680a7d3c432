import { listDetailRecords } from './listDetailRecords';
import { readCitedEvents, type CitedEvent } from './readCitedEvents';
import { readNameEvidence, type NameEvidence } from './readNameEvidence';
import { readNames } from './readNames';
import {
  readRecordEvidence,
  readRecordWithoutEvents,
  type RecordEvidence,
} from './readRecordEvidence';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Family, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** One record can be megabytes long. */
const RECORD_BATCH_SIZE = 1;

/** Everything in the records of a person and their families besides relatives and event details. */
export interface PersonEvidence {
  readonly names: readonly NameEvidence[];
  /** One for each of `listDetailRecords`. */
  readonly records: readonly RecordEvidence[];
  readonly citedEvents: readonly CitedEvent[];
}

export function* readPersonEvidence(tree: FamilyTree, person: Person): ChunkedTask<PersonEvidence> {
  let names: NameEvidence[] = [];
  const records: RecordEvidence[] = [];

  function visitRecord(record: Person | Family): void {
    const node = readRecordWithoutEvents(tree, record);
    if (record === person) names = readNameEvidence(tree, person, readNames(node));
    const nameNodes = record === person ? names.map((name) => name.node) : [];
    records.push(readRecordEvidence(tree, record, node, nameNodes));
  }

  const recordTask = forEachInBatches(listDetailRecords(person), visitRecord, RECORD_BATCH_SIZE);
  yield* scaleProgress(recordTask, 0, 0.5);
  const citedEvents = yield* scaleProgress(readCitedEvents(tree, person), 0.5, 1);
  return { names, records, citedEvents };
}
