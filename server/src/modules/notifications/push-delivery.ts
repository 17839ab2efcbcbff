import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/client.js';
import type { Context } from '../../dependencies.js';
import type { JobPayload } from '../../jobs/queue.js';
import { listAlertReadings } from '../alerts/queries.js';
import { appointments } from '../appointments/tables.js';
import { sessions } from '../auth/tables.js';
import { buildPushMessage } from './push-message.js';
import { deletePushToken } from './push-tokens.js';
import { notifications, pushTokens } from './tables.js';

/** Finds nothing when the notification is deleted or the token has left the recipient's sessions. */
async function findDelivery(db: Executor, payload: JobPayload<'deliver_push'>) {
  const [delivery] = await db
    .select({ notification: notifications, appointment: appointments, pushToken: pushTokens })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.user_id, notifications.user_id))
    .innerJoin(pushTokens, eq(pushTokens.session_token_hash, sessions.token_hash))
    .leftJoin(appointments, eq(appointments.id, notifications.appointment_id))
    .where(
      and(eq(notifications.id, payload.notification_id), eq(pushTokens.id, payload.push_token_id)),
    );
  return delivery;
}

/** Throws on a transient failure, so that the job queue retries with exponential backoff. */
export async function deliverPush(
  { db, now, logger, pushSenders }: Context,
  payload: JobPayload<'deliver_push'>,
): Promise<void> {
  const delivery = await findDelivery(db, payload);
  if (delivery === undefined) {
    return;
  }
  const { id, platform, token } = delivery.pushToken;
  const sender = pushSenders[platform];
  const [reading] = await listAlertReadings(db, [payload.notification_id]);
  const message = buildPushMessage({ ...delivery, reading }, now);
  if (sender === undefined || message === undefined) {
    return;
  }

  const result = await sender.sendPush(token, message);
  if (result.status === 'unregistered') {
    await deletePushToken(db, id);
  } else if (result.status === 'failed') {
    logger.error({ platform, reason: result.reason }, 'Push gateway refused the message');
    if (result.isTransient) {
      throw new Error(`The ${platform} push gateway returned ${result.reason}`);
    }
  }
}
