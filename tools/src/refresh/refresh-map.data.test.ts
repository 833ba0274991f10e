import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mapReleaseRoutes } from '@guide/core/contracts/map-release';
import { OperatorError } from '@guide/core/errors';
import { readDatasetManifest } from '@guide/dataset';
import { startSourceServer, startTestServer } from '@guide/server/test';
import { execa } from 'execa';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { refreshMap } from './refresh-map';

const directory = await mkdtemp(path.join(tmpdir(), 'refresh-'));
const datasetDirectory = path.join(directory, 'dataset');
const [server, publisher] = [await startTestServer(), await startSourceServer()];
afterAll(() =>
  Promise.all([server.stopServer(), publisher.stopServer(), rm(directory, { recursive: true })]),
);

async function createExtract(dataDate: string, roadCount = 10): Promise<Buffer> {
  const ids = Array.from({ length: roadCount }, (_, index) => index + 1);
  const metadata = `v1 t${dataDate}T00:00:00Z`;
  const lines = [
    ...ids.map((id) => `n${id} ${metadata} x${19 + id / 100} y47.5`),
    ...ids.map((id) => `n${100 + id} ${metadata} x${19 + id / 100} y47.51`),
    ...ids.map(
      (id) => `w${id} ${metadata} Thighway=residential,name=Sor${id} Nn${id},n${100 + id}`,
    ),
  ];
  const { stdout } = await execa('osmium', ['cat', '-F', 'opl', '-f', 'pbf', '-'], {
    input: `${lines.join('\n')}\n`,
    encoding: 'buffer',
  });
  return Buffer.from(stdout);
}

function refreshFromPublisher(content: Buffer | RequestListener, force = false) {
  publisher.setContent(content);
  const { databaseUrl, clock } = server;
  return refreshMap({ databaseUrl, extract: publisher.url, datasetDirectory, clock, force });
}

async function readMapState() {
  return {
    ...(await server.api.request(mapReleaseRoutes.getRelease, { query: {} })),
    manifest: await readDatasetManifest(datasetDirectory),
    entryNames: await readdir(directory),
  };
}

const initialExtract = await createExtract('2027-01-05');
const newerExtract = await createExtract('2027-01-12', 11);
beforeEach(async () => void (await refreshFromPublisher(initialExtract, true)));

it('publishes a newer extract from a URL, and nothing for an unchanged one', async () => {
  const initialState = await readMapState();
  await refreshFromPublisher(initialExtract);
  expect(await readMapState()).toEqual(initialState);

  await refreshFromPublisher(newerExtract);

  const { release, manifest } = await readMapState();
  expect([release?.dataDate, manifest.counts.roads]).toEqual(['2027-01-12', 11]);
  expect(release?.files.streets.sha256).not.toBe(initialState.release?.files.streets.sha256);
});

it.each<[string, Buffer | RequestListener, string]>([
  ['is missing', (_, response) => response.writeHead(404).end(), 'HTTP status 404'],
  ['is a web page', Buffer.from('<html>Maintenance</html>'), 'as an OpenStreetMap extract'],
  ['is truncated', newerExtract.subarray(0, -20), 'as an OpenStreetMap extract'],
  ['is older', await createExtract('2026-12-01'), 'data of 2026-12-01'],
  ['has lost roads', await createExtract('2027-01-12', 5), 'has 5 roads'],
])('changes nothing when the extract %s', async (_fault, content, expectedMessage) => {
  const initialState = await readMapState();

  const error = await refreshFromPublisher(content).catch((cause: unknown) => cause);

  expect(error).toBeInstanceOf(OperatorError);
  expect(String(error)).toContain(expectedMessage);
  expect(String(error)).not.toContain('secret-token');
  expect(await readMapState()).toEqual(initialState);
});

it('runs as a command on a file that the environment names', async () => {
  const extractPath = path.join(directory, 'newer.osm.pbf');
  await writeFile(extractPath, newerExtract);

  const { stdout } = await execa('npm', ['run', '--silent', 'data:refresh'], {
    env: {
      DATABASE_URL: server.databaseUrl,
      DATASET_DIRECTORY: datasetDirectory,
      OSM_EXTRACT: extractPath,
    },
  });

  expect(stdout).toContain('The map has data of 2027-01-12.');
  expect((await readMapState()).release?.dataDate).toBe('2027-01-12');
});
