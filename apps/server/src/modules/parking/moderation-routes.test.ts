import { parkingModerationRoutes as routes, parkingRoutes } from '@guide/core/contracts/parking';
import { createTestZone } from '@guide/core/test/parking-fixtures';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../../test';
import { auditEntries } from '../../infrastructure/audit/tables';
import { parkingRuleImporter } from './rule-importer';
import { parkingZoneImporter } from './zone-importer';

const SNAPSHOT_INPUT = { query: { sinceRevision: 0 } };

const server = await startTestServer();
const { api } = await server.createMember({ role: 'moderator' });
afterAll(() => server.stopServer());

async function listAuditActions(targetId: string): Promise<string[]> {
  const entries = await server.database
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.targetId, targetId))
    .orderBy(auditEntries.id);
  return entries.map(({ action }) => action);
}

it('publishes and audits the creation, replacement and removal of a zone', async () => {
  const { id, ...body } = createTestZone({ code: '0601', city: 'Győr' });
  const params = { id };
  const readFeed = () => server.api.request(parkingRoutes.listZoneChanges, SNAPSHOT_INPUT);
  const countZones = async (search: string) =>
    (await api.request(routes.listZones, { query: { search } })).totalCount;

  await api.request(routes.saveZone, { params, body: { ...body, maxMinutes: 180 } });
  await api.request(routes.saveZone, { params, body });
  expect((await readFeed()).upserts).toEqual([
    {
      id,
      ...body,
      dataDate: '2027-03-10',
      editedFields: ['city', 'code', 'maxMinutes', 'polygon', 'smsNumber', 'tariffPerHour'],
    },
  ]);
  expect(await Promise.all(['győr', '060', '%'].map(countZones))).toEqual([1, 1, 0]);

  await api.request(routes.removeZone, { params });
  await expect(api.request(routes.removeZone, { params })).rejects.toThrow('404');
  expect((await readFeed()).upserts).toEqual([]);
  expect(await countZones('')).toBe(0);
  expect(await listAuditActions(id)).toEqual([
    'parking-zone.save',
    'parking-zone.save',
    'parking-zone.remove',
  ]);
});

it("keeps an imported zone's date until its tariff is edited", async () => {
  const { id: _, ...zone } = createTestZone({ code: 'OLD', dataDate: '2017-12-08' });
  await server.database.transaction(async (transaction) => {
    const source = { sourceName: 'test', isSample: false };
    const plan = await parkingZoneImporter.planImport(transaction, [zone], source);
    await plan.applyChanges('2027-03-10T10:00:00Z');
  });
  const [{ id }] = (await api.request(routes.listZones, { query: { search: 'OLD' } })).zones;
  const saveChanges = async (changes: object) =>
    (await api.request(routes.saveZone, { params: { id }, body: { ...zone, ...changes } })).zone;

  expect(await saveChanges({ maxMinutes: 180 })).toMatchObject({
    dataDate: '2017-12-08',
    editedFields: ['maxMinutes'],
  });
  expect(await saveChanges({ maxMinutes: 180, tariffPerHour: 800 })).toMatchObject({
    dataDate: '2027-03-10',
    editedFields: ['maxMinutes', 'tariffPerHour'],
  });
});

it('lists the rules of the latest import by code, and searches their codes and cities', async () => {
  const rules = [
    { code: '0501', city: 'Budapest', tariffPerHour: 800 },
    { code: '0908', maxMinutes: null },
    { city: 'Győr', minimumMinutes: 30 },
  ];
  for (const edition of [[{ code: '0503', tariffPerHour: 440 }], rules.toReversed()]) {
    await server.database.transaction(async (transaction) => {
      const source = { sourceName: 'rules', isSample: false };
      const plan = await parkingRuleImporter.planImport(transaction, edition, source);
      await plan.applyChanges('2027-03-10T10:00:00Z');
    });
  }
  const listRules = async (search: string) =>
    (await api.request(routes.listRules, { query: { search } })).rules;

  expect(await listRules('')).toMatchObject(rules);
  expect(await listRules('050')).toMatchObject([rules[0]]);
  expect(await listRules('gyor')).toMatchObject([rules[2]]);
});

it('rejects a second zone with the same code in one city', async () => {
  function createZone(code: string, city: string, smsNumber: string) {
    const { id, ...body } = createTestZone({ code, city, smsNumber });
    return api.request(routes.saveZone, { params: { id }, body });
  }
  await createZone('A', 'Pécs', '+12025550111');
  await createZone('A', 'Eger', '+12025550112');
  await expect(createZone('a', 'PECS', '+12025550113')).rejects.toThrow('409');
});

it('publishes and audits that the swapped days of a year are complete', async () => {
  const params = { id: '2027' };
  const readFeed = () => server.api.request(parkingRoutes.listSwappedDayChanges, SNAPSHOT_INPUT);

  await api.request(routes.saveCalendarYear, { params, body: { isComplete: true } });
  expect((await readFeed()).upserts).toEqual([params]);
  expect((await api.request(routes.listSwappedDays, {})).completeYears).toEqual([params]);

  await api.request(routes.saveCalendarYear, { params, body: { isComplete: false } });
  expect((await readFeed()).upserts).toEqual([]);
  expect(await listAuditActions('2027')).toEqual([
    'calendar-year.complete',
    'calendar-year.reopen',
  ]);
});

it('publishes and audits a swapped day and its removal', async () => {
  const params = { id: '2027-12-11' };
  const swappedDays = [{ ...params, isWorkingDay: true }];
  const readFeed = () => server.api.request(parkingRoutes.listSwappedDayChanges, SNAPSHOT_INPUT);

  await api.request(routes.saveSwappedDay, { params, body: { isWorkingDay: true } });
  expect((await readFeed()).upserts).toEqual(swappedDays);
  expect(await api.request(routes.listSwappedDays, {})).toEqual({ swappedDays, completeYears: [] });

  await api.request(routes.removeSwappedDay, { params });
  expect((await readFeed()).upserts).toEqual([]);
  expect(await listAuditActions(params.id)).toEqual(['swapped-day.save', 'swapped-day.remove']);
});

it.each(['2027-02-30', '0000-01-01'])('rejects the date %s', async (id) => {
  const input = { params: { id }, body: { isWorkingDay: true } };
  await expect(api.request(routes.saveSwappedDay, input)).rejects.toThrow('400');
});
