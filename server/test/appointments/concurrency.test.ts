import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createBooking, createCompletedAppointment } from '../factories/scheduling.js';
import { createDoctor } from '../factories/users.js';
import {
  bookSlot,
  cancelAppointment,
  listOwnSlots,
  listSlotStatuses,
  postAbsence,
  postRule,
  rateAppointment,
  rescheduleAppointment,
} from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const WEEKLY_HOURS = { weekdays: [2, 3, 4], end_time: '14:00' };

async function sendPatientRequests({ doctor, patient, appointment }, slot, otherSlot) {
  const booking = await bookSlot(patient, slot);
  const responses = await Promise.all([
    rescheduleAppointment(patient, booking.body, otherSlot),
    cancelAppointment(patient, booking.body),
    cancelAppointment(doctor, booking.body),
    patient.api.delete(`/appointments/${booking.body.id}`),
    bookSlot(patient, otherSlot),
    rateAppointment(patient, appointment),
    doctor.api.delete(`/slots/${slot.id}`),
  ]);
  return [booking, ...responses];
}

async function sendScheduleRequests(doctor, rule) {
  const absence = await postAbsence(doctor, '2027-02-03');
  return [
    absence,
    await doctor.api.delete(`/absences/${absence.body.id}`),
    await doctor.api.delete(`/recurrence-rules/${rule.id}`),
    await postRule(doctor, WEEKLY_HOURS),
  ];
}

it('keeps slots and appointments consistent under mixed concurrent requests, without a deadlock', async () => {
  const doctor = await createDoctor(server);
  const { body: rule } = await postRule(doctor, WEEKLY_HOURS);
  const slots = await listOwnSlots(doctor);
  const completions = await Promise.all(
    range(20).map((hour) =>
      createCompletedAppointment(server, { doctor, starts_at: Date.UTC(2027, 0, 20, hour) }),
    ),
  );

  const responses = await Promise.all([
    ...completions.map((completion, index) =>
      sendPatientRequests(completion, slots[index], slots[29 - index]),
    ),
    sendScheduleRequests(doctor, rule),
  ]);

  const inconsistentSlots = (await listOwnSlots(doctor)).filter(
    (slot) => (slot.status === 'booked') !== (slot.appointment !== null),
  );
  expect(responses.flat().map((response) => response.status)).not.toContain(500);
  expect(inconsistentSlots).toEqual([]);
});

it('blocks a slot whose cancellation runs concurrently with a new absence', async () => {
  const bookings = await Promise.all(range(10).map(() => createBooking(server)));

  await Promise.all(
    bookings.flatMap(({ doctor, patient, appointment }) => [
      cancelAppointment(patient, appointment),
      postAbsence(doctor, '2027-02-03'),
    ]),
  );

  const statuses = await Promise.all(bookings.map(({ doctor }) => listSlotStatuses(doctor)));
  expect(statuses.flat()).toEqual(Array(10).fill('blocked'));
});
