import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { users } from '../users/tables.js';

/** One row per address: a new request replaces the previous code and link. */
export const loginCodes = pgTable('login_codes', {
  email: text().primaryKey(),
  code_hash: text().notNull(),
  link_token_hash: text().notNull().unique(),
  attempt_count: integer().notNull(),
  expires_at: defineInstantColumn().notNull(),
});

export const sessions = pgTable(
  'sessions',
  {
    token_hash: text().primaryKey(),
    user_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    last_used_at: defineInstantColumn().notNull(),
  },
  (table) => [index().on(table.user_id)],
);
