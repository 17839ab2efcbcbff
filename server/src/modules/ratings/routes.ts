import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { listReviews } from './reviews.js';
import { reviewPageSchema, reviewQuerySchema } from './schemas.js';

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
];
