import { sourceSpeedCameraSchema, type SourceSpeedCamera } from '@guide/core/dataset';
import { convertDecimal } from '@guide/core/text-values';
import { getSpeedCameraKey } from '@guide/dataset';
import { z } from 'zod';
import { parseCameraType } from './camera-types';
import { createCellParser, parseQuantity, parseSpeedKmh } from './cell-values';
import type { ImportFile } from './decode-text';
import { ImportFileError, InvalidRecordError, UnsupportedRecordError } from './errors';
import { removeDuplicates, type ParseResult } from './parse-result';
import { parseTable } from './parse-table';
import { parsePosition, POSITION_FIELD_SETS, POSITION_HEADERS } from './positions';
import { addUnits, defineTableFormat } from './table-format';

const SUBTYPE_BY_IGO_TYPE = new Map<number | undefined, SourceSpeedCamera['subtype']>([
  [1, undefined],
  [2, 'speedAndRedLight'],
  [3, 'redLight'],
  [4, 'averageSpeed'],
]);
const IGO_MOBILE_TYPE = 5;
const IGO_DIRECTION_TYPES = { all: 0, one: 1, both: 2 };
/** Clockwise from north. `E` is absent: it is east in English, and north without its accent. */
const COMPASS_LABELS = [
  ['é', 'észak', 'north'],
  ['ék', 'északkelet', 'northeast'],
  ['k', 'kelet', 'east'],
  ['dk', 'délkelet', 'southeast'],
  ['d', 'dél', 'south'],
  ['dny', 'délnyugat', 'southwest'],
  ['ny', 'nyugat', 'west'],
  ['ény', 'északnyugat', 'northwest'],
];
const BOTH_DIRECTIONS_PATTERN = /^(mindkét|mindkettő|kétirányú|both)/i;

const IDENTIFYING_FIELDS = ['type', 'speedLimit', 'heading', 'roadNumber', 'kilometer'];

const cameraSchema = sourceSpeedCameraSchema.extend({
  street: z.string().max(200),
  settlement: z.string().max(100).optional(),
  speedLimit: z.int().min(5).max(200).optional(),
});

const parseHeading = createCellParser(
  'degrees, a compass point such as ÉK or northeast, or empty for both directions',
  (text) => {
    const compassIndex = COMPASS_LABELS.findIndex((labels) => labels.includes(text.toLowerCase()));
    if (compassIndex >= 0) return (compassIndex * 360) / COMPASS_LABELS.length;
    const degrees = convertDecimal(text.replace(/°$/, ''));
    return degrees === 360 ? 0 : degrees;
  },
  'invalid-heading',
);

function parseIgoHeading(cells: { DirType?: string; Direction?: string }): number | undefined {
  const directionType = parseQuantity('DirType', cells.DirType);
  if (directionType === IGO_DIRECTION_TYPES.all || directionType === IGO_DIRECTION_TYPES.both) {
    return undefined;
  }
  if (directionType !== IGO_DIRECTION_TYPES.one) {
    throw new InvalidRecordError(`DirType must be 0, 1 or 2, received ${directionType}`, {
      code: 'invalid-value',
      field: 'DirType',
    });
  }
  const heading = parseHeading('Direction', cells.Direction);
  if (heading === undefined)
    throw new InvalidRecordError('Direction is empty, but DirType is 1', {
      code: 'empty-value',
      field: 'Direction',
    });
  return heading;
}

const IGO_FORMAT = defineTableFormat({
  headers: { IDX: [], X: [], Y: [], TYPE: [], SPEED: [], DirType: [], Direction: [] },
  requiredFieldSets: [['X', 'Y', 'TYPE', 'DirType']],
  commentPattern: /\/\/|[#;]/,
  parseRow(cells) {
    const type = parseQuantity('TYPE', cells.TYPE);
    if (!SUBTYPE_BY_IGO_TYPE.has(type)) {
      const typeName = type === IGO_MOBILE_TYPE ? 'mobile camera' : 'unknown';
      throw new UnsupportedRecordError(
        `TYPE ${type} (${typeName}) is unsupported; only 1 (fixed), 2 and 3 (red light) and 4 (section) are imported`,
        { code: 'unsupported-type', value: `TYPE ${type}` },
      );
    }
    return cameraSchema.parse({
      type: 'speedcam',
      subtype: SUBTYPE_BY_IGO_TYPE.get(type),
      ...parsePosition({ x: cells.X, y: cells.Y }),
      street: '',
      heading: parseIgoHeading(cells),
      speedLimit: parseSpeedKmh('SPEED', cells.SPEED) || undefined,
    });
  },
});

const CAMERA_LIST_FORMAT = defineTableFormat({
  headers: {
    ...POSITION_HEADERS,
    type: ['típus', 'kamera típusa', 'eszköz típusa'],
    street: ['utca', 'helyszín', 'cím', 'address', 'location'],
    roadNumber: ['útszám', 'út', 'road'],
    kilometer: [
      'km',
      'km-szelvény',
      'kilométer-szelvény',
      'szelvény',
      'kilométer-szelvény/utca',
      'kilometre',
    ],
    settlement: ['település', 'település neve', 'város', 'city'],
    heading: addUnits(['irány', 'haladási irány', 'irányszög', 'direction'], ['fok']),
    speedLimit: addUnits(
      [
        'sebességhatár',
        'sebességkorlátozás',
        'megengedett sebesség',
        'sebesség',
        'limit',
        'speed',
        'speed limit',
        'maxspeed',
      ],
      ['km/h', 'km/óra'],
    ),
  },
  requiredFieldSets: POSITION_FIELD_SETS,
  quantityFields: ['speedLimit'],
  // Otherwise any list of positions would be accepted as cameras.
  checkFields: (fields) =>
    fields.some((field) => IDENTIFYING_FIELDS.includes(field))
      ? undefined
      : new ImportFileError(
          `No column identifies a camera: expected one of ${IDENTIFYING_FIELDS.join(', ')}. If each row is a camera, pass --default type=speedcam.`,
          { code: 'not-cameras' },
        ),
  parseRow: (cells) =>
    cameraSchema.parse({
      ...parseCameraType(cells.type),
      ...parsePosition(cells),
      street: [cells.roadNumber, cells.street ?? cells.kilometer].filter(Boolean).join(' '),
      settlement: cells.settlement,
      heading: BOTH_DIRECTIONS_PATTERN.test(cells.heading ?? '')
        ? undefined
        : parseHeading('heading', cells.heading),
      speedLimit: parseSpeedKmh('speedLimit', cells.speedLimit) || undefined,
    }),
});

export async function parseSpeedCameras(file: ImportFile): Promise<ParseResult<SourceSpeedCamera>> {
  return removeDuplicates(
    await parseTable(file, [IGO_FORMAT, CAMERA_LIST_FORMAT]),
    getSpeedCameraKey,
  );
}
