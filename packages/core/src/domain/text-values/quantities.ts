import { createSearchKey } from '../../lib/text';

const DECIMAL_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d{1,2})?$/i;
const GROUPED_PATTERN = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const GROUPED_DECIMAL_PATTERN = /^[1-9]\d{0,2}(?:(\.)\d{3},|(,)\d{3}\.)\d{1,2}$/;
// The patterns of words match a search key.
const FORINT_PATTERN = /^(?:ft|huf)|(?:[.,]- ?)?(?:ft\.?|huf|forint)$|[.,]-$/;
const PER_HOUR_PATTERN =
  /(?:(?:\/|per ) ?(?:megkezdett |megkezd?\. ?|started |1 ?)?(?:o|ora|h|hr|hour)|(?:\/ ?)?(?:megkezdett )?orankent)$/;
const FREE_PATTERN = /^(?:ingyen(?:es)?|dijmentes|dijtalan|nem fizetos|free)\W*$/;
const SPACES_PATTERN = /(?:db\.?|darab|(?:fero|parkolo)?hely|fh\.?|auto|spaces?)$/;
const SPEED_UNIT_PATTERN = /km ?\/? ?(?:h|o|ora)$|kph$/;

/** A smaller tariff is in euros, or is a `1.200` that a spreadsheet has stored as 1.2. */
const MIN_PAID_TARIFF = 10;

export function isPlausibleTariff(tariffPerHour: number): boolean {
  return tariffPerHour === 0 || tariffPerHour >= MIN_PAID_TARIFF;
}

export function convertDecimal(text: string): number | undefined {
  const digits = text.trim().replace('−', '-');
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : undefined;
}

/** `1.200` alone could be a decimal or a grouped number. */
export function convertQuantity(text: string): number | undefined {
  const digits = text.replace(/(?<=\d)\s(?=\d{3}(?!\d))/g, '').trim();
  if (GROUPED_PATTERN.test(digits)) return undefined;
  return convertDecimal(GROUPED_DECIMAL_PATTERN.test(digits) ? digits.replace(/[.,]/, '') : digits);
}

/** Neither forints nor parking spaces have a third decimal, so `1.200` with the unit is 1200. */
function convertWithUnit(key: string, unitPattern: RegExp): number | undefined {
  const amount = key.replace(unitPattern, '').trim();
  const isGroupedAmount = amount !== key && GROUPED_PATTERN.test(amount);
  return convertQuantity(isGroupedAmount ? amount.replace(/[.,]/g, '') : amount);
}

/** Returns forints per hour. */
export function convertTariff(text: string): number | undefined {
  const key = createSearchKey(text);
  if (FREE_PATTERN.test(key)) return 0;
  const tariff = convertWithUnit(key.replace(PER_HOUR_PATTERN, '').trim(), FORINT_PATTERN);
  return tariff !== undefined && isPlausibleTariff(tariff) ? tariff : undefined;
}

export function convertCapacity(text: string): number | undefined {
  return convertWithUnit(createSearchKey(text), SPACES_PATTERN);
}

export function convertSpeedKmh(text: string): number | undefined {
  return convertDecimal(createSearchKey(text).replace(SPEED_UNIT_PATTERN, ''));
}
