import { and, desc, eq, inArray, isNull } from 'drizzle-orm';
import { buildCursorCondition, createPage } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { buildInboxItems, selectNotifications } from './inbox-items.js';
import { notifications } from './tables.js';

const PAGE_SIZE = 20;

function buildUnreadCondition(userId: string) {
  return and(eq(notifications.user_id, userId), isNull(notifications.read_at));
}

export async function listNotifications({ db, user }: UserContext, cursor?: string) {
  const { id, user_id, created_at } = notifications;
  const cursorCondition = buildCursorCondition([created_at, id], cursor);
  const rows = await selectNotifications(db)
    .where(and(eq(user_id, user.id), cursorCondition))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);
  const page = createPage(rows, PAGE_SIZE, ({ notification }) => [
    notification.created_at,
    notification.id,
  ]);

  return {
    ...page,
    items: await buildInboxItems(db, page.items),
    unread_count: await db.$count(notifications, buildUnreadCondition(user.id)),
  };
}

/** Marks all of the caller's notifications when `ids` is undefined. */
export async function markNotificationsRead({ db, now, user }: UserContext, ids?: string[]) {
  const isUnread = buildUnreadCondition(user.id);
  await db
    .update(notifications)
    .set({ read_at: now })
    .where(and(isUnread, ids && inArray(notifications.id, ids)));
  return { unread_count: await db.$count(notifications, isUnread) };
}
