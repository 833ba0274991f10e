import { randomUUID } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { MAX_VEHICLE_COUNT } from '@guide/core/parking';
import { createTestRequest, ZONE_CENTER } from '@guide/core/test/parking-fixtures';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@guide/core/time';
import { createListing, publishContent, startTestServer } from '@guide/server/test';
import { afterAll, describe, expect, it } from 'vitest';
import { readMemberData } from '../../test/read-member-data';
import { createRestorableServer } from '../../test/restorable-server';
import { createTestDevice, type TestDevice } from '../../test/test-device';
import {
  createCardContent,
  PNG_BASE64,
  synchronizeDevices,
} from '../../test/wallet/wallet-test-support';

const server = await startTestServer();
afterAll(() => server.stopServer());
const { createBackup, launchDevice, restoreBackup, signInAndSynchronize } =
  createRestorableServer(server);

const EMPTY_DATA = {
  cards: [],
  vehicles: [],
  history: [],
  promoCategories: [],
  mutedRoadTypes: [],
  displayName: '',
  submissions: [],
};
const CAR_POSITION = { lat: 47.123456, lon: 19.654321 };
const CARD_REQUEST = { name: 'Private name', postalAddress: '6720 Szeged, Private utca 2.' };
/** What `writeEveryKind` stores. */
const PRIVATE_TEXTS = ['Private', 'OLD111', String(CAR_POSITION.lat), PNG_BASE64, 'fashion'];

const createEmail = () => `${randomUUID()}@example.com`;
const createVehicle = (plate: string, label = '') => ({ id: randomUUID(), plate, label });
const createDestination = (name: string) => ({ name, area: 'Budapest', ...CAR_POSITION });

function stopParking({ runtime: { parking } }: TestDevice): Promise<void> {
  server.clock.advanceTime(MINUTE_MS);
  return parking.stopSession(parking.store.getState().session!.id);
}

async function completeParking(device: TestDevice, plate: string): Promise<void> {
  await device.runtime.parkedCar.markCar(CAR_POSITION);
  await device.runtime.parking.startSession(createTestRequest({ plate }));
  await device.runtime.parking.updateSession({ type: 'startReplyReceived' });
  await stopParking(device);
}

function submitListing({ runtime }: TestDevice, name: string): Promise<void> {
  return runtime.submissions.submitDraft({
    title: name,
    content: { type: 'listing', listing: createListing({ name }) },
  });
}

async function writeEveryKind(device: TestDevice): Promise<void> {
  const { account, notificationPreferences, search, wallet } = device.runtime;
  await search.setFavorite('home', createDestination('Private street'));
  await wallet.addCard({ ...createCardContent({ name: 'Private card' }), photoBase64: PNG_BASE64 });
  await completeParking(device, 'OLD111');
  await notificationPreferences.setTopicEnabled('fashion', true);
  await account.setDisplayName('Private name');
  await submitListing(device, 'Private shop');
  await synchronizeDevices(device);
}

/** Searches the bytes of every database, the card backup and free pages included. */
async function findStoredTexts(device: TestDevice, texts: string[]): Promise<string[]> {
  await device.runtime.wallet.updateBackup();
  const fileNames = (await readdir(device.databaseDirectory)).filter((name) =>
    name.endsWith('.db'),
  );
  const bytes = Buffer.concat(
    await Promise.all(fileNames.map((name) => readFile(path.join(device.databaseDirectory, name)))),
  );
  return texts.filter((text) => bytes.includes(text));
}

async function deleteAccountElsewhere(email: string): Promise<void> {
  await (await server.createMember({ email })).api.request(accountRoutes.deleteAccount, {});
}

describe('signing in', () => {
  it("adds the guest's parking history to every device and the export, until the account is deleted", async () => {
    const email = createEmail();
    const phone = await launchDevice();
    for (let index = 0; index < 9; index += 1) await completeParking(phone, 'OLD111');
    await signInAndSynchronize(phone, email);
    await completeParking(phone, 'OLD111');
    await synchronizeDevices(phone);

    const { history } = await readMemberData(await launchDevice(email));
    expect(history).toHaveLength(10);
    expect(await readMemberData(phone)).toMatchObject({ history });
    expect(await phone.runtime.api.request(accountRoutes.exportAccount, {})).toMatchObject({
      parkingSessions: history,
    });

    await phone.runtime.session.deleteAccount();
    await signInAndSynchronize(phone, createEmail());
    expect(await readMemberData(phone)).toEqual(EMPTY_DATA);
  });

  it.each([
    ['in turn', false],
    ['and upload before either downloads', true],
  ])('leaves 20 cards when two guests with the same 20 sign in %s', async (_, isFeedBlocked) => {
    const email = createEmail();
    const devices = [];
    for (const extras of [
      { note: 'PIN 1' },
      { note: 'Gold', isFavorite: true, photoBase64: PNG_BASE64 },
    ]) {
      const device = createTestDevice({
        apiUrl: server.url,
        clock: server.clock,
        fetch: (url, init) =>
          isFeedBlocked && url.includes('/cards/changes')
            ? Promise.reject(new Error('Request timed out'))
            : fetch(url, init),
      });
      const { wallet } = await device.launchApp();
      for (let index = 0; index < 20; index += 1) {
        await wallet.addCard({
          ...createCardContent({ name: `Shop ${index}` }),
          ...(index === 0 && extras),
        });
      }
      await signInAndSynchronize(device, email);
      devices.push(device);
    }
    isFeedBlocked = false;
    await synchronizeDevices(...devices);

    for (const { runtime } of devices) {
      const cards = await runtime.wallet.loadAllCards();
      expect(new Set(cards.map(({ name }) => name)).size).toBe(20);
      expect(cards).toHaveLength(20);
      expect(cards[0]).toMatchObject({ name: 'Shop 0', note: 'PIN 1\nGold', isFavorite: true });
      expect(await runtime.wallet.readPhoto(cards[0]!.photoId!)).not.toBeNull();
      expect(runtime.wallet.store.getState().conflicts).toEqual([]);
    }
  });

  it("keeps the photo and expiry date of a guest's duplicate as a conflict", async () => {
    const email = createEmail();
    const [tablet, phone] = [await launchDevice(email), await launchDevice()];
    const card = { ...createCardContent(), photoBase64: PNG_BASE64 };
    const id = await tablet.runtime.wallet.addCard({ ...card, expiryDate: '2030-01-31' });
    await synchronizeDevices(tablet);
    const { wallet } = phone.runtime;
    await wallet.addCard({ ...card, expiryDate: '2032-01-31' });
    const { photoId } = (await wallet.loadAllCards())[0]!;

    await signInAndSynchronize(phone, email);
    const { cards, conflicts } = wallet.store.getState();
    expect(cards).toMatchObject([{ id, expiryDate: '2030-01-31' }]);
    expect(conflicts).toMatchObject([{ cardId: id, fields: ['photoId', 'expiryDate'] }]);

    await wallet.resolveConflict(conflicts[0]!.id, 'restore');
    await synchronizeDevices(phone, tablet);
    expect(await tablet.runtime.wallet.loadAllCards()).toMatchObject([
      { id, photoId, expiryDate: '2032-01-31' },
    ]);
    expect(await tablet.runtime.wallet.readPhoto(photoId!)).not.toBeNull();
  });

  it("keeps a guest's card whose duplicate was deleted while the device was signed out", async () => {
    const email = createEmail();
    const [phone, tablet] = [await launchDevice(email), await launchDevice(email)];
    const deletedId = await phone.runtime.wallet.addCard(createCardContent());
    await synchronizeDevices(phone, tablet);
    await phone.runtime.session.signOut();
    await tablet.runtime.wallet.deleteCard(deletedId);
    await synchronizeDevices(tablet);

    const id = await phone.runtime.wallet.addCard(createCardContent());
    await signInAndSynchronize(phone, email);

    expect(await readMemberData(phone)).toMatchObject({ cards: [{ id }] });
  });

  it('lists a vehicle above the limit as rejected, and saves it after a deletion', async () => {
    const email = createEmail();
    const phone = await launchDevice(email);
    const { vehicles } = phone.runtime.parking;
    for (let index = 0; index < MAX_VEHICLE_COUNT; index += 1) {
      await vehicles.saveVehicle(createVehicle(`BBB${100 + index}`));
    }
    await phone.runtime.session.signOut();
    const vehicle = createVehicle('AAA111');
    await vehicles.saveVehicle(vehicle);
    await signInAndSynchronize(phone, email);

    expect(vehicles.store.getState().vehicles).not.toContainEqual(vehicle);
    expect(vehicles.store.getState().rejections).toMatchObject([
      { plate: 'AAA111', rejectionCode: 'vehicle-limit' },
    ]);

    await vehicles.deleteVehicle(vehicles.store.getState().vehicles[0]!.id);
    await synchronizeDevices(phone);
    expect(vehicles.store.getState().vehicles).toContainEqual(vehicle);
    expect(vehicles.store.getState().rejections).toEqual([]);
  });
});

describe('signing out', () => {
  it('hides Home, recent searches and card requests until their member returns', async () => {
    const email = createEmail();
    const phone = await launchDevice();
    const { cardRequests, search, session } = phone.runtime;
    const [home, clinic] = [createDestination('Home'), { ...createDestination('Clinic'), lat: 47 }];
    await search.setFavorite('home', home);
    await signInAndSynchronize(phone, email);
    await search.addRecentDestination(clinic);
    await cardRequests.saveRequest(randomUUID(), CARD_REQUEST);
    await synchronizeDevices(phone);

    await session.signOut();
    expect(search.store.getState()).toMatchObject({ home: null, recentDestinations: [] });
    await signInAndSynchronize(phone, createEmail());
    expect(search.store.getState()).toMatchObject({ home: null, recentDestinations: [] });
    expect(cardRequests.store.getState().requests).toEqual([]);

    await session.signOut();
    await search.addRecentDestination(home);
    await signInAndSynchronize(phone, email);
    expect(search.store.getState()).toMatchObject({ home, recentDestinations: [home, clinic] });
    expect(cardRequests.store.getState().requests).toMatchObject([CARD_REQUEST]);
  });

  it('counts unsent cards, reports and opt-outs for the warning', async () => {
    const phone = await launchDevice(createEmail());
    const { notificationPreferences, outbox, roadEvents, wallet } = phone.runtime;
    phone.network.setMode('offline');
    await wallet.addCard({ ...createCardContent(), photoBase64: PNG_BASE64 });
    await roadEvents.submitReport({ type: 'police', lat: 47.5, lon: 19.05 });
    await notificationPreferences.setTopicEnabled('fashion', false);
    expect(await outbox.countUnsentWrites()).toBe(3);

    phone.network.setMode('online');
    await synchronizeDevices(phone);
    expect(await outbox.countUnsentWrites()).toBe(0);
  });

  it.each(['before', 'after'])(
    'uploads a session that was stopped offline %s it',
    async (stopTime) => {
      const email = createEmail();
      const [phone, tablet] = [await launchDevice(email), await launchDevice(email)];
      await phone.runtime.parking.startSession(createTestRequest());
      await synchronizeDevices(phone, tablet);
      expect(await readMemberData(tablet)).toMatchObject({ history: [{ state: 'active' }] });

      phone.network.setMode('offline');
      if (stopTime === 'before') await stopParking(phone);
      await phone.runtime.session.signOut();
      if (stopTime === 'after') await stopParking(phone);
      phone.network.setMode('online');
      await synchronizeDevices(phone, tablet);

      expect(await readMemberData(tablet)).toMatchObject({ history: [{ state: 'ended' }] });
      expect(await readMemberData(phone)).toEqual(EMPTY_DATA);
    },
  );

  it('keeps a session that the server never received until its member returns', async () => {
    const email = createEmail();
    const phone = await launchDevice(email);
    phone.network.setMode('offline');
    await completeParking(phone, 'OLD111');
    await phone.runtime.session.signOut();
    phone.network.setMode('online');
    await synchronizeDevices(phone);

    await signInAndSynchronize(phone, email);

    expect(await readMemberData(await launchDevice(email))).toMatchObject({
      history: [{ state: 'ended' }],
    });
  });

  it("dismisses the member's push messages, and keeps the reminders of a running session", async () => {
    const member = await server.createMember();
    const phone = await launchDevice(member.user.email);
    const plannedEndAt = formatTimestamp(server.clock.getTimeMs() + HOUR_MS);
    await phone.runtime.parking.startSession(createTestRequest({ plannedEndAt }));
    const moderator = await server.createMember({ role: 'moderator' });
    await publishContent(member, moderator, { type: 'listing', listing: createListing() });
    await server.runDueJobs();
    const message = server.push.messages.at(-1)!;
    await phone.notifications.scheduleNotification({ ...message, id: message.collapseId });
    const { scheduled, visible } = phone.notifications.store.getState();
    expect([scheduled.length > 0, visible.length]).toEqual([true, 2]);

    await phone.runtime.session.signOut();

    expect(phone.notifications.store.getState()).toMatchObject({
      scheduled,
      visible: [{ id: 'parking-status' }],
    });
  });
});

describe('deleting the account', () => {
  it('erases it on signed-in and signed-out devices, except a running session', async () => {
    const email = createEmail();
    const [phone, signedOutPhone] = [await launchDevice(email), await launchDevice(email)];
    const texts = [...PRIVATE_TEXTS, email, phone.runtime.session.requireUserId()];
    await phone.runtime.cardRequests.saveRequest(randomUUID(), CARD_REQUEST);
    for (const device of [phone, signedOutPhone]) {
      await writeEveryKind(device);
      expect(await findStoredTexts(device, texts)).toEqual(texts);
    }
    await signedOutPhone.runtime.session.signOut();
    await phone.location.emitFixes(ZONE_CENTER);
    await phone.runtime.parking.startSession(createTestRequest({ plate: 'NEW222' }));
    await synchronizeDevices(phone, signedOutPhone);

    await deleteAccountElsewhere(email);
    await synchronizeDevices(phone, signedOutPhone);

    for (const device of [phone, signedOutPhone]) {
      expect(device.runtime.session.store.getState()).toEqual({ user: null, isExpired: false });
      expect(await findStoredTexts(device, texts)).toEqual([]);
    }
    const { parkedCar } = await phone.launchApp();
    expect(parkedCar.store.getState().car).toMatchObject({ position: ZONE_CENTER });
    await signInAndSynchronize(phone, email);
    expect(await readMemberData(phone)).toMatchObject({
      history: [{ plate: 'NEW222', state: 'active' }],
    });

    await stopParking(phone);
    await phone.runtime.parking.updateSession({ type: 'stopReplyReceived' });
    await synchronizeDevices(phone);
    expect(await readMemberData(phone)).toEqual(EMPTY_DATA);
    expect(await findStoredTexts(phone, ['NEW222'])).toEqual([]);
  });

  it('erases the learned routes and their key', async () => {
    const phone = await launchDevice(createEmail());
    const { session, userDatabase } = phone.runtime;
    await phone.secureStorage.setItem('trip-key', 'key');
    await userDatabase.runStatement("INSERT INTO trips VALUES ('trip', 'ciphertext', ?)", [
      session.requireUserId(),
    ]);

    await session.deleteAccount();

    expect(await userDatabase.selectRows('SELECT id FROM trips')).toEqual([]);
    expect(await phone.secureStorage.getItem('trip-key')).toBeNull();
  });

  it("keeps the parked car of the phone's next member", async () => {
    const email = createEmail();
    const phone = await launchDevice(email);
    const userId = phone.runtime.session.requireUserId();
    await phone.runtime.session.signOut();
    await signInAndSynchronize(phone, createEmail());
    await phone.runtime.parkedCar.markCar(CAR_POSITION);

    await deleteAccountElsewhere(email);
    await synchronizeDevices(phone);

    expect(await findStoredTexts(phone, [userId])).toEqual([]);
    expect(phone.runtime.parkedCar.store.getState().car).toMatchObject({ position: CAR_POSITION });
  });

  it.each([
    ['the next synchronization', synchronizeDevices],
    ['a second attempt', (device: TestDevice) => device.runtime.session.deleteAccount()],
  ])('completes with %s after a lost response', async (_, completeDeletion) => {
    const phone = await launchDevice(createEmail());
    await writeEveryKind(phone);
    phone.network.setMode('lost-responses');
    await expect(phone.runtime.session.deleteAccount()).rejects.toThrow();

    phone.network.setMode('online');
    await completeDeletion(phone);

    expect(phone.runtime.session.store.getState()).toEqual({ user: null, isExpired: false });
    expect(await findStoredTexts(phone, PRIVATE_TEXTS)).toEqual([]);
  });
});

describe('a server restore', () => {
  it('loses no write that a device holds, also of an account that the backup lacks', async () => {
    const [email, newEmail] = [createEmail(), createEmail()];
    const phone = await launchDevice(email);
    const { notificationPreferences, parking, submissions } = phone.runtime;
    const [editedVehicle, deletedVehicle] = [createVehicle('EDT111'), createVehicle('DEL111')];
    for (const vehicle of [editedVehicle, deletedVehicle])
      await parking.vehicles.saveVehicle(vehicle);
    await notificationPreferences.setTopicEnabled('sport', true);
    await submitListing(phone, 'Withdrawn');
    await synchronizeDevices(phone);
    const tablet = await launchDevice(email);
    const backup = createBackup();

    await parking.vehicles.saveVehicle({ ...editedVehicle, label: 'Van' });
    await parking.vehicles.deleteVehicle(deletedVehicle.id);
    await notificationPreferences.setTopicEnabled('sport', false);
    await submissions.withdrawSubmission(submissions.store.getState().submissions[0]!.id);
    await writeEveryKind(phone);
    const expectedData = await readMemberData(phone);
    // The device that made these changes never returns. Another one has only downloaded them.
    await phone.killApp();
    await synchronizeDevices(tablet);
    const newPhone = await launchDevice(newEmail);
    await writeEveryKind(newPhone);
    const expectedNewData = await readMemberData(newPhone);

    await restoreBackup(backup);
    await synchronizeDevices(tablet, newPhone);
    expect(newPhone.runtime.session.store.getState()).toEqual({ user: null, isExpired: true });
    await signInAndSynchronize(newPhone, newEmail);

    for (const [address, data] of [
      [email, expectedData],
      [newEmail, expectedNewData],
    ] as const) {
      expect(await readMemberData(await launchDevice(address))).toEqual({
        ...data,
        submissions: [
          { ...data.submissions[0], title: 'Private shop', createdAt: expect.any(String) },
        ],
      });
    }
  });

  it('brings back nothing that was changed or deleted before the backup', async () => {
    const [email, deletedEmail] = [createEmail(), createEmail()];
    const stalePhone = await launchDevice(email);
    await writeEveryKind(stalePhone);
    await stalePhone.killApp();
    const phone = await launchDevice(email);
    const { account, notificationPreferences, parking, submissions, wallet } = phone.runtime;
    const staleData = await readMemberData(phone);
    await wallet.deleteCard(staleData.cards[0]!.id);
    await parking.vehicles.deleteVehicle(staleData.vehicles[0]!.id);
    await notificationPreferences.setTopicEnabled('fashion', false);
    await account.setDisplayName('');
    await submissions.withdrawSubmission(staleData.submissions[0]!.id);
    await synchronizeDevices(phone);
    const deletedPhone = await launchDevice(deletedEmail);
    await writeEveryKind(deletedPhone);
    await deletedPhone.killApp();
    await deleteAccountElsewhere(deletedEmail);

    await restoreBackup(createBackup());
    for (const device of [stalePhone, deletedPhone]) await device.launchApp();
    await signInAndSynchronize(deletedPhone, deletedEmail);
    await synchronizeDevices(stalePhone, phone);

    expect(await readMemberData(deletedPhone)).toEqual(EMPTY_DATA);
    for (const device of [stalePhone, phone]) {
      expect(await readMemberData(device)).toEqual({ ...EMPTY_DATA, history: staleData.history });
    }
  });
});
