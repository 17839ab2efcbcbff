import { once } from 'node:events';
import http from 'node:http';
import { setTimeout } from 'node:timers/promises';
import { range } from 'es-toolkit';
import { describe, expect, it, onTestFinished } from 'vitest';
import { lockUser } from '../../src/modules/users/lock.js';
import { importCsv } from '../factories/imports.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const CSV = 'Date,Glucose (mg/dL)\n2020-01-01T08:00:00Z,100';
const IMPORT_PATH = '/imports?time_zone=UTC';
const SETTLE_TIME_MS = 500;

/** Starts a chunked upload, which counts as large, and leaves its body unfinished. */
async function startLargeUpload() {
  const { token } = await createPatient(server);
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'text/csv' };
  const request = http.request(server.url + IMPORT_PATH, { method: 'POST', headers });
  const statusPromise = once(request, 'response').then(
    ([response]) => response.resume().statusCode,
    () => 'aborted',
  );
  onTestFinished(() => request.destroy());
  request.write(CSV);
  await setTimeout(SETTLE_TIME_MS);
  return { request, statusPromise };
}

describe('POST /imports during two large uploads', () => {
  it('imports a small file immediately', async () => {
    await Promise.all([startLargeUpload(), startLargeUpload()]);
    const patient = await createPatient(server);

    const response = await patient.api.post(IMPORT_PATH).type('text/csv').send(CSV);

    expect(response.body.created_count).toBe(1);
  });

  it.each([
    ['finishes', (request) => request.end()],
    ['is aborted', (request) => request.destroy()],
  ])('delays a third large file until one upload %s', async (_event, stopUpload) => {
    const [firstUpload] = await Promise.all([startLargeUpload(), startLargeUpload()]);
    const { request, statusPromise } = await startLargeUpload();

    request.end();
    const earlyStatus = await Promise.race([statusPromise, setTimeout(SETTLE_TIME_MS, 'pending')]);
    stopUpload(firstUpload.request);

    expect(earlyStatus).toBe('pending');
    expect(await statusPromise).toBe(200);
  });

  it('disconnects stalled uploads and imports a third large file', async () => {
    const stalledUploads = await Promise.all([startLargeUpload(), startLargeUpload()]);
    const thirdUpload = await startLargeUpload();

    thirdUpload.request.end();

    const statusPromises = [...stalledUploads, thirdUpload].map((upload) => upload.statusPromise);
    expect(await Promise.all(statusPromises)).toEqual(['aborted', 'aborted', 200]);
  });
});

it('leaves database connections for other requests while 10 small imports wait for a lock', async () => {
  const patient = await createPatient(server);
  let importResponses;

  const response = await server.db.transaction(async (tx) => {
    await lockUser(tx, patient.id);
    importResponses = Promise.all(range(10).map(() => importCsv(patient, CSV)));
    await setTimeout(SETTLE_TIME_MS);
    return server.api.get('/healthz');
  });
  await importResponses;

  expect(response.status).toBe(200);
});
