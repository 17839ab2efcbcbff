import { sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { convertToMgdl, type GlucoseUnits } from '../../reading-rules/units.js';
import { readings } from '../readings/tables.js';
import type { ParsedReading } from './row-readings.js';

/**
 * Readings with the same local minute and values have the same key. Glucose is compared as displayed
 * in the file's `units`, since another app exports a meter's 134 mg/dL as 7.4 mmol/L (133.3 mg/dL).
 */
function buildKeyExpression(units: GlucoseUnits | null) {
  const glucoseStepMgdl = units === 'mmol' ? convertToMgdl(0.1, units) : 1;
  return sql`array[
    floor(extract(epoch from measured_at) / 60) + utc_offset_minutes,
    round(glucose_mgdl / ${glucoseStepMgdl}), systolic, diastolic, pulse
  ]::integer[]`;
}

/**
 * Returns a function that removes from a batch the readings that the owner has or that it has seen
 * before. The keys are in a temporary table, since a 20 MB file has over 600,000 of them.
 */
export async function createDuplicateFilter(
  tx: Transaction,
  ownerId: string,
  units: GlucoseUnits | null,
) {
  const key = buildKeyExpression(units);
  await tx.execute(
    sql`create temporary table known_keys (key integer[] primary key) on commit drop`,
  );
  await tx.execute(sql`
    insert into known_keys
    select distinct ${key} from ${readings} where ${readings.owner_id} = ${ownerId}`);

  return async (batch: ParsedReading[]): Promise<ParsedReading[]> => {
    const { rows } = await tx.execute<{ index: number }>(sql`
      with candidates as (
        select ${key} as key, min(ordinality)::integer - 1 as index
        from json_populate_recordset(null::${readings}, ${JSON.stringify(batch)}) with ordinality
        group by key
      ), new_keys as (
        insert into known_keys select key from candidates on conflict do nothing returning key
      )
      select index from candidates join new_keys using (key)`);
    const newIndexes = new Set(rows.map((row) => row.index));
    return batch.filter((_reading, index) => newIndexes.has(index));
  };
}
