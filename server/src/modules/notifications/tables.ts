import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { PUSH_PLATFORMS } from '../../push/sender.js';
import { appointments } from '../appointments/tables.js';
import { sessions } from '../auth/tables.js';
import { grants } from '../sharing/tables.js';
import { users } from '../users/tables.js';

export const notificationTypeEnum = pgEnum('notification_type', [
  'appointment_booked',
  'appointment_rescheduled',
  'appointment_cancelled',
  'appointment_reminder',
  'invite_accepted',
  'reading_alert',
  'reading_summary',
]);
export const pushPlatformEnum = pgEnum('push_platform', PUSH_PLATFORMS);

/** Names are joined when the inbox is read, so a deleted account leaves none behind. */
export const notifications = pgTable(
  'notifications',
  {
    id: defineIdColumn(),
    /** The recipient. */
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: notificationTypeEnum().notNull(),
    appointment_id: uuid().references(() => appointments.id, { onDelete: 'cascade' }),
    /** The appointment's start as of `created_at`. A later reschedule does not change it. */
    starts_at: defineInstantColumn(),
    previous_starts_at: defineInstantColumn(),
    grant_id: uuid().references(() => grants.id, { onDelete: 'cascade' }),
    /** Whether a summary omits older readings because of its size limit. */
    has_more_readings: boolean().notNull().default(false),
    created_at: defineInstantColumn().notNull(),
    read_at: defineInstantColumn(),
  },
  (table) => [
    index().on(table.user_id, table.created_at, table.id),
    index('notifications_unread_index')
      .on(table.user_id)
      .where(sql`${table.read_at} is null`),
    index().on(table.appointment_id),
    index().on(table.grant_id),
    // Makes the notify_booking job idempotent.
    uniqueIndex('notifications_booking_index')
      .on(table.appointment_id)
      .where(sql`${table.type} = 'appointment_booked'`),
  ],
);

export const pushTokens = pgTable('push_tokens', {
  id: defineIdColumn(),
  session_token_hash: text()
    .notNull()
    .unique()
    .references(() => sessions.token_hash, { onDelete: 'cascade' }),
  platform: pushPlatformEnum().notNull(),
  token: text().notNull().unique(),
});

export type Notification = typeof notifications.$inferSelect;
export type NewNotification = typeof notifications.$inferInsert;
export type NotificationType = Notification['type'];
