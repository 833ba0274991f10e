import { randomUUID } from 'node:crypto';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { auditRoutes } from '@guide/core/contracts/audit';
import { cardRequestRoutes } from '@guide/core/contracts/club';
import { memberRoutes } from '@guide/core/contracts/members';
import { moderationRoutes } from '@guide/core/contracts/moderation-queue';
import { placeModerationRoutes } from '@guide/core/contracts/place-moderation';
import { placeRoutes } from '@guide/core/contracts/places';
import { roadEventModerationRoutes } from '@guide/core/contracts/road-event-moderation';
import { roadEventRoutes } from '@guide/core/contracts/road-events';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { getMailboxKey } from '../src/modules/accounts';
import { deletionRecords } from '../src/modules/accounts/tables';
import { photos } from '../src/modules/photos/tables';
import {
  createListing,
  findPublicRecord,
  publishContent,
  publishListing,
  rejectSubmission,
  requestCard,
  submitContent,
} from './business-fixtures';
import { loadSampleDataset } from './load-sample-dataset';
import { PERSONAL_DATA, prepareMemberActivity } from './member-activity';
import { createRoadEventClient } from './road-event-client';
import { startTestServer, type TestMember } from './test-server';

const server = await startTestServer();
afterAll(() => server.stopServer());
await loadSampleDataset(server);
const moderator = await server.createMember({ role: 'moderator' });

/** Lists the tables of every schema in which a row contains one of `values`, as text or as bytes. */
async function findTablesContaining(values: string[]): Promise<string[]> {
  const patterns = values.flatMap((value) => [
    `%${value}%`,
    `%${Buffer.from(value).toString('hex')}%`,
  ]);
  const { rows: tables } = await server.database.execute<{ name: string }>(sql`
    SELECT relid::regclass::text AS name FROM pg_stat_user_tables WHERE relname <> 'spatial_ref_sys'`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await server.database.execute(
      sql`SELECT FROM ${sql.raw(name)} AS table_row WHERE table_row::text ILIKE any(${sql.param(patterns)})`,
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}

async function claimAndEditPlace(owner: TestMember): Promise<string> {
  const { displayName, email, phone, postalAddress } = PERSONAL_DATA;
  const placeId = randomUUID();
  await moderator.api.request(placeModerationRoutes.savePlace, {
    params: { id: placeId },
    body: createListing(),
  });
  await publishContent(owner, moderator, { type: 'claim', placeId, evidence: postalAddress });
  await publishContent(owner, moderator, {
    type: 'revision',
    placeId,
    listing: createListing({
      name: displayName,
      address: postalAddress,
      hours: phone,
      email,
      phone,
    }),
  });
  return placeId;
}

describe('account deletion', () => {
  it('leaves nothing that identifies the member in any table, and keeps their reports', async () => {
    const { member, ids, shopId, writes } = await prepareMemberActivity(server, moderator);
    for (const { sendRequest } of writes) await sendRequest(member.api);
    const claimedPlaceId = await claimAndEditPlace(member);
    const reason = `Dear ${PERSONAL_DATA.displayName}`;
    await rejectSubmission(moderator, ids.revision, reason);
    const report = { type: 'wrongInfo', placeId: shopId, message: 'It has moved.' } as const;
    await publishContent(await server.createMember(), moderator, report);
    await server.runDueJobs();
    await submitContent(await server.createMember(), report);
    await moderator.api.request(cardRequestRoutes.decideRequest, {
      params: { id: ids.cardRequest },
      body: { status: 'rejected', reason },
    });
    await server.api.request(authRoutes.createCode, { body: { email: PERSONAL_DATA.email } });
    const identifiers = [
      member.user.id,
      getMailboxKey(PERSONAL_DATA.email),
      ids.device,
      ...Object.values(PERSONAL_DATA),
    ];
    expect(await findTablesContaining(identifiers)).toEqual(
      expect.arrayContaining([
        'audit_entries',
        'cards',
        'feed_entries',
        'parking_sessions',
        'places',
        'queued_pushes',
        'road_events',
      ]),
    );

    await member.api.request(accountRoutes.deleteAccount, {});

    expect(await findTablesContaining(identifiers)).toEqual([]);
    expect(await server.database.$count(photos)).toBe(0);
    // A time would link the account's hash to the random key of its reports.
    expect(await server.database.select().from(deletionRecords)).toEqual([
      { userIdHash: expect.any(String) },
    ]);
    expect(await findPublicRecord(server, placeRoutes.listChanges, shopId)).toBeUndefined();
    expect(
      await findPublicRecord(server, placeRoutes.listChanges, claimedPlaceId),
    ).not.toHaveProperty('hasOwner');
    expect(await findPublicRecord(server, roadEventRoutes.listChanges, ids.report)).toMatchObject({
      status: 'active',
    });
    const { items } = await moderator.api.request(moderationRoutes.listQueue, { query: {} });
    expect(items).toMatchObject([{ roadEvent: { id: ids.report } }]);
  });

  it('erases the reasons of a removed report, a revoked claim and a suspension', async () => {
    const member = await server.createMember();
    const { user, api } = member;
    const event = await createRoadEventClient(server).sendReport({ type: 'accident' }, member);
    await moderator.api.request(roadEventModerationRoutes.removeEvent, {
      params: { id: event.id },
      body: { reason: `False report by ${user.email}` },
    });
    await moderator.api.request(placeModerationRoutes.revokeClaim, {
      params: { id: await claimAndEditPlace(member) },
      body: { ownerId: user.id, reason: `Forged by ${user.email}` },
    });
    await moderator.api.request(memberRoutes.suspendMember, {
      params: { id: user.id.toUpperCase() },
      body: { reason: `Spam from ${user.email}` },
    });

    await api.request(accountRoutes.deleteAccount, {});

    expect(await findTablesContaining([user.id, user.email])).toEqual([]);
  });

  it("keeps the audit entries of another member's shop, whose id the member gave to own records", async () => {
    const id = await publishListing(await server.createMember(), moderator);
    await moderator.api.request(placeModerationRoutes.removePlace, {
      params: { id },
      body: { reason: 'Closed down' },
    });
    const member = await server.createMember();
    await createRoadEventClient(server).sendReport({ id }, member);
    await requestCard(member, id);
    const listEntries = () => moderator.api.request(auditRoutes.listEntries, { query: {} });
    const expectedEntries = await listEntries();

    await member.api.request(accountRoutes.deleteAccount, {});

    expect(await listEntries()).toEqual(expectedEntries);
  });
});
