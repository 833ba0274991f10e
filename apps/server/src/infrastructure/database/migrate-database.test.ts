import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { getLocalDatabaseUrl } from '../../../dev/local-database';
import { copyDatabase } from '../../../test';
import { users } from '../../modules/accounts/tables';
import { withDatabase } from './database';
import { getDatabaseErrorHint } from './database-errors';
import { migrateDatabase } from './migrate-database';

test('two instances can migrate an empty database at once', async () => {
  const { url, drop } = await copyDatabase('template1');
  onTestFinished(drop);

  await Promise.all([migrateDatabase(url), migrateDatabase(url)]);

  expect(await withDatabase(url, async (database) => database.$count(users))).toBe(0);
});

test('a missing server has a two-line hint', async () => {
  const socketDirectory = await mkdtemp(path.join(tmpdir(), 'guide-socket-'));
  onTestFinished(() => rm(socketDirectory, { recursive: true }));

  const hint = await migrateDatabase(
    `postgresql:///guide?user=guide&host=${socketDirectory}`,
  ).catch(getDatabaseErrorHint);

  expect(hint).toMatch(/^PostgreSQL is not reachable: .+\nStart it .+$/);
});

test('a missing database has a two-line hint', async () => {
  const hint = await migrateDatabase(getLocalDatabaseUrl('guide_missing')).catch(
    getDatabaseErrorHint,
  );

  expect(hint).toMatch(/^PostgreSQL: .*guide_missing.*\nCreate it .+$/);
});
