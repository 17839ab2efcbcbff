import { describe, expect, it } from 'vitest';
import { extendRecurrenceRules } from '../../src/modules/slots/recurrence-rules.js';
import { createSlot } from '../factories/scheduling.js';
import { createDoctor } from '../factories/users.js';
import { postRule } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function listFreeStartTimes(doctor) {
  const response = await doctor.api.get(`/doctors/${doctor.id}/slots`);
  return response.body.items.map((slot) => slot.starts_at);
}

describe('POST /recurrence-rules', () => {
  it("creates the slots in the clinic's time zone", async () => {
    const doctor = await createDoctor(server);

    await postRule(doctor);

    expect(await listFreeStartTimes(doctor)).toEqual([
      '2027-02-01T14:00:00.000Z',
      '2027-02-08T14:00:00.000Z',
    ]);
  });

  it('skips an occurrence that overlaps a one-off slot', async () => {
    const doctor = await createDoctor(server);
    await createSlot(server, doctor, { starts_at: '2027-02-01T14:15Z' });

    await postRule(doctor);

    expect(await listFreeStartTimes(doctor)).toEqual([
      '2027-02-01T14:15:00.000Z',
      '2027-02-08T14:00:00.000Z',
    ]);
  });

  it('rejects a rule that overlaps another', async () => {
    const doctor = await createDoctor(server);
    await postRule(doctor);

    const response = await postRule(doctor, { start_time: '09:15', end_time: '10:00' });

    expect(response.body.code).toBe('recurrence_rule_overlap');
  });

  it('rejects hours shorter than one slot', async () => {
    const doctor = await createDoctor(server);

    const response = await postRule(doctor, { end_time: '09:29' });

    expect(response.body.field_errors).toHaveProperty('end_time');
  });
});

describe('extendRecurrenceRules', () => {
  it('fills the booking window as time passes', async () => {
    const doctor = await createDoctor(server);
    await postRule(doctor);
    server.clock.setTime('2027-04-01T12:00Z');

    await extendRecurrenceRules(server.createContext());

    expect(await listFreeStartTimes(doctor)).toEqual([
      '2027-04-05T13:00:00.000Z',
      '2027-04-12T13:00:00.000Z',
    ]);
  });
});
