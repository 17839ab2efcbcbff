import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { defineStatement } from '../../db/statements.js';
import { ApiError, createNotFoundError } from '../../http/errors.js';
import { doctorProfiles } from '../doctors/tables.js';
import { applyAbsences } from './absences.js';
import { assertFutureSlot } from './service.js';
import { slots, type Slot, type UnbookedSlotStatus } from './tables.js';

export interface ReservedSlot extends Slot {
  time_zone: string;
}

const hasVerifiedDoctor = and(
  eq(doctorProfiles.user_id, slots.doctor_id),
  eq(doctorProfiles.verified, true),
);

const reserveSlotStatement = defineStatement((db) =>
  db
    .update(slots)
    .set({ status: 'booked' })
    .from(doctorProfiles)
    .where(
      and(eq(slots.id, sql.placeholder('slotId')), eq(slots.status, 'free'), hasVerifiedDoctor),
    )
    .returning({ ...getTableColumns(slots), time_zone: doctorProfiles.time_zone })
    .prepare('reserve_slot'),
);

/** Moves a slot from free to booked. Of concurrent calls for one slot, exactly one succeeds. */
export async function reserveSlot(
  tx: Transaction,
  slotId: string,
  now: Date,
): Promise<ReservedSlot> {
  const [slot] = await reserveSlotStatement.execute(tx, { slotId });
  if (slot === undefined) {
    throw (await isSlotVisible(tx, slotId))
      ? new ApiError('slot_taken', 'Slot just taken')
      : createNotFoundError('slot', slotId);
  }
  assertFutureSlot(slot.starts_at, now);
  return slot;
}

async function isSlotVisible(tx: Transaction, slotId: string): Promise<boolean> {
  const rows = await tx
    .select({ id: slots.id })
    .from(slots)
    .innerJoin(doctorProfiles, hasVerifiedDoctor)
    .where(eq(slots.id, slotId));
  return rows.length > 0;
}

/** Ends a reservation. A slot inside an absence is blocked, whatever `status` is. */
export async function releaseSlot(
  tx: Transaction,
  slotId: string | null,
  status: UnbookedSlotStatus,
): Promise<void> {
  if (slotId === null) {
    return;
  }
  await tx.update(slots).set({ status }).where(eq(slots.id, slotId));
  await applyAbsences(tx, eq(slots.id, slotId));
}
