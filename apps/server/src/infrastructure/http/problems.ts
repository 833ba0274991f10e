import { STATUS_CODES } from 'node:http';
import { PROBLEM_MEDIA_TYPE, type Problem, type ProblemCode } from '@guide/core/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { findPostgresError, isTransientDatabaseError } from '../database/database-errors';

/** SQLSTATE class of a value outside the range or format of its column type. */
const DATA_EXCEPTION_CLASS = '22';

interface ProblemOptions extends ErrorOptions {
  errors?: Problem['errors'];
  retryAfterSeconds?: number;
}

/** Ends a request with an RFC 9457 problem document. */
export class ProblemError extends Error {
  override readonly name = 'ProblemError';

  constructor(
    readonly status: number,
    readonly code: Exclude<ProblemCode, 'unknown'>,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail, options);
  }
}

export function createNotFoundError(recordName: string, id: string): ProblemError {
  return new ProblemError(404, 'not-found', `${recordName} ${id} does not exist`);
}

function convertToProblemError(error: FastifyError | ProblemError): ProblemError {
  if (error instanceof ProblemError) return error;
  if (error.validation) {
    const errors = error.validation
      .slice(0, 20)
      .map(({ instancePath, message = 'Invalid value' }) => ({
        path: instancePath.slice(1).replaceAll('/', '.'),
        message,
      }));
    return new ProblemError(400, 'invalid-request', `Invalid request ${error.validationContext}`, {
      errors,
    });
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    const code = error.statusCode === 413 ? 'body-too-large' : 'invalid-request';
    return new ProblemError(error.statusCode, code, error.message);
  }
  if (findPostgresError(error)?.code?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ProblemError(400, 'invalid-request', 'A value is outside the supported range');
  }
  if (isTransientDatabaseError(error)) {
    return new ProblemError(
      503,
      'database-unavailable',
      'The database is temporarily unavailable',
      { retryAfterSeconds: 1 },
    );
  }
  return new ProblemError(500, 'internal-error', 'The server failed to process the request');
}

export function sendProblem(
  error: FastifyError | ProblemError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { status, code, message, options } = convertToProblemError(error);
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (status === 401) reply.header('www-authenticate', 'Bearer');
  if (options.retryAfterSeconds !== undefined)
    reply.header('retry-after', options.retryAfterSeconds);

  const problem: Problem = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    errors: options.errors,
  };
  reply
    .status(status)
    .header('cache-control', 'no-store')
    .type(PROBLEM_MEDIA_TYPE)
    .send(JSON.stringify(problem));
}
