import { expect, test } from 'vitest';
import { createI18n } from './create-i18n';

test.each([
  ['hu', '3061', '3061-es zóna'],
  ['hu', '3065', '3065-ös zóna'],
  ['hu', '0120', '0120-as zóna'],
  ['hu', 'II/A', 'II/A zóna'],
  ['en', '3061', 'Zone 3061'],
] as const)('formats a zone name in %s for the code %s', async (language, zoneCode, expected) => {
  const i18n = await createI18n(language);

  expect(i18n.t('parking:zone', { zoneCode })).toBe(expected);
});
