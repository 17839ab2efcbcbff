import { and, eq, gt, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { buildOptionalCondition, defineParameter } from '../../db/statements.js';
import type { LocalDate } from '../../utils/local-time.js';
import type { TimeOfDay } from '../doctors/schemas.js';
import { slots } from './tables.js';

/** Clinic-local days that patients see, starting with today. */
const BOOKING_WINDOW_DAYS = 14;

const HOURS_BY_TIME_OF_DAY: Record<TimeOfDay, { startHour: number; endHour: number }> = {
  morning: { startHour: 0, endHour: 12 },
  afternoon: { startHour: 12, endHour: 17 },
  evening: { startHour: 17, endHour: 24 },
};

interface FreeSlotFilter {
  /** A placeholder, or a column of the outer query in a lateral join. Likewise `timeZone`. */
  doctorId: SQLWrapper;
  timeZone: SQLWrapper;
  condition?: SQL;
}

function buildStartOfDay(date: SQL, timeZone: SQLWrapper): SQL {
  return sql`(${date})::timestamp at time zone ${timeZone}`;
}

/** Selects a doctor's free slots within the booking window from placeholder `now`, earliest first. */
export function selectFreeSlots(db: Executor, { doctorId, timeZone, condition }: FreeSlotFilter) {
  const now = defineParameter('now', 'timestamptz');
  const endDate = sql`(${now} at time zone ${timeZone})::date + ${BOOKING_WINDOW_DAYS}::int`;
  return db
    .select({
      id: slots.id,
      starts_at: slots.starts_at,
      ends_at: slots.ends_at,
      status: slots.status,
    })
    .from(slots)
    .where(
      and(
        eq(slots.doctor_id, doctorId),
        // A literal, so that the partial index also applies to a prepared statement.
        sql`${slots.status} = 'free'`,
        gt(slots.starts_at, now),
        lt(slots.starts_at, buildStartOfDay(endDate, timeZone)),
        condition,
      ),
    )
    .orderBy(slots.starts_at);
}

/** Matches slots on the clinic-local date and at the time of day. Each is optional. */
export function buildSlotTimeCondition(timeZone: SQLWrapper): SQL | undefined {
  const date = defineParameter('date', 'date');
  const startHour = defineParameter('startHour', 'int');
  const hour = sql`date_part('hour', ${slots.starts_at} at time zone ${timeZone})`;
  const isOnDate = and(
    gte(slots.starts_at, buildStartOfDay(date, timeZone)),
    lt(slots.starts_at, buildStartOfDay(sql`${date} + 1`, timeZone)),
  );
  const isWithinHours = and(gte(hour, startHour), lt(hour, sql.placeholder('endHour')));
  return and(
    buildOptionalCondition(date, isOnDate),
    buildOptionalCondition(startHour, isWithinHours),
  );
}

/** Returns the placeholder values of `buildSlotTimeCondition`. */
export function getSlotTimeValues(date?: LocalDate, timeOfDay?: TimeOfDay) {
  const hours = timeOfDay && HOURS_BY_TIME_OF_DAY[timeOfDay];
  return { date, startHour: hours?.startHour, endHour: hours?.endHour };
}
