import { z } from 'zod';
import { problemCodeSchema, type ProblemCode } from './problem-codes';

export const PROBLEM_MEDIA_TYPE = 'application/problem+json';

/** An RFC 9457 problem document. Clients branch on `code`, which is stable. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: problemCodeSchema,
  detail: z.string().optional(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The server responded with a problem document. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail ?? problem.title}`);
    this.problem = problem;
  }
}

/** Returns `null` unless `error` is an `ApiError`. */
export function getProblemCode(error: unknown): ProblemCode | null {
  return error instanceof ApiError ? error.problem.code : null;
}

/**
 * The server's response did not arrive: no connection, a timeout, or a response from a proxy.
 * The server may still have processed the request.
 */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}

/** A JSON response with a success status does not match the route's `response` schema. */
export class ResponseSchemaError extends Error {
  override readonly name = 'ResponseSchemaError';

  constructor(routeName: string, cause: z.ZodError) {
    super(`The response to ${routeName} does not match its schema:\n${z.prettifyError(cause)}`, {
      cause,
    });
  }
}
