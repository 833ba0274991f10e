import { InvalidRecordError, quoteValue } from './errors';
import { addUnits, createFieldIndex, createLabelKey } from './table-format';

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d{1,2})?$/i;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(?:(\.)\d{3},|(,)\d{3}\.)\d{1,2}$/;
const FORINT_PATTERN =
  /^(?:ft|huf)|(?:[.,]- ?)?(?:ft\.?|huf|forint)(?: ?\/ ?(?:[óo](?:ra)?|h(?:our)?))?$|[.,]-$/i;
const FREE_LABELS = ['ingyenes', 'ingyen', 'dijmentes', 'free'];
/** A smaller tariff is in euros, or is a `1.200` that a spreadsheet has stored as 1.2. */
const MIN_PAID_TARIFF = 10;

export const TARIFF_LABELS = addUnits(
  [
    'óradíj',
    'díj',
    'parkolási díj',
    'várakozási díj',
    'óránkénti díj',
    'díjtétel',
    'díjszabás',
    'tarifa',
    'ár',
    'tariff',
    'tariff per hour',
    'hourly rate',
    'price per hour',
    'price',
    'fee',
  ],
  ['Ft', 'HUF', 'óra', 'h', 'Ft/óra', 'Ft/h', 'Ft/hour', 'HUF/óra', 'HUF/h', 'HUF/hour'],
).concat('Ft/óra');

type CellParser<TValue> = (field: string, text: string | undefined) => TValue | undefined;

/** `convert` returns `undefined` for a text that is not `expectation`. */
export function createCellParser<TValue>(
  expectation: string,
  convert: (text: string) => TValue | undefined,
): CellParser<TValue> {
  return (field, text) => {
    if (text === undefined) return undefined;
    const value = convert(text);
    if (value !== undefined) return value;
    throw new InvalidRecordError(`${field} must be ${expectation}, received ${quoteValue(text)}`);
  };
}

export function convertDecimal(text: string): number | undefined {
  const digits = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : undefined;
}

/** `1.200` alone could be a decimal or a grouped number, so it is rejected. */
function convertQuantity(text: string): number | undefined {
  const digits = text.replace(/(?<=\d)\s(?=\d{3}(?!\d))/g, '').trim();
  if (GROUPED_PATTERN.test(digits)) return undefined;
  return convertDecimal(GROUPED_DECIMAL_PATTERN.test(digits) ? digits.replace(/[.,]/, '') : digits);
}

export const parseQuantity = createCellParser('a number such as 1200 or 1 200', convertQuantity);

export const parseSpeedKmh = createCellParser('a speed in km/h', (text) =>
  convertDecimal(text.replace(/km\/(h|ó|óra)$/i, '')),
);

export const parseTariff = createCellParser(
  'forints per hour such as 1200 or 1 200 Ft (a bare 1.200 or 1.2 is ambiguous)',
  (text) => {
    if (FREE_LABELS.includes(createLabelKey(text))) return 0;
    const amount = text.replace(FORINT_PATTERN, '').trim();
    // An amount of forints has no third decimal, so `1.200 Ft` is unambiguous.
    const isGroupedAmount = amount !== text && GROUPED_PATTERN.test(amount);
    const tariff = convertQuantity(isGroupedAmount ? amount.replace(/[.,]/g, '') : amount);
    return tariff && tariff < MIN_PAID_TARIFF ? undefined : tariff;
  },
);

export const parsePercent = createCellParser('a percentage such as 15%', (text) => {
  const value = convertDecimal(text.replace(/%$/, ''));
  // A spreadsheet stores a cell that shows 15% as 0.15, so 1 without a unit is 1% or 100%.
  if (value === undefined || value > 1 || text.endsWith('%')) return value;
  return value === 1 ? undefined : Number((value * 100).toFixed(2));
});

/** Returns a parser that accepts each key of `labelsByValue`, and its labels. */
export function createEnumParser<TValue extends string>(
  labelsByValue: Record<TValue, readonly string[]>,
): CellParser<TValue> {
  const valueByKey = createFieldIndex(labelsByValue);
  return createCellParser(`one of ${Object.keys(labelsByValue).join(', ')}`, (text) =>
    valueByKey.get(createLabelKey(text)),
  );
}

export const parseYesOrNo = createEnumParser({
  yes: ['igen', 'i', 'y', 'x', '1', 'true', 'igaz'],
  no: ['nem', 'n', '0', 'false', 'hamis'],
});
