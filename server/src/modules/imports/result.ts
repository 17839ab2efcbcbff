import { getFlag } from '../../reading-rules/flags.js';
import type { GlucoseUnits } from '../../reading-rules/units.js';
import { getDateAtOffset } from '../../utils/local-time.js';
import type { ParsedReading } from './row-readings.js';
import type { ImportResult } from './schemas.js';

const MAX_PREVIEW_READINGS = 5;
const MAX_LISTED_ROWS = 50;
// Hundreds of insulin or pulse-only rows must not displace a rejected value from the list.
const MAX_LISTED_ROWS_PER_REASON = 10;

export function createEmptyResult(units: GlucoseUnits | null): ImportResult {
  return {
    id: null,
    units,
    created_count: 0,
    glucose_count: 0,
    bp_count: 0,
    duplicate_count: 0,
    skipped_count: 0,
    first_date: null,
    last_date: null,
    first_readings: [],
    skipped_rows: [],
  };
}

export function addCreatedReading(result: ImportResult, reading: ParsedReading): void {
  const localDate = getDateAtOffset(reading.measured_at, reading.utc_offset_minutes);
  result.created_count += 1;
  result[`${reading.kind}_count`] += 1;
  if (result.first_date === null || localDate < result.first_date) {
    result.first_date = localDate;
  }
  if (result.last_date === null || localDate > result.last_date) {
    result.last_date = localDate;
  }
  if (result.first_readings.length < MAX_PREVIEW_READINGS) {
    result.first_readings.push({ ...reading, flag: getFlag(reading) });
  }
}

export function addSkippedRow(result: ImportResult, line: number, reason: string): void {
  result.skipped_count += 1;
  const sameReasonCount = result.skipped_rows.filter((row) => row.reason === reason).length;
  if (
    result.skipped_rows.length < MAX_LISTED_ROWS &&
    sameReasonCount < MAX_LISTED_ROWS_PER_REASON
  ) {
    result.skipped_rows.push({ line, reason });
  }
}
