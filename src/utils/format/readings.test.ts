import { formatAge } from './readings';

it.each([
  ['2027-02-01T12:05Z', 'Just now'],
  ['2027-02-01T11:59:01Z', 'Just now'],
  ['2027-02-01T11:01Z', '59 min ago'],
  ['2027-02-01T11:00Z', '1 h ago'],
  ['2027-01-31T12:00Z', '1 day ago'],
  ['2027-01-29T12:00Z', '3 days ago'],
  ['2026-10-01T12:00Z', '4 months ago'],
  ['2024-01-01T12:00Z', '3 years ago'],
])('formats the age of %s as %s', (instant, expected) => {
  expect(formatAge(instant, '2027-02-01T12:00Z').replace(/\s/g, ' ')).toBe(expected);
});
