import { z } from 'zod';

import type { Services } from '@/services/Services';

import { parseJson } from './parseJson';
import type { LoadResult } from './Repository';
import { STORAGE_FORMAT_VERSION } from './schemas';

export type StorageServices = Pick<Services, 'keyValueStorage' | 'clock'>;

/** Android writes a value above about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;

const versionSchema = z.object({ version: z.int().positive() });
const storedValueSchema = versionSchema.extend({ records: z.array(z.unknown()) });

interface RecordStorage<Item> {
  /** Reads the values of `keys`, and remembers their problems for later writes. */
  readRecords(keys: readonly string[]): Promise<LoadResult<Item>>;
  /** Replaces the value of `key`. An empty `records` removes the key. */
  writeRecords(key: string, records: readonly Item[]): Promise<void>;
  listCorruptKeys(): string[];
}

/**
 * Reads and writes values of the form `{ version, records }`. It copies a corrupt value to a
 * backup key before replacing it, and never replaces a value of a newer format version.
 */
export function createRecordStorage<Item>(
  { keyValueStorage, clock }: StorageServices,
  recordSchema: z.ZodType<Item>,
): RecordStorage<Item> {
  const corruptValuesByKey = new Map<string, string>();
  const newerVersionKeys = new Set<string>();

  async function readRecords(keys: readonly string[]): Promise<LoadResult<Item>> {
    const entries = await keyValueStorage.getItems(keys);
    corruptValuesByKey.clear();
    newerVersionKeys.clear();
    const records = entries.flatMap(([key, value]) => {
      if (value === null) return [];
      const result = parseStoredValue(value, recordSchema);
      if (result.problem === 'corrupt') corruptValuesByKey.set(key, value);
      if (result.problem === 'newerVersion') newerVersionKeys.add(key);
      return result.records;
    });
    if (newerVersionKeys.size > 0) return { records, problem: 'newerVersion' };
    return { records, problem: corruptValuesByKey.size > 0 ? 'corrupt' : null };
  }

  async function writeRecords(key: string, records: readonly Item[]): Promise<void> {
    if (newerVersionKeys.has(key)) {
      throw new Error(`key ${key} holds a format version above ${STORAGE_FORMAT_VERSION}`);
    }
    await backUpCorruptValue(key);
    if (records.length === 0) await keyValueStorage.removeItem(key);
    else await keyValueStorage.setItem(key, serializeRecords(records));
  }

  async function backUpCorruptValue(key: string): Promise<void> {
    const corruptValue = corruptValuesByKey.get(key);
    if (corruptValue === undefined) return;
    const backupKey = `backup:${clock.getCurrentDate().toISOString()}:${key}`;
    await keyValueStorage.setItem(backupKey, corruptValue);
    corruptValuesByKey.delete(key);
  }

  return { readRecords, writeRecords, listCorruptKeys: () => [...corruptValuesByKey.keys()] };
}

function parseStoredValue<Item>(value: string, recordSchema: z.ZodType<Item>): LoadResult<Item> {
  const json = parseJson(value);
  const version = versionSchema.safeParse(json).data?.version;
  if (version && version > STORAGE_FORMAT_VERSION) return { records: [], problem: 'newerVersion' };

  const entries = storedValueSchema.safeParse(json).data?.records;
  if (!entries) return { records: [], problem: 'corrupt' };
  const records = entries
    .map((entry) => recordSchema.safeParse(entry).data)
    .filter((record) => record !== undefined);
  return { records, problem: records.length < entries.length ? 'corrupt' : null };
}

function serializeRecords(records: readonly unknown[]): string {
  const value = JSON.stringify({ version: STORAGE_FORMAT_VERSION, records });
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) {
    throw new RangeError(`records must fit in ${MAX_VALUE_BYTE_COUNT} bytes, got ${byteCount}`);
  }
  return value;
}
