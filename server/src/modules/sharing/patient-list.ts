import { and, eq, gte, inArray, sql, type SQL } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';
import { z } from 'zod';
import type { Executor } from '../../db/client.js';
import { createPage, decodeCursor } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { splitWords } from '../../utils/search-keys.js';
import { ALERT_FLAGS } from '../alerts/rules.js';
import { newestFirstOrder, selectReadings } from '../readings/queries.js';
import { readings, type ReadingKind } from '../readings/tables.js';
import { getRangeStart } from '../readings/trends/filter.js';
import { users } from '../users/tables.js';
import { isActiveGrant } from './access.js';
import { addAverages } from './averages.js';
import type { PatientQuery } from './patient-schemas.js';
import { listUpcomingAppointments, serializeSharedPatient } from './patients.js';
import { grants } from './tables.js';

const PAGE_SIZE = 20;
const OVERVIEW_RANGE = '7d';
// Keeps the cursor, which contains the name, within its length limit.
const MAX_SORT_NAME_LENGTH = 40;

const sortKeySchema = z.object({ alertTime: z.number(), name: z.string(), grantId: z.string() });
type SortKey = z.output<typeof sortKeySchema>;

const collator = new Intl.Collator('en');

function compareSortKeys(first: SortKey, second: SortKey): number {
  return (
    second.alertTime - first.alertTime ||
    collator.compare(first.name, second.name) ||
    collator.compare(first.grantId, second.grantId)
  );
}

/** A lateral subquery for the newest reading that meets `condition` within a grant's scope. */
function selectNewestReading(db: Executor, condition: SQL | undefined) {
  const isInScope = sql`${grants.scope}::text in ('both', ${readings.kind}::text)`;
  return selectReadings(db)
    .where(and(eq(readings.owner_id, grants.owner_id), isInScope, condition))
    .orderBy(...newestFirstOrder)
    .limit(1);
}

function selectLatestReading(db: Executor, kind: ReadingKind) {
  // Redundant, but spares PostgreSQL a scan of the whole history of a kind that is out of scope.
  const hasScope = inArray(grants.scope, ['both', kind]);
  return selectNewestReading(db, and(eq(readings.kind, kind), hasScope));
}

function selectAlertReading({ db, now }: UserContext) {
  const startsAt = getRangeStart(OVERVIEW_RANGE, now);
  const isRecent = startsAt && gte(readings.measured_at, startsAt);
  return selectNewestReading(db, and(inArray(readings.flag, ALERT_FLAGS), isRecent)).as('alert');
}

/**
 * Returns the sorted keys of all matching patients. Names are matched here rather than in SQL, so
 * that accents are treated as in doctor search. The order needs one row per patient either way.
 */
async function listSortKeys(context: UserContext, searchText: string): Promise<SortKey[]> {
  const alertReading = selectAlertReading(context);
  const rows = await context.db
    .select({ grantId: grants.id, name: users.name, alertAt: alertReading.measured_at })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.owner_id))
    .leftJoinLateral(alertReading, sql`true`)
    .where(and(eq(grants.grantee_id, context.user.id), isActiveGrant));

  const searchWords = splitWords(searchText);
  return rows
    .filter(({ name }) => searchWords.every((word) => splitWords(name).join(' ').includes(word)))
    .map(({ grantId, name, alertAt }) => ({
      alertTime: alertAt?.getTime() ?? 0,
      name: name.slice(0, MAX_SORT_NAME_LENGTH),
      grantId,
    }))
    .sort(compareSortKeys);
}

/** Returns the overviews in the order of `grantIds`. */
async function listOverviews(context: UserContext, grantIds: string[]) {
  const { db } = context;
  const joinedRows = await db
    .select()
    .from(grants)
    .innerJoin(users, eq(users.id, grants.owner_id))
    .leftJoinLateral(selectLatestReading(db, 'glucose').as('glucose'), sql`true`)
    .leftJoinLateral(selectLatestReading(db, 'bp').as('bp'), sql`true`)
    .leftJoinLateral(selectAlertReading(context), sql`true`)
    .where(and(inArray(grants.id, grantIds), isActiveGrant));
  const rows = joinedRows.map((row) => ({ ...row, grant: row.grants, patient: row.users }));
  const patientIds = rows.map((row) => row.patient.id);
  const upcoming = await listUpcomingAppointments(context, patientIds);
  const rowsWithAverages = await addAverages(context, rows, OVERVIEW_RANGE);

  return sortBy(rowsWithAverages, [(row) => grantIds.indexOf(row.grant.id)]).map((row) => ({
    ...serializeSharedPatient(row.patient, row.grant, upcoming),
    latest_readings: { glucose: row.glucose, bp: row.bp },
    averages: row.averages,
    alert_reading: row.alert,
  }));
}

/** Patients with a recent low or very high reading come first, latest first; the rest by name. */
export async function listSharedPatients(context: UserContext, { q = '', cursor }: PatientQuery) {
  const cursorKey = cursor ? decodeCursor(cursor, sortKeySchema) : undefined;
  const sortKeys = await listSortKeys(context, q);
  const remainingKeys = sortKeys.filter((key) => !cursorKey || compareSortKeys(key, cursorKey) > 0);
  const page = createPage(remainingKeys, PAGE_SIZE, (key) => key);
  const grantIds = page.items.map((key) => key.grantId);
  return { ...page, items: await listOverviews(context, grantIds), total_count: sortKeys.length };
}
