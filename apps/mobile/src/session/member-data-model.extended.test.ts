import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@guide/core/time';
import { PUBLIC_FEEDS } from '@guide/replica/feeds';
import { startTestServer } from '@guide/server/test';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { NETWORK_MODES } from '../../dev/stand-ins/fake-network';
import { createItemModel, ITEM_ACTIONS } from '../../test/member-item-model';
import { readMemberData } from '../../test/read-member-data';
import { createRestorableServer } from '../../test/restorable-server';
import { signInDevice } from '../../test/sign-in-device';
import { createTestDevice, type TestDevice } from '../../test/test-device';
import { createCardContent } from '../../test/wallet/wallet-test-support';

const CLOCK_OFFSETS_MS = [0, 3 * DAY_MS, -2 * HOUR_MS];
const STEP_COUNT = 100;
/** They hold no member data, and would be a third of all requests. */
const BLOCKED_PATHS = Object.values(PUBLIC_FEEDS).map(({ route }) => route.path);

const server = await startTestServer();
afterAll(() => server.stopServer());
const { createBackup, fetchFromActiveServer, getActiveServer, restoreBackup } =
  createRestorableServer(server);

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'add',
    'edit',
    'edit',
    'edit',
    'edit',
    'delete',
    'restart',
    'switchAccount',
    'synchronize',
  ),
  /** A write to another kind of member data, which precedes `action`. */
  itemAction: fc.constantFrom(...ITEM_ACTIONS),
  deviceIndex: fc.nat(CLOCK_OFFSETS_MS.length - 1),
  networkMode: fc.constantFrom(...NETWORK_MODES),
  cardIndex: fc.nat(1),
  /** `null` continues as a guest. */
  accountIndex: fc.constantFrom(0, 0, 1, null),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer TStep> ? TStep : never;

/** A write that the app acknowledged to the user. Its unique note identifies it. */
interface Write {
  device: TestDevice;
  note: string | null;
  baseNote?: string;
}

interface ModelCard {
  /** An e-mail address, or the device on which a guest added the card. */
  owner: string | TestDevice;
  /** In the order of real time. */
  writes: Write[];
}

const getOwner = (device: TestDevice) =>
  device.runtime.session.store.getState().user?.email ?? device;

function createModel() {
  const emails = [0, 1].map(() => `${randomUUID()}@example.com`);
  const cards = new Map<string, ModelCard>();
  const items = createItemModel(getOwner);
  const requests: Promise<unknown>[] = [];
  let uploadCount = 0;
  const devices = CLOCK_OFFSETS_MS.map((offsetMs) =>
    createTestDevice({
      apiUrl: server.url,
      clock: { getTimeMs: () => server.clock.getTimeMs() + offsetMs },
      fetch(url, init) {
        if (BLOCKED_PATHS.some((path) => url.includes(path)))
          return Promise.reject(new TypeError('Network request failed'));
        const request = fetchFromActiveServer(url, init);
        requests.push(request);
        return request.finally(() => {
          if (init.method !== 'GET' && !url.includes('/auth/')) uploadCount += 1;
        });
      },
    }),
  );

  async function advanceTime(durationMs: number): Promise<void> {
    // The server still handles the last requests of a killed app.
    await Promise.allSettled(requests.splice(0));
    server.clock.advanceTime(durationMs);
  }

  async function switchAccount(device: TestDevice, email: string | undefined): Promise<void> {
    await device.runtime.session.signOut();
    if (!email) return;
    // Stays within the hourly limit of sign-in codes.
    await advanceTime(HOUR_MS);
    device.network.setMode('online');
    await signInDevice(device, getActiveServer(), email);
    items.transferGuestItems(device);
    for (const card of cards.values()) if (card.owner === device) card.owner = email;
  }

  async function synchronizeUntilIdle(): Promise<void> {
    do {
      uploadCount = 0;
      await Promise.all(devices.map(({ runtime }) => runtime.sync.runAllTasks()));
      // A download can queue an upload that has not started yet.
      for (const { runtime } of devices) {
        if ((await runtime.outbox.countUnsentWrites()) > 0) uploadCount += 1;
      }
    } while (uploadCount > 0);
  }

  async function runStep({
    action,
    itemAction,
    deviceIndex,
    networkMode,
    cardIndex,
    accountIndex,
  }: Step): Promise<void> {
    await advanceTime(SECOND_MS);
    const device = devices[deviceIndex]!;
    const { wallet } = device.runtime;
    const card = (await wallet.loadAllCards())[cardIndex];
    const note = randomUUID();

    // Edits are made offline, so that their base is the version read above.
    device.network.setMode('offline');
    await items.runAction(device, itemAction, cardIndex);
    if (action === 'add' || (action === 'edit' && !card)) {
      const id = await wallet.addCard(
        createCardContent({ name: `Card ${100 + cards.size}`, note }),
      );
      cards.set(id, { owner: getOwner(device), writes: [{ device, note }] });
    } else if (card && (action === 'edit' || action === 'delete')) {
      await (action === 'edit' ? wallet.updateCard(card.id, { note }) : wallet.deleteCard(card.id));
      cards
        .get(card.id)!
        .writes.push({ device, note: action === 'edit' ? note : null, baseNote: card.note });
    } else if (action === 'switchAccount') {
      await switchAccount(device, accountIndex === null ? undefined : emails[accountIndex]);
    }

    device.network.setMode(networkMode);
    if (action === 'restart') {
      void device.runtime.sync.runAllTasks();
      await new Promise(setImmediate);
      await device.launchApp();
    }
    await device.runtime.sync.runAllTasks();
    await items.observeDevice(device);
    for (const { id } of await device.runtime.wallet.loadAllCards()) {
      expect(
        cards.get(id)?.owner === getOwner(device),
        'the card belongs to the current owner',
      ).toBe(true);
    }
  }

  /** Returns the number of edits that lost a conflict. */
  async function assertConvergence(email: string): Promise<number> {
    for (const device of devices) {
      // A running session shows on its device for every account.
      if (device.runtime.parking.store.getState().session?.state === 'active') {
        await items.runAction(device, 'toggleParking', 0);
      }
      device.network.setMode('online');
      if (getOwner(device) !== email) await switchAccount(device, email);
      await device.runtime.sync.runAllTasks();
    }
    await synchronizeUntilIdle();

    const data = await readMemberData(devices[0]!);
    for (const device of devices) {
      expect(await readMemberData(device)).toEqual(data);
      expect(await device.runtime.outbox.countUnsentWrites()).toBe(0);
    }
    items.assertLatestWrites(email, data);

    const ownCards = [...cards].filter(([, card]) => card.owner === email);
    const expectedCards = ownCards
      .map(([id, { writes }]) => ({ id, note: writes.at(-1)!.note }))
      .filter(({ note }) => note !== null);
    for (const { runtime } of devices) {
      expect(await runtime.wallet.loadAllCards()).toMatchObject(expectedCards);
      expect(runtime.wallet.uploads.getState().entries).toEqual([]);
    }

    const lostEdits = ownCards.flatMap(([, { writes }]) =>
      writes
        .slice(0, -1)
        .filter(({ note }) => note !== null && !writes.some(({ baseNote }) => baseNote === note)),
    );
    for (const { device, note } of lostEdits) {
      expect(
        device.runtime.wallet.store.getState().conflicts.map(({ content }) => content.note),
      ).toContain(note);
    }
    return lostEdits.length;
  }

  return { devices, emails, switchAccount, runStep, assertConvergence };
}

test('three devices converge on the latest writes and keep every losing card edit, also after a restore', async () => {
  const steps = fc.sample(stepArbitrary, { numRuns: STEP_COUNT, unbiased: true });
  const { devices, emails, switchAccount, runStep, assertConvergence } = createModel();
  for (const device of devices) {
    await device.launchApp();
    await switchAccount(device, emails[0]);
  }
  for (const step of steps.slice(0, STEP_COUNT / 2)) await runStep(step);
  const backup = createBackup();
  for (const step of steps.slice(STEP_COUNT / 2)) await runStep(step);

  let conflictCount = 0;
  for (const email of emails) conflictCount += await assertConvergence(email);
  await restoreBackup(backup);
  for (const email of emails) await assertConvergence(email);
  expect(conflictCount).toBeGreaterThan(0);
});
