import { sql } from 'drizzle-orm';
import { index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';
import { users } from '../users/tables.js';

export const granteeRoleEnum = pgEnum('grantee_role', ['relative', 'doctor']);
export const scopeEnum = pgEnum('scope', ['glucose', 'bp', 'both']);

function defineUserIdColumn() {
  return uuid().references(() => users.id, { onDelete: 'cascade' });
}

export const invites = pgTable(
  'invites',
  {
    id: defineIdColumn(),
    /** Not hashed, because the owner can display an open invite again. */
    code: text().notNull().unique(),
    owner_id: defineUserIdColumn().notNull(),
    grantee_role: granteeRoleEnum().notNull(),
    scope: scopeEnum().notNull(),
    expires_at: defineInstantColumn().notNull(),
    /** Cascades, since a null here would make the code valid again. */
    used_by: defineUserIdColumn(),
  },
  (table) => [index().on(table.owner_id), index().on(table.used_by)],
);

export const grants = pgTable(
  'grants',
  {
    id: defineIdColumn(),
    owner_id: defineUserIdColumn().notNull(),
    grantee_id: defineUserIdColumn().notNull(),
    grantee_role: granteeRoleEnum().notNull(),
    scope: scopeEnum().notNull(),
    created_at: defineInstantColumn().notNull(),
    last_viewed_at: defineInstantColumn(),
    revoked_at: defineInstantColumn(),
  },
  (table) => [
    uniqueIndex('grants_active_pair_index')
      .on(table.owner_id, table.grantee_id)
      .where(sql`${table.revoked_at} is null`),
    index().on(table.owner_id),
    index().on(table.grantee_id, table.owner_id),
  ],
);

export type Invite = typeof invites.$inferSelect;
export type Grant = typeof grants.$inferSelect;
export type Scope = Grant['scope'];
