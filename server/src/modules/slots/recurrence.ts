import { TZDate } from '@date-fns/tz';
import { addMinutes, getISODay } from 'date-fns';
import { range } from 'es-toolkit';
import { addLocalDays, getInstant, type LocalDate } from '../../utils/local-time.js';
import type { RecurrenceRule, Slot } from './tables.js';

export type WeeklyPattern = Pick<
  RecurrenceRule,
  'weekdays' | 'start_time' | 'end_time' | 'duration_minutes'
>;
type SlotInterval = Pick<Slot, 'starts_at' | 'ends_at'>;

interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Converts `HH:mm` to minutes after midnight. */
export function parseMinuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function arePatternsOverlapping(first: WeeklyPattern, second: WeeklyPattern): boolean {
  return (
    first.weekdays.some((weekday) => second.weekdays.includes(weekday)) &&
    first.start_time < second.end_time &&
    second.start_time < first.end_time
  );
}

/** Returns the slots of `pattern` from `firstDate` to `lastDate`, both inclusive. */
export function expandPattern(
  pattern: WeeklyPattern,
  { firstDate, lastDate }: DateRange,
  timeZone: string,
): SlotInterval[] {
  const intervals: SlotInterval[] = [];
  for (let date = firstDate; date <= lastDate; date = addLocalDays(date, 1)) {
    if (pattern.weekdays.includes(getISODay(new TZDate(date, 'UTC')))) {
      intervals.push(...expandDate(pattern, date, timeZone));
    }
  }
  return intervals;
}

function expandDate(pattern: WeeklyPattern, date: LocalDate, timeZone: string): SlotInterval[] {
  const duration = pattern.duration_minutes;
  const firstStart = parseMinuteOfDay(pattern.start_time);
  const lastStart = parseMinuteOfDay(pattern.end_time) - duration;

  return range(firstStart, lastStart + 1, duration).flatMap((minuteOfDay) => {
    const startsAt = getInstant(date, minuteOfDay, timeZone);
    const localStart = new TZDate(startsAt, timeZone);
    // A time that a daylight saving transition skips resolves to a different local time.
    const exists = localStart.getHours() * 60 + localStart.getMinutes() === minuteOfDay;
    return exists ? [{ starts_at: startsAt, ends_at: addMinutes(startsAt, duration) }] : [];
  });
}
