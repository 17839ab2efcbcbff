import { getUtcOffsetMinutes } from './localTime';

const { DateTimeFormat } = Intl;

function rejectTimeZone(timeZone) {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options.timeZone === timeZone) {
      throw new RangeError(`Invalid time zone: ${timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  });
}

afterEach(() => Intl.DateTimeFormat.mockRestore());

it.each([
  ['America/Ciudad_Juarez', -420],
  ['America/Coyhaique', -180],
  ['America/Nuuk', -120],
  ['Asia/Yangon', 390],
  ['Europe/Kyiv', 120],
  ['Pacific/Kanton', 780],
])('resolves %s on a phone that lacks the name', (timeZone, expectedOffset) => {
  rejectTimeZone(timeZone);

  expect(getUtcOffsetMinutes('2027-02-01T12:00Z', timeZone)).toBe(expectedOffset);
});
