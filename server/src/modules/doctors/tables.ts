import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from '../users/tables.js';
import { SPECIALTIES } from './specialties.js';

/** The `rank_score` of a doctor without ratings or completed appointments. */
export const PRIOR_RATING = 3.5;

export const specialtyEnum = pgEnum('specialty', SPECIALTIES);

export const doctorProfiles = pgTable(
  'doctor_profiles',
  {
    user_id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    specialty: specialtyEnum().notNull(),
    clinic_name: text().notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    time_zone: text().notNull(),
    /** In whole units of `currency`. */
    fee: integer(),
    currency: text().notNull(),
    bio: text().notNull(),
    /** Relative to the server's base URL. */
    photo_url: text(),
    verified: boolean().notNull().default(false),
    rating_avg: doublePrecision(),
    rating_count: integer().notNull().default(0),
    /** Number of ratings with 1 to 5 stars, in that order. */
    rating_histogram: integer().array().notNull().default([0, 0, 0, 0, 0]),
    rank_score: doublePrecision().notNull().default(PRIOR_RATING),
    /** Search keys of the user's name. */
    search_keys: text().array().notNull(),
  },
  // Search reads a dense area in rank order and stops after one page, and a sparse area by location.
  (table) => [
    index('doctor_profiles_rank_index')
      .on(table.rank_score.desc().nullsFirst(), table.lat, table.lng)
      .where(sql`${table.verified}`),
    index('doctor_profiles_specialty_rank_index')
      .on(table.specialty, table.rank_score.desc().nullsFirst(), table.lat, table.lng)
      .where(sql`${table.verified}`),
    index()
      .on(table.lat, table.lng)
      .where(sql`${table.verified}`),
    index()
      .using('gin', table.search_keys)
      .where(sql`${table.verified}`),
  ],
);

const defineBytesColumn = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const doctorPhotos = pgTable('doctor_photos', {
  doctor_id: uuid()
    .primaryKey()
    .references(() => doctorProfiles.user_id, { onDelete: 'cascade' }),
  /** New for each upload, so that a photo URL is immutable and cannot be guessed. */
  id: uuid().notNull().unique(),
  jpeg: defineBytesColumn().notNull(),
});
