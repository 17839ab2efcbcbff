import { describe, expect, it } from 'vitest';
import { BOSTON, createDoctor, createPatient, createUser } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const PROFILE = {
  specialty: 'cardiology',
  clinic_name: 'Harbor Heart Clinic',
  address: '24 Beacon Street',
  ...BOSTON,
};

describe('PUT /me/doctor-profile', () => {
  const createNewDoctor = () => createUser(server, { role: 'doctor', name: 'Dr. New' });

  it('does not let doctors verify themselves', async () => {
    const doctor = await createNewDoctor();

    const response = await doctor.api
      .put('/me/doctor-profile')
      .send({ ...PROFILE, verified: true });

    expect(response.body.verified).toBe(false);
  });

  it('derives the time zone from the position', async () => {
    const doctor = await createNewDoctor();

    const response = await doctor.api.put('/me/doctor-profile').send(PROFILE);

    expect(response.body.time_zone).toBe('America/New_York');
  });

  it('prefers an explicit time zone', async () => {
    const doctor = await createNewDoctor();

    const response = await doctor.api
      .put('/me/doctor-profile')
      .send({ ...PROFILE, time_zone: 'America/Chicago' });

    expect(response.body.time_zone).toBe('America/Chicago');
  });

  it('corrects the letter case of a time zone', async () => {
    const doctor = await createNewDoctor();

    const response = await doctor.api
      .put('/me/doctor-profile')
      .send({ ...PROFILE, time_zone: 'america/chicago' });

    expect(response.body.time_zone).toBe('America/Chicago');
  });

  // Intl accepts the last name, and PostgreSQL does not.
  it.each(['Mars/Olympus', '+05:00', 'EST', 'US/Pacific-New'])(
    'rejects the time zone %s',
    async (time_zone) => {
      const doctor = await createNewDoctor();

      const response = await doctor.api.put('/me/doctor-profile').send({ ...PROFILE, time_zone });

      expect(response.body.field_errors).toHaveProperty('time_zone');
    },
  );

  it.each([
    { changes: { fee: 90 }, verified: true },
    { changes: { specialty: 'urology' }, verified: false },
  ])('leaves verified $verified after the change $changes', async ({ changes, verified }) => {
    const doctor = await createDoctor(server);

    const response = await doctor.api.put('/me/doctor-profile').send({ ...PROFILE, ...changes });

    expect(response.body.verified).toBe(verified);
  });

  it('returns 403 for a patient', async () => {
    const patient = await createPatient(server);

    const response = await patient.api.put('/me/doctor-profile').send(PROFILE);

    expect(response.status).toBe(403);
  });
});
