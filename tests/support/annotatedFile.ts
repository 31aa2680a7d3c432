import { getNoteText, listLinkedFileKeys } from '@/stores/annotations/annotatedPerson';
import { getAnnotationIndex } from '@/stores/annotations/annotationIndex';
import { getFileAnnotations } from '@/stores/annotations/fileAnnotations';
import type { OpenFile } from '@/stores/OpenFile';

import type { TestServices } from './createTestServices';
import { launchStores, loadStores } from './launchStores';

export const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace: 'Clun' };
export const BEN = { name: 'Ben /Cole/', birthDate: '9 JUL 1882' };
/** Has neither a date nor a relative, so he is matched only while his record is unchanged. */
export const THOMAS = { name: 'Thomas /Howard/' };

/** Returns services whose last file, Cole.ged, has a bookmark on Ben and `notesByPersonId`. */
export async function createServicesWithNotes(notesByPersonId: Record<string, string>) {
  const app = await launchStores();
  const opening = app.openContent({ people: { ada: ADA, ben: BEN, thomas: THOMAS } }, 'Cole.ged');
  await jest.runAllTimersAsync();
  const file = await opening;
  for (const [personId, text] of Object.entries(notesByPersonId))
    await app.saveNote(file, personId, text);
  await app.toggleBookmark(file, 'ben');
  return app.services;
}

/** Returns the notes that a restart would load, as `[fileName, fullName, text]` for each link. */
export async function readStoredNotes(services: TestServices) {
  const { annotations, knownFiles } = await loadStores(services);
  return getAnnotationIndex(annotations.getState().records)
    .people.filter((person) => getNoteText(person) !== '')
    .flatMap((person) =>
      listLinkedFileKeys(person).map((fileKey) => [
        knownFiles.getState().records.get(fileKey)?.fileName,
        person.fingerprint.fullName,
        getNoteText(person),
      ]),
    );
}

/** Returns what `file` would show after a restart, with names in place of xrefs. */
export async function readStoredAnnotations(
  services: TestServices,
  { fileHash, tree }: Pick<OpenFile, 'fileHash' | 'tree'>,
) {
  const { records } = (await loadStores(services)).annotations.getState();
  const annotations = getFileAnnotations(records, fileHash);
  const getName = (xref: string) => tree.peopleByXref.get(xref)!.fullName;
  return {
    notes: Object.fromEntries(
      [...annotations.noteTextsByXref].map(([xref, text]) => [getName(xref), text]),
    ),
    bookmarks: [...annotations.bookmarkedXrefs].map(getName).sort(),
    home: annotations.homeXref && getName(annotations.homeXref),
    pairs: [...annotations.dismissedPairsByKey.values()]
      .map(([pair]) => [pair.ownerXref, pair.otherXref].map(getName).sort().join(' / '))
      .sort(),
  };
}
