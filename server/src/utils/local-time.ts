import { TZDate } from '@date-fns/tz';
import { addDays, format } from 'date-fns';

/** A calendar date without a time zone, as `yyyy-MM-dd`. Such strings sort chronologically. */
export type LocalDate = string;

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return format(new TZDate(instant, timeZone), 'yyyy-MM-dd');
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getLocalDate(addDays(new TZDate(date, 'UTC'), dayCount), 'UTC');
}

/** Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Date {
  const day = new Date(date);
  return new Date(
    new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 0, minuteOfDay, timeZone),
  );
}
