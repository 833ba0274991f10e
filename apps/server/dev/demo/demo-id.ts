import { hash } from 'node:crypto';

/** Derives a UUID from `key`, so that every start of the server finds the same demo rows. */
export function createDemoId(key: string): string {
  return `00000000-0000-4000-8000-${hash('sha256', key).slice(0, 12)}`;
}
