/** Returns the id of the person's bookmark or note. */
export function getPersonRecordId(fileHash: string, xref: string): string {
  return `${fileHash}:${xref}`;
}

/** Returns the id of a dismissed duplicate, which is the same for both orders of the xrefs. */
export function getPairRecordId(fileHash: string, xrefA: string, xrefB: string): string {
  return xrefA < xrefB ? `${fileHash}:${xrefA}:${xrefB}` : `${fileHash}:${xrefB}:${xrefA}`;
}
