import { beforeEach, describe, expect, it } from 'vitest';
import { createDatabase } from '../../src/db/client.js';
import { unlockStaleJobs } from '../../src/jobs/stale-locks.js';
import { createAvailableDoctor, createBooking } from '../factories/scheduling.js';
import { createPatient } from '../factories/users.js';
import { interruptWrite } from '../support/database.js';
import { expediteBookingNotifications, waitForJobs } from '../support/jobs.js';
import { bookSlot, listNotifications } from '../support/requests.js';
import { startServerProcess } from '../support/server-process.js';
import { setUpServer } from '../support/set-up-server.js';
import { startTcpProxy } from '../support/tcp-proxy.js';

const server = await setUpServer();

beforeEach(() => server.clock.resetTime());

describe('PostgreSQL outage', () => {
  const UNAVAILABLE_RESPONSE = { status: 503, body: { code: 'database_unavailable' } };
  let proxy;

  beforeEach(async () => {
    proxy = await startTcpProxy(server.databaseUrl);
  });

  it('returns 503 to active and new requests, then recovers', async () => {
    const instance = await startServerProcess(server, { DATABASE_URL: proxy.url });
    const patient = instance.connectUser(await createPatient(server));
    const { slot } = await createAvailableDoctor(server);
    const startBooking = () => bookSlot(patient, slot);

    const result = await interruptWrite(server, 'appointments', startBooking, proxy.startOutage);
    const responseDuringOutage = await startBooking();
    proxy.endOutage();
    const responseAfterOutage = await startBooking();

    expect(result.value).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(responseDuringOutage).toMatchObject(UNAVAILABLE_RESPONSE);
    expect(responseAfterOutage.status).toBe(201);
  });

  it('returns 503 when PostgreSQL terminates the connection of a query', async () => {
    const requestLogin = () =>
      server.api.post('/auth/request').send({ email: 'maria@example.com' });

    const result = await interruptWrite(server, 'login_codes', requestLogin, () =>
      server.db.execute(`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`),
    );

    expect(result.value).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('completes an interrupted job without a restart', async () => {
    const instance = await startServerProcess(server, { DATABASE_URL: proxy.url });
    const { doctor } = await createBooking(server);
    const startJob = () => expediteBookingNotifications(server);
    await interruptWrite(server, 'notifications', startJob, proxy.startOutage);
    await instance.waitForLogLine('Job failed');
    await instance.api.get('/healthz').expect(503);

    proxy.endOutage();
    server.clock.advanceTime({ seconds: 30 });
    await unlockStaleJobs(server.createContext());
    await waitForJobs(server, 'notify_booking');

    expect(await listNotifications(instance.connectUser(doctor))).toHaveLength(1);
  });

  it('releases the connection when BEGIN fails', async () => {
    const db = createDatabase(proxy.url, server.logger);
    db.$client.once('acquire', proxy.startOutage);

    const transaction = db.transaction((tx) => tx.execute('select 1'));

    await expect(transaction).rejects.toThrow('Failed query: begin');
    expect(db.$client.totalCount).toBe(0);
  });
});

describe('SMTP outage', () => {
  it('returns 503, then recovers', async () => {
    const proxy = await startTcpProxy(server.smtpUrl);
    const { api } = await startServerProcess(server, { SMTP_URL: proxy.url });
    const requestLogin = () => api.post('/auth/request').send({ email: 'maria@example.com' });

    proxy.startOutage();
    const responseDuringOutage = await requestLogin();
    proxy.endOutage();
    await requestLogin().expect(204);

    expect(responseDuringOutage).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
    expect(server.mails).toMatchObject([{ to: 'maria@example.com' }]);
  });
});
