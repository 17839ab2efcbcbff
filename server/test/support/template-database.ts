import { randomUUID } from 'node:crypto';
import { createDatabaseIfAbsent, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { createDatabase, type Database } from '../../src/db/client.js';
import { createLogger } from '../../src/logger.js';

export function generateDatabaseName() {
  return `wellnear_test_${randomUUID().slice(0, 8)}`;
}

/** Creates the database that each test server copies, and returns a function that drops it. */
export async function createTemplateDatabase(prepare: (db: Database) => Promise<void>) {
  const name = generateDatabaseName();
  await createDatabaseIfAbsent(name);
  const db = createDatabase(getDatabaseUrl(name), createLogger('error'));
  await prepare(db);
  await db.$client.end();
  // Worker processes inherit the variable.
  process.env.TEMPLATE_DATABASE_NAME = name;
  return () => dropDatabase(name);
}
