import type { z } from 'zod';

/** Callers keep `value` itself, because the schema's output omits the fields of later releases. */
export function isValid<Value>(schema: z.ZodType<Value>, value: unknown): value is Value {
  return schema.safeParse(value).success;
}
