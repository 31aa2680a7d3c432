import { matchFingerprints } from '@/domain/analysis/matching/matchFingerprints';
import type { Person } from '@/domain/model/records';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { convertRecordId } from '@/storage/format1/convertAnnotations';
import { getFileKey } from '@/storage/recordIds';
import type { FilePreferences } from '@/storage/schemas';

import { getAnnotationIndex, type PersonRecords } from '../annotations/annotationIndex';
import type { OpenFile } from '../OpenFile';

/** The people of the open file, keyed by the ids of the annotated people whom they match. */
export type Matches = ReadonlyMap<string, Person>;

/** Matches everyone who is neither linked nor skipped in the file. It reads no other file. */
export function* matchUnlinkedPeople(
  records: PersonRecords,
  { fileHash, tree }: Pick<OpenFile, 'fileHash' | 'tree'>,
  assignedXrefs: FilePreferences['assignedXrefs'] = {},
): ChunkedTask<Matches> {
  const fileKey = getFileKey(fileHash);
  const { annotatedPeople, peopleById } = getAnnotationIndex(records);
  const people = annotatedPeople.filter(({ links }) => !(fileKey in links));
  if (people.length === 0) return new Map();

  const fingerprints = new Map(people.map(({ id, fingerprint }) => [id, fingerprint]));
  const matches = new Map(yield* matchFingerprints(fingerprints, tree));
  for (const [format1Id, xref] of Object.entries(assignedXrefs)) {
    const person = peopleById.get(convertRecordId(format1Id));
    const target = tree.peopleByXref.get(xref);
    if (person && target) matches.set(person.id, target);
  }
  return matches;
}
