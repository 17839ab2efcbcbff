import { describe, expect, it } from 'vitest';
import { extendRecurrenceRules } from '../../src/modules/slots/recurrence-rules.js';
import { createAvailableDoctor, createBooking, createSlot } from '../factories/scheduling.js';
import { BOSTON, createDoctor, createPatient } from '../factories/users.js';
import {
  bookSlot,
  cancelAppointment,
  listOwnSlots,
  listSlotStatuses,
  postRule,
} from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

/** Returns a doctor with five Monday slots, of which the first is booked and the second blocked. */
async function createWeeklySchedule() {
  const doctor = await createDoctor(server);
  const { body: rule } = await postRule(doctor);
  const slots = await listOwnSlots(doctor);
  await bookSlot(await createPatient(server), slots[0]);
  await doctor.api.patch(`/slots/${slots[1].id}`).send({ status: 'blocked' });
  return { doctor, rule, slots };
}

describe('GET /slots', () => {
  it('returns a booked slot with its appointment and patient', async () => {
    const { doctor, patient, appointment } = await createBooking(server);

    const [slot] = await listOwnSlots(doctor);

    expect(slot.appointment).toEqual({
      id: appointment.id,
      status: 'booked',
      sharing: null,
      patient: { id: patient.id, name: 'Maria Alvarez', birth_year: 1958, sex: 'female' },
    });
  });

  it('omits a cancelled appointment', async () => {
    const { doctor, patient, appointment } = await createBooking(server);

    await cancelAppointment(patient, appointment);

    expect(await listOwnSlots(doctor)).toMatchObject([{ status: 'free', appointment: null }]);
  });

  it("starts at the clinic's current date by default", async () => {
    const doctor = await createDoctor(server, { time_zone: 'Pacific/Auckland' });

    const response = await doctor.api.get('/slots');

    expect(response.body).toMatchObject({ start_date: '2027-02-02', end_date: '2027-03-02' });
  });

  it('lists the slots that start on the requested clinic-local dates', async () => {
    const doctor = await createDoctor(server);
    await createSlot(server, doctor, { starts_at: '2027-01-09T23:45-05:00' });
    const slot = await createSlot(server, doctor, { starts_at: '2027-01-10T23:30-05:00' });
    await createSlot(server, doctor, { starts_at: '2027-01-11T00:00-05:00' });

    const response = await doctor.api.get('/slots?start_date=2027-01-10&end_date=2027-01-10');

    expect(response.body.items).toMatchObject([{ id: slot.id }]);
  });

  it.each([
    { end_date: '2027-01-31', status: 422 },
    { end_date: '2027-05-03', status: 200 },
    { end_date: '2027-05-04', status: 422 },
  ])('returns $status for end_date $end_date', async ({ end_date, status }) => {
    const doctor = await createDoctor(server);

    const response = await doctor.api.get('/slots').query({ end_date });

    expect(response.status).toBe(status);
  });
});

describe('PATCH /slots/:id', () => {
  it.each([
    { from: 'free', to: 'blocked', bookingStatus: 409 },
    { from: 'blocked', to: 'free', bookingStatus: 201 },
  ])(
    'makes a booking return $bookingStatus once the slot is $to',
    async ({ from, to, bookingStatus }) => {
      const doctor = await createDoctor(server);
      const slot = await createSlot(server, doctor, { status: from });

      await doctor.api.patch(`/slots/${slot.id}`).send({ status: to });

      expect((await bookSlot(await createPatient(server), slot)).status).toBe(bookingStatus);
    },
  );

  it('rejects the status booked', async () => {
    const doctor = await createAvailableDoctor(server);

    const response = await doctor.api.patch(`/slots/${doctor.slot.id}`).send({ status: 'booked' });

    expect(response.body.field_errors).toHaveProperty('status');
  });
});

it.each(['patch', 'delete'])('refuses to %s a booked slot', async (method) => {
  const { doctor } = await createBooking(server);

  const response = await doctor.api[method](`/slots/${doctor.slot.id}`).send({ status: 'free' });

  expect(response.body.code).toBe('slot_booked');
});

describe('DELETE /slots/:id', () => {
  it('keeps a cancelled appointment and its times', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await cancelAppointment(doctor, appointment);

    await doctor.api.delete(`/slots/${doctor.slot.id}`);

    const response = await patient.api.get(`/appointments/${appointment.id}`);
    expect(response.body).toMatchObject({ slot_id: null, starts_at: '2027-02-03T14:00:00.000Z' });
  });

  it('is not reverted by the daily job', async () => {
    const { doctor, slots } = await createWeeklySchedule();

    await doctor.api.delete(`/slots/${slots[2].id}`);
    server.clock.advanceTime({ days: 1 });
    await extendRecurrenceRules(server.createContext());

    expect(await listSlotStatuses(doctor)).toEqual(['blocked', 'free', 'free']);
  });
});

it('keeps only the booked and individually blocked slots of a deleted rule', async () => {
  const { doctor, rule } = await createWeeklySchedule();

  await doctor.api.delete(`/recurrence-rules/${rule.id}`);

  expect(await listSlotStatuses(doctor)).toEqual(['booked', 'blocked']);
  expect((await doctor.api.get('/recurrence-rules')).body.items).toEqual([]);
});

it("moves only the free rule slots to the clinic's new time zone", async () => {
  const { doctor } = await createWeeklySchedule();
  const { specialty, clinic_name, address } = doctor;

  await doctor.api
    .put('/me/doctor-profile')
    .send({ specialty, clinic_name, address, ...BOSTON, time_zone: 'America/Chicago' });

  expect(await listOwnSlots(doctor)).toMatchObject([
    { starts_at: '2027-02-01T14:00:00.000Z', status: 'booked' },
    { starts_at: '2027-02-01T15:00:00.000Z', status: 'free' },
    { starts_at: '2027-02-08T14:00:00.000Z', status: 'blocked' },
    { starts_at: '2027-02-08T15:00:00.000Z', status: 'free' },
    { starts_at: '2027-02-15T15:00:00.000Z', status: 'free' },
    { starts_at: '2027-02-22T15:00:00.000Z', status: 'free' },
    { starts_at: '2027-03-01T15:00:00.000Z', status: 'free' },
  ]);
});
