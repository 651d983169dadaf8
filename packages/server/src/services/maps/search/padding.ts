// Removes the words of a dictated request from around its destination. It works
// from a vocabulary, so any phrasing and punctuation of these words is accepted.

function createWordSet(...lines: string[]): ReadonlySet<string> {
  return new Set(lines.flatMap(line => line.split(' ')));
}

/** The destination follows one of these. Dictation can write "to" as "too". */
const PREPOSITIONS = createWordSet('to too toward towards');

/** After one of these, "to" introduces a verb and not the destination. */
const INFINITIVE_HEADS = createWordSet(
  'want need like love have got how where trying'
);

/** A request without a preposition ends in one of these, so "Head Office" is not a request. */
const REQUEST_END_WORDS = createWordSet(
  'is are there wheres whats find locate search for me need want please',
  'ok okay hey a an any nearest closest nearby'
);

/** "I'm" and "I'd" are split at the apostrophe. */
const REQUEST_WORDS = createWordSet(
  ...PREPOSITIONS,
  ...INFINITIVE_HEADS,
  ...REQUEST_END_WORDS,
  'i im id m d am we us you my lets can could would will do what which hi hello',
  'take bring get give guide walk lead direct navigate show tell help look go head',
  'walking going heading looking wanna gonna directions route way'
);

const DETERMINER_PATTERN = /^(an? )?((my )?(nearest|closest|nearby) )?/;
const SUFFIX_PATTERN =
  /( (please|thanks|thank you|nearby|close by|(near|around|for|from|(near|nearest|close|closest|next) to) (me|us|here)))+$/;
const CONNECTOR_PATTERN = / (in|on|at|(near|close|next) to|near)(?= )/g;

/** Returns how many of the leading `words` are a request. At least one word remains. */
function countRequestWords(words: string[]): number {
  let count = 0;
  for (const [index, word] of words.slice(0, -1).entries()) {
    if (!REQUEST_WORDS.has(word)) break;
    if (PREPOSITIONS.has(word) && !INFINITIVE_HEADS.has(words[index - 1]))
      return index + 1;
    if (REQUEST_END_WORDS.has(word) || PREPOSITIONS.has(word))
      count = index + 1;
  }
  return count;
}

export function isRequestWord(word: string): boolean {
  return REQUEST_WORDS.has(word);
}

/** `words` come from `splitWords`. At least one of them remains. */
export function removePadding(words: string[]): string[] {
  if (words.length === 0) return words;
  const leadingWords = words.join(' ').replace(SUFFIX_PATTERN, '').split(' ');
  return leadingWords
    .slice(countRequestWords(leadingWords))
    .join(' ')
    .replace(DETERMINER_PATTERN, '')
    .replace(CONNECTOR_PATTERN, '')
    .split(' ');
}

/**
 * Returns what follows the last preposition of a request that has words outside
 * the vocabulary, as in "kindly escort me to Boots". Other text is unchanged.
 */
export function extractDestination(words: string[]): string[] {
  const index = words
    .slice(0, -1)
    .findLastIndex(word => PREPOSITIONS.has(word));
  const isRequest = index > 0 && words.slice(0, index).some(isRequestWord);
  return isRequest ? words.slice(index + 1) : words;
}
