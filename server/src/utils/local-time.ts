import { TZDate, tzOffset } from '@date-fns/tz';
import { addHours, addMinutes } from 'date-fns';

/** A calendar date without a time zone, as `yyyy-MM-dd`. Such strings sort chronologically. */
export type LocalDate = string;

export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

/** Returns the date on clocks that are `utcOffsetMinutes` ahead of UTC. */
export function getDateAtOffset(instant: Date, utcOffsetMinutes: number): LocalDate {
  return addMinutes(instant, utcOffsetMinutes).toISOString().slice(0, 'yyyy-MM-dd'.length);
}

export function getLocalDate(instant: Date, timeZone: string): LocalDate {
  return getDateAtOffset(instant, tzOffset(timeZone, instant));
}

export function addLocalDays(date: LocalDate, dayCount: number): LocalDate {
  return getDateAtOffset(addHours(new Date(date), dayCount * 24), 0);
}

/** Returns the instant at which clocks in `timeZone` show `minuteOfDay` on `date`. */
export function getInstant(date: LocalDate, minuteOfDay: number, timeZone: string): Date {
  const day = new Date(date);
  return new Date(
    new TZDate(day.getUTCFullYear(), day.getUTCMonth(), day.getUTCDate(), 0, minuteOfDay, timeZone),
  );
}
