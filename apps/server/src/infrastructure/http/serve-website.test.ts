import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fastify } from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { serveWebsite } from './serve-website';

test('index.html answers page URLs, even if their preview fails, but not those of the API or of monitoring', async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'website-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, 'index.html'), '<!doctype html>');
  const app = fastify();
  await serveWebsite(app, directory, [
    { path: '/failing/:id', findPreview: () => Promise.reject(new Error('No database')) },
  ]);

  const responses = await Promise.all(
    ['/account', '/failing/1', '/metrics', '/health', '/api/v1/missing'].map((url) =>
      app.inject(url),
    ),
  );

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 404, 404, 404]);
});
