import {
  and,
  eq,
  getTableColumns,
  gt,
  gte,
  lte,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { ApiError, createInputError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { getLocalDate } from '../../utils/local-time.js';
import { appointments } from '../appointments/tables.js';
import { lockDoctor } from '../doctors/service.js';
import { doctorProfiles } from '../doctors/tables.js';
import type { AbsenceInput } from './schemas.js';
import { absences, slots } from './tables.js';

/** Requires `absences` and the doctor's row of `doctor_profiles` in the query. */
function buildDuringAbsenceCondition(instant: SQLWrapper): SQL {
  return sql`(${instant} at time zone ${doctorProfiles.time_zone})::date
    between ${absences.start_date} and ${absences.end_date}`;
}

/**
 * Blocks the free slots that start during an absence. `condition` selects the slots or absences to
 * consider. The caller must hold `lockDoctor`.
 */
export async function applyAbsences(tx: Transaction, condition: SQL): Promise<void> {
  await tx
    .update(slots)
    .set({ status: 'blocked', absence_id: sql`${absences.id}` })
    .from(absences)
    .innerJoin(doctorProfiles, eq(doctorProfiles.user_id, absences.doctor_id))
    .where(
      and(
        condition,
        eq(slots.doctor_id, absences.doctor_id),
        eq(slots.status, 'free'),
        buildDuringAbsenceCondition(slots.starts_at),
      ),
    );
}

function selectAbsences({ db, now }: UserContext) {
  const bookedCount = db.$count(
    appointments,
    and(
      eq(appointments.doctor_id, absences.doctor_id),
      eq(appointments.status, 'booked'),
      gt(appointments.starts_at, now),
      buildDuringAbsenceCondition(appointments.starts_at),
    ),
  );
  return db
    .select({ ...getTableColumns(absences), booked_count: bookedCount })
    .from(absences)
    .innerJoin(doctorProfiles, eq(doctorProfiles.user_id, absences.doctor_id));
}

export function listAbsences(context: UserContext) {
  const today = sql`(${context.now}::timestamptz at time zone ${doctorProfiles.time_zone})::date`;
  return selectAbsences(context)
    .where(and(eq(absences.doctor_id, context.user.id), gte(absences.end_date, today)))
    .orderBy(absences.start_date);
}

/** A slot refers to one absence only, so absences must not overlap. */
async function assertNoOverlap(tx: Transaction, doctorId: string, input: AbsenceInput) {
  const [conflict] = await tx
    .select({ id: absences.id })
    .from(absences)
    .where(
      and(
        eq(absences.doctor_id, doctorId),
        lte(absences.start_date, input.end_date),
        gte(absences.end_date, input.start_date),
      ),
    );
  if (conflict !== undefined) {
    throw new ApiError('absence_overlap', `The date range overlaps absence ${conflict.id}`);
  }
}

export async function createAbsence(context: UserContext, input: AbsenceInput) {
  const absenceId = await context.db.transaction(async (tx) => {
    const doctor = await lockDoctor(tx, context.user.id);
    if (input.end_date < getLocalDate(context.now, doctor.time_zone)) {
      throw createInputError({ end_date: 'Choose today or a later day' });
    }
    await assertNoOverlap(tx, doctor.id, input);
    const { id } = await tx
      .insert(absences)
      .values({ ...input, doctor_id: doctor.id })
      .returning()
      .then(getSingleRow);
    await applyAbsences(tx, eq(absences.id, id));
    return id;
  });
  return selectAbsences(context).where(eq(absences.id, absenceId)).then(getSingleRow);
}

export function deleteAbsence({ db, user }: UserContext, absenceId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockDoctor(tx, user.id);
    const isOwnAbsence = and(eq(absences.id, absenceId), eq(absences.doctor_id, user.id));
    if ((await tx.$count(absences, isOwnAbsence)) === 0) {
      throw createNotFoundError('absence', absenceId);
    }
    await tx
      .update(slots)
      .set({ status: 'free', absence_id: null })
      .where(eq(slots.absence_id, absenceId));
    await tx.delete(absences).where(isOwnAbsence);
  });
}
