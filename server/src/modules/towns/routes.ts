import lookUpTimeZone from '@photostructure/tz-lookup';
import { z } from 'zod';
import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { createTextSchema } from '../../http/schemas.js';
import { coordinatesQuerySchema, timeZoneLookupSchema, townSchema } from './schemas.js';
import { searchTowns } from './service.js';

export const townRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/towns',
      summary: 'Search towns by name',
      input: { query: z.object({ q: createTextSchema(100) }) },
      output: createPageSchema(townSchema),
      status: 200,
    },
    async ({ db }, { query }) => createSinglePage(await searchTowns(db, query.q)),
  ),

  defineRoute(
    {
      method: 'get',
      path: '/time-zone',
      summary: 'Get the IANA time zone at a position',
      input: { query: coordinatesQuerySchema },
      output: timeZoneLookupSchema,
      status: 200,
    },
    (_context, { query }) => ({ time_zone: lookUpTimeZone(query.lat, query.lng) }),
  ),
];
