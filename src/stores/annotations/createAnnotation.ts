import { createFingerprint } from '@/domain/analysis/matching/createFingerprint';
import type { Person } from '@/domain/model/records';
import { getPairRecordId, getPersonRecordId } from '@/storage/recordIds';
import type { DismissedDuplicate, PersonAnnotation } from '@/storage/schemas';

import type { OpenFile } from '../OpenFile';

/** Returns the fields that attach a bookmark or note to `person`. */
export function createPersonAnnotation(
  { fileHash, fileName, tree }: OpenFile,
  person: Person,
): PersonAnnotation {
  return {
    id: getPersonRecordId(fileHash, person.xref),
    fileHash,
    fileName,
    xref: person.xref,
    fingerprint: createFingerprint(tree, person),
  };
}

/** A file has at most one home person, so the record's id is the content hash. */
export function createHomePersonAnnotation(file: OpenFile, person: Person): PersonAnnotation {
  return { ...createPersonAnnotation(file, person), id: file.fileHash };
}

export function createDismissedDuplicate(
  { fileHash, fileName, tree }: OpenFile,
  personA: Person,
  personB: Person,
): DismissedDuplicate {
  return {
    id: getPairRecordId(fileHash, personA.xref, personB.xref),
    fileHash,
    fileName,
    xrefA: personA.xref,
    xrefB: personB.xref,
    fingerprintA: createFingerprint(tree, personA),
    fingerprintB: createFingerprint(tree, personB),
  };
}
