import { describe, expect, it } from 'vitest';
import { createBooking } from '../factories/scheduling.js';
import { createPatient } from '../factories/users.js';
import {
  bookSlot,
  cancelAppointment,
  listNotifications,
  listSlotStatuses,
} from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

describe('GET /appointments/:id', () => {
  it('returns the cancellation deadline and the clinic', async () => {
    const { patient, appointment } = await createBooking(server);

    const response = await patient.api.get(`/appointments/${appointment.id}`);

    expect(response.body).toMatchObject({
      cancellable_until: '2027-02-03T12:00:00.000Z',
      doctor: { clinic_name: 'Harbor Heart Clinic', lat: 42.36 },
    });
  });

  it("shows the doctor only the patient's name, birth year and sex", async () => {
    const { doctor, patient, appointment } = await createBooking(server);

    const response = await doctor.api.get(`/appointments/${appointment.id}`);

    expect(response.body.patient).toEqual({
      id: patient.id,
      name: 'Maria Alvarez',
      birth_year: 1958,
      sex: 'female',
    });
  });
});

describe('cancellation by the patient', () => {
  it.each([
    { now: '2027-02-03T12:00:00.000Z', expected: { status: 'cancelled_patient' } },
    { now: '2027-02-03T12:00:00.001Z', expected: { code: 'cancellation_expired' } },
  ])('returns $expected at $now for a start at 14:00', async ({ now, expected }) => {
    const { patient, appointment } = await createBooking(server);
    server.clock.setTime(now);

    const response = await patient.api.post(`/appointments/${appointment.id}/cancel`);

    expect(response.body).toMatchObject(expected);
  });

  it('lets another patient book the slot and keeps the cancelled appointment', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await cancelAppointment(patient, appointment);

    await bookSlot(await createPatient(server), doctor.slot).expect(201);

    const response = await patient.api.get('/appointments?period=past');
    expect(response.body.items).toMatchObject([{ status: 'cancelled_patient' }]);
    expect(await listSlotStatuses(doctor)).toEqual(['booked']);
  });

  it("does not free the next patient's slot when it is repeated", async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await cancelAppointment(patient, appointment);
    await bookSlot(await createPatient(server), doctor.slot);

    await cancelAppointment(patient, appointment).expect(200);

    expect(await listSlotStatuses(doctor)).toEqual(['booked']);
  });

  it('notifies the doctor', async () => {
    const { doctor, patient, appointment } = await createBooking(server);

    await cancelAppointment(patient, appointment);

    expect(await listNotifications(doctor)).toMatchObject([
      { type: 'appointment_cancelled', appointment: { patient_name: 'Maria Alvarez' } },
    ]);
  });
});

describe('cancellation by the doctor', () => {
  it.each([{}, { cancel_reason: ' ' }])('rejects the body %o', async (body) => {
    const { doctor, appointment } = await createBooking(server);

    const response = await doctor.api.post(`/appointments/${appointment.id}/cancel`).send(body);

    expect(response.body.field_errors).toHaveProperty('cancel_reason');
  });

  it("blocks the slot, also after the patient's deadline", async () => {
    const { doctor, appointment } = await createBooking(server);
    server.clock.setTime('2027-02-03T13:30Z');

    await cancelAppointment(doctor, appointment);

    expect(await listSlotStatuses(doctor)).toEqual(['blocked']);
  });

  it('notifies the patient with the reason', async () => {
    const { doctor, patient, appointment } = await createBooking(server);

    await cancelAppointment(doctor, appointment);

    expect(await listNotifications(patient)).toMatchObject([
      {
        type: 'appointment_cancelled',
        starts_at: '2027-02-03T14:00:00.000Z',
        appointment: {
          id: appointment.id,
          status: 'cancelled_doctor',
          doctor_name: 'Dr. Amara Okafor',
          cancel_reason: 'I am ill',
        },
      },
    ]);
  });

  it('rejects a completed appointment', async () => {
    const { doctor, appointment } = await createBooking(server);
    server.clock.setTime(appointment.starts_at);
    await doctor.api.post(`/appointments/${appointment.id}/complete`);

    const response = await cancelAppointment(doctor, appointment);

    expect(response.body.code).toBe('appointment_not_booked');
  });
});

describe.each([
  { action: 'complete', status: 'completed' },
  { action: 'no-show', status: 'no_show' },
])('marking an appointment as $status', ({ action, status }) => {
  it.each([
    { now: '2027-02-03T13:59:59.999Z', expected: { code: 'appointment_not_started' } },
    { now: '2027-02-03T14:00:00.000Z', expected: { status } },
  ])('returns $expected at $now for a start at 14:00', async ({ now, expected }) => {
    const { doctor, appointment } = await createBooking(server);
    server.clock.setTime(now);

    const response = await doctor.api.post(`/appointments/${appointment.id}/${action}`);

    expect(response.body).toMatchObject(expected);
  });

  it('rejects a cancelled appointment', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await cancelAppointment(patient, appointment);
    server.clock.setTime(appointment.starts_at);

    const response = await doctor.api.post(`/appointments/${appointment.id}/${action}`);

    expect(response.body.code).toBe('appointment_not_booked');
  });

  it('returns 403 for the patient', async () => {
    const { patient, appointment } = await createBooking(server);

    const response = await patient.api.post(`/appointments/${appointment.id}/${action}`);

    expect(response.status).toBe(403);
  });
});

describe('GET /appointments?period=awaiting_confirmation', () => {
  it.each([
    { now: '2027-02-03T14:29:59.999Z', itemCount: 0 },
    { now: '2027-02-03T14:30:00.000Z', itemCount: 1 },
  ])('lists $itemCount at $now for an end at 14:30', async ({ now, itemCount }) => {
    const { doctor } = await createBooking(server);
    server.clock.setTime(now);

    const response = await doctor.api.get('/appointments?period=awaiting_confirmation');

    expect(response.body.items).toHaveLength(itemCount);
  });
});
