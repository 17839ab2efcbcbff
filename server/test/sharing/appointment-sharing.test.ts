import { addHours } from 'date-fns';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createReadings } from '../factories/readings.js';
import { createAppointment } from '../factories/scheduling.js';
import { createGrant, listGrants, revokeGrant } from '../factories/sharing.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { countQueries } from '../support/database.js';
import { listOwnSlots } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createPatientWithAppointment(doctor, starts_at?) {
  const patient = await createPatient(server, { conditions: ['Hypertension'] });
  await createReadings(server, patient, [
    { glucose_mgdl: 110 },
    { kind: 'bp', systolic: 140, diastolic: 86 },
    { kind: 'bp', systolic: 144, diastolic: 90, measured_at: '2027-01-02T12:00Z' },
    { kind: 'bp', systolic: 190, diastolic: 110, measured_at: '2027-01-02T11:59Z' },
  ]);
  return { patient, appointment: await createAppointment(server, { doctor, patient, starts_at }) };
}

function shareReadings(patient, appointment, scope) {
  return patient.api.post(`/appointments/${appointment.id}/share`).send({ scope });
}

it('creates a doctor grant without a code', async () => {
  const doctor = await createDoctor(server);
  const { patient, appointment } = await createPatientWithAppointment(doctor);

  const { sharing } = (await shareReadings(patient, appointment, 'bp')).body;

  expect(sharing.scope).toBe('bp');
  expect(await listGrants(patient)).toMatchObject([
    { id: sharing.grant_id, grantee_id: doctor.id, grantee_role: 'doctor', scope: 'bp' },
  ]);
});

it('keeps one grant for concurrent requests', async () => {
  const { patient, appointment } = await createPatientWithAppointment(await createDoctor(server));

  await Promise.all(range(4).map(() => shareReadings(patient, appointment, 'both').expect(200)));

  expect(await listGrants(patient)).toHaveLength(1);
});

it.each([
  {
    state: 'no longer verified',
    changeDoctor: (api) => api.patch('/me').send({ name: 'Dr. Lee' }),
  },
  { state: 'deleted', changeDoctor: (api) => api.delete('/me') },
])('refuses to share with a doctor who is $state', async ({ changeDoctor }) => {
  const doctor = await createDoctor(server);
  const { patient, appointment } = await createPatientWithAppointment(doctor);
  await changeDoctor(doctor.api);

  const response = await shareReadings(patient, appointment, 'both');

  expect(response.body.code).toBe('doctor_unavailable');
});

it.each([
  {
    scope: 'both',
    conditions: ['Hypertension'],
    averages: { glucose: { glucose_mgdl: 110 }, bp: { systolic: 142 } },
  },
  {
    scope: 'bp',
    conditions: null,
    averages: {
      glucose: null,
      bp: { systolic: 142, diastolic: 88, flag: 'high', reading_count: 2 },
    },
  },
])('shows the doctor the 30-day averages within scope $scope', async (expected) => {
  const doctor = await createDoctor(server);
  const { patient, appointment } = await createPatientWithAppointment(doctor);

  await shareReadings(patient, appointment, expected.scope);

  const [slot] = await listOwnSlots(doctor);
  const response = await doctor.api.get(`/appointments/${appointment.id}`);
  expect(slot.appointment.sharing).toMatchObject(expected);
  expect(response.body.sharing).toMatchObject(expected);
});

it('shows nothing after revocation, although the patient shares with another doctor', async () => {
  const doctor = await createDoctor(server);
  const { patient, appointment } = await createPatientWithAppointment(doctor);
  await createGrant(server, patient, await createDoctor(server));

  await revokeGrant(patient, await createGrant(server, patient, doctor));

  const response = await doctor.api.get(`/appointments/${appointment.id}`);
  expect(await listOwnSlots(doctor)).toMatchObject([{ appointment: { sharing: null } }]);
  expect(response.body.sharing).toBeNull();
  expect(response.text).not.toContain('Hypertension');
});

it.each(['/slots', '/appointments'])(
  'runs as many queries at %s for 15 sharing patients as for one',
  async (path) => {
    const doctor = await createDoctor(server);
    const addSharingPatient = async (hourOffset) => {
      const { patient } = await createPatientWithAppointment(
        doctor,
        addHours('2027-02-02T14:00Z', hourOffset),
      );
      await createGrant(server, patient, doctor);
    };
    const sendRequest = () => doctor.api.get(path).expect(200);
    await addSharingPatient(0);
    const queryCount = await countQueries(server, sendRequest);

    await Promise.all(range(1, 15).map(addSharingPatient));

    expect(await countQueries(server, sendRequest)).toBe(queryCount);
  },
);
