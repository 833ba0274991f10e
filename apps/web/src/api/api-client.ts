import { ApiError, createApiClient } from '@guide/core/api';

/** The browser adds the session cookie, so the client needs no tokens. */
export const api = createApiClient({ baseUrl: '', fetch });

export function getProblemCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.problem.code : undefined;
}
