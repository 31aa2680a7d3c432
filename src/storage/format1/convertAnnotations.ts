import type { Format1Annotations, Format1PersonAnnotation } from './schemas';
import { getFileKey } from '../recordIds';
import type { AnnotatedPerson, KnownFile } from '../schemas';

interface ConvertedAnnotations {
  readonly people: AnnotatedPerson[];
  readonly files: KnownFile[];
}

/** Returns the person id for a format 1 id, `<hash>:<xref>`. */
export function convertRecordId(recordId: string): string {
  return recordId.replace(/^[^:]*/, getFileKey);
}

/** The id of a person who was annotated in format 2 has a suffix after the xref. */
export function isConvertedPerson({ id, links }: AnnotatedPerson): boolean {
  const fileKey = getFileKey(id);
  return id === `${fileKey}:${links[fileKey] ?? ''}`;
}

/**
 * Returns one person for each annotated xref of each file. The ids depend only on the input, so a
 * repeated migration and a backup of the same data give the same people.
 */
export function convertAnnotations(annotations: Format1Annotations): ConvertedAnnotations {
  const peopleById = new Map<string, AnnotatedPerson>();
  const filesByKey = new Map<string, KnownFile>();

  function getPerson(annotation: Format1PersonAnnotation): AnnotatedPerson {
    const { fileHash, fileName, xref, fingerprint } = annotation;
    const fileKey = getFileKey(fileHash);
    const id = convertRecordId(`${fileHash}:${xref}`);
    const person = peopleById.get(id) ?? { id, fingerprint, links: { [fileKey]: xref } };
    peopleById.set(id, person);
    filesByKey.set(fileKey, { id: fileKey, fileName });
    return person;
  }

  for (const note of annotations.notes) {
    if (note.text.trim() !== '')
      getPerson(note).note = { text: note.text, updatedAt: note.updatedAt };
  }
  for (const bookmark of annotations.bookmarks) {
    getPerson(bookmark).bookmark = { isSet: true, updatedAt: bookmark.createdAt };
  }
  for (const home of annotations.homePeople) {
    getPerson(home).home = { isSet: true, updatedAt: home.createdAt };
  }
  for (const [index, pair] of annotations.dismissedDuplicates.entries()) {
    const first = getPerson({ ...pair, xref: pair.xrefA, fingerprint: pair.fingerprintA });
    const second = getPerson({ ...pair, xref: pair.xrefB, fingerprint: pair.fingerprintB });
    // A pair had no timestamp. This one keeps the order, and precedes every later edit.
    const flag = { isSet: true, updatedAt: new Date(index).toISOString() };
    first.dismissedPairs = { ...first.dismissedPairs, [second.id]: flag };
  }
  return { people: [...peopleById.values()], files: [...filesByKey.values()] };
}
