import type { z } from 'zod';

/** Returns `undefined` if `json` is `null`, is damaged or does not match `schema`. */
export function parseStoredJson<TValue>(
  schema: z.ZodType<TValue>,
  json: string | null,
): TValue | undefined {
  if (json === null) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
