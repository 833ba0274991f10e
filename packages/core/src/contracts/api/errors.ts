import { z } from 'zod';

/** An RFC 9457 problem document. Clients branch on `code`, which is stable. */
export const problemSchema = z.object({
  type: z.string(),
  title: z.string(),
  status: z.int(),
  code: z.string(),
  detail: z.string().optional(),
  errors: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
});
export type Problem = z.infer<typeof problemSchema>;

/** The server answered with a problem document. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail ?? problem.title}`);
    this.problem = problem;
  }
}

/**
 * No valid response arrived: no connection, a timeout, or a reply from a proxy or captive portal.
 * The server may still have processed the request.
 */
export class NetworkError extends Error {
  override readonly name = 'NetworkError';
}
