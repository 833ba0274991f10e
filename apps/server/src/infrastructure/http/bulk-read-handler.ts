import type { EventEmitter } from 'node:events';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { getClientKey } from '../rate-limits';
import { createWorkQueue } from '../work-queue';
import { encodePublicJson, preparePublicReply, selectContentEncoding } from './public-json';

const CDN_SECONDS = 60;
/** Leaves at least four fifths of a busy event loop to other requests. */
const PAUSE_FACTOR = 4;

/**
 * Returns a function that gives the pause after each task. There is none when `server` has received
 * only the task's own request since the previous task, because no other request could have waited.
 */
export function createPauseCalculator(server: EventEmitter): (taskDurationMs: number) => number {
  let requestCount = 0;
  server.on('request', () => (requestCount += 1));
  return (taskDurationMs) => {
    // The count is 0 for a task that was already queued.
    const isOnlyRequest = requestCount === 1;
    requestCount = 0;
    return isOnlyRequest ? 0 : PAUSE_FACTOR * taskDurationMs;
  };
}

/** Returns the handler of a public route whose response is large: throttled, compressed and cacheable. */
export function createBulkReadHandler<
  TSchema extends z.ZodType,
  TInput extends { request: FastifyRequest; reply: FastifyReply },
>(route: { response: TSchema }, readBody: (input: TInput) => Promise<z.output<TSchema>>) {
  let enqueueTask: ReturnType<typeof createWorkQueue> | undefined;
  return (input: TInput): Promise<Buffer> => {
    enqueueTask ??= createWorkQueue({
      concurrency: 1,
      getPauseMs: createPauseCalculator(input.request.server.server),
    });
    return enqueueTask(async () => {
      const json = JSON.stringify(route.response.parse(await readBody(input)));
      const encoding = selectContentEncoding(input.request);
      return preparePublicReply(input.reply, await encodePublicJson(json, encoding, CDN_SECONDS));
    }, getClientKey(input.request.ip));
  };
}
