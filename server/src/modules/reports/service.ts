import { eq } from 'drizzle-orm';
import { compact, maxBy, takeWhile } from 'es-toolkit';
import { getSingleRow } from '../../db/rows.js';
import type { Context } from '../../dependencies.js';
import type { UserContext } from '../../http/route.js';
import type { GlucoseUnits } from '../../reading-rules/units.js';
import {
  getLatestReadings,
  newestFirstOrder,
  selectReadings,
  type ReadingWithDevice,
} from '../readings/queries.js';
import type { ReadingKind } from '../readings/tables.js';
import { buildFilterCondition, getRangeStart } from '../readings/trends/filter.js';
import type { TrendQuery, TrendRange } from '../readings/trends/schemas.js';
import { getTrend, type Trend } from '../readings/trends/service.js';
import { users, type User } from '../users/tables.js';

const SECTION_ORDER: ReadingKind[] = ['bp', 'glucose'];
// The limits of each table bound rendering time and memory, and cover 11 readings a day for 90 days.
const MAX_LISTED_READINGS = 1000;
const MAX_TOTAL_NOTE_LENGTH = 50_000;

export interface Section {
  kind: ReadingKind;
  trend: Trend;
  /** Can be older than the range. */
  latestReading: ReadingWithDevice | null;
  listedReadings: ReadingWithDevice[];
}

export interface Report {
  patient: Pick<User, 'name' | 'birth_year' | 'sex' | 'conditions'>;
  range: TrendRange;
  createdAt: Date;
  units: GlucoseUnits;
  /** For the period and the time axis. A patient has no time zone, so it is the latest reading's. */
  utcOffsetMinutes: number;
  sections: Section[];
}

/** Returns only what the caller's scope covers. Throws 403 if the caller has no access. */
export async function getReport(
  context: UserContext,
  patientId: string,
  range: TrendRange,
): Promise<Report> {
  // Read before the access check, which then also covers an account that is deleted meanwhile.
  const patientRows = await context.db.select().from(users).where(eq(users.id, patientId));
  const latest = await getLatestReadings(context, patientId);
  const kinds = SECTION_ORDER.filter((kind) => latest.kinds.includes(kind));
  const patient = getSingleRow(patientRows);
  const sections = await Promise.all(
    kinds.map(async (kind) => ({
      kind,
      trend: await getTrend(context, patientId, { kind, range }),
      latestReading: latest[kind],
      listedReadings:
        range === 'all' ? [] : await listNewestReadings(context, patientId, { kind, range }),
    })),
  );
  const hasFullScope = kinds.length === SECTION_ORDER.length;
  const latestReading = maxBy(compact([latest.bp, latest.glucose]), (reading) =>
    reading.measured_at.getTime(),
  );
  return {
    patient: { ...patient, conditions: hasFullScope ? patient.conditions : [] },
    range,
    createdAt: context.now,
    units: context.user.units,
    utcOffsetMinutes: latestReading?.utc_offset_minutes ?? 0,
    sections,
  };
}

async function listNewestReadings(
  { db, now }: Context,
  patientId: string,
  { kind, range }: TrendQuery,
) {
  const filter = { ownerIds: [patientId], kind, startsAt: getRangeStart(range, now) };
  const rows = await selectReadings(db)
    .where(buildFilterCondition(filter))
    .orderBy(...newestFirstOrder)
    .limit(MAX_LISTED_READINGS);
  let totalNoteLength = 0;
  return takeWhile(rows, ({ note }) => {
    totalNoteLength += note?.length ?? 0;
    return totalNoteLength <= MAX_TOTAL_NOTE_LENGTH;
  });
}
