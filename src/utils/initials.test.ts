import { getInitials } from './initials';

it.each([
  ['Maria Alvarez', 'MA'],
  ['Dr. Amara Okafor, MD', 'AO'],
  ['Ruth de la Cruz Jr.', 'RC'],
  ['Ruth', 'R'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
