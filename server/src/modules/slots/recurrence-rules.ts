import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import type { Context } from '../../dependencies.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { addLocalDays, getLocalDate, type LocalDate } from '../../utils/local-time.js';
import { processDoctorBatches } from '../doctors/batches.js';
import { lockDoctor } from '../doctors/service.js';
import { doctorProfiles } from '../doctors/tables.js';
import { applyAbsences } from './absences.js';
import { arePatternsOverlapping, expandPattern, type WeeklyPattern } from './recurrence.js';
import { recurrenceRules, slots, type RecurrenceRule } from './tables.js';

// Twice the booking window, so that missed daily jobs leave no gap in it.
export const GENERATED_DAY_COUNT = 28;

function getYesterday(now: Date, timeZone: string): LocalDate {
  return addLocalDays(getLocalDate(now, timeZone), -1);
}

export function listRecurrenceRules(db: Executor, doctorId: string): Promise<RecurrenceRule[]> {
  return db
    .select()
    .from(recurrenceRules)
    .where(eq(recurrenceRules.doctor_id, doctorId))
    .orderBy(recurrenceRules.weekdays, recurrenceRules.start_time);
}

export function createRecurrenceRule({ db, now, user }: UserContext, pattern: WeeklyPattern) {
  return db.transaction(async (tx) => {
    const doctor = await lockDoctor(tx, user.id);
    const existingRules = await listRecurrenceRules(tx, doctor.id);
    const conflict = existingRules.find((rule) => arePatternsOverlapping(rule, pattern));
    if (conflict !== undefined) {
      throw new ApiError('recurrence_rule_overlap', `The rule overlaps rule ${conflict.id}`);
    }
    const yesterday = getYesterday(now, doctor.time_zone);
    const rule = await tx
      .insert(recurrenceRules)
      .values({ ...pattern, doctor_id: doctor.id, generated_until: yesterday })
      .returning()
      .then(getSingleRow);
    await generateSlots(tx, rule, doctor.time_zone, now);
    return rule;
  });
}

export function deleteRecurrenceRule({ db, user }: UserContext, ruleId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockDoctor(tx, user.id);
    const isOwnRule = and(eq(recurrenceRules.id, ruleId), eq(recurrenceRules.doctor_id, user.id));
    if ((await tx.$count(recurrenceRules, isOwnRule)) === 0) {
      throw createNotFoundError('recurrence rule', ruleId);
    }
    await deleteGeneratedSlots(tx, ruleId);
    await tx.delete(recurrenceRules).where(isOwnRule);
  });
}

/** Moves a doctor's weekly hours to `timeZone`. The caller must hold `lockDoctor`. */
export async function regenerateSlots(
  tx: Transaction,
  doctorId: string,
  timeZone: string,
  now: Date,
): Promise<void> {
  const yesterday = getYesterday(now, timeZone);
  const rules = await listRecurrenceRules(tx, doctorId);
  // All deletions come first, or one rule's old slots would displace another rule's new ones.
  for (const rule of rules) {
    await deleteGeneratedSlots(tx, rule.id);
  }
  for (const rule of rules) {
    await generateSlots(tx, { ...rule, generated_until: yesterday }, timeZone, now);
  }
}

/** Keeps booked and individually blocked slots, so that no later rule offers those times. */
async function deleteGeneratedSlots(tx: Transaction, ruleId: string): Promise<void> {
  const isReplaceable = or(eq(slots.status, 'free'), isNotNull(slots.absence_id));
  await tx.delete(slots).where(and(eq(slots.recurrence_rule_id, ruleId), isReplaceable));
}

export function extendRecurrenceRules({ db, now }: Context): Promise<void> {
  return processDoctorBatches(db, async (tx, doctorIds) => {
    const rows = await tx
      .select({ rule: recurrenceRules, timeZone: doctorProfiles.time_zone })
      .from(recurrenceRules)
      .innerJoin(doctorProfiles, eq(doctorProfiles.user_id, recurrenceRules.doctor_id))
      .where(inArray(recurrenceRules.doctor_id, doctorIds));
    for (const { rule, timeZone } of rows) {
      await generateSlots(tx, rule, timeZone, now);
    }
  });
}

/** Continues after `rule.generated_until`, so a deleted slot is never generated again. */
async function generateSlots(tx: Transaction, rule: RecurrenceRule, timeZone: string, now: Date) {
  const firstDate = addLocalDays(rule.generated_until, 1);
  const lastDate = addLocalDays(getLocalDate(now, timeZone), GENERATED_DAY_COUNT);
  if (firstDate > lastDate) {
    return;
  }
  const newSlots = expandPattern(rule, { firstDate, lastDate }, timeZone)
    .filter((interval) => interval.starts_at > now)
    .map((interval) => ({ ...interval, doctor_id: rule.doctor_id, recurrence_rule_id: rule.id }));
  if (newSlots.length > 0) {
    // Skips the slots that overlap an existing one.
    const rows = await tx
      .insert(slots)
      .values(newSlots)
      .onConflictDoNothing()
      .returning({ id: slots.id });
    const slotIds = rows.map((row) => row.id);
    await applyAbsences(tx, inArray(slots.id, slotIds));
  }
  await tx
    .update(recurrenceRules)
    .set({ generated_until: lastDate })
    .where(eq(recurrenceRules.id, rule.id));
}
