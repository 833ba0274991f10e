import type { PlaceCategory } from '@guide/core/places';
import { listLocativeStems, listSpellingVariants } from '@guide/core/text';
import type { SqlExecutor } from '../sqlite/database';
import { LAST_CHARACTER } from './find-place-keys';
import { findKeywordCategories, findSimilarKeyword } from './search-words';

/** A shorter word is one letter away from too many others. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{4,}$/;

/** A word this long is no name that merely resembles a keyword. */
const MIN_CERTAIN_KEYWORD_LENGTH = 9;

/** Corrects "gyogyszetar" without an index lookup, in which a mapper has made the same mistake. */
export function correctLongKeyword(word: string): string {
  const isCandidate =
    word.length >= MIN_CERTAIN_KEYWORD_LENGTH && findKeywordCategories(word).length === 0;
  return (isCandidate && findSimilarKeyword(word)) || word;
}

/**
 * Replaces the one word that begins no index word of `category` by the most frequent word that is one
 * typing error or a locative suffix away. Returns `null` unless there is exactly one such word and it
 * has a replacement.
 */
export async function correctSpelling(
  executor: SqlExecutor,
  words: readonly string[],
  category?: PlaceCategory,
): Promise<string[] | null> {
  const entriesSql = category
    ? `place_words CROSS JOIN places ON places.key = place_words.key AND category = '${category}'`
    : 'place_words';
  const correctableWords = words.filter(
    (word) => CORRECTABLE_WORD_PATTERN.test(word) && findKeywordCategories(word).length === 0,
  );
  const [unknown, ...otherUnknowns] = await executor.selectRows<{ value: string }>(
    `SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM ${entriesSql} WHERE word >= value AND word < value || ?)`,
    [JSON.stringify(correctableWords), LAST_CHARACTER],
  );
  if (!unknown || otherUnknowns.length > 0) return null;

  const variants = [...listSpellingVariants(unknown.value), ...listLocativeStems(unknown.value)];
  const [mostFrequent] = await executor.selectRows<{ word: string }>(
    `SELECT word FROM ${entriesSql} WHERE word IN (SELECT value FROM json_each(?))
     GROUP BY word ORDER BY count(*) DESC LIMIT 1`,
    [JSON.stringify(variants)],
  );
  const replacement = findSimilarKeyword(unknown.value) ?? mostFrequent?.word;
  return replacement ? words.map((word) => (word === unknown.value ? replacement : word)) : null;
}
