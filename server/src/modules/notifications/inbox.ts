import { and, desc, eq, inArray, isNull, lt, sql } from 'drizzle-orm';
import { invariant } from 'es-toolkit';
import type { Executor } from '../../db/client.js';
import { createPage, decodeCursor, instantSortKeySchema } from '../../http/pagination.js';
import type { UserContext } from '../../http/route.js';
import { patients } from '../appointments/queries.js';
import { appointments } from '../appointments/tables.js';
import { users } from '../users/tables.js';
import type { InboxItem } from './schemas.js';
import { notifications } from './tables.js';

const PAGE_SIZE = 20;

function selectNotifications(db: Executor) {
  return db
    .select({
      notification: notifications,
      appointment: appointments,
      doctor_name: users.name,
      patient_name: patients.name,
    })
    .from(notifications)
    .leftJoin(appointments, eq(appointments.id, notifications.appointment_id))
    .leftJoin(users, eq(users.id, appointments.doctor_id))
    .leftJoin(patients, eq(patients.id, appointments.patient_id));
}

type NotificationRow = Awaited<ReturnType<typeof selectNotifications>>[number];

function serializeNotification(row: NotificationRow): InboxItem {
  const { notification, appointment, doctor_name, patient_name } = row;
  const { id, type, starts_at, previous_starts_at } = notification;
  invariant(appointment && starts_at, `Notification ${id} has no appointment_id or starts_at`);
  const item = {
    ...notification,
    starts_at,
    appointment: { ...appointment, doctor_name, patient_name },
  };
  if (type === 'appointment_rescheduled') {
    invariant(previous_starts_at, `Notification ${id} has no previous_starts_at`);
    return { ...item, type, previous_starts_at };
  }
  return { ...item, type };
}

function buildUnreadCondition(userId: string) {
  return and(eq(notifications.user_id, userId), isNull(notifications.read_at));
}

export async function listNotifications({ db, user }: UserContext, cursor?: string) {
  const { id, user_id, created_at } = notifications;
  const cursorCondition = cursor
    ? lt(sql`(${created_at}, ${id})`, decodeCursor(cursor, instantSortKeySchema))
    : undefined;
  const rows = await selectNotifications(db)
    .where(and(eq(user_id, user.id), cursorCondition))
    .orderBy(desc(created_at), desc(id))
    .limit(PAGE_SIZE + 1);

  return {
    ...createPage(rows.map(serializeNotification), PAGE_SIZE, (item) => [item.created_at, item.id]),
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
