import { tzOffset } from '@date-fns/tz';
import { parse } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import { memoize } from 'es-toolkit';
import { timeZoneSchema } from '../../http/schemas.js';
import { MAX_UTC_OFFSET_MINUTES } from '../../utils/local-time.js';
import type { Cells } from './csv-rows.js';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface Timestamp {
  measured_at: Date;
  utc_offset_minutes: number;
}

const MIN_YEAR = 1900;

const TIMESTAMP =
  /^(?<date>.{6,30}?)[\sT,]{1,3}(?<time>\d\d?:[0-5]\d(?::[0-5]\d(?:\.\d+)?)?)\s?(?:(?<meridiem>[ap])\.?\s?m\b\.?)?\s?(?<zone>\S+)?$/i;
// A two-digit year after hyphens is excluded, since 25-03-14 can also start with the year.
const NUMERIC_DATE = /^(\d\d?)[./-] ?(\d\d?)(?:[./] ?\d\d|-\d{4})/;
const UTC_OFFSET = /^(?:z|utc|gmt)?(?:([+-])(\d\d?):?([0-5]\d)?)?$/;

// Patterns apply after punctuation is replaced by spaces. `yyyy` would read "25" as the year 25.
const UNAMBIGUOUS_PATTERNS = ['MMMM d yy', 'MMMM d yyyy', 'd MMMM yy', 'd MMMM yyyy', 'yyyy M d'];
const PATTERNS_BY_DATE_ORDER = {
  day_first: ['d M yy', 'd M yyyy'],
  month_first: ['M d yy', 'M d yyyy'],
};

export function getTimestampText({ date = '', time = '' }: Cells): string {
  return `${date} ${time}`.trim();
}

export function hasDateAndTime(text: string): boolean {
  return TIMESTAMP.test(text);
}

/** Returns the order that `text` proves, or undefined if its meaning does not depend on one. */
export function detectDateOrder(text: string): DateOrder | 'ambiguous' | undefined {
  const [, first, second] = NUMERIC_DATE.exec(text) ?? [];
  const canBeDayFirst = Number(first) <= 31 && Number(second) <= 12;
  const canBeMonthFirst = Number(first) <= 12 && Number(second) <= 31;
  if (canBeDayFirst && canBeMonthFirst) {
    return Number(first) === Number(second) ? undefined : 'ambiguous';
  }
  if (canBeDayFirst) {
    return 'day_first';
  }
  return canBeMonthFirst ? 'month_first' : undefined;
}

/** Returns the epoch milliseconds of the date's midnight in UTC, or NaN. */
function parseDate(text: string, defaultDateOrder: DateOrder, now: Date): number {
  const detectedOrder = detectDateOrder(text) ?? 'ambiguous';
  const dateOrder = detectedOrder === 'ambiguous' ? defaultDateOrder : detectedOrder;
  const patterns = NUMERIC_DATE.test(text)
    ? PATTERNS_BY_DATE_ORDER[dateOrder]
    : UNAMBIGUOUS_PATTERNS;
  const normalizedText = text.replaceAll(/[\s,./-]+/g, ' ').replace(/sept\b/i, 'Sep');
  for (const pattern of patterns) {
    const date = parse(normalizedText, pattern, now);
    if (date.getFullYear() >= MIN_YEAR) {
      return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate());
    }
  }
  return NaN;
}

/** Returns the milliseconds since midnight, or NaN. `meridiem` is the first letter of AM or PM. */
function parseTime(text: string, meridiem: string | undefined): number {
  const [hours = NaN, minutes = NaN, seconds = 0] = text.split(':').map(Number);
  if (hours > (meridiem === undefined ? 23 : 12)) {
    return NaN;
  }
  const afternoonHours = meridiem?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = meridiem === undefined ? hours : (hours % 12) + afternoonHours;
  return (hourOfDay * 60 + minutes) * millisecondsInMinute + Math.round(seconds * 1000);
}

/** Returns a function that converts a row's cells to a timestamp, or to undefined if invalid. */
export function createTimestampParser(dateOrder: DateOrder, defaultTimeZone: string, now: Date) {
  // Both calls are slow, and a file has few distinct dates and zones.
  const parseDateOnce = memoize((text: string) => parseDate(text, dateOrder, now));
  const isTimeZone = memoize((zone: string) => timeZoneSchema.safeParse(zone).success);

  function getOffsetMinutes(zone: string, localTimeMs: number): number {
    const offsetMatch = UTC_OFFSET.exec(zone);
    if (offsetMatch !== null) {
      const [, sign, hours = 0, minutes = 0] = offsetMatch;
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    }
    if (!isTimeZone(zone)) {
      return NaN;
    }
    // The first offset can be from the wrong side of a daylight saving transition.
    const estimateMs = localTimeMs - tzOffset(zone, new Date(localTimeMs)) * millisecondsInMinute;
    return Math.round(tzOffset(zone, new Date(estimateMs)));
  }

  return (cells: Cells): Timestamp | undefined => {
    const parts = TIMESTAMP.exec(getTimestampText(cells))?.groups ?? {};
    const { date = '', time = '', meridiem, zone = cells.time_zone ?? defaultTimeZone } = parts;
    const localTimeMs = parseDateOnce(date) + parseTime(time, meridiem);
    const offsetMinutes = getOffsetMinutes(zone.toLowerCase(), localTimeMs);
    const instantMs = localTimeMs - offsetMinutes * millisecondsInMinute;
    if (Number.isNaN(instantMs) || Math.abs(offsetMinutes) > MAX_UTC_OFFSET_MINUTES) {
      return undefined;
    }
    return { measured_at: new Date(instantMs), utc_offset_minutes: offsetMinutes };
  };
}
