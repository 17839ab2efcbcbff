import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { devices } from '../devices/tables.js';
import { isReadingDevice, newestFirstOrder, readingColumns } from '../readings/queries.js';
import { readings } from '../readings/tables.js';
import { alertReadings } from './tables.js';

export const isReferencedReading = and(
  eq(readings.owner_id, alertReadings.owner_id),
  eq(readings.id, alertReadings.reading_id),
);

/** Returns the readings of the given notifications, newest first. */
export function listAlertReadings(db: Executor, notificationIds: string[]) {
  return db
    .select({ ...readingColumns, notification_id: alertReadings.notification_id })
    .from(alertReadings)
    .innerJoin(readings, isReferencedReading)
    .leftJoin(devices, isReadingDevice)
    .where(inArray(alertReadings.notification_id, notificationIds))
    .orderBy(...newestFirstOrder);
}
