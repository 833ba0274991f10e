import { finished } from 'node:stream/promises';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { createWorkQueue } from '../work-queue';

/**
 * Parsing a body takes about four times its size in memory. The app's photos are in the second class,
 * so slow or large uploads of the first cannot delay them.
 */
const SIZE_CLASSES = [
  { minBytes: 1024 * 1024, concurrency: 3 },
  { minBytes: 256 * 1024, concurrency: 24 },
];

/** Returns the most bytes that Fastify will buffer. It rejects an oversized body without reading it. */
function getBufferedByteCount({ headers, routeOptions: { bodyLimit } }: FastifyRequest): number {
  if (headers['transfer-encoding']) return bodyLimit;
  const byteCount = Number(headers['content-length'] ?? 0);
  return byteCount > bodyLimit ? 0 : byteCount;
}

/**
 * Returns a function that resolves when the request's body may be read. Until then it stays in the
 * socket. The slot is held until the response has closed and `getHandlerResult()` has settled, since
 * a handler keeps the body after its client disconnects.
 */
export function createUploadAdmission() {
  const queues = SIZE_CLASSES.map(({ minBytes, concurrency }) => ({
    minBytes,
    enqueueTask: createWorkQueue({ concurrency }),
  }));

  return (reply: FastifyReply, clientKey: string, getHandlerResult: () => unknown) =>
    new Promise<void>((resolve, reject) => {
      const byteCount = getBufferedByteCount(reply.request);
      const queue = queues.find(({ minBytes }) => byteCount >= minBytes);
      if (!queue) return resolve();

      async function holdSlot(): Promise<void> {
        resolve();
        await Promise.allSettled([finished(reply.raw)]);
        await Promise.allSettled([getHandlerResult()]);
      }
      queue.enqueueTask(holdSlot, clientKey).catch(reject);
    });
}
