const TITLE_OR_SUFFIX_PATTERN = /^(dr|prof|jr|sr|ii|iii|md|phd)[.,]*$/i;

/** Returns the first letters of the first and last name, ignoring "Dr.", "Jr." and the like. */
export function getInitials(name: string): string {
  const words = name
    .split(/\s+/)
    .filter((word) => word !== '' && !TITLE_OR_SUFFIX_PATTERN.test(word));
  const [firstWord = '', ...otherWords] = words;
  return [firstWord, otherWords.at(-1) ?? '']
    .map(([firstLetter = '']) => firstLetter.toUpperCase())
    .join('');
}
