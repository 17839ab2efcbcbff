import { once } from 'node:events';
import { createDatabase } from '../src/db/client.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { createContext, systemClock, type Dependencies } from '../src/dependencies.js';
import { startJobRunner } from '../src/jobs/runner.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mailer.js';
import { extendRecurrenceRules } from '../src/modules/slots/recurrence-rules.js';
import { importTowns } from '../src/modules/towns/import.js';
import { startInbox } from './inbox.js';
import { createDatabaseIfAbsent, devDatabaseUrl } from './postgres.js';
import { createPreviewApp } from './preview-app.js';
import { seedDatabase } from './seed/index.js';
import { TEST_LOGINS } from './seed/test-logins.js';

// The app's dev entry expects this port on the host that runs Metro.
const PORT = 3000;
const PREVIEW_URL = 'http://localhost:8081';

await createDatabaseIfAbsent(decodeURIComponent(new URL(devDatabaseUrl).pathname.slice(1)));

const logger = createLogger('warn');
const inbox = await startInbox((mail) => console.log(`Mail to ${mail.to}: ${mail.subject}`));
const dependencies: Dependencies = {
  db: createDatabase(devDatabaseUrl, logger),
  clock: systemClock,
  mailer: createSmtpMailer(inbox.smtpUrl, 'Wellnear <hello@example.com>'),
  pushSenders: {},
  logger,
  publicUrl: `http://localhost:${PORT}`,
  trustedProxyCount: 0,
};

console.log('Preparing the database…');
await migrateDatabase(dependencies.db);
await Promise.all([importTowns(dependencies.db), seedDatabase(createContext(dependencies))]);
// A database that was seeded weeks ago must have slots before the first request.
await extendRecurrenceRules(createContext(dependencies));
await startJobRunner(dependencies);
await once(createPreviewApp(dependencies).listen(PORT), 'listening');

console.log(`API: ${dependencies.publicUrl}\nPreview: ${PREVIEW_URL}`);
console.log('Sign in with any address, or with a test login. Each login code is printed here.');
console.table(Object.values(TEST_LOGINS), ['email', 'description']);
