import { z } from 'zod';
import { cursorSchema } from '../../http/pagination.js';
import { idSchema, instantOutputSchema } from '../../http/schemas.js';
import { doctorSummarySchema } from '../doctors/schemas.js';
import { appointmentStatusEnum } from './tables.js';

export const appointmentSchema = z
  .object({
    id: z.string(),
    slot_id: z.string().nullable(),
    patient_id: z.string().nullable(),
    doctor_id: z.string().nullable(),
    status: z.enum(appointmentStatusEnum.enumValues).meta({ id: 'AppointmentStatus' }),
    starts_at: instantOutputSchema,
    ends_at: instantOutputSchema,
    time_zone: z.string(),
    created_at: instantOutputSchema,
    undoable_until: instantOutputSchema,
    doctor: doctorSummarySchema.nullable(),
  })
  .meta({ id: 'Appointment' });

export const bookingInputSchema = z.object({ slot_id: idSchema });

export const appointmentQuerySchema = z.object({
  period: z.enum(['upcoming', 'past']).default('upcoming'),
  cursor: cursorSchema,
});
export type AppointmentQuery = z.output<typeof appointmentQuerySchema>;
