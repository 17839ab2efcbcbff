import { expect, it } from 'vitest';
import { formatAuthorName } from './author-name.js';

it.each([
  { fullName: 'Maria Alvarez', expected: 'Maria A.' },
  { fullName: 'Ana de la cruz', expected: 'Ana C.' },
  { fullName: 'José  Álvarez', expected: 'José Á.' },
  { fullName: 'Walter Hughes Jr.', expected: 'Walter H.' },
  { fullName: 'Cher', expected: 'Cher' },
  { fullName: null, expected: 'Former user' },
])('formats $fullName as $expected', ({ fullName, expected }) => {
  expect(formatAuthorName(fullName)).toBe(expected);
});
