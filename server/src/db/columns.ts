import { timestamp, uuid } from 'drizzle-orm/pg-core';

export function defineIdColumn() {
  return uuid().primaryKey().defaultRandom();
}

export function defineInstantColumn() {
  return timestamp({ withTimezone: true, precision: 3 });
}
