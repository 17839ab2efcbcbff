import { integer, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { users } from '../users/tables.js';

export const deviceMakerEnum = pgEnum('device_maker', ['ihealth', 'fora']);
export const deviceKindEnum = pgEnum('device_kind', ['glucometer', 'bp_monitor']);

/** The client chooses `id`, so it is unique per owner: one user's ids never affect another's. */
export const devices = pgTable(
  'devices',
  {
    id: uuid().notNull(),
    owner_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    maker: deviceMakerEnum().notNull(),
    kind: deviceKindEnum().notNull(),
    /** The name that the user sees, such as "FORA 6 Connect". */
    model: text().notNull(),
    ble_id: text().notNull(),
    serial_number: text(),
    /** The owner's user number on a monitor that stores the records of several people. */
    user_number: integer(),
    last_sync_at: defineInstantColumn(),
    last_record_index: integer(),
    /** An unpaired device keeps its row, which names the source of its readings. */
    unpaired_at: defineInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.owner_id, table.id] })],
);

export type Device = typeof devices.$inferSelect;
