import { ApiError } from '@guide/core/api';

/** Resolves to the code of the problem that rejected `request`, or to `null` when it succeeded. */
export async function getProblemCode(request: Promise<unknown>): Promise<string | null> {
  try {
    await request;
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.problem.code;
    throw error;
  }
}
