import { databaseConfigSchema, readEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { isDatabaseUnavailable } from '../db/errors.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { importTowns } from '../modules/towns/import.js';

const db = createDatabase(readEnvironment(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
try {
  await migrateDatabase(db);
  await importTowns(db);
  console.log('The database is up to date.');
} catch (error) {
  console.error(
    isDatabaseUnavailable(error) ? 'PostgreSQL is unavailable at DATABASE_URL.' : error,
  );
  process.exitCode = 1;
} finally {
  await db.$client.end();
}
