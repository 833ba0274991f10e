import { isDeepStrictEqual } from 'node:util';
import type { ImportIssue } from '@guide/core/contracts/import-issues';
import type { SourceParkingZone } from '@guide/core/dataset';
import {
  NATIONAL_SMS_NUMBER_TEMPLATE,
  parkingZoneInputSchema,
  tariffSchema,
  type PaidHours,
} from '@guide/core/parking';
import { createSearchKey, getErrorMessage } from '@guide/core/text';
import { getParkingZoneKey } from '@guide/dataset';
import { z } from 'zod';
import { parseQuantity, parseTariff, TARIFF_LABELS } from './cell-values';
import { decodeText, normalizeText, type ImportFile } from './decode-text';
import { resolveDefaults } from './defaults';
import { ImportFileError, InvalidRecordError, quoteValue } from './errors';
import { detectFileType } from './file-type';
import { parseTimetable } from './paid-hours';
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
  unknownDayTypes: [],
  timetable: [],
});
const UNUSED_NATIONAL_PROPERTIES = ['color', 'description', 'distance', 'id', 'service_na'];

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
      throw new InvalidRecordError(`${quoteValue(name)} and another property both give ${field}`, {
        code: 'duplicate-columns',
        value: quoteValue(name),
      });
    }
    valueByField.set(field, value);
  }
  return valueByField;
}

/** The file's options, and what its records have that cannot be used. */
interface FileContext {
  dataDate: string | undefined;
  defaults: Partial<Record<string, string>>;
  ignoredNames: Set<string>;
  unusedTimetables: Record<'undated' | 'invalid', string[]>;
}

function readTimetable(text: string | undefined, context: FileContext): PaidHours {
  if (!text) return {};
  const result = parseTimetable(text, context.dataDate);
  if (typeof result !== 'string') return result;
  context.unusedTimetables[result].push(text);
  return {};
}

function parseZone(item: unknown, context: FileContext): SourceParkingZone {
  const { geometry, ...ownProperties } = propertiesSchema.parse(item);
  const feature = featureSchema.safeParse(item).data;
  const valueByField = readFields(
    feature ? (feature.properties ?? {}) : ownProperties,
    context.ignoredNames,
  );

  function findText(field: string): string | undefined {
    if (!valueByField.has(field)) return context.defaults[field];
    const text = scalarTextSchema.safeParse(valueByField.get(field)).data;
    if (text === undefined)
      throw new InvalidRecordError(`${field} must be text or a number`, {
        code: 'invalid-value',
        field,
      });
    return normalizeText(text);
  }
  const findQuantity = (field: string) => parseQuantity(field, findText(field));

  const paidHours = valueByField.has('paidPeriods')
    ? {
        paidPeriods: valueByField.get('paidPeriods'),
        unknownDayTypes: valueByField.get('unknownDayTypes'),
      }
    : readTimetable(findText('timetable'), context);
  const zone = parkingZoneInputSchema.parse({
    code: findText('code') ?? findText('zone'),
    city: findText('city'),
    smsNumber: findText('smsNumber') ?? NATIONAL_SMS_NUMBER_TEMPLATE,
    tariffPerHour: parseTariff('tariffPerHour', findText('tariffPerHour')),
    maxMinutes: findQuantity('maxMinutes'),
    billingIncrementMinutes: findQuantity('billingIncrementMinutes'),
    minimumMinutes: findQuantity('minimumMinutes'),
    ...paidHours,
    polygon: parseZoneGeometry(geometry),
  });
  // The number is part of the zone's key, which must not depend on whether a file states it.
  const isNational = zone.smsNumber === NATIONAL_SMS_NUMBER_TEMPLATE.replace('{code}', zone.code);
  const smsNumber = isNational ? NATIONAL_SMS_NUMBER_TEMPLATE : zone.smsNumber;
  return { ...zone, smsNumber, dataDate: context.dataDate };
}

function findConflict(zone: SourceParkingZone, otherZone: SourceParkingZone): string | null {
  if (zone.smsNumber !== otherZone.smsNumber) return 'smsNumber';
  return isDeepStrictEqual(tariffSchema.parse(zone), tariffSchema.parse(otherZone))
    ? null
    : 'tariff';
}

/** Sources list each polygon of a zone as a record of its own. */
function mergeZoneParts(result: ParseResult<SourceParkingZone>): ParseResult<SourceParkingZone> {
  const entryByKey = new Map<string, LocatedRecord<SourceParkingZone>>();
  const entryByCityCode = new Map<string, LocatedRecord<SourceParkingZone>>();
  const { issues } = checkRecords(result, (entry) => {
    const zone = entry.record;
    const cityCode = createSearchKey(`${zone.code}/${zone.city}`);
    const firstEntry = entryByKey.get(getParkingZoneKey(zone)) ?? entryByCityCode.get(cityCode);
    if (!firstEntry) {
      entryByKey.set(getParkingZoneKey(zone), entry);
      entryByCityCode.set(cityCode, entry);
      return null;
    }
    const conflict = findConflict(zone, firstEntry.record);
    if (conflict) {
      return {
        severity: 'error',
        message: `zone ${zone.code} has another ${conflict} in ${firstEntry.location}`,
        problem: { code: 'conflicting-record', otherLocation: firstEntry.location },
      };
    }
    firstEntry.record.polygon.coordinates.push(...zone.polygon.coordinates);
    return null;
  });
  return { entries: [...entryByKey.values()], issues };
}

function readItems(file: ImportFile): unknown[] {
  if (detectFileType(file.bytes) !== 'text') {
    throw new ImportFileError(`The file is a workbook or an archive. ${EXPECTED_FORMAT}`, {
      code: 'wrong-format',
    });
  }
  const text = decodeText(file);
  let document: unknown;
  try {
    document = JSON.parse(text);
  } catch (cause) {
    throw new ImportFileError(
      `The file is not valid JSON: ${getErrorMessage(cause)}. ${EXPECTED_FORMAT}`,
      { code: 'wrong-format', cause },
    );
  }
  const items = documentSchema.safeParse(document).data;
  if (!items) throw new ImportFileError(EXPECTED_FORMAT, { code: 'wrong-format' });
  if (items.length > MAX_RECORD_COUNT) {
    throw new ImportFileError(`The file has more than ${MAX_RECORD_COUNT} records.`, {
      code: 'file-too-large',
    });
  }
  return items;
}

function listFileWarnings({ ignoredNames, unusedTimetables }: FileContext): ImportIssue[] {
  const { undated, invalid } = unusedTimetables;
  const formatList = (texts: Iterable<string>) =>
    [...new Set(texts)].slice(0, MAX_LISTED_PROPERTY_COUNT).map(quoteValue).join(', ');
  const warnings: (Pick<ImportIssue, 'message' | 'problem'> | false)[] = [
    ignoredNames.size > 0 && {
      message: `ignored properties: ${formatList(ignoredNames)}`,
      problem: { code: 'ignored-columns', value: formatList(ignoredNames) },
    },
    undated.length > 0 && {
      message: `the timetable of ${undated.length} records is for "Ma" (today), so their paid hours stay unknown without --data-date`,
      problem: { code: 'undated-timetable' },
    },
    invalid.length > 0 && {
      message: `ignored timetables: ${formatList(invalid)}`,
      problem: { code: 'ignored-columns', value: formatList(invalid) },
    },
  ];
  return warnings.flatMap((warning) =>
    warning ? { severity: 'warning', location: 'file', ...warning } : [],
  );
}

export async function parseParkingZones(file: ImportFile): Promise<ParseResult<SourceParkingZone>> {
  const result: ParseResult<SourceParkingZone> = { entries: [], issues: [] };
  const context: FileContext = {
    dataDate: file.dataDate,
    defaults: resolveDefaults(file, FIELD_BY_KEY),
    ignoredNames: new Set(),
    unusedTimetables: { undated: [], invalid: [] },
  };
  for (const [index, item] of readItems(file).entries()) {
    collectRecord(result, `record ${index + 1}`, () => parseZone(item, context));
  }
  result.issues.unshift(...listFileWarnings(context));
  return mergeZoneParts(result);
}
