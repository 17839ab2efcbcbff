import { stringify, type Options } from 'csv-stringify/sync';
import { addMinutes } from 'date-fns';
import { round } from 'es-toolkit';
import { convertToMgdl, type GlucoseUnits } from '../../reading-rules/units.js';
import type { ReadingWithDevice } from './queries.js';

const CSV_OPTIONS: Options = {
  record_delimiter: '\r\n',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
};
export const UNIT_LABELS = { mgdl: 'mg/dL', mmol: 'mmol/L' };
// The display precision would change values that are exported and imported again.
const GLUCOSE_DECIMAL_COUNT = 6;

export function formatCsvHeader(units: GlucoseUnits): string {
  const columnNames = [
    'Time',
    'Type',
    `Glucose (${UNIT_LABELS[units]})`,
    'Systolic (mmHg)',
    'Diastolic (mmHg)',
    'Pulse (bpm)',
    'Meal context',
    'Flag',
    'Source',
    'Device',
    'Note',
  ];
  // Excel reads UTF-8 only after a byte order mark.
  return stringify([columnNames], { ...CSV_OPTIONS, bom: true });
}

export function formatCsvRows(readings: ReadingWithDevice[], units: GlucoseUnits): string {
  const mgdlPerUnit = convertToMgdl(1, units);
  const rows = readings.map((reading) => [
    formatLocalTime(reading.measured_at, reading.utc_offset_minutes),
    reading.kind,
    reading.glucose_mgdl && round(reading.glucose_mgdl / mgdlPerUnit, GLUCOSE_DECIMAL_COUNT),
    reading.systolic,
    reading.diastolic,
    reading.pulse,
    reading.meal_context,
    reading.flag,
    reading.source,
    reading.device_name,
    reading.note,
  ]);
  return stringify(rows, CSV_OPTIONS);
}

/** Returns ISO 8601 with the offset, such as 2027-02-10T07:30:00+01:00. */
function formatLocalTime(instant: Date, utcOffsetMinutes: number): string {
  const sign = utcOffsetMinutes < 0 ? '-' : '+';
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return addMinutes(instant, utcOffsetMinutes)
    .toISOString()
    .replace(/(\.000)?Z$/, `${sign}${hours}:${minutes}`);
}
