import { randomUUID } from 'node:crypto';
import type { ApiClient } from '@guide/core/api';
import { parkingRoutes, vehicleRoutes } from '@guide/core/contracts/parking';
import { fetchFeedChanges } from '@guide/core/feeds';
import { MAX_VEHICLE_COUNT, type ParkingRecord } from '@guide/core/parking';
import { createTestSession } from '@guide/core/test/parking-fixtures';
import { DAY_MS, formatTimestamp, MINUTE_MS } from '@guide/core/time';
import { eq, sql, type SQL } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { registerDevice, startTestServer } from '../../../test';
import { publishUserFeedChanges } from '../../infrastructure/feeds';
import { MAX_STORED_SESSION_COUNT } from './session-routes';
import { parkingSessions } from './tables';

const server = await startTestServer();
afterAll(() => server.stopServer());

const formatTimeAfter = (minutes: number) =>
  formatTimestamp(server.clock.getTimeMs() + minutes * MINUTE_MS);

async function listRecords(api: ApiClient): Promise<ParkingRecord[]> {
  return (
    await fetchFeedChanges(null, (query) =>
      api.request(parkingRoutes.listSessionChanges, { query }),
    )
  ).upserts;
}

async function runJobsAfter(minutes: number): Promise<void> {
  server.clock.advanceTime(minutes * MINUTE_MS);
  await server.runDueJobs();
}

/** Uploads a 20-minute session of a new member who has two devices. */
async function startMemberSession() {
  const { api, user } = await server.createMember({ language: 'hu' });
  const secondSignIn = await server.createMember({ email: user.email });
  const { id: deviceId } = await registerDevice({ api });
  await registerDevice(secondSignIn);
  const session = createTestSession(server.clock.getTimeMs(), {
    plannedEndAt: formatTimeAfter(20),
  });
  const uploadRecord = (changes: Partial<ParkingRecord>) =>
    api.request(parkingRoutes.saveSession, {
      body: { deviceId, record: { ...session, ...changes } },
    });
  const listPushes = () => server.push.messages.filter(({ path }) => path.includes(session.id));
  await uploadRecord({});
  return { api, user, deviceId, session, uploadRecord, listPushes };
}

describe('sessions', () => {
  it('keeps the highest version, and nothing that belongs on the device', async () => {
    const { api, uploadRecord } = await startMemberSession();
    await uploadRecord({ version: 5, state: 'ended' });
    await uploadRecord({ version: 4, state: 'stopping' });

    expect(await listRecords(api)).toMatchObject([{ version: 5, state: 'ended' }]);
    const rows = await server.database.select().from(parkingSessions);
    expect(JSON.stringify(rows)).not.toContain('tariffPerHour');
  });

  it('does not let another member read or change a session with the same id', async () => {
    const { api, session } = await startMemberSession();
    const otherMember = await server.createMember();
    expect(await listRecords(otherMember.api)).toEqual([]);

    const record = { ...session, version: 9, state: 'ended' as const };
    await otherMember.api.request(parkingRoutes.saveSession, {
      body: { deviceId: randomUUID(), record },
    });
    expect(await listRecords(api)).toMatchObject([{ state: 'active' }]);
  });

  it('deletes the oldest session of a full history', async () => {
    const { api, user } = await server.createMember();
    const nowMs = server.clock.getTimeMs();
    await server.database.execute(sql`
      INSERT INTO ${parkingSessions} (user_id, id, device_id, record)
      SELECT ${user.id}, gen_random_uuid(), gen_random_uuid(), ${JSON.stringify(createTestSession(nowMs - MINUTE_MS))}
      FROM generate_series(1, ${MAX_STORED_SESSION_COUNT})`);
    const record = createTestSession(nowMs);

    await api.request(parkingRoutes.saveSession, { body: { deviceId: randomUUID(), record } });

    const countSessions = (condition: SQL) => server.database.$count(parkingSessions, condition);
    expect(await countSessions(eq(parkingSessions.userId, user.id))).toBe(MAX_STORED_SESSION_COUNT);
    expect(await countSessions(eq(parkingSessions.id, record.id))).toBe(1);
  });

  it('lists a long history in pages', async () => {
    const { api, user } = await server.createMember();
    const records = Array.from({ length: 501 }, () => createTestSession(server.clock.getTimeMs()));
    await server.database
      .insert(parkingSessions)
      .values(
        records.map((record) => ({ userId: user.id, id: record.id, deviceId: record.id, record })),
      );

    const ids = records.map(({ id }) => id);
    await server.database.transaction((transaction) =>
      publishUserFeedChanges(transaction, { name: 'parking-sessions', userId: user.id }, ids),
    );

    expect(
      await api.request(parkingRoutes.listSessionChanges, { query: { sinceRevision: 0 } }),
    ).toMatchObject({ hasMore: true });
    expect((await listRecords(api)).map(({ id }) => id)).toEqual(ids);
  });

  it('accepts an update without a token only for the same session, until a day after its end', async () => {
    const { api, user, deviceId, session } = await startMemberSession();
    const record = { ...session, version: 9, state: 'ended' as const, endAt: formatTimeAfter(0) };
    const sendUpdate = (overrides: object) =>
      server.api.request(parkingRoutes.updateSessionAfterSignOut, {
        body: { userId: user.id, deviceId, record, ...overrides },
      });

    for (const overrides of [
      { userId: (await server.createMember()).user.id },
      { deviceId: randomUUID() },
      { record: { ...record, id: randomUUID() } },
      { record: { ...record, plate: 'ZZZ999' } },
      { record: { ...record, smsNumber: '+12025550199' } },
    ]) {
      await expect(sendUpdate(overrides)).rejects.toThrow('404');
    }
    await expect(sendUpdate({ deviceId: undefined })).rejects.toThrow('400');
    expect(await listRecords(api)).toMatchObject([{ state: 'active' }]);

    await sendUpdate({});
    await sendUpdate({ record: { ...record, version: 10 } });
    server.clock.advanceTime(DAY_MS);
    await expect(sendUpdate({ record: { ...session, version: 11 } })).rejects.toThrow('404');
    expect(await listRecords(api)).toMatchObject([{ state: 'ended' }]);
  });
});

describe('the parking-end push', () => {
  it("is sent once to the starting device, in the member's language, after the local reminders", async () => {
    const { deviceId, uploadRecord, listPushes } = await startMemberSession();
    await runJobsAfter(21);
    expect(listPushes()).toEqual([]);

    await runJobsAfter(1);
    await uploadRecord({ version: 2, isStartConfirmed: true });
    await runJobsAfter(1);
    expect(listPushes()).toMatchObject([
      { pushToken: `ExponentPushToken[${deviceId}]`, title: 'Leállítottad a parkolást?' },
    ]);
  });

  it('is rescheduled when plannedEndAt changes', async () => {
    const { uploadRecord, listPushes } = await startMemberSession();
    await uploadRecord({ version: 2, plannedEndAt: formatTimeAfter(40) });
    await runJobsAfter(22);
    expect(listPushes()).toHaveLength(0);
    await runJobsAfter(20);
    expect(listPushes()).toHaveLength(1);
  });

  it.each<Partial<ParkingRecord>>([{ state: 'ended' }, { isStopAutomatic: true }])(
    'is cancelled by %j',
    async (changes) => {
      const { uploadRecord, listPushes } = await startMemberSession();
      await uploadRecord({ version: 2, ...changes });
      await runJobsAfter(22);
      expect(listPushes()).toEqual([]);
    },
  );

  it('is dropped when the job runs after its TTL', async () => {
    const { listPushes } = await startMemberSession();
    await runJobsAfter(60);
    expect(listPushes()).toEqual([]);
  });
});

describe('vehicles', () => {
  it('enforces the limit under parallel requests, and normalizes plates', async () => {
    const { api } = await server.createMember();
    const results = await Promise.allSettled(
      Array.from({ length: MAX_VEHICLE_COUNT + 1 }, (_, index) =>
        api.request(vehicleRoutes.saveVehicle, {
          params: { id: randomUUID() },
          body: { plate: `abc-${100 + index}`, label: '' },
        }),
      ),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { problem: { code: 'vehicle-limit' } } },
    ]);
    const { vehicles } = await api.request(vehicleRoutes.listVehicles, {});
    expect(vehicles.filter(({ plate }) => /^ABC\d{3}$/.test(plate))).toHaveLength(
      MAX_VEHICLE_COUNT,
    );
  });
});
