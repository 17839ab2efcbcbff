import { grants } from '../../src/modules/sharing/tables.js';
import type { TestServer } from '../support/test-server.js';
import { createPatient } from './users.js';

/** By default, the scope is `both` and the role follows from the grantee's account. */
export async function createGrant(server: TestServer, owner, grantee, overrides = {}) {
  const [grant] = await server.db
    .insert(grants)
    .values({
      owner_id: owner.id,
      grantee_id: grantee.id,
      grantee_role: grantee.role === 'doctor' ? 'doctor' : 'relative',
      scope: 'both',
      created_at: server.clock.getCurrentTime(),
      ...overrides,
    })
    .returning();
  return grant;
}

export function createRelative(server: TestServer) {
  return createPatient(server, { name: 'Elena Ortiz', birth_year: 1986 });
}

export async function createPatientWithRelative(server: TestServer, grantOverrides = {}) {
  const patient = await createPatient(server, { conditions: ['Hypertension'] });
  const relative = await createRelative(server);
  return { patient, relative, grant: await createGrant(server, patient, relative, grantOverrides) };
}

export function postInvite(patient, overrides = {}) {
  return patient.api
    .post('/invites')
    .send({ grantee_role: 'relative', scope: 'both', ...overrides });
}

export async function createInvite(patient, overrides = {}) {
  return (await postInvite(patient, overrides).expect(201)).body;
}

export function acceptInvite(user, { code }) {
  return user.api.post('/invites/accept').send({ code });
}

export function revokeGrant(user, grant) {
  return user.api.delete(`/grants/${grant.id}`);
}

export async function listGrants(user, direction = 'outgoing') {
  return (await user.api.get('/grants').query({ direction }).expect(200)).body.items;
}
