import { deburr, range, uniq } from 'es-toolkit';

// Text search by symmetric deletion: two words that differ by one inserted, omitted, replaced or
// transposed letter become equal when at most one letter is deleted from each. A query word matches
// a text when their keys overlap, which PostgreSQL answers from a GIN index.

const MIN_LENGTH_FOR_TYPOS = 4;

/** Splits `text` into lower-case words without accents or apostrophes. */
export function splitWords(text: string): string[] {
  const normalizedText = deburr(text).toLowerCase().replaceAll(/['’]/g, '');
  return normalizedText.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

export function createPrefixKey(prefix: string): string {
  return `${prefix}*`;
}

function createPrefixKeys(word: string): string[] {
  const letters = [...word];
  return range(letters.length).map((index) =>
    createPrefixKey(letters.slice(0, index + 1).join('')),
  );
}

function createTypoKeys(word: string): string[] {
  const letters = [...word];
  if (letters.length < MIN_LENGTH_FOR_TYPOS) {
    return [];
  }
  return [word, ...range(letters.length).map((index) => letters.toSpliced(index, 1).join(''))];
}

/** Returns the keys to store for a searchable `text`. */
export function createIndexKeys(text: string): string[] {
  return uniq(
    splitWords(text).flatMap((word) => [...createPrefixKeys(word), ...createTypoKeys(word)]),
  );
}

/** Returns the keys that match a word starting with `word`, or one typo away from it. */
export function createQueryKeys(word: string): string[] {
  return [createPrefixKey(word), ...createTypoKeys(word)];
}
