import { sql } from 'drizzle-orm';
import { date, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { doctorProfiles } from '../doctors/tables.js';

export const slotStatusEnum = pgEnum('slot_status', ['free', 'booked', 'blocked']);

function defineDoctorIdColumn() {
  return uuid()
    .notNull()
    .references(() => doctorProfiles.user_id, { onDelete: 'cascade' });
}

export const recurrenceRules = pgTable(
  'recurrence_rules',
  {
    id: defineIdColumn(),
    doctor_id: defineDoctorIdColumn(),
    /** ISO weekdays: 1 is Monday. */
    weekdays: integer().array().notNull(),
    /** `HH:mm` in the clinic's time zone. */
    start_time: text().notNull(),
    end_time: text().notNull(),
    duration_minutes: integer().notNull(),
    /** The last clinic-local date whose slots were generated. */
    generated_until: date().notNull(),
  },
  (table) => [index().on(table.doctor_id)],
);

export const absences = pgTable(
  'absences',
  {
    id: defineIdColumn(),
    doctor_id: defineDoctorIdColumn(),
    /** Both dates are clinic-local and inclusive. */
    start_date: date().notNull(),
    end_date: date().notNull(),
  },
  (table) => [index().on(table.doctor_id, table.end_date)],
);

/** The `slots_no_overlap` exclusion constraint is in a custom migration; Drizzle cannot declare it. */
export const slots = pgTable(
  'slots',
  {
    id: defineIdColumn(),
    doctor_id: defineDoctorIdColumn(),
    recurrence_rule_id: uuid().references(() => recurrenceRules.id, { onDelete: 'set null' }),
    /** Set only while an absence blocks the slot. */
    absence_id: uuid().references(() => absences.id, { onDelete: 'set null' }),
    starts_at: defineInstantColumn().notNull(),
    ends_at: defineInstantColumn().notNull(),
    status: slotStatusEnum().notNull().default('free'),
  },
  (table) => [
    index('slots_free_index')
      .on(table.doctor_id, table.starts_at)
      .where(sql`${table.status} = 'free'`),
    index().on(table.recurrence_rule_id),
    index()
      .on(table.absence_id)
      .where(sql`${table.absence_id} is not null`),
  ],
);

export type RecurrenceRule = typeof recurrenceRules.$inferSelect;
export type Slot = typeof slots.$inferSelect;
export type UnbookedSlotStatus = Exclude<Slot['status'], 'booked'>;
