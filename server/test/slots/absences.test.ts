import { describe, expect, it } from 'vitest';
import { extendRecurrenceRules } from '../../src/modules/slots/recurrence-rules.js';
import { createAvailableDoctor, createBooking, createSlot } from '../factories/scheduling.js';
import { createDoctor } from '../factories/users.js';
import { cancelAppointment, listSlotStatuses, postAbsence, postRule } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

describe('POST /absences', () => {
  it.each([
    { starts_at: '2027-02-02T23:30-05:00', status: 'free' },
    { starts_at: '2027-02-03T00:00-05:00', status: 'blocked' },
    { starts_at: '2027-02-04T23:30-05:00', status: 'blocked' },
    { starts_at: '2027-02-05T00:00-05:00', status: 'free' },
  ])('leaves a slot at $starts_at $status for 3 to 4 February', async ({ starts_at, status }) => {
    const doctor = await createAvailableDoctor(server, { starts_at });

    await postAbsence(doctor, '2027-02-03', '2027-02-04');

    expect(await listSlotStatuses(doctor)).toEqual([status]);
  });

  it("does not block another doctor's slots", async () => {
    const otherDoctor = await createAvailableDoctor(server);

    await postAbsence(await createDoctor(server), '2027-02-03').expect(201);

    expect(await listSlotStatuses(otherDoctor)).toEqual(['free']);
  });

  it.each([
    { date: '2027-02-03', bookedCount: 1 },
    { date: '2027-02-04', bookedCount: 0 },
  ])('keeps an appointment and counts $bookedCount on $date', async ({ date, bookedCount }) => {
    const { doctor } = await createBooking(server);

    const response = await postAbsence(doctor, date);

    expect(response.body.booked_count).toBe(bookedCount);
    expect(await listSlotStatuses(doctor)).toEqual(['booked']);
  });

  it.each([
    { start: '2027-02-04', end: '2027-02-03', status: 422 },
    { start: '2027-01-30', end: '2027-01-31', status: 422 },
    { start: '2027-01-30', end: '2027-02-01', status: 201 },
  ])('returns $status for $start to $end', async ({ start, end, status }) => {
    const response = await postAbsence(await createDoctor(server), start, end);

    expect(response.status).toBe(status);
  });

  it('rejects an overlap with another absence', async () => {
    const doctor = await createDoctor(server);
    await postAbsence(doctor, '2027-02-03', '2027-02-05');

    const response = await postAbsence(doctor, '2027-02-05', '2027-02-08');

    expect(response.body.code).toBe('absence_overlap');
  });
});

describe('an existing absence', () => {
  it('blocks the slots that the daily job generates', async () => {
    const doctor = await createDoctor(server);
    await postRule(doctor);
    await postAbsence(doctor, '2027-03-08');
    server.clock.setTime('2027-02-16T12:00Z');

    await extendRecurrenceRules(server.createContext());

    expect(await listSlotStatuses(doctor)).toEqual(['free', 'free', 'blocked', 'free']);
  });

  it('blocks a new one-off slot', async () => {
    const doctor = await createDoctor(server);
    await postAbsence(doctor, '2027-02-03');

    const response = await doctor.api
      .post('/slots')
      .send({ starts_at: '2027-02-03T14:00:00Z', ends_at: '2027-02-03T14:30:00Z' });

    expect(response.body.status).toBe('blocked');
  });

  it('blocks the slot of a cancelled appointment', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    await postAbsence(doctor, '2027-02-03');

    await cancelAppointment(patient, appointment);

    expect(await listSlotStatuses(doctor)).toEqual(['blocked']);
  });

  it.each([
    { now: '2027-02-03T23:59-05:00', itemCount: 1 },
    { now: '2027-02-04T00:00-05:00', itemCount: 0 },
  ])(
    'is listed $itemCount times at $now when it ends on 3 February',
    async ({ now, itemCount }) => {
      const doctor = await createDoctor(server);
      await postAbsence(doctor, '2027-02-03');
      server.clock.setTime(now);

      const response = await doctor.api.get('/absences');

      expect(response.body.items).toHaveLength(itemCount);
    },
  );
});

describe('DELETE /absences/:id', () => {
  it('frees only the slots that the absence blocked', async () => {
    const { doctor, appointment } = await createBooking(server);
    await createSlot(server, doctor, { starts_at: '2027-02-03T15:00Z', status: 'blocked' });
    await createSlot(server, doctor, { starts_at: '2027-02-03T16:00Z' });
    const { body: absence } = await postAbsence(doctor, '2027-02-03');
    await cancelAppointment(doctor, appointment);

    await doctor.api.delete(`/absences/${absence.id}`);

    expect(await listSlotStatuses(doctor)).toEqual(['blocked', 'blocked', 'free']);
  });
});
