import { ApiError, NetworkError, ResponseSchemaError } from '@guide/core/api';

/** Returns the key of the text for `error`, in the `common` namespace of the app and the website. */
export function getRequestErrorKey(error: unknown) {
  if (error instanceof ApiError) return `problems.${error.problem.code}` as const;
  if (error instanceof ResponseSchemaError) return 'errors.responseSchema';
  return error instanceof NetworkError ? 'errors.network' : 'errors.unknown';
}
