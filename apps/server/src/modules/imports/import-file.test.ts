import {
  sourceParkingZoneSchema,
  sourcePlaceSchema,
  sourceSpeedCameraSchema,
  type ImportRecordType,
} from '@guide/core/dataset';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { z } from 'zod';
import { parseImportFile } from './import-file';
import { ImportFileError } from './parsing/errors';

const recordSchema = z.union([sourcePlaceSchema, sourceSpeedCameraSchema, sourceParkingZoneSchema]);
const VALID_FILES: [ImportRecordType, string, string | Buffer][] = [
  [
    'places',
    'CSV',
    'category,name,lat,lon,website\natm,"Ő, ű",47.5,19.05,example.com\nshop,B,47,19,\n',
  ],
  [
    'car-parks',
    'CSV',
    'Parkolók\nnév;lat;lon;díj;kedvezmény;P+R\nA;47,5;19,05;1 200 Ft;15%;igen\n',
  ],
  [
    'car-parks',
    'XLSX',
    await writeXlsxFile([
      ['name', 'lat', 'lon'],
      ['A', 47.5, 19.05],
    ]).toBuffer(),
  ],
  ['speed-cameras', 'CSV', 'lat,lon,heading,limit,type\n47.5,19.05,90,50,VÉDA\n'],
  [
    'speed-cameras',
    'iGO',
    'X,Y,TYPE,SPEED,DirType,Direction\n19.05,47.5,1,50,1,90\n19.1,47.5,4,0,2,90\n',
  ],
  [
    'parking-zones',
    'GeoJSON',
    '{"features":[{"type":"Feature","properties":{"code":"0601","city":"A","fee":440},"geometry":{"type":"Polygon","coordinates":[[[19,47],[20,47],[20,48]]]}}]}',
  ],
  [
    'parking-zones',
    'national JSON',
    '[{"zoneid":"0601","telepules":"A","fee":440,"geometry":[{"lat":"47","long":"19"},{"lat":"47","long":"20"},{"lat":"48","long":"20"}]}]',
  ],
];

const editArbitrary = fc.record({
  offset: fc.noBias(fc.nat()),
  deletedCount: fc.nat(3),
  insertedBytes: fc.oneof(
    fc.uint8Array({ maxLength: 3 }),
    fc
      .constantFrom('', '"', ',', ';', '\n', '\0', '-', '9999', '1e999', 'null', '[]')
      .map((text) => Buffer.from(text)),
  ),
});

it.each(VALID_FILES)(
  'reads damaged %s (%s) into valid records or a clear error',
  async (recordType, _format, content) => {
    expect((await parseImportFile(recordType, { bytes: Buffer.from(content) })).issues).toEqual([]);
    await fc.assert(
      fc.asyncProperty(fc.array(editArbitrary, { minLength: 1, maxLength: 3 }), async (edits) => {
        const bytes = [...Buffer.from(content)];
        for (const { offset, deletedCount, insertedBytes } of edits) {
          bytes.splice(offset % bytes.length, deletedCount, ...insertedBytes);
        }
        try {
          const { entries } = await parseImportFile(recordType, { bytes: Uint8Array.from(bytes) });
          for (const { record } of entries) recordSchema.parse(record);
          expect(JSON.stringify(entries)).not.toContain('\\u0000');
        } catch (error) {
          if (!(error instanceof ImportFileError)) throw error;
        }
      }),
      { numRuns: 300 },
    );
  },
);
