import { authRoutes } from '@guide/core/contracts/accounts';
import { MINUTE_MS } from '@guide/core/time';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { registerDevice, startTestServer, type TestMember } from '../../../test';
import { enqueuePush, requeuePushesJob } from './push-queue';
import { readReceiptsJob } from './read-receipts-job';
import { devices } from './tables';

const server = await startTestServer();
afterAll(() => server.stopServer());
beforeEach(() => void server.push.messages.splice(0));

function enqueueMessage({ user }: TestMember): Promise<void> {
  const text = { title: 'Title', body: user.email };
  const message = {
    userId: user.id,
    channel: 'moderation',
    path: '/',
    texts: { hu: text, en: text },
  } as const;
  return server.database.transaction((transaction) =>
    enqueuePush(transaction, message, server.clock),
  );
}

async function deliverMessages(...members: TestMember[]): Promise<void> {
  for (const member of members) await enqueueMessage(member);
  await server.runDueJobs();
}

const countDevices = ({ user }: TestMember) =>
  server.database.$count(devices, eq(devices.userId, user.id));

describe('push messages', () => {
  it('moves a device to the member who registered it last', async () => {
    const [firstMember, secondMember] = [await server.createMember(), await server.createMember()];
    await registerDevice(secondMember, await registerDevice(firstMember));

    await deliverMessages(firstMember, secondMember);

    expect(server.push.messages).toMatchObject([{ body: secondMember.user.email }]);
  });

  it('sends nothing to a device that signed out', async () => {
    const member = await server.createMember();
    await registerDevice(member);
    await server.api.request(authRoutes.revokeSession, {
      body: { refreshToken: member.refreshToken },
    });

    await deliverMessages(member);

    expect(server.push.messages).toEqual([]);
  });

  it('deletes a registration that a ticket reports as invalid', async () => {
    const member = await server.createMember();
    server.push.unregisteredTokens.add((await registerDevice(member)).pushToken);

    await deliverMessages(member);

    expect(await countDevices(member)).toBe(0);
  });

  it('deletes a registration that a receipt reports as invalid', async () => {
    const [member, otherMember] = [await server.createMember(), await server.createMember()];
    const { pushToken } = await registerDevice(member);
    await registerDevice(otherMember);
    await deliverMessages(member, otherMember);

    server.push.unregisteredTokens.add(pushToken);
    server.clock.advanceTime(15 * MINUTE_MS);
    await readReceiptsJob.runJob({}, server.context);

    expect([await countDevices(member), await countDevices(otherMember)]).toEqual([0, 1]);
  });

  it('delivers a message whose job is locked by a killed worker', async () => {
    const member = await server.createMember();
    await registerDevice(member);
    await enqueueMessage(member);
    await server.database.execute(
      sql`UPDATE graphile_worker._private_jobs SET locked_at = now(), locked_by = 'killed-worker'`,
    );
    await server.runDueJobs();
    expect(server.push.messages).toEqual([]);

    server.clock.advanceTime(2 * MINUTE_MS);
    await requeuePushesJob.runJob({}, server.context);
    await server.runDueJobs();

    expect(server.push.messages).toHaveLength(1);
  });
});
