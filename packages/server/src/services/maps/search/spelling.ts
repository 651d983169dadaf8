// Finds the map's words that are one typo away from a search word. Two such
// words always share a deletion variant, which the `words` table indexes.
import type { ActiveMap } from '../activeMap';
import { STOP_WORDS } from './words';

/** Shared among a query's words. Only short words on a large map have more. */
const MAX_CORRECTION_COUNT = 48;

/** Needs three letters in a row: in "12a" or "31st", another character is another address. */
export function isCorrectable(word: string): boolean {
  return /[\p{L}\p{M}]{3}/u.test(word);
}

/** Returns `word`, and `word` without each of its characters in turn. */
export function getDeletionVariants(word: string): string[] {
  const characters = [...word];
  return [
    word,
    ...characters.map((_, index) => characters.toSpliced(index, 1).join('')),
  ];
}

/** A typo is one insertion, deletion, substitution or swap of adjacent characters. */
export function isOneTypoApart(firstWord: string, secondWord: string): boolean {
  const first = [...firstWord];
  const second = [...secondWord];
  while (first.length > 0 && first[0] === second[0]) {
    first.shift();
    second.shift();
  }
  while (first.length > 0 && first.at(-1) === second.at(-1)) {
    first.pop();
    second.pop();
  }
  const isSwap =
    first.length === 2 && first.toReversed().join('') === second.join('');
  return isSwap || Math.max(first.length, second.length) === 1;
}

/** The index omits stop words, so `findCorrections` cannot correct "teh". */
export function removeMisspelledStopWords(words: string[]): string[] {
  return words.filter((word, index) => {
    // No name starts with "and" or ends with a stop word: "Sand Café", "Land's End".
    const stopWords = index === 0 ? ['the'] : STOP_WORDS;
    return (
      index === words.length - 1 ||
      !stopWords.some(stopWord => isOneTypoApart(word, stopWord))
    );
  });
}

/** Returns the corrections of each correctable word, the most used first. */
export async function findCorrections(
  { pool, schema }: ActiveMap,
  words: string[]
): Promise<Map<string, string[]>> {
  const correctableWords = words.filter(isCorrectable);
  const { rows } = await pool.query<{ word: string }>(
    `select word from ${schema}.words
     where deletion_variants && (select $1::text[]) order by use_count desc, word`,
    [correctableWords.flatMap(getDeletionVariants)]
  );
  const maxCountPerWord = Math.ceil(MAX_CORRECTION_COUNT / words.length);
  const candidates = rows.map(row => row.word);
  return new Map(
    correctableWords.map(word => [
      word,
      candidates
        .filter(candidate => isOneTypoApart(word, candidate))
        .slice(0, maxCountPerWord),
    ])
  );
}
