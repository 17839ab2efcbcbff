import { describe, expect, it } from 'vitest';
import { buildSeries, createReading, createReadings, listReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

describe('GET /patients/:id/readings', () => {
  it('lists both kinds, newest first', async () => {
    const patient = await createPatient(server);
    await createReadings(server, patient, [
      { note: 'second', measured_at: '2027-01-02T08:00:00Z', kind: 'bp' },
      { note: 'third', measured_at: '2027-01-03T08:00:00Z' },
      { note: 'first', measured_at: '2027-01-01T08:00:00Z' },
    ]);

    const items = await listReadings(patient);

    expect(items.map((item) => item.note)).toEqual(['third', 'second', 'first']);
  });

  it('filters by kind', async () => {
    const patient = await createPatient(server);
    await createReadings(server, patient, [{ kind: 'glucose' }, { kind: 'bp' }]);

    const response = await patient.api.get(`/patients/${patient.id}/readings?kind=bp`);

    expect(response.body.items).toMatchObject([{ kind: 'bp' }]);
  });

  it('pages through readings with equal times without gaps or repeats', async () => {
    const patient = await createPatient(server);
    await createReadings(server, patient, buildSeries(server, { count: 70, intervalMinutes: 0 }));
    const path = `/patients/${patient.id}/readings`;

    const { body: firstPage } = await patient.api.get(path);
    const { body: lastPage } = await patient.api.get(path).query({ cursor: firstPage.next_cursor });

    const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect([firstPage.items.length, lastPage.items.length]).toEqual([50, 20]);
    expect(new Set(ids).size).toBe(70);
    expect(lastPage.next_cursor).toBeNull();
  });
});

describe('GET /patients/:id/readings/:reading_id', () => {
  it('returns the reading', async () => {
    const patient = await createPatient(server);
    const { id } = await createReading(server, patient, { kind: 'bp', systolic: 138 });

    const response = await patient.api.get(`/patients/${patient.id}/readings/${id}`);

    expect(response.body).toMatchObject({ id, systolic: 138, pulse: null, device_name: null });
  });

  it("returns 404 for another patient's reading", async () => {
    const patient = await createPatient(server);
    const { id } = await createReading(server, await createPatient(server));

    const response = await patient.api.get(`/patients/${patient.id}/readings/${id}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /patients/:id/latest-readings', () => {
  it('returns null for each kind without readings', async () => {
    const patient = await createPatient(server);

    const response = await patient.api.get(`/patients/${patient.id}/latest-readings`);

    expect(response.body).toEqual({ kinds: ['glucose', 'bp'], glucose: null, bp: null });
  });

  it('selects by measurement time, not by upload order', async () => {
    const patient = await createPatient(server);
    await createReadings(server, patient, [
      { glucose_mgdl: 118, measured_at: '2027-02-01T11:58:00Z' },
      { glucose_mgdl: 52, measured_at: '2027-01-29T08:00:00Z' },
      { kind: 'bp', systolic: 131, measured_at: '2020-01-01T08:00:00Z' },
    ]);

    const response = await patient.api.get(`/patients/${patient.id}/latest-readings`);

    expect(response.body).toMatchObject({ glucose: { glucose_mgdl: 118 }, bp: { systolic: 131 } });
  });
});

it.each([
  'readings',
  'readings/00000000-0000-4000-8000-000000000000',
  'latest-readings',
  'trends?kind=glucose&range=7d',
])('returns 403 for GET /patients/:id/%s by another user', async (path) => {
  const [owner, otherUser] = [await createPatient(server), await createPatient(server)];

  const response = await otherUser.api.get(`/patients/${owner.id}/${path}`);

  expect(response.status).toBe(403);
});
