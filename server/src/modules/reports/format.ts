import { TZDate } from '@date-fns/tz';
import { addMinutes, format } from 'date-fns';
import { compact } from 'es-toolkit';
import { convertFromMgdl, type GlucoseUnits } from '../../reading-rules/units.js';
import { UNIT_LABELS } from '../readings/export-format.js';
import type { ReadingKind } from '../readings/tables.js';
import type { Summary } from '../readings/trends/schemas.js';

export type FlaggedValues = Summary['mean'];

export const KIND_LABELS = { bp: 'Blood pressure', glucose: 'Glucose' };
export const FLAG_LABELS = { low: 'Low', normal: 'Normal', high: 'High', very_high: 'Very high' };
export const GROUP_LABELS = {
  morning: 'Morning',
  evening: 'Evening',
  fasting: 'Fasting',
  before_meal: 'Before meal',
  after_meal: 'After meal',
  random: 'Random',
};

export function getUnitLabel(kind: ReadingKind, units: GlucoseUnits): string {
  return kind === 'bp' ? 'mmHg' : UNIT_LABELS[units];
}

export function formatGlucose(glucoseMgdl: number, units: GlucoseUnits): string {
  return convertFromMgdl(glucoseMgdl, units).toFixed(units === 'mmol' ? 1 : 0);
}

/** Returns a glucose value or a pressure such as 132/82, without its unit. */
export function formatValues(values: FlaggedValues, units: GlucoseUnits): string {
  return values.glucose_mgdl === null
    ? compact([values.systolic, values.diastolic]).map(Math.round).join('/')
    : formatGlucose(values.glucose_mgdl, units);
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en', { maximumFractionDigits: 1 });
}

export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Never rounds to 0% or 100%, which would hide a rare low. */
export function formatPercentage(fraction: number): string {
  if (fraction > 0 && fraction < 0.01) {
    return '<1%';
  }
  return fraction > 0.99 && fraction < 1 ? '>99%' : `${Math.round(fraction * 100)}%`;
}

export function formatInstant(instant: Date, utcOffsetMinutes: number, pattern = 'd MMM yyyy') {
  return format(new TZDate(addMinutes(instant, utcOffsetMinutes), 'UTC'), pattern);
}

export function joinDetails(details: (string | false | null)[]): string {
  return compact(details).join(' · ');
}
