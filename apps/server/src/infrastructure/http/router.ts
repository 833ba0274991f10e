import type { Readable } from 'node:stream';
import type { User } from '@guide/core/accounts';
import { getDefaultStatus, type RouteDefinition } from '@guide/core/api';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import type { ServerContext } from '../../server-module';
import { isTransientDatabaseError } from '../database/database-errors';
import { consumeRateLimit, getClientKey, type RateLimit } from '../rate-limits';
import { ProblemError } from './problems';
import { createRouteOptions } from './route-table';
import { assertStorableText } from './storable-text';
import { createUploadAdmission } from './upload-admission';

/** The authenticated member, read from the database when the request arrived. */
export interface Caller extends User {
  sessionId: string;
  /** The same for all accounts whose mail reaches one mailbox. Limits count by it. */
  mailboxKey: string;
  isSuspended: boolean;
}

type HandlerInput<TRoute extends RouteDefinition> = {
  [Name in ('params' | 'query' | 'body') & keyof TRoute]: z.output<TRoute[Name]>;
} & {
  caller: TRoute['access'] extends 'public' ? undefined : Caller;
  request: FastifyRequest;
  /** For headers and a status other than the default. The handler returns the body. */
  reply: FastifyReply;
};

type HandlerResult<TRoute extends RouteDefinition> = TRoute extends { response: z.ZodType }
  ? z.output<TRoute['response']> | Readable | Buffer
  : TRoute extends { responseMediaType: string }
    ? Uint8Array | string
    : void;

interface HandlerOptions {
  /** Counted across all instances: per mailbox, or per client address on a public route. */
  rateLimit?: RateLimit;
  /** Lets a suspended caller write. Set it only if the write affects no other member. */
  allowsSuspendedCaller?: boolean;
  /** Accepts NUL characters, for a handler that stores the request's text only as bytes. */
  allowsUnstorableText?: boolean;
}

export interface Router {
  /** The handler runs after the access check and validation. It rejects by throwing `ProblemError`. */
  registerRoute<TRoute extends RouteDefinition>(
    route: TRoute,
    handleRequest: (input: HandlerInput<TRoute>) => Promise<NoInfer<HandlerResult<TRoute>>>,
    options?: HandlerOptions,
  ): void;
}

interface RouterHooks {
  /** Rejects with a 401 problem when the request has no valid credentials. */
  authenticateRequest(request: FastifyRequest): Promise<Caller>;
  /** Awaited between a successful write and its response. */
  afterWrite(): Promise<void>;
}

function assertAccess(caller: Caller, route: RouteDefinition, options: HandlerOptions): void {
  if (route.access === 'moderator' && caller.role !== 'moderator') {
    throw new ProblemError(403, 'forbidden', `role must be moderator, received ${caller.role}`);
  }
  const isMemberRead = route.access === 'member' && route.method === 'GET';
  if (caller.isSuspended && !isMemberRead && !options.allowsSuspendedCaller) {
    throw new ProblemError(403, 'account-suspended', `Member ${caller.id} is suspended`);
  }
}

export function createRouter(
  app: FastifyInstance,
  context: ServerContext,
  hooks: RouterHooks,
): Router {
  const callersByRequest = new WeakMap<FastifyRequest, Caller>();
  const resultsByRequest = new WeakMap<FastifyRequest, Promise<unknown>>();
  const admitUpload = createUploadAdmission();

  /** A handler can fail in any way if the caller's account is deleted meanwhile. That becomes a 401. */
  async function rethrowHandlerError(request: FastifyRequest, error: unknown): Promise<never> {
    if (callersByRequest.has(request) && !isTransientDatabaseError(error))
      await hooks.authenticateRequest(request);
    throw error;
  }

  return {
    registerRoute(route, handleRequest, options = {}) {
      async function runHandler(request: FastifyRequest, reply: FastifyReply) {
        const values = { params: request.params, query: request.query, body: request.body };
        for (const name of ['params', 'query', 'body'] as const) {
          if (route[name] && !options.allowsUnstorableText) assertStorableText(values[name], name);
        }
        const caller = callersByRequest.get(request);
        if (options.rateLimit) {
          const key = `${route.method} ${route.path} ${caller?.mailboxKey ?? getClientKey(request.ip)}`;
          await consumeRateLimit(key, options.rateLimit, context);
        }

        reply.status(getDefaultStatus(route));
        // Fastify has replaced each value with the output of the route's schema.
        const input = { ...values, caller, request, reply } as HandlerInput<typeof route>;
        const result = await handleRequest(input).catch((error: unknown) =>
          rethrowHandlerError(request, error),
        );
        if (caller && route.method !== 'GET') await hooks.afterWrite();
        return result;
      }

      app.route({
        ...createRouteOptions(route),
        // Runs before the body is read, so an unauthorized upload is never buffered.
        async onRequest(request, reply) {
          reply.header('cache-control', 'no-store');
          if (route.access === 'public') return;
          const caller = await hooks.authenticateRequest(request);
          assertAccess(caller, route, options);
          callersByRequest.set(request, caller);
          await admitUpload(reply, caller.mailboxKey, () => resultsByRequest.get(request));
        },
        async handler(request, reply) {
          const result = runHandler(request, reply);
          resultsByRequest.set(request, result);
          return reply.send(await result);
        },
      });
    },
  };
}
