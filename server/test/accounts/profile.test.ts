import { describe, expect, it } from 'vitest';
import { createDoctor, createPatient, createUser } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

describe('PATCH /me', () => {
  it('saves a patient profile', async () => {
    const user = await createUser(server);
    const profile = { role: 'patient', name: 'Maria', birth_year: 1958, conditions: ['Asthma'] };

    await user.api.patch('/me').send(profile);

    expect((await user.api.get('/me')).body).toMatchObject(profile);
  });

  it('keeps the fields that the request omits', async () => {
    const patient = await createPatient(server);

    const response = await patient.api.patch('/me').send({});

    expect(response.body).toMatchObject({ name: 'Maria Alvarez', birth_year: 1958 });
  });

  it('refuses to change the role', async () => {
    const patient = await createPatient(server);

    const response = await patient.api.patch('/me').send({ role: 'doctor' });

    expect(response.body.code).toBe('role_already_set');
  });

  it('requires a name with the role', async () => {
    const user = await createUser(server);

    const response = await user.api.patch('/me').send({ role: 'patient' });

    expect(response.body.field_errors).toEqual({ name: 'Enter your name' });
  });

  it.each([
    { birth_year: 1899, status: 422 },
    { birth_year: 1900, status: 200 },
    { birth_year: 2027, status: 200 },
    { birth_year: 2028, status: 422 },
  ])('returns $status for birth_year $birth_year', async ({ birth_year, status }) => {
    const patient = await createPatient(server);

    const response = await patient.api.patch('/me').send({ birth_year });

    expect(response.status).toBe(status);
  });

  it.each([
    { name: 'Dr. Amara Okafor', verified: true },
    { name: 'Dr. Someone Else', verified: false },
  ])('leaves verified $verified when a doctor saves the name $name', async ({ name, verified }) => {
    const doctor = await createDoctor(server);

    const response = await doctor.api.patch('/me').send({ name });

    expect(response.body.doctor_profile.verified).toBe(verified);
  });
});
