import { readFileSync } from 'node:fs';

export function readFixture(fileName) {
  return readFileSync(new URL(`../fixtures/imports/${fileName}`, import.meta.url), 'utf8');
}

/** Returns a file with one glucose row per hour. */
export function buildGlucoseCsv(values) {
  const rows = values.map(
    (value, hour) => `${new Date(Date.UTC(2020, 0, 1, hour)).toISOString()},${value}`,
  );
  return ['Date,Glucose (mg/dL)', ...rows].join('\n');
}

export function importCsv(user, csv, query = {}) {
  return user.api
    .post('/imports')
    .query({ time_zone: 'America/New_York', ...query })
    .type('text/csv')
    .send(csv);
}

export const IHEALTH_CSV = readFixture('ihealth_bp.csv');
