import { z } from 'zod';
import { createQueryNumberSchema, instantOutputSchema } from '../../http/schemas.js';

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
