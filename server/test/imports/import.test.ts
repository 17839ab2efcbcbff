import { eq } from 'drizzle-orm';
import { omit, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { readings } from '../../src/modules/readings/tables.js';
import { buildGlucoseCsv, importCsv, readFixture } from '../factories/imports.js';
import { createReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const EXPECTED_BY_FILE_NAME = JSON.parse(readFixture('expected.json'));

async function getStoredReadings(patient) {
  const rows = await server.db
    .select()
    .from(readings)
    .where(eq(readings.owner_id, patient.id))
    .orderBy(readings.measured_at);
  return rows.map((row) => omit(row, ['id', 'owner_id', 'import_id']));
}

function buildReadingMatcher({ glucose_mgdl, ...values }) {
  return expect.objectContaining({
    ...values,
    glucose_mgdl: glucose_mgdl ? expect.closeTo(glucose_mgdl, 3) : null,
  });
}

describe('import', () => {
  it.each(Object.entries(EXPECTED_BY_FILE_NAME))(
    'stores the readings of %s',
    async (fileName, expected) => {
      const patient = await createPatient(server);
      const matchers = expected.readings.map(({ local_time, ...values }) =>
        buildReadingMatcher({ ...values, measured_at: new Date(`${local_time}Z`) }),
      );

      const response = await importCsv(patient, readFixture(fileName), { time_zone: 'UTC' });

      expect(response.body).toMatchObject({
        created_count: expected.readings.length,
        skipped_count: expected.skipped_row_count,
      });
      expect(await getStoredReadings(patient)).toEqual(expect.arrayContaining(matchers));
    },
  );

  it('creates no blood pressure reading from a row with only a heart rate', async () => {
    const patient = await createPatient(server);

    const response = await importCsv(patient, readFixture('withings_bp.csv'));

    expect(response.body).toMatchObject({
      skipped_count: 2,
      skipped_rows: [{ line: 3 }, { line: 5 }],
    });
    expect(await getStoredReadings(patient)).toMatchObject([
      { systolic: 119, diastolic: 73 },
      { systolic: 143, diastolic: 91 },
      { systolic: 130, diastolic: 81 },
    ]);
  });

  it('stores flagged manual readings that reference the import', async () => {
    const patient = await createPatient(server);

    const response = await importCsv(patient, buildGlucoseCsv([55]));

    expect(await server.db.select().from(readings)).toMatchObject([
      { source: 'manual', flag: 'low', import_id: response.body.id },
    ]);
  });

  it.each(['mgdl', 'mmol'])('restores an export in %s into an empty account', async (units) => {
    const owner = await createPatient(server, { units });
    const newOwner = await createPatient(server);
    await createReadings(server, owner, [
      {
        glucose_mgdl: 133.3184,
        meal_context: 'fasting',
        measured_at: '2026-02-10T06:30:00Z',
        note: '=1+1',
      },
      {
        glucose_mgdl: 600,
        measured_at: '2026-02-11T06:30:09.123Z',
        utc_offset_minutes: 330,
        note: '-',
      },
      {
        kind: 'bp',
        systolic: 128,
        diastolic: 82,
        pulse: 70,
        measured_at: '2026-02-12T01:00:00Z',
        note: 'Café, "strong"\nthen a walk',
      },
    ]);
    const { text: csv } = await owner.api.get('/readings/export');

    const response = await importCsv(newOwner, csv);

    expect(response.body.created_count).toBe(3);
    expect(await getStoredReadings(newOwner)).toEqual(
      (await getStoredReadings(owner)).map(buildReadingMatcher),
    );
  });

  it('imports 20,000 rows', async () => {
    const patient = await createPatient(server);

    await importCsv(patient, buildGlucoseCsv(Array(20_000).fill(110)));

    expect(await server.db.$count(readings)).toBe(20_000);
  });

  it('stores nothing when a later insert fails', async ({ onTestFinished }) => {
    const patient = await createPatient(server);
    await server.db.execute(
      'alter table readings add constraint reject_111 check (glucose_mgdl <> 111)',
    );
    onTestFinished(() => server.db.execute('alter table readings drop constraint reject_111'));

    const response = await importCsv(patient, buildGlucoseCsv([...Array(1500).fill(110), 111]));

    expect(response.status).toBe(500);
    expect(await getStoredReadings(patient)).toEqual([]);
  });
});

describe('preview', () => {
  it('describes the file and stores nothing', async () => {
    const patient = await createPatient(server);

    const { body } = await importCsv(patient, readFixture('mysugr_en_mgdl.csv'), { dry_run: true });

    expect(body).toMatchObject({
      id: null,
      created_count: 5,
      glucose_count: 3,
      bp_count: 2,
      first_date: '2025-03-08',
      last_date: '2025-03-14',
      units: 'mgdl',
      skipped_rows: [{ line: 3, reason: 'No glucose or blood pressure value' }],
    });
    expect(body.first_readings[0]).toMatchObject({
      glucose_mgdl: 172,
      flag: 'high',
      note: 'rice, then a walk',
    });
    expect(await getStoredReadings(patient)).toEqual([]);
  });

  it('counts every skipped row and lists the first 50', async () => {
    const patient = await createPatient(server);

    const { body } = await importCsv(patient, buildGlucoseCsv(range(700, 760)), { dry_run: true });

    expect(body.skipped_count).toBe(60);
    expect(body.skipped_rows).toHaveLength(50);
  });

  it('lists a rejected value that follows many rows without a value', async () => {
    const patient = await createPatient(server);

    const { body } = await importCsv(patient, buildGlucoseCsv([...Array(60).fill(''), 700]), {
      dry_run: true,
    });

    expect(body.skipped_rows.at(-1).line).toBe(62);
  });
});
