import { sql } from 'drizzle-orm';
import { boolean, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { doctorProfiles } from '../doctors/tables.js';
import { slots } from '../slots/tables.js';
import { users } from '../users/tables.js';

export const appointmentStatusEnum = pgEnum('appointment_status', [
  'booked',
  'cancelled_patient',
  'cancelled_doctor',
  'completed',
  'no_show',
]);

/** An appointment outlives its slot and both accounts, so it has its own times and time zone. */
export const appointments = pgTable(
  'appointments',
  {
    id: defineIdColumn(),
    slot_id: uuid().references(() => slots.id, { onDelete: 'set null' }),
    patient_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    doctor_id: uuid().references(() => doctorProfiles.user_id, { onDelete: 'set null' }),
    starts_at: defineInstantColumn().notNull(),
    ends_at: defineInstantColumn().notNull(),
    time_zone: text().notNull(),
    status: appointmentStatusEnum().notNull().default('booked'),
    cancel_reason: text(),
    created_at: defineInstantColumn().notNull(),
    completed_at: defineInstantColumn(),
    /** Reminders due up to this instant are sent or skipped. Null means `created_at`. */
    reminded_until: defineInstantColumn(),
    /** Stays true when the rating is removed, so that it cannot be posted again. */
    rated: boolean().notNull().default(false),
  },
  (table) => [
    // Excludes cancelled appointments, so that their slot can be booked again.
    uniqueIndex('appointments_active_slot_index')
      .on(table.slot_id)
      .where(sql`${table.status} in ('booked', 'completed', 'no_show')`),
    index().on(table.slot_id),
    index().on(table.patient_id, table.starts_at),
    index().on(table.doctor_id, table.starts_at),
  ],
);

export type Appointment = typeof appointments.$inferSelect;
