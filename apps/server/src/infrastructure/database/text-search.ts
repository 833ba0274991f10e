import { createSearchKey } from '@guide/core/text';
import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { index } from 'drizzle-orm/pg-core';

/** Only the Hungarian alphabet: with more variants per letter, pg_trgm cannot use its index. */
const ACCENTED_VARIANTS: Record<string, string> = { a: 'á', e: 'é', i: 'í', o: 'óöő', u: 'úüű' };

function createCharacterPattern(character: string): string {
  if (!/\p{L}/u.test(character)) return character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
  const baseLetter = createSearchKey(character);
  const letters = character + baseLetter + (ACCENTED_VARIANTS[baseLetter] ?? '');
  // In the C locale, PostgreSQL ignores the case of ASCII letters only.
  return `[${letters}${letters.toUpperCase()}]`;
}

/** Unlike `concat_ws`, this expression is immutable, and can therefore be indexed. */
function concatenateColumns(columns: SQLWrapper[]): SQL {
  const texts = columns.map((column) => sql`coalesce(${column}, '')`);
  return sql`(${sql.join(texts, sql` || ' ' || `)})`;
}

/** Serves `matchSearchWords` for the same `columns` in the same order. */
export function createSearchIndex(name: string, columns: SQLWrapper[]) {
  return index(name).using('gin', sql`${concatenateColumns(columns)} gin_trgm_ops`);
}

/** Matches the rows in whose `columns` every word of `search` occurs, ignoring case and accents. */
export function matchSearchWords(
  search: string | undefined,
  columns: SQLWrapper[],
): SQL | undefined {
  const words = search?.normalize().toLowerCase().match(/\S+/g) ?? [];
  const patterns = words.map((word) => word.replace(/./gu, createCharacterPattern));
  return and(...patterns.map((pattern) => sql`${concatenateColumns(columns)} ~* ${pattern}`));
}
