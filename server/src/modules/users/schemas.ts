import { z } from 'zod';
import { createTextSchema } from '../../http/schemas.js';
import { doctorSchema } from '../doctors/schemas.js';
import { roleEnum, sexEnum, unitsEnum } from './tables.js';

export const BIRTH_YEAR_MESSAGE = 'Enter the year you were born, like 1958';

const roleSchema = z.enum(roleEnum.enumValues).meta({ id: 'Role' });
export const sexSchema = z.enum(sexEnum.enumValues).meta({ id: 'Sex' });
export const unitsSchema = z.enum(unitsEnum.enumValues).meta({ id: 'Units' });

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
    doctor_profile: doctorSchema.nullable(),
  })
  .meta({ id: 'User' });

export const userChangesSchema = z
  .object({
    role: roleSchema,
    name: createTextSchema(100).min(1),
    birth_year: z.int().min(1900, BIRTH_YEAR_MESSAGE).nullable(),
    sex: sexSchema.nullable(),
    conditions: z.array(createTextSchema(60).min(1)).max(20, 'Choose at most 20 conditions'),
    units: unitsSchema,
  })
  .partial()
  .meta({ id: 'UserChanges' });
export type UserChanges = z.output<typeof userChangesSchema>;
