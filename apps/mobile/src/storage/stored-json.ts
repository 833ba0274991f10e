import type { z } from 'zod';

/** Returns `undefined` if `json` is damaged or does not match `schema`. */
export function parseStoredJson<TValue>(
  schema: z.ZodType<TValue>,
  json: string,
): TValue | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
