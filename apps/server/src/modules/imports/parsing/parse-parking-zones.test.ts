import { expect, it } from 'vitest';
import { parseParkingZones } from './parse-parking-zones';

const OPEN_RING = [
  [19, 47],
  [19.1, 47],
  [19.1, 47.1],
];
const RING = [...OPEN_RING, [19, 47]];
const NATIONAL_RECORD = {
  zoneid: '0601',
  telepules: 'Győr',
  fee: 440,
  timetable: '',
  geometry: OPEN_RING.map(([lon, lat]) => ({ lat: String(lat), long: String(lon) })),
};
const ZONE = {
  code: '0601',
  city: 'Győr',
  smsNumber: '+36{carrier}763{code}',
  tariffPerHour: 440,
  polygon: { type: 'MultiPolygon', coordinates: [[RING]] },
};

function createFeature(properties: object) {
  const coordinates = [RING.map((position) => [...position, 100])];
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } };
}

function parseDocument(document: unknown, options = {}) {
  return parseParkingZones({ ...options, bytes: Buffer.from(JSON.stringify(document)) });
}

it.each([
  ['a national collection', { type: 'ZoneCollection', zones: [NATIONAL_RECORD] }],
  ['a national array', [NATIONAL_RECORD]],
  [
    'GeoJSON',
    {
      features: [
        createFeature({
          Zóna: 'A',
          Zónakód: '0601',
          'SMS-szám': '+36 30 763 0601',
          CITY: 'Győr',
          óradíj: '440 Ft',
          maxMinutes: null,
        }),
      ],
    },
  ],
  [
    'a collection from KML',
    {
      properties: { code: '0601', city: 'Győr', fee: 440 },
      geometry: {
        type: 'GeometryCollection',
        geometries: [
          { type: 'Point', coordinates: [19, 47] },
          { type: 'Polygon', coordinates: [RING] },
        ],
      },
    },
  ],
])('reads %s without default paid periods', async (_description, document) => {
  expect(await parseDocument(document)).toEqual({
    entries: [{ location: 'record 1', record: ZONE }],
    issues: [],
  });
});

it("reads a zone's own number and rules", async () => {
  const rules = {
    code: 'A',
    smsNumber: '+12025550101',
    maxMinutes: 180,
    billingIncrementMinutes: 1,
    paidPeriods: [{ dayType: 'workingDay', startMinute: 480, endMinute: 1080 }],
  };
  const { entries } = await parseDocument(createFeature({ city: 'Győr', fee: 440, ...rules }));
  expect(entries[0]?.record).toEqual({ ...ZONE, ...rules });
});

it.each([
  ['Ma: 08:00 - 20:00', '2017-12-08', 'workingDay', 1200, ['saturday', 'restDay']],
  ['Ma: 08:00 - 23:59', '2017-12-25', 'restDay', 1440, ['workingDay', 'saturday']],
  ['2017-12-09: 08:00 - 13:00', '2017-12-08', 'saturday', 780, ['workingDay', 'restDay']],
  ['2017-12-11: 08:00 - 16:00', undefined, 'workingDay', 960, ['saturday', 'restDay']],
])(
  'reads the timetable "%s" with dataDate %s as the hours of a %s only',
  async (timetable, dataDate, dayType, endMinute, unknownDayTypes) => {
    const paidPeriods = [{ dayType, startMinute: 480, endMinute }];
    expect(await parseDocument([{ ...NATIONAL_RECORD, timetable }], { dataDate })).toEqual({
      entries: [
        { location: 'record 1', record: { ...ZONE, paidPeriods, unknownDayTypes, dataDate } },
      ],
      issues: [],
    });
  },
);

it.each([
  ['Ma: 08:00 - 20:00', 'without --data-date'],
  ['2017-02-30: 08:00 - 20:00', 'ignored timetables'],
  ['Ma: 20:00 - 08:00', 'ignored timetables'],
])(
  'keeps a zone whose timetable "%s" gives no hours, and warns',
  async (timetable, expectedCause) => {
    const { entries, issues } = await parseDocument([{ ...NATIONAL_RECORD, timetable }]);
    expect(entries[0]?.record).toEqual(ZONE);
    expect(issues).toMatchObject([
      { severity: 'warning', message: expect.stringContaining(expectedCause) },
    ]);
  },
);

it('takes a missing property from the defaults', async () => {
  const record = { ...NATIONAL_RECORD, telepules: '' };
  const { entries } = await parseDocument([record], { defaults: { city: 'Győr' } });
  expect(entries[0]?.record).toEqual(ZONE);
});

it('merges the polygons of a code, and rejects what could cause a wrong payment', async () => {
  const { entries, issues } = await parseDocument([
    NATIONAL_RECORD,
    NATIONAL_RECORD,
    { ...NATIONAL_RECORD, zoneid: 601 },
    { ...NATIONAL_RECORD, fee: '' },
    { ...NATIONAL_RECORD, fee: 600 },
    { ...NATIONAL_RECORD, smsNumber: '+12025550101' },
  ]);
  expect(entries.map(({ record }) => record.polygon.coordinates)).toEqual([[[RING], [RING]]]);
  expect(issues).toMatchObject([
    { location: 'record 3', message: expect.stringContaining('leading zeros') },
    { location: 'record 4', message: expect.stringContaining('tariffPerHour') },
    { location: 'record 5', message: 'zone 0601 has another tariff in record 1' },
    { location: 'record 6', message: 'zone 0601 has another smsNumber in record 1' },
  ]);
});

it.each([
  ['swapped', { type: 'Polygon', coordinates: [RING.map(([lon, lat]) => [lat, lon])] }],
  ['EOV', { type: 'Polygon', coordinates: [RING.map(() => [650_000, 240_000])] }],
  ['vertex lat 0, lon 0', { type: 'Polygon', coordinates: [[...OPEN_RING, [0, 0]]] }],
  ['at most 20000 positions', { type: 'Polygon', coordinates: Array(200_000).fill(0) }],
  ['"LineString" has no polygon', { type: 'LineString', coordinates: RING }],
  ['geometry is missing', null],
])('reports the cause "%s"', async (expectedCause, geometry) => {
  const properties = { code: '0601', city: 'Győr', fee: 440, max_ido: 3 };
  expect((await parseDocument({ properties, geometry })).issues).toMatchObject([
    { severity: 'warning', message: 'ignored properties: "max_ido"' },
    { severity: 'error', message: expect.stringContaining(expectedCause) },
  ]);
});
