import { capitalizeText, type Language } from '../text';
import { getHungarianArticle, getHungarianNumberSuffix } from './hungarian-numbers';

/** The numbers of the roads that share a carriageway, and the kilometre of an imported camera. */
const ROAD_NUMBERS_PATTERN = /^([A-Z]?\d{1,6}(?:[,;] ?[A-Z]?\d{1,6})*)( \d.*)?$/;
const SEPARATOR_PATTERN = /[,;] ?/;
const PREFIX_PATTERN = /^[A-Z]/;

/** A road without a name has its number as `street`, and one without either an empty string. */
export interface RoadFormatter {
  /** `65-ös út`, `Road 65`, `M7`, `Váci út` */
  formatRoadName: (street: string) => string;
  /** `1-es út, Tatabánya` */
  formatRoadLocation: (street: string, settlement?: string | null) => string;
  /** `Siófok, a 65-ös út közelében`, `Near road 65, Siófok` */
  formatRoadVicinity: (street: string, settlement?: string | null) => string;
}

interface RoadGrammar {
  /** Returns the road as a sentence names it, without a Hungarian article. */
  formatNumber(roadNumber: string): string;
  formatVicinity(names: string[], settlement?: string | null): string;
}

function joinParts(...parts: (string | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

const GRAMMARS: Record<Language, RoadGrammar> = {
  en: {
    formatNumber: (roadNumber) =>
      `${PREFIX_PATTERN.test(roadNumber) ? 'the' : 'road'} ${roadNumber}`,
    formatVicinity: (names, settlement) => joinParts(`near ${names.join(' and ')}`, settlement),
  },
  hu: {
    formatNumber(roadNumber) {
      const digits = roadNumber.replace(PREFIX_PATTERN, '');
      // The number does not tell an autópálya from an autóút, so an M road gets no noun.
      const noun = digits === roadNumber ? ' út' : '';
      return `${roadNumber}-${getHungarianNumberSuffix(Number(digits))}${noun}`;
    },
    formatVicinity(names, settlement) {
      const phrases = names.map((name) => `${getHungarianArticle(name)} ${name}`);
      return joinParts(settlement, `${phrases.join(' és ')} közelében`);
    },
  },
};

function parseRoadNumbers(street: string) {
  const [, list, kilometer = ''] = ROAD_NUMBERS_PATTERN.exec(street) ?? [];
  return { roadNumbers: list?.split(SEPARATOR_PATTERN), kilometer };
}

export function createRoadFormatter(language: Language): RoadFormatter {
  const grammar = GRAMMARS[language];

  function formatRoadName(street: string): string {
    const { roadNumbers, kilometer } = parseRoadNumbers(street);
    if (!roadNumbers) return street;
    const names = roadNumbers.map((roadNumber) =>
      PREFIX_PATTERN.test(roadNumber) ? roadNumber : grammar.formatNumber(roadNumber),
    );
    return capitalizeText(names.join(' / ')) + kilometer;
  }

  return {
    formatRoadName,
    formatRoadLocation: (street, settlement) => joinParts(formatRoadName(street), settlement),
    formatRoadVicinity(street, settlement) {
      if (street === '') return settlement ?? '';
      const { roadNumbers } = parseRoadNumbers(street);
      const names = roadNumbers?.map((roadNumber) => grammar.formatNumber(roadNumber)) ?? [street];
      return capitalizeText(grammar.formatVicinity(names, settlement));
    },
  };
}
