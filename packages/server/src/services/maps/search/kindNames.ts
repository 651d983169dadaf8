// Recognizes text that names a kind of place, such as "ATM".
import { CATEGORIES } from '@noonward/shared';
import { KIND_RULES } from '../import/placeKinds';
import { getCanonicalKey } from './synonyms';

const KINDS_BY_KEY = new Map(
  CATEGORIES.flatMap(category => Object.values(KIND_RULES[category])).flatMap(
    ({ kind, synonyms }) =>
      [kind, ...synonyms].map(name => [getCanonicalKey(name), kind] as const)
  )
);

/** Returns the spoken kind that `words` name, if any. */
export function findNamedKind(words: string[]): string | undefined {
  return KINDS_BY_KEY.get(getCanonicalKey(words.join(' ')));
}
