import { randomBytes, randomUUID } from 'node:crypto';
import { listAncestorIds } from '@guide/core/cards';
import { cardRoutes } from '@guide/core/contracts/cards';
import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createImage, createTestDatabase, startTestServer } from '../../../test';
import { createCardVersion } from '../../../test/sample-requests/card-samples';
import { withDatabase } from '../../infrastructure/database';
import { countInstancesWithOtherKey } from '../../infrastructure/instance-name';
import { ENCRYPTED_COLUMNS } from './encryption';
import { rotateCardKey } from './key-rotation';

const [oldKey, newKey] = [randomBytes(32), randomBytes(32)];
const testDatabase = await createTestDatabase();
afterAll(testDatabase.drop);

function startInstance(encryptionKey: Buffer, decryptionKey = Buffer.of()) {
  const environment = {
    CARD_ENCRYPTION_KEY: encryptionKey.toString('base64'),
    CARD_DECRYPTION_KEYS: decryptionKey.toString('base64'),
  };
  return startTestServer({ databaseUrl: testDatabase.url, environment });
}

function rotateKey(cardDecryptionKeys: Buffer[]) {
  return withDatabase(testDatabase.url, (database) =>
    rotateCardKey(database, { cardEncryptionKey: newKey, cardDecryptionKeys }, []),
  );
}

test('a rotation covers every binary column of the card tables, and every encrypted one', async () => {
  const { rows } = await withDatabase(testDatabase.url, (database) =>
    database.execute<{ name: string }>(sql`
      SELECT table_name || '.' || column_name AS name FROM information_schema.columns
      WHERE table_schema = 'public'
        AND (column_name LIKE '%encrypted%' OR (table_name LIKE 'card%' AND data_type = 'bytea'))`),
  );
  const listedNames = Object.values(ENCRYPTED_COLUMNS).map(
    ({ record }) => `${getTableName(record.table)}.${toSnakeCase(record.name)}`,
  );

  expect([...listedNames, 'sources.encrypted_url'].sort()).toEqual(
    rows.map(({ name }) => name).sort(),
  );
});

test('a rotation beside edits leaves every card and photo readable with the new key alone', async () => {
  let server = await startInstance(oldKey);
  onTestFinished(() => server.stopServer());
  const member = await server.createMember();
  const getApi = () => server.createMemberApi(member);
  const versions = Array.from({ length: 30 }, () => createCardVersion(server.clock.getTimeMs()));
  const params = { id: versions[0]!.id, photoId: randomUUID() };
  versions[0]!.content = { ...versions[0]!.content!, photoId: params.photoId };
  for (const version of versions)
    await getApi().request(cardRoutes.uploadVersion, { body: { version } });
  const imageBase64 = (await createImage(8, 8).jpeg().toBuffer()).toString('base64');
  await getApi().request(cardRoutes.uploadPhoto, { params, body: { imageBase64 } });
  const photo = await getApi().requestBytes(cardRoutes.getPhoto, { params });
  await expect(rotateKey([oldKey])).rejects.toThrow('another CARD_ENCRYPTION_KEY: 1');

  await server.stopServer();
  server = await startInstance(newKey, oldKey);
  await expect
    .poll(() => countInstancesWithOtherKey(server.database, server.context.settings), {
      timeout: 20_000,
    })
    .toBe(0);
  expect(await getApi().requestBytes(cardRoutes.getPhoto, { params })).toEqual(photo);
  expect(await rotateKey([])).toEqual({ rotatedCount: 0, unreadableCount: 31 });

  const edits = versions.splice(-3).map((version) => ({
    ...version,
    versionId: randomUUID(),
    ancestorIds: listAncestorIds(version),
    content: { ...version.content!, note: 'Edited during the rotation' },
  }));
  await Promise.all([
    rotateKey([oldKey]),
    ...edits.map((version) => getApi().request(cardRoutes.uploadVersion, { body: { version } })),
  ]);
  expect(await rotateKey([])).toEqual({ rotatedCount: 0, unreadableCount: 0 });

  await server.stopServer();
  server = await startInstance(newKey);
  const { upserts } = await getApi().request(cardRoutes.listChanges, {
    query: { sinceRevision: 0 },
  });
  const indexContents = (cards: typeof upserts) =>
    new Map(cards.map(({ id, content }) => [id, content]));
  expect(indexContents(upserts)).toEqual(indexContents([...versions, ...edits]));
  expect(await getApi().requestBytes(cardRoutes.getPhoto, { params })).toEqual(photo);
});
