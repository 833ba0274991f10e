import { getHungarianArticle, getHungarianNumberSuffix } from '@guide/core/format';
import type { Language } from '@guide/core/text';

const ROAD_NUMBER_PATTERN = /^([A-Z]{0,2})(\d+)$/;
/** The first two of the roads that share a carriageway, such as `M1, M7`. */
const CONCURRENT_ROADS_PATTERN = /^([A-Z]{0,2}\d{1,4})[,;] ?([A-Z]{0,2}\d{1,4})(?:[,;]|$)/;
/** Excludes the five-digit numbers of access roads, which lengthen the announcement. */
const MAX_ROAD_NUMBER_LENGTH = 4;

/** A speech engine spells out these abbreviations, or treats their period as a sentence end. */
const WORD_BY_ABBREVIATION = new Map(
  Object.entries({
    'dr.': 'Doktor',
    'id.': 'Idősebb',
    'ifj.': 'Ifjabb',
    'szt.': 'Szent',
    'u.': 'utca',
    'krt.': 'körút',
    'sgt.': 'sugárút',
    'rkp.': 'rakpart',
    'stny.': 'sétány',
    'ltp.': 'lakótelep',
    'sz.': 'számú',
    'hrsz.': 'helyrajzi szám',
    'i.': 'Első',
    'ii.': 'Második',
    'iii.': 'Harmadik',
    'iv.': 'Negyedik',
    'v.': 'Ötödik',
    'vi.': 'Hatodik',
    'vii.': 'Hetedik',
    'viii.': 'Nyolcadik',
    'ix.': 'Kilencedik',
    'x.': 'Tizedik',
  }),
);

/** By the end of a name, so that `út` also covers `körút` and `tér` covers `körtér`. */
const LOCATIVE_BY_ENDING = Object.entries({
  alagút: 'alagútban',
  út: 'úton',
  útja: 'útján',
  utca: 'utcában',
  utcája: 'utcájában',
  tér: 'téren',
  tere: 'terén',
  köz: 'közben',
  sor: 'soron',
  híd: 'hídon',
  part: 'parton',
  sétány: 'sétányon',
  pálya: 'pályán',
  felüljáró: 'felüljárón',
  aluljáró: 'aluljáróban',
  elkerülő: 'elkerülőn',
  dűlő: 'dűlőben',
  telep: 'telepen',
});

/**
 * Returns the words that follow the distance in an alert, with their leading space or comma:
 * ` az M7-esen`, ` a Váci úton`, ` on road 8`. Empty for an empty `streetName`,
 * and for a road number longer than `MAX_ROAD_NUMBER_LENGTH`.
 */
export function formatSpokenStreet(streetName: string, language: Language): string {
  const [, firstNumber, secondNumber] = CONCURRENT_ROADS_PATTERN.exec(streetName) ?? [];
  if (firstNumber && secondNumber)
    return formatConcurrentRoads(firstNumber, secondNumber, language);

  // Drops a second name, an access road's number and a remark in parentheses.
  const name = expandAbbreviations(streetName.replace(/([,;(]|\/ ?[^\d\s]{2}).*/, ''));
  const [, prefix = '', digits] = ROAD_NUMBER_PATTERN.exec(name) ?? [];
  if (name === '' || (digits && digits.length > MAX_ROAD_NUMBER_LENGTH)) return '';
  if (language === 'en') return digits ? ` on ${prefix ? 'the' : 'road'} ${name}` : `, ${name}`;

  const locative = digits ? inflectRoadNumber(name) : inflectName(name);
  if (!locative) return `, ${name}`;
  return ` ${getHungarianArticle(name)} ${locative}`;
}

function expandAbbreviations(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .map((word) => WORD_BY_ABBREVIATION.get(word.toLowerCase()) ?? word)
    .join(' ');
}

function inflectName(name: string): string | undefined {
  const [ending, locative] =
    LOCATIVE_BY_ENDING.find(([candidate]) => name.endsWith(candidate)) ?? [];
  return ending && `${name.slice(0, -ending.length)}${locative}`;
}

function hasLetterPrefix(roadNumber: string): boolean {
  return /^\D/.test(roadNumber);
}

/** `M7-es`, `6-os`, `M nullás` */
function formatRoadAdjective(roadNumber: string): string {
  const [, prefix = '', digits] = ROAD_NUMBER_PATTERN.exec(roadNumber) ?? [];
  // The suffix lengthens the last vowel of "nulla", which a digit cannot show.
  if (digits === '0') return `${prefix} nullás`.trim();
  return `${roadNumber}-${getHungarianNumberSuffix(Number(digits))}`;
}

function inflectRoadNumber(roadNumber: string): string {
  const adjective = formatRoadAdjective(roadNumber);
  if (!hasLetterPrefix(roadNumber)) return `${adjective} úton`;
  return adjective + ({ es: 'en', ös: 'ön' }[adjective.slice(-2)] ?? 'on');
}

/** Names both, since a driver who follows one of the roads would ignore an alert for the other. */
function formatConcurrentRoads(first: string, second: string, language: Language): string {
  if (language === 'en')
    return ` on ${hasLetterPrefix(first) ? 'the' : 'roads'} ${first} and ${second}`;
  const adjectives = [first, second].map(formatRoadAdjective).join(' és ');
  return ` ${getHungarianArticle(first)} ${adjectives} közös szakaszán`;
}
