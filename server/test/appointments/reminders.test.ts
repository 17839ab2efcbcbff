import { addMinutes, subDays } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createBooking, createSlot } from '../factories/scheduling.js';
import { drainJobQueue } from '../support/job-runner.js';
import {
  cancelAppointment,
  listNotifications,
  rescheduleAppointment,
} from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const FRIDAY_SLOT = { starts_at: '2027-02-05T10:00Z' };

async function runJobsAt(...times) {
  for (const time of times) {
    server.clock.setTime(time);
    await server.runDueJobs();
  }
}

async function listReminderTimes(patient) {
  return (await listNotifications(patient))
    .filter((notification) => notification.type === 'appointment_reminder')
    .map((notification) => notification.created_at);
}

it.each([
  { now: '2027-02-04T09:59:59.999Z', reminderCount: 0 },
  { now: '2027-02-04T10:00:00.000Z', reminderCount: 1 },
])('has sent $reminderCount reminders at $now, 24 h ahead', async ({ now, reminderCount }) => {
  const { patient } = await createBooking(server, FRIDAY_SLOT);

  await runJobsAt(now);

  expect(await listReminderTimes(patient)).toHaveLength(reminderCount);
});

it.each([
  { now: '2027-02-05T08:59:59.999Z', reminderCount: 1 },
  { now: '2027-02-05T09:00:00.000Z', reminderCount: 2 },
])('has sent $reminderCount reminders at $now, 1 h ahead', async ({ now, reminderCount }) => {
  const { patient } = await createBooking(server, FRIDAY_SLOT);

  await runJobsAt('2027-02-04T10:00Z', now);

  expect(await listReminderTimes(patient)).toHaveLength(reminderCount);
});

it('skips a reminder time that had passed at booking', async () => {
  const { patient } = await createBooking(server, { starts_at: '2027-02-01T18:00Z' });

  await runJobsAt('2027-02-01T12:01Z', '2027-02-01T17:00Z');

  expect(await listReminderTimes(patient)).toEqual(['2027-02-01T17:00:00.000Z']);
});

it.each(['patient', 'doctor'])('sends no reminder after the %s cancels', async (role) => {
  const booking = await createBooking(server, FRIDAY_SLOT);
  await runJobsAt('2027-02-04T10:00Z', '2027-02-04T12:00Z');

  await cancelAppointment(booking[role], booking.appointment);
  await runJobsAt('2027-02-05T09:00Z');

  expect(await listReminderTimes(booking.patient)).toEqual(['2027-02-04T10:00:00.000Z']);
});

it('notifies nobody after Undo', async () => {
  const { doctor, patient, appointment } = await createBooking(server, FRIDAY_SLOT);

  await patient.api.delete(`/appointments/${appointment.id}`);
  await runJobsAt('2027-02-04T10:00Z', '2027-02-05T09:00Z');

  expect(await listNotifications(patient)).toEqual([]);
  expect(await listNotifications(doctor)).toEqual([]);
});

it('follows a rescheduled appointment', async () => {
  const { doctor, patient, appointment } = await createBooking(server, FRIDAY_SLOT);
  const slot = await createSlot(server, doctor, { starts_at: '2027-02-05T15:00Z' });

  await rescheduleAppointment(patient, appointment, slot);
  await runJobsAt('2027-02-04T10:00Z', '2027-02-04T15:00Z', '2027-02-05T09:00Z');

  expect(await listReminderTimes(patient)).toEqual(['2027-02-04T15:00:00.000Z']);
});

it('sends one reminder for an appointment that returned to its first slot', async () => {
  const { doctor, patient, appointment } = await createBooking(server, FRIDAY_SLOT);
  await rescheduleAppointment(patient, appointment, await createSlot(server, doctor)).expect(200);
  await rescheduleAppointment(patient, appointment, doctor.slot).expect(200);

  await runJobsAt('2027-02-04T10:00Z');

  expect(await listReminderTimes(patient)).toHaveLength(1);
});

it('sends nothing when the patient has disabled reminders', async () => {
  const { patient } = await createBooking(server, FRIDAY_SLOT);

  await patient.api.patch('/me').send({ notify_appointment_reminders: false });
  await runJobsAt('2027-02-04T10:00Z');

  expect(await listReminderTimes(patient)).toEqual([]);
});

describe('after downtime across both reminder times', () => {
  it.each([
    { now: '2027-02-05T09:59:59.999Z', reminderCount: 1 },
    { now: '2027-02-05T10:00:00.000Z', reminderCount: 0 },
  ])(
    'sends $reminderCount reminders at $now for a start at 10:00',
    async ({ now, reminderCount }) => {
      const { patient } = await createBooking(server, FRIDAY_SLOT);

      await runJobsAt(now);

      expect(await listReminderTimes(patient)).toHaveLength(reminderCount);
    },
  );

  it('sends one reminder when the job runner starts', async () => {
    server.clock.setTime(subDays(new Date(), 3));
    const { patient } = await createBooking(server, { starts_at: addMinutes(new Date(), 30) });
    server.clock.resetTime();

    await drainJobQueue(server);

    expect(await listReminderTimes(patient)).toHaveLength(1);
  });
});
