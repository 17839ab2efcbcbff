import { ApiError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { getVisibleDoctor, lockDoctor } from '../doctors/service.js';
import { selectFreeSlots } from './free-slots.js';
import type { SlotInput } from './schemas.js';
import { slots, type Slot } from './tables.js';

export function assertFutureSlot(startsAt: Date, now: Date): void {
  if (startsAt <= now) {
    throw new ApiError('slot_in_past', `starts_at ${startsAt.toISOString()} is not in the future`);
  }
}

export async function listFreeSlots(context: UserContext, doctorId: string) {
  const doctor = await getVisibleDoctor(context, doctorId);
  return selectFreeSlots(context.db, { doctorId, timeZone: doctor.time_zone, now: context.now });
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
    return slot;
  });
}
