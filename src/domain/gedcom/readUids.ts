import type { LineReader } from './lines/LineReader';

/** A GUID without punctuation. PAF and its successors append a four-digit checksum. */
const GUID_PATTERN = /^[0-9A-F]{32}(?:[0-9A-F]{4})?$/;
const GUID_LENGTH = 32;

/** An empty value, a null GUID, or a record number, which is as unstable as an xref. */
const NON_IDENTIFYING_PATTERN = /^(?:0*|I?\d{1,7})$/;

/** Consumes an INDI record and returns its UID and _UID values in one notation. */
export function readUids(reader: LineReader): string[] {
  const uids: string[] = [];
  reader.skipLine();
  while (reader.level > 0) {
    if (reader.tag === 'UID' || reader.tag === '_UID')
      uids.push(normalizeUid(reader.readStructureValue()));
    else reader.skipStructure();
  }
  return uids.filter((uid) => !NON_IDENTIFYING_PATTERN.test(uid));
}

function normalizeUid(value: string): string {
  const uid = value.replace(/[{}\s-]/g, '').toUpperCase();
  return GUID_PATTERN.test(uid) ? uid.slice(0, GUID_LENGTH) : uid;
}
