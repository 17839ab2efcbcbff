import { millisecondsInMinute } from 'date-fns/constants';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { dateSchema, instantInputSchema, instantOutputSchema } from '../../http/schemas.js';
import { parseMinuteOfDay } from './recurrence.js';
import { slotStatusEnum } from './tables.js';

const DURATION_MESSAGE = 'A slot lasts 15 to 60 minutes';

const durationMinutesSchema = z.int().min(15, DURATION_MESSAGE).max(60, DURATION_MESSAGE);
const timeSchema = z.iso.time({ precision: -1 });

export const slotSchema = z
  .object({
    id: z.string(),
    starts_at: instantOutputSchema,
    ends_at: instantOutputSchema,
    status: z.enum(slotStatusEnum.enumValues),
  })
  .meta({ id: 'Slot' });

export const slotInputSchema = z
  .object({ starts_at: instantInputSchema, ends_at: instantInputSchema })
  .refine(
    (slot) => {
      const minutes = (Number(slot.ends_at) - Number(slot.starts_at)) / millisecondsInMinute;
      return durationMinutesSchema.safeParse(minutes).success;
    },
    { path: ['ends_at'], error: DURATION_MESSAGE },
  )
  .meta({ id: 'SlotInput' });
export type SlotInput = z.output<typeof slotInputSchema>;

export const slotChangesSchema = z.object({ status: slotSchema.shape.status.exclude(['booked']) });

export const recurrenceRuleSchema = z
  .object({
    id: z.string(),
    weekdays: z.array(z.number()),
    start_time: z.string(),
    end_time: z.string(),
    duration_minutes: z.number(),
  })
  .meta({ id: 'RecurrenceRule' });

export const recurrenceRuleInputSchema = z
  .object({
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1, 'Choose at least one day')
      .max(7)
      .transform((weekdays) => uniq(weekdays).sort()),
    start_time: timeSchema,
    end_time: timeSchema,
    duration_minutes: durationMinutesSchema,
  })
  .refine(
    (rule) =>
      parseMinuteOfDay(rule.end_time) - parseMinuteOfDay(rule.start_time) >= rule.duration_minutes,
    { path: ['end_time'], error: 'End late enough for at least one visit' },
  )
  .meta({ id: 'RecurrenceRuleInput' });

export const absenceSchema = z
  .object({
    id: z.string(),
    start_date: z.string(),
    end_date: z.string(),
    booked_count: z.number().describe('Future appointments that remain booked on these days.'),
  })
  .meta({ id: 'Absence' });

export const absenceInputSchema = z
  .object({ start_date: dateSchema, end_date: dateSchema })
  .refine((absence) => absence.start_date <= absence.end_date, {
    path: ['end_date'],
    error: 'The last day cannot be before the first',
  })
  .meta({ id: 'AbsenceInput' });
export type AbsenceInput = z.output<typeof absenceInputSchema>;
