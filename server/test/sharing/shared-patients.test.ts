import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createReadings } from '../factories/readings.js';
import { createAppointment } from '../factories/scheduling.js';
import { createGrant, createPatientWithRelative } from '../factories/sharing.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { countQueries } from '../support/database.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createSharingPatient(
  doctor,
  { name = 'Maria Alvarez', scope = 'both', readings = [] } = {},
) {
  const patient = await createPatient(server, { name, conditions: ['Hypertension'] });
  await createGrant(server, patient, doctor, { scope });
  await createReadings(server, patient, readings);
  return patient;
}

async function getPatientPage(user, query = {}) {
  return (await user.api.get('/shared-patients').query(query).expect(200)).body;
}

async function listPatientNames(user, query = {}) {
  return (await getPatientPage(user, query)).items.map((patient) => patient.name);
}

describe('GET /shared-patients', () => {
  it('returns the latest readings and the 7-day averages', async () => {
    const doctor = await createDoctor(server);
    await createSharingPatient(doctor, {
      readings: [
        { glucose_mgdl: 150 },
        { glucose_mgdl: 60, measured_at: '2027-01-30T12:00Z' },
        { glucose_mgdl: 300, measured_at: '2027-01-20T12:00Z' },
        { kind: 'bp', systolic: 142, diastolic: 88 },
      ],
    });

    expect((await getPatientPage(doctor)).items).toMatchObject([
      {
        name: 'Maria Alvarez',
        conditions: ['Hypertension'],
        latest_readings: {
          glucose: { glucose_mgdl: 150, flag: 'high' },
          bp: { systolic: 142, flag: 'high' },
        },
        averages: {
          glucose: { glucose_mgdl: 105, flag: 'normal', reading_count: 2 },
          bp: { systolic: 142, diastolic: 88, reading_count: 1 },
        },
        alert_reading: { glucose_mgdl: 60, flag: 'low' },
      },
    ]);
  });

  it('withholds conditions and everything about a kind that is out of scope', async () => {
    const doctor = await createDoctor(server);
    await createSharingPatient(doctor, { scope: 'bp', readings: [{ glucose_mgdl: 55 }] });

    expect((await getPatientPage(doctor)).items).toMatchObject([
      {
        conditions: null,
        latest_readings: { glucose: null },
        averages: { glucose: null },
        alert_reading: null,
      },
    ]);
  });

  it('keeps the time of an old reading for a relative whose alerts are disabled', async () => {
    const { patient, relative } = await createPatientWithRelative(server);
    await relative.api
      .patch('/me')
      .send({ notify_low_readings: false, notify_very_high_readings: false });
    await createReadings(server, patient, [
      { glucose_mgdl: 105, measured_at: '2027-01-29T12:00Z' },
    ]);

    const { items } = await getPatientPage(relative);

    expect(items[0].latest_readings.glucose.measured_at).toBe('2027-01-29T12:00:00.000Z');
  });

  it('orders by the latest low or very high reading within 7 days and scope, then by name', async () => {
    const doctor = await createDoctor(server);
    for (const { name, scope, ...reading } of [
      { name: 'Zoe', glucose_mgdl: 250, measured_at: '2027-01-31T12:00Z' },
      { name: 'Yuri', glucose_mgdl: 55, measured_at: '2027-01-25T12:00Z' },
      { name: 'Frank', glucose_mgdl: 55, measured_at: '2027-01-25T11:59Z' },
      { name: 'Émile', glucose_mgdl: 55, scope: 'bp' },
      { name: 'Ada', glucose_mgdl: 150 },
    ]) {
      await createSharingPatient(doctor, { name, scope, readings: [reading] });
    }

    expect(await listPatientNames(doctor)).toEqual(['Zoe', 'Yuri', 'Ada', 'Émile', 'Frank']);
  });

  it.each([
    { q: 'JOSE', names: ['José Nguyễn'] },
    { q: 'nguyen jo', names: ['José Nguyễn'] },
    { q: 'tán', names: ['George Tanaka'] },
    { q: 'smith', names: [] },
  ])('finds $names for "$q"', async ({ q, names }) => {
    const doctor = await createDoctor(server);
    await createSharingPatient(doctor, { name: 'José Nguyễn' });
    await createSharingPatient(doctor, { name: 'George Tanaka' });

    expect(await listPatientNames(doctor, { q })).toEqual(names);
  });

  it('pages through patients with equal names', async () => {
    const doctor = await createDoctor(server);
    await Promise.all(range(25).map(() => createSharingPatient(doctor)));

    const firstPage = await getPatientPage(doctor);
    const secondPage = await getPatientPage(doctor, { cursor: firstPage.next_cursor });

    const ids = [...firstPage.items, ...secondPage.items].map((patient) => patient.id);
    expect([ids.length, new Set(ids).size]).toEqual([25, 25]);
    expect(secondPage).toMatchObject({ next_cursor: null, total_count: 25 });
  });

  it('runs as many queries for 30 patients as for one', async () => {
    const doctor = await createDoctor(server);
    const readings = [{ kind: 'glucose' }, { kind: 'bp' }];
    await createSharingPatient(doctor, { readings });
    const queryCount = await countQueries(server, () => getPatientPage(doctor));

    await Promise.all(range(29).map(() => createSharingPatient(doctor, { readings })));

    expect(queryCount).toBeGreaterThan(1);
    expect(await countQueries(server, () => getPatientPage(doctor))).toBe(queryCount);
  });

  it("includes only the patient's upcoming appointments with the caller", async () => {
    const doctor = await createDoctor(server);
    const patient = await createSharingPatient(doctor);
    const { id } = await createAppointment(server, { doctor, patient });
    await createAppointment(server, { doctor, patient, starts_at: '2027-01-05T14:00Z' });
    await createAppointment(server, {
      doctor,
      patient,
      starts_at: '2027-02-05T14:00Z',
      status: 'cancelled_patient',
    });
    await createAppointment(server, { doctor: await createDoctor(server), patient });

    expect((await getPatientPage(doctor)).items).toMatchObject([
      { upcoming_appointments: [{ id }] },
    ]);
  });
});

describe('GET /shared-patients/:id', () => {
  it('returns the patient and the scope, without the e-mail address', async () => {
    const { patient, relative, grant } = await createPatientWithRelative(server, { scope: 'bp' });

    const response = await relative.api.get(`/shared-patients/${patient.id}`);

    expect(response.body).toEqual({
      id: patient.id,
      name: 'Maria Alvarez',
      birth_year: 1958,
      sex: 'female',
      conditions: null,
      grant_id: grant.id,
      grantee_role: 'relative',
      scope: 'bp',
      kinds: ['bp'],
      upcoming_appointments: [],
    });
  });
});
