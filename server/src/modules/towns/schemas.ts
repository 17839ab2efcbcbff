import { z } from 'zod';
import { createQueryNumberSchema } from '../../http/schemas.js';

const MIN_NONZERO_DEGREES = 1e-12;

/** PostgreSQL raises an underflow error when it computes a distance from a value such as 1e-200. */
function flushToZero(degrees: number): number {
  return Math.abs(degrees) < MIN_NONZERO_DEGREES ? 0 : degrees;
}

export const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
export const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const townSchema = z
  .object({
    id: z.number(),
    name: z.string(),
    region: z.string().nullable(),
    country: z.string(),
    lat: z.number(),
    lng: z.number(),
    time_zone: z.string(),
  })
  .meta({ id: 'Town' });

export const timeZoneLookupSchema = z
  .object({ time_zone: z.string() })
  .meta({ id: 'TimeZoneLookup' });
