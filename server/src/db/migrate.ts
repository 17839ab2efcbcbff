import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import type { Database } from './client.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(db: Database): Promise<void> {
  const lockClient = await db.$client.connect();
  try {
    // Serializes instances that start together.
    await lockClient.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(db, { migrationsFolder: MIGRATIONS_DIRECTORY });
    await migrateJobQueue({ pgPool: db.$client });
  } finally {
    // Destroying the connection releases the lock.
    lockClient.release(true);
  }
}
