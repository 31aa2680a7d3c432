import type { StoredRecord } from '@/storage/Repository';
import type { Annotation, Annotations } from '@/storage/schemas';

import type { RecordStore } from '../createRecordStore';
import type { Stores } from '../createStores';
import { mergeNotes } from './mergeNotes';
import { selectFileRecords } from './selectFileRecords';

// Operations on notes, bookmarks, dismissed duplicates and home people together.

function listAnnotationStores(stores: Stores): RecordStore<Annotation>[] {
  return [stores.notes, stores.bookmarks, stores.dismissedDuplicates, stores.homePeople];
}

/** Repeats the reads that have failed. Resolves to whether the stores now hold all stored data. */
export async function loadAnnotations(stores: Stores): Promise<boolean> {
  const loads = listAnnotationStores(stores).map((store) => store.getState().loadRecords());
  return (await Promise.all(loads)).every(Boolean);
}

export function getAnnotations(stores: Stores): Annotations {
  return {
    notes: [...stores.notes.getState().records.values()],
    bookmarks: [...stores.bookmarks.getState().records.values()],
    dismissedDuplicates: [...stores.dismissedDuplicates.getState().records.values()],
    homePeople: [...stores.homePeople.getState().records.values()],
  };
}

/**
 * Adds `annotations` without replacing a record; two versions of one note are merged. Resolves to
 * whether everything is saved.
 */
export async function addAnnotations(stores: Stores, annotations: Annotations): Promise<boolean> {
  const results = await Promise.all([
    addRecords(stores.notes, annotations.notes, mergeNotes),
    addRecords(stores.bookmarks, annotations.bookmarks),
    addRecords(stores.dismissedDuplicates, annotations.dismissedDuplicates),
    addRecords(stores.homePeople, annotations.homePeople),
  ]);
  return results.every(Boolean);
}

function addRecords<Item extends StoredRecord>(
  store: RecordStore<Item>,
  addedRecords: readonly Item[],
  mergeRecords: (existing: Item, added: Item) => Item = (existing) => existing,
): Promise<boolean> {
  const { records, putRecords } = store.getState();
  const changedRecords = new Map<string, Item>();
  for (const added of addedRecords) {
    const existing = changedRecords.get(added.id) ?? records.get(added.id);
    const merged = existing ? mergeRecords(existing, added) : added;
    if (merged !== existing) changedRecords.set(added.id, merged);
  }
  return putRecords([...changedRecords.values()]);
}

/** Resolves to whether all of the file's bookmarks and notes are gone from the storage. */
export async function deleteBookmarksAndNotes(stores: Stores, fileHash: string): Promise<boolean> {
  const results = await Promise.all([
    deleteFileRecords(stores.notes, fileHash),
    deleteFileRecords(stores.bookmarks, fileHash),
  ]);
  return results.every(Boolean);
}

export async function deleteAllFileAnnotations(stores: Stores, fileHash: string): Promise<void> {
  await Promise.all(
    listAnnotationStores(stores).map((store) => deleteFileRecords(store, fileHash)),
  );
}

async function deleteFileRecords(
  store: RecordStore<Annotation>,
  fileHash: string,
): Promise<boolean> {
  if (!(await store.getState().loadRecords())) return false;
  const ids = selectFileRecords(store.getState(), fileHash).map((record) => record.id);
  return store.getState().removeRecords(ids);
}
