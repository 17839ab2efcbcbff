import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listReviews } from './reviews.js';
import {
  ratingChangesSchema,
  ratingInputSchema,
  ratingSchema,
  reviewPageSchema,
  reviewQuerySchema,
} from './schemas.js';
import { createRating, removeOwnRating, updateRating } from './service.js';

export const ratingRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/doctors/:id/reviews',
      summary: "List a doctor's reviews, newest first",
      input: { params: idParamsSchema, query: reviewQuerySchema },
      output: reviewPageSchema,
      status: 200,
    },
    (context, { params, query }) => listReviews(context, params.id, query.page),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/ratings',
      summary: 'Rate a completed appointment',
      role: 'patient',
      input: { body: ratingInputSchema },
      output: ratingSchema,
      status: 201,
    },
    (context, { body }) => createRating(context, body),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/ratings/:id',
      summary: "Edit the caller's rating",
      role: 'patient',
      input: { params: idParamsSchema, body: ratingChangesSchema },
      output: ratingSchema,
      status: 200,
    },
    (context, { params, body }) => updateRating(context, params.id, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/ratings/:id',
      summary: "Remove the caller's rating; the appointment cannot be rated again",
      role: 'patient',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => removeOwnRating(context, params.id),
  ),
];
