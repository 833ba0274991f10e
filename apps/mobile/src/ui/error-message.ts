import { ApiError, NetworkError } from '@guide/core/api';

/** Returns the key of the `common` text that explains `error` to the user. */
export function getErrorMessageKey(error: unknown) {
  if (error instanceof NetworkError) return 'errors.network';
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
