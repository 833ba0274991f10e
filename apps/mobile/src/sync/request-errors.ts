import { ApiError, NetworkError, UPDATE_REQUIRED_STATUS } from '@guide/core/api';

const TRANSIENT_CLIENT_STATUSES = [401, 408, UPDATE_REQUIRED_STATUS, 429];

/** Returns whether the same request can succeed later, if necessary after an app update. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return error instanceof NetworkError;
  return error.problem.status >= 500 || TRANSIENT_CLIENT_STATUSES.includes(error.problem.status);
}

/** Returns whether the server has rejected the request, and would reject it again. */
export function isPermanentRejection(error: unknown): error is ApiError {
  return error instanceof ApiError && !isTransientError(error);
}
