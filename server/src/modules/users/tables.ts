import { integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineInstantColumn } from '../../db/columns.js';

export const roleEnum = pgEnum('role', ['patient', 'doctor']);
export const sexEnum = pgEnum('sex', ['female', 'male', 'other']);
export const unitsEnum = pgEnum('units', ['mgdl', 'mmol']);

export const users = pgTable('users', {
  id: defineIdColumn(),
  email: text().notNull().unique(),
  /** Null, and `name` empty, until profile setup. */
  role: roleEnum(),
  name: text().notNull().default(''),
  birth_year: integer(),
  sex: sexEnum(),
  conditions: text().array().notNull().default([]),
  units: unitsEnum().notNull().default('mgdl'),
  created_at: defineInstantColumn().notNull(),
});

export type User = typeof users.$inferSelect;
export type Role = NonNullable<User['role']>;
