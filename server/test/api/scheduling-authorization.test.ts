import { expect, it } from 'vitest';
import { createBooking, createCompletedAppointment, createSlot } from '../factories/scheduling.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { postAbsence, postRule, rateAppointment } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const USER_FACTORIES = { patient: createPatient, doctor: createDoctor };

/** Returns one resource of each kind, keyed by the first segment of its path. */
async function createResources() {
  const { doctor, patient, appointment } = await createBooking(server);
  const completion = await createCompletedAppointment(server, { doctor, patient });
  server.clock.advanceTime({ minutes: 1 });
  await server.runDueJobs();
  return {
    appointments: appointment,
    slots: await createSlot(server, doctor, { starts_at: '2027-02-04T14:00Z' }),
    ratings: (await rateAppointment(patient, completion.appointment).expect(201)).body,
    absences: (await postAbsence(doctor, '2027-02-10').expect(201)).body,
    'recurrence-rules': (await postRule(doctor).expect(201)).body,
  };
}

it.each([
  ['patient', 'get', '/appointments/:id'],
  ['doctor', 'get', '/appointments/:id'],
  ['patient', 'post', '/appointments/:id/cancel'],
  ['doctor', 'post', '/appointments/:id/cancel'],
  ['patient', 'post', '/appointments/:id/reschedule'],
  ['doctor', 'post', '/appointments/:id/complete'],
  ['doctor', 'post', '/appointments/:id/no-show'],
  ['doctor', 'patch', '/slots/:id'],
  ['doctor', 'delete', '/slots/:id'],
  ['doctor', 'delete', '/recurrence-rules/:id'],
  ['doctor', 'delete', '/absences/:id'],
  ['patient', 'patch', '/ratings/:id'],
  ['patient', 'delete', '/ratings/:id'],
])('returns 404 to another %s for %s %s', async (role, method, path) => {
  const resources = await createResources();
  const { id } = resources[path.split('/')[1]];
  const otherUser = await USER_FACTORIES[role](server);
  const body = { slot_id: resources.slots.id, cancel_reason: 'Ill', status: 'blocked', stars: 1 };

  const response = await otherUser.api[method](path.replace(':id', id)).send(body);

  expect(response.status).toBe(404);
});

it.each([
  ['patient', '/appointments'],
  ['doctor', '/appointments'],
  ['doctor', '/slots'],
  ['doctor', '/recurrence-rules'],
  ['doctor', '/absences'],
  ['doctor', '/notifications'],
])('lists nothing to another %s at %s', async (role, path) => {
  await createResources();
  const otherUser = await USER_FACTORIES[role](server);

  const response = await otherUser.api.get(path);

  expect(response.body.items).toEqual([]);
});

it("refuses a rating of another patient's appointment", async () => {
  const { appointment } = await createCompletedAppointment(server);

  const response = await rateAppointment(await createPatient(server), appointment);

  expect(response.status).toBe(404);
});

it('does not let the rated doctor remove a rating', async () => {
  const { doctor, patient, appointment } = await createCompletedAppointment(server);
  const { body: rating } = await rateAppointment(patient, appointment);

  const response = await doctor.api.delete(`/ratings/${rating.id}`);

  expect(response.status).toBe(403);
});
