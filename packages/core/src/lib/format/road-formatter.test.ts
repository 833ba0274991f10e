import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getFormatter } from './formatter';

const [en, hu] = [getFormatter('en'), getFormatter('hu')];

/** Each word of a spoken number, in the form that it has at the end of an adjective. */
const UNITS = ' egyes kettes hármas négyes ötös hatos hetes nyolcas kilences'.split(' ');
const TENS =
  ' tízes húszas harmincas negyvenes ötvenes hatvanas hetvenes nyolcvanas kilencvenes'.split(' ');

function listNumberWords(value: number): string[] {
  for (const [factor, word] of [
    [1000, 'ezres'],
    [100, 'százas'],
  ] as const) {
    if (value < factor) continue;
    const multiplier = Math.floor(value / factor);
    const multiplierWords = multiplier > 1 ? listNumberWords(multiplier) : [];
    return [...multiplierWords, word, ...listNumberWords(value % factor)];
  }
  return [TENS[Math.floor(value / 10)]!, UNITS[value % 10]!].filter(Boolean);
}

test('the article follows the first spoken word of a road number, and the suffix the last', () => {
  const roadNumbers = fc
    .tuple(
      fc.integer({ min: 1, max: 9 }),
      fc.array(fc.oneof(fc.constant(0), fc.nat(9)), { maxLength: 5 }),
    )
    .map((digits) => Number(digits.flat().join('')));
  fc.assert(
    fc.property(roadNumbers, (roadNumber) => {
      const spelling = listNumberWords(roadNumber).join('');
      const article = /^[eö]/.test(spelling) ? 'az' : 'a';
      const adjective = `${roadNumber}-${spelling.slice(-2)}`;

      expect(hu.formatRoadLocation(`${roadNumber}`, 'Tata')).toBe(`${adjective} út, Tata`);
      expect(hu.formatRoadVicinity(`${roadNumber}`, 'Tata')).toBe(
        `Tata, ${article} ${adjective} út közelében`,
      );
      expect(hu.formatRoadVicinity(`M${roadNumber}`)).toBe(`Az M${adjective} közelében`);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['1', 'Tatabánya', '1-es út, Tatabánya', 'Road 1, Tatabánya'],
  ['M7', 'Érd', 'M7, Érd', 'M7, Érd'],
  ['7;8', undefined, '7-es út / 8-as út', 'Road 7 / road 8'],
  ['4 45+200', null, '4-es út 45+200', 'Road 4 45+200'],
  ['56-osok tere', 'Eger', '56-osok tere, Eger', '56-osok tere, Eger'],
  ['1848 utca', 'Eger', '1848 utca, Eger', '1848 utca, Eger'],
  ['', 'Eger', 'Eger', 'Eger'],
])('formats the location on "%s" in %s', (street, settlement, ...expected) => {
  expect([hu, en].map((formatter) => formatter.formatRoadLocation(street, settlement))).toEqual(
    expected,
  );
});

test.each([
  ['65', 'Siófok', 'Siófok, a 65-ös út közelében', 'Near road 65, Siófok'],
  ['1', undefined, 'Az 1-es út közelében', 'Near road 1'],
  ['M0', undefined, 'Az M0-s közelében', 'Near the M0'],
  [
    'M1, M7',
    'Budaörs',
    'Budaörs, az M1-es és az M7-es közelében',
    'Near the M1 and the M7, Budaörs',
  ],
  ['Üllői út', 'Vecsés', 'Vecsés, az Üllői út közelében', 'Near Üllői út, Vecsés'],
  ['IV. Béla utca', undefined, 'A IV. Béla utca közelében', 'Near IV. Béla utca'],
  ['V. utca', undefined, 'Az V. utca közelében', 'Near V. utca'],
  ['', 'Eger', 'Eger', 'Eger'],
  ['', undefined, '', ''],
])('formats the vicinity of "%s" in %s', (street, settlement, ...expected) => {
  expect([hu, en].map((formatter) => formatter.formatRoadVicinity(street, settlement))).toEqual(
    expected,
  );
});
