import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

export type Instant = Date | string | number;

/** An IANA name, or a fixed UTC offset in minutes. Undefined means the phone's time zone. */
export type TimeZone = string | number | undefined;

/** A calendar date without a time zone, as `yyyy-MM-dd`. Such strings sort chronologically. */
export type LocalDate = string;

/** Older Android versions lack these recent IANA names. Each maps to a zone with the same offsets. */
const LEGACY_TIME_ZONE_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

export function getUtcOffsetMinutes(instant: Instant, timeZone?: TimeZone): number {
  const date = new Date(instant);
  if (typeof timeZone === 'string') {
    return tzOffset(LEGACY_TIME_ZONE_NAMES[timeZone] ?? timeZone, date);
  }
  // Subtraction, because negation gives -0 in UTC.
  return timeZone ?? 0 - date.getTimezoneOffset();
}

/** Returns a Date whose UTC fields equal the wall clock of `timeZone` at `instant`. */
export function getWallClock(instant: Instant, timeZone?: TimeZone): Date {
  const offsetMs = getUtcOffsetMinutes(instant, timeZone) * millisecondsInMinute;
  return new Date(new Date(instant).getTime() + offsetMs);
}

export function getLocalDate(instant: Instant, timeZone?: TimeZone): LocalDate {
  return getWallClock(instant, timeZone).toISOString().slice(0, 10);
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(Date.parse(date) + dayCount * millisecondsInDay, 0);
}

/** Returns `dayCount` consecutive dates, starting with today in `timeZone`. */
export function listDatesFromToday(dayCount: number, timeZone?: TimeZone): LocalDate[] {
  const today = getLocalDate(Date.now(), timeZone);
  return Array.from({ length: dayCount }, (_, index) => addLocalDays(today, index));
}

/** Returns 0 for today in `timeZone`, 1 for tomorrow, -1 for yesterday, and so on. */
export function countDaysFromToday(date: LocalDate, timeZone?: TimeZone): number {
  return (Date.parse(date) - Date.parse(getLocalDate(Date.now(), timeZone))) / millisecondsInDay;
}

export function isInCurrentYear(date: LocalDate, timeZone?: TimeZone): boolean {
  return date.slice(0, 4) === getLocalDate(Date.now(), timeZone).slice(0, 4);
}

export function differsFromPhoneTime(instant: Instant, timeZone: TimeZone): boolean {
  return getUtcOffsetMinutes(instant, timeZone) !== getUtcOffsetMinutes(instant);
}
