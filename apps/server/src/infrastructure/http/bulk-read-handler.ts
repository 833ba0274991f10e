import type { FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';
import { getClientKey } from '../rate-limits';
import { createWorkQueue } from '../work-queue';
import { encodePublicJson, preparePublicReply, selectContentEncoding } from './public-json';

const CDN_SECONDS = 60;
/** Leaves at least four fifths of a busy event loop to other requests. */
const PAUSE_FACTOR = 4;

/** Returns the handler of a public route whose response is large: throttled, compressed and cacheable. */
export function createBulkReadHandler<
  TSchema extends z.ZodType,
  TInput extends { request: FastifyRequest; reply: FastifyReply },
>(route: { response: TSchema }, readBody: (input: TInput) => Promise<z.output<TSchema>>) {
  const enqueueTask = createWorkQueue({
    concurrency: 1,
    getPauseMs: (taskDurationMs) => PAUSE_FACTOR * taskDurationMs,
  });
  return (input: TInput): Promise<Buffer> =>
    enqueueTask(async () => {
      const json = JSON.stringify(route.response.parse(await readBody(input)));
      const encoding = selectContentEncoding(input.request);
      return preparePublicReply(input.reply, await encodePublicJson(json, encoding, CDN_SECONDS));
    }, getClientKey(input.request.ip));
}
