import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import supertest from 'supertest';
import { startInbox } from '../../dev/inbox.js';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { createApp } from '../../src/app.js';
import { createDatabase, type Database } from '../../src/db/client.js';
import { createContext } from '../../src/dependencies.js';
import { createLogger } from '../../src/logger.js';
import { createSmtpMailer, type Mail } from '../../src/mailer.js';
import { runDueJobs } from './due-jobs.js';
import { RecordingPushSender } from './recording-push-sender.js';
import { generateDatabaseName } from './template-database.js';
import { TestClock } from './test-clock.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

async function deleteAllRows(db: Database) {
  const { rows } = await db.$client.query(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'towns'`,
  );
  // One statement, so that foreign keys are checked only after every table is empty.
  const deletions = rows.map(({ tablename }, index) => `t${index} as (delete from ${tablename})`);
  await db.$client.query(`with ${deletions.join()} delete from graphile_worker._private_jobs`);
}

/** Serves the app on a loopback port, with its own database, clock, SMTP inbox and push sender. */
export async function startTestServer(createRequestHandler = createApp) {
  const databaseName = generateDatabaseName();
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfAbsent(databaseName, process.env.TEMPLATE_DATABASE_NAME);

  const mails: Mail[] = [];
  const logLines: string[] = [];
  const inbox = await startInbox((mail) => mails.push(mail));
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;

  const pushSender = new RecordingPushSender();
  const defaultPushSenders = { ios: pushSender, android: pushSender };
  const dependencies = {
    db: createDatabase(databaseUrl, logger),
    clock: new TestClock(),
    mailer: createSmtpMailer(inbox.smtpUrl, 'Wellnear <hello@example.com>'),
    pushSenders: { ...defaultPushSenders },
    logger,
    publicUrl: url,
    trustedProxyCount: 0,
  };
  httpServer.on('request', createRequestHandler(dependencies));

  return {
    ...dependencies,
    url,
    databaseUrl,
    smtpUrl: inbox.smtpUrl,
    mails,
    logLines,
    pushSender,
    /** A client without a session. */
    api: supertest.agent(url),
    /** Returns the argument for calling a job or a service directly. */
    createContext: () => createContext(dependencies),
    /** Runs the queued jobs that are due on the test clock, and the jobs that they enqueue. */
    runDueJobs: () => runDueJobs(dependencies),
    async resetState() {
      mails.length = 0;
      logLines.length = 0;
      pushSender.resetState();
      Object.assign(dependencies.pushSenders, defaultPushSenders);
      dependencies.clock.resetTime();
      await deleteAllRows(dependencies.db);
    },
    async close() {
      httpServer.close().closeAllConnections();
      await inbox.close();
      await dependencies.db.$client.end();
      await dropDatabase(databaseName);
    },
  };
}
