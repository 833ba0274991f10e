import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { accountRoutes, authRoutes } from '@guide/core/contracts/accounts';
import { placeRoutes } from '@guide/core/contracts/places';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { LOCAL_ENVIRONMENT } from '../../../dev/local-settings';
import { findPublicRecord, publishListing, startTestServer } from '../../../test';
import { createLogger } from '../../infrastructure/logger';
import { SERVER_MODULES } from '../../module-list';
import { createApplyDeletionsCommand, listDeletionsCommand } from './deletion-commands';
import { getMailboxKey } from './mailbox';
import { deletionRecords, users } from './tables';

const logLines: string[] = [];
const outputLines: string[] = [];
const server = await startTestServer({
  logger: createLogger('info', { write: (line) => logLines.push(line) }),
});
const moderator = await server.createMember({ role: 'moderator' });
const directory = await mkdtemp(path.join(tmpdir(), 'deletions-'));

beforeEach(() => {
  const environment = {
    ...LOCAL_ENVIRONMENT,
    DATABASE_URL: server.databaseUrl,
    SMTP_URL: server.inbox.smtpUrl,
  };
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  vi.spyOn(console, 'log').mockImplementation((line) => outputLines.push(line));
  return () => vi.unstubAllEnvs();
});
afterAll(async () => {
  await server.stopServer();
  await rm(directory, { recursive: true });
});

async function applyDeletions(lines: string[]): Promise<string | undefined> {
  const filePath = path.join(directory, 'server.log');
  await writeFile(filePath, lines.join('\r\n'));
  await createApplyDeletionsCommand(SERVER_MODULES).parseAsync([filePath], { from: 'user' });
  return outputLines.splice(0).at(-1);
}

test.each([
  ['the log', async () => logLines],
  ["a collector's copy of the log", async () => logLines.map((log) => JSON.stringify({ log }))],
  [
    'user:list-deletions',
    () => listDeletionsCommand.parseAsync([], { from: 'user' }).then(() => outputLines.splice(0)),
  ],
])('after a restore, user:apply-deletions repeats the deletions in %s', async (_, readLines) => {
  const [olderMember, newerMember] = [await server.createMember(), await server.createMember()];
  for (const { api } of [olderMember, newerMember])
    await api.request(accountRoutes.deleteAccount, {});
  const lines = await readLines();
  // The backup has the older account with its shop, and no deletion record.
  await server.database.delete(deletionRecords);
  await server.database
    .insert(users)
    .values({ ...olderMember.user, mailboxKey: getMailboxKey(olderMember.user.email) });
  const shopId = await publishListing(await server.createMember(olderMember.user), moderator);

  expect(await applyDeletions(lines)).toBe('Accounts deleted again: 1.');
  expect(await applyDeletions(lines)).toBe('Accounts deleted again: 0.');

  await server.refreshFeeds();
  expect(await findPublicRecord(server, placeRoutes.listChanges, shopId)).toBeUndefined();
  expect(await server.database.select().from(users)).toMatchObject([{ id: moderator.user.id }]);
  for (const { user } of [olderMember, newerMember]) {
    const body = { userId: user.id };
    expect(await server.api.request(authRoutes.getDeletionStatus, { body })).toEqual({
      isDeleted: true,
    });
  }
});

test('user:apply-deletions rejects files without a deletion', async () => {
  await expect(applyDeletions(['{"msg":"Request completed"}'])).rejects.toThrow('No line has');
});
