import { z } from 'zod';
import {
  createOptionalTextSchema,
  createQueryNumberSchema,
  idSchema,
  instantOutputSchema,
} from '../../http/schemas.js';

const STARS_MESSAGE = 'Choose 1 to 5 stars';

export const ratingSchema = z
  .object({
    id: z.string(),
    appointment_id: z.string(),
    stars: z.number(),
    feedback: z.string().nullable(),
    created_at: instantOutputSchema,
    updated_at: instantOutputSchema,
    editable_until: instantOutputSchema,
  })
  .meta({ id: 'Rating' });

const ratingContentSchema = z.object({
  stars: z.int(STARS_MESSAGE).min(1, STARS_MESSAGE).max(5, STARS_MESSAGE),
  feedback: createOptionalTextSchema(1000),
});

export const ratingInputSchema = ratingContentSchema
  .extend({ appointment_id: idSchema })
  .meta({ id: 'RatingInput' });
export type RatingInput = z.output<typeof ratingInputSchema>;

export const ratingChangesSchema = ratingContentSchema.partial().meta({ id: 'RatingChanges' });
export type RatingChanges = z.output<typeof ratingChangesSchema>;

const reviewSchema = z
  .object({
    id: z.string(),
    author_name: z.string(),
    stars: z.number(),
    feedback: z.string().nullable(),
    created_at: instantOutputSchema,
  })
  .meta({ id: 'Review' });

export const reviewPageSchema = z.object({
  items: z.array(reviewSchema),
  next_page: z.number().nullable(),
});

export const reviewQuerySchema = z.object({
  page: createQueryNumberSchema(z.int().min(1).max(100_000)).default(1),
});
