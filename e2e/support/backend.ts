import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { systemClock } from '@guide/core/time';
import { getDatasetDirectory } from '@guide/dataset/test';
import { loadDataset } from '@guide/server/data';
import { seedDemoContent } from '@guide/server/dev';
import { startTestServer } from '@guide/server/test';
import { writePublicDirectory } from '@guide/tools/dev';
import fastify from 'fastify';
import { APP_BUILD_DIRECTORY, WEBSITE_BUILD_DIRECTORY } from './build-clients';

export interface BackendOptions {
  datasetName: Parameters<typeof getDatasetDirectory>[0];
  /** Adds what `npm run dev` seeds: the demo members, shops and events, and zone Z1. */
  hasDemoContent: boolean;
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/**
 * Starts the real server, and a host for the app's web export. The server gets a database of its own,
 * unless `databaseUrl` names one that already holds the dataset.
 */
export async function startBackend(
  { datasetName, hasDemoContent }: BackendOptions,
  databaseUrl?: string,
) {
  const datasetDirectory = await getDatasetDirectory(datasetName);
  const server = await startTestServer({
    databaseUrl,
    clock: systemClock,
    shouldRunJobs: true,
    environment: { PLAY_STORE_URL: 'https://store.example.com/traffic-guide' },
    websiteDirectory: existsSync(WEBSITE_BUILD_DIRECTORY) ? WEBSITE_BUILD_DIRECTORY : undefined,
  });
  if (!databaseUrl)
    await loadDataset(server.database, datasetDirectory, { clock: systemClock, allowSample: true });
  if (hasDemoContent) await seedDemoContent(server.context);
  await server.refreshFeeds();

  const publicDirectory = await mkdtemp(path.join(tmpdir(), 'guide-public-'));
  const appHost = fastify({ forceCloseConnections: true });
  await appHost.register(fastifyStatic, { root: [publicDirectory, APP_BUILD_DIRECTORY] });
  appHost.get('/push-messages', () => server.push.messages);
  appHost.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  const appUrl = await appHost.listen({ host: '127.0.0.1', port: 0 });
  let bundling: Promise<void> | undefined;

  return {
    server,
    /** The first call bundles the server's current public data into the app. */
    async getAppUrl(): Promise<string> {
      await (bundling ??= writePublicDirectory({
        outputDirectory: publicDirectory,
        datasetDirectory,
        databaseUrl: server.databaseUrl,
        apiUrl: server.url,
        pushMessagesUrl: `${appUrl}/push-messages`,
      }));
      return appUrl;
    },
    async stopServer(): Promise<void> {
      await appHost.close();
      await server.stopServer();
      await rm(publicDirectory, { recursive: true });
    },
  };
}
