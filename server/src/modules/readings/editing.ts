import { ApiError, createInputError } from '../../http/errors.js';
import type { UserContext } from '../../http/route.js';
import { getFlag } from '../../reading-rules/flags.js';
import { updateAlerts } from '../alerts/creation.js';
import { deleteEmptyAlerts } from '../alerts/removal.js';
import { lockUser } from '../users/lock.js';
import { buildKeyCondition, getReading } from './queries.js';
import type { ReadingChanges } from './schemas.js';
import { readings, readingTombstones } from './tables.js';
import { validateReading } from './validation.js';

export function updateReading(context: UserContext, readingId: string, changes: ReadingChanges) {
  const { db, now, user } = context;
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const previousReading = await getReading(tx, user.id, readingId);
    const reading = { ...previousReading, ...changes };
    if (reading.source === 'device') {
      throw new ApiError('reading_not_editable', `Reading ${readingId} has source device`);
    }
    const fieldErrors = validateReading(context, reading);
    if (Object.keys(fieldErrors).length > 0) {
      throw createInputError(fieldErrors);
    }
    const flag = getFlag(reading);
    await tx
      .update(readings)
      .set({ ...changes, flag })
      .where(buildKeyCondition(user.id, readingId));
    const editedReading = { ...reading, flag };
    await updateAlerts(tx, previousReading, editedReading, now);
    return editedReading;
  });
}

/** An unknown id also gets a tombstone, because its upload may still be in flight. */
export function deleteReading(
  { db, now, user }: UserContext,
  readingId: string,
  deviceId?: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    const [reading] = await tx
      .delete(readings)
      .where(buildKeyCondition(user.id, readingId))
      .returning();
    await tx
      .insert(readingTombstones)
      .values({
        id: readingId,
        owner_id: user.id,
        device_id: reading ? reading.device_id : deviceId,
        created_at: now,
      })
      .onConflictDoNothing();
    await deleteEmptyAlerts(tx, user.id);
  });
}
