import { getAnnotations } from '@/stores/annotations/annotationStores';

import type { TestServices } from './createTestServices';
import { launchStores, loadStores } from './launchStores';

export const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace: 'Clun' };
export const BEN = { name: 'Ben /Cole/', birthDate: '9 JUL 1882' };
/** Has neither a date nor a relative, so he is never matched automatically. */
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

/** Returns the notes that a restart would load, as `[fileName, fullName, text]`. */
export async function readStoredNotes(services: TestServices) {
  const { notes } = getAnnotations(await loadStores(services));
  return notes.map(({ fileName, fingerprint, text }) => [fileName, fingerprint.fullName, text]);
}
