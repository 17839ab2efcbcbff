import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { definePublicRoute } from '../../http/route.js';

export const healthCheckRoutes = [
  definePublicRoute(
    {
      method: 'get',
      path: '/healthz',
      summary: 'Check that the server reaches its database',
      input: {},
      output: z.object({ status: z.string() }),
      status: 200,
    },
    async ({ db }) => {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  ),
];
