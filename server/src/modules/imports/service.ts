import { randomUUID } from 'node:crypto';
import { and, desc, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { createNotFoundError } from '../../http/errors.js';
import { buildCursorCondition, createPage } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { createImportSummaries } from '../alerts/creation.js';
import { deleteEmptyAlerts } from '../alerts/removal.js';
import { insertReadings, type NewReading } from '../readings/insert.js';
import { lockUser } from '../users/lock.js';
import { createDuplicateFilter } from './duplicates.js';
import { parseFile, type ParsedFile } from './parser.js';
import { addCreatedReading, addSkippedRow, createEmptyResult } from './result.js';
import type { ParsedReading } from './row-readings.js';
import type { ImportQuery, ImportResult } from './schemas.js';
import { imports } from './tables.js';

const BATCH_SIZE = 250;
const PAGE_SIZE = 20;

/** Yields the readings of `file` in batches, and adds its skipped rows to `result`. */
async function* readBatches(file: ParsedFile, result: ImportResult) {
  let batch: ParsedReading[] = [];
  for await (const { line, readings, skipReason } of file.rows) {
    if (skipReason !== undefined) {
      addSkippedRow(result, line, skipReason);
    }
    batch.push(...readings);
    if (batch.length >= BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  yield batch;
}

/** Counts the rows of `file` and passes the readings that the owner lacks to `saveBatch`. */
async function processFile(
  tx: Transaction,
  ownerId: string,
  file: ParsedFile,
  saveBatch?: (batch: ParsedReading[]) => Promise<unknown>,
): Promise<ImportResult> {
  const result = createEmptyResult(file.units);
  const removeDuplicates = await createDuplicateFilter(tx, ownerId, file.units);
  for await (const batch of readBatches(file, result)) {
    const newReadings = await removeDuplicates(batch);
    result.duplicate_count += batch.length - newReadings.length;
    newReadings.forEach((reading) => addCreatedReading(result, reading));
    await saveBatch?.(newReadings);
  }
  return result;
}

function buildNewReading(reading: ParsedReading, importId: string): NewReading {
  return { id: randomUUID(), source: 'manual', import_id: importId, ...reading };
}

export async function importReadings(
  { db, now, user }: UserContext,
  csv: Buffer,
  query: ImportQuery,
): Promise<ImportResult> {
  const file = await parseFile(csv, query, now);
  if (query.dry_run) {
    return db.transaction((tx) => processFile(tx, user.id, file));
  }
  return db.transaction(async (tx) => {
    // Serializes imports per owner, so concurrent requests cannot both create a reading.
    await lockUser(tx, user.id);
    const id = randomUUID();
    await tx
      .insert(imports)
      .values({ id, owner_id: user.id, file_name: query.file_name, created_at: now });
    const result = await processFile(tx, user.id, file, (batch) => {
      const newReadings = batch.map((reading) => buildNewReading(reading, id));
      return insertReadings(tx, user.id, newReadings, now);
    });
    if (result.created_count === 0) {
      await tx.delete(imports).where(eq(imports.id, id));
      return result;
    }
    await createImportSummaries(tx, user.id, id, now);
    const { created_count, glucose_count, bp_count, first_date, last_date } = result;
    await tx
      .update(imports)
      .set({ created_count, glucose_count, bp_count, first_date, last_date })
      .where(eq(imports.id, id));
    return { ...result, id };
  });
}

export async function listImports({ db, user }: UserContext, cursor: string | undefined) {
  const { id, owner_id, created_at } = imports;
  const cursorCondition = buildCursorCondition([created_at, id], cursor);
  const rows = await db
    .select()
    .from(imports)
    .where(and(eq(owner_id, user.id), cursorCondition))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, (row) => [row.created_at, row.id]);
}

export function undoImport({ db, user }: UserContext, importId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const { rowCount } = await tx
      .delete(imports)
      .where(and(eq(imports.id, importId), eq(imports.owner_id, user.id)));
    if (rowCount === 0) {
      throw createNotFoundError('import', importId);
    }
    await deleteEmptyAlerts(tx, user.id);
  });
}
