import { and, eq, gt, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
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
  /** A value, or a column of the outer query in a lateral join. Likewise `timeZone`. */
  doctorId: string | SQLWrapper;
  timeZone: string | SQLWrapper;
  now: Date;
  date?: LocalDate;
  timeOfDay?: TimeOfDay;
}

/** Selects a doctor's free slots within the booking window, earliest first. */
export function selectFreeSlots(db: Executor, filter: FreeSlotFilter) {
  const { doctorId, timeZone, now, date, timeOfDay } = filter;
  const getStartOfDay = (day: SQL) => sql`(${day})::timestamp at time zone ${timeZone}`;
  const today = sql`(${now}::timestamptz at time zone ${timeZone})::date`;

  const conditions = [
    eq(slots.doctor_id, doctorId),
    // A literal, so that the partial index also applies to a prepared statement.
    sql`${slots.status} = 'free'`,
    gt(slots.starts_at, now),
    lt(slots.starts_at, getStartOfDay(sql`${today} + ${BOOKING_WINDOW_DAYS}::int`)),
  ];
  if (date !== undefined) {
    conditions.push(
      gte(slots.starts_at, getStartOfDay(sql`${date}::date`)),
      lt(slots.starts_at, getStartOfDay(sql`${date}::date + 1`)),
    );
  }
  if (timeOfDay !== undefined) {
    const { startHour, endHour } = HOURS_BY_TIME_OF_DAY[timeOfDay];
    const hour = sql`date_part('hour', ${slots.starts_at} at time zone ${timeZone})`;
    conditions.push(gte(hour, startHour), lt(hour, endHour));
  }

  return db
    .select({
      id: slots.id,
      starts_at: slots.starts_at,
      ends_at: slots.ends_at,
      status: slots.status,
    })
    .from(slots)
    .where(and(...conditions))
    .orderBy(slots.starts_at);
}
