import { hash, randomBytes } from 'node:crypto';
import { mapReleaseRoutes } from '@guide/core/contracts/map-release';
import { DAY_MS, formatTimestamp, SECOND_MS } from '@guide/core/time';
import { afterAll, expect, it } from 'vitest';
import { getProblemCode, publishTestMap, startTestServer } from '../../../test';

const server = await startTestServer();
afterAll(() => server.stopServer());
const { api, clock } = server;
const mapFiles = { streets: randomBytes(600_000), addresses: randomBytes(100) };

const getRelease = async (publishedAfter?: string) =>
  (await api.request(mapReleaseRoutes.getRelease, { query: { publishedAfter } })).release;
const getChunk = (sha256: string) =>
  api.requestBytes(mapReleaseRoutes.getChunk, { params: { sha256 } });

async function getStatus() {
  const moderator = await server.createMember({ role: 'moderator' });
  return (await moderator.api.request(mapReleaseRoutes.getStatus, {})).status;
}

it('has no release, status or chunk before the first load', async () => {
  expect([await getRelease(), await getStatus()]).toEqual([null, null]);
  expect(await getProblemCode(getChunk(hash('sha256', mapFiles.addresses)))).toBe('not-found');
});

it('serves each file as chunks that are named by their hashes', async () => {
  const { files } = await publishTestMap(server, mapFiles);

  const chunks = await Promise.all(files.streets.chunks.map(({ sha256 }) => getChunk(sha256)));

  expect(
    chunks.map((bytes) => ({ sha256: hash('sha256', bytes), sizeBytes: bytes.length })),
  ).toEqual(files.streets.chunks);
  expect([chunks.length, Buffer.concat(chunks).equals(mapFiles.streets)]).toEqual([3, true]);
  expect(Buffer.from(await getChunk(files.addresses.sha256))).toEqual(mapFiles.addresses);
});

it('creates a later release only for a changed map, even if the clock has not advanced', async () => {
  const { publishedAt } = await publishTestMap(server, mapFiles);
  await publishTestMap(server, mapFiles);
  expect(await getRelease(publishedAt)).toBeNull();

  const nextRelease = await publishTestMap(server, { ...mapFiles, addresses: randomBytes(100) });

  expect(await getRelease(publishedAt)).toEqual(nextRelease);
  expect(await getRelease(nextRelease.publishedAt)).toBeNull();
});

it('measures the age from the data date, or else from the publication', async () => {
  const dataDate = formatTimestamp(clock.getTimeMs() - 41 * DAY_MS).slice(0, 10);
  await publishTestMap(server, mapFiles, { dataDate });
  expect(await getStatus()).toMatchObject({ dataDate, isStale: true });

  clock.advanceTime(DAY_MS);
  await publishTestMap(server, mapFiles, { dataDate: undefined });
  clock.advanceTime(DAY_MS);
  expect(await getStatus()).toMatchObject({ ageSeconds: DAY_MS / SECOND_MS, isStale: false });
});
