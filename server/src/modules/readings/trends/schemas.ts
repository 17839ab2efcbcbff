import { z } from 'zod';
import { instantOutputSchema } from '../../../http/schemas.js';
import {
  flaggedValuesSchema,
  mealContextSchema,
  readingKindSchema,
  readingSchema,
} from '../schemas.js';

export const trendRangeSchema = z.enum(['7d', '30d', '90d', 'all']).meta({ id: 'TrendRange' });
export type TrendRange = z.output<typeof trendRangeSchema>;

export const trendQuerySchema = z.object({ kind: readingKindSchema, range: trendRangeSchema });
export type TrendQuery = z.output<typeof trendQuerySchema>;

const summarySchema = z.object({
  reading_count: z.number(),
  min: flaggedValuesSchema,
  mean: flaggedValuesSchema,
  max: flaggedValuesSchema,
});
export type Summary = z.output<typeof summarySchema>;

const groupNameSchema = z.enum([...mealContextSchema.options, 'morning', 'evening']);
export type GroupName = z.output<typeof groupNameSchema>;
export const GROUP_NAMES = groupNameSchema.options;

const statisticsSchema = z
  .object({
    ...summarySchema.shape,
    day_count: z.number().describe('Local dates with at least one reading.'),
    device_reading_count: z.number(),
    glucose_band_counts: z
      .object({
        below_54: z.number(),
        from_54_to_69: z.number(),
        from_70_to_180: z.number(),
        from_181_to_250: z.number(),
        above_250: z.number(),
      })
      .describe('By whole mg/dL, regardless of meal context. All zero for blood pressure.'),
    flag_counts: z.object({
      low: z.number(),
      normal: z.number(),
      high: z.number(),
      very_high: z.number(),
    }),
    groups: z
      .array(z.object({ name: groupNameSchema, ...summarySchema.shape }))
      .describe('Meal contexts for glucose, times of day for blood pressure. Omits empty groups.'),
  })
  .meta({ id: 'ReadingStatistics' });
export type Statistics = z.output<typeof statisticsSchema>;

const pointSchema = readingSchema
  .pick({ id: true, measured_at: true, utc_offset_minutes: true, meal_context: true })
  .extend(flaggedValuesSchema.shape)
  .meta({ id: 'TrendPoint' });

const bucketSchema = z
  .object({
    start_date: z.iso.date(),
    end_date: z.iso.date().describe('Inclusive.'),
    measured_at: instantOutputSchema.describe('Midpoint of the first and the last reading.'),
    ...summarySchema.shape,
  })
  .meta({ id: 'TrendBucket' });

const axisSchema = z.object({
  starts_at: instantOutputSchema,
  ends_at: instantOutputSchema,
  min_value: z.number().describe('In mg/dL or mmHg.'),
  max_value: z.number(),
});

export const trendSchema = z
  .object({
    points: z.array(pointSchema).describe('Oldest first. Empty if there are buckets.'),
    buckets: z.array(bucketSchema).describe('Oldest first. Empty if there are points.'),
    axis: axisSchema,
    statistics: statisticsSchema.nullable().describe('Null if the range has no reading.'),
  })
  .meta({ id: 'Trend' });
