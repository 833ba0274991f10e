import { hash } from 'node:crypto';
import { createNotFoundError, ProblemError } from './http/problems';

/** Returns a hash of `content`, which a client sends as `expectedVersion` for optimistic locking. */
export function computeVersion(content: unknown): string {
  return hash('sha256', JSON.stringify(content), 'base64url');
}

/** Call it while holding the record's lock. `version` is `undefined` if the record does not exist. */
export function assertExpectedVersion(
  expectedVersion: string | undefined,
  { name, id, version }: { name: string; id: string; version: string | undefined },
): void {
  if (!expectedVersion || expectedVersion === version) return;
  if (version === undefined) throw createNotFoundError(name, id);
  throw new ProblemError(409, 'record-changed', `${name} ${id} has changed since expectedVersion`);
}
