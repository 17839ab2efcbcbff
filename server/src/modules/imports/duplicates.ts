import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { convertFromMgdl, type GlucoseUnits } from '../../reading-rules/units.js';
import { readings, type Reading } from '../readings/tables.js';
import type { ParsedReading } from './row-readings.js';

const PAGE_SIZE = 2000;

/**
 * Readings with the same local minute and values have the same key. Glucose is compared as displayed
 * in the file's `units`, since another app exports a meter's 134 mg/dL as 7.4 mmol/L (133.3 mg/dL).
 */
export function getDuplicateKey(reading: ParsedReading, units: GlucoseUnits | null): string {
  const { measured_at, utc_offset_minutes, glucose_mgdl, systolic, diastolic, pulse } = reading;
  const localMinute = Math.floor(measured_at.getTime() / millisecondsInMinute) + utc_offset_minutes;
  const glucose = glucose_mgdl && convertFromMgdl(glucose_mgdl, units ?? 'mgdl');
  return [localMinute, glucose, systolic, diastolic, pulse].join();
}

export async function loadDuplicateKeys(
  db: Executor,
  ownerId: string,
  units: GlucoseUnits | null,
): Promise<Set<string>> {
  const { id, owner_id, measured_at } = readings;
  const keys = new Set<string>();
  let page: Reading[] = [];
  do {
    const last = page.at(-1);
    const cursorCondition = last && gt(sql`(${measured_at}, ${id})`, [last.measured_at, last.id]);
    page = await db
      .select()
      .from(readings)
      .where(and(eq(owner_id, ownerId), cursorCondition))
      .orderBy(measured_at, id)
      .limit(PAGE_SIZE);
    page.forEach((reading) => keys.add(getDuplicateKey(reading, units)));
  } while (page.length === PAGE_SIZE);
  return keys;
}
