import { createFingerprints } from '@/domain/analysis/matching/createFingerprints';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { forEachInBatches, type ChunkedTask } from '@/domain/task/ChunkedTask';

import type { PersonRecords } from '../annotations/annotationIndex';
import type { Link } from '../annotations/editLinks';
import { getFileAnnotations } from '../annotations/fileAnnotations';
import type { OpenFile } from '../OpenFile';

const COMPARISON_BATCH_SIZE = 100;

/** Returns a link, with a new fingerprint, for each entry of `targetsByPersonId`. */
export function* createLinks(
  tree: FamilyTree,
  targetsByPersonId: ReadonlyMap<string, Person>,
): ChunkedTask<Link[]> {
  const fingerprints = yield* createFingerprints(tree, [...new Set(targetsByPersonId.values())]);
  return [...targetsByPersonId].flatMap(([personId, target]) => {
    const fingerprint = fingerprints.get(target);
    return fingerprint ? [{ personId, xref: target.xref, fingerprint }] : [];
  });
}

/** Returns the file's links whose stored fingerprints differ from those that it gives now. */
export function* findOutdatedLinks(
  records: PersonRecords,
  { fileHash, tree }: Pick<OpenFile, 'fileHash' | 'tree'>,
): ChunkedTask<Link[]> {
  const targetsByPersonId = new Map<string, Person>();
  for (const [xref, people] of getFileAnnotations(records, fileHash).peopleByXref) {
    const target = tree.peopleByXref.get(xref);
    if (target) people.forEach(({ id }) => targetsByPersonId.set(id, target));
  }

  const outdatedLinks: Link[] = [];
  function addIfOutdated(link: Link): void {
    const person = records.get(link.personId);
    if (person && JSON.stringify(person.fingerprint) !== JSON.stringify(link.fingerprint))
      outdatedLinks.push(link);
  }
  const links = yield* createLinks(tree, targetsByPersonId);
  yield* forEachInBatches(links, addIfOutdated, COMPARISON_BATCH_SIZE);
  return outdatedLinks;
}
