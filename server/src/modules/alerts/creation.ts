import { randomUUID } from 'node:crypto';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import { partition } from 'es-toolkit';
import type { Transaction } from '../../db/client.js';
import { isCurrentReading } from '../../reading-rules/guidance.js';
import { createNotification } from '../notifications/service.js';
import type { NewNotification } from '../notifications/tables.js';
import { newestFirstOrder } from '../readings/queries.js';
import { readings, type Reading } from '../readings/tables.js';
import { isActiveGrant } from '../sharing/access.js';
import { grants } from '../sharing/tables.js';
import { users } from '../users/tables.js';
import { removeReadingFromAlerts } from './removal.js';
import { ALERT_FLAGS, getAlertKinds, getEnabledAlertFlags } from './rules.js';
import { alertReadings } from './tables.js';

// Callers must hold `lockUser` on the owner, which keeps the grants unchanged until they commit.

const MAX_SUMMARY_READINGS = 20;

type FlaggedReading = Pick<Reading, 'id' | 'kind' | 'flag' | 'measured_at'>;
type Recipient = Awaited<ReturnType<typeof listRecipients>>[number];

async function listRecipients(tx: Transaction, ownerId: string) {
  const rows = await tx
    .select({ grant: grants, grantee: users })
    .from(grants)
    .innerJoin(users, eq(users.id, grants.grantee_id))
    .where(and(eq(grants.owner_id, ownerId), isActiveGrant));
  return rows
    .map(({ grant, grantee }) => ({
      grant,
      kinds: getAlertKinds(grant),
      flags: getEnabledAlertFlags(grantee),
    }))
    .filter((recipient) => recipient.kinds.length > 0);
}

async function insertAlert(
  tx: Transaction,
  { grant }: Recipient,
  values: Pick<NewNotification, 'type' | 'created_at' | 'has_more_readings'>,
  readingIds: string[],
): Promise<void> {
  const id = randomUUID();
  await createNotification(tx, { ...values, id, user_id: grant.grantee_id, grant_id: grant.id });
  await tx.insert(alertReadings).values(
    readingIds.map((readingId) => ({
      notification_id: id,
      owner_id: grant.owner_id,
      reading_id: readingId,
    })),
  );
}

/** Creates one summary of the newest readings that meet `condition` and concern the recipient. */
async function createSummary(tx: Transaction, recipient: Recipient, condition: SQL, now: Date) {
  const rows = await tx
    .select({ id: readings.id })
    .from(readings)
    .where(
      and(
        eq(readings.owner_id, recipient.grant.owner_id),
        inArray(readings.kind, recipient.kinds),
        inArray(readings.flag, recipient.flags),
        condition,
      ),
    )
    .orderBy(...newestFirstOrder)
    .limit(MAX_SUMMARY_READINGS + 1);
  if (rows.length === 0) {
    return;
  }
  const hasMoreReadings = rows.length > MAX_SUMMARY_READINGS;
  await insertAlert(
    tx,
    recipient,
    { type: 'reading_summary', created_at: now, has_more_readings: hasMoreReadings },
    rows.slice(0, MAX_SUMMARY_READINGS).map((row) => row.id),
  );
}

/** Gives each relative one alert per current reading, and one summary of the earlier ones. */
export async function createAlerts(
  tx: Transaction,
  ownerId: string,
  newReadings: FlaggedReading[],
  now: Date,
): Promise<void> {
  const candidates = newReadings.filter((reading) => ALERT_FLAGS.includes(reading.flag));
  if (candidates.length === 0) {
    return;
  }
  const [currentReadings, earlierReadings] = partition(candidates, (reading) =>
    isCurrentReading(reading.measured_at, now),
  );
  const earlierIds = earlierReadings.map((reading) => reading.id);

  for (const recipient of await listRecipients(tx, ownerId)) {
    for (const { id, kind, flag } of currentReadings) {
      if (recipient.kinds.includes(kind) && recipient.flags.includes(flag)) {
        await insertAlert(tx, recipient, { type: 'reading_alert', created_at: now }, [id]);
      }
    }
    if (earlierIds.length > 0) {
      await createSummary(tx, recipient, inArray(readings.id, earlierIds), now);
    }
  }
}

export async function createImportSummaries(
  tx: Transaction,
  ownerId: string,
  importId: string,
  now: Date,
): Promise<void> {
  for (const recipient of await listRecipients(tx, ownerId)) {
    await createSummary(tx, recipient, eq(readings.import_id, importId), now);
  }
}

/** Replaces a reading's alerts when an edit changes its flag or makes it current. */
export async function updateAlerts(tx: Transaction, previous: Reading, edited: Reading, now: Date) {
  const hasBecomeCurrent =
    !isCurrentReading(previous.measured_at, now) && isCurrentReading(edited.measured_at, now);
  if (edited.flag !== previous.flag || hasBecomeCurrent) {
    await removeReadingFromAlerts(tx, edited);
    await createAlerts(tx, edited.owner_id, [edited], now);
  }
}
