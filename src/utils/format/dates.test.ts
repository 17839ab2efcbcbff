import { formatDateTime } from './dates';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T15:10:00Z') });
});

it.each([
  { instant: '2027-02-01T14:05Z', timeZone: undefined, expected: 'Today, 9:05 AM' },
  { instant: '2027-02-01T04:59Z', timeZone: undefined, expected: 'Yesterday, 11:59 PM' },
  { instant: '2027-02-01T22:00Z', timeZone: 'Australia/Sydney', expected: 'Today, 9:00 AM' },
  { instant: '2027-03-13T18:00Z', timeZone: 'America/New_York', expected: 'Sat, Mar 13, 1:00 PM' },
  { instant: '2027-03-14T17:00Z', timeZone: 'America/New_York', expected: 'Sun, Mar 14, 1:00 PM' },
  { instant: '2024-02-10T06:30Z', timeZone: 60, expected: 'Feb 10, 2024, 7:30 AM' },
])('formats $instant in $timeZone as $expected', ({ instant, timeZone, expected }) => {
  expect(formatDateTime(instant, timeZone).replace(/\s/g, ' ')).toBe(expected);
});

it.each([
  ['en-GB', false, '3:10 pm'],
  ['en-GB', null, '15:10'],
  ['en-US', true, '15:10'],
])(
  'formats a time in %s with uses24hourClock %s as %s',
  (languageTag, uses24hourClock, expected) => {
    jest.isolateModules(() => {
      jest.doMock('../locale', () => ({
        phoneLocale: { languageTag },
        phoneCalendar: { uses24hourClock },
      }));
      const { formatTime } = require('./dates');

      expect(formatTime('2027-02-01T15:10Z', 0).replace(/\s/g, ' ')).toBe(expected);
    });
  },
);
