import { extendToLastTick, getTimeTicks } from './timeTicks';

it.each([
  ['2026-12-29T18:00', ['Wed', 'Thu', 'Fri', 'Sat', 'Sun', 'Mon', 'Tue']],
  ['2026-12-06T18:00', ['Dec 12', 'Dec 20', 'Dec 28', 'Jan 5']],
  ['2026-10-07T18:00', ['Nov', 'Dec', '2027']],
  ['2026-01-05T18:00', ['Apr', 'Jul', 'Oct', '2027']],
  ['2025-01-05T18:00', ['Jul', '2026', 'Jul', '2027']],
  ['2022-01-03T18:00', ['2023', '2025', '2027']],
  ['1987-01-03T18:00', ['1997', '2007', '2017', '2027']],
])('labels an axis from %s to January 5, 2027', (start, expected) => {
  const ticks = getTimeTicks(Date.parse(start), Date.parse('2027-01-05T18:00'));

  expect(ticks.map(({ label }) => label)).toEqual(expected);
});

it.each([
  ['2027-01-05T09:59', '2027-01-05T12:00'],
  ['2027-01-05T18:00', '2027-01-05T18:00'],
])('extends an axis that ends at %s to %s', (endTime, expected) => {
  const axis = extendToLastTick({ ends_at: endTime });

  expect(new Date(axis.ends_at)).toEqual(new Date(expected));
});
