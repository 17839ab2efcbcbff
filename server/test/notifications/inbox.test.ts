import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { notifyBooking } from '../../src/modules/appointments/jobs.js';
import { notifications } from '../../src/modules/notifications/tables.js';
import { users } from '../../src/modules/users/tables.js';
import { createBooking } from '../factories/scheduling.js';
import { listNotifications } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createInbox(notificationCount) {
  const { doctor, patient, appointment } = await createBooking(server);
  const values = {
    user_id: patient.id,
    type: 'appointment_reminder',
    appointment_id: appointment.id,
    starts_at: doctor.slot.starts_at,
    created_at: server.clock.getCurrentTime(),
  };
  const rows = await server.db
    .insert(notifications)
    .values(range(notificationCount).map(() => values))
    .returning();
  return { doctor, patient, ids: rows.map((row) => row.id) };
}

describe('booking notification', () => {
  it.each([
    { seconds: 15, expected: [] },
    { seconds: 16, expected: [{ type: 'appointment_booked' }] },
  ])('gives the doctor $expected after $seconds s', async ({ seconds, expected }) => {
    const { doctor } = await createBooking(server);

    server.clock.advanceTime({ seconds });
    await server.runDueJobs();

    expect(await listNotifications(doctor)).toMatchObject(expected);
  });

  it('is created once when its job runs twice', async () => {
    const { doctor, appointment } = await createBooking(server);

    await notifyBooking(server.createContext(), { appointment_id: appointment.id });
    await notifyBooking(server.createContext(), { appointment_id: appointment.id });

    expect(await listNotifications(doctor)).toHaveLength(1);
  });

  it('is not created when the doctor has disabled it', async () => {
    const { doctor, appointment } = await createBooking(server);
    await doctor.api.patch('/me').send({ notify_bookings: false });

    await notifyBooking(server.createContext(), { appointment_id: appointment.id });

    expect(await listNotifications(doctor)).toEqual([]);
  });

  it('loses the name of a deleted patient', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await notifyBooking(server.createContext(), { appointment_id: appointment.id });

    await server.db.delete(users).where(eq(users.id, patient.id));

    expect(await listNotifications(doctor)).toMatchObject([
      { appointment: { patient_name: null } },
    ]);
  });
});

describe('GET /notifications', () => {
  it('returns each of 21 simultaneous notifications once across two pages', async () => {
    const { patient, ids } = await createInbox(21);

    const { body: firstPage } = await patient.api.get('/notifications');
    const { body: secondPage } = await patient.api.get(
      `/notifications?cursor=${firstPage.next_cursor}`,
    );

    const listedIds = [...firstPage.items, ...secondPage.items].map((item) => item.id);
    expect(listedIds.sort()).toEqual(ids.sort());
    expect(secondPage).toMatchObject({ next_cursor: null, unread_count: 21 });
  });
});

describe('POST /notifications/read', () => {
  it.each([
    { idCount: 0, unread_count: 3 },
    { idCount: 2, unread_count: 1 },
  ])('leaves $unread_count of 3 unread for $idCount ids', async ({ idCount, unread_count }) => {
    const { patient, ids } = await createInbox(3);

    const response = await patient.api
      .post('/notifications/read')
      .send({ ids: ids.slice(0, idCount) });

    expect(response.body).toEqual({ unread_count });
  });

  it('marks all when ids is omitted', async () => {
    const { patient } = await createInbox(3);

    const response = await patient.api.post('/notifications/read');

    expect(response.body).toEqual({ unread_count: 0 });
  });

  it("ignores another user's notifications", async () => {
    const { doctor, patient, ids } = await createInbox(1);

    await doctor.api.post('/notifications/read').send({ ids }).expect(200);

    expect(await listNotifications(patient)).toMatchObject([{ read_at: null }]);
  });
});
