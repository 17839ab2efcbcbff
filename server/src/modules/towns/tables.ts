import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const towns = pgTable(
  'towns',
  {
    /** The GeoNames id. */
    id: integer().primaryKey(),
    name: text().notNull(),
    region: text(),
    country: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    population: integer().notNull(),
    /** Normalized words of name, region and country, each preceded by a space. */
    search_label: text().notNull(),
    search_keys: text().array().notNull(),
  },
  (table) => [index().using('gin', table.search_keys)],
);
