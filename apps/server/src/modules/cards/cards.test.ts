import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import {
  CARD_LIMITS,
  listAncestorIds,
  type CardContent,
  type CardVersion,
} from '@guide/core/cards';
import { accountRoutes } from '@guide/core/contracts/accounts';
import { cardRoutes } from '@guide/core/contracts/cards';
import { PHOTO_SIZE_PIXELS } from '@guide/core/contracts/photos';
import { formatTimestamp, SECOND_MS } from '@guide/core/time';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestMember } from '../../../test';
import { addIssuedCard } from '.';
import { cardPhotos, cards } from './tables';

const server = await startTestServer();
afterAll(() => server.stopServer());

const CONTENT: CardContent = {
  name: 'Kőrösi Pékség',
  barcodeFormat: 'code128',
  barcodeValue: 'd0340000000093',
  color: '#14603C',
  note: 'Private note',
  isFavorite: false,
};

function createVersion(
  content: Partial<CardContent> | null,
  baseVersion?: CardVersion,
): CardVersion {
  return {
    id: baseVersion?.id ?? randomUUID(),
    versionId: randomUUID(),
    ancestorIds: baseVersion ? listAncestorIds(baseVersion) : [],
    updatedAt: formatTimestamp(server.clock.getTimeMs()),
    content: content && { ...CONTENT, ...content },
  };
}

const uploadVersion = ({ api }: TestMember, version: CardVersion) =>
  api.request(cardRoutes.uploadVersion, { body: { version } });

const listVersions = async ({ api }: Pick<TestMember, 'api'>) =>
  (await api.request(cardRoutes.listChanges, { query: { sinceRevision: 0 } })).upserts;

async function uploadCardWithPhoto(member: TestMember) {
  const photoId = randomUUID();
  const { version, isPhotoMissing } = await uploadVersion(member, createVersion({ photoId }));
  expect(isPhotoMissing).toBe(true);
  const image = await sharp({
    create: { width: 2000, height: 1000, channels: 3, background: 'red' },
  })
    .withExif({ IFD0: { Artist: 'Private name' } })
    .jpeg()
    .toBuffer();
  const params = { id: version.id, photoId };
  await member.api.request(cardRoutes.uploadPhoto, {
    params,
    body: { imageBase64: image.toString('base64') },
  });
  return { version, params };
}

test.each([' 007 ', 'Árvíztűrő', 'a\u001d\u0000\r\nb'])(
  'the value %j is stored unchanged',
  async (barcodeValue) => {
    const member = await server.createMember();
    const version = createVersion({ barcodeFormat: 'datamatrix', barcodeValue });
    await uploadVersion(member, version);
    expect(await listVersions(member)).toEqual([version]);
  },
);

test('the latest of 20 parallel edits is stored', async () => {
  const member = await server.createMember();
  const { version: baseVersion } = await uploadVersion(member, createVersion({}));
  const edits = Array.from({ length: 20 }, (_, index) => {
    server.clock.advanceTime(SECOND_MS);
    return createVersion({ note: `Edit ${index}` }, baseVersion);
  }).reverse();

  await Promise.all(edits.map((edit) => uploadVersion(member, edit)));

  expect(await listVersions(member)).toEqual([edits[0]]);
});

test('a photo is resized, loses its metadata and is deleted with its card', async () => {
  const member = await server.createMember();
  const { version, params } = await uploadCardWithPhoto(member);

  const metadata = await sharp(
    await member.api.requestBytes(cardRoutes.getPhoto, { params }),
  ).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: PHOTO_SIZE_PIXELS.full });
  expect(metadata.exif).toBeUndefined();
  expect((await uploadVersion(member, version)).isPhotoMissing).toBe(false);

  await uploadVersion(member, createVersion(null, version));
  await expect(member.api.requestBytes(cardRoutes.getPhoto, { params })).rejects.toThrow('404');
});

test('an app that knows no back photo or expiry date keeps both when it replaces the front photo', async () => {
  const member = await server.createMember();
  const { version, params } = await uploadCardWithPhoto(member);
  const newFields = { backPhotoId: randomUUID(), expiryDate: '2030-01-31' };
  const result = await uploadVersion(
    member,
    createVersion({ ...version.content, ...newFields }, version),
  );
  expect(result).toMatchObject({ isPhotoMissing: false, isBackPhotoMissing: true });
  const backParams = { id: version.id, photoId: newFields.backPhotoId };
  const image = Buffer.from(await member.api.requestBytes(cardRoutes.getPhoto, { params }));
  await member.api.request(cardRoutes.uploadPhoto, {
    params: backParams,
    body: { imageBase64: image.toString('base64') },
  });

  expect(
    await uploadVersion(member, createVersion({ photoId: randomUUID() }, result.version)),
  ).toMatchObject({
    version: { content: newFields },
    isPhotoMissing: true,
    isBackPhotoMissing: false,
  });
  await expect(member.api.requestBytes(cardRoutes.getPhoto, { params })).rejects.toThrow('404');
  expect((await member.api.request(accountRoutes.exportAccount, {})).cards).toMatchObject([
    { backPhotoJpegBase64: expect.stringMatching(/^\/9j\//) },
  ]);
});

test('another member, even a moderator, can neither read nor change a card', async () => {
  const owner = await server.createMember();
  const moderator = await server.createMember({ role: 'moderator' });
  const { version, params } = await uploadCardWithPhoto(owner);

  expect(await listVersions(moderator)).toEqual([]);
  await expect(moderator.api.requestBytes(cardRoutes.getPhoto, { params })).rejects.toThrow('404');
  await expect(server.api.requestBytes(cardRoutes.getPhoto, { params })).rejects.toThrow('401');
  await uploadVersion(moderator, createVersion(null, version));
  expect(await listVersions(owner)).toEqual([version]);
});

test('a database dump holds no card number, name, note or photo in plaintext', async () => {
  const member = await server.createMember();
  const { version, params } = await uploadCardWithPhoto(member);
  const photo = Buffer.from(await member.api.requestBytes(cardRoutes.getPhoto, { params }));

  const { stdout: dump } = await promisify(execFile)(
    'pg_dump',
    ['--data-only', server.databaseUrl],
    { maxBuffer: 2 ** 26 },
  );

  expect(dump).toContain(version.id);
  const secrets = [CONTENT.barcodeValue, CONTENT.name, CONTENT.note].map((text) =>
    Buffer.from(text),
  );
  for (const secret of [...secrets, photo.subarray(0, 24)]) {
    for (const encoding of ['utf8', 'hex', 'base64'] as const) {
      expect(dump.includes(secret.toString(encoding))).toBe(false);
    }
  }
});

test('an instance with a wrong key fails instead of reporting an empty wallet', async () => {
  const member = await server.createMember();
  await uploadVersion(member, createVersion({}));
  const misconfiguredServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    clock: server.clock,
    environment: { CARD_ENCRYPTION_KEY: randomBytes(32).toString('base64'), LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => misconfiguredServer.stopServer());

  await expect(listVersions({ api: misconfiguredServer.createMemberApi(member) })).rejects.toThrow(
    '500',
  );
});

test('a full wallet rejects a new card, but accepts edits and deletions', async () => {
  const member = await server.createMember();
  const { version } = await uploadVersion(member, createVersion({}));
  await server.database.insert(cards).values(
    Array.from({ length: CARD_LIMITS.maxCardCount - 1 }, () => ({
      ...createVersion({}),
      userId: member.user.id,
      encryptedContent: Buffer.of(0),
    })),
  );

  await expect(uploadVersion(member, createVersion({}))).rejects.toThrow('wallet-full');
  const { version: edit } = await uploadVersion(member, createVersion({ note: 'Edit' }, version));
  await uploadVersion(member, createVersion(null, edit));
  await expect(uploadVersion(member, createVersion({}))).resolves.toMatchObject({
    version: { content: CONTENT },
  });
});

test('issuing a card again does not undo its deletion', async () => {
  const member = await server.createMember();
  const card = {
    ...CONTENT,
    userId: member.user.id,
    id: randomUUID(),
    cardProgramId: randomUUID(),
  };
  const issueCard = () =>
    server.database.transaction((transaction) => addIssuedCard(transaction, card, server.context));

  await issueCard();
  const [version] = await listVersions(member);
  expect(version?.content).toMatchObject({
    barcodeValue: card.barcodeValue,
    cardProgramId: card.cardProgramId,
  });

  await uploadVersion(member, createVersion(null, version));
  server.clock.advanceTime(SECOND_MS);
  await issueCard();
  expect(await listVersions(member)).toMatchObject([{ content: null }]);
});

test('the account export holds cards and photos, and account deletion erases them', async () => {
  const member = await server.createMember();
  await uploadCardWithPhoto(member);

  expect((await member.api.request(accountRoutes.exportAccount, {})).cards).toMatchObject([
    { ...CONTENT, photoJpegBase64: expect.stringMatching(/^\/9j\//) },
  ]);

  await member.api.request(accountRoutes.deleteAccount, {});
  for (const table of [cards, cardPhotos]) {
    expect(await server.database.$count(table, eq(table.userId, member.user.id))).toBe(0);
  }
});
