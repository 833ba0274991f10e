import { isDeepStrictEqual } from 'node:util';
import type { SourceParkingZone } from '@guide/core/dataset';
import {
  NATIONAL_SMS_NUMBER_TEMPLATE,
  parkingZoneInputSchema,
  tariffSchema,
} from '@guide/core/parking';
import { getErrorMessage } from '@guide/core/text';
import { getParkingZoneKey } from '@guide/dataset';
import { z } from 'zod';
import { parseQuantity, parseTariff, TARIFF_LABELS } from './cell-values';
import { decodeText, normalizeText, type ImportFile } from './decode-text';
import { ImportFileError, InvalidRecordError, quoteValue } from './errors';
import { detectFileType } from './file-type';
import {
  checkRecords,
  collectRecord,
  MAX_RECORD_COUNT,
  type LocatedRecord,
  type ParseResult,
} from './parse-result';
import { createFieldIndex, createLabelKey } from './table-format';
import { parseZoneGeometry, scalarTextSchema } from './zone-geometry';

const EXPECTED_FORMAT =
  'Expected a GeoJSON FeatureCollection, or the national operator\'s records as an array or in "zones".';
const MAX_LISTED_PROPERTY_COUNT = 20;

/** The national operator's names are `zoneid`, `telepules` and `fee`. */
const FIELD_BY_KEY = createFieldIndex({
  code: ['zoneid', 'zone code', 'kód', 'zónakód', 'zóna kódja', 'zónaszám'],
  // Beside a code, this is the zone's name or tariff class.
  zone: ['zóna'],
  city: ['település', 'város'],
  smsNumber: ['SMS-szám'],
  tariffPerHour: TARIFF_LABELS,
  maxMinutes: ['max. perc', 'időkorlát (perc)', 'max. várakozási idő (perc)'],
  billingIncrementMinutes: [],
  minimumMinutes: [],
  paidPeriods: [],
});
const UNUSED_NATIONAL_PROPERTIES = [
  'color',
  'description',
  'distance',
  'id',
  'service_na',
  'timetable',
];

const propertiesSchema = z.record(z.string(), z.unknown());
const featureSchema = z.looseObject({ properties: propertiesSchema.nullable() });
const itemsSchema = z.custom<unknown[]>(Array.isArray);
const documentSchema = z.union([
  itemsSchema,
  z.object({ zones: itemsSchema }).transform(({ zones }) => zones),
  z.object({ features: itemsSchema }).transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
]);

/** Returns the values by field, and adds the name of each other property to `ignoredNames`. */
function readFields(properties: Record<string, unknown>, ignoredNames: Set<string>) {
  const valueByField = new Map<string, unknown>();
  for (const [name, value] of Object.entries(properties)) {
    const field = FIELD_BY_KEY.get(createLabelKey(name));
    if (!field && !UNUSED_NATIONAL_PROPERTIES.includes(name)) ignoredNames.add(name);
    if (!field || value === null || value === '') continue;
    if (valueByField.has(field) && valueByField.get(field) !== value) {
      throw new InvalidRecordError(`${quoteValue(name)} and another property both give ${field}`);
    }
    valueByField.set(field, value);
  }
  return valueByField;
}

function parseZone(item: unknown, ignoredNames: Set<string>): SourceParkingZone {
  const { geometry, ...ownProperties } = propertiesSchema.parse(item);
  const feature = featureSchema.safeParse(item).data;
  const valueByField = readFields(
    feature ? (feature.properties ?? {}) : ownProperties,
    ignoredNames,
  );

  function findText(field: string): string | undefined {
    if (!valueByField.has(field)) return undefined;
    const text = scalarTextSchema.safeParse(valueByField.get(field)).data;
    if (text === undefined) throw new InvalidRecordError(`${field} must be text or a number`);
    return normalizeText(text);
  }
  const findQuantity = (field: string) => parseQuantity(field, findText(field));

  const zone = parkingZoneInputSchema.parse({
    code: findText('code') ?? findText('zone'),
    city: findText('city'),
    smsNumber: findText('smsNumber') ?? NATIONAL_SMS_NUMBER_TEMPLATE,
    tariffPerHour: parseTariff('tariffPerHour', findText('tariffPerHour')),
    maxMinutes: findQuantity('maxMinutes'),
    billingIncrementMinutes: findQuantity('billingIncrementMinutes'),
    minimumMinutes: findQuantity('minimumMinutes'),
    paidPeriods: valueByField.get('paidPeriods'),
    polygon: parseZoneGeometry(geometry),
  });
  // The number is part of the zone's key, which must not depend on whether a file states it.
  const isNational = zone.smsNumber === NATIONAL_SMS_NUMBER_TEMPLATE.replace('{code}', zone.code);
  return isNational ? { ...zone, smsNumber: NATIONAL_SMS_NUMBER_TEMPLATE } : zone;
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
  if (detectFileType(file.bytes) !== 'text') {
    throw new ImportFileError(`The file is a workbook or an archive. ${EXPECTED_FORMAT}`);
  }
  const text = decodeText(file);
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (cause) {
    throw new ImportFileError(
      `The file is not valid JSON: ${getErrorMessage(cause)}. ${EXPECTED_FORMAT}`,
      { cause },
    );
  }
  const items = documentSchema.safeParse(document).data;
  if (!items) throw new ImportFileError(EXPECTED_FORMAT);
  if (items.length > MAX_RECORD_COUNT) {
    throw new ImportFileError(`The file has more than ${MAX_RECORD_COUNT} records.`);
  }
  return items;
}

export async function parseParkingZones(file: ImportFile): Promise<ParseResult<SourceParkingZone>> {
  const result: ParseResult<SourceParkingZone> = { entries: [], issues: [] };
  const ignoredNames = new Set<string>();
  for (const [index, item] of readItems(file).entries()) {
    collectRecord(result, `record ${index + 1}`, () => parseZone(item, ignoredNames));
  }
  if (ignoredNames.size > 0) {
    const names = [...ignoredNames].slice(0, MAX_LISTED_PROPERTY_COUNT).map(quoteValue);
    const message = `ignored properties: ${names.join(', ')}`;
    result.issues.unshift({ severity: 'warning', location: 'file', message });
  }
  return mergeZoneParts(result);
}
