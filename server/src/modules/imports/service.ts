import { randomUUID } from 'node:crypto';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../db/client.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { idSchema, instantInputSchema } from '../../http/schemas.js';
import { insertReadings, type NewReading } from '../readings/insert.js';
import { lockUser } from '../users/lock.js';
import { getDuplicateKey, loadDuplicateKeys } from './duplicates.js';
import { parseFile, type ParsedFile } from './parser.js';
import { addCreatedReading, addSkippedRow, createEmptyResult } from './result.js';
import type { ParsedReading } from './row-readings.js';
import type { ImportQuery, ImportResult } from './schemas.js';
import { imports } from './tables.js';

const INSERT_BATCH_SIZE = 1000;
const PAGE_SIZE = 20;

const sortKeySchema = z.tuple([instantInputSchema, idSchema]);

/** Counts the rows of `file` and passes the readings that the owner lacks to `saveBatch`. */
async function processRows(
  db: Executor,
  ownerId: string,
  file: ParsedFile,
  saveBatch?: (batch: ParsedReading[]) => Promise<unknown>,
): Promise<ImportResult> {
  const result = createEmptyResult(file.units);
  const knownKeys = await loadDuplicateKeys(db, ownerId, file.units);
  const batch: ParsedReading[] = [];
  for await (const { line, readings, skipReason } of file.rows) {
    if (skipReason !== undefined) {
      addSkippedRow(result, line, skipReason);
    }
    for (const reading of readings) {
      const key = getDuplicateKey(reading, file.units);
      if (knownKeys.has(key)) {
        result.duplicate_count += 1;
      } else {
        knownKeys.add(key);
        addCreatedReading(result, reading);
        batch.push(reading);
      }
    }
    if (batch.length >= INSERT_BATCH_SIZE) {
      await saveBatch?.(batch);
      batch.length = 0;
    }
  }
  await saveBatch?.(batch);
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
    return processRows(db, user.id, file);
  }
  return db.transaction(async (tx) => {
    // Serializes imports per owner, so concurrent requests cannot both create a reading.
    await lockUser(tx, user.id);
    const id = randomUUID();
    await tx
      .insert(imports)
      .values({ id, owner_id: user.id, file_name: query.file_name, created_at: now });
    const result = await processRows(tx, user.id, file, (batch) => {
      const newReadings = batch.map((reading) => buildNewReading(reading, id));
      return insertReadings(tx, user.id, newReadings, now);
    });
    if (result.created_count === 0) {
      await tx.delete(imports).where(eq(imports.id, id));
      return result;
    }
    // From here on, the readings with this import_id are all the created readings.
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
  const cursorCondition = cursor
    ? lt(sql`(${created_at}, ${id})`, decodeCursor(cursor, sortKeySchema))
    : undefined;
  const rows = await db
    .select()
    .from(imports)
    .where(and(eq(owner_id, user.id), cursorCondition))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, PAGE_SIZE, (row) => [row.created_at, row.id]);
}

export async function undoImport({ db, user }: UserContext, importId: string): Promise<void> {
  const { rowCount } = await db
    .delete(imports)
    .where(and(eq(imports.id, importId), eq(imports.owner_id, user.id)));
  if (rowCount === 0) {
    throw createNotFoundError('import', importId);
  }
}
