import { randomUUID } from 'node:crypto';
import type { Reading, Trend } from '../../src/services/schema.generated';
import { getFlag } from '../../src/utils/readingRules';

/** A manual 110 mg/dL from 8:00 AM on the day that tests start. */
export function buildReading(overrides = {}): Reading {
  const reading = {
    id: randomUUID(),
    kind: 'glucose',
    glucose_mgdl: 110,
    systolic: null,
    diastolic: null,
    pulse: null,
    meal_context: null,
    measured_at: '2027-02-01T13:00:00.000Z',
    utc_offset_minutes: -300,
    source: 'manual',
    device_id: null,
    device_name: null,
    import_id: null,
    note: null,
    ...overrides,
  };
  return { ...reading, flag: getFlag(reading) };
}

export function buildBloodPressure(overrides = {}): Reading {
  return buildReading({
    kind: 'bp',
    glucose_mgdl: null,
    systolic: 128,
    diastolic: 82,
    ...overrides,
  });
}

/** Returns `count` readings, one hour apart and newest first. */
export function buildSeries(count, overrides = {}): Reading[] {
  return Array.from({ length: count }, (_, index) => {
    const measuredAt = new Date(Date.UTC(2027, 1, 1, 13 - index));
    return buildReading({ measured_at: measuredAt.toISOString(), ...overrides });
  });
}

/** A week that holds `reading` alone, or no reading. */
export function buildTrend(reading?, overrides = {}): Trend {
  return {
    points: reading ? [reading] : [],
    buckets: [],
    axis: {
      starts_at: '2027-01-25T15:10:00.000Z',
      ends_at: '2027-02-01T15:10:00.000Z',
      min_value: 60,
      max_value: 150,
    },
    statistics: reading ? buildStatistics(reading) : null,
    ...overrides,
  };
}

export function buildStatistics(reading, overrides = {}) {
  return {
    reading_count: 1,
    min: reading,
    mean: reading,
    max: reading,
    flag_counts: { low: 0, normal: 0, high: 0, very_high: 0, [reading.flag]: 1 },
    groups: [],
    ...overrides,
  };
}
