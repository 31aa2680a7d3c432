import { getAnnotations } from '@/stores/annotations/annotationStores';
import { getPerson } from '@tests/builders/buildTree';

import { createTestServices, type TestServices } from './createTestServices';
import { importContent, loadStores, saveNote } from './loadStores';

export const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace: 'Clun' };
export const BEN = { name: 'Ben /Cole/', birthDate: '9 JUL 1882' };
/** Has neither a date nor a relative, so he is never matched automatically. */
export const THOMAS = { name: 'Thomas /Howard/' };

/** Returns services whose last file, Cole.ged, has a bookmark on Ben and `notesByPersonId`. */
export async function createServicesWithNotes(notesByPersonId: Record<string, string>) {
  const services = createTestServices();
  const stores = await loadStores(services);
  const importing = importContent(
    stores,
    services,
    { people: { ada: ADA, ben: BEN, thomas: THOMAS } },
    'Cole.ged',
  );
  await jest.runAllTimersAsync();
  const file = await importing;
  for (const [personId, text] of Object.entries(notesByPersonId))
    await saveNote(stores, file, personId, text);
  await stores.bookmarks.getState().toggleBookmark(file, getPerson(file.tree, 'ben'));
  return services;
}

/** Returns the notes that a restart would load, as `[fileName, fullName, text]`. */
export async function readStoredNotes(services: TestServices) {
  const { notes } = getAnnotations(await loadStores(services));
  return notes.map(({ fileName, fingerprint, text }) => [fileName, fingerprint.fullName, text]);
}
