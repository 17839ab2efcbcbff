import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Database } from '../../db/client.js';
import { towns } from './tables.js';

const BATCH_SIZE = 10_000;

/** Fills the `towns` table unless it already has rows. */
export async function importTowns(db: Database): Promise<void> {
  await db.transaction(async (tx) => {
    // Serializes instances that start together, without blocking reads.
    await tx.execute(sql`lock table ${towns} in exclusive mode`);
    if ((await tx.$count(towns)) > 0) {
      return;
    }
    // Imported on demand: the module parses 25 MB of data.
    const { listGeoNamesTowns } = await import('./geonames.js');
    for (const batch of chunk(listGeoNamesTowns(), BATCH_SIZE)) {
      await tx.execute(sql`
        insert into ${towns}
        select * from json_populate_recordset(null::${towns}, ${JSON.stringify(batch)})`);
    }
    await tx.execute(sql`analyze ${towns}`);
  });
}
