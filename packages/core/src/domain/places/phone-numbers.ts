const MIN_DIGIT_COUNT = 3;
const MAX_DIGIT_COUNT = 15;
/** The shortest complete numbers: `234 5678`, and `06 1 234 5678` with a prefix. */
const LOCAL_DIGIT_COUNT = 7;
const PREFIXED_DIGIT_COUNT = 10;

const DIGIT_RUN_PATTERN = /\(?\+?\(?\d(?:[\d )./-]|\((?!\+))*/g;
/** A slash, or a separator before a prefix. Either can also stand inside one number. */
const POSSIBLE_BOUNDARY_PATTERN = /(?=\/|[ -]\(?0[06])/;

export interface PhoneNumber {
  /** As it is written. */
  text: string;
  /** Digits, after an optional plus sign. */
  dialString: string;
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

function isBoundary(textBefore: string, textAfter: string): boolean {
  const isFollowedByNumber = countDigits(textAfter) >= LOCAL_DIGIT_COUNT;
  // A few digits after a slash are an extension, or another ending of the same number.
  return /^[ (/-]*[+0]/.test(textBefore)
    ? countDigits(textBefore) >= PREFIXED_DIGIT_COUNT &&
        (isFollowedByNumber || textAfter.startsWith('/'))
    : countDigits(textBefore) >= LOCAL_DIGIT_COUNT && isFollowedByNumber;
}

function splitDigitRun(digitRun: string): string[] {
  const parts = digitRun.split(POSSIBLE_BOUNDARY_PATTERN);
  const texts: string[] = [];
  let text = '';
  for (const [index, part] of parts.entries()) {
    if (isBoundary(text, parts.slice(index).join(''))) {
      texts.push(text);
      text = '';
    }
    text += part;
  }
  return [...texts, text];
}

/** Lists the dialable numbers of a text such as `06 1 234 5678 / 06 30/123-4567`. */
export function parsePhoneNumbers(phone: string): PhoneNumber[] {
  return (phone.match(DIGIT_RUN_PATTERN) ?? [])
    .flatMap(splitDigitRun)
    .map((text) => ({
      text: text.replace(/^[ /-]+|\D+$/g, ''),
      dialString: text.replace('(0)', '').replace(/[^\d+]/g, ''),
    }))
    .filter(({ dialString }, index) => {
      const digitCount = countDigits(dialString);
      const minDigitCount = index === 0 ? MIN_DIGIT_COUNT : LOCAL_DIGIT_COUNT;
      return digitCount >= minDigitCount && digitCount <= MAX_DIGIT_COUNT;
    });
}
