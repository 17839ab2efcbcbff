import { z } from 'zod';
import { fieldErrorsSchema } from '../../http/errors.js';
import { cursorSchema } from '../../http/pagination.js';
import {
  createOptionalTextSchema,
  idSchema,
  instantInputSchema,
  instantOutputSchema,
} from '../../http/schemas.js';
import { MAX_BATCH_SIZE, MAX_NOTE_LENGTH } from '../../reading-rules/limits.js';
import { MAX_UTC_OFFSET_MINUTES } from '../../utils/local-time.js';
import { flagEnum, mealContextEnum, readingKindEnum, readingSourceEnum } from './tables.js';

export const readingKindSchema = z.enum(readingKindEnum.enumValues).meta({ id: 'ReadingKind' });
const flagSchema = z.enum(flagEnum.enumValues).meta({ id: 'Flag' });
export const mealContextSchema = z.enum(mealContextEnum.enumValues).meta({ id: 'MealContext' });

/** The values of a reading or of an aggregate. Those of the other kind are null. */
export const flaggedValuesSchema = z
  .object({
    glucose_mgdl: z.number().nullable(),
    systolic: z.number().nullable(),
    diastolic: z.number().nullable(),
    pulse: z.number().nullable(),
    flag: flagSchema,
  })
  .meta({ id: 'FlaggedValues' });

export const readingSchema = z
  .object({
    id: z.string(),
    kind: readingKindSchema,
    ...flaggedValuesSchema.shape,
    meal_context: mealContextSchema.nullable(),
    measured_at: instantOutputSchema,
    utc_offset_minutes: z.number(),
    source: z.enum(readingSourceEnum.enumValues),
    device_id: z.string().nullable(),
    device_name: z.string().nullable(),
    import_id: z.string().nullable(),
    note: z.string().nullable(),
  })
  .meta({ id: 'Reading' });

export const latestReadingsSchema = z
  .object({
    kinds: z.array(readingKindSchema).describe('The kinds that the caller may read.'),
    glucose: readingSchema.nullable(),
    bp: readingSchema.nullable(),
  })
  .meta({ id: 'LatestReadings' });

const editableFieldsSchema = z.object({
  glucose_mgdl: z.number().nullish(),
  systolic: z.number().nullish(),
  diastolic: z.number().nullish(),
  pulse: z.number().nullish(),
  meal_context: z.enum(mealContextEnum.enumValues).nullish(),
  measured_at: instantInputSchema,
  utc_offset_minutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  note: createOptionalTextSchema(MAX_NOTE_LENGTH),
});

export const readingChangesSchema = editableFieldsSchema.partial().meta({ id: 'ReadingChanges' });
export type ReadingChanges = z.output<typeof readingChangesSchema>;

export const readingInputSchema = editableFieldsSchema.extend({
  id: idSchema,
  kind: z.enum(readingKindEnum.enumValues),
  source: z.enum(readingSourceEnum.enumValues),
  device_id: idSchema.nullish(),
});

// Documented as readingInputSchema but parsed by the handler, so that one malformed reading does
// not fail the request.
const { type, properties, required } = z.toJSONSchema(readingInputSchema, { io: 'input' });
const batchItemSchema = z.unknown().meta({ id: 'ReadingInput', type, properties, required });

export const batchInputSchema = z.object({
  readings: z.array(batchItemSchema).max(MAX_BATCH_SIZE),
});

const uploadResultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['created', 'duplicate', 'rejected']),
    field_errors: fieldErrorsSchema.optional(),
  })
  .meta({ id: 'UploadResult' });
export type UploadResult = z.output<typeof uploadResultSchema>;

export const batchResultSchema = z.object({ results: z.array(uploadResultSchema) });

export const readingQuerySchema = z.object({
  kind: readingKindSchema.optional(),
  cursor: cursorSchema,
});
export type ReadingQuery = z.output<typeof readingQuerySchema>;

export const deletionQuerySchema = z.object({
  device_id: idSchema
    .optional()
    .describe("Lists a reading that was never uploaded in this device's `recent_reading_ids`."),
});

export const readingParamsSchema = z.object({ id: idSchema, reading_id: idSchema });
