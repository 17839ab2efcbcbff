import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { sendReminder } from '../../src/modules/appointments/jobs.js';
import { createSession } from '../../src/modules/auth/sessions.js';
import { createBooking } from '../factories/scheduling.js';
import { createPatient } from '../factories/users.js';
import { drainJobQueue } from '../support/job-runner.js';
import { cancelAppointment, listNotifications, putPushToken } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createSecondSession(user) {
  const token = await createSession(server.db, user.id, server.clock.getCurrentTime());
  return { api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

async function isPushEnabled(user) {
  return (await user.api.get('/me')).body.push_enabled;
}

async function enqueueCancellationPush() {
  const booking = await createBooking(server);
  await putPushToken(booking.patient).expect(200);
  await cancelAppointment(booking.doctor, booking.appointment).expect(200);
  return booking;
}

describe('PUT /me/push-token', () => {
  it('enables push for the calling session only', async () => {
    const patient = await createPatient(server);

    await putPushToken(patient);

    expect(await isPushEnabled(patient)).toBe(true);
    expect(await isPushEnabled(await createSecondSession(patient))).toBe(false);
  });

  it("leaves push disabled when the platform's gateway is not configured", async () => {
    delete server.pushSenders.android;

    const response = await putPushToken(await createPatient(server), 'device-1', 'android');

    expect(response.body.push_enabled).toBe(false);
  });

  it('rejects a token with a path separator', async () => {
    const response = await putPushToken(await createPatient(server), 'a/b');

    expect(response.body.field_errors).toHaveProperty('token');
  });
});

describe('push delivery', () => {
  it('names no person and carries the ids that the app opens', async () => {
    const { patient, appointment } = await enqueueCancellationPush();

    await server.runDueJobs();

    const [{ id }] = await listNotifications(patient);
    expect(server.pushSender.attempts).toEqual([
      {
        id,
        deviceToken: 'device-1',
        title: 'Visit cancelled',
        body: 'One of your visits was cancelled. Tap for details.',
        channelId: 'appointments',
        data: {
          notification_id: id,
          type: 'appointment_cancelled',
          appointment_id: appointment.id,
        },
        ttlSeconds: 86_400,
      },
    ]);
  });

  it('uses the latest token of each session', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await putPushToken(patient, 'replaced');
    await putPushToken(patient, 'phone');
    await putPushToken(await createSecondSession(patient), 'tablet', 'android');

    await cancelAppointment(doctor, appointment);
    await server.runDueJobs();

    const deviceTokens = server.pushSender.attempts.map((attempt) => attempt.deviceToken);
    expect(deviceTokens.sort()).toEqual(['phone', 'tablet']);
  });

  it('sends nothing to a phone that another user has registered since', async () => {
    const { patient } = await enqueueCancellationPush();

    await putPushToken(await createPatient(server));
    await server.runDueJobs();

    expect(server.pushSender.attempts).toEqual([]);
    expect(await isPushEnabled(patient)).toBe(false);
  });

  it('sends nothing after sign-out', async () => {
    const { patient } = await enqueueCancellationPush();

    await patient.api.delete('/auth/session');
    await server.runDueJobs();

    expect(server.pushSender.attempts).toEqual([]);
  });

  it('keeps the notification in the inbox without a gateway', async () => {
    delete server.pushSenders.ios;
    const { patient } = await enqueueCancellationPush();

    await server.runDueJobs();

    expect(await listNotifications(patient)).toHaveLength(1);
  });

  it('drops a queued reminder whose appointment was cancelled', async () => {
    const { patient, appointment } = await createBooking(server);
    await putPushToken(patient);
    server.clock.setTime('2027-02-02T14:00Z');
    await sendReminder(server.createContext(), { appointment_id: appointment.id });

    await cancelAppointment(patient, appointment);
    await server.runDueJobs();

    expect(server.pushSender.attempts).toEqual([]);
  });

  it.each([
    { seconds: 86_399, attemptCount: 1 },
    { seconds: 86_400, attemptCount: 0 },
  ])(
    'makes $attemptCount attempts after a delay of $seconds s',
    async ({ seconds, attemptCount }) => {
      await enqueueCancellationPush();

      server.clock.advanceTime({ seconds });
      await server.runDueJobs();

      expect(server.pushSender.attempts).toHaveLength(attemptCount);
    },
  );

  it.each([
    { result: { status: 'unregistered' }, pushEnabled: false },
    { result: { status: 'failed', reason: 'BadTopic', isTransient: false }, pushEnabled: true },
  ])(
    'leaves push_enabled $pushEnabled after the result $result.status',
    async ({ result, pushEnabled }) => {
      const { patient } = await enqueueCancellationPush();
      server.pushSender.queuedResults = [result];

      await server.runDueJobs();

      expect(await isPushEnabled(patient)).toBe(pushEnabled);
    },
  );

  it('retries a transient failure', async () => {
    // Makes every job due for the runner, which follows the system time.
    server.clock.setTime('2020-01-01T12:00Z');
    await enqueueCancellationPush();
    server.pushSender.queuedResults = [{ status: 'failed', reason: 'Shutdown', isTransient: true }];

    await drainJobQueue(server);

    expect(server.pushSender.attempts).toHaveLength(2);
  });
});
