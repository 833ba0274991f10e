const PLACEHOLDER = '…';
/** From the first quotation mark to the last, unless they enclose the name of a property or function. */
const QUOTED_TEXT_PATTERN =
  /((?:[Pp]roperty|function) '[A-Za-z_.]+')|\B['"`„“].*['"`”]|\B['"`„“].*/g;
/** A lower-case word, an identifier, a route pattern or a technical acronym, with its punctuation. */
const TECHNICAL_WORD_PATTERN =
  /^[('[]?(?:(?:[a-z][A-Za-z_'-]*|(?:[A-Z][a-z]+){2,})(?:\.[a-z][A-Za-z_]*)*|[A-Z]+(?:_[A-Z]+)+|(?:\/:?[a-z][A-Za-z-]*)+|GET|POST|PUT|PATCH|DELETE|JSON|NOT|NULL|SMS|SQL(?:ite)?|UNIQUE|URL|[<>]=?)[)'\]]?[,.:;]?$/;
const FIRST_WORD_PATTERN = /^(?:[A-Z][a-z]*|[45]\d\d)$/;

/**
 * Retains the English and the identifiers of an error message. Names, numbers, addresses, URLs and
 * quoted values can be personal data or a position, so whatever is not known to be technical is removed.
 */
export function redactMessage(message: string): string {
  const words = message
    .replace(/\s+/g, ' ')
    .replace(QUOTED_TEXT_PATTERN, (_, property?: string) => property ?? PLACEHOLDER)
    .trim()
    .split(' ');
  const isRetained = (word: string, index: number) =>
    word === '' ||
    TECHNICAL_WORD_PATTERN.test(word) ||
    (index === 0 && FIRST_WORD_PATTERN.test(word) && TECHNICAL_WORD_PATTERN.test(words[1] ?? ''));
  return words
    .map((word, index) => (isRetained(word, index) ? word : PLACEHOLDER))
    .filter((word, index, allWords) => word !== PLACEHOLDER || allWords[index - 1] !== PLACEHOLDER)
    .join(' ');
}
