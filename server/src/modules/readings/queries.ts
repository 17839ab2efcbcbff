import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Executor } from '../../db/client.js';
import {
  buildOptionalCondition,
  definePageStatement,
  defineParameter,
} from '../../db/statements.js';
import { createNotFoundError } from '../../http/errors.js';
import { createPage, decodeCursor, instantSortKeySchema } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { devices } from '../devices/tables.js';
import { authorizeReadingKinds } from './access.js';
import type { ReadingQuery } from './schemas.js';
import { readingKindEnum, readings, type ReadingKind } from './tables.js';

const PAGE_SIZE = 50;

export const readingSortKey = sql`(${readings.measured_at}, ${readings.id})`;
export const newestFirstOrder = [desc(readings.measured_at), desc(readings.id)];

export const readingColumns = { ...getTableColumns(readings), device_name: devices.model };
export const isReadingDevice = and(
  eq(devices.owner_id, readings.owner_id),
  eq(devices.id, readings.device_id),
);

export function selectReadings(db: Executor) {
  return db.select(readingColumns).from(readings).leftJoin(devices, isReadingDevice);
}

export type ReadingWithDevice = Awaited<ReturnType<typeof selectReadings>>[number];

export function buildKeyCondition(ownerId: string, readingId: string) {
  return and(eq(readings.owner_id, ownerId), eq(readings.id, readingId));
}

export async function getReading(
  db: Executor,
  ownerId: string,
  readingId: string,
  kinds: ReadingKind[] = readingKindEnum.enumValues,
): Promise<ReadingWithDevice> {
  const [reading] = await selectReadings(db).where(buildKeyCondition(ownerId, readingId));
  if (reading === undefined || !kinds.includes(reading.kind)) {
    throw createNotFoundError('reading', readingId);
  }
  return reading;
}

const listReadingsStatement = definePageStatement((db) => {
  const kind = defineParameter('kind', 'reading_kind');
  const lastId = defineParameter('lastId', 'uuid');
  const isAfterCursor = lt(readingSortKey, sql`(${sql.placeholder('lastMeasuredAt')}, ${lastId})`);
  return db
    .select({
      ...omit(readingColumns, ['owner_id', 'created_at']),
      device_name: sql<string | null>`${devices.model}`.as('device_name'),
    })
    .from(readings)
    .leftJoin(devices, isReadingDevice)
    .where(
      and(
        eq(readings.owner_id, sql.placeholder('patientId')),
        buildOptionalCondition(kind, eq(readings.kind, kind)),
        buildOptionalCondition(lastId, isAfterCursor),
      ),
    )
    .orderBy(...newestFirstOrder)
    .limit(PAGE_SIZE + 1);
});

export async function listReadings(context: UserContext, patientId: string, query: ReadingQuery) {
  const kinds = await authorizeReadingKinds(context, patientId, query.kind);
  const [lastMeasuredAt, lastId] = query.cursor
    ? decodeCursor(query.cursor, instantSortKeySchema)
    : [];
  const rows = await listReadingsStatement.execute(context.db, {
    patientId,
    kind: kinds.length === 1 ? kinds[0] : null,
    lastMeasuredAt,
    lastId,
  });
  return createPage(rows, PAGE_SIZE, (item) => [item.measured_at, item.id]);
}

export async function getLatestReadings(context: UserContext, patientId: string) {
  const kinds = await authorizeReadingKinds(context, patientId);
  const latest: Record<ReadingKind, ReadingWithDevice | null> = { glucose: null, bp: null };
  for (const kind of kinds) {
    const [reading] = await selectReadings(context.db)
      .where(and(eq(readings.owner_id, patientId), eq(readings.kind, kind)))
      .orderBy(...newestFirstOrder)
      .limit(1);
    latest[kind] = reading ?? null;
  }
  return { kinds, ...latest };
}
