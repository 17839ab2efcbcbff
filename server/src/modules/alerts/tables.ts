import { foreignKey, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { notifications } from '../notifications/tables.js';
import { readings } from '../readings/tables.js';

/** An alert references its readings and copies no value, so it follows their edits and deletion. */
export const alertReadings = pgTable(
  'alert_readings',
  {
    notification_id: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    owner_id: uuid().notNull(),
    reading_id: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.notification_id, table.reading_id] }),
    foreignKey({
      columns: [table.owner_id, table.reading_id],
      foreignColumns: [readings.owner_id, readings.id],
    }).onDelete('cascade'),
    index().on(table.owner_id, table.reading_id),
  ],
);
