import { z } from 'zod';
import { cursorSchema } from '../../http/pagination.js';
import { createTextSchema, idSchema, instantOutputSchema } from '../../http/schemas.js';
import { doctorSummarySchema } from '../doctors/schemas.js';
import { ratingSchema } from '../ratings/schemas.js';
import { appointmentSharingSchema } from '../sharing/schemas.js';
import { patientSummarySchema } from '../users/schemas.js';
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
    completed_at: instantOutputSchema.nullable(),
    cancel_reason: z.string().nullable(),
    undoable_until: instantOutputSchema,
    cancellable_until: instantOutputSchema
      .nullable()
      .describe("The patient's deadline to cancel or reschedule. Null unless status is booked."),
    ratable_until: instantOutputSchema
      .nullable()
      .describe('Null unless the caller can rate the appointment now.'),
    rating: ratingSchema.nullable().describe('Always null for the doctor.'),
    patient: patientSummarySchema.nullable(),
    doctor: doctorSummarySchema.nullable(),
    sharing: appointmentSharingSchema.nullable(),
  })
  .meta({ id: 'Appointment' });

export const bookingInputSchema = z.object({ slot_id: idSchema });

export const cancellationInputSchema = z
  .object({
    cancel_reason: createTextSchema(500)
      .optional()
      .describe('Required from the doctor, ignored from the patient.'),
  })
  .default({});

export const appointmentQuerySchema = z.object({
  period: z.enum(['upcoming', 'past', 'awaiting_confirmation', 'ratable']).default('upcoming'),
  cursor: cursorSchema,
});
export type AppointmentQuery = z.output<typeof appointmentQuerySchema>;
