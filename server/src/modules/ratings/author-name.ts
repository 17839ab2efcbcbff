const SUFFIX_PATTERN = /^(jr|sr|ii|iii|md|phd)\.?$/i;

/** Reduces a full name to the first name and the initial of the last name. */
export function formatAuthorName(fullName: string | null): string {
  if (fullName === null) {
    return 'Former user';
  }
  const [firstName = '', ...otherNames] = fullName.normalize().split(/\s+/);
  const lastName = otherNames.findLast((name) => !SUFFIX_PATTERN.test(name));
  const initial = lastName?.match(/\p{L}/u)?.[0];
  return initial === undefined ? firstName : `${firstName} ${initial.toUpperCase()}.`;
}
