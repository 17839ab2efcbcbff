import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import { defineStatement } from '../../db/statements.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { getVisibleDoctor, lockDoctor } from '../doctors/service.js';
import { applyAbsences } from './absences.js';
import { selectFreeSlots } from './free-slots.js';
import type { SlotInput } from './schemas.js';
import { slots, type Slot, type UnbookedSlotStatus } from './tables.js';

export function assertFutureSlot(startsAt: Date, now: Date): void {
  if (startsAt <= now) {
    throw new ApiError('slot_in_past', `starts_at ${startsAt.toISOString()} is not in the future`);
  }
}

const listFreeSlotsStatement = defineStatement((db) =>
  selectFreeSlots(db, {
    doctorId: sql.placeholder('doctorId'),
    timeZone: sql.placeholder('timeZone'),
  }).prepare('list_free_slots'),
);

export async function listFreeSlots(context: UserContext, doctorId: string) {
  const doctor = await getVisibleDoctor(context, doctorId);
  return listFreeSlotsStatement.execute(context.db, {
    doctorId,
    timeZone: doctor.time_zone,
    now: context.now,
  });
}

export function createSlot({ db, now, user }: UserContext, input: SlotInput): Promise<Slot> {
  assertFutureSlot(input.starts_at, now);
  return db.transaction(async (tx) => {
    // Without the lock, concurrent inserts can deadlock on the exclusion constraint.
    await lockDoctor(tx, user.id);
    const [slot] = await tx
      .insert(slots)
      .values({ ...input, doctor_id: user.id })
      .onConflictDoNothing()
      .returning();
    if (slot === undefined) {
      throw new ApiError('slot_overlap', 'The interval starts_at to ends_at overlaps another slot');
    }
    await applyAbsences(tx, eq(slots.id, slot.id));
    return tx.select().from(slots).where(eq(slots.id, slot.id)).then(getSingleRow);
  });
}

async function lockUnbookedSlot(tx: Transaction, doctorId: string, slotId: string): Promise<Slot> {
  await lockDoctor(tx, doctorId);
  const [slot] = await tx
    .select()
    .from(slots)
    .where(and(eq(slots.id, slotId), eq(slots.doctor_id, doctorId)))
    .for('no key update');
  if (slot === undefined) {
    throw createNotFoundError('slot', slotId);
  }
  if (slot.status === 'booked') {
    throw new ApiError('slot_booked', `Slot ${slotId} has an appointment`);
  }
  return slot;
}

/** Overrides an absence for this slot: deleting the absence no longer changes it. */
export function setSlotStatus(
  { db, now, user }: UserContext,
  slotId: string,
  status: UnbookedSlotStatus,
): Promise<Slot> {
  return db.transaction(async (tx) => {
    const slot = await lockUnbookedSlot(tx, user.id, slotId);
    assertFutureSlot(slot.starts_at, now);
    return tx
      .update(slots)
      .set({ status, absence_id: null })
      .where(eq(slots.id, slotId))
      .returning()
      .then(getSingleRow);
  });
}

export function deleteSlot({ db, user }: UserContext, slotId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUnbookedSlot(tx, user.id, slotId);
    await tx.delete(slots).where(eq(slots.id, slotId));
  });
}
