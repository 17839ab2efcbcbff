import { describe, expect, it } from 'vitest';
import { createDoctor, createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function postSlot(user, startTime, endTime, date = '2027-02-03') {
  return user.api
    .post('/slots')
    .send({ starts_at: `${date}T${startTime}:00Z`, ends_at: `${date}T${endTime}:00Z` });
}

describe('POST /slots', () => {
  it.each([
    { endTime: '09:30', status: 422 },
    { endTime: '10:14', status: 422 },
    { endTime: '10:15', status: 201 },
    { endTime: '11:00', status: 201 },
    { endTime: '11:01', status: 422 },
  ])('returns $status for 10:00 to $endTime', async ({ endTime, status }) => {
    const doctor = await createDoctor(server);

    const response = await postSlot(doctor, '10:00', endTime);

    expect(response.status).toBe(status);
  });

  it('rejects a slot that overlaps another', async () => {
    const doctor = await createDoctor(server);
    await postSlot(doctor, '10:00', '10:30');

    const response = await postSlot(doctor, '10:15', '10:45');

    expect(response.body.code).toBe('slot_overlap');
  });

  it('accepts a slot adjacent to another', async () => {
    const doctor = await createDoctor(server);
    await postSlot(doctor, '10:00', '10:30');

    const response = await postSlot(doctor, '10:30', '11:00');

    expect(response.status).toBe(201);
  });

  it('rejects a slot in the past', async () => {
    const doctor = await createDoctor(server);

    const response = await postSlot(doctor, '10:00', '10:30', '2027-02-01');

    expect(response.body.code).toBe('slot_in_past');
  });

  it('returns 403 for a patient', async () => {
    const patient = await createPatient(server);

    const response = await postSlot(patient, '10:00', '10:30');

    expect(response.status).toBe(403);
  });
});
