import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import type { Context } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { addLocalDays, getLocalDate } from '../../utils/local-time.js';
import { lockDoctor } from '../doctors/service.js';
import { arePatternsOverlapping, expandPattern, type WeeklyPattern } from './recurrence.js';
import { recurrenceRules, slots, type RecurrenceRule } from './tables.js';

// Twice the booking window, so that missed daily jobs leave no gap in it.
const GENERATED_DAY_COUNT = 28;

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
    const yesterday = addLocalDays(getLocalDate(now, doctor.time_zone), -1);
    const rule = await tx
      .insert(recurrenceRules)
      .values({ ...pattern, doctor_id: doctor.id, generated_until: yesterday })
      .returning()
      .then(getSingleRow);
    await generateSlots(tx, rule, doctor.time_zone, now);
    return rule;
  });
}

export async function extendRecurrenceRules({ db, now }: Context): Promise<void> {
  const doctors = await db.selectDistinct({ id: recurrenceRules.doctor_id }).from(recurrenceRules);
  for (const { id } of doctors) {
    await db.transaction(async (tx) => {
      const doctor = await lockDoctor(tx, id);
      for (const rule of await listRecurrenceRules(tx, id)) {
        await generateSlots(tx, rule, doctor.time_zone, now);
      }
    });
  }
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
    await tx.insert(slots).values(newSlots).onConflictDoNothing();
  }
  await tx
    .update(recurrenceRules)
    .set({ generated_until: lastDate })
    .where(eq(recurrenceRules.id, rule.id));
}
