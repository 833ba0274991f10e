import { createSearchKey } from '../../lib/text';

/** The Hungarian words for each `opening_hours` token, without accents. */
const TOKEN_PATTERNS = Object.entries({
  Mo: /^(h|hetfo)$/,
  Tu: /^(k|kedd)$/,
  We: /^(sze|szerda)$/,
  Th: /^(cs|csut|csutortok)$/,
  Fr: /^(p|pentek)$/,
  Sa: /^(szo|szombat)$/,
  Su: /^(v|vas|vasarnap)$/,
  'Mo-Fr': /^hetkoznap$/,
  'Sa-Su': /^hetvegen?$/,
  'Mo-Su': /^(minden ?nap|naponta)$/,
  PH: /^unnepnap(on)?$/,
  off: /^zarva$/,
  '24/7': /^(non[ -]?stop|ejjel[ -]nappal)$/,
});
const WORD_PATTERN = /minden nap|non[ -]stop|ejjel[ -]nappal|[a-z]+/g;
const TIME_RANGE_PATTERN = /\b(\d\d?)(?:[.:](\d\d))?-(\d\d?)(?:[.:](\d\d))?\b/g;

function findToken(word: string): string | undefined {
  return TOKEN_PATTERNS.find(([, pattern]) => pattern.test(word))?.[0];
}

function formatTime(hour = '', minute = '00'): string {
  return `${hour.padStart(2, '0')}:${minute}`;
}

/**
 * Converts Hungarian notation, such as "H–P: 7.30–18, V: zárva", into
 * `opening_hours` syntax. Text with any other word is returned unchanged.
 */
export function translateHungarianHours(text: string): string {
  const key = createSearchKey(text).replace(/ ?[-–—] ?/g, '-');
  if (key.match(WORD_PATTERN)?.some((word) => !findToken(word))) return text;
  return (
    key
      .replace(/([a-z]):/g, '$1 ')
      .replace(WORD_PATTERN, (word) => findToken(word) ?? word)
      .replace(
        TIME_RANGE_PATTERN,
        (_, ...parts: (string | undefined)[]) =>
          `${formatTime(parts[0], parts[1])}-${formatTime(parts[2], parts[3])}`,
      )
      // A later day replaces an earlier rule, as in "naponta 6-22, V 8-12".
      .replace(/(\d|off)[ ,]+(?=[A-Z])/g, '$1; ')
  );
}
