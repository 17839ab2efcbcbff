import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

it.each([
  { name: 'malformed JSON', body: '{"name":', status: 400, code: 'malformed_request' },
  { name: 'an array', body: '[]', status: 422, code: 'invalid_input' },
  { name: 'a wrong type', body: '{"birth_year":"1958"}', status: 422, code: 'invalid_input' },
  { name: 'a NUL character', body: '{"name":"a\\u0000b"}', status: 422, code: 'invalid_input' },
  { name: 'an unpaired surrogate', body: '{"name":"\\ud800"}', status: 422, code: 'invalid_input' },
  {
    name: 'an oversized body',
    body: `{"name":"${'a'.repeat(3_000_000)}"}`,
    status: 413,
    code: 'payload_too_large',
  },
])('returns $status for $name', async ({ body, status, code }) => {
  const patient = await createPatient(server);

  const response = await patient.api.patch('/me').type('json').send(body);

  expect(response).toMatchObject({ status, body: { code } });
});

it.each([
  { path: '/doctors/not-a-uuid', status: 422 },
  { path: '/doctors/%E0%A4%A', status: 400 },
  { path: `/doctors/${randomUUID()}`, status: 404 },
  { path: '/doctors?q=%00', status: 422 },
  { path: '/doctors?q=a&q=b', status: 422 },
  { path: '/doctors?lat=&lng=', status: 422 },
  { path: '/doctors?lat=91&lng=0', status: 422 },
  { path: '/doctors?lat=42', status: 422 },
  { path: '/doctors?radius_km=5', status: 422 },
  { path: '/doctors?date=2027-02-30', status: 422 },
  { path: '/doctors?date=0000-01-01', status: 422 },
  { path: '/doctors?cursor=abc', status: 422 },
  { path: '/unknown', status: 404 },
])('returns $status for GET $path', async ({ path, status }) => {
  const patient = await createPatient(server);

  const response = await patient.api.get(path);

  expect(response.status).toBe(status);
});

it('names the invalid field with a message for the user', async () => {
  const patient = await createPatient(server);

  const response = await patient.api.patch('/me').send({ name: 'a'.repeat(101) });

  expect(response.body.field_errors).toEqual({ name: 'Use at most 100 characters' });
});

it.each(['', 'Bearer', 'Bearer unknown'])(
  'returns 401 for the Authorization header "%s"',
  async (header) => {
    const response = await server.api.get('/me').set('Authorization', header);

    expect(response.status).toBe(401);
  },
);
