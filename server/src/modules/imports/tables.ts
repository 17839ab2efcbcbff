import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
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
  },
  (table) => [index().on(table.owner_id)],
);
