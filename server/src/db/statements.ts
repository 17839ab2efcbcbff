import { sql, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Executor, Transaction } from './client.js';

/**
 * The name of a statement that PostgreSQL plans again for each execution's values. Any other name
 * lets it keep one plan, which suits lookups by key.
 */
export const UNNAMED_STATEMENT = '';

type PlaceholderValues = Record<string, unknown>;

interface PreparedQuery<Result> {
  execute(values: PlaceholderValues): Promise<Result>;
}

function memoizeWeakly<Key extends object, Value>(createValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

// Drizzle binds a prepared statement to its executor, so transactions use those of their connection.
const getConnection = memoizeWeakly((client: pg.PoolClient) => drizzle(client));
const connectionByTransaction = new WeakMap<Executor, Executor>();

export function runTransaction<Result>(
  client: pg.PoolClient,
  runQueries: (tx: Transaction) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const connection = getConnection(client);
  return connection.transaction((tx) => {
    connectionByTransaction.set(tx, connection);
    return runQueries(tx);
  }, config);
}

/** For frequent queries, whose SQL takes longer to build than to run. Results are never cached. */
export function defineStatement<Result>(prepareQuery: (db: Executor) => PreparedQuery<Result>) {
  const getPreparedQuery = memoizeWeakly(prepareQuery);
  return {
    execute: (db: Executor, values: PlaceholderValues): Promise<Result> =>
      getPreparedQuery(connectionByTransaction.get(db) ?? db).execute(values),
  };
}

/** Ignores `condition` when `parameter` is null. Needs UNNAMED_STATEMENT to use an index. */
export function buildOptionalCondition(parameter: SQL, condition: SQL | undefined): SQL {
  return sql`(${parameter} is null or ${condition})`;
}

/** A placeholder whose type PostgreSQL cannot infer. */
export function defineParameter(name: string, sqlType: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(sqlType)}`;
}
