import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineInstantColumn } from '../../db/columns.js';
import { FLAGS } from '../../reading-rules/flags.js';
import { devices } from '../devices/tables.js';
import { imports } from '../imports/tables.js';
import { users } from '../users/tables.js';

export const readingKindEnum = pgEnum('reading_kind', ['glucose', 'bp']);
export const readingSourceEnum = pgEnum('reading_source', ['device', 'manual']);
export const flagEnum = pgEnum('flag', FLAGS);
export const mealContextEnum = pgEnum('meal_context', [
  'fasting',
  'before_meal',
  'after_meal',
  'random',
]);

/** The client chooses `id`, so it is unique per owner: one user's ids never affect another's. */
export const readings = pgTable(
  'readings',
  {
    id: uuid().notNull(),
    owner_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    measured_at: defineInstantColumn().notNull(),
    created_at: defineInstantColumn().notNull(),
    kind: readingKindEnum().notNull(),
    flag: flagEnum().notNull(),
    source: readingSourceEnum().notNull(),
    /** Local time at the measurement minus UTC: 60 for +01:00. */
    utc_offset_minutes: smallint().notNull(),
    systolic: smallint(),
    diastolic: smallint(),
    pulse: smallint(),
    glucose_mgdl: doublePrecision(),
    meal_context: mealContextEnum(),
    device_id: uuid(),
    import_id: uuid().references(() => imports.id, { onDelete: 'cascade' }),
    note: text(),
  },
  (table) => [
    primaryKey({ columns: [table.owner_id, table.id] }),
    foreignKey({
      columns: [table.owner_id, table.device_id],
      foreignColumns: [devices.owner_id, devices.id],
    }),
    index().on(table.owner_id, table.measured_at, table.id),
    index().on(table.owner_id, table.kind, table.measured_at, table.id),
    index()
      .on(table.import_id)
      .where(sql`${table.import_id} is not null`),
    index()
      .on(table.owner_id, table.device_id, table.created_at)
      .where(sql`${table.device_id} is not null`),
    index('readings_alert_index')
      .on(table.owner_id, table.measured_at, table.id)
      .where(sql`${table.flag} in ('low', 'very_high')`),
    // Without coalesce, a null value would make every row distinct.
    uniqueIndex('readings_device_record_index')
      .on(
        table.owner_id,
        table.device_id,
        table.measured_at,
        sql`coalesce(${table.glucose_mgdl}, 0)`,
        sql`coalesce(${table.systolic}, 0)`,
        sql`coalesce(${table.diastolic}, 0)`,
        sql`coalesce(${table.pulse}, 0)`,
      )
      .where(sql`${table.device_id} is not null`),
  ],
);

/** The ids of deleted readings, which a replayed upload or a device sync must not restore. */
export const readingTombstones = pgTable(
  'reading_tombstones',
  {
    id: uuid().notNull(),
    owner_id: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    device_id: uuid(),
    created_at: defineInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.owner_id, table.id] })],
);

export type Reading = typeof readings.$inferSelect;
export type ReadingKind = Reading['kind'];
export type MealContext = NonNullable<Reading['meal_context']>;
