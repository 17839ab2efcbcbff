import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { eq } from 'drizzle-orm';
import { omit, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { readings } from '../src/modules/readings/tables.js';
import { createReadings } from './factories/readings.js';
import { createDoctor, createPatient } from './factories/users.js';
import { setUpServer } from './support/set-up-server.js';

const server = await setUpServer();

const EXPECTED_BY_FILE_NAME = JSON.parse(readFixture('expected.json'));
const IHEALTH_CSV = readFixture('ihealth_bp.csv');

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/imports/${fileName}`, import.meta.url), 'utf8');
}

/** Returns a file with one glucose row per hour. */
function buildGlucoseCsv(values) {
  const rows = values.map(
    (value, hour) => `${new Date(Date.UTC(2020, 0, 1, hour)).toISOString()},${value}`,
  );
  return ['Date,Glucose (mg/dL)', ...rows].join('\n');
}

function importCsv(user, csv, query = {}) {
  return user.api
    .post('/imports')
    .query({ time_zone: 'America/New_York', ...query })
    .type('text/csv')
    .send(csv);
}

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

    expect(await getStoredReadings(patient)).toHaveLength(4);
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

describe('history and undo', () => {
  it("lists the caller's imports that created readings, newest first", async () => {
    const patient = await createPatient(server);
    await importCsv(await createPatient(server), IHEALTH_CSV);
    await importCsv(patient, IHEALTH_CSV, { file_name: 'march.csv' });
    await importCsv(patient, IHEALTH_CSV, { file_name: 'march copy.csv' });
    server.clock.advanceTime({ days: 1 });
    await importCsv(patient, buildGlucoseCsv([110]));

    const response = await patient.api.get('/imports');

    expect(response.body.items).toMatchObject([
      { file_name: null, glucose_count: 1, created_at: '2027-02-02T12:00:00.000Z' },
      {
        file_name: 'march.csv',
        created_count: 4,
        first_date: '2025-03-03',
        last_date: '2025-03-14',
      },
    ]);
  });

  it('deletes only the readings of the undone import', async () => {
    const patient = await createPatient(server);
    await importCsv(patient, buildGlucoseCsv([110]));
    const { body } = await importCsv(patient, IHEALTH_CSV);

    const response = await patient.api.delete(`/imports/${body.id}`);

    expect(response.status).toBe(204);
    expect(await getStoredReadings(patient)).toMatchObject([{ glucose_mgdl: 110 }]);
  });

  it('imports a file again after an undo', async () => {
    const patient = await createPatient(server);
    const { body } = await importCsv(patient, IHEALTH_CSV);
    await patient.api.delete(`/imports/${body.id}`);

    const response = await importCsv(patient, IHEALTH_CSV);

    expect(response.body).toMatchObject({ created_count: 4, duplicate_count: 0 });
  });

  it("returns 404 for another patient's import", async () => {
    const { body } = await importCsv(await createPatient(server), IHEALTH_CSV);
    const otherPatient = await createPatient(server);

    const response = await otherPatient.api.delete(`/imports/${body.id}`);

    expect(response.status).toBe(404);
  });
});

describe('refused requests', () => {
  it.each([
    ['invalid_import_file', 'file', ''],
    ['import_units_required', 'units', 'Date,Glucose\n2025-03-14 07:30,25'],
    ['import_date_order_required', 'date_order', 'Date,SYS,DIA\n03/04/2025 07:30,120,80'],
  ])('returns %s with a message for %s', async (code, field, csv) => {
    const patient = await createPatient(server);

    const response = await importCsv(patient, csv);

    expect(response).toMatchObject({
      status: 422,
      body: { code, field_errors: { [field]: expect.any(String) } },
    });
  });

  it('returns 413 before it receives a body above 20 MB', async () => {
    const { token } = await createPatient(server);
    const headers = {
      authorization: `Bearer ${token}`,
      'content-type': 'text/csv',
      'content-length': 20 * 1024 * 1024 + 1,
    };
    const request = http.request(`${server.url}/imports?time_zone=UTC`, {
      method: 'POST',
      headers,
    });

    request.flushHeaders();
    const [response] = await once(request, 'response');
    request.destroy();

    expect(response.statusCode).toBe(413);
  });

  it('returns 400 for a body that is not text/csv', async () => {
    const patient = await createPatient(server);

    const response = await patient.api.post('/imports?time_zone=UTC').send({ csv: IHEALTH_CSV });

    expect(response.status).toBe(400);
  });

  it('returns 403 for a doctor', async () => {
    const response = await importCsv(await createDoctor(server), IHEALTH_CSV);

    expect(response.status).toBe(403);
  });
});
