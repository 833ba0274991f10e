import type { Place } from '@guide/core/places';
import { createSearchKey } from '@guide/core/text';
import { z } from 'zod';

/** The banks with ATMs of their own. `pattern` matches the search key of such an ATM's name or brand. */
export const BANKS = {
  otp: { name: 'OTP', pattern: /\botp/ },
  // Many ATMs are still mapped under the names of the banks that merged into it.
  mbh: {
    name: 'MBH',
    pattern: /\b(mbh|mkb|fhb|budapest bank|takarek ?(szovetkezet|pont)|takarekbank)/,
  },
  kh: { name: 'K&H', pattern: /\bk ?&? ?hb?\b/ },
  erste: { name: 'Erste', pattern: /\berste/ },
  cib: { name: 'CIB', pattern: /\bcib\b/ },
  raiffeisen: { name: 'Raiffeisen', pattern: /\braif/ },
  unicredit: { name: 'UniCredit', pattern: /\buni ?credit/ },
  magnet: { name: 'MagNet', pattern: /\bmagnet/ },
};

export type BankId = keyof typeof BANKS;
export const BANK_IDS = Object.keys(BANKS) as readonly BankId[];
export const bankIdSchema = z.enum(BANK_IDS);

export function isBankAtm({ name, brand = '' }: Place, bankId: BankId): boolean {
  return BANKS[bankId].pattern.test(createSearchKey(`${name} ${brand}`));
}
