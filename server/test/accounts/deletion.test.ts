import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { dailyJobs } from '../../src/jobs/daily-jobs.js';
import { lockDoctor } from '../../src/modules/doctors/service.js';
import { doctorProfiles } from '../../src/modules/doctors/tables.js';
import { slots } from '../../src/modules/slots/tables.js';
import { lockUser } from '../../src/modules/users/lock.js';
import { users } from '../../src/modules/users/tables.js';
import { buildReading, createDevice, GLUCOMETER, uploadReadings } from '../factories/readings.js';
import {
  createAppointment,
  createAvailableDoctor,
  createBooking,
  createCompletedAppointment,
  createRatings,
} from '../factories/scheduling.js';
import {
  acceptInvite,
  createInvite,
  createPatientWithRelative,
  createRelative,
} from '../factories/sharing.js';
import { createPatient } from '../factories/users.js';
import { dumpDatabase, runInLockOrder } from '../support/database.js';
import {
  bookSlot,
  listNotifications,
  listSlotStatuses,
  postAbsence,
  postRule,
  putPushToken,
} from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function deleteAccount(user) {
  return user.api.delete('/me').expect(204);
}

function requestLogin({ email }) {
  return server.api.post('/auth/request').send({ email }).expect(204);
}

async function createHealthData(patient) {
  const device = await createDevice(server, patient);
  const [{ id }] = await uploadReadings(patient, [
    buildReading(server),
    buildReading(server, {
      glucose_mgdl: 55,
      source: 'device',
      device_id: device.id,
      note: 'Felt shaky',
    }),
  ]);
  await patient.api.delete(`/readings/${id}`).expect(204);
  await patient.api
    .post('/imports?time_zone=UTC&file_name=history.csv')
    .type('text/csv')
    .send('Date,Glucose (mg/dL)\n2026-05-01T08:00:00Z,52')
    .expect(200);
}

/** Creates a patient and a doctor with every kind of data, and leaves their jobs queued. */
async function createPopulatedAccounts() {
  const { doctor, patient } = await createBooking(server);
  const relative = await createRelative(server);
  for (const [index, user] of [doctor, patient, relative].entries()) {
    await putPushToken(user, `device-${index}`).expect(200);
    await requestLogin(user);
  }
  await acceptInvite(relative, await createInvite(patient)).expect(200);
  await acceptInvite(patient, await createInvite(relative)).expect(200);
  await acceptInvite(doctor, await createInvite(patient, { grantee_role: 'doctor' })).expect(200);
  await createInvite(patient);
  await createHealthData(patient);
  await createRatings(server, doctor, [{ stars: 5 }, { stars: 2 }], patient);
  await createAppointment(server, {
    doctor,
    patient,
    starts_at: '2027-01-05T14:00Z',
    status: 'cancelled_doctor',
    cancel_reason: 'Sorry, Maria Alvarez. Dr. Amara Okafor',
  });
  await postRule(doctor).expect(201);
  await postAbsence(doctor, '2027-02-08').expect(201);
  return { doctor, patient, relative };
}

describe.each([
  {
    role: 'patient',
    otherRole: 'doctor',
    texts: ['Felt shaky', 'FORA 6 Connect', 'history.csv', 'device-1'],
  },
  { role: 'doctor', otherRole: 'patient', texts: ['Harbor Heart Clinic', 'device-0'] },
])('deleting a $role', ({ role, otherRole, texts }) => {
  it('leaves none of their data in any table or job', async () => {
    const { [role]: user } = await createPopulatedAccounts();
    const personalTexts = [user.id, user.email, user.name, ...texts];
    const dumpBefore = await dumpDatabase(server);

    await deleteAccount(user);

    const dumpAfter = await dumpDatabase(server);
    expect(personalTexts.filter((text) => dumpBefore.includes(text))).toEqual(personalTexts);
    expect(personalTexts.filter((text) => dumpAfter.includes(text))).toEqual([]);
  });

  it('cancels upcoming appointments and tells the other party once', async () => {
    const booking = await createBooking(server);

    await deleteAccount(booking[role]);
    server.clock.advanceTime({ hours: 49 });
    await server.runDueJobs();

    expect(await listNotifications(booking[otherRole])).toMatchObject([
      {
        type: 'appointment_cancelled',
        appointment: { status: `cancelled_${role}`, [`${role}_name`]: null },
      },
    ]);
  });

  it('keeps past appointments for the other party', async () => {
    const completion = await createCompletedAppointment(server);

    await deleteAccount(completion[role]);

    const response = await completion[otherRole].api.get('/appointments?period=past');
    expect(response.body.items).toMatchObject([{ status: 'completed', [role]: null }]);
  });

  it('ends the session', async () => {
    const { [role]: user } = await createBooking(server);
    await deleteAccount(user);

    const response = await user.api.get('/me');

    expect(response.status).toBe(401);
  });

  it('lets the address sign in to an empty profile', async () => {
    const { [role]: user } = await createBooking(server);

    await deleteAccount(user);
    await requestLogin(user);
    const [code] = server.mails.at(-1).subject.match(/\d{6}/);
    const response = await server.api.post('/auth/verify').send({ email: user.email, code });

    expect(response.body.user).toMatchObject({ role: null, name: '' });
  });
});

describe("after a patient's deletion", () => {
  it('the slot is free', async () => {
    const { doctor, patient } = await createBooking(server);

    await deleteAccount(patient);

    expect(await listSlotStatuses(doctor)).toEqual(['free']);
  });

  it('reviews show "Former user"', async () => {
    const { doctor, patient } = await createPopulatedAccounts();

    await deleteAccount(patient);

    const response = await doctor.api.get(`/doctors/${doctor.id}/reviews`);
    expect(response.body.items).toMatchObject([
      { author_name: 'Former user', stars: 5 },
      { author_name: 'Former user', stars: 2 },
    ]);
  });

  it("the doctor's score is unchanged, also after the daily job", async () => {
    const { patient } = await createPopulatedAccounts();
    const listProfiles = () => server.db.select().from(doctorProfiles);
    const originalProfiles = await listProfiles();

    await deleteAccount(patient);
    const profilesAfterDeletion = await listProfiles();
    await dailyJobs.refresh_scores(server.createContext());

    expect(profilesAfterDeletion).toEqual(originalProfiles);
    expect(await listProfiles()).toEqual(originalProfiles);
  });
});

describe('a concurrent deletion', () => {
  it.each(['refresh_scores', 'extend_recurrence_rules'])(
    'of a doctor does not fail %s',
    async (jobName) => {
      const { doctor } = await createCompletedAppointment(server);
      await postRule(doctor).expect(201);

      const results = runInLockOrder(server, (tx) => lockDoctor(tx, doctor.id), [
        () => deleteAccount(doctor),
        () => dailyJobs[jobName](server.createContext()),
      ]);

      await expect(results).resolves.toHaveLength(2);
    },
  );

  it('of a doctor cancels a booking that is in progress', async () => {
    const doctor = await createAvailableDoctor(server);
    const patient = await createPatient(server);
    const lockSlot = (tx) =>
      tx.select().from(slots).where(eq(slots.id, doctor.slot.id)).for('update');

    await runInLockOrder(server, lockSlot, [
      () => bookSlot(patient, doctor.slot).expect(201),
      () => deleteAccount(doctor),
    ]);

    expect(await listNotifications(patient)).toMatchObject([
      { appointment: { status: 'cancelled_doctor' } },
    ]);
  });

  it("of a relative does not fail the patient's upload", async () => {
    const { patient, relative } = await createPatientWithRelative(server);

    const [, uploadResults] = await runInLockOrder(server, (tx) => lockUser(tx, patient.id), [
      () => deleteAccount(relative),
      () => uploadReadings(patient, [buildReading(server, { glucose_mgdl: 55 })]),
    ]);

    expect(uploadResults).toMatchObject([{ status: 'created' }]);
  });

  it.each([
    ['pairs a device', (user) => user.api.put(`/devices/${randomUUID()}`).send(GLUCOMETER)],
    ['accepts an invite', acceptInvite],
  ])('of the caller returns 401 to a request that %s', async (_action, sendRequest) => {
    const user = await createPatient(server);
    const invite = await createInvite(await createPatient(server));
    const deleteUser = (tx) => tx.delete(users).where(eq(users.id, user.id));

    const [response] = await runInLockOrder(server, deleteUser, [() => sendRequest(user, invite)]);

    expect(response.status).toBe(401);
  });

  it('of users who share with each other removes all of them', async () => {
    const accounts = await createPopulatedAccounts();

    await Promise.all(Object.values(accounts).map(deleteAccount));
    await server.runDueJobs();

    expect(await dumpDatabase(server)).not.toContain('@example.com');
  });
});
