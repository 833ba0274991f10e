import { hash } from 'node:crypto';

/** Returns a token that a client sends back to show which state of `content` it has seen. */
export function computeVersion(content: unknown): string {
  return hash('sha256', JSON.stringify(content), 'base64url');
}
