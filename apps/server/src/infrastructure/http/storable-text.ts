import { ProblemError } from './problems';

/** With the `u` flag, the surrogate category matches unpaired surrogates only. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Rejects the characters that PostgreSQL cannot store, anywhere in a validated request value. */
export function assertStorableText(value: unknown, path: string): void {
  if (typeof value === 'string' && UNSTORABLE_CHARACTER_PATTERN.test(value)) {
    throw new ProblemError(
      400,
      'invalid-request',
      `${path} contains a NUL character or an unpaired surrogate`,
    );
  }
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return;
  for (const [key, propertyValue] of Object.entries(value)) {
    assertStorableText(key, path);
    assertStorableText(propertyValue, `${path}.${key}`);
  }
}
