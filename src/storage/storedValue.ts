import { z } from 'zod';

import { isValid } from './isValid';
import { parseJson } from './parseJson';
import type { LoadResult } from './Repository';
import { STORAGE_FORMAT_VERSION } from './schemas';

/** Android writes a value above about 2 MB, but cannot read it back. */
const MAX_VALUE_BYTE_COUNT = 1_900_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

const versionSchema = z.object({ version: z.int().positive() });
const storedValueSchema = versionSchema.extend({ records: z.array(z.unknown()) });

export function serializeRecords(records: readonly unknown[]): string {
  return JSON.stringify({ version: STORAGE_FORMAT_VERSION, records });
}

export function parseRecords<Item>(value: string, recordSchema: z.ZodType<Item>): LoadResult<Item> {
  const json = parseJson(value);
  const version = versionSchema.safeParse(json).data?.version;
  if (version && version > STORAGE_FORMAT_VERSION) return { records: [], problem: 'newerVersion' };

  const entries = storedValueSchema.safeParse(json).data?.records;
  if (!entries) return { records: [], problem: 'corrupt' };
  const records = entries.filter((entry) => isValid(recordSchema, entry));
  return { records, problem: records.length < entries.length ? 'corrupt' : null };
}

export function isValueTooLarge(value: string): boolean {
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTE_COUNT) return false;
  return new TextEncoder().encode(value).length > MAX_VALUE_BYTE_COUNT;
}
