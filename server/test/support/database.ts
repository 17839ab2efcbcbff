import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import type { TestServer } from './test-server.js';

/** Returns the number of queries outside transactions that `sendRequest` causes. */
export async function countQueries(server: TestServer, sendRequest) {
  const querySpy = vi.spyOn(server.db.$client, 'query');
  try {
    await sendRequest();
    return querySpy.mock.calls.length;
  } finally {
    querySpy.mockRestore();
  }
}

/** Returns the text of every row in every table, including the job queue. */
export async function dumpDatabase({ db }: TestServer) {
  const { rows: tables } = await db.$client.query(
    `select schemaname, tablename from pg_tables where schemaname in ('public', 'graphile_worker')`,
  );
  const selections = tables.map(
    ({ schemaname, tablename }) =>
      `select stored_row::text from ${schemaname}.${tablename} stored_row`,
  );
  const { rows } = await db.$client.query(selections.join(' union all '));
  return rows.map((row) => row.stored_row).join('\n');
}

function waitForBlockedQueries({ db }: TestServer, expectedCount: number) {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  return vi.waitUntil(
    async () => (await db.$count(sql`pg_stat_activity`, isBlocked)) === expectedCount,
    { timeout: 10_000 },
  );
}

/**
 * Blocks `startOperation` at its write to `tableName`, runs `injectFault`, then unblocks it.
 * Returns the operation's settled result.
 */
export async function interruptWrite(server: TestServer, tableName, startOperation, injectFault) {
  let results;
  await server.db.transaction(async (tx) => {
    await tx.execute(`lock table ${tableName} in share mode`);
    results = Promise.allSettled([startOperation()]);
    await waitForBlockedQueries(server, 1);
    await injectFault();
  });
  const [result] = await results;
  return result;
}

/**
 * Makes a race deterministic: holds a lock, starts each of `operations` once the previous one is
 * blocked, then releases the lock. Returns their results.
 */
export async function runInLockOrder(server: TestServer, acquireLock, operations) {
  const results = [];
  await server.db.transaction(async (tx) => {
    await acquireLock(tx);
    for (const operation of operations) {
      results.push(Promise.resolve(operation()));
      await waitForBlockedQueries(server, results.length);
    }
  });
  return Promise.all(results);
}
