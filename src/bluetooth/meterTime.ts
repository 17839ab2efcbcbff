import { millisecondsInMinute } from 'date-fns/constants';

/** A wall-clock time without a zone, as `YYYY-MM-DDTHH:mm:ss`. */
export type MeterTime = string;

interface TimeFields {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
  second: number;
}

const MIN_YEAR = 2000;
const MAX_YEAR = 2999;

/** Returns null for fields that name no time, such as the zeros of an unset clock. */
export function createMeterTime(fields: TimeFields): MeterTime | null {
  const { year, month, day, hour, minute, second } = fields;
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  // Date.UTC carries a field's overflow into the next field.
  const hasOverflow =
    date.getUTCMonth() !== month - 1 || date.getUTCDate() !== day || minute > 59 || second > 59;
  return hasOverflow || year < MIN_YEAR || year > MAX_YEAR ? null : formatMeterTime(date);
}

export function addMeterMinutes(time: MeterTime, minutes: number): MeterTime {
  return formatMeterTime(new Date(Date.parse(`${time}Z`) + minutes * millisecondsInMinute));
}

export function getEpochMinutes(time: MeterTime): number {
  return Math.floor(Date.parse(`${time}Z`) / millisecondsInMinute);
}

function formatMeterTime(date: Date): MeterTime {
  return date.toISOString().slice(0, 19);
}
