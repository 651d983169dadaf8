// Turns a place's texts into its tsvector, and collects the vocabulary for typo correction.
import { LRUCache } from 'lru-cache';
import { isCorrectable } from '../search/spelling';
import { listKeys } from '../search/synonyms';
import {
  formatContextToken,
  formatKeyToken,
  formatWordToken,
} from '../search/tokens';
import { isUnspacedWord, joinWords, splitWords } from '../search/words';

/** Street names, kinds and towns repeat from row to row. */
const CACHED_TEXT_COUNT = 50_000;

export interface SearchTerms {
  scopes: string[];
  names: string[];
  /** Find the place by themselves, as its kind does, but are not its names. */
  labels: string[];
  /** Only narrow another match, as the street and the town do. */
  context: string[];
}

interface AnalyzedText {
  keys: string[];
  words: string[];
}

/** With every suffix indexed, a prefix query finds any part of an unspaced name. */
function listSuffixes(word: string): string[] {
  const characters = [...word];
  return characters.map((_, index) => characters.slice(index).join(''));
}

export class Tokenizer {
  /** Each correctable word, with roughly how many different texts use it. */
  readonly useCountsByWord = new Map<string, number>();
  private readonly cache = new LRUCache<string, AnalyzedText>({
    max: CACHED_TEXT_COUNT,
    memoMethod: text => this.analyzeText(text),
  });

  formatTsvector({ scopes, names, labels, context }: SearchTerms): string {
    const contextTexts = context.map(text => this.cache.memo(text));
    const tokens: string[] = [];
    for (const name of names)
      this.appendScopedTokens(tokens, name, scopes, 'A');
    for (const label of labels)
      this.appendScopedTokens(tokens, label, scopes, 'B');
    for (const { words } of contextTexts) {
      for (const word of words) tokens.push(formatContextToken(word));
    }
    return tokens.join(' ');
  }

  private appendScopedTokens(
    tokens: string[],
    text: string,
    scopes: string[],
    weight: 'A' | 'B'
  ): void {
    const { keys, words } = this.cache.memo(text);
    for (const scope of scopes) {
      for (const key of keys) tokens.push(formatKeyToken(scope, key));
      for (const word of words)
        tokens.push(`${formatWordToken(scope, word)}:1${weight}`);
    }
  }

  private analyzeText(text: string): AnalyzedText {
    const words = splitWords(text);
    // "Co-op" is also typed as "coop".
    const compounds = (text.match(/\p{L}+([-'’.&]\p{L}+)+/gu) ?? []).map(
      compound => joinWords(splitWords(compound))
    );
    for (const word of [...words, ...compounds].filter(isCorrectable)) {
      this.useCountsByWord.set(word, (this.useCountsByWord.get(word) ?? 0) + 1);
    }
    const suffixes = words.filter(isUnspacedWord).flatMap(listSuffixes);
    return {
      keys: [...new Set(listKeys(words))],
      words: [...words, ...compounds, ...suffixes],
    };
  }
}
