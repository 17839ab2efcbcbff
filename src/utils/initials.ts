/** Returns the first letters of the first and last name, ignoring titles such as "Dr.". */
export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => word !== '' && !/^(dr|prof)\.?$/i.test(word));
  const [firstWord = '', ...otherWords] = words;
  return [firstWord, otherWords.at(-1) ?? '']
    .map(([firstLetter = '']) => firstLetter.toUpperCase())
    .join('');
}
