import type { ImportRecordType } from '@guide/core/contracts/imports';
import {
  sourceParkingZoneSchema,
  sourcePlaceSchema,
  sourceSpeedCameraSchema,
} from '@guide/core/dataset';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { z } from 'zod';
import { parseImportFile } from './import-file';
import { ImportFileError } from './parsing/errors';

const RUN_COUNT = 200;
const RING = [
  [19, 47],
  [19.1, 47],
  [19.1, 47.1],
  [19, 47],
];
const ZONE_PROPERTIES = { zoneid: '0601', telepules: 'Győr', fee: 440 };
const FEATURE = { properties: ZONE_PROPERTIES, geometry: { type: 'Polygon', coordinates: [RING] } };
const NATIONAL_RECORD = {
  ...ZONE_PROPERTIES,
  geometry: RING.map(([long, lat]) => ({ lat, long })),
};
const CAR_PARK_ROWS = [
  ['Név', 'Szélesség', 'Hosszúság', 'Óradíj', 'Kedvezmény'],
  ['Fűtőház', '47,5', `19°3'`, '1 200 Ft', '15%'],
  ['Árkád', '46,07', '18,23', 'ingyenes', '-'],
];
const WORKBOOK = await writeXlsxFile(CAR_PARK_ROWS).toBuffer();

const recordSchema = z.union([sourcePlaceSchema, sourceSpeedCameraSchema, sourceParkingZoneSchema]);

function mutateBytes(original: Uint8Array): fc.Arbitrary<Uint8Array> {
  const edit = fc.record({
    offset: fc.noBias(fc.nat(original.length)),
    deletedCount: fc.nat(4),
    inserted: fc.oneof(
      fc.uint8Array({ maxLength: 3 }),
      fc.constantFrom(...';,."\n-[]{}<>09', '1e999', 'null').map((text) => Buffer.from(text)),
    ),
  });
  return fc
    .array(edit, { minLength: 1, maxLength: 3 })
    .map((edits) =>
      edits.reduce(
        (bytes, { offset, deletedCount, inserted }) =>
          Buffer.concat([
            bytes.subarray(0, offset),
            inserted,
            bytes.subarray(offset + deletedCount),
          ]),
        original,
      ),
    );
}

/** Each file gives valid records and named issues, or an `ImportFileError`. */
function assertHandled(recordType: ImportRecordType, files: fc.Arbitrary<Uint8Array>) {
  const property = fc.asyncProperty(files, async (bytes) => {
    const result = await parseImportFile(recordType, { bytes }).catch((error: unknown) => {
      expect(error).toBeInstanceOf(ImportFileError);
      expect(String(error)).not.toMatch(/Cannot read propert|is not a function|is not iterable/);
      return null;
    });
    for (const { record } of result?.entries ?? []) {
      expect(recordSchema.safeParse(record).error).toBeUndefined();
      // PostgreSQL cannot store NUL.
      expect(JSON.stringify(record)).not.toContain('\\u0000');
    }
  });
  return fc.assert(property, { numRuns: RUN_COUNT });
}

it.each<[string, ImportRecordType, string | Buffer]>([
  ['car park CSV', 'car-parks', CAR_PARK_ROWS.map((row) => row.join(';')).join('\n')],
  ['place CSV', 'places', 'category,GPS,url\npharmacy,"47.5, 19.05",example.com\natm,47.6 19.1,'],
  ['camera CSV', 'speed-cameras', 'lat,lon,irány,limit\n47.5,19.05,90,50\n47.6,19.1,ÉK,90 km/h'],
  [
    'speedcam.txt',
    'speed-cameras',
    'X,Y,TYPE,SPEED,DirType,Direction\n19.1,47.5,1,50,1,90\n19.2,47.6,4,130,0,0 // M3',
  ],
  ['GeoJSON', 'parking-zones', JSON.stringify({ features: [FEATURE, FEATURE] })],
  ['national zone list', 'parking-zones', JSON.stringify([NATIONAL_RECORD])],
  ['workbook archive', 'car-parks', WORKBOOK],
])('handles a corrupt %s', async (_description, recordType, content) => {
  const bytes = Buffer.from(content);
  expect((await parseImportFile(recordType, { bytes })).issues).toEqual([]);
  await assertHandled(recordType, mutateBytes(bytes));
});

it('handles a workbook with corrupt XML', () => {
  const archive = unzipSync(WORKBOOK);
  const files = Object.entries(archive).map(([entryName, xmlBytes]) =>
    mutateBytes(xmlBytes).map((bytes) => zipSync({ ...archive, [entryName]: bytes }, { level: 0 })),
  );
  return assertHandled('car-parks', fc.oneof(...files));
});

it('handles any JSON value in any property of a zone', () => {
  const memberNames = [
    'properties',
    'geometry',
    'type',
    'coordinates',
    '0',
    '1',
    'lat',
    ...Object.keys(ZONE_PROPERTIES),
  ];
  const files = fc.tuple(fc.constantFrom(...memberNames), fc.json()).map(([memberName, json]) => {
    const template = JSON.stringify([FEATURE, NATIONAL_RECORD, FEATURE], (name, value: unknown) =>
      name === memberName ? 'PLACEHOLDER' : value,
    );
    return Buffer.from(template.replaceAll('"PLACEHOLDER"', () => json));
  });
  return assertHandled('parking-zones', files);
});
