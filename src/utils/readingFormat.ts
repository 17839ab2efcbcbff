import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  daysInYear,
} from 'date-fns/constants';
import { t } from 'i18next';
import type { Reading, ReadingKind } from '../services/schema.generated';
import { formatDateTime, formatTime } from './dateFormat';
import { differsFromPhoneTime, type Instant } from './localTime';
import { formatNumber } from './numberFormat';
import { convertFromMgdl, type GlucoseUnits } from './readingRules';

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

export function formatGlucose(glucoseMgdl: number, units: GlucoseUnits): string {
  return formatNumber(convertFromMgdl(glucoseMgdl, units), units === 'mmol' ? 1 : 0);
}

/** Returns "112", "6.2" or "138/86". */
export function formatValue(values: Values, units: GlucoseUnits): string {
  if (typeof values.glucose_mgdl === 'number') {
    return formatGlucose(values.glucose_mgdl, units);
  }
  return [values.systolic, values.diastolic].map((value) => formatNumber(value ?? 0)).join('/');
}

export function formatUnit(kind: ReadingKind, units: GlucoseUnits): string {
  return t(`readings.units.${kind === 'bp' ? 'mmhg' : units}`);
}

/** Returns "112 mg/dL", "6.2 mmol/L" or "138/86 mmHg". */
export function formatValueWithUnit(values: Values, units: GlucoseUnits): string {
  const kind = typeof values.glucose_mgdl === 'number' ? 'glucose' : 'bp';
  return `${formatValue(values, units)} ${formatUnit(kind, units)}`;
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
