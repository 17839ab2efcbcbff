import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { appointments } from '../appointments/tables.js';
import { doctorProfiles } from '../doctors/tables.js';
import { users } from '../users/tables.js';

/** A rating outlives its author's account, so that the doctor's score stays the same. */
export const ratings = pgTable(
  'ratings',
  {
    id: defineIdColumn(),
    appointment_id: uuid()
      .notNull()
      .unique()
      .references(() => appointments.id),
    patient_id: uuid().references(() => users.id, { onDelete: 'set null' }),
    doctor_id: uuid().references(() => doctorProfiles.user_id, { onDelete: 'set null' }),
    stars: integer().notNull(),
    feedback: text(),
    created_at: defineInstantColumn().notNull(),
    updated_at: defineInstantColumn().notNull(),
  },
  (table) => [
    check('ratings_stars_range', sql`${table.stars} between 1 and 5`),
    index().on(table.doctor_id, table.created_at, table.id),
    index().on(table.patient_id),
  ],
);

export type Rating = typeof ratings.$inferSelect;
