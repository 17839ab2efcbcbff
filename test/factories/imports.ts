import type { Import, ImportResult } from '../../src/services/schema.generated';
import { buildReading } from './readings';

const TOTALS = {
  created_count: 1204,
  glucose_count: 1200,
  bp_count: 4,
  first_date: '2025-03-04',
  last_date: '2026-03-14',
};

export function buildImport(overrides = {}): Import {
  return {
    ...TOTALS,
    id: 'import-1',
    file_name: 'readings.csv',
    created_at: '2027-02-01T15:00:00.000Z',
    ...overrides,
  };
}

export function buildImportPreview(overrides = {}): ImportResult {
  return {
    ...TOTALS,
    id: null,
    units: 'mmol',
    duplicate_count: 0,
    skipped_count: 0,
    first_readings: [buildReading({ measured_at: '2025-03-04T13:00:00.000Z' })],
    skipped_rows: [],
    ...overrides,
  };
}
