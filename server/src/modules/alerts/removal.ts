import { and, eq, exists, inArray, notExists, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { notifications } from '../notifications/tables.js';
import { readings, type Reading } from '../readings/tables.js';
import { grants, type Grant } from '../sharing/tables.js';
import { isReferencedReading } from './queries.js';
import { getAlertKinds } from './rules.js';
import { alertReadings } from './tables.js';

// Callers must hold `lockUser` on the owner.

/** Deletes the alerts and summaries about the owner that no longer reference any reading. */
export async function deleteEmptyAlerts(tx: Transaction, ownerId: string): Promise<void> {
  const grantIds = tx.select({ id: grants.id }).from(grants).where(eq(grants.owner_id, ownerId));
  const references = tx
    .select()
    .from(alertReadings)
    .where(eq(alertReadings.notification_id, notifications.id));
  await tx
    .delete(notifications)
    .where(
      and(
        inArray(notifications.grant_id, grantIds),
        inArray(notifications.type, ['reading_alert', 'reading_summary']),
        notExists(references),
      ),
    );
}

export async function removeReadingFromAlerts(tx: Transaction, { id, owner_id }: Reading) {
  await tx
    .delete(alertReadings)
    .where(and(eq(alertReadings.owner_id, owner_id), eq(alertReadings.reading_id, id)));
  await deleteEmptyAlerts(tx, owner_id);
}

/** Removes from the grantee's inbox the readings that the changed `grant` no longer covers. */
export async function deleteUnauthorizedAlerts(tx: Transaction, grant: Grant): Promise<void> {
  const notificationIds = tx
    .select({ id: notifications.id })
    .from(notifications)
    .where(eq(notifications.grant_id, grant.id));
  const unauthorizedReading = tx
    .select()
    .from(readings)
    .where(and(isReferencedReading, notInArray(readings.kind, getAlertKinds(grant))));
  await tx
    .delete(alertReadings)
    .where(
      and(inArray(alertReadings.notification_id, notificationIds), exists(unauthorizedReading)),
    );
  await deleteEmptyAlerts(tx, grant.owner_id);
}
