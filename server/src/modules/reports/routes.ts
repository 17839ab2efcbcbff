import pLimit from 'p-limit';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { consumeRateLimit } from '../rate-limits/service.js';
import { trendQuerySchema } from '../readings/trends/schemas.js';
import { renderReport } from './document.js';
import { getReport } from './service.js';

const REPORTS_PER_USER = { name: 'reports', maxCount: 20, windowSeconds: 60 };
// Rendering is CPU-bound, so more would only use more memory.
const MAX_CONCURRENT_REPORTS = 2;

const limitReports = pLimit(MAX_CONCURRENT_REPORTS);

export const reportRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/patients/:id/report',
      summary: "Download a PDF report of a patient's readings, in the caller's scope and units",
      input: { params: idParamsSchema, query: trendQuerySchema.pick({ range: true }) },
      downloadType: 'application/pdf',
      status: 200,
    },
    async (context, { params, query, response }) => {
      await consumeRateLimit(context.db, REPORTS_PER_USER, context.user.id);
      const pdf = await limitReports(() =>
        getReport(context, params.id, query.range).then(renderReport),
      );
      response.attachment(`wellnear-report-${query.range}.pdf`).send(pdf);
    },
  ),
];
