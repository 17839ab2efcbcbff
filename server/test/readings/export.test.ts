import { once } from 'node:events';
import { get } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { parse } from 'csv-parse/sync';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildSeries, createDevice, createReading, createReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const SETTLE_TIME_MS = 1000;

function parseCsv(text) {
  return parse(text, { bom: true, columns: true });
}

it('writes both kinds oldest first, with local times and units', async () => {
  const patient = await createPatient(server);
  const device = await createDevice(server, patient);
  await createReadings(server, patient, [
    { kind: 'bp', pulse: 70, measured_at: '2027-01-11T01:00:00Z', utc_offset_minutes: -210 },
    {
      meal_context: 'fasting',
      measured_at: '2027-01-10T06:30:00Z',
      utc_offset_minutes: 60,
      source: 'device',
      device_id: device.id,
    },
  ]);

  const response = await patient.api.get('/readings/export');

  expect(response.headers['content-type']).toBe('text/csv; charset=utf-8');
  expect(response.text.split('\r\n')).toEqual([
    '\uFEFFTime,Type,Glucose (mg/dL),Systolic (mmHg),Diastolic (mmHg),Pulse (bpm),Meal context,Flag,Source,Device,Note',
    '2027-01-10T07:30:00+01:00,glucose,110,,,,fasting,high,device,FORA 6 Connect,',
    '2027-01-10T21:30:00-03:30,bp,,120,78,70,,normal,manual,,',
    '',
  ]);
});

it("writes glucose in the user's units", async () => {
  const patient = await createPatient(server, { units: 'mmol' });
  await createReading(server, patient, { glucose_mgdl: 133.3184 });

  const response = await patient.api.get('/readings/export');

  expect(parseCsv(response.text)).toMatchObject([{ 'Glucose (mmol/L)': '7.4' }]);
});

it.each([
  ['Café, "Zoë"', '"Café, ""Zoë"""'],
  ['two\nlines', '"two\nlines"'],
  ['=1+1', "'=1+1"],
  ['-2 kg', "'-2 kg"],
])('escapes the note %j', async (note, expectedField) => {
  const patient = await createPatient(server);
  await createReading(server, patient, { note });

  const response = await patient.api.get('/readings/export');

  expect(response.text).toContain(`,${expectedField}\r\n`);
});

it("omits other users' readings", async () => {
  const patient = await createPatient(server);
  await createReading(server, await createPatient(server));

  const response = await patient.api.get('/readings/export');

  expect(response.headers['x-row-count']).toBe('0');
  expect(parseCsv(response.text)).toEqual([]);
});

it.each([0, 360])('writes all of 1,202 readings %d minutes apart', async (intervalMinutes) => {
  const patient = await createPatient(server);
  await createReadings(server, patient, buildSeries(server, { count: 1202, intervalMinutes }));

  const response = await patient.api.get('/readings/export');

  expect(response.headers['x-row-count']).toBe('1202');
  expect(parseCsv(response.text)).toHaveLength(1202);
});

describe('while a download is in progress', () => {
  function requestExport({ token }) {
    const headers = { Authorization: `Bearer ${token}` };
    const request = get(`${server.url}/readings/export`, { headers });
    onTestFinished(() => request.destroy());
    return once(request, 'response');
  }

  /** The file exceeds the socket buffers, so the server waits until the response is read. */
  async function startLargeDownload() {
    const patient = await createPatient(server);
    const series = buildSeries(server, { count: 6000, note: '糖'.repeat(1000) });
    const [newestReading] = await createReadings(server, patient, series);
    const [response] = await requestExport(patient);
    return { patient, newestReading, response };
  }

  function countActiveConnections() {
    return server.db.$client.totalCount - server.db.$client.idleCount;
  }

  it('keeps the snapshot from the start of the request', async () => {
    const { patient, newestReading, response } = await startLargeDownload();

    await patient.api.delete(`/readings/${newestReading.id}`).expect(204);

    expect(parseCsv(await readText(response))).toHaveLength(6000);
  });

  it('releases the database connection when the client disconnects', async () => {
    const { response } = await startLargeDownload();
    expect(countActiveConnections()).toBe(1);

    response.destroy();

    await expect.poll(countActiveConnections, { timeout: 10_000 }).toBe(0);
  });

  it('leaves database connections for other requests when 10 clients stop reading', async () => {
    const { patient } = await startLargeDownload();
    const downloads = Promise.allSettled(range(9).map(() => requestExport(patient)));
    await Promise.race([downloads, setTimeout(SETTLE_TIME_MS)]);

    const response = await server.api.get('/healthz');

    expect(response.status).toBe(200);
  });
});
