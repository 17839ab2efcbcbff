import { boolean, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';

export const roleEnum = pgEnum('role', ['patient', 'doctor']);
export const sexEnum = pgEnum('sex', ['female', 'male', 'other']);
export const unitsEnum = pgEnum('units', ['mgdl', 'mmol']);

export const users = pgTable('users', {
  id: defineIdColumn(),
  email: text().notNull().unique(),
  /** Null, and `name` empty, until profile setup. */
  role: roleEnum(),
  name: text().notNull().default(''),
  birth_year: integer(),
  sex: sexEnum(),
  conditions: text().array().notNull().default([]),
  units: unitsEnum().notNull().default('mgdl'),
  notify_appointment_reminders: boolean().notNull().default(true),
  /** For a doctor: new and rescheduled appointments. */
  notify_bookings: boolean().notNull().default(true),
  notify_low_readings: boolean().notNull().default(true),
  notify_very_high_readings: boolean().notNull().default(true),
  created_at: defineInstantColumn().notNull(),
});

export type User = typeof users.$inferSelect;
export type Role = NonNullable<User['role']>;
export type NotificationSetting = Extract<keyof User, `notify_${string}`>;
