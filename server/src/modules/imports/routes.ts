import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { importQuerySchema, importResultSchema, importSchema } from './schemas.js';
import { importReadings, listImports, undoImport } from './service.js';
import { processCsvUpload } from './upload.js';

export const importRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/imports',
      summary: "List the caller's imports, newest first",
      role: 'patient',
      input: { query: pageQuerySchema },
      output: createPageSchema(importSchema),
      status: 200,
    },
    (context, { query }) => listImports(context, query.cursor),
  ),

  defineRoute(
    {
      method: 'post',
      path: '/imports',
      summary: 'Import or preview the readings in a UTF-8 CSV file',
      role: 'patient',
      input: { query: importQuerySchema },
      uploadType: 'text/csv',
      output: importResultSchema,
      status: 200,
    },
    (context, { query, request, response }) =>
      processCsvUpload(request, response, (file) => importReadings(context, file, query)),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/imports/:id',
      summary: 'Undo an import by deleting the readings that it created',
      role: 'patient',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => undoImport(context, params.id),
  ),
];
