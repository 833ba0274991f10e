import fc from 'fast-check';
import { expect, it } from 'vitest';
import { GpxError, parseGpx } from './parse-gpx';

const TIME = '<time>2027-01-01T08:00:00Z</time>';
const TIME_MS = Date.UTC(2027, 0, 1, 8);

function formatPoint(content: string, attributes = 'lat="47.5" lon="19.05"'): string {
  return `<trkpt ${attributes}>${content}</trkpt>`;
}

function formatDocument(points: string): string {
  return `<?xml version="1.0"?><gpx version="1.1"><trk><trkseg>${points}</trkseg></trk></gpx>`;
}

it.each([
  ['GPX 1.0 elements', '<course>90</course><speed>12.5</speed><hdop>2</hdop>'],
  [
    'nested extensions',
    '<hdop>2</hdop><extensions><x:TrackPointExtension><x:speed>12.5</x:speed><x:course>90</x:course></x:TrackPointExtension></extensions>',
  ],
  [
    'flat extensions',
    '<hdop>9</hdop><extensions><speed>12.5</speed><bearing>90</bearing><hAcc>10</hAcc></extensions>',
  ],
])('reads measurements from %s', (_form, content) => {
  expect(parseGpx(formatDocument(formatPoint(TIME + content)))).toEqual([
    {
      lat: 47.5,
      lon: 19.05,
      timestampMs: TIME_MS,
      accuracyMeters: 10,
      headingDegrees: 90,
      speedMps: 12.5,
    },
  ]);
});

it.each([
  '',
  '<speed/><course/>',
  '<speed>NaN</speed><course>nan</course>',
  '<speed>-1</speed><course>-1</course>',
  '<speed>0</speed><course>0</course>',
])('treats the measurements in "%s" as unknown', (content) => {
  expect(parseGpx(formatDocument(formatPoint(TIME + content)))).toMatchObject([
    { accuracyMeters: null, headingDegrees: null, speedMps: null },
  ]);
});

it.each([
  '2027-01-01T09:00:00+01:00',
  '2027-01-01T09:00:00+0100',
  '2027-01-01T08:00:00.000000Z',
  '2027-01-01T08:00:00',
  '2027-01-01T09:00:00+01',
  '2027-01-01 09:00:00 +0100',
])('reads the time %s', (time) => {
  expect(parseGpx(formatDocument(formatPoint(`<time>${time}</time>`)))).toMatchObject([
    { timestampMs: TIME_MS },
  ]);
});

it.each([
  ['OsmAnd~ 5.1.3', 24],
  ['Locus Map, Android', 24],
  ['GPSLogger 131', 120],
])('reads an hdop of 24 from %s as %d m', (creator, accuracyMeters) => {
  const point = formatPoint(`${TIME}<hdop>24</hdop>`);
  const text = `<gpx creator="${creator}"><trk><trkseg>${point}</trkseg></trk></gpx>`;
  expect(parseGpx(text)).toMatchObject([{ accuracyMeters }]);
});

it('joins tracks and segments, and ignores waypoints', () => {
  const segment = `<trkseg>${formatPoint(TIME)}</trkseg>`;
  const text = `<gpx><wpt lat="1" lon="1"/><trk>${segment}<trkseg/>${segment}</trk><trk>${segment}</trk></gpx>`;
  expect(parseGpx(text)).toHaveLength(3);
});

it.each([
  ['invalid XML', formatDocument(formatPoint(TIME)).slice(0, -10)],
  ['is empty', '\n'],
  ['root element', '<kml/>'],
  ['no track points', formatDocument('')],
  ['track point 2: <time> is missing', formatDocument(formatPoint(TIME) + formatPoint(''))],
  ['ISO 8601', formatDocument(formatPoint('<time>01/02/2027</time>'))],
  ['lat="47,5"', formatDocument(formatPoint(TIME, 'lat="47,5" lon="19"'))],
  ['lon=""', formatDocument(formatPoint(TIME, 'lat="47" lon=""'))],
  ['speed must be a number', formatDocument(formatPoint(`${TIME}<speed>12,5</speed>`))],
])('reports "%s"', (message, text) => {
  expect(() => parseGpx(text)).toThrow(message);
});

it('returns valid fixes or throws a GpxError for any edit of a document', () => {
  const text = formatDocument(formatPoint(`${TIME}<speed>3</speed>`));
  fc.assert(
    fc.property(
      fc.nat(text.length),
      fc.nat(10),
      fc.string({ maxLength: 4 }),
      (index, deletedCount, insertion) => {
        try {
          const fixes = parseGpx(
            text.slice(0, index) + insertion + text.slice(index + deletedCount),
          );
          return fixes.every(({ lat, lon, timestampMs }) =>
            Number.isFinite(lat + lon + timestampMs),
          );
        } catch (error) {
          return error instanceof GpxError;
        }
      },
    ),
    { numRuns: 2000 },
  );
});
