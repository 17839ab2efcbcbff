import { t } from 'i18next';
import { phoneCalendar, phoneLocale } from '../locale';
import {
  countDaysFromToday,
  differsFromPhoneTime,
  getLocalDate,
  getWallClock,
  isInCurrentYear,
  type Instant,
  type LocalDate,
  type TimeZone,
} from '../localTime';

// Every format works in UTC on a wall-clock Date, so one instance serves all time zones.
// Constructing an Intl format is slow on Hermes.
function createFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(phoneLocale.languageTag, { ...options, timeZone: 'UTC' });
}

/** Undefined selects the locale's default. */
function getHourCycle() {
  if (phoneCalendar.uses24hourClock === null) {
    return undefined;
  }
  return phoneCalendar.uses24hourClock ? 'h23' : 'h12';
}

const TIME_FORMAT = createFormat({
  hour: 'numeric',
  minute: '2-digit',
  hourCycle: getHourCycle(),
});

const DATE_FORMATS = {
  /** Mon */
  weekday: createFormat({ weekday: 'short' }),
  /** 11 */
  day: createFormat({ day: 'numeric' }),
  /** Jan */
  month: createFormat({ month: 'short' }),
  /** 2027 */
  year: createFormat({ year: 'numeric' }),
  /** Jan 11 */
  monthDay: createFormat({ month: 'short', day: 'numeric' }),
  /** Mon, Jan 11 */
  weekdayMonthDay: createFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
  /** Jan 11, 2027 */
  monthDayYear: createFormat({ month: 'short', day: 'numeric', year: 'numeric' }),
  /** Monday, January 11 */
  long: createFormat({ weekday: 'long', month: 'long', day: 'numeric' }),
};

export function formatDate(date: LocalDate, style: keyof typeof DATE_FORMATS): string {
  return DATE_FORMATS[style].format(new Date(date));
}

/** Returns "Today", "Tomorrow", "Yesterday", "Mon, Jan 11", or in another year "Jan 11, 2024". */
export function formatRelativeDate(date: LocalDate, timeZone?: TimeZone): string {
  switch (countDaysFromToday(date, timeZone)) {
    case -1:
      return t('common.yesterday');
    case 0:
      return t('common.today');
    case 1:
      return t('common.tomorrow');
    default:
      return formatDate(date, isInCurrentYear(date, timeZone) ? 'weekdayMonthDay' : 'monthDayYear');
  }
}

function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, '\u00A0');
}

/** Uses no-break spaces, so that "PM" never wraps to a line of its own. */
export function formatTime(instant: Instant, timeZone?: TimeZone): string {
  return preventLineBreaks(TIME_FORMAT.format(getWallClock(instant, timeZone)));
}

/** Returns text such as "Today, 3:30 PM". */
export function formatDateTime(instant: Instant, timeZone?: TimeZone): string {
  const date = formatRelativeDate(getLocalDate(instant, timeZone), timeZone);
  return `${date}, ${formatTime(instant, timeZone)}`;
}

/** Turns "America/New_York" into "New York time", with no-break spaces. */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  return preventLineBreaks(t('common.timeZone', { city }));
}

/** Like `formatDateTime`, and names the clinic's time zone when the phone's differs. */
export function formatClinicDateTime(instant: Instant, timeZone: string): string {
  const text = formatDateTime(instant, timeZone);
  return differsFromPhoneTime(instant, timeZone) ? `${text} (${formatTimeZone(timeZone)})` : text;
}
