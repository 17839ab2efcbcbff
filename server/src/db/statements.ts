import { fillPlaceholders, sql, type Query, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import type { Database, Executor, Transaction } from './client.js';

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

/**
 * For frequent queries that return a page of rows. PostgreSQL plans each execution for its values.
 * The rows skip Drizzle's slow mapping, so each selected key must be its column's name or alias.
 */
export function definePageStatement<Row extends pg.QueryResultRow>(
  buildQuery: (db: Database) => PromiseLike<Row[]> & { toSQL(): Query },
) {
  const getQuery = memoizeWeakly((db: Database) => buildQuery(db).toSQL());
  return {
    async execute(db: Database, values: PlaceholderValues): Promise<Row[]> {
      const query = getQuery(db);
      const result = await db.$client.query<Row>(query.sql, fillPlaceholders(query.params, values));
      return result.rows;
    },
  };
}

/** Ignores `condition` when `parameter` is null. Uses an index only in a page statement. */
export function buildOptionalCondition(parameter: SQL, condition: SQL | undefined): SQL {
  return sql`(${parameter} is null or ${condition})`;
}

/** A placeholder whose type PostgreSQL cannot infer. */
export function defineParameter(name: string, sqlType: string): SQL {
  return sql`${sql.placeholder(name)}::${sql.raw(sqlType)}`;
}
