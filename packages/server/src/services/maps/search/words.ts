// Splits names and search text into normalized words, in any script.

/** Keeps every token far below PostgreSQL's limit of 2,046 bytes for a lexeme. */
const MAX_WORD_LENGTH = 100;

/** Accents, and Hebrew and Arabic vowel points. Marks in other scripts are part of the spelling. */
const OPTIONAL_MARKS =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1-\u05c2]|[\u064b-\u065f]|\u0640|\p{Cf}/gu;

/** Letters that Unicode does not decompose. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g'
);

const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Scripts that write names without spaces. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}ー]`;
const UNSPACED_PATTERN = new RegExp(UNSPACED, 'u');
const WORD_PATTERN = new RegExp(
  String.raw`${UNSPACED}+|(?:(?!${UNSPACED})[\p{L}\p{M}\p{N}])+`,
  'gu'
);

/** People add and omit these freely, and "and" is often written "&". */
export const STOP_WORDS = ['the', 'and'];

function foldText(text: string): string {
  return text
    .replace(/[’‘`´ʼ]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .normalize('NFC')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS[letter])
    .replace(/[ァ-ヶ]/g, kana =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET)
    )
    .replace(/'s\b/g, 's');
}

/** Words hold no spaces, quotes or backslashes, so they are safe inside a tsquery. */
export function splitWords(text: string): string[] {
  const words = Array.from(foldText(text).match(WORD_PATTERN) ?? [], word =>
    word.slice(0, MAX_WORD_LENGTH)
  );
  const significantWords = words.filter(word => !STOP_WORDS.includes(word));
  return significantWords.length > 0 ? significantWords : words;
}

/** Joins words into a key, so that "K Market" equals "Kmarket". Numbers stay apart: "1 12th" is not "112th". */
export function joinWords(words: string[]): string {
  return words
    .join('-')
    .replace(/(?<!\d)-|-(?!\d)/g, '')
    .slice(0, MAX_WORD_LENGTH);
}

export function isUnspacedWord(word: string): boolean {
  return UNSPACED_PATTERN.test(word);
}

export function startsWithDigit(word: string): boolean {
  return /^\p{Nd}/u.test(word);
}
