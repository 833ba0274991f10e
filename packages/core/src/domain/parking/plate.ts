import { z } from 'zod';
import { STOP_TEXT } from './sms-message';

export const MAX_PLATE_INPUT_LENGTH = 20;

/** White space, the soft hyphen, zero-width characters, and every dash and minus sign. */
const SEPARATOR_PATTERN = /[\s\u00ad\u200b\u2010-\u2015\u2212\ufe58\ufe63\uff0d-]/g;
const STANDARD_PLATE_PATTERN = /^[A-Z]{3,4}\d{3}$/;
const STANDARD_PLATE_PREFIX_PATTERN = /^(?:[A-Z]{0,2}|[A-Z]{3,4}\d{0,3})$/;
/** No comma, since the operator reads it as a field separator. */
const SPECIAL_PLATE_PATTERN = /^[A-Z0-9]{3,10}$/;

function normalizePlate(input: string): string {
  // Upper-casing the whole string would convert "ß" to "SS", which is a different plate.
  return input.replace(SEPARATOR_PATTERN, '').replace(/[a-z]/g, (letter) => letter.toUpperCase());
}

/** Normalizes a plate of any format to the text of the start SMS. */
export const plateSchema = z
  .string()
  .max(MAX_PLATE_INPUT_LENGTH)
  .overwrite(normalizePlate)
  .regex(SPECIAL_PLATE_PATTERN, 'plate must have 3 to 10 letters or digits')
  .refine((plate) => plate !== STOP_TEXT, `plate must not be ${STOP_TEXT}`);

export function isStandardPlate(plate: string): boolean {
  return STANDARD_PLATE_PATTERN.test(plate);
}

/** Returns whether `input` is a prefix of a standard plate. */
export function isStandardPlatePrefix(input: string): boolean {
  return STANDARD_PLATE_PREFIX_PATTERN.test(normalizePlate(input));
}

/**
 * Returns the normalized plate, or `null` when `input` is invalid. Any format but the two standard
 * ones is most often a typing error, so it needs `isSpecial`.
 */
export function parsePlate(input: string, { isSpecial }: { isSpecial: boolean }): string | null {
  const { data: plate } = plateSchema.safeParse(input);
  return plate !== undefined && (isSpecial || isStandardPlate(plate)) ? plate : null;
}

/** Formats a normalized plate as it is printed: ABC-123 or AA AB-123. */
export function formatPlate(plate: string): string {
  if (!isStandardPlate(plate)) return plate;
  const letters = plate.slice(0, -3);
  const prefix = letters.length === 4 ? `${letters.slice(0, 2)} ${letters.slice(2)}` : letters;
  return `${prefix}-${plate.slice(-3)}`;
}
