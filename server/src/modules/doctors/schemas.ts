import { z } from 'zod';
import { cursorSchema } from '../../http/pagination.js';
import {
  createQueryNumberSchema,
  createTextSchema,
  dateSchema,
  timeZoneSchema,
} from '../../http/schemas.js';
import { slotSchema } from '../slots/schemas.js';
import { coordinatesQuerySchema, latitudeSchema, longitudeSchema } from '../towns/schemas.js';
import { SPECIALTIES } from './specialties.js';

const CURRENCIES = new Set(Intl.supportedValuesOf('currency'));

const specialtySchema = z.enum(SPECIALTIES).meta({ id: 'Specialty' });
const timeOfDaySchema = z.enum(['morning', 'afternoon', 'evening']).meta({ id: 'TimeOfDay' });
export type TimeOfDay = z.output<typeof timeOfDaySchema>;

export const doctorSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    specialty: specialtySchema,
    clinic_name: z.string(),
    address: z.string(),
    lat: z.number(),
    lng: z.number(),
    time_zone: z.string(),
    fee: z.number().nullable(),
    currency: z.string(),
    photo_url: z.string().nullable(),
    rating_avg: z.number().nullable(),
    rating_count: z.number(),
  })
  .meta({ id: 'DoctorSummary' });

export const doctorSchema = doctorSummarySchema
  .extend({ bio: z.string(), verified: z.boolean(), rating_histogram: z.array(z.number()) })
  .meta({ id: 'Doctor' });

export const doctorSearchResultSchema = doctorSummarySchema
  .extend({ distance_km: z.number().nullable(), next_slot: slotSchema })
  .meta({ id: 'DoctorSearchResult' });

export const doctorProfileInputSchema = z
  .object({
    specialty: specialtySchema,
    clinic_name: createTextSchema(120).min(1),
    address: createTextSchema(200).min(1),
    lat: latitudeSchema,
    lng: longitudeSchema,
    time_zone: timeZoneSchema.optional(),
    fee: z.int().min(0).max(999_999_999).nullable().default(null),
    currency: z
      .string()
      .refine((code) => CURRENCIES.has(code), 'Choose a currency from the list')
      .default('USD'),
    bio: createTextSchema(2000).default(''),
  })
  .meta({ id: 'DoctorProfileInput' });
export type DoctorProfileInput = z.output<typeof doctorProfileInputSchema>;

export const doctorSearchSchema = coordinatesQuerySchema
  .extend({
    q: createTextSchema(100),
    specialty: specialtySchema,
    radius_km: createQueryNumberSchema(z.number().positive().max(500)),
    date: dateSchema,
    time_of_day: timeOfDaySchema,
    cursor: cursorSchema,
  })
  .partial()
  .refine(
    ({ lat, lng, radius_km }) =>
      (lat !== undefined && lng !== undefined) || (lat ?? lng ?? radius_km) === undefined,
    { path: ['lat'], error: 'Choose a place to search from' },
  );
export type DoctorSearch = z.output<typeof doctorSearchSchema>;
