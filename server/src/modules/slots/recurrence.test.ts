import { expect, it } from 'vitest';
import { expandPattern } from './recurrence.js';

function listStartTimes(date, start_time, end_time) {
  const pattern = { weekdays: [1, 2, 3, 4, 5, 6, 7], start_time, end_time, duration_minutes: 60 };
  const intervals = expandPattern(pattern, { firstDate: date, lastDate: date }, 'America/New_York');
  return intervals.map((interval) => interval.starts_at.toISOString().slice(11, 16));
}

it.each([
  { date: '2027-03-13', startTime: '13:00', endTime: '14:00', utcTime: '18:00' },
  { date: '2027-03-14', startTime: '13:00', endTime: '14:00', utcTime: '17:00' },
  { date: '2027-11-01', startTime: '09:00', endTime: '10:00', utcTime: '13:00' },
  { date: '2027-11-08', startTime: '09:00', endTime: '10:00', utcTime: '14:00' },
])('starts a $startTime slot on $date at $utcTime UTC', ({ date, startTime, endTime, utcTime }) => {
  expect(listStartTimes(date, startTime, endTime)).toEqual([utcTime]);
});

it('omits a local time that daylight saving skips', () => {
  expect(listStartTimes('2027-03-14', '01:00', '04:00')).toEqual(['06:00', '07:00']);
});

it('omits a last slot that would end after end_time', () => {
  expect(listStartTimes('2027-02-01', '09:00', '10:59')).toEqual(['14:00']);
});
