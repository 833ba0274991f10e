import { randomUUID } from 'node:crypto';
import { MAX_VEHICLE_COUNT } from '@guide/core/parking';
import { createTestRequest } from '@guide/core/test/parking-fixtures';
import { createListing } from '@guide/server/test';
import { expect } from 'vitest';
import { readMemberData } from './read-member-data';
import type { TestDevice } from './test-device';

type MemberData = Awaited<ReturnType<typeof readMemberData>>;
/** An e-mail address, or the device of a guest. */
type Owner = string | TestDevice;
/** A `value` of `undefined` is a deletion or an opt-out. */
type ItemWrite = [id: string, value: string | undefined];

const TOPICS = ['fashion', 'police'] as const;

/** Each resolves to its write, or to `null` if the device's state does not allow one. */
const ITEM_WRITERS = {
  async saveVehicle({ runtime }, { vehicles }, index) {
    const vehicle = vehicles[index];
    if (vehicles.length >= MAX_VEHICLE_COUNT / 2) return null;
    const id = vehicle?.id ?? randomUUID();
    const label = randomUUID();
    await runtime.parking.vehicles.saveVehicle({
      id,
      plate: `A${id.slice(0, 6).toUpperCase()}`,
      label,
    });
    return [id, label];
  },
  async deleteVehicle({ runtime }, { vehicles }, index) {
    const vehicle = vehicles[index];
    if (!vehicle) return null;
    await runtime.parking.vehicles.deleteVehicle(vehicle.id);
    return [vehicle.id, undefined];
  },
  async toggleParking({ runtime: { parking } }) {
    const { session } = parking.store.getState();
    await (session?.state === 'active'
      ? parking.stopSession(session.id)
      : parking.startSession(createTestRequest()));
    const { id, state } = parking.store.getState().session!;
    return [id, state];
  },
  async toggleTopic({ runtime }, data, index) {
    if (runtime.session.getUserId() === null) return null;
    const topic = TOPICS[index]!;
    const isEnabled = !listItemValues(data).has(topic);
    await runtime.notificationPreferences.setTopicEnabled(topic, isEnabled);
    return [topic, isEnabled ? 'enabled' : undefined];
  },
  async setDisplayName({ runtime }) {
    if (runtime.session.getUserId() === null) return null;
    const displayName = randomUUID();
    await runtime.account.setDisplayName(displayName);
    return ['displayName', displayName];
  },
  async submitListing({ runtime: { session, submissions } }) {
    if (session.getUserId() === null) return null;
    const listing = createListing({ name: randomUUID() });
    await submissions.submitDraft({ title: listing.name, content: { type: 'listing', listing } });
    return [listing.name, 'submitted'];
  },
} satisfies Record<
  string,
  (device: TestDevice, data: MemberData, index: number) => Promise<ItemWrite | null>
>;

type ItemAction = keyof typeof ITEM_WRITERS;
export const ITEM_ACTIONS = Object.keys(ITEM_WRITERS) as ItemAction[];

function listItemValues(data: MemberData): Map<string, string> {
  const values = new Map<string, string>();
  for (const { id, label } of data.vehicles) values.set(id, label);
  for (const { id, state } of data.history) values.set(id, state);
  for (const { title } of data.submissions) values.set(title, 'submitted');
  for (const category of data.promoCategories) values.set(category, 'enabled');
  if (!data.mutedRoadTypes.includes('police')) values.set('police', 'enabled');
  if (data.displayName) values.set('displayName', data.displayName);
  return values;
}

interface ModelWrite {
  owner: Owner;
  device: TestDevice;
  id: string;
  value: string | undefined;
  isAcknowledged?: boolean;
  /** A later write is certain to reach the server after this one. */
  isSuperseded?: boolean;
}

/** Models vehicles, parking sessions, preferences, the profile and submissions. */
export function createItemModel(getOwner: (device: TestDevice) => Owner) {
  const writes: ModelWrite[] = [];
  const listWrites = (owner: Owner, id: string) =>
    writes.filter((write) => write.owner === owner && write.id === id);

  return {
    async runAction(device: TestDevice, action: ItemAction, index: number): Promise<void> {
      const itemWrite = await ITEM_WRITERS[action](device, await readMemberData(device), index);
      if (!itemWrite) return;
      const [id, value] = itemWrite;
      // A session keeps its owner, whoever stops it.
      const owner =
        value === 'ended' ? writes.find((write) => write.id === id)!.owner : getOwner(device);
      for (const write of listWrites(owner, id)) {
        // An opt-in loses to an opt-out that its device has not seen.
        if (value === 'enabled' && write.device !== device) continue;
        write.isSuperseded ||= write.isAcknowledged || write.device === device;
      }
      writes.push({ owner, device, id, value });
    },

    transferGuestItems(device: TestDevice): void {
      for (const write of writes) if (write.owner === device) write.owner = getOwner(device);
    },

    /** Asserts that `device` shows only its owner's items, and records which it has uploaded. */
    async observeDevice(device: TestDevice): Promise<void> {
      const owner = getOwner(device);
      const { outbox, parking } = device.runtime;
      for (const [id, value] of listItemValues(await readMemberData(device))) {
        const isRunningHere = value === 'active' && id === parking.store.getState().session?.id;
        if (id === 'police' || isRunningHere) continue;
        expect(
          listWrites(owner, id).map((write) => write.value),
          id,
        ).toContain(value);
      }
      if ((await outbox.countUnsentWrites()) > 0) return;
      for (const write of writes) {
        write.isAcknowledged ||=
          owner !== device && write.owner === owner && write.device === device;
      }
    },

    /** Of concurrent writes to an item, any one can win. */
    assertLatestWrites(email: string, data: MemberData): void {
      const values = listItemValues(data);
      for (const { id } of writes.filter(({ owner }) => owner === email)) {
        const latestWrites = listWrites(email, id).filter(({ isSuperseded }) => !isSuperseded);
        expect(
          latestWrites.map(({ value }) => value),
          id,
        ).toContain(values.get(id));
      }
    },
  };
}
