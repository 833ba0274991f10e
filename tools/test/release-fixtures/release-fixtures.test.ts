import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { DATASET_FILE_NAMES } from '@guide/dataset';
import type { AppRuntime } from '@guide/mobile/runtime';
import { createTestDevice, signInDevice, synchronizeDevices } from '@guide/mobile/test';
import { loadDataset, withDatabase, withMigratedDatabase } from '@guide/server/data';
import {
  copyDatabase,
  listPublicRecords,
  listSampleRequests,
  startTestServer,
} from '@guide/server/test';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readStreetNetwork, readTraceFile } from '../../src/replay/replay-files';
import { replayTrace } from '../../src/replay/replay-trace';
import { getFixturePaths, MEMBER_EMAIL, RELEASES_DIRECTORY } from './fixture-paths';

const JPEG_BASE64 = expect.stringMatching(/^\/9j\//);
const EXPECTED_CARDS = [
  {
    name: 'Kőrösi Pékség',
    barcodeFormat: 'ean13',
    barcodeValue: '0036000291452',
    color: '#14603C',
    isFavorite: true,
    photo: JPEG_BASE64,
  },
  {
    name: 'Café',
    barcodeValue: 'Café\u001d007',
    barcodeEncoding: 'ISO-8859-1',
    note: '-10%, "kedd"\n\nÚj sor',
    photo: JPEG_BASE64,
  },
  { name: 'Klub', barcodeValue: 'd053', printedNumber: '0053', cardProgramId: 'club', note: '' },
];

async function readCards({ wallet }: AppRuntime) {
  const cards = await wallet.loadAllCards();
  return Promise.all(
    cards.map(async (card) => ({
      ...card,
      photo: card.photoId && (await wallet.readPhoto(card.photoId)),
    })),
  );
}

async function restoreServer({ serverDatabase, serverJobs }: ReturnType<typeof getFixturePaths>) {
  const { url, drop } = await copyDatabase('template1');
  onTestFinished(drop);
  await withDatabase(url, ({ $client }) => $client.query(readFileSync(serverDatabase, 'utf8')));
  const server = await withMigratedDatabase(url, () => startTestServer({ databaseUrl: url }));
  onTestFinished(() => server.stopServer());
  await server.database.$client.query(readFileSync(serverJobs, 'utf8'));
  // The fixtures were written within this time from the test clock's start.
  server.clock.advanceTime(5 * MINUTE_MS);
  return server;
}

describe.each(readdirSync(RELEASES_DIRECTORY))('release %s', (release) => {
  const paths = getFixturePaths(path.join(RELEASES_DIRECTORY, release));

  test('its user database opens with the data of every feature, and its outbox is delivered', async () => {
    const server = await restoreServer(paths);
    const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
    const connection = await device.databases.openConnection('user.db');
    await connection.executeScript(`BEGIN; ${readFileSync(paths.userDatabase, 'utf8')} COMMIT`);
    await connection.closeConnection();

    const runtime = await device.launchApp();
    // The tokens are in the secure store, which the fixtures omit.
    await signInDevice(device, server, MEMBER_EMAIL);
    await synchronizeDevices(device);

    const { parking, wallet } = runtime;
    for (const rowSource of ['outbox', "key_values WHERE key LIKE 'unreadable:%'"]) {
      expect(await runtime.userDatabase.selectRows(`SELECT * FROM ${rowSource}`)).toEqual([]);
    }
    expect({
      cards: await readCards(runtime),
      conflicts: wallet.store.getState().conflicts,
      sessions: await parking.listSessions(),
      plates: parking.vehicles.store
        .getState()
        .vehicles.map(({ plate }) => plate)
        .sort(),
      carrier: parking.preferences.store.getState().carrier,
      nightMode: runtime.drive.settings.store.getState().nightMode,
      promoCategories: runtime.notificationPreferences.store.getState().promoCategories.toSorted(),
      displayName: runtime.session.store.getState().user?.displayName,
      language: runtime.i18n.language,
    }).toMatchObject({
      cards: EXPECTED_CARDS,
      conflicts: [{ content: { name: 'Klub', note: 'Losing edit' } }],
      sessions: [
        { plate: 'AABB123', state: 'active', carPosition: { lat: 47.5, lon: 19.05 } },
        { plate: 'ABC123', state: 'ended' },
      ],
      plates: ['AABB123', 'ABC123'],
      carrier: '30',
      nightMode: 'on',
      promoCategories: ['fashion', 'sport'],
      displayName: 'Minta Ödön',
      language: 'hu',
    });
  });

  test('its server database migrates, and every account, read route and job works', async () => {
    const server = await restoreServer(paths);
    const { $client } = server.database;

    const accountExports = [];
    for (const { email } of (await $client.query('SELECT email FROM users')).rows) {
      const { api } = await server.createMember({ email });
      accountExports.push(await api.request(accountRoutes.exportAccount, {}));
    }
    const cards = accountExports.flatMap((accountExport) => accountExport.cards);
    expect(cards).toContainEqual(expect.objectContaining({ barcodeValue: '0036000291452' }));
    expect(cards).toContainEqual(expect.objectContaining({ photoJpegBase64: JPEG_BASE64 }));

    for (const { route, prepareRequest } of await listSampleRequests(server)) {
      if (route.method !== 'GET') continue;
      const { input, sendRequest } = await prepareRequest();
      expect((await sendRequest(input)).status, route.path).toBeLessThan(300);
    }

    const places = await listPublicRecords(server, placeRoutes.listChanges);
    expect(places.find(({ hours }) => hours === '24/7')?.compiledHours).toEqual({
      rules: [{ times: [[0, 1440]] }],
      coversHolidays: true,
    });

    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();
    const { rows } = await $client.query(
      'SELECT last_error FROM graphile_worker.jobs WHERE attempts > 0',
    );
    expect(rows).toEqual([]);
  });

  test('its card export imports with every field and photo', async () => {
    const device = createTestDevice();
    const runtime = await device.launchApp();
    const selectedDocument = { fileName: 'cards.zip', bytes: readFileSync(paths.cardExport) };
    device.documents.store.setState({ selectedDocument });

    await runtime.wallet.importCards();

    expect(await readCards(runtime)).toMatchObject(EXPECTED_CARDS);
  });

  test('its dataset loads, and a drive on its streets is warned of its camera', async () => {
    const fixes = await readTraceFile(path.join(paths.dataset, DATASET_FILE_NAMES.demoDrive));
    const server = await startTestServer({ clock: { getTimeMs: () => fixes[0]!.timestampMs } });
    onTestFinished(() => server.stopServer());
    await loadDataset(server.database, paths.dataset, { clock: server.clock, allowSample: true });
    await server.refreshFeeds();

    const records = replayTrace({
      traceName: release,
      fixes,
      events: await listPublicRecords(server, roadEventRoutes.listChanges),
      network: await readStreetNetwork(paths.dataset),
      isBuiltUpModeEnabled: true,
    });

    expect([...records]).toContainEqual(
      expect.objectContaining({ type: 'alert', eventType: 'speedcam', street: expect.any(String) }),
    );
  });
});
