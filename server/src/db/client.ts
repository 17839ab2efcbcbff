import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { runTransaction } from './statements.js';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];
/** Parameter type of a query that is valid both inside and outside a transaction. */
export type Executor = NodePgDatabase | Transaction;

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // The server cannot call `pool.end`, which drops the queued query that completes the last job.
    allowExitOnIdle: true,
    // JIT compilation takes longer than any of our queries.
    options: '-c timezone=UTC -c jit=off',
  });
  // Without listeners, a connection that PostgreSQL closes would terminate the process.
  const logError = (error: Error) => logger.error({ error }, 'Database connection failed');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  const db = drizzle(pool);
  // On a pool, Drizzle never releases the connection when BEGIN fails.
  db.transaction = async (runQueries, config) => {
    const client = await pool.connect();
    try {
      return await runTransaction(client, runQueries, config);
    } finally {
      client.release();
    }
  };
  return db;
}
