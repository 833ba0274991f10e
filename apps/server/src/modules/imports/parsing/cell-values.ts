import type { Coordinates } from '@guide/core/geo';
import { InvalidRecordError, quoteValue } from './errors';
import { createLabelKey } from './table-format';

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d{1,2})?$/i;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(?:(\.)\d{3},|(,)\d{3}\.)\d{1,2}$/;
const FORINT_PATTERN =
  /^(?:ft|huf)|(?:[.,]-)?(?:ft\.?|huf|forint)(?:\/(?:óra|ora|h|hour))?$|[.,]-$/i;
const FREE_LABELS = ['ingyenes', 'dijmentes', 'free'];

export const COORDINATE_HEADERS = {
  lat: [
    'szélesség',
    'latitude',
    'földrajzi szélesség',
    'szélességi fok',
    'GPS szélesség',
    'GPS koordináta szélesség',
  ],
  lon: [
    'hosszúság',
    'longitude',
    'lng',
    'long',
    'földrajzi hosszúság',
    'hosszúsági fok',
    'GPS hosszúság',
    'GPS koordináta hosszúság',
  ],
};

type CellParser<TValue> = (field: string, text: string | undefined) => TValue | undefined;

/** `convert` returns `undefined` for a text that is not `expectation`. */
function createCellParser<TValue>(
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

function convertDecimal(text: string): number | undefined {
  const digits = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : undefined;
}

/** `1.200` alone could be a decimal or a grouped number, so it is refused. */
function convertQuantity(text: string): number | undefined {
  const digits = text.replace(/(?<=\d)\s(?=\d{3}(?!\d))/g, '').trim();
  if (GROUPED_PATTERN.test(digits)) return undefined;
  return convertDecimal(GROUPED_DECIMAL_PATTERN.test(digits) ? digits.replace(/[.,]/, '') : digits);
}

export const parseDegrees = createCellParser('decimal degrees', (text) =>
  convertDecimal(text.replace(/°$/, '')),
);

export const parseQuantity = createCellParser('a number such as 1200 or 1 200', convertQuantity);

export const parseSpeedKmh = createCellParser('a speed in km/h', (text) =>
  convertDecimal(text.replace(/km\/(h|ó|óra)$/i, '')),
);

export const parseTariff = createCellParser('forints per hour such as 1200 or 1 200 Ft', (text) => {
  if (FREE_LABELS.includes(createLabelKey(text))) return 0;
  const amount = text.replace(FORINT_PATTERN, '').trim();
  // An amount of forints has no third decimal, so `1.200 Ft` is unambiguous.
  const isGroupedAmount = amount !== text && GROUPED_PATTERN.test(amount);
  return convertQuantity(isGroupedAmount ? amount.replace(/[.,]/g, '') : amount);
});

export const parsePercent = createCellParser('a percentage such as 15%', (text) => {
  const value = convertDecimal(text.replace(/%$/, ''));
  // A spreadsheet stores a cell that shows 15% as 0.15.
  const isFraction = value !== undefined && value < 1 && !text.endsWith('%');
  return isFraction ? Number((value * 100).toFixed(2)) : value;
});

/** Returns a parser that accepts each key of `labelsByValue`, and its labels. */
export function createEnumParser<TValue extends string>(
  labelsByValue: Record<TValue, readonly string[]>,
): CellParser<TValue> {
  const values = Object.keys(labelsByValue) as TValue[];
  const valueByKey = new Map(
    values.flatMap((value) =>
      [value, ...labelsByValue[value]].map((label) => [createLabelKey(label), value] as const),
    ),
  );
  return createCellParser(`one of ${values.join(', ')}`, (text) =>
    valueByKey.get(createLabelKey(text)),
  );
}

export const parseYesOrNo = createEnumParser({
  yes: ['igen', 'i', 'y', 'x', '1', 'true', 'igaz'],
  no: ['nem', 'n', '0', 'false', 'hamis'],
});

export function parseCoordinates(cells: { lat?: string; lon?: string }): Partial<Coordinates> {
  return { lat: parseDegrees('lat', cells.lat), lon: parseDegrees('lon', cells.lon) };
}
