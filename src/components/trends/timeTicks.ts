import { addHours } from 'date-fns/addHours';
import { millisecondsInDay } from 'date-fns/constants';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { max } from 'date-fns/max';
import { startOfDay } from 'date-fns/startOfDay';
import type { Trend } from '../../services/schema.generated';
import { formatDate } from '../../utils/format/dates';
import { getLocalDate } from '../../utils/localTime';

/** The longest axis, in days, that each kind of label serves. */
const MAX_DAY_COUNTS = { weekday: 8, monthDay: 75, month: 200, quarter: 460, halfYear: 900 };
const MAX_TICK_COUNT = 4;

interface TimeTick {
  time: number;
  label: string;
}

/** Returns ticks for days, months or years in the phone's time zone. */
export function getTimeTicks(start: number, end: number): TimeTick[] {
  const dayCount = (end - start) / millisecondsInDay;
  const isOnAxis = (date: Date) => date.getTime() >= start && date.getTime() <= end;

  if (dayCount <= MAX_DAY_COUNTS.monthDay) {
    const days = eachDayOfInterval({ start, end }).map(getDayTickDate).filter(isOnAxis);
    return dayCount <= MAX_DAY_COUNTS.weekday
      ? days.map((day) => createTick(day, 'weekday'))
      : downsampleDates(days).map((day) => createTick(day, 'monthDay'));
  }
  if (dayCount <= MAX_DAY_COUNTS.halfYear) {
    return eachMonthOfInterval({ start, end })
      .filter((month) => isOnAxis(month) && month.getMonth() % getMonthStep(dayCount) === 0)
      .map((month) => createTick(month, month.getMonth() === 0 ? 'year' : 'month'));
  }
  const years = eachYearOfInterval({ start, end }).filter(isOnAxis);
  return downsampleDates(years).map((year) => createTick(year, 'year'));
}

/** Extends an axis that ends in the morning, so that it includes the tick of its last day. */
export function extendToLastTick(axis: Trend['axis']): Trend['axis'] {
  const endDate = new Date(axis.ends_at);
  return { ...axis, ends_at: max([endDate, getDayTickDate(endDate)]).toISOString() };
}

/** A tick at noon is the nearest one to every reading of its day. */
function getDayTickDate(date: Date): Date {
  return addHours(startOfDay(date), 12);
}

function getMonthStep(dayCount: number): number {
  if (dayCount <= MAX_DAY_COUNTS.month) {
    return 1;
  }
  return dayCount <= MAX_DAY_COUNTS.quarter ? 3 : 6;
}

/** Counts from the end, so that the latest date always remains. */
function downsampleDates(dates: Date[]): Date[] {
  const step = Math.ceil(dates.length / MAX_TICK_COUNT);
  return dates.filter((_, index) => (dates.length - 1 - index) % step === 0);
}

function createTick(date: Date, style: Parameters<typeof formatDate>[1]): TimeTick {
  return { time: date.getTime(), label: formatDate(getLocalDate(date), style) };
}
