import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { getSummariesByOwner } from '../../src/modules/readings/trends/aggregates.js';
import { buildSeries, createReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function fetchTrend(readings, kind = 'glucose', range = 'all') {
  const patient = await createPatient(server);
  await createReadings(
    server,
    patient,
    readings.map((reading) => ({ kind, ...reading })),
  );
  const path = `/patients/${patient.id}/trends`;
  const response = await patient.api.get(path).query({ kind, range }).expect(200);
  return response.body;
}

describe('points and axis', () => {
  it('returns an axis and no statistics for an empty range', async () => {
    const trend = await fetchTrend([], 'glucose', '30d');

    expect(trend).toEqual({
      points: [],
      buckets: [],
      statistics: null,
      axis: {
        starts_at: '2027-01-02T12:00:00.000Z',
        ends_at: '2027-02-01T12:00:00.000Z',
        min_value: 60,
        max_value: 150,
      },
    });
  });

  it.each([
    ['7d', '2027-01-25'],
    ['30d', '2027-01-02'],
    ['90d', '2026-11-03'],
  ])('starts the range %s at noon on %s', async (range, date) => {
    const readings = [
      { glucose_mgdl: 100, measured_at: `${date}T11:59:59Z` },
      { glucose_mgdl: 150, measured_at: `${date}T12:00:00Z` },
    ];

    const trend = await fetchTrend(readings, 'glucose', range);

    expect(trend.points).toMatchObject([{ glucose_mgdl: 150, flag: 'high' }]);
  });

  it.each([1, 3])('gives %d identical readings a non-zero axis range', async (count) => {
    const readings = Array(count).fill({ systolic: 128, diastolic: 82 });

    const trend = await fetchTrend(readings, 'bp');

    expect(trend.points).toHaveLength(count);
    expect(trend.axis).toEqual({
      starts_at: '2027-01-25T12:00:00.000Z',
      ends_at: '2027-02-01T12:00:00.000Z',
      min_value: 70,
      max_value: 140,
    });
  });

  it('extends the axis to a reading from a slightly fast clock', async () => {
    const trend = await fetchTrend([{ measured_at: '2027-02-01T12:09:00Z' }]);

    expect(trend.axis.ends_at).toBe('2027-02-01T12:09:00.000Z');
  });
});

describe('buckets', () => {
  it.each([
    { count: 150, pointCount: 150, bucketCount: 0 },
    { count: 151, pointCount: 0, bucketCount: 7 },
  ])(
    'returns $bucketCount buckets for $count readings',
    async ({ count, pointCount, bucketCount }) => {
      const trend = await fetchTrend(buildSeries(server, { count }));

      expect(trend.points).toHaveLength(pointCount);
      expect(trend.buckets).toHaveLength(bucketCount);
    },
  );

  it('keeps one low visible in five years of readings', async () => {
    const trend = await fetchTrend([
      ...buildSeries(server, { count: 1800, intervalMinutes: 24 * 60 }),
      { measured_at: '2022-01-03T08:00:00Z' },
      { measured_at: '2024-06-10T08:00:00Z', glucose_mgdl: 48 },
    ]);

    expect(trend.buckets.filter((bucket) => bucket.min.flag === 'low')).toMatchObject([
      { min: { glucose_mgdl: 48 }, mean: { flag: 'normal' }, max: { glucose_mgdl: 110 } },
    ]);
    expect(trend.axis).toMatchObject({
      starts_at: '2022-01-03T08:00:00.000Z',
      ends_at: '2027-02-01T12:00:00.000Z',
      min_value: 40,
    });
  });

  it("groups by each reading's own local date", async () => {
    const trend = await fetchTrend([
      ...buildSeries(server, { count: 150, intervalMinutes: 1 }),
      { glucose_mgdl: 80, measured_at: '2027-01-20T23:30:00-08:00', utc_offset_minutes: -480 },
      { glucose_mgdl: 90, measured_at: '2027-01-21T00:30:00+01:00', utc_offset_minutes: 60 },
    ]);

    expect(trend.buckets).toMatchObject([
      { start_date: '2027-01-20', end_date: '2027-01-20', mean: { glucose_mgdl: 80 } },
      { start_date: '2027-01-21', end_date: '2027-01-21', mean: { glucose_mgdl: 90 } },
      { start_date: '2027-02-01', reading_count: 150 },
    ]);
  });

  it('summarizes 20 years of unrounded values in under 50 kB', async () => {
    const series = { count: 21_900, intervalMinutes: 480, glucose_mgdl: 700 / 3 };

    const trend = await fetchTrend(buildSeries(server, series));

    expect(sumBy(trend.buckets, (bucket) => bucket.reading_count)).toBe(21_900);
    expect(JSON.stringify(trend).length).toBeLessThan(50_000);
  });
});

describe('statistics', () => {
  it('summarizes glucose overall and by meal context', async () => {
    const { statistics } = await fetchTrend([
      { glucose_mgdl: 90, meal_context: 'fasting' },
      { glucose_mgdl: 130, meal_context: 'fasting' },
      { glucose_mgdl: 120, meal_context: 'after_meal' },
      { glucose_mgdl: 60 },
    ]);

    expect(statistics).toMatchObject({
      reading_count: 4,
      min: { glucose_mgdl: 60, flag: 'low' },
      mean: { glucose_mgdl: 100, flag: 'normal', systolic: null },
      max: { glucose_mgdl: 130, flag: 'very_high' },
      flag_counts: { low: 1, normal: 2, high: 0, very_high: 1 },
      groups: [
        { name: 'fasting', reading_count: 2, mean: { glucose_mgdl: 110, flag: 'high' } },
        { name: 'after_meal', reading_count: 1, mean: { glucose_mgdl: 120, flag: 'normal' } },
        { name: 'random', reading_count: 1 },
      ],
    });
  });

  it('averages a three-day blood pressure series overall, by morning and by evening', async () => {
    const readings = ['2027-01-28', '2027-01-29', '2027-01-30'].flatMap((date) => [
      { systolic: 138, diastolic: 86, measured_at: `${date}T07:00:00Z` },
      { systolic: 134, diastolic: 84, measured_at: `${date}T07:01:00Z` },
      { systolic: 130, diastolic: 80, measured_at: `${date}T20:00:00Z` },
      { systolic: 126, diastolic: 78, measured_at: `${date}T20:01:00Z` },
    ]);

    const { statistics } = await fetchTrend(readings, 'bp');

    expect(statistics).toMatchObject({
      reading_count: 12,
      mean: { systolic: 132, diastolic: 82, flag: 'high' },
      groups: [
        { name: 'morning', reading_count: 6, mean: { systolic: 136, diastolic: 85 } },
        { name: 'evening', reading_count: 6, mean: { systolic: 128, diastolic: 79 } },
      ],
    });
  });

  it.each([
    ['11:59', ['morning']],
    ['12:00', []],
    ['16:59', []],
    ['17:00', ['evening']],
  ])('assigns %s local time to the groups %j', async (time, expectedNames) => {
    const reading = { measured_at: `2027-01-30T${time}:00-08:00`, utc_offset_minutes: -480 };

    const { statistics } = await fetchTrend([reading], 'bp');

    expect(statistics.groups.map((group) => group.name)).toEqual(expectedNames);
  });

  it('averages the pulse over the readings that have one', async () => {
    const { statistics } = await fetchTrend([{ pulse: 60 }, { pulse: 80 }, { pulse: null }], 'bp');

    expect(statistics.mean.pulse).toBe(70);
  });

  it('keeps the summaries of several patients apart', async () => {
    const [first, second] = [await createPatient(server), await createPatient(server)];
    await createReadings(server, first, [{ glucose_mgdl: 100 }, { kind: 'bp' }]);
    await createReadings(server, second, [{ glucose_mgdl: 120 }]);
    const filter = { ownerIds: [first.id, second.id], kind: 'glucose' };

    const summaries = await getSummariesByOwner(server.db, filter);

    expect(summaries).toMatchObject({
      [first.id]: { reading_count: 1, mean: { glucose_mgdl: 100 } },
      [second.id]: { reading_count: 1, mean: { glucose_mgdl: 120 } },
    });
  });
});
