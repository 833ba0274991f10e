import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { createTestSession } from '@guide/core/test/parking-fixtures';
import { DAY_MS, MINUTE_MS } from '@guide/core/time';
import { DATASET_FILE_NAMES } from '@guide/dataset';
import type { AppRuntime } from '@guide/mobile/runtime';
import { createTestDevice, signInDevice, synchronizeDevices } from '@guide/mobile/test';
import { loadDataset, withDatabase, withMigratedDatabase } from '@guide/server/data';
import {
  createPostgisDatabase,
  createRoadEventClient,
  importLines,
  listPublicRecords,
  listSampleRequests,
  startTestServer,
} from '@guide/server/test';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readStreetNetwork, readTraceFile } from '../../src/replay/replay-files';
import { replayTrace } from '../../src/replay/replay-trace';
import { getFixturePaths, MEMBER_EMAIL, RELEASES_DIRECTORY } from './fixture-paths';

type TestDevice = ReturnType<typeof createTestDevice>;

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

async function restoreServer(
  { serverDatabase, serverJobs }: ReturnType<typeof getFixturePaths>,
  extraSql = '',
) {
  const { url, drop } = await createPostgisDatabase();
  onTestFinished(drop);
  await withDatabase(url, ({ $client }) =>
    $client.query(readFileSync(serverDatabase, 'utf8') + extraSql),
  );
  const server = await withMigratedDatabase(url, () => startTestServer({ databaseUrl: url }));
  onTestFinished(() => server.stopServer());
  await server.database.$client.query(readFileSync(serverJobs, 'utf8'));
  // The fixtures were written within this time from the test clock's start.
  server.clock.advanceTime(5 * MINUTE_MS);
  return server;
}

async function restoreUserDatabase(
  device: TestDevice,
  filePath: string,
  extraSql = '',
): Promise<void> {
  const connection = await device.databases.openConnection('user.db');
  await connection.executeScript(`BEGIN; ${readFileSync(filePath, 'utf8')} ${extraSql} COMMIT`);
  await connection.closeConnection();
}

describe.each(readdirSync(RELEASES_DIRECTORY))('release %s', (release) => {
  const paths = getFixturePaths(path.join(RELEASES_DIRECTORY, release));

  test('its user database opens with the data of every feature, and its outbox is delivered', async () => {
    const server = await restoreServer(paths);
    const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
    await restoreUserDatabase(device, paths.userDatabase);

    const runtime = await device.launchApp();
    // The tokens are in the secure store, which the fixtures omit.
    await signInDevice(device, server, MEMBER_EMAIL);
    await synchronizeDevices(device);

    const { parking, wallet } = runtime;
    expect(runtime.onboarding.store.getState().isVisible).toBe(false);
    for (const rowSource of ['outbox', "key_values WHERE key LIKE 'unreadable:%'"]) {
      expect(await runtime.userDatabase.selectRows(`SELECT * FROM ${rowSource}`)).toEqual([]);
    }
    expect({
      cards: await readCards(runtime),
      conflicts: wallet.store.getState().conflicts,
      sessions: await parking.listSessions(),
      car: runtime.parkedCar.store.getState().car,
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
        { plate: 'AABB123', state: 'active' },
        { plate: 'ABC123', state: 'ended' },
      ],
      car: { position: { lat: 47.5, lon: 19.05 } },
      plates: ['AABB123', 'ABC123'],
      carrier: '30',
      nightMode: 'on',
      promoCategories: ['fashion', 'sport'],
      displayName: 'Minta Ödön',
      language: 'hu',
    });
  });

  test.runIf(release === '1.0').each([
    ['and its position', { lat: 47.5, lon: 19.05 }],
    ['without a position', null],
  ])("its running session's note on the car %s becomes the parked car", async (_, position) => {
    const note = 'A "Kék" pékség előtt';
    const device = createTestDevice();
    await restoreUserDatabase(device, paths.userDatabase);
    const connection = await device.databases.openConnection('user.db');
    await connection.executeScript(
      `UPDATE parking_sessions SET session =
       json_set(session, '$.carNote', '${note}', '$.carPosition', json('${JSON.stringify(position)}'))`,
    );
    await connection.closeConnection();

    const { parkedCar } = await device.launchApp();
    expect(parkedCar.store.getState().car).toMatchObject({ note, position });
  });

  test('its user database shows vehicles and preferences offline, queued changes included', async () => {
    const device = createTestDevice();
    await restoreUserDatabase(device, paths.userDatabase);
    // Without readable tokens, the session stays as it was stored.
    device.secureStorage.store.setState({ isLocked: true });

    const { notificationPreferences, parking, sync } = await device.launchApp();
    await sync.stopPolling();
    device.reportedErrors.length = 0;

    expect(parking.vehicles.store.getState().vehicles).toMatchObject([
      { plate: 'AABB123' },
      { plate: 'ABC123' },
    ]);
    expect(notificationPreferences.store.getState()).toEqual({
      promoCategories: ['fashion', 'sport'],
      mutedRoadTypes: ['police'],
      hasUnsentChanges: true,
    });
  });

  test('its server database gives a new device the history, vehicles and muted types', async () => {
    const server = await restoreServer(paths);
    const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
    const { notificationPreferences, parking } = await device.launchApp();

    await signInDevice(device, server, MEMBER_EMAIL);
    await synchronizeDevices(device);

    expect(await parking.listHistory()).toMatchObject([{ plate: 'ABC123', state: 'ended' }]);
    expect(parking.vehicles.store.getState().vehicles).toMatchObject([{ plate: 'ABC123' }]);
    expect(notificationPreferences.store.getState()).toMatchObject({
      promoCategories: ['fashion'],
      mutedRoadTypes: ['police'],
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

test("a guest's data and a queued road type change of release 1.0 open, and reach the account", async () => {
  const paths = getFixturePaths(path.join(RELEASES_DIRECTORY, '1.0'));
  const server = await restoreServer(paths);
  const device = createTestDevice({ apiUrl: server.url, clock: server.clock });
  const vehicle = { id: crypto.randomUUID(), plate: 'XYZ789', label: 'Van' };
  const session = createTestSession(server.clock.getTimeMs() - DAY_MS, { plate: vehicle.plate });
  await restoreUserDatabase(
    device,
    paths.userDatabase,
    `DELETE FROM key_values WHERE key = 'session';
    UPDATE key_values SET value = json_set(value, '$.guestVehicles[0]', json('${JSON.stringify(vehicle)}')) WHERE key = 'vehicles';
    INSERT INTO parking_sessions VALUES (0, '${session.id}', NULL, 0, '${JSON.stringify({ ...session, state: 'ended' })}');
    UPDATE outbox SET id = 'closure', payload = json_set(payload, '$.topic', 'closure', '$.isEnabled', json('false')) WHERE id = 'sport';`,
  );

  const { api, notificationPreferences, parking } = await device.launchApp();
  expect(parking.vehicles.store.getState().vehicles).toEqual([vehicle]);
  expect(await parking.listHistory()).toMatchObject([{ state: 'active' }, { id: session.id }]);
  expect(notificationPreferences.store.getState().mutedRoadTypes).toEqual(['police']);

  await signInDevice(device, server, MEMBER_EMAIL);
  await synchronizeDevices(device);
  expect(await api.request(accountRoutes.exportAccount, {})).toMatchObject({
    vehicles: [{ plate: 'AABB123' }, { plate: 'ABC123' }, vehicle],
    parkingSessions: [{ plate: 'AABB123' }, { plate: 'ABC123' }, { id: session.id }],
    notificationPreferences: { mutedRoadTypes: ['police', 'closure'] },
  });
});

test('a closure that a duplicate extended in release 1.0 keeps that end after another vote', async () => {
  const id = '87c8346d-4e0b-4a03-b585-d997232b675d';
  const validTo = '2027-03-15T09:00:00.000Z';
  const server = await restoreServer(
    getFixturePaths(path.join(RELEASES_DIRECTORY, '1.0')),
    `INSERT INTO public.road_event_votes (event_id, vote_type, observed_at, reported_valid_to)
       VALUES ('${id}', 'confirm', '2027-03-10T09:01Z', '${validTo}');
     UPDATE public.road_events SET valid_to = '${validTo}', confirmations = 1 WHERE id = '${id}'`,
  );
  const { api } = await server.createMember();

  expect(
    await api.request(roadEventRoutes.setVote, { params: { id }, body: { voteType: 'confirm' } }),
  ).toMatchObject({ event: { id, validTo, confirmations: 2 } });
});

test("an import and a load after release 1.0 enrich its places, and keep a moderator's edit", async () => {
  const paths = getFixturePaths(path.join(RELEASES_DIRECTORY, '1.0'));
  const server = await restoreServer(
    paths,
    `UPDATE public.places SET phone = '+36 1 555 0100', hours = '', is_edited = true WHERE id =
      (SELECT min(id) FROM public.places WHERE category = 'pharmacy' AND source_name = 'dataset' AND hours <> '')`,
  );
  const listPharmacies = async () =>
    (await listPublicRecords(server, placeRoutes.listChanges))
      .filter(({ category }) => category === 'pharmacy')
      .sort((first, second) => first.id.localeCompare(second.id));
  const pharmacies = await listPharmacies();
  const editedId = pharmacies.find(({ phone }) => phone === '+36 1 555 0100')?.id;

  await importLines(server, { recordType: 'places', sourceName: 'pharmacies' }, [
    'category;name;lat;lon;phone',
    ...pharmacies.map(({ name, lat, lon }) => `pharmacy;${name};${lat};${lon};+36 1 555 0199`),
  ]);
  await loadDataset(server.database, paths.dataset, { clock: server.clock, allowSample: true });
  await server.refreshFeeds();

  expect(editedId).toBeDefined();
  expect((await listPharmacies()).map(({ id, phone, hours }) => [id, phone, hours])).toEqual(
    pharmacies.map(({ id, hours }) =>
      id === editedId ? [id, '+36 1 555 0100', undefined] : [id, '+36 1 555 0199', hours],
    ),
  );
});

test('the aliases of release 1.0 share one vote and one suspension, and confirmed reports keep their trust', async () => {
  const params = { id: '87c8346d-4e0b-4a03-b585-d997232b675d' };
  const server = await restoreServer(
    getFixturePaths(path.join(RELEASES_DIRECTORY, '1.0')),
    `INSERT INTO public.users (email, created_at, suspended_at, suspension_reason) VALUES
       ('v.oter+1@gmail.com', now(), NULL, NULL), ('voter@googlemail.com', now(), NULL, NULL),
       ('spam@example.com', now(), now(), 'Spam'), ('spam+1@example.com', now(), NULL, NULL);
     INSERT INTO public.road_event_votes (event_id, user_id, vote_type, observed_at)
       SELECT '${params.id}', id, 'gone', '2027-03-10T09:00Z' FROM public.users WHERE email LIKE 'v%';
     UPDATE public.users SET email = 'confirmed@example.com' WHERE id =
       (SELECT reporter_id FROM public.road_events WHERE id = '42058787-fe30-4955-93df-c5b4dc37c24a')`,
  );
  const { getTimestamp, sendReport, sendVote } = createRoadEventClient(server);
  const voter = await server.createMember({ email: 'vo.ter+2@gmail.com' });

  expect(await voter.api.request(roadEventRoutes.getVote, { params })).toMatchObject({
    voteType: 'gone',
  });
  expect(await sendVote(params, { voteType: 'gone' })).toMatchObject({
    status: 'active',
    goneVotes: 2,
  });
  expect((await server.createMember({ email: 'spam+1@example.com' })).user.suspensionReason).toBe(
    'Spam',
  );
  const closure = { type: 'closure', validTo: getTimestamp(DAY_MS) } as const;
  const reporter = await server.createMember({ email: 'confirmed@example.com' });
  expect(await sendReport(closure, reporter)).toMatchObject(closure);
});
