import { once } from 'node:events';
import { connect } from 'node:net';
import { beforeEach, describe, expect, it } from 'vitest';
import { unlockStaleJobs } from '../../src/jobs/stale-locks.js';
import { appointments } from '../../src/modules/appointments/tables.js';
import { buildReading, uploadReadings } from '../factories/readings.js';
import { createAvailableDoctor, createBooking } from '../factories/scheduling.js';
import { createPatient } from '../factories/users.js';
import { interruptWrite } from '../support/database.js';
import { countJobs, expediteBookingNotifications, waitForJobs } from '../support/jobs.js';
import { bookSlot, listNotifications } from '../support/requests.js';
import { startServerProcess } from '../support/server-process.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();
let instance;

beforeEach(async () => {
  server.clock.resetTime();
  instance = await startServerProcess(server);
});

describe('SIGKILL', () => {
  async function killInstance() {
    instance.sendSignal('SIGKILL');
    await instance.waitForExit();
  }

  it('keeps an acknowledged upload, and stores an interrupted one on retry', async () => {
    const patient = await createPatient(server);
    const [acknowledged, interrupted] = [buildReading(server), buildReading(server)];
    await uploadReadings(instance.connectUser(patient), [acknowledged]);
    const startUpload = () => uploadReadings(instance.connectUser(patient), [interrupted]);

    await interruptWrite(server, 'readings', startUpload, killInstance);
    const results = await uploadReadings(patient, [acknowledged, interrupted]);

    expect(results).toMatchObject([{ status: 'duplicate' }, { status: 'created' }]);
  });

  it('leaves the slot of an interrupted booking free for the retry', async () => {
    const patient = await createPatient(server);
    const { slot } = await createAvailableDoctor(server);
    const startBooking = () => bookSlot(instance.connectUser(patient), slot);

    await interruptWrite(server, 'appointments', startBooking, killInstance);
    const response = await bookSlot(patient, slot);

    expect(response.status).toBe(201);
    expect(await server.db.$count(appointments)).toBe(1);
  });

  it('runs an interrupted job again once its lock is 30 seconds old', async () => {
    const { doctor } = await createBooking(server);
    const startJob = () => expediteBookingNotifications(server);
    await interruptWrite(server, 'notifications', startJob, killInstance);

    server.clock.advanceTime({ seconds: 30 });
    await unlockStaleJobs(server.createContext());
    await startServerProcess(server);
    await waitForJobs(server, 'notify_booking');

    expect(await listNotifications(doctor)).toMatchObject([{ type: 'appointment_booked' }]);
  });
});

describe('SIGTERM', () => {
  async function startShutdown() {
    instance.sendSignal('SIGTERM');
    await instance.waitForLogLine('Finishing active requests and jobs');
    // A signal to the process group arrives twice, because npm also forwards it.
    instance.sendSignal('SIGTERM');
  }

  it('finishes an active request and closes its keep-alive connection', async () => {
    const patient = instance.connectUser(await createPatient(server));
    const { slot } = await createAvailableDoctor(server);
    const startBooking = () => bookSlot(patient, slot).set('Connection', 'keep-alive');

    const result = await interruptWrite(server, 'appointments', startBooking, startShutdown);

    expect(result.value).toMatchObject({ status: 201, headers: { connection: 'close' } });
    expect(await instance.waitForExit()).toBe(0);
  });

  it('finishes an active job', async () => {
    const { doctor } = await createBooking(server);
    const startJob = () => expediteBookingNotifications(server);

    await interruptWrite(server, 'notifications', startJob, startShutdown);

    expect(await instance.waitForExit()).toBe(0);
    expect(await listNotifications(doctor)).toHaveLength(1);
    expect(await countJobs(server, 'notify_booking')).toBe(0);
  });

  it('does not wait for a connection that has sent no request', async () => {
    await once(connect(instance.port, '127.0.0.1'), 'connect');
    await instance.api.get('/healthz').expect(200);

    instance.sendSignal('SIGTERM');

    expect(await instance.waitForExit()).toBe(0);
  });
});

it('exits with an error when the job runner stops', async () => {
  await server.db.execute(`notify "worker:migrate", '{"breaking": true}'`);

  expect(await instance.waitForExit()).toBe(1);
});
