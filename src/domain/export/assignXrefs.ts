import type { ExportPlan } from './planExport';
import type { ExportRecord } from './prepareRecord';
import { getRecordPeople } from '../model/relatives';
import { forEachInBatches, type ChunkedTask } from '../task/ChunkedTask';

export const SUBMITTER_XREF = '@SUBMITTER@';

/** GEDCOM 5.5.1 allows 22 characters, of which the first after the at sign is alphanumeric. */
const VALID_XREF = /^@[A-Za-z0-9][\w-]{0,19}@$/;
/** Any other xref may spell a name. */
const NUMERIC_XREF = /^@[A-Z]?\d+@$/;
/** A longer number may be a date of birth, or identify a profile on a website. */
const SEQUENTIAL_XREF = /^@[A-Z]?\d{1,6}@$/;

/** Keeps each xref that is valid, unique and reveals no hidden person, and generates the rest. */
export function* assignXrefs(plan: ExportPlan): ChunkedTask<ReadonlyMap<ExportRecord, string>> {
  const xrefs = new Map<ExportRecord, string>();
  const usedXrefs = new Set([SUBMITTER_XREF]);
  let sequenceNumber = 0;

  yield* forEachInBatches(plan.records, (record) => {
    let xref = canKeepXref(plan, record) ? record.xref : null;
    while (xref === null || usedXrefs.has(xref)) xref = `@X${++sequenceNumber}@`;
    usedXrefs.add(xref);
    xrefs.set(record, xref);
  });
  return xrefs;
}

function canKeepXref({ redaction }: ExportPlan, record: ExportRecord): boolean {
  if (!VALID_XREF.test(record.xref)) return false;
  if (redaction === null) return true;
  const people = 'tag' in record ? [] : getRecordPeople(record);
  const isHidden = people.some((person) => redaction.hiddenPeople.has(person));
  return (isHidden ? SEQUENTIAL_XREF : NUMERIC_XREF).test(record.xref);
}
