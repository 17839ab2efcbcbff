import { createPageSchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { authorizeReadingKinds } from './access.js';
import { deleteReading, updateReading } from './editing.js';
import { exportReadings } from './export.js';
import { getLatestReadings, getReading, listReadings } from './queries.js';
import {
  batchInputSchema,
  batchResultSchema,
  deletionQuerySchema,
  latestReadingsSchema,
  readingChangesSchema,
  readingParamsSchema,
  readingQuerySchema,
  readingSchema,
} from './schemas.js';
import { trendQuerySchema, trendSchema } from './trends/schemas.js';
import { getTrend } from './trends/service.js';
import { uploadReadings } from './upload.js';

export const readingRoutes = [
  defineRoute(
    {
      method: 'post',
      path: '/readings/batch',
      summary: 'Upload readings idempotently, with one result for each in request order',
      input: { body: batchInputSchema },
      output: batchResultSchema,
      status: 200,
    },
    async (context, { body }) => ({ results: await uploadReadings(context, body.readings) }),
  ),

  defineRoute(
    {
      method: 'patch',
      path: '/readings/:id',
      summary: 'Edit a manual reading',
      input: { params: idParamsSchema, body: readingChangesSchema },
      output: readingSchema,
      status: 200,
    },
    (context, { params, body }) => updateReading(context, params.id, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/readings/:id',
      summary: 'Delete a reading permanently, even before its upload arrives',
      input: { params: idParamsSchema, query: deletionQuerySchema },
      status: 204,
    },
    (context, { params, query }) => deleteReading(context, params.id, query.device_id),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/readings/export',
      summary: "Download all of the caller's readings; the X-Row-Count header has their number",
      input: {},
      downloadType: 'text/csv',
      status: 200,
    },
    (context, { response }) => exportReadings(context, response),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/patients/:id/readings',
      summary: "List a patient's readings, newest first",
      input: { params: idParamsSchema, query: readingQuerySchema },
      output: createPageSchema(readingSchema),
      status: 200,
    },
    (context, { params, query }) => listReadings(context, params.id, query),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/patients/:id/readings/:reading_id',
      summary: "Get one of a patient's readings",
      input: { params: readingParamsSchema },
      output: readingSchema,
      status: 200,
    },
    async (context, { params }) => {
      const kinds = await authorizeReadingKinds(context, params.id);
      return getReading(context.db, params.id, params.reading_id, kinds);
    },
  ),

  defineRoute(
    {
      method: 'get',
      path: '/patients/:id/latest-readings',
      summary: "Get a patient's latest reading of each kind",
      input: { params: idParamsSchema },
      output: latestReadingsSchema,
      status: 200,
    },
    (context, { params }) => getLatestReadings(context, params.id),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/patients/:id/trends',
      summary: "Get the chart data and statistics of one kind of a patient's readings",
      input: { params: idParamsSchema, query: trendQuerySchema },
      output: trendSchema,
      status: 200,
    },
    (context, { params, query }) => getTrend(context, params.id, query),
  ),
];
