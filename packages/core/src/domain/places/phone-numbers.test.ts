import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parsePhoneNumbers } from './phone-numbers';

const listTexts = (phone: string) => parsePhoneNumbers(phone).map(({ text }) => text);

it.each([
  ['06 1 234 5678 / 06 30 123 4567', ['06 1 234 5678', '06 30 123 4567']],
  ['234-5678/234-5679', ['234-5678', '234-5679']],
  ['06 1 234 5678/123', ['06 1 234 5678']],
  ['+36 1 234 5678, 112-es mellék', ['+36 1 234 5678']],
  ['0036 30 123 45 06', ['0036 30 123 45 06']],
  ['30/123-4567', ['30/123-4567']],
  ['107', ['107']],
  ['06', []],
  ['061234567806301234567', []],
])('parses %j', (phone, expectedTexts) => {
  expect(listTexts(phone)).toEqual(expectedTexts);
});

it('finds each number of a list, however the numbers are grouped and separated', () => {
  const numberArbitrary = fc.stringMatching(
    /^(06|\+36|0036|\(\+36\))[ /-]?(1|30|70)[ /-]?[1-9]\d\d[ /-]?\d{4}$/,
  );
  fc.assert(
    fc.property(
      fc.array(numberArbitrary, { minLength: 1, maxLength: 3 }),
      fc.constantFrom('/', ' / ', ', ', ';', ' ', ' - ', ' vagy '),
      (texts, separator) => void expect(listTexts(texts.join(separator))).toEqual(texts),
    ),
    { seed: 7, numRuns: 500 },
  );
});
