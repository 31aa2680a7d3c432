import { addWarning, type TreeDraft } from './TreeDraft';
import { forEachInBatches, type ChunkedTask } from '../../task/ChunkedTask';

/**
 * Gives each record with an absent or repeated xref the next unused one of `@GEN1@`, `@GEN2@` and
 * so on. They depend only on the file, so notes and bookmarks find their person on every open.
 */
export function assignGeneratedXrefs(draft: TreeDraft): ChunkedTask<void> {
  const { peopleByXref, familiesByXref, supportingRecordsByXref } = draft;
  let sequenceNumber = 0;

  function generateXref(): string {
    let xref: string;
    do xref = `@GEN${++sequenceNumber}@`;
    while (peopleByXref.has(xref) || familiesByXref.has(xref) || supportingRecordsByXref.has(xref));
    return xref;
  }

  return forEachInBatches(draft.recordsWithoutUniqueXref, (record) => {
    const xref = generateXref();
    if ('tag' in record) {
      addWarning(draft, 'duplicateXref', null);
      supportingRecordsByXref.set(xref, { ...record, xref });
      return;
    }
    if (record.xref !== '') addWarning(draft, 'duplicateXref', record);
    record.xref = xref;
    if (record.kind === 'person') peopleByXref.set(xref, record);
    else familiesByXref.set(xref, record);
  });
}
