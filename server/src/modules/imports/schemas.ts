import { z } from 'zod';
import {
  createTextSchema,
  idSchema,
  instantOutputSchema,
  timeZoneSchema,
} from '../../http/schemas.js';
import { flagEnum, mealContextEnum, readingKindEnum } from '../readings/tables.js';
import { unitsEnum } from '../users/tables.js';
import { DATE_ORDERS } from './timestamps.js';

export const importQuerySchema = z.object({
  time_zone: timeZoneSchema.describe('Applies to times that have no zone or offset in the file'),
  dry_run: z.stringbool().optional().describe('If true, returns the result and stores nothing'),
  date_order: z.enum(DATE_ORDERS).optional().describe('Answers import_date_order_required'),
  units: z.enum(unitsEnum.enumValues).optional().describe('Answers import_units_required'),
  file_name: createTextSchema(255).optional(),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

/** Describes the created readings, without duplicates. */
const totalsSchema = z.object({
  created_count: z.int(),
  glucose_count: z.int(),
  bp_count: z.int(),
  first_date: z.iso.date().nullable(),
  last_date: z.iso.date().nullable(),
});

export const importSchema = totalsSchema
  .extend({ id: idSchema, file_name: z.string().nullable(), created_at: instantOutputSchema })
  .meta({ id: 'Import' });

const previewReadingSchema = z
  .object({
    kind: z.enum(readingKindEnum.enumValues),
    glucose_mgdl: z.number().nullable(),
    systolic: z.int().nullable(),
    diastolic: z.int().nullable(),
    pulse: z.int().nullable(),
    meal_context: z.enum(mealContextEnum.enumValues).nullable(),
    measured_at: instantOutputSchema,
    utc_offset_minutes: z.int(),
    note: z.string().nullable(),
    flag: z.enum(flagEnum.enumValues),
  })
  .meta({ id: 'ImportPreviewReading' });

export const importResultSchema = totalsSchema
  .extend({
    id: idSchema.nullable().describe('Null for a dry run and when no reading is created'),
    units: z.enum(unitsEnum.enumValues).nullable().describe('Null for a file without glucose'),
    duplicate_count: z.int(),
    skipped_count: z.int(),
    first_readings: z.array(previewReadingSchema),
    skipped_rows: z
      .array(z.object({ line: z.int(), reason: z.string() }))
      .describe('The first skipped rows, each with a user-facing reason'),
  })
  .meta({ id: 'ImportResult' });
export type ImportResult = z.input<typeof importResultSchema>;
