import { databaseConfigSchema, readEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { importTowns } from '../modules/towns/import.js';
import { runCommand } from './run-command.js';

const db = createDatabase(readEnvironment(databaseConfigSchema).DATABASE_URL, createLogger('warn'));

await runCommand(db, async () => {
  await migrateDatabase(db);
  await importTowns(db);
  console.log('The database is up to date.');
});
