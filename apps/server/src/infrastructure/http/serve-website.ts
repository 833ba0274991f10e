import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { OperatorError } from '@guide/core/errors';
import type { FastifyInstance } from 'fastify';
import { insertLinkPreview, type LinkPreviewRoute } from './link-preview';

/** Includes `/health`, since a probe that omits the API prefix would otherwise always succeed. */
const NON_PAGE_URL_PATTERN = /^\/(api|assets|health|metrics)([/?]|$)/;

/** Serves the single-page website: its hashed assets, and `index.html` for every page URL. */
export async function serveWebsite(
  scope: FastifyInstance,
  websiteDirectory: string,
  previewRoutes: readonly LinkPreviewRoute[],
): Promise<void> {
  const indexFile = path.join(websiteDirectory, 'index.html');
  if (!existsSync(indexFile)) {
    throw new OperatorError(`${websiteDirectory} has no index.html. Run npm run build first.`);
  }
  await scope.register(fastifyStatic, {
    root: path.join(websiteDirectory, 'assets'),
    prefix: '/assets/',
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
  });
  for (const route of previewRoutes) {
    scope.get(route.path, { schema: { hide: true } }, async ({ params, log }, reply) => {
      const html = await readFile(indexFile, 'utf8');
      // The page explains a failure to its visitor, so it is sent even without the database.
      const preview = await route
        .findPreview(params)
        .catch((error: unknown) => void log.warn({ err: error }, 'Link preview failed'));
      return reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache')
        .send(preview ? insertLinkPreview(html, preview) : html);
    });
  }
  scope.get('/*', { schema: { hide: true } }, (request, reply) => {
    if (NON_PAGE_URL_PATTERN.test(request.url)) return reply.callNotFound();
    return reply.sendFile('index.html', websiteDirectory, { immutable: false, maxAge: 0 });
  });
}
