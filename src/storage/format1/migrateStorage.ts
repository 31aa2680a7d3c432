import type { z } from 'zod';

import { convertAnnotations } from './convertAnnotations';
import { dismissedDuplicateSchema, markerSchema, noteSchema } from './schemas';
import { createRepository, type KeyLayout, type StorageServices } from '../createRepository';
import { getFileKey } from '../recordIds';
import type { DataProblem, LoadResult, Repository, StoredRecord } from '../Repository';
import type { AnnotatedPerson, KnownFile, RecentFile } from '../schemas';

interface MigrationRepositories {
  readonly annotatedPeople: Repository<AnnotatedPerson>;
  readonly knownFiles: Repository<KnownFile>;
  readonly recents: Repository<RecentFile>;
}

interface Format1Records<Item> extends LoadResult<Item> {
  /** Removes the keys, after copying each corrupt value to a backup key. */
  readonly removeAll: () => Promise<unknown>;
}

/**
 * Moves the annotations of format 1 to format 2, and returns the problem of their values. It removes
 * no key until every record is written, and replaces no record, so it can end anywhere and run again.
 */
export async function migrateStorage(
  services: StorageServices,
  { annotatedPeople, knownFiles, recents }: MigrationRepositories,
): Promise<DataProblem | null> {
  const sources = await Promise.all([
    loadFormat1Records(services, 'note', noteSchema, 'keyPerRecord'),
    loadFormat1Records(services, 'bookmarks', markerSchema),
    loadFormat1Records(services, 'dismissedDuplicates', dismissedDuplicateSchema),
    loadFormat1Records(services, 'homePeople', markerSchema),
  ]);
  if (sources.every(({ records, problem }) => records.length === 0 && !problem)) return null;

  const [notes, bookmarks, dismissedDuplicates, homePeople] = sources;
  const { people, files } = convertAnnotations({
    notes: notes.records,
    bookmarks: bookmarks.records,
    dismissedDuplicates: dismissedDuplicates.records,
    homePeople: homePeople.records,
  });
  const recentFiles = (await recents.load()).records.map(describeRecentFile);
  await addMissingRecords(knownFiles, [...recentFiles, ...files]);
  await addMissingRecords(annotatedPeople, people);
  for (const source of sources) await source.removeAll();
  return sources.find(({ problem }) => problem)?.problem ?? null;
}

async function loadFormat1Records<Item extends StoredRecord>(
  services: StorageServices,
  name: string,
  recordSchema: z.ZodType<Item>,
  keyLayout?: KeyLayout,
): Promise<Format1Records<Item>> {
  const repository = createRepository(services, name, recordSchema, keyLayout);
  const result = await repository.load();
  const ids = result.records.map(({ id }) => id);
  return { ...result, removeAll: () => repository.save(new Map(), ids) };
}

function describeRecentFile(file: RecentFile): KnownFile {
  const { contentHash, fileName, personCount, openedAt } = file;
  return { id: getFileKey(contentHash), fileName, personCount, addedAt: openedAt };
}

async function addMissingRecords<Item extends StoredRecord>(
  repository: Repository<Item>,
  addedRecords: readonly Item[],
): Promise<void> {
  const records = new Map((await repository.load()).records.map((record) => [record.id, record]));
  const addedIds: string[] = [];
  for (const record of addedRecords) {
    if (records.has(record.id)) continue;
    records.set(record.id, record);
    addedIds.push(record.id);
  }
  const refusal = await repository.save(records, addedIds);
  if (refusal) throw new Error(`A migrated record was refused: ${refusal}`);
}
