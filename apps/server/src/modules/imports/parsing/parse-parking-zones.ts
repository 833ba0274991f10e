import { isDeepStrictEqual } from 'node:util';
import { getParkingZoneKey, type SourceParkingZone } from '@guide/core/dataset';
import {
  NATIONAL_SMS_NUMBER_TEMPLATE,
  parkingZoneInputSchema,
  tariffSchema,
} from '@guide/core/parking';
import { z } from 'zod';
import { parseDegrees, parseQuantity, parseTariff } from './cell-values';
import { decodeText, normalizeText, type ImportFile } from './decode-text';
import { ImportFileError, InvalidRecordError, quoteValue } from './errors';
import {
  checkRecords,
  collectRecord,
  MAX_RECORD_COUNT,
  type LocatedRecord,
  type ParseResult,
} from './parse-result';
import { createLabelKey } from './table-format';

const NATIONAL_CODE_PATTERN = /^\d{4}$/;

/** The accepted property names. The national operator's are `zoneid`, `telepules` and `fee`. */
const PROPERTY_NAMES = {
  code: ['zoneid', 'zone code', 'zone', 'kód', 'zónakód', 'zóna'],
  city: ['település', 'város'],
  smsNumber: ['SMS-szám'],
  tariffPerHour: ['fee', 'tariff', 'óradíj', 'díj'],
  maxMinutes: [],
  billingIncrementMinutes: [],
  minimumMinutes: [],
};

const scalarTextSchema = z.union([z.string(), z.number()]).transform(String);
const propertiesSchema = z.record(z.string(), z.unknown());
const ringsSchema = z.array(z.array(z.array(z.number())));
const featureSchema = z.object({
  properties: propertiesSchema,
  geometry: z.discriminatedUnion('type', [
    z.object({
      type: z.literal('Polygon'),
      coordinates: ringsSchema.transform((rings) => [rings]),
    }),
    z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(ringsSchema) }),
  ]),
});
const nationalRecordSchema = z.looseObject({
  geometry: z.array(z.object({ lat: scalarTextSchema, long: scalarTextSchema })),
});
const uncheckedFeatureSchema = z.looseObject({ properties: propertiesSchema.nullable() });
const itemsSchema = z.array(z.unknown());
const documentSchema = z.union([
  itemsSchema,
  z.object({ zones: itemsSchema }).transform(({ zones }) => zones),
  z.object({ features: itemsSchema }).transform(({ features }) => features),
  uncheckedFeatureSchema.transform((feature) => [feature]),
]);

type UncheckedRing = (number | undefined)[][];

/** Drops elevations, and closes a ring that the source left open. */
function normalizeRing(ring: UncheckedRing): UncheckedRing {
  const positions = ring.map((position) => position.slice(0, 2));
  return isDeepStrictEqual(positions[0], positions.at(-1))
    ? positions
    : [...positions, ...positions.slice(0, 1)];
}

function parseZone(
  properties: Record<string, unknown>,
  polygons: UncheckedRing[][],
): SourceParkingZone {
  const valueByKey = new Map(
    Object.entries(properties).map(([name, value]) => [createLabelKey(name), value]),
  );
  function findText(field: keyof typeof PROPERTY_NAMES): string | undefined {
    const value = [field, ...PROPERTY_NAMES[field]]
      .map((name) => valueByKey.get(createLabelKey(name)) ?? '')
      .find((candidate) => candidate !== '');
    if (value === undefined) return undefined;
    const text = scalarTextSchema.safeParse(value).data;
    if (text === undefined) throw new InvalidRecordError(`${field} must be text or a number`);
    return normalizeText(text);
  }

  const code = findText('code') ?? '';
  const smsNumber = findText('smsNumber') ?? NATIONAL_SMS_NUMBER_TEMPLATE;
  // The code is part of the phone number, so a lost leading zero would send the SMS elsewhere.
  if (smsNumber === NATIONAL_SMS_NUMBER_TEMPLATE && !NATIONAL_CODE_PATTERN.test(code)) {
    throw new InvalidRecordError(
      `code must have four digits, leading zeros included, unless the zone has its own smsNumber, received ${quoteValue(code)}`,
    );
  }
  return parkingZoneInputSchema.parse({
    code,
    city: findText('city'),
    smsNumber,
    tariffPerHour: parseTariff('tariffPerHour', findText('tariffPerHour')),
    maxMinutes: parseQuantity('maxMinutes', findText('maxMinutes')),
    billingIncrementMinutes: parseQuantity(
      'billingIncrementMinutes',
      findText('billingIncrementMinutes'),
    ),
    minimumMinutes: parseQuantity('minimumMinutes', findText('minimumMinutes')),
    paidPeriods: valueByKey.get(createLabelKey('paidPeriods')) ?? undefined,
    polygon: {
      type: 'MultiPolygon',
      coordinates: polygons.map((rings) => rings.map(normalizeRing)),
    },
  });
}

function parseItem(item: unknown): SourceParkingZone {
  if (uncheckedFeatureSchema.safeParse(item).success) {
    const { properties, geometry } = featureSchema.parse(item);
    return parseZone(properties, geometry.coordinates);
  }
  const { geometry, ...properties } = nationalRecordSchema.parse(item);
  const ring = geometry.map(({ lat, long }) => [
    parseDegrees('long', long),
    parseDegrees('lat', lat),
  ]);
  return parseZone(properties, [[ring]]);
}

/** Sources list each polygon of a zone as a record of its own. */
function mergeZoneParts(result: ParseResult<SourceParkingZone>): ParseResult<SourceParkingZone> {
  const entryByKey = new Map<string, LocatedRecord<SourceParkingZone>>();
  const { issues } = checkRecords(result, (entry) => {
    const zone = entry.record;
    const firstEntry = entryByKey.get(getParkingZoneKey(zone));
    if (!firstEntry) {
      entryByKey.set(getParkingZoneKey(zone), entry);
    } else if (isDeepStrictEqual(tariffSchema.parse(zone), tariffSchema.parse(firstEntry.record))) {
      firstEntry.record.polygon.coordinates.push(...zone.polygon.coordinates);
    } else {
      return {
        severity: 'error',
        message: `zone ${zone.code} has another tariff in ${firstEntry.location}`,
      };
    }
    return null;
  });
  return { entries: [...entryByKey.values()], issues };
}

function readItems(file: ImportFile): unknown[] {
  const text = decodeText(file);
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (cause) {
    throw new ImportFileError(`The file is not valid JSON: ${(cause as Error).message}`, { cause });
  }
  const items = documentSchema.safeParse(document).data;
  if (!items) {
    throw new ImportFileError(
      'Expected a GeoJSON FeatureCollection, or the national operator\'s records as an array or in "zones".',
    );
  }
  if (items.length > MAX_RECORD_COUNT) {
    throw new ImportFileError(`The file has more than ${MAX_RECORD_COUNT} records.`);
  }
  return items;
}

export async function parseParkingZones(file: ImportFile): Promise<ParseResult<SourceParkingZone>> {
  const result: ParseResult<SourceParkingZone> = { entries: [], issues: [] };
  for (const [index, item] of readItems(file).entries()) {
    collectRecord(result, `record ${index + 1}`, () => parseItem(item));
  }
  return mergeZoneParts(result);
}
