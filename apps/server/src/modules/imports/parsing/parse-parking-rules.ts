import { isDeepStrictEqual } from 'node:util';
import {
  createPaidHours,
  getParkingRuleKey,
  isNationalZoneCode,
  parkingRuleInputSchema,
  type ParkingRuleContent,
} from '@guide/core/parking';
import { convertDecimal } from '@guide/core/text-values';
import { createCellParser, parseTariff, TARIFF_LABELS } from './cell-values';
import type { ImportFile } from './decode-text';
import { ImportFileError, InvalidRecordError, quoteValue } from './errors';
import { convertDayPeriods } from './paid-hours';
import { checkRecords, type LocatedRecord, type ParseResult } from './parse-result';
import { parseTable } from './parse-table';
import { addUnits, createLabelKey, defineTableFormat } from './table-format';

/** Phones hold every rule in memory. The country has under 1,000 zone codes. */
const MAX_RULE_COUNT = 10_000;
const MAX_RANGE_CODE_COUNT = 100;
const CODE_RANGE_PATTERN = /^(\d{4})-(\d{4})$/;
const DURATION_PATTERN = /^([\d.,]+) ?(?:(p|perc|min|minutes?)|(ó|óra|h|hours?))?\.?$/i;
const DATE_PATTERN = /^(\d{4})[-./] ?(\d{1,2})[-./] ?(\d{1,2})\.?$/;
const NO_LIMIT_LABELS = ['nincs', 'korlatlan', 'none', 'nolimit', 'unlimited'];
const MINUTE_UNITS = ['perc', 'min', 'minutes'];

const HEADERS = {
  code: [
    'zónakód',
    'zónakódok',
    'kód',
    'zóna kódja',
    'zónaszám',
    'zone code',
    'zone codes',
    'codes',
    'zoneid',
  ],
  // Beside a code, this is the zone's name or tariff class.
  zone: ['zóna'],
  city: ['település', 'város', 'settlement'],
  tariffPerHour: TARIFF_LABELS,
  workingDay: [
    'munkanap',
    'munkanapon',
    'munkanapokon',
    'hétköznap',
    'H-P',
    'working days',
    'working day hours',
    'weekday',
    'weekdays',
  ],
  saturday: ['szombat', 'szombaton', 'saturdays', 'saturday hours'],
  restDay: [
    'pihenőnap',
    'munkaszüneti nap',
    'vasárnap',
    'vasárnap és ünnepnap',
    'vasárnap, ünnep',
    'rest days',
    'rest day hours',
    'sunday',
    'sundays and holidays',
  ],
  weekend: ['hétvége', 'hétvégén'],
  maxMinutes: addUnits(
    ['időkorlát', 'max. idő', 'max. várakozási idő', 'limit', 'time limit', 'maximum'],
    MINUTE_UNITS,
  ).concat('max. perc'),
  maxHours: ['időkorlát (óra)', 'max. idő (óra)', 'max. várakozási idő (óra)', 'limit (h)'],
  billingIncrementMinutes: addUnits(
    ['számlázási egység', 'billing increment', 'increment'],
    MINUTE_UNITS,
  ),
  minimumMinutes: addUnits(['minimális idő', 'minimum'], MINUTE_UNITS),
  startDate: ['kezdő dátum', 'érvényesség kezdete', 'hatálybalépés', 'hatályos', 'valid from'],
  dataDate: ['adatok dátuma'],
  // These are for the person who checks the file.
  tariffClass: ['díjövezet', 'class'],
  source: ['forrás'],
  note: ['megjegyzés'],
};
type Cells = Partial<Record<keyof typeof HEADERS, string>>;

function convertMinutes(text: string): number | undefined {
  const [, amount = '', , hourUnit] = DURATION_PATTERN.exec(text) ?? [];
  const value = convertDecimal(amount);
  return value !== undefined && hourUnit ? value * 60 : value;
}

const parseMinutes = createCellParser('a number of minutes', convertMinutes);

const parseLimit = createCellParser('a duration such as 180 perc or 3 óra, or "nincs"', (text) => {
  if (NO_LIMIT_LABELS.includes(createLabelKey(text))) return null;
  // Without a unit, a number such as 3 or 24 is more likely hours than minutes.
  const value = convertDecimal(text);
  return value !== undefined && (value < 15 || value % 5 !== 0) ? undefined : convertMinutes(text);
});

const parseDayPeriods = createCellParser(
  'hours within one day, such as 8:00-18:00, or "ingyenes"',
  convertDayPeriods,
);

const parseDate = createCellParser('a date such as 2026-07-01', (text) =>
  DATE_PATTERN.exec(text)
    ?.slice(1)
    .map((part) => part.padStart(2, '0'))
    .join('-'),
);

function expandCodeRange(text: string): string[] {
  const [, first, last] = CODE_RANGE_PATTERN.exec(text) ?? [];
  if (!first) return [text];
  const length = Number(last) - Number(first) + 1;
  if (length < 1 || length > MAX_RANGE_CODE_COUNT) {
    throw new InvalidRecordError(
      `a range in code must span 1 to ${MAX_RANGE_CODE_COUNT} codes, received ${quoteValue(text)}`,
      { code: 'out-of-range', field: 'code' },
    );
  }
  return Array.from({ length }, (_, index) => String(Number(first) + index).padStart(4, '0'));
}

function parseCodes(text: string): string[] {
  const items = text.replace(/ ?[-–] ?/g, '-').split(/[\s,;]+/);
  const codes = items.filter(Boolean).flatMap(expandCodeRange);
  // The code is part of the SMS number, so a missing digit is not guessed.
  const invalidCode = codes.find((code) => /^\d+$/.test(code) && !isNationalZoneCode(code));
  if (codes.length > 0 && !invalidCode) return codes;
  throw new InvalidRecordError(
    `code must have four digits, received ${quoteValue(invalidCode ?? text)}; format the column as text to keep leading zeros`,
    { code: 'invalid-zone-code' },
  );
}

/** Returns one rule for each code of the row, or one for its city. */
function parseRules(cells: Cells, fileDataDate: string | undefined): ParkingRuleContent[] {
  const { workingDay, weekend, saturday = weekend, restDay = weekend, maxHours } = cells;
  const hoursByDayType = { workingDay, saturday, restDay };
  const tariff = {
    tariffPerHour: parseTariff('tariffPerHour', cells.tariffPerHour),
    maxMinutes: parseLimit('maxMinutes', cells.maxMinutes ?? maxHours?.replace(/\d$/, '$& h')),
    billingIncrementMinutes: parseMinutes('billingIncrementMinutes', cells.billingIncrementMinutes),
    minimumMinutes: parseMinutes('minimumMinutes', cells.minimumMinutes),
    ...createPaidHours((dayType) => parseDayPeriods(dayType, hoursByDayType[dayType])),
  };
  if (Object.values(tariff).every((value) => value === undefined)) {
    throw new InvalidRecordError('has no tariff, hours, limit or billing increment', {
      code: 'missing-rule',
    });
  }
  const rule = {
    ...tariff,
    city: cells.city,
    startDate: parseDate('startDate', cells.startDate),
    dataDate: parseDate('dataDate', cells.dataDate) ?? fileDataDate,
  };
  const codeText = cells.code ?? cells.zone;
  const codes = codeText === undefined ? [undefined] : parseCodes(codeText);
  // Such a word is more likely a tariff class or the label of a total than a zone.
  const word = codes.find((code) => code && !/\d/.test(code));
  if (word && !cells.city) {
    throw new InvalidRecordError(`code ${quoteValue(word)} has no digit, so it needs a city`, {
      code: 'empty-value',
      field: 'city',
    });
  }
  return codes.map((code) => parkingRuleInputSchema.parse({ ...rule, code }));
}

function rejectConflicts(result: ParseResult<ParkingRuleContent>): ParseResult<ParkingRuleContent> {
  const entryByKey = new Map<string, LocatedRecord<ParkingRuleContent>>();
  return checkRecords(result, (entry) => {
    const key = getParkingRuleKey(entry.record);
    const first = entryByKey.get(key);
    if (!first) {
      entryByKey.set(key, entry);
      return null;
    }
    const otherLocation = first.location;
    if (isDeepStrictEqual(first.record, entry.record)) {
      return {
        severity: 'skipped',
        message: `duplicate of ${otherLocation}`,
        problem: { code: 'duplicate-record', otherLocation },
      };
    }
    const scope = quoteValue(entry.record.code ?? entry.record.city ?? '');
    return {
      severity: 'error',
      message: `${scope} has another rule with the same startDate in ${otherLocation}`,
      problem: { code: 'conflicting-record', otherLocation },
    };
  });
}

export async function parseParkingRules(
  file: ImportFile,
): Promise<ParseResult<ParkingRuleContent>> {
  let ruleCount = 0;
  const format = defineTableFormat({
    headers: HEADERS,
    // A row needs either field, so neither is required of every row.
    requiredFieldSets: [['code'], ['city'], ['zone']],
    allowsEmptyFields: true,
    quantityFields: ['tariffPerHour'],
    dateFields: ['startDate', 'dataDate'],
    parseRow(cells) {
      const rules = parseRules(cells, file.dataDate);
      ruleCount += rules.length;
      if (ruleCount <= MAX_RULE_COUNT) return rules;
      throw new ImportFileError(`The file has more than ${MAX_RULE_COUNT} rules.`, {
        code: 'file-too-large',
      });
    },
  });
  const { entries, issues } = await parseTable(file, [format]);
  return rejectConflicts({
    entries: entries.flatMap((entry) => entry.record.map((record) => ({ ...entry, record }))),
    issues,
  });
}
