import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { createSession } from '../../src/modules/auth/sessions.js';
import { doctorProfiles } from '../../src/modules/doctors/tables.js';
import { users } from '../../src/modules/users/tables.js';
import { createIndexKeys } from '../../src/utils/search-keys.js';
import type { TestServer } from '../support/test-server.js';

export const BOSTON = { lat: 42.36, lng: -71.06 };

const KM_PER_LATITUDE_DEGREE = 111.195;

export function getPositionNorthOfBoston(distanceKm: number) {
  return { lat: BOSTON.lat + distanceKm / KM_PER_LATITUDE_DEGREE, lng: BOSTON.lng };
}

/** Returns the user's row, a session token, and `api`, a client that sends the token. */
export async function createUser(server: TestServer, overrides = {}) {
  const now = server.clock.getCurrentTime();
  const [user] = await server.db
    .insert(users)
    .values({ email: `${randomUUID()}@example.com`, created_at: now, ...overrides })
    .returning();
  const token = await createSession(server.db, user.id, now);
  return { ...user, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}

export function createPatient(server: TestServer, overrides = {}) {
  const profile = { role: 'patient', name: 'Maria Alvarez', birth_year: 1958, sex: 'female' };
  return createUser(server, { ...profile, ...overrides });
}

/** Creates a verified cardiologist in Boston. Overrides other than `name` are profile columns. */
export async function createDoctor(
  server: TestServer,
  { name = 'Dr. Amara Okafor', ...overrides } = {},
) {
  const user = await createUser(server, { role: 'doctor', name });
  const [profile] = await server.db
    .insert(doctorProfiles)
    .values({
      user_id: user.id,
      specialty: 'cardiology',
      clinic_name: 'Harbor Heart Clinic',
      address: '24 Beacon Street, Boston',
      ...BOSTON,
      time_zone: 'America/New_York',
      fee: 120,
      currency: 'USD',
      bio: '',
      verified: true,
      search_keys: createIndexKeys(name),
      ...overrides,
    })
    .returning();
  return { ...profile, ...user };
}
