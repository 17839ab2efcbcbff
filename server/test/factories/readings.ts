import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns';
import { devices } from '../../src/modules/devices/tables.js';
import { insertReadings } from '../../src/modules/readings/insert.js';
import type { TestServer } from '../support/test-server.js';

export const GLUCOMETER = {
  maker: 'fora',
  kind: 'glucometer',
  model: 'FORA 6 Connect',
  ble_id: 'C0:26:DA:00:00:01',
  serial_number: '4183000001',
};

const DEFAULT_VALUES = {
  glucose: { glucose_mgdl: 110 },
  bp: { systolic: 120, diastolic: 78 },
};

/** Returns an element of an upload: by default a manual 110 mg/dL, measured now in UTC. */
export function buildReading(server: TestServer, { kind = 'glucose', ...overrides } = {}) {
  return {
    id: randomUUID(),
    kind,
    ...DEFAULT_VALUES[kind],
    measured_at: server.clock.getCurrentTime().toISOString(),
    utc_offset_minutes: 0,
    source: 'manual',
    ...overrides,
  };
}

/** Returns `count` readings, newest first. The first is `intervalMinutes` old. */
export function buildSeries(server: TestServer, { count, intervalMinutes = 60, ...overrides }) {
  const now = server.clock.getCurrentTime();
  return Array.from({ length: count }, (_, index) => {
    const measuredAt = subMinutes(now, (index + 1) * intervalMinutes);
    return buildReading(server, { measured_at: measuredAt.toISOString(), ...overrides });
  });
}

/** Stores one reading for each element of `overridesList`, without the side effects of an upload. */
export function createReadings(server: TestServer, owner, overridesList) {
  const readings = overridesList.map((overrides) => buildReading(server, overrides));
  const now = server.clock.getCurrentTime();
  return server.db.transaction((tx) => insertReadings(tx, owner.id, readings, now));
}

export async function createReading(server: TestServer, owner, overrides = {}) {
  const [reading] = await createReadings(server, owner, [overrides]);
  return reading;
}

export async function createDevice(server: TestServer, owner, overrides = {}) {
  const [device] = await server.db
    .insert(devices)
    .values({ id: randomUUID(), owner_id: owner.id, ...GLUCOMETER, ...overrides })
    .returning();
  return device;
}

export async function uploadReadings(user, readings) {
  const response = await user.api.post('/readings/batch').send({ readings }).expect(200);
  return response.body.results;
}

/** Returns the first page of the user's own readings. */
export async function listReadings(user) {
  const response = await user.api.get(`/patients/${user.id}/readings`).expect(200);
  return response.body.items;
}
