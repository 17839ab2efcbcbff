import { describe, expect, it } from 'vitest';
import { buildGlucoseCsv, IHEALTH_CSV, importCsv } from '../factories/imports.js';
import { listReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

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
    expect(await listReadings(patient)).toMatchObject([{ glucose_mgdl: 110 }]);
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
