import { expect, it } from 'vitest';
import {
  createAppointment,
  createAvailableDoctor,
  createBooking,
  createSlot,
} from '../factories/scheduling.js';
import { listNotifications, listSlotStatuses, rescheduleAppointment } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createBookingWithLaterSlot(slotOverrides = {}) {
  const booking = await createBooking(server);
  const slot = await createSlot(server, booking.doctor, {
    starts_at: '2027-02-03T16:00Z',
    ...slotOverrides,
  });
  return { ...booking, slot };
}

it('moves the appointment and frees its previous slot', async () => {
  const { doctor, patient, appointment, slot } = await createBookingWithLaterSlot();

  const response = await rescheduleAppointment(patient, appointment, slot);

  expect(response.body).toMatchObject({
    id: appointment.id,
    starts_at: '2027-02-03T16:00:00.000Z',
  });
  expect(await listSlotStatuses(doctor)).toEqual(['free', 'booked']);
});

it('notifies the doctor of both times, once when the request is repeated', async () => {
  const { doctor, patient, appointment, slot } = await createBookingWithLaterSlot();

  await rescheduleAppointment(patient, appointment, slot);
  await rescheduleAppointment(patient, appointment, slot).expect(200);

  expect(await listNotifications(doctor)).toMatchObject([
    {
      type: 'appointment_rescheduled',
      previous_starts_at: '2027-02-03T14:00:00.000Z',
      starts_at: '2027-02-03T16:00:00.000Z',
    },
  ]);
});

it.each([
  { now: '2027-02-03T12:00:00.000Z', expected: { status: 'booked' } },
  { now: '2027-02-03T12:00:00.001Z', expected: { code: 'cancellation_expired' } },
])('returns $expected at $now for a start at 14:00', async ({ now, expected }) => {
  const { patient, appointment, slot } = await createBookingWithLaterSlot();
  server.clock.setTime(now);

  const response = await rescheduleAppointment(patient, appointment, slot);

  expect(response.body).toMatchObject(expected);
});

it('leaves the appointment unchanged when the slot is taken', async () => {
  const { patient, appointment, slot } = await createBookingWithLaterSlot({ status: 'booked' });

  await rescheduleAppointment(patient, appointment, slot).expect(409);

  expect((await patient.api.get(`/appointments/${appointment.id}`)).body).toEqual(appointment);
});

it("rejects another doctor's slot and leaves it free", async () => {
  const { patient, appointment } = await createBooking(server);
  const otherDoctor = await createAvailableDoctor(server);

  const response = await rescheduleAppointment(patient, appointment, otherDoctor.slot);

  expect(response.body.code).toBe('slot_doctor_mismatch');
  expect(await listSlotStatuses(otherDoctor)).toEqual(['free']);
});

it('does not count the moved appointment against the limit of three', async () => {
  const { doctor, patient, appointment, slot } = await createBookingWithLaterSlot();
  await createAppointment(server, { doctor, patient, starts_at: '2027-02-04T14:00Z' });
  await createAppointment(server, { doctor, patient, starts_at: '2027-02-05T14:00Z' });

  const response = await rescheduleAppointment(patient, appointment, slot);

  expect(response.status).toBe(200);
});

it('rejects a day on which the patient already sees the doctor', async () => {
  const { doctor, patient, appointment, slot } = await createBookingWithLaterSlot({
    starts_at: '2027-02-04T16:00Z',
  });
  await createAppointment(server, { doctor, patient, starts_at: '2027-02-04T14:00Z' });

  const response = await rescheduleAppointment(patient, appointment, slot);

  expect(response.body.code).toBe('appointment_same_day');
});

it('does not restart the Undo period', async () => {
  const { patient, appointment, slot } = await createBookingWithLaterSlot();
  server.clock.advanceTime({ minutes: 1 });
  await rescheduleAppointment(patient, appointment, slot);

  const response = await patient.api.delete(`/appointments/${appointment.id}`);

  expect(response.body.code).toBe('undo_expired');
});
