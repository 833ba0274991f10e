import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { datasetRoutes, getTileUrlTemplate } from '@guide/core/contracts/dataset';
import { OperatorError } from '@guide/core/errors';
import { getDatasetDirectory } from '@guide/dataset/test';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import positions from '../../../../../data/positions.json';
import { startTestServer } from '../../../test';
import { loadDataset } from '../imports';
import { loadGeocoder } from './geocoder';
import { findNearestStreet } from './nearest-streets';
import { isCoveredByDataset } from './queries';
import { baseMapFeatures } from './tables';

const server = await startTestServer();
afterAll(() => server.stopServer());
const { api, database, clock } = server;
const sampleDirectory = await getDatasetDirectory('sample');
await loadDataset(database, sampleDirectory, { clock, allowSample: true });

it('describes the dataset', async () => {
  expect(await api.request(datasetRoutes.getDescription, {})).toMatchObject({
    isSample: true,
    bounds: { minLat: expect.closeTo(47.47), maxLon: expect.closeTo(19.09) },
  });
});

it.each([
  [' BÚDA', ['Budapest']],
  ['pest', ['Budapest']],
  ['%', []],
])('searches settlements for %j', async (searchText, expectedNames) => {
  const { settlements } = await api.request(datasetRoutes.searchSettlements, {
    query: { searchText },
  });
  expect(settlements.map(({ name }) => name)).toEqual(expectedNames);
});

it('geocodes an address from the stored index', async () => {
  const geocodeText = await loadGeocoder(database);
  expect(geocodeText('Minta Klub, 1065 Budapest, Hajós u. 15.')).toMatchObject({
    kind: 'house',
    lat: expect.closeTo(positions.insideZoneZ1.lat, 3),
    lon: expect.closeTo(positions.insideZoneZ1.lon, 3),
  });
});

it('covers the country only', async () => {
  expect(await isCoveredByDataset(database, positions.farFromPlaces)).toBe(true);
  expect(await isCoveredByDataset(database, positions.outsideCoverage)).toBe(false);
});

it('names the nearest street and its settlement', async () => {
  expect(await findNearestStreet(database, positions.twoWayCamera)).toEqual({
    street: positions.twoWayCamera.street,
    settlement: 'Budapest',
  });
  expect(await findNearestStreet(database, positions.outsideCoverage)).toEqual({ street: '' });
});

it.each([
  ['streets.bin', 'is truncated', (text: string) => text.slice(0, -1)],
  ['addresses.bin', 'is truncated', (text: string) => text.slice(0, -1)],
  ['settlements.json', 'is empty', () => ''],
  ['speed-cameras.json', 'holds other records', () => '[{"name":"Budapest"}]'],
  [
    'places.json',
    'advertises tobacco',
    (text: string) => text.replace('"tobacco"', '"tobacco","discountPercent":5'),
  ],
  ['base-map.jsonl', 'lacks a line', (text: string) => text.replace(/[^\n]*\n/, '')],
  ['base-map.jsonl', 'is not JSON', (text: string) => text.replace('"kind"', 'kind')],
  ['base-map.jsonl', 'lacks a property', (text: string) => text.replace('"layer"', '"other"')],
  ['base-map.jsonl', 'has a bad geometry', (text: string) => text.replace('LineString', 'Line')],
])('names %s when it %s, and keeps the loaded dataset', async (fileName, _fault, corruptText) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'dataset-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(sampleDirectory, directory, { recursive: true });
  const filePath = path.join(directory, fileName);
  await writeFile(filePath, corruptText(await readFile(filePath, 'latin1')), 'latin1');
  const featureCount = await database.$count(baseMapFeatures);

  const loading = loadDataset(database, directory, { clock, allowSample: true });

  await expect(loading).rejects.toThrow(OperatorError);
  await expect(loading).rejects.toThrow(filePath);
  expect(await database.$count(baseMapFeatures)).toBe(featureCount);
});

describe('tiles', () => {
  const fetchTile = (address: string) =>
    fetch(getTileUrlTemplate(server.url).replace('{z}/{x}/{y}', address));

  async function listPropertyValues(address: string, layerName: string, propertyName: string) {
    const bytes = await (await fetchTile(address)).arrayBuffer();
    const layer = new VectorTile(new PbfReader(bytes)).layers[layerName]!;
    return new Set(
      Array.from(
        { length: layer.length },
        (_, index) => layer.feature(index).properties[propertyName],
      ),
    );
  }

  it('holds named streets, water and land use at the highest zoom level', async () => {
    expect(await listPropertyValues('14/9059/5728', 'roads', 'name')).toContain('Hajós utca');
    expect(await listPropertyValues('14/9058/5729', 'water', 'kind')).toContain('water');
    expect(await listPropertyValues('14/9058/5729', 'landuse', 'kind')).toContain('park');
  });

  it('holds only major features at a low zoom level', async () => {
    expect(await listPropertyValues('7/70/44', 'roads', 'kind')).toEqual(new Set(['primary']));
    expect(await listPropertyValues('7/70/44', 'settlements', 'name')).toEqual(
      new Set(['Budapest']),
    );
    expect(await listPropertyValues('0/0/0', 'boundaries', 'kind')).toEqual(new Set(['country']));
  });

  it.each([
    ['14/0/0', 204],
    ['15/0/0', 400],
    ['2/4/0', 400],
  ])('responds to %s with %i', async (address, expectedStatus) => {
    expect((await fetchTile(address)).status).toBe(expectedStatus);
  });
});
