import {
  daysInYear,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from 'date-fns/constants';
import { t } from 'i18next';
import type { Reading, ReadingKind } from '../../services/schema.generated';
import { differsFromPhoneTime, type Instant } from '../localTime';
import { convertFromMgdl, type GlucoseUnits } from '../readingRules';
import { formatDateTime, formatTime } from './dates';
import { formatNumber } from './numbers';

/** The values of a reading, an alert or an aggregate. */
type Values = Partial<Pick<Reading, 'glucose_mgdl' | 'systolic' | 'diastolic'>>;
type MeasurementTime = Pick<Reading, 'measured_at' | 'utc_offset_minutes'>;

const AGE_UNITS = [
  { name: 'years', durationMs: daysInYear * millisecondsInDay, minCount: 2 },
  { name: 'months', durationMs: (daysInYear / 12) * millisecondsInDay, minCount: 2 },
  { name: 'days', durationMs: millisecondsInDay, minCount: 1 },
  { name: 'hours', durationMs: millisecondsInHour, minCount: 1 },
  { name: 'minutes', durationMs: millisecondsInMinute, minCount: 1 },
] as const;

export function getKind(values: Values): ReadingKind {
  return typeof values.glucose_mgdl === 'number' ? 'glucose' : 'bp';
}

/** Formats one number, which is in mg/dL or mmHg according to `kind`. */
export function formatQuantity(value: number, kind: ReadingKind, units: GlucoseUnits): string {
  return kind === 'glucose' && units === 'mmol'
    ? formatNumber(convertFromMgdl(value, units), 1)
    : formatNumber(value);
}

/** Returns "112", "6.2" or "138/86". */
export function formatValue(values: Values, units: GlucoseUnits): string {
  return [values.glucose_mgdl, values.systolic, values.diastolic]
    .filter((value) => typeof value === 'number')
    .map((value) => formatQuantity(value, getKind(values), units))
    .join('/');
}

export function formatUnit(kind: ReadingKind, units: GlucoseUnits): string {
  return t(`readings.units.${kind === 'bp' ? 'mmhg' : units}`);
}

/** Returns "112 mg/dL", "6.2 mmol/L" or "138/86 mmHg". */
export function formatValueWithUnit(values: Values, units: GlucoseUnits): string {
  return `${formatValue(values, units)} ${formatUnit(getKind(values), units)}`;
}

/** Returns "Pulse 72" or "Fasting", or undefined if the reading has no such detail. */
export function formatContext({
  pulse,
  meal_context,
}: Pick<Reading, 'pulse' | 'meal_context'>): string | undefined {
  if (pulse !== null) {
    return t('readings.pulse', { pulse });
  }
  return meal_context === null || meal_context === 'random'
    ? undefined
    : t(`readings.contexts.${meal_context}`);
}

/** Returns "7:30 AM" in the reading's own UTC offset, labelled when the phone's differs. */
export function formatReadingTime(reading: MeasurementTime, isOwnReading = false): string {
  const time = formatTime(reading.measured_at, reading.utc_offset_minutes);
  return addTimeZoneLabel(time, reading, isOwnReading);
}

/** Like `formatReadingTime`, with the date: "Today, 7:30 AM". */
export function formatReadingDateTime(reading: MeasurementTime, isOwnReading = false): string {
  const time = formatDateTime(reading.measured_at, reading.utc_offset_minutes);
  return addTimeZoneLabel(time, reading, isOwnReading);
}

function addTimeZoneLabel(time: string, reading: MeasurementTime, isOwnReading: boolean): string {
  return differsFromPhoneTime(reading.measured_at, reading.utc_offset_minutes)
    ? t(isOwnReading ? 'readings.localTime' : 'readings.patientTime', { time })
    : time;
}

/** Returns "Just now", "5 min ago", "3 days ago" and so on. */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = new Date(now).getTime() - new Date(instant).getTime();
  const unit = AGE_UNITS.find(({ durationMs, minCount }) => ageMs >= durationMs * minCount);
  return unit === undefined
    ? t('readings.age.now')
    : t(`readings.age.${unit.name}`, { count: Math.floor(ageMs / unit.durationMs) });
}

/** Returns "1 reading" or "1,204 readings". */
export function formatReadingCount(count: number): string {
  return t('readings.count', { count, countText: formatNumber(count) });
}
