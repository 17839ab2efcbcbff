/** Reduces a full name to the first name and the initial of the last name. */
export function formatAuthorName(fullName: string | null): string {
  if (fullName === null) {
    return 'Former user';
  }
  const [firstName = '', ...otherNames] = fullName.normalize().split(/\s+/);
  const initial = otherNames.at(-1)?.match(/\p{L}/u)?.[0];
  return initial === undefined ? firstName : `${firstName} ${initial.toUpperCase()}.`;
}
