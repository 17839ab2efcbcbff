import { databaseConfigSchema, readEnvironment } from '../config.js';
import { createDatabase } from '../db/client.js';
import { migrateDatabase } from '../db/migrate.js';
import { createLogger } from '../logger.js';
import { importTowns } from '../modules/towns/import.js';

const db = createDatabase(readEnvironment(databaseConfigSchema).DATABASE_URL, createLogger('warn'));
await migrateDatabase(db);
await importTowns(db);
await db.$client.end();
console.log('The database is up to date.');
