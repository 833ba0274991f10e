import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runSteps } from '@guide/core/async';
import { BUDAPEST_CENTER, getDistanceMeters } from '@guide/core/geo';
import { getTestDataPath } from '@guide/core/test/test-data';
import { createBufferSource } from '@guide/streets';
import { openAddressIndex } from '@guide/streets/addresses';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createStreetQueries, getFoundShare } from '../test/address-queries';
import { getDatasetDirectory } from '../test/cached-datasets';
import { buildDataset } from './build/build-dataset';
import { getCenter } from './build/geometry';
import { openOsmSource } from './build/osm-source';
import { readAddressFile, readDatasetManifest } from './read-dataset';

async function readIndex(directory: string) {
  const bytes = await readAddressFile(directory, await readDatasetManifest(directory));
  return runSteps(openAddressIndex(createBufferSource(bytes)));
}

describe('in Hungary', async () => {
  const index = await readIndex(await getDatasetDirectory('hungary'));
  const queries = await createStreetQueries(1000, 2027);

  it.each([
    { field: 'text', limit: 1, minShare: 0.95 },
    { field: 'mistypedText', limit: 3, minShare: 0.9 },
  ] as const)(
    'lists the street of $minShare of $field in the first $limit',
    ({ field, limit, minShare }) => {
      expect(getFoundShare(index, queries, field, limit)).toBeGreaterThanOrEqual(minShare);
    },
  );

  it.each([
    ['Siófok', { kind: 'locality', name: 'Siófok' }],
    ['siof', { kind: 'locality', name: 'Siófok' }],
    [
      'Siófok, Batthyány utca 24',
      { name: expect.stringMatching(/^Batthyány/), area: 'Siófok', missingHouseNumber: '24' },
    ],
  ])('finds %j first from Budapest', (text, expected) => {
    expect(index.searchAddresses(text, { origin: BUDAPEST_CENTER, limit: 1 })).toMatchObject([
      expected,
    ]);
  });
});

it('finds every house number of Esztergom at its position', async () => {
  const osmFile = getTestDataPath('osm/esztergom.osm.pbf');
  const directory = await mkdtemp(path.join(tmpdir(), 'dataset-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const outputDirectory = path.join(directory, 'dataset');
  await buildDataset({ osmFile, outputDirectory });
  const index = await readIndex(outputDirectory);
  const source = await openOsmSource(osmFile, ['addr:housenumber'], directory);

  // Several objects can have one address, and the result is one of them.
  const errorByAddress = new Map<string, number>();
  for await (const { tags, geometry } of source.readFeatures()) {
    if (!tags['addr:street'] || !tags['addr:housenumber'] || geometry.type === 'LineString')
      continue;
    for (const locality of ['Esztergom,', '2500']) {
      const text = `${locality} ${tags['addr:street']} ${tags['addr:housenumber']}`;
      const [match] = index.searchAddresses(text, { origin: BUDAPEST_CENTER, limit: 1 });
      const errorMeters =
        match?.kind === 'house' ? getDistanceMeters(match, getCenter(geometry)) : Infinity;
      errorByAddress.set(text, Math.min(errorMeters, errorByAddress.get(text) ?? Infinity));
    }
  }

  expect(errorByAddress.size).toBeGreaterThan(1000);
  expect([...errorByAddress].filter(([, errorMeters]) => errorMeters > 1)).toEqual([]);
});
