import { once } from 'node:events';
import { get } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { buildReading, buildSeries, createReadings } from '../factories/readings.js';
import { createPatient } from '../factories/users.js';
import { findDisallowedLogLines } from '../support/log-allowlist.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const REQUEST_FIELDS = { method: 'GET', path: '/doctors', status: 200, durationMs: 3 };

it.each([
  ['message', {}, 'Mail sent to maria@example.com'],
  ['field', { ...REQUEST_FIELDS, glucose_mgdl: 52 }, 'Request completed'],
  ['query string', { ...REQUEST_FIELDS, path: '/doctors?lat=42.36' }, 'Request completed'],
  ['unserialized error', { err: new Error('Code 123456 is wrong') }, 'Request failed'],
])('detects a log line with an unexpected %s', (_description, fields, message) => {
  const logLines = [];

  createLogger('info', { write: (line) => logLines.push(line) }).info(fields, message);

  expect(findDisallowedLogLines(logLines)).toHaveLength(1);
});

it('logs the code of a database error without the failing row', async () => {
  const patient = await createPatient(server);
  await server.db.execute('alter table readings add constraint reject_rows check (false)');
  onTestFinished(() => server.db.execute('alter table readings drop constraint reject_rows'));
  const readings = [buildReading(server, { note: 'Dizzy\n    at breakfast:7:30' })];

  await patient.api.post('/readings/batch').send({ readings }).expect(500);

  expect(server.logLines.join('')).toContain('"code":"23514"');
  expect(server.logLines.join('')).not.toMatch(/Dizzy|breakfast/);
});

it('logs no failure when the client aborts an export', async () => {
  const patient = await createPatient(server);
  const series = buildSeries(server, { count: 3000, note: '糖'.repeat(1000) });
  await createReadings(server, patient, series);
  const headers = { Authorization: `Bearer ${patient.token}` };
  const [response] = await once(get(`${server.url}/readings/export`, { headers }), 'response');

  response.destroy();
  await once(server.db.$client, 'release');
  await server.api.get('/healthz').expect(200);

  expect(server.logLines.join('')).not.toContain('Request failed');
});
