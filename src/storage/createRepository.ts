import type { z } from 'zod';

import type { Services } from '@/services/Services';

import type { LoadResult, Repository, StoredRecord, WriteRefusal } from './Repository';
import { isValueTooLarge, parseRecords, serializeRecords } from './storedValue';

export type StorageServices = Pick<Services, 'keyValueStorage' | 'clock'>;
export type KeyLayout = 'singleKey' | 'keyPerRecord';

/** Bounds the time for which serializing one batch blocks the JavaScript thread. */
const MAX_KEYS_PER_WRITE = 200;

/**
 * Stores the records under the key `name`, or each under `name:id` for `keyPerRecord`.
 * It copies a corrupt value to a backup key before replacing it, and never replaces a value of a
 * newer format version.
 */
export function createRepository<Item extends StoredRecord>(
  { keyValueStorage, clock }: StorageServices,
  name: string,
  recordSchema: z.ZodType<Item>,
  keyLayout: KeyLayout = 'singleKey',
): Repository<Item> {
  const corruptValuesByKey = new Map<string, string>();
  const newerVersionKeys = new Set<string>();

  function getKey(id: string): string {
    return keyLayout === 'singleKey' ? name : `${name}:${id}`;
  }

  async function listKeys(): Promise<string[]> {
    if (keyLayout === 'singleKey') return [name];
    return (await keyValueStorage.listKeys()).filter((key) => key.startsWith(`${name}:`));
  }

  async function load(): Promise<LoadResult<Item>> {
    const entries = await keyValueStorage.getItems(await listKeys());
    corruptValuesByKey.clear();
    newerVersionKeys.clear();
    const records = entries.flatMap(([key, value]) => {
      if (value === null) return [];
      const result = parseRecords(value, recordSchema);
      if (result.problem === 'corrupt') corruptValuesByKey.set(key, value);
      if (result.problem === 'newerVersion') newerVersionKeys.add(key);
      return result.records;
    });
    if (newerVersionKeys.size > 0) return { records, problem: 'newerVersion' };
    return { records, problem: corruptValuesByKey.size > 0 ? 'corrupt' : null };
  }

  async function save(
    records: ReadonlyMap<string, Item>,
    changedIds: readonly string[],
  ): Promise<WriteRefusal | null> {
    // Rewriting every corrupt value ends the notice at launch.
    const keys = [...changedIds.map(getKey), ...corruptValuesByKey.keys()];
    const recordsByKey = new Map<string, Item[]>(keys.map((key) => [key, []]));
    for (const record of records.values()) recordsByKey.get(getKey(record.id))?.push(record);

    await backUpCorruptValues();
    return writeValues(recordsByKey);
  }

  async function backUpCorruptValues(): Promise<void> {
    if (corruptValuesByKey.size === 0) return;
    const keyPrefix = `backup:${clock.getCurrentDate().toISOString()}:`;
    await keyValueStorage.setItems(
      [...corruptValuesByKey].map(([key, value]) => [keyPrefix + key, value]),
    );
    corruptValuesByKey.clear();
  }

  async function writeValues(recordsByKey: Map<string, Item[]>): Promise<WriteRefusal | null> {
    const emptyKeys: string[] = [];
    let entries: [string, string][] = [];
    let refusal: WriteRefusal | null = null;
    for (const [key, records] of recordsByKey) {
      const value = serializeRecords(records);
      if (newerVersionKeys.has(key)) refusal = 'newerVersion';
      else if (isValueTooLarge(value)) refusal = 'valueTooLarge';
      else if (records.length === 0) emptyKeys.push(key);
      else entries.push([key, value]);
      if (entries.length < MAX_KEYS_PER_WRITE) continue;
      await keyValueStorage.setItems(entries);
      entries = [];
    }
    if (entries.length > 0) await keyValueStorage.setItems(entries);
    // A removed record may have been merged into another, which must be written first.
    if (emptyKeys.length > 0 && !refusal) await keyValueStorage.removeItems(emptyKeys);
    return refusal;
  }

  return { load, save };
}
