import { z } from 'zod';
import { createPageSchema, cursorSchema } from '../../http/pagination.js';
import { createTextSchema } from '../../http/schemas.js';
import { appointmentSchema } from '../appointments/schemas.js';
import { latestReadingsSchema, readingSchema } from '../readings/schemas.js';
import { patientSummarySchema } from '../users/schemas.js';
import { accessSchema, averagesSchema } from './schemas.js';

const upcomingAppointmentSchema = appointmentSchema
  .pick({ id: true, starts_at: true, ends_at: true, time_zone: true })
  .meta({ id: 'UpcomingAppointment' });

export const sharedPatientSchema = z
  .object({
    ...patientSummarySchema.shape,
    ...accessSchema.shape,
    kinds: latestReadingsSchema.shape.kinds,
    upcoming_appointments: z
      .array(upcomingAppointmentSchema)
      .describe('Those with the caller as doctor, earliest first.'),
  })
  .meta({ id: 'SharedPatient' });

const patientOverviewSchema = sharedPatientSchema
  .extend({
    latest_readings: latestReadingsSchema.pick({ glucose: true, bp: true }),
    averages: averagesSchema,
    alert_reading: readingSchema.nullable().describe('The latest low or very high reading.'),
  })
  .meta({ id: 'PatientOverview', description: 'averages and alert_reading cover 7 days.' });

export const patientPageSchema = createPageSchema(patientOverviewSchema)
  .extend({ total_count: z.number() })
  .meta({ id: 'PatientOverviewPage' });

export const patientQuerySchema = z.object({
  q: createTextSchema(100).optional(),
  cursor: cursorSchema,
});
export type PatientQuery = z.output<typeof patientQuerySchema>;
