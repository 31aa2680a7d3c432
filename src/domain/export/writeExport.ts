import { TextEncoder } from '@exodus/bytes/encoding-lite.js';

import { assignXrefs, SUBMITTER_XREF } from './assignXrefs';
import { normalizeNode } from './normalizeNode';
import type { ExportPlan } from './planExport';
import { mapPointers, prepareRecord, type ExportRecord } from './prepareRecord';
import { serializeRecord } from './serializeRecord';
import { MONTH_CODES } from '../gedcom/date/monthNames';
import { createNode, createPointerNode } from '../model/editNodes';
import type { GedNode } from '../model/GedNode';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../task/ChunkedTask';

/** Returns the UTF-8 bytes of the GEDCOM 5.5.1 file that `plan` describes. */
export function* writeExport(plan: ExportPlan): ChunkedTask<Uint8Array> {
  const xrefs = yield* scaleProgress(assignXrefs(plan), 0, 0.02);
  const encoder = new TextEncoder();
  const encodedRecords: Uint8Array[] = [];
  let byteCount = 0;

  function writeNode(node: GedNode, xref?: string): void {
    const encodedRecord = encoder.encode(serializeRecord(node, xref));
    encodedRecords.push(encodedRecord);
    byteCount += encodedRecord.length;
  }

  function writeRecord(record: ExportRecord): void {
    const node = prepareRecord(plan, record);
    if (node === null) throw new Error(`plan.records holds the omitted record ${record.xref}`);
    const linkedNode = mapPointers(plan.tree, node, (target) => xrefs.get(target) ?? null);
    writeNode(normalizeNode({ ...linkedNode, pointer: null }), xrefs.get(record));
  }

  writeNode(createHeader(plan.request.currentDate));
  writeNode(createNode('SUBM', '', [createNode('NAME', 'Goldbough user')]), SUBMITTER_XREF);
  yield* scaleProgress(forEachInBatches(plan.records, writeRecord, 1), 0.02, 0.98);
  writeNode(createNode('TRLR'));
  return yield* scaleProgress(concatenateBytes(encodedRecords, byteCount), 0.98, 1);
}

function createHeader(date: Date): GedNode {
  const monthCode = MONTH_CODES.gregorian[date.getMonth()];
  return createNode('HEAD', '', [
    createNode('SOUR', 'GOLDBOUGH', [createNode('NAME', 'Goldbough')]),
    createNode('DATE', `${date.getDate()} ${monthCode} ${date.getFullYear()}`),
    createPointerNode('SUBM', SUBMITTER_XREF),
    createNode('GEDC', '', [createNode('VERS', '5.5.1'), createNode('FORM', 'LINEAGE-LINKED')]),
    createNode('CHAR', 'UTF-8'),
  ]);
}

function* concatenateBytes(
  parts: readonly Uint8Array[],
  byteCount: number,
): ChunkedTask<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  yield* forEachInBatches(parts, (part) => {
    bytes.set(part, offset);
    offset += part.length;
  });
  return bytes;
}
