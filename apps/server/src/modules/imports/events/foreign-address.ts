import { createSearchKey } from '@guide/core/text';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
/** `Intl` cannot list regions, so this includes the unassigned codes. */
const FOREIGN_REGION_CODES = LETTERS.flatMap((first) =>
  LETTERS.map((second) => first + second),
).filter((code) => code !== 'HU');

const FOREIGN_COUNTRY_KEYS = new Set(
  ['hu', 'en', 'de']
    .map((language) => new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }))
    .flatMap((names) => FOREIGN_REGION_CODES.flatMap((code) => names.of(code) ?? []))
    .map(createSearchKey),
);

/** Whether `address` ends in a country other than Hungary, as calendar applications write it. */
export function isForeignAddress(address: string): boolean {
  const lastPart = address.split(',').slice(1).at(-1);
  return lastPart !== undefined && FOREIGN_COUNTRY_KEYS.has(createSearchKey(lastPart));
}
