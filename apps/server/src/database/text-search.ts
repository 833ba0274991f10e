import { createSearchKey } from '@guide/core/text';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** U+00C0 to U+017F: the accented letters of Europe's Latin alphabets. */
const ACCENTED_LETTERS = Array.from({ length: 0xc0 }, (_, index) => {
  const letter = String.fromCodePoint(0xc0 + index);
  return { letter, baseLetter: createSearchKey(letter) };
});

function createCharacterPattern(character: string): string {
  const variants = ACCENTED_LETTERS.filter(({ baseLetter }) => baseLetter === character);
  return variants.length > 0
    ? `[${character}${variants.map(({ letter }) => letter).join('')}]`
    : character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
}

/**
 * Matches the rows in whose `columns` every word of `search` occurs, ignoring case and accents.
 * The accents are in the pattern, which is cheaper than removing them from every row.
 */
export function matchSearchWords(
  search: string | undefined,
  columns: SQLWrapper[],
): SQL | undefined {
  const searchedText = sql`concat_ws(' ', ${sql.join(columns, sql`, `)})`;
  const words = createSearchKey(search ?? '').match(/\S+/g) ?? [];
  return and(
    ...words.map((word) => sql`${searchedText} ~* ${word.replace(/./gu, createCharacterPattern)}`),
  );
}
