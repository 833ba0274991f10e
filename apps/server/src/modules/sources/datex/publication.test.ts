import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import { offsetCoordinates } from '@guide/core/geo';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  formatElements,
  formatLine,
  formatPoint,
  formatPostOffset,
  formatPublication,
  type RecordFixture,
} from '../../../../test/datex-fixtures';
import { subtractPeriods, type Period } from './periods';
import { parsePublication } from './publication';

/** A Wednesday, four days before the clocks change. */
const PUBLISHED_AT = '2027-03-24T09:00:00.123456789Z';
const ORIGIN = { lat: 47.5, lon: 19 };
const location = formatPoint(ORIGIN);
const ACCIDENT_XML = formatPublication(PUBLISHED_AT, { first: { location } });

const moveEast = (meters: number) => offsetCoordinates(ORIGIN, 90, meters);
const parseContent = (content: string | Buffer) =>
  parsePublication(Readable.from([Buffer.from(content)]));
const parseRecords = (...records: Partial<RecordFixture>[]) =>
  parseContent(
    formatPublication(PUBLISHED_AT, { first: records.map((record) => ({ location, ...record })) }),
  );

function createManagement(managementType: string, details = '') {
  return {
    type: 'RoadOrCarriagewayOrLaneManagement',
    details: details + formatElements({ roadOrCarriagewayOrLaneManagementType: managementType }),
  };
}

function createImpact(values: Record<string, string | number>): string {
  return formatElements({ impact: formatElements(values) });
}

describe('types', () => {
  const slipRoad =
    '<supplementaryPositionalDescription><carriageway><carriageway>exitSlipRoad</carriageway></carriageway></supplementaryPositionalDescription>';

  it.each<[Partial<RecordFixture>, string, string?]>([
    [{ type: 'Accident', details: createImpact({ capacityRemaining: 0 }) }, 'accident'],
    [{ type: 'AbnormalTraffic' }, 'congestion'],
    [{ type: 'MaintenanceWorks', details: createImpact({ capacityRemaining: 50 }) }, 'roadworks'],
    [{ type: 'ConstructionWorks', details: createImpact({ capacityRemaining: '0.0' }) }, 'closure'],
    [
      { type: 'PublicEvent', details: createImpact({ trafficConstrictionType: 'roadBlocked' }) },
      'closure',
    ],
    [{ type: 'VehicleObstruction' }, 'hazard', 'stoppedVehicle'],
    [
      {
        type: 'VehicleObstruction',
        details: formatElements({ vehicleObstructionType: 'vehicleOnWrongCarriageway' }),
      },
      'hazard',
    ],
    [
      { type: 'GeneralObstruction', details: formatElements({ obstructionType: 'shedLoad' }) },
      'hazard',
      'object',
    ],
    [createManagement('roadClosed'), 'closure'],
    [createManagement('laneClosures'), 'roadworks', 'laneClosure'],
    [
      createManagement('carriagewayClosures', createImpact({ numberOfOperationalLanes: 1 })),
      'roadworks',
      'laneClosure',
    ],
    [
      { ...createManagement('carriagewayClosures'), location: slipRoad + location },
      'closure',
      'rampClosure',
    ],
    [
      {
        ...createManagement('roadClosed'),
        location: formatPostOffset({ post: ORIGIN, meters: 0, roadNumber: '70512' }),
      },
      'closure',
      'rampClosure',
    ],
  ])('reads %j as %s', async (...[record, type, subtype]) => {
    const [event] = (await parseRecords(record)).events;
    expect([event?.type, event?.parts[0].subtype]).toEqual([type, subtype]);
  });

  it.each<[Partial<RecordFixture>, string, string]>([
    [{ type: 'ReroutingManagement' }, 'skipped', 'ReroutingManagement has no road event type'],
    [
      createManagement('hardShoulderRunningInOperation'),
      'skipped',
      'hardShoulderRunningInOperation',
    ],
    [
      createManagement(
        'roadClosed',
        formatElements({
          forVehiclesWithCharacteristicsOf: formatElements({ vehicleType: 'lorry' }),
        }),
      ),
      'skipped',
      'special vehicles',
    ],
    [
      {
        details:
          '<management><lifeCycleManagement><cancel>true</cancel></lifeCycleManagement></management>',
      },
      'skipped',
      'cancelled',
    ],
    [
      { details: formatElements({ confidentialityOverride: 'internalUse' }) },
      'skipped',
      'not released',
    ],
    [{ status: 'suspended' }, 'skipped', 'suspended'],
    [{ status: 'planned' }, 'skipped', 'planned'],
    [{ start: 'yesterday' }, 'error', 'overallStartTime'],
    [{ location: formatPoint({ lat: 0, lon: 0 }) }, 'error', 'no coordinates'],
    [{ location: formatPoint({ lat: 240_000, lon: 650_000 }) }, 'error', 'degrees'],
    [
      {
        location:
          '<gmlLineString srsName="EPSG:31370"><posList>10 20 30 40</posList></gmlLineString>',
      },
      'error',
      'srsName',
    ],
  ])('gives no event for %j, and names the cause', async (record, severity, text) => {
    expect(await parseRecords(record)).toMatchObject({
      events: [],
      issues: [{ situationId: 'first', severity, message: expect.stringContaining(text) }],
    });
  });

  it('gives one event for the works, closure and diversion of a situation', async () => {
    const details = ['internalNote', 'description']
      .map(
        (type) =>
          `<generalPublicComment><comment><values><value lang="en">English</value><value lang="hu">Híd &amp; ${type}</value></values></comment><commentType>${type}</commentType></generalPublicComment>`,
      )
      .join('');
    const { events } = await parseRecords(
      { type: 'MaintenanceWorks', details },
      createManagement('roadClosed'),
      createManagement('roadClosed'),
      { type: 'ReroutingManagement' },
    );
    expect(events).toMatchObject([{ type: 'closure', note: 'Híd & description', parts: [ORIGIN] }]);
  });

  it('reports roadworks outside the hours of their closure', async () => {
    const [start, end] = ['2027-03-24T21:00:00.000Z', '2027-03-25T04:00:00.000Z'];
    const { events } = await parseRecords(
      { type: 'MaintenanceWorks' },
      { ...createManagement('roadClosed'), start, end },
    );
    expect(events).toMatchObject([
      { type: 'closure', parts: [{ validFrom: start, validTo: end }] },
      { type: 'roadworks', parts: [{ validTo: start }, { validFrom: end, validTo: undefined }] },
    ]);
  });
});

describe('locations', () => {
  const line = [0, 0.1, 1000, 2100, 3000].map(moveEast);
  const matchEast = (meters: number) => ({
    lat: 47.5,
    lon: expect.closeTo(moveEast(meters).lon, 5),
  });

  it.each([
    ['a bearing', formatPoint(ORIGIN, 360), [{ ...ORIGIN, heading: 0 }]],
    [
      'a compass direction',
      location + formatElements({ tpegDirection: 'southWestBound' }),
      [{ heading: 225 }],
    ],
    [
      'a directed line',
      formatLine(line, 'aligned'),
      [0, 2100].map((meters) => ({ ...matchEast(meters), heading: 90 })),
    ],
    [
      'a two-way line',
      formatLine(line, 'both'),
      [0, 2100, 3000].map((meters) => ({ ...matchEast(meters), heading: undefined })),
    ],
    [
      'an offset without a direction',
      formatPostOffset({ post: ORIGIN, meters: 300, roadNumber: 'M7' }),
      [{ ...ORIGIN, street: 'M7', isApproximate: true }],
    ],
    [
      'an offset towards the next post',
      formatPostOffset({
        post: ORIGIN,
        meters: 300,
        nextPost: moveEast(1000),
        direction: 'opposite',
      }),
      [{ ...matchEast(300), heading: 270, roadOffset: { origin: ORIGIN, meters: 300 } }],
    ],
  ])('reads %s', async (_, location, parts) => {
    expect((await parseRecords({ location })).events).toMatchObject([{ parts }]);
  });

  it('measures the extent of a line', async () => {
    expect((await parseRecords({ location: formatLine(line) })).events).toMatchObject([
      { extentMeters: 3000 },
    ]);
  });
});

describe('validity', () => {
  const formatTimes = (startTimeOfPeriod: string, endTimeOfPeriod: string) =>
    formatElements({
      recurringTimePeriodOfDay: formatElements({ startTimeOfPeriod, endTimeOfPeriod }),
    });
  const formatDays = (days: string[], rule = {}) =>
    formatElements({
      recurringDayWeekMonthPeriod:
        days.map((applicableDay) => formatElements({ applicableDay })).join('') +
        formatElements(rule),
    });
  const weekendNights = formatTimes('22:00:00', '05:00:00') + formatDays(['friday', 'saturday']);

  it.each<[string, Partial<RecordFixture>, string[]]>([
    [
      'a time without an offset as Hungarian',
      { start: '2027-03-24T08:00:00', end: '2027-04-01T08:00:00' },
      ['03-24T07:00 04-01T06:00'],
    ],
    [
      'an overrun',
      { end: '2027-03-01T08:00:00Z', periods: formatElements({ overrunning: 'true' }) },
      ['01-01T08:00 open'],
    ],
    [
      'an active status before its start',
      { status: 'active', start: '2027-05-01T08:00:00Z' },
      ['01-01T08:00 open'],
    ],
    [
      'nights across a clock change',
      { periods: formatElements({ validPeriod: weekendNights }) },
      ['03-26T21:00 03-27T04:00', '03-27T21:00 03-28T03:00'],
    ],
    [
      'an exception',
      {
        periods: formatElements({
          validPeriod: weekendNights,
          exceptionPeriod: formatElements({
            startOfPeriod: '2027-03-27T00:00:00Z',
            endOfPeriod: '2027-03-29T00:00:00Z',
          }),
        }),
      },
      ['03-26T21:00 03-27T00:00'],
    ],
    [
      'a recurring exception',
      { periods: formatElements({ exceptionPeriod: formatDays(['saturday', 'sunday']) }) },
      ['03-23T23:00 03-26T23:00', '03-28T22:00 03-30T23:00'],
    ],
    [
      'a rule whose next day is months away',
      {
        periods: formatElements({
          validPeriod:
            formatTimes('06:00:00Z', '10:00:00Z') +
            formatDays(['monday'], {
              applicableWeek: 'secondWeekOfMonth',
              applicableMonth: 'june',
            }),
        }),
      },
      ['06-14T06:00 06-14T10:00'],
    ],
    [
      'the last week of a rule that has ended',
      {
        end: '2027-02-06T00:00:00Z',
        periods: formatElements({ validPeriod: formatDays(['monday']) }),
      },
      ['01-31T23:00 02-01T23:00'],
    ],
  ])('reads %s', async (_, record, expectedPeriods) => {
    const [event] = (await parseRecords(record)).events;
    expect(
      event?.parts.map(
        ({ validFrom, validTo }) => `${validFrom.slice(5, 16)} ${validTo?.slice(5, 16) ?? 'open'}`,
      ),
    ).toEqual(expectedPeriods);
  });

  it('subtracts exactly the excluded instants', () => {
    const periods = fc.array(
      fc.record({ startMs: fc.nat(20), endMs: fc.oneof(fc.nat(20), fc.constant(Infinity)) }),
    );
    const contains = (list: Period[], timeMs: number) =>
      list.some(({ startMs, endMs }) => startMs <= timeMs && timeMs < endMs);
    fc.assert(
      fc.property(periods, periods, fc.nat(21), (included, excluded, timeMs) => {
        expect(contains(subtractPeriods(included, excluded), timeMs)).toBe(
          contains(included, timeMs) && !contains(excluded, timeMs),
        );
      }),
    );
  });
});

describe('documents', () => {
  it.each([
    ['gzip', gzipSync(ACCIDENT_XML)],
    ['a byte order mark', Buffer.from(`\uFEFF${ACCIDENT_XML}`)],
    ['no prefixes', Buffer.from(ACCIDENT_XML.replaceAll(/\bd:/g, ''))],
  ])('gives the same result for %s, one byte at a time', async (_, bytes) => {
    const chunks = Readable.from([...bytes].map((byte) => Buffer.of(byte)));
    expect(await parsePublication(chunks)).toEqual(await parseContent(ACCIDENT_XML));
  });

  it.each([Buffer.from(ACCIDENT_XML), gzipSync(ACCIDENT_XML)])(
    'rejects every truncation (%#)',
    (bytes) =>
      fc.assert(
        fc.asyncProperty(fc.nat(bytes.length - 1), async (length) => {
          await expect(parseContent(bytes.subarray(0, length))).rejects.toMatchObject({
            code: 'invalid-content',
          });
        }),
      ),
  );

  it.each([
    ['a sign-in page', '<html><body>Belépés</body></html>', 'not a DATEX II'],
    [
      'another kind of publication',
      formatPublication(PUBLISHED_AT, {}).replace('SituationPub', 'MeasuredDataPub'),
      'not a DATEX II',
    ],
    [
      'a delta',
      ACCIDENT_XML.replace(
        '</d:payload>',
        '<codedExchangeProtocol>deltaPull</codedExchangeProtocol>$&',
      ),
      'full snapshots',
    ],
    ['JSON', '[{"id": 1}]', 'not XML'],
    ['UTF-16', Buffer.from(`\ufeff${ACCIDENT_XML}`, 'utf16le'), '--encoding'],
    ['deep nesting', '<a>'.repeat(100), '64 levels'],
    ['an endless element', gzipSync(`<a>${' '.repeat(5_000_000)}`), 'no complete record'],
  ])('rejects %s', async (_, content, text) => {
    await expect(parseContent(content)).rejects.toThrow(text);
  });
});
