import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/client.js';
import { enqueueJobs } from '../../jobs/queue.js';
import { users, type NotificationSetting } from '../users/tables.js';
import { listPushTokens } from './push-tokens.js';
import { notifications, type NewNotification } from './tables.js';

/**
 * Adds a notification to the inbox and enqueues a push for each of the recipient's phones, in the
 * transaction of its cause. Does nothing when the recipient has disabled `setting`.
 */
export async function createNotification(
  tx: Transaction,
  values: NewNotification,
  setting?: NotificationSetting,
): Promise<void> {
  if (setting !== undefined && !(await isSettingEnabled(tx, values.user_id, setting))) {
    return;
  }
  const [notification] = await tx
    .insert(notifications)
    .values(values)
    .onConflictDoNothing()
    .returning();
  if (notification === undefined) {
    return;
  }
  // One job per token, so that a retry does not repeat the push to the other phones.
  const pushTokens = await listPushTokens(tx, notification.user_id);
  await enqueueJobs(
    tx,
    pushTokens.map((pushToken) => ({
      identifier: 'deliver_push',
      payload: { notification_id: notification.id, push_token_id: pushToken.id },
      run_at: notification.created_at,
    })),
  );
}

async function isSettingEnabled(tx: Transaction, userId: string, setting: NotificationSetting) {
  return (await tx.$count(users, and(eq(users.id, userId), eq(users[setting], true)))) > 0;
}
