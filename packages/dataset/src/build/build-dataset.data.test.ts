import { mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isWithinCoverage } from '@guide/core/dataset';
import { getTestDataPath } from '@guide/core/test/test-data';
import { execa } from 'execa';
import { expect, it, onTestFinished } from 'vitest';
import positions from '../../../../data/positions.json';
import { getDatasetDirectory } from '../../test/cached-datasets';
import { readDataset } from '../read-dataset';
import { buildDataset } from './build-dataset';

/** In osmium's OPL format: what a full extract has and the test extracts lack. */
const FULL_EXTRACT = `
n1 x19.000 y47.000
n2 x19.002 y47.000 Thighway=speed_camera,maxspeed=HU:urban,name=VÉDA
n3 x19.004 y47.000
n4 x19.000 y47.001
n5 x19.002 y47.001
n6 x19.002 y47.003
w1 Thighway=primary,oneway=-1,name=Main Nn1,n2,n3
w2 Thighway=tertiary,junction=roundabout Nn4,n5,n6,n4
w3 Tbuilding=yes,amenity=pharmacy,name=Area Nn4,n5,n6,n4
w4 Tbuilding=yes Nn4,n5,n6,n4
w5 Thighway=service,area=yes Nn4,n5,n6,n4
w6 Thighway=footway Nn1,n4
r1 Ttype=multipolygon,amenity=parking,name=Relation Mw4@outer
`;

async function createBuildOptions(fileName: string, content: Uint8Array | string) {
  const directory = await mkdtemp(path.join(tmpdir(), 'dataset-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const osmFile = path.join(directory, fileName);
  await writeFile(osmFile, content);
  return { osmFile, outputDirectory: path.join(directory, 'dataset') };
}

it('reads areas, relations and closed roads', async () => {
  const options = await createBuildOptions('extract.opl', FULL_EXTRACT);
  await buildDataset(options);
  const { manifest, places, speedCameras } = await readDataset(options.outputDirectory);

  expect(manifest.counts.roads).toBe(2);
  expect(places).toMatchObject([
    { sourceId: 'way/3', category: 'pharmacy', lat: 47.002, lon: 19.001 },
    { sourceId: 'relation/1', category: 'carpark' },
  ]);
  expect(speedCameras).toMatchObject([
    { sourceId: 'node/2', type: 'superSpeedcam', street: 'Main', heading: 270, speedLimit: 50 },
  ]);
});

it.each([
  ['its newest object', ' t2021-08-17T10:00:00Z', undefined, '2021-08-17'],
  ['the option', '', '2021-08-01', '2021-08-01'],
  ['nothing else', '', undefined, undefined],
])('dates an extract by %s', async (_, metadata, dataDate, expectedDate) => {
  const options = await createBuildOptions(
    'extract.opl',
    FULL_EXTRACT.replace('n3 x', `n3${metadata} x`),
  );
  expect((await buildDataset({ ...options, dataDate })).dataDate).toBe(expectedDate);
});

it('builds and reads a road whose name contains U+2028', async () => {
  const extract = 'n1 x19 y47\nn2 x19.01 y47\nw1 Thighway=primary,name=A%2028%B Nn1,n2\n';
  const options = await createBuildOptions('extract.opl', extract);
  await buildDataset(options);

  const batches = (await readDataset(options.outputDirectory)).readBaseMapBatches();
  expect(JSON.parse((await batches.next()).value)).toMatchObject([{ name: 'A\u2028B' }]);
});

it.each([
  { name: 'budapest', cameraCount: 126, pharmacyCount: 505, tobaccoShopCount: 659 },
  { name: 'hungary', cameraCount: 549, pharmacyCount: 1841, tobaccoShopCount: 2822 },
] as const)('builds $name', async ({ name, cameraCount, pharmacyCount, tobaccoShopCount }) => {
  const directory = await getDatasetDirectory(name);
  const { manifest, places, speedCameras, settlements } = await readDataset(directory);

  expect(speedCameras).toHaveLength(cameraCount);
  expect(places.filter(({ category }) => category === 'pharmacy')).toHaveLength(pharmacyCount);
  expect(places.filter(({ category }) => category === 'tobacco')).toHaveLength(tobaccoShopCount);
  expect(new Set(places.map(({ sourceId }) => sourceId)).size).toBe(places.length);
  expect(
    settlements.find((settlement) => settlement.name === 'Budapest')?.population,
  ).toBeGreaterThan(1e6);
  expect(isWithinCoverage(manifest.coverage, positions.insideZoneZ1)).toBe(true);
  expect(isWithinCoverage(manifest.coverage, positions.outsideCoverage)).toBe(false);
  expect((await stat(path.join(directory, 'streets.bin'))).size).toBeLessThan(25e6);
});

it('builds an extract without names, places or boundaries', async () => {
  const { manifest } = await readDataset(await getDatasetDirectory('recorded'));
  expect(manifest.counts).toMatchObject({ places: 0, settlements: 0 });
  expect(manifest.counts.roads).toBeGreaterThan(119_000);
});

it.each([
  ['truncated.osm.pbf', (extract: Buffer) => extract.subarray(0, extract.length - 1000)],
  ['page.osm.pbf', () => '<html>Not Found</html>'],
  ['empty.osm.pbf', () => ''],
  ['no-roads.opl', () => 'n1 x19 y47 Tamenity=atm\n'],
])('names %s and keeps the previous dataset', async (fileName, createContent) => {
  const extract = await readFile(getTestDataPath('osm/budapest.osm.pbf'));
  const { osmFile, outputDirectory } = await createBuildOptions(fileName, createContent(extract));
  const manifest = await buildDataset({ outputDirectory });

  await expect(buildDataset({ osmFile, outputDirectory })).rejects.toThrow(osmFile);

  expect((await readDataset(outputDirectory)).manifest).toEqual(manifest);
  expect(await readdir(path.dirname(osmFile))).toEqual(['dataset', fileName]);
});

it('rejects an extract that would exhaust the heap', async () => {
  const { outputDirectory } = await createBuildOptions('unused.opl', '');
  const { exitCode, stderr } = await execa({
    reject: false,
    env: { NODE_OPTIONS: '--max-old-space-size=200' },
  })`npm run data:build -- --osm-file ${getTestDataPath('osm/hungary.osm.pbf')} --output-directory ${outputDirectory}`;

  expect(stderr).toContain("roads that fit Node's heap");
  expect(exitCode).toBe(1);
});
