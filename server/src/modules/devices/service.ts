import { and, desc, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import { getSingleRow } from '../../db/rows.js';
import type { UserContext } from '../../http/route.js';
import { readings, readingTombstones } from '../readings/tables.js';
import type { DeviceInput } from './schemas.js';
import { devices, type Device } from './tables.js';

// Twice the memory of a full meter, because records are not always uploaded in recording order.
const RECENT_READING_COUNT = 2000;

export async function listPairedDevices({ db, user }: UserContext) {
  const pairedDevices = await db
    .select()
    .from(devices)
    .where(and(eq(devices.owner_id, user.id), isNull(devices.unpaired_at)))
    .orderBy(devices.model, devices.id);
  return Promise.all(pairedDevices.map((device) => addRecentReadingIds(db, device)));
}

/** Includes unpaired devices, whose readings may still be queued on a phone. */
export async function listDeviceIds(db: Executor, ownerId: string): Promise<string[]> {
  const rows = await db
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.owner_id, ownerId));
  return rows.map((row) => row.id);
}

export async function saveDevice({ db, user }: UserContext, deviceId: string, input: DeviceInput) {
  const device = await db
    .insert(devices)
    .values({ ...input, id: deviceId, owner_id: user.id })
    .onConflictDoUpdate({
      target: [devices.owner_id, devices.id],
      set: { ...input, unpaired_at: null },
    })
    .returning()
    .then(getSingleRow);
  return addRecentReadingIds(db, device);
}

/** Succeeds for an unknown or unpaired device, so that an offline queue can replay the request. */
export async function unpairDevice({ db, now, user }: UserContext, deviceId: string) {
  await db
    .update(devices)
    .set({ unpaired_at: now })
    .where(and(eq(devices.owner_id, user.id), eq(devices.id, deviceId)));
}

async function addRecentReadingIds(db: Executor, device: Device) {
  const selectIds = (table: typeof readings | typeof readingTombstones) =>
    db
      .select({ id: table.id, created_at: table.created_at })
      .from(table)
      .where(and(eq(table.owner_id, device.owner_id), eq(table.device_id, device.id)))
      .orderBy(desc(table.created_at))
      .limit(RECENT_READING_COUNT);

  // Ordered by arrival, because a meter whose clock was reset dates new records in the past.
  const rows = await selectIds(readings)
    .unionAll(selectIds(readingTombstones))
    .orderBy((row) => desc(row.created_at))
    .limit(RECENT_READING_COUNT);
  return { ...device, recent_reading_ids: rows.map((row) => row.id) };
}
