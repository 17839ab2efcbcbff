import { z } from 'zod';
import { createPageSchema } from '../../http/pagination.js';
import { dateSchema } from '../../http/schemas.js';
import { appointmentSchema } from '../appointments/schemas.js';
import { slotSchema } from './schemas.js';

const scheduleSlotSchema = slotSchema
  .extend({
    recurrence_rule_id: z.string().nullable(),
    absence_id: z.string().nullable().describe('The absence that blocks the slot.'),
    appointment: appointmentSchema
      .pick({ id: true, status: true, patient: true, sharing: true })
      .meta({ id: 'ScheduleAppointment' })
      .nullable(),
  })
  .meta({ id: 'ScheduleSlot' });

export const scheduleSchema = createPageSchema(scheduleSlotSchema)
  .extend({ start_date: z.string(), end_date: z.string(), time_zone: z.string() })
  .meta({ id: 'Schedule' });

export const scheduleQuerySchema = z
  .object({ start_date: dateSchema, end_date: dateSchema })
  .partial();
export type ScheduleQuery = z.output<typeof scheduleQuerySchema>;
