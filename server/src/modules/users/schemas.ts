import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { doctorSchema } from '../doctors/schemas.js';
import { roleEnum, sexEnum, unitsEnum } from './tables.js';

export const BIRTH_YEAR_MESSAGE = 'Enter the year you were born, like 1958';

const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });
const sexSchema = z.enum(sexEnum.enumValues).meta({ id: 'Sex' });
const unitsSchema = z.enum(unitsEnum.enumValues).meta({ id: 'Units' });

const notificationSettingsShape = {
  notify_appointment_reminders: z.boolean(),
  notify_bookings: z.boolean().describe('For a doctor: new and rescheduled appointments.'),
  notify_low_readings: z.boolean(),
  notify_very_high_readings: z.boolean(),
};

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    role: roleSchema.nullable(),
    name: z.string(),
    birth_year: z.number().nullable(),
    sex: sexSchema.nullable(),
    conditions: z.array(z.string()),
    units: unitsSchema,
    ...notificationSettingsShape,
    push_enabled: z
      .boolean()
      .describe('Whether this session has a push token whose gateway is configured.'),
    review_author_name: z.string().describe("The public name on this user's reviews."),
    doctor_profile: doctorSchema.nullable(),
  })
  .meta({ id: 'User' });

export const patientSummarySchema = userSchema
  .pick({ id: true, name: true, birth_year: true, sex: true })
  .meta({ id: 'PatientSummary' });

export const userChangesSchema = z
  .object({
    role: roleSchema,
    name: createTextSchema(100).min(1),
    birth_year: z.int().min(1900, BIRTH_YEAR_MESSAGE).nullable(),
    sex: sexSchema.nullable(),
    conditions: z.array(createTextSchema(60).min(1)).max(20, 'Choose at most 20 conditions'),
    units: unitsSchema,
    ...notificationSettingsShape,
  })
  .partial()
  .meta({ id: 'UserChanges' });
export type UserChanges = z.output<typeof userChangesSchema>;
