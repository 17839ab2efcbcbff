import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { createAvailableDoctor, createBooking } from '../factories/scheduling.js';
import { createPatient } from '../factories/users.js';
import { runInLockOrder } from '../support/database.js';
import { expediteBookingNotifications, waitForJobs } from '../support/jobs.js';
import { bookSlot, listNotifications } from '../support/requests.js';
import { startServerProcess } from '../support/server-process.js';
import { setUpServer } from '../support/set-up-server.js';
import { generateDatabaseName } from '../support/template-database.js';

const server = await setUpServer();

beforeEach(() => server.clock.resetTime());

function startTwoInstances() {
  return Promise.all([startServerProcess(server), startServerProcess(server)]);
}

it('books a slot once when two instances compete for it', async () => {
  const [first, second] = await startTwoInstances();
  const { slot } = await createAvailableDoctor(server);
  const firstPatient = first.connectUser(await createPatient(server));
  const secondPatient = second.connectUser(await createPatient(server));

  const responses = await runInLockOrder(server, (tx) => tx.execute('lock table slots'), [
    () => bookSlot(firstPatient, slot),
    () => bookSlot(secondPatient, slot),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
});

it('notifies once when two instances run jobs', async () => {
  await startTwoInstances();
  const { doctor } = await createBooking(server);

  await expediteBookingNotifications(server);
  await waitForJobs(server, 'notify_booking');

  expect(await listNotifications(doctor)).toMatchObject([{ type: 'appointment_booked' }]);
});

it('shares rate limits between instances', async () => {
  const [first, second] = await startTwoInstances();
  const statuses = [];

  for (const { api } of [first, second, first, second, first, second]) {
    statuses.push((await api.post('/auth/request').send({ email: 'maria@example.com' })).status);
  }

  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

it('migrates an empty database from two processes at once', async () => {
  const databaseName = generateDatabaseName();
  await createDatabaseIfAbsent(databaseName);
  onTestFinished(() => dropDatabase(databaseName));
  const runMigration = () =>
    promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/commands/migrate.ts'], {
      env: { DATABASE_URL: getDatabaseUrl(databaseName) },
    });

  const [first, second] = await Promise.all([runMigration(), runMigration()]);

  expect(first.stdout).toBe('The database is up to date.\n');
  expect(second.stdout).toBe('The database is up to date.\n');
});
