import { sql } from 'drizzle-orm';
import { range, uniq } from 'es-toolkit';
import { describe, expect, it, vi } from 'vitest';
import { defineStatement } from '../../src/db/statements.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function prepareTransactionIdQuery(db) {
  return db
    .select({ id: sql`id` })
    .from(sql`txid_current() as id`)
    .prepare('get_transaction_id');
}

describe('defineStatement', () => {
  it('runs in the transaction of its caller when transactions share connections', async () => {
    const statement = defineStatement(prepareTransactionIdQuery);

    const results = await Promise.all(
      range(30).map(() =>
        server.db.transaction(async (tx) => {
          const { rows } = await tx.execute(sql`select txid_current() as id`);
          const [row] = await statement.execute(tx, {});
          return { expectedId: rows[0].id, actualId: row.id };
        }),
      ),
    );

    const actualIds = results.map((result) => result.actualId);
    expect(actualIds).toEqual(results.map((result) => result.expectedId));
    expect(uniq(actualIds)).toHaveLength(30);
  });

  it('builds the query once for consecutive transactions on a connection', async () => {
    const prepareQuery = vi.fn(prepareTransactionIdQuery);
    const statement = defineStatement(prepareQuery);

    await server.db.transaction((tx) => statement.execute(tx, {}));
    await server.db.transaction((tx) => statement.execute(tx, {}));

    expect(prepareQuery).toHaveBeenCalledOnce();
  });
});
