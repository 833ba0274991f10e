import { existsSync } from 'node:fs';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { OperatorError } from '@guide/core/errors';
import type { FastifyInstance } from 'fastify';

const NON_PAGE_URL_PATTERN = /^\/(api|assets|metrics)([/?]|$)/;

/** Serves the single-page website: its hashed assets, and `index.html` for every page URL. */
export async function serveWebsite(
  scope: FastifyInstance,
  websiteDirectory: string,
): Promise<void> {
  if (!existsSync(path.join(websiteDirectory, 'index.html'))) {
    throw new OperatorError(`${websiteDirectory} has no index.html. Run npm run build first.`);
  }
  await scope.register(fastifyStatic, {
    root: path.join(websiteDirectory, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  scope.get('/*', { schema: { hide: true } }, (request, reply) => {
    if (NON_PAGE_URL_PATTERN.test(request.url)) return reply.callNotFound();
    return reply.sendFile('index.html', websiteDirectory, { immutable: false, maxAge: 0 });
  });
}
