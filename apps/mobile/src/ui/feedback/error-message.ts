import { ApiError, NetworkError } from '@guide/core/api';

/** SQLite and the file system report this only in the message. */
const STORAGE_FULL_PATTERN = /disk is full|no space left/i;

/** Returns the key of the `common` text that explains `error` to the user. */
export function getErrorMessageKey(error: unknown) {
  if (error instanceof NetworkError) return 'errors.network';
  if (STORAGE_FULL_PATTERN.test(String(error))) return 'errors.storageFull';
  switch (error instanceof ApiError && error.problem.status) {
    case 401:
      return 'errors.unauthorized';
    case 403:
      return 'errors.forbidden';
    case 404:
      return 'errors.notFound';
    case 429:
      return 'errors.rateLimited';
    default:
      return 'errors.unknown';
  }
}
