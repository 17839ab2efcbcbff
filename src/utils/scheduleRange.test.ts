import { getScheduleRange } from './scheduleRange';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T15:10:00Z') });
});

it.each([
  ['2027-01-24', '2026-12-20', '2027-01-24'],
  ['2027-01-25', '2027-01-25', '2027-03-01'],
  ['2027-03-01', '2027-01-25', '2027-03-01'],
  ['2027-03-02', '2027-03-02', '2027-04-06'],
])('on February 1, the range of %s is %s to %s', (date, start_date, end_date) => {
  expect(getScheduleRange(date, 'America/New_York')).toEqual({ start_date, end_date });
});
