import { z } from 'zod';
import { createQueryNumberSchema } from '../../http/schemas.js';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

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
