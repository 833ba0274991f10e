import { runSteps } from '@guide/core/async';
import { createBufferSource } from '@guide/streets';
import { encodeAddressFile, openAddressIndex } from '@guide/streets/addresses';
import { expect, it } from 'vitest';
import { createAddressCollector } from './build/address-collector';
import { createRectangle } from './build/geometry';
import type { OsmGeometry, OsmTags } from './build/osm-feature';

const createArea = (lon: number, size: number) =>
  createRectangle({ minLat: 47 - size, minLon: lon - size, maxLat: 47 + size, maxLon: lon + size });
const settlements = ['Cinke', 'Sárréthalmágy', 'Sárrétbagod'].map((name, index) => {
  const lon = 19 + index / 5;
  return { name, lat: 47, lon, population: 9000, boundary: createArea(lon, 0.05) };
});
const point: OsmGeometry = { type: 'Point', coordinates: [19, 47] };
const line: OsmGeometry = {
  type: 'LineString',
  coordinates: [
    [19, 47],
    [19.002, 47],
  ],
};
const area = createArea(19, 0.001);
const FEATURES: [OsmGeometry, OsmTags][] = [
  [point, { place: 'town', name: 'Cinke', loc_name: 'Cini;Madárváros' }],
  [point, { place: 'square', name: 'Pinty tér' }],
  [point, { highway: 'bus_stop', name: 'Cinke, Rigó tér' }],
  [point, { highway: 'bus_stop', name: 'Sármány tér' }],
  [point, { highway: 'bus_stop', name: 'Szarka csárda' }],
  [point, { shop: 'bakery', 'addr:street': 'Fecske utca' }],
  [point, { railway: 'station', name: 'Cinke-Felső' }],
  [line, { highway: 'secondary', name: 'Halmágyi út' }],
  [line, { highway: 'pedestrian', name: 'Gerle utca' }],
  [area, { highway: 'pedestrian', name: 'Sármány Lajos tér' }],
  [area, { leisure: 'park', name: 'Harkály tér' }],
];

const collector = createAddressCollector();
for (const [geometry, tags] of FEATURES) collector.addFeature({ id: '', geometry, tags });
const { localities, streets } = collector.listAddresses(settlements);
const index = runSteps(
  openAddressIndex(createBufferSource(encodeAddressFile(localities, streets))),
);

it.each([
  ['pinty tér', ['Pinty tér']],
  ['harkály tér', ['Harkály tér']],
  ['rigó tér', ['Rigó tér']],
  ['sármány tér', ['Sármány Lajos tér']],
  ['gerle utca', ['Gerle utca']],
  ['fecske utca', ['Fecske utca']],
  ['szarka', []],
  ['felső pu', ['Cinke-Felső vasútállomás']],
  ['madárváros', ['Cinke']],
  ['halmágy', ['Sárréthalmágy', 'Halmágyi út']],
  ['bagod', ['Sárrétbagod']],
  ['s.bagod', ['Sárrétbagod']],
])('a built index finds %j as %j', (text, expectedNames) => {
  const matches = index.searchAddresses(text, { origin: settlements[0]!, limit: 5 });
  expect(matches.map(({ name }) => name)).toEqual(expectedNames);
});
