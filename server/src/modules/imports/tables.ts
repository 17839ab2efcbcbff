import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { users } from '../users/tables.js';

/** Deleting an import deletes its readings without tombstones, so its file can be imported again. */
export const imports = pgTable(
  'imports',
  {
    id: defineIdColumn(),
    owner_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    created_at: defineInstantColumn().notNull(),
    file_name: text(),
    created_count: integer().notNull().default(0),
    glucose_count: integer().notNull().default(0),
    bp_count: integer().notNull().default(0),
    first_date: date(),
    last_date: date(),
  },
  (table) => [index().on(table.owner_id)],
);
