import { hash } from 'node:crypto';

/** Returns a hash of `content`, which a client sends as `expectedVersion` for optimistic locking. */
export function computeVersion(content: unknown): string {
  return hash('sha256', JSON.stringify(content), 'base64url');
}
