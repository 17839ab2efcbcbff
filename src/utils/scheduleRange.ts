import type { QueryParams } from '../services/types';
import { addLocalDays, countDaysFromToday, type LocalDate } from './localTime';

const PAST_DAY_COUNT = 7;
/** The past days, today, and the 28 days for which recurrence rules generate slots. */
const RANGE_DAY_COUNT = PAST_DAY_COUNT + 1 + 28;

export type ScheduleRange = Required<QueryParams<'get', '/slots'>>;

/** Divides the calendar into ranges of equal length, and returns the one that contains `date`. */
export function getScheduleRange(date: LocalDate, timeZone: string): ScheduleRange {
  const dayOffset = countDaysFromToday(date, timeZone) + PAST_DAY_COUNT;
  const rangeOffset = Math.floor(dayOffset / RANGE_DAY_COUNT) * RANGE_DAY_COUNT;
  const startDate = addLocalDays(date, rangeOffset - dayOffset);
  return { start_date: startDate, end_date: addLocalDays(startDate, RANGE_DAY_COUNT - 1) };
}

export function listRangeDates({ start_date }: ScheduleRange): LocalDate[] {
  return Array.from({ length: RANGE_DAY_COUNT }, (_, index) => addLocalDays(start_date, index));
}
