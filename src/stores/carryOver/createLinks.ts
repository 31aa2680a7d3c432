import { createFingerprints } from '@/domain/analysis/matching/createFingerprints';
import { FINGERPRINT_VERSION } from '@/domain/analysis/matching/PersonFingerprint';
import type { Person } from '@/domain/model/records';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { getFileKey } from '@/storage/recordIds';

import type { PersonRecords } from '../annotations/annotationIndex';
import type { Link } from '../annotations/editLinks';
import { getFileAnnotations } from '../annotations/fileAnnotations';
import type { OpenFile } from '../OpenFile';

type ParsedFile = Pick<OpenFile, 'fileHash' | 'tree'>;

/** Returns a link, with a new fingerprint, for each entry of `targetsByPersonId`. */
export function* createLinks(
  file: ParsedFile,
  targetsByPersonId: ReadonlyMap<string, Person>,
): ChunkedTask<Link[]> {
  const source = getFingerprintSource(file);
  const targets = [...new Set(targetsByPersonId.values())];
  const fingerprints = yield* createFingerprints(file.tree, targets);
  return [...targetsByPersonId].flatMap(([personId, target]) => {
    const facts = fingerprints.get(target);
    return facts ? [{ personId, xref: target.xref, fingerprint: { ...facts, source } }] : [];
  });
}

/** Returns the file's links whose stored fingerprints have another source, each with a new one. */
export function findOutdatedLinks(records: PersonRecords, file: ParsedFile): ChunkedTask<Link[]> {
  const source = getFingerprintSource(file);
  const targetsByPersonId = new Map<string, Person>();
  for (const [xref, people] of getFileAnnotations(records, file.fileHash).peopleByXref) {
    const target = file.tree.peopleByXref.get(xref);
    for (const { id, fingerprint } of people) {
      if (target && fingerprint.source !== source) targetsByPersonId.set(id, target);
    }
  }
  return createLinks(file, targetsByPersonId);
}

function getFingerprintSource({ fileHash, tree }: ParsedFile): string {
  return `${getFileKey(fileHash)}:${tree.encoding}:${FINGERPRINT_VERSION}`;
}
