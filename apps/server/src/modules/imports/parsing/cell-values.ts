import type { ImportProblem } from '@guide/core/contracts/import-issues';
import {
  convertCapacity,
  convertDecimal,
  convertQuantity,
  convertSpeedKmh,
  convertTariff,
} from '@guide/core/text-values';
import { InvalidRecordError, quoteValue, truncateValue } from './errors';
import { addUnits, createFieldIndex, createLabelKey } from './table-format';

const HOUR_UNITS = ['óra', '1 óra', 'megkezdett óra', 'óránként', 'h', 'hour'];
/** The units that mean forints per hour. */
export const TARIFF_UNITS = [
  ...HOUR_UNITS,
  ...addUnits(['Ft', 'HUF', 'forint', 'bruttó Ft'], HOUR_UNITS),
];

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
    'charge',
    'fee',
  ],
  TARIFF_UNITS,
).concat('Ft/óra', 'Ft/megkezdett óra');

type CellParser<TValue> = (field: string, text: string | undefined) => TValue | undefined;

/** `convert` returns `undefined` for a text that is not `expectation`. */
export function createCellParser<TValue>(
  expectation: string,
  convert: (text: string) => TValue | undefined,
  code: ImportProblem['code'] = 'invalid-value',
): CellParser<TValue> {
  return (field, text) => {
    if (text === undefined) return undefined;
    const value = convert(text);
    if (value !== undefined) return value;
    throw new InvalidRecordError(`${field} must be ${expectation}, received ${quoteValue(text)}`, {
      code,
      field,
      value: truncateValue(text),
    });
  };
}

const NUMBER_EXPECTATION = 'a number such as 1200 or 1 200';

export const parseQuantity = createCellParser(
  NUMBER_EXPECTATION,
  convertQuantity,
  'invalid-number',
);
export const parseCapacity = createCellParser(
  NUMBER_EXPECTATION,
  convertCapacity,
  'invalid-number',
);
export const parseSpeedKmh = createCellParser('a speed in km/h', convertSpeedKmh, 'invalid-number');

export const parseTariff = createCellParser(
  'forints per hour such as 1200 or 1 200 Ft (a bare 1.200 or 1.2 is ambiguous)',
  convertTariff,
  'invalid-tariff',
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
