import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  buildReading,
  buildSeries,
  createDevice,
  createReading,
  createReadings,
  GLUCOMETER,
  listReadings,
  uploadReadings,
} from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function createPatientWithDevice(overrides = {}) {
  const patient = await createPatient(server);
  const device = await createDevice(server, patient, overrides);
  return { patient, device, deviceSource: { source: 'device', device_id: device.id } };
}

async function listDevices(user) {
  const response = await user.api.get('/devices').expect(200);
  return response.body.items;
}

describe('pairing', () => {
  it('saves a device with its user number', async () => {
    const patient = await createPatient(server);
    const id = randomUUID();
    const input = { ...GLUCOMETER, kind: 'bp_monitor', user_number: 2 };

    await patient.api.put(`/devices/${id}`).send(input);

    expect(await listDevices(patient)).toEqual([
      { id, ...input, last_sync_at: null, last_record_index: null, recent_reading_ids: [] },
    ]);
  });

  it('updates the given fields and keeps the omitted ones', async () => {
    const { patient, device } = await createPatientWithDevice({ user_number: 2 });
    const syncState = { last_sync_at: '2027-02-01T11:00:00.000Z', last_record_index: 41 };

    await patient.api.put(`/devices/${device.id}`).send({ ...GLUCOMETER, ...syncState });

    expect(await listDevices(patient)).toMatchObject([{ ...syncState, user_number: 2 }]);
  });

  it.each([
    { maker: 'omron' },
    { model: '' },
    { user_number: 256 },
    { last_record_index: 2 ** 31 },
  ])('returns 422 for %o', async (overrides) => {
    const patient = await createPatient(server);
    const input = { ...GLUCOMETER, ...overrides };

    const response = await patient.api.put(`/devices/${randomUUID()}`).send(input);

    expect(response.status).toBe(422);
  });

  it("neither reveals nor changes another user's device with the same id", async () => {
    const { patient, device, deviceSource } = await createPatientWithDevice({ user_number: 2 });
    await createReading(server, patient, deviceSource);
    const otherUser = await createPatient(server);
    const input = { ...GLUCOMETER, model: 'Renamed' };

    const response = await otherUser.api.put(`/devices/${device.id}`).send(input);
    await otherUser.api.delete(`/devices/${device.id}`);

    expect(response.body).toMatchObject({ user_number: null, recent_reading_ids: [] });
    expect(await listDevices(patient)).toMatchObject([{ model: 'FORA 6 Connect' }]);
    expect(await listReadings(patient)).toMatchObject([{ device_name: 'FORA 6 Connect' }]);
  });
});

describe('unpairing', () => {
  it('keeps the readings and their device name', async () => {
    const { patient, device, deviceSource } = await createPatientWithDevice();
    await createReading(server, patient, deviceSource);

    await patient.api.delete(`/devices/${device.id}`);

    expect(await listDevices(patient)).toEqual([]);
    expect(await listReadings(patient)).toMatchObject([{ device_name: 'FORA 6 Connect' }]);
  });

  it('succeeds when replayed', async () => {
    const { patient, device } = await createPatientWithDevice();
    await patient.api.delete(`/devices/${device.id}`);

    const response = await patient.api.delete(`/devices/${device.id}`);

    expect(response.status).toBe(204);
  });

  it('still accepts readings that another phone had queued', async () => {
    const { patient, device, deviceSource } = await createPatientWithDevice();
    await patient.api.delete(`/devices/${device.id}`);

    const results = await uploadReadings(patient, [buildReading(server, deviceSource)]);

    expect(results).toMatchObject([{ status: 'created' }]);
  });
});

describe('syncing', () => {
  it('adds four of five records when one is already imported', async () => {
    const { patient, deviceSource } = await createPatientWithDevice();
    const records = buildSeries(server, { count: 5, ...deviceSource });
    await uploadReadings(patient, [records[2]]);

    const results = await uploadReadings(patient, records);

    expect(results.filter((result) => result.status === 'created')).toHaveLength(4);
    expect(await listReadings(patient)).toMatchObject(Array(5).fill({ source: 'device' }));
  });

  it.each([
    [{}, 'duplicate'],
    [{ glucose_mgdl: 111 }, 'created'],
    [{ measured_at: '2027-02-01T11:59:00Z' }, 'created'],
  ])('reports a stored record with a new id and %o as %s', async (changes, status) => {
    const { patient, deviceSource } = await createPatientWithDevice();
    const record = await createReading(server, patient, deviceSource);

    const results = await uploadReadings(patient, [{ ...record, id: randomUUID(), ...changes }]);

    expect(results).toMatchObject([{ status }]);
  });

  it('does not restore a deleted record on a full sync', async () => {
    const { patient, deviceSource } = await createPatientWithDevice();
    const records = buildSeries(server, { count: 5, ...deviceSource });
    await uploadReadings(patient, records);
    await patient.api.delete(`/readings/${records[0].id}`);

    const results = await uploadReadings(patient, records);

    expect(results).toMatchObject(Array(5).fill({ status: 'duplicate' }));
    expect(await listReadings(patient)).toHaveLength(4);
  });

  it('returns the ids of a full meter, deleted ones included, on pairing again', async () => {
    const { patient, device, deviceSource } = await createPatientWithDevice();
    const records = buildSeries(server, { count: 1000, ...deviceSource });
    await createReadings(server, patient, records);
    await patient.api.delete(`/readings/${records[0].id}`);
    await patient.api.delete(`/devices/${device.id}`);

    const response = await patient.api.put(`/devices/${device.id}`).send(GLUCOMETER);

    const expectedIds = records.map((record) => record.id).toSorted();
    expect(response.body.recent_reading_ids.toSorted()).toEqual(expectedIds);
    expect(await listDevices(patient)).toHaveLength(1);
  });

  it('returns the id of a reading that was deleted before its upload', async () => {
    const { patient, device } = await createPatientWithDevice();
    const readingId = randomUUID();

    await patient.api.delete(`/readings/${readingId}`).query({ device_id: device.id });

    expect(await listDevices(patient)).toMatchObject([{ recent_reading_ids: [readingId] }]);
  });

  it('limits the ids to the last 2,000 uploaded, whatever their dates', async () => {
    const { patient, deviceSource } = await createPatientWithDevice();
    await createReadings(server, patient, buildSeries(server, { count: 2000, ...deviceSource }));
    server.clock.advanceTime({ hours: 1 });
    const measured_at = '2010-01-01T00:00:00Z';
    const lastUpload = await createReading(server, patient, { ...deviceSource, measured_at });

    const [device] = await listDevices(patient);

    expect(device.recent_reading_ids).toHaveLength(2000);
    expect(device.recent_reading_ids[0]).toBe(lastUpload.id);
  });
});
