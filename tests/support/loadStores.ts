import type { Services } from '@/services/Services';
import { createStores, type Stores } from '@/stores/createStores';
import type { OpenFile } from '@/stores/OpenFile';
import { getPerson } from '@tests/builders/buildTree';

import type { FileContent } from './createTestFileServices';
import type { TestServices } from './createTestServices';

/** Returns the stores as they are after a launch. A second call simulates a restart. */
export async function loadStores(services: Services) {
  const stores = createStores(services);
  await stores.loadPersistedState();
  return stores;
}

/** Opens `content` through the real import path, without a UI. */
export async function importContent(
  stores: Stores,
  services: TestServices,
  content: FileContent,
  fileName?: string,
) {
  await stores.openFile.getState().importFile(services.createExternalFile(content, fileName));
  const { openFile, importFailure } = stores.openFile.getState();
  if (!openFile || importFailure) throw new Error(`The import failed: ${importFailure?.reason}`);
  return openFile;
}

/** Saves a note on the person of `file` whose key in `TreeSpec.people` is `personId`. */
export function saveNote({ notes }: Stores, file: OpenFile, personId: string, text: string) {
  notes.getState().editNote(file, getPerson(file.tree, personId), text);
  return notes.getState().saveChanges();
}
