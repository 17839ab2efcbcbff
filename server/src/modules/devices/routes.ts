import { createPageSchema, createSinglePage } from '../../http/pagination.js';
import { defineRoute } from '../../http/route.js';
import { idParamsSchema } from '../../http/schemas.js';
import { deviceInputSchema, deviceSchema } from './schemas.js';
import { listPairedDevices, saveDevice, unpairDevice } from './service.js';

export const deviceRoutes = [
  defineRoute(
    {
      method: 'get',
      path: '/devices',
      summary: "List the caller's paired devices",
      input: {},
      output: createPageSchema(deviceSchema),
      status: 200,
    },
    async (context) => createSinglePage(await listPairedDevices(context)),
  ),

  defineRoute(
    {
      method: 'put',
      path: '/devices/:id',
      summary: 'Pair a device, or update a paired one',
      input: { params: idParamsSchema, body: deviceInputSchema },
      output: deviceSchema,
      status: 200,
    },
    (context, { params, body }) => saveDevice(context, params.id, body),
  ),

  defineRoute(
    {
      method: 'delete',
      path: '/devices/:id',
      summary: 'Unpair a device and keep its readings',
      input: { params: idParamsSchema },
      status: 204,
    },
    (context, { params }) => unpairDevice(context, params.id),
  ),
];
