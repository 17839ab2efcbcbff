import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { buildGlucoseCsv, IHEALTH_CSV, importCsv } from '../factories/imports.js';
import { createReadings, listReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

describe('duplicates', () => {
  it.each([true, false])(
    'finds no new reading in a repeated file with dry_run=%s',
    async (isDryRun) => {
      const patient = await createPatient(server);
      const csv = buildGlucoseCsv(Array(2500).fill(110));
      await importCsv(patient, csv);

      const response = await importCsv(patient, csv, { dry_run: isDryRun });

      expect(response.body).toMatchObject({ id: null, created_count: 0, duplicate_count: 2500 });
    },
  );

  it('adds only the new rows of an overlapping file, also from another time zone', async () => {
    const patient = await createPatient(server);
    await importCsv(patient, IHEALTH_CSV);

    const response = await importCsv(patient, `${IHEALTH_CSV}"Mar 15, 2025",07:00,125,80,60,`, {
      time_zone: 'Europe/Berlin',
    });

    expect(response.body).toMatchObject({ created_count: 1, duplicate_count: 4 });
  });

  it('stores a row that the file repeats once', async () => {
    const patient = await createPatient(server);

    const response = await importCsv(patient, IHEALTH_CSV + IHEALTH_CSV);

    expect(response.body).toMatchObject({ created_count: 4, duplicate_count: 4 });
  });

  it('stores each reading once for concurrent requests', async () => {
    const patient = await createPatient(server);

    await Promise.all(range(4).map(() => importCsv(patient, IHEALTH_CSV)));

    expect(await listReadings(patient)).toHaveLength(4);
  });

  it.each([
    { time: '07:30', value: 134, unit: 'mg/dL', duplicateCount: 1 },
    { time: '07:30', value: 7.4, unit: 'mmol/L', duplicateCount: 1 },
    { time: '07:30', value: 133, unit: 'mg/dL', duplicateCount: 0 },
    { time: '07:31', value: 134, unit: 'mg/dL', duplicateCount: 0 },
  ])(
    'counts $value $unit at $time as $duplicateCount duplicates of 134 mg/dL at 07:30:45',
    async ({ time, value, unit, duplicateCount }) => {
      const patient = await createPatient(server);
      await createReadings(server, patient, [
        { glucose_mgdl: 134, measured_at: '2025-03-14T07:30:45Z' },
      ]);

      const response = await importCsv(
        patient,
        `Date,Glucose (${unit})\n2025-03-14 ${time},${value}`,
      );

      expect(response.body.duplicate_count).toBe(duplicateCount);
    },
  );
});
