import { createFakeStreetLookup, createTestNetwork } from '@guide/streets/test';
import { describe, expect, it } from 'vitest';
import { createCameraCollector } from './camera-collector';
import { parseSpeedLimitKmh } from './limit-tags';
import type { OsmTags, Position } from './osm-feature';
import { addLocationTerms, extractPlaces } from './place-tags';
import { extractRoad } from './road-tags';

const CENTER: Position = [19, 47];
const NORTHWARD: Position[] = [[19, 46.999], CENTER, [19, 47.001]];
const EASTWARD: Position[] = [[18.999, 47], CENTER, [19.001, 47]];

function createNode(tags: OsmTags) {
  return { id: 'node/1', tags, geometry: { type: 'Point' as const, coordinates: CENTER } };
}

describe('extractRoad', () => {
  it.each<[OsmTags, boolean]>([
    [{ highway: 'primary' }, false],
    [{ highway: 'primary', oneway: 'yes' }, true],
    [{ highway: 'primary', oneway: 'reversible' }, false],
    [{ highway: 'primary', junction: 'roundabout' }, true],
    [{ highway: 'motorway' }, true],
    [{ highway: 'motorway', oneway: 'no' }, false],
    [{ highway: 'service', access: 'private', motorcar: 'yes' }, false],
  ])('reads %o with isOneWay %s', (tags, isOneWay) => {
    expect(extractRoad(tags, NORTHWARD)).toMatchObject({ isOneWay, coordinates: NORTHWARD });
  });

  it('reverses the geometry and the limits for oneway=-1', () => {
    const tags = { highway: 'primary', oneway: '-1', maxspeed: '50', 'maxspeed:backward': '30' };
    expect(extractRoad(tags, NORTHWARD)).toMatchObject({
      isOneWay: true,
      coordinates: NORTHWARD.toReversed(),
      forwardLimitKmh: 30,
    });
  });

  it.each<OsmTags>([
    { highway: 'footway' },
    { highway: 'residential', access: 'private' },
    { highway: 'residential', motor_vehicle: 'forestry' },
  ])('omits %o', (tags) => {
    expect(extractRoad(tags, NORTHWARD)).toBeNull();
  });
});

it.each([
  ['70', 70],
  ['HU:urban', 50],
  ['HU:zone30', 30],
  ['30 mph', 48],
  ['50;70', undefined],
  ['signals', undefined],
  ['0', undefined],
  ['900', undefined],
])('parses maxspeed=%s as %s', (value, expectedKmh) => {
  expect(parseSpeedLimitKmh(value)).toBe(expectedKmh);
});

describe('extractPlaces', () => {
  it("lists a bank's ATM without the bank's hours", () => {
    const tags = { amenity: 'bank', name: 'Bank', atm: 'yes', opening_hours: 'Mo 08:00-16:00' };
    expect(extractPlaces(createNode(tags))).toEqual([
      { sourceId: 'node/1/atm', category: 'atm', name: 'Bank', lat: 47, lon: 19, address: '' },
    ]);
  });

  it.each<[OsmTags, object]>([
    [{ amenity: 'fuel', shop: 'convenience' }, { category: 'fuel' }],
    [{ amenity: 'atm', name: 'ATM', operator: 'OTP' }, { brand: 'OTP' }],
  ])('reads %o as %o', (tags, expected) => {
    expect(extractPlaces(createNode(tags))).toMatchObject([expected]);
  });

  it('reads the address and the first of several contacts', () => {
    const [place] = extractPlaces(
      createNode({
        amenity: 'pharmacy',
        'addr:city': 'Győr',
        'addr:street': 'Fő utca',
        'addr:housenumber': '2',
        'contact:phone': '+1 202 555 0111;+1 202 555 0112',
        website: 'example.com',
      }),
    );
    expect(place).toMatchObject({
      address: 'Győr, Fő utca 2',
      phone: '+1 202 555 0111',
      website: 'https://example.com',
    });
  });

  it.each<OsmTags>([
    { amenity: 'bank', name: 'Bank' },
    { amenity: 'atm', name: 'CoinCash - Étterem' },
    { amenity: 'atm', name: 'Crypto ATM' },
    { amenity: 'atm', 'currency:XBT': 'yes' },
    { amenity: 'parking', access: 'private' },
    { amenity: 'parking', parking: 'street_side', fee: 'no' },
    { shop: 'vacant', name: 'Closed' },
    { tourism: 'viewpoint' },
    { tourism: 'attraction', attraction: 'animal', name: 'Kecske' },
  ])('omits %o', (tags) => {
    expect(extractPlaces(createNode(tags))).toEqual([]);
  });

  it.each<[OsmTags, object]>([
    [{}, {}],
    [{ fee: 'no' }, { tariffPerHour: 0 }],
    [{ fee: 'no', access: 'customers' }, {}],
    [{ fee: 'no', 'fee:conditional': 'yes @ (Mo-Fr)' }, {}],
    [{ charge: '1 200 HUF/hour' }, { tariffPerHour: 1200 }],
    [{ charge: '500 HUF/day' }, { tariffNote: '500 HUF/day', hasFee: true }],
    [{ fee: 'yes' }, { hasFee: true }],
    [{ fee: 'Mo-Fr 08:00-18:00' }, { hasFee: true }],
    [
      { park_ride: 'metro', capacity: '80' },
      { isParkAndRide: true, capacity: 80 },
    ],
  ])('reads the car park tags %o as %o', (tags, expected) => {
    expect(extractPlaces(createNode({ amenity: 'parking', ...tags }))[0]?.carPark).toEqual(
      expected,
    );
  });
});

describe('camera heading', () => {
  it.each<[string, [string, Position[]][], number | undefined]>([
    ['a one-way road', [['yes', EASTWARD]], 90],
    ['a reversed one-way road', [['-1', NORTHWARD]], 180],
    ['a two-way road', [['no', EASTWARD]], undefined],
    [
      'a crossing of one-way roads',
      [
        ['yes', EASTWARD],
        ['yes', NORTHWARD],
      ],
      undefined,
    ],
    ['no road', [], undefined],
  ])('on %s ignores the direction tag', (_description, roads, expectedHeading) => {
    const collector = createCameraCollector();
    collector.addFeature(createNode({ highway: 'speed_camera', direction: '270' }));
    for (const [oneway, coordinates] of roads) {
      collector.addRoad(extractRoad({ highway: 'primary', oneway }, coordinates)!);
    }
    expect(collector.listCameras(createTestNetwork([]))).toMatchObject([
      { heading: expectedHeading },
    ]);
  });
});

it.each([
  [{}, 'Király utca Szeged'],
  [{ 'name:en': 'Lion Pharmacy', 'addr:street': 'Fő tér' }, 'Lion Pharmacy Szeged'],
  [{ 'addr:city': 'Szeged', 'addr:street': 'Fő tér' }, undefined],
])('makes a place with %j searchable by %j', (tags, expectedTerms) => {
  const streetLookup = createFakeStreetLookup({ name: 'Király utca', settlement: 'Szeged' });
  const places = extractPlaces({
    id: 'node/1',
    tags: { amenity: 'pharmacy', ...tags },
    geometry: { type: 'Point', coordinates: [20, 46] },
  });
  expect(places.map((place) => addLocationTerms(place, streetLookup).searchTerms)).toEqual([
    expectedTerms,
  ]);
});

it.each<[OsmTags, string, number]>([
  [{ historic: 'monument', 'name:hu': 'Emlékmű' }, 'monument', 0],
  [{ historic: 'castle', tourism: 'museum' }, 'castle', 2],
  [{ amenity: 'theatre', tourism: 'attraction', wikidata: 'Q1', 'name:en': 'Opera' }, 'theatre', 6],
])('reads the sight %o as a %s of significance %d', (tags, type, significance) => {
  expect(extractPlaces(createNode({ name: 'Látnivaló', ...tags }))).toMatchObject([
    { sight: { type, significance } },
  ]);
});
