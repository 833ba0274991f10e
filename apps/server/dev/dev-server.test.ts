import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { isRoadEventActive, ROAD_EVENT_TYPES } from '@guide/core/road-events';
import { readDatasetManifest } from '@guide/dataset';
import { getDatasetDirectory } from '@guide/dataset/test';
import { expect, onTestFinished, test } from 'vitest';
import { readFeedSnapshot } from '../src/infrastructure/feeds';
import { PUBLIC_FEEDS } from '../src/module-list';
import { roadEventFeed } from '../src/modules/road-events';
import { createTestClock, createTestDatabase } from '../test';
import { withDatasetLock } from './dev-database';
import { startDevServer, type DevServer } from './dev-server';

test('the demo content has every event type, and a restart changes no feed', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const clock = createTestClock();
  const options = {
    datasetDirectory: await getDatasetDirectory('sample'),
    databaseUrl: database.url,
    clock,
  };
  const readFeeds = ({ context }: DevServer) =>
    Promise.all(PUBLIC_FEEDS.map((feed) => readFeedSnapshot(context.database, feed)));
  const firstServer = await startDevServer(options);
  const firstFeeds = await readFeeds(firstServer);
  await firstServer.stopServer();

  const server = await startDevServer({ ...options, inboxPort: 0 });
  onTestFinished(() => server.stopServer());

  const { upserts } = await readFeedSnapshot(server.context.database, roadEventFeed);
  const activeEvents = upserts.filter((event) => isRoadEventActive(event, clock.getTimeMs()));
  expect(new Set(activeEvents.map((event) => event.type))).toEqual(new Set(ROAD_EVENT_TYPES));
  expect(await readFeeds(server)).toEqual(firstFeeds);
  expect(await (await fetch(server.inbox.webUrl!)).text()).toContain('MailDev');
});

test('two servers without demo content start at once on the same preferred ports', async () => {
  const datasetDirectory = await getDatasetDirectory('sample');
  const otherServer = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void otherServer.close());
  await once(otherServer, 'listening');
  const { port } = otherServer.address() as AddressInfo;
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const startServer = () =>
    withDatasetLock(datasetDirectory, async () => {
      const server = await startDevServer({
        datasetDirectory,
        databaseUrl: database.url,
        hasDemoContent: false,
        apiPort: port,
        inboxPort: port,
      });
      onTestFinished(() => server.stopServer());
      return server;
    });

  const servers = await Promise.all([startServer(), startServer()]);

  expect(new Set(servers.flatMap(({ url, inbox }) => [url, inbox.webUrl])).size).toBe(4);
  const { upserts } = await readFeedSnapshot(servers[1].context.database, roadEventFeed);
  expect(upserts).toHaveLength((await readDatasetManifest(datasetDirectory)).counts.speedCameras);
});
