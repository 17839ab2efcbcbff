import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { zipObject } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { imports } from '../../src/modules/imports/tables.js';
import {
  buildReading,
  createDevice,
  createReading,
  listReadings,
  uploadReadings,
} from '../factories/readings.js';
import { createAppointment } from '../factories/scheduling.js';
import { createGrant, createInvite, createRelative } from '../factories/sharing.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { listNotifications } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

const PUBLIC_ROUTES = [
  'get /auth/link',
  'get /healthz',
  'get /photos/{id}',
  'post /auth/request',
  'post /auth/verify',
];

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const operations = Object.entries(paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, { security }]) => ({
    name: `${method} ${path}`,
    method,
    path,
    security,
  })),
);

describe('the routes in openapi.json', () => {
  it('are documented as open only if they are listed as public', () => {
    const openOperations = operations.filter(({ security }) => !security?.length);

    expect(openOperations.map(({ name }) => name).sort()).toEqual(PUBLIC_ROUTES);
  });

  it.each(operations.filter(({ name }) => !PUBLIC_ROUTES.includes(name)))(
    'refuse an anonymous $name',
    async ({ method, path }) => {
      const response = await server.api[method](path.replaceAll(/{\w+}/g, randomUUID()));

      expect(response.status).toBe(401);
    },
  );
});

/** The owner has glucose data only, so a grant with scope `bp` covers none of it. */
async function createOwnerData() {
  const owner = await createPatient(server);
  const callers = {
    anonymous: server,
    nonGrantee: await createRelative(server),
    bookedDoctor: await createDoctor(server),
    revoked: await createRelative(server),
    outOfScope: await createRelative(server),
    grantee: await createRelative(server),
    owner,
  };
  const now = server.clock.getCurrentTime();
  // A grant in the opposite direction must give no access.
  await createGrant(server, callers.nonGrantee, owner);
  await createGrant(server, owner, callers.revoked, { revoked_at: now });
  await createGrant(server, owner, callers.outOfScope, { scope: 'bp' });
  const [importRow] = await server.db
    .insert(imports)
    .values({ owner_id: owner.id, created_at: now })
    .returning();
  const resources = {
    owner,
    import: importRow,
    grant: await createGrant(server, owner, callers.grantee, { scope: 'glucose' }),
    invite: await createInvite(owner),
    reading: await createReading(server, owner, { note: 'Private note' }),
    device: await createDevice(server, owner),
    appointment: await createAppointment(server, { doctor: callers.bookedDoctor, patient: owner }),
  };
  const insertIds = (template) => template.replaceAll(/:(\w+)/g, (_, name) => resources[name].id);
  return { callers, resources, insertIds };
}

describe("a patient's data", () => {
  // Statuses are in the order: anonymous, nonGrantee, bookedDoctor, revoked, outOfScope, grantee, owner.
  it.each([
    ['get /patients/:owner/readings', [401, 403, 403, 403, 200, 200, 200]],
    ['get /patients/:owner/readings?kind=glucose', [401, 403, 403, 403, 403, 200, 200]],
    ['get /patients/:owner/readings/:reading', [401, 403, 403, 403, 404, 200, 200]],
    ['get /patients/:owner/latest-readings', [401, 403, 403, 403, 200, 200, 200]],
    ['get /patients/:owner/trends?kind=glucose&range=7d', [401, 403, 403, 403, 403, 200, 200]],
    ['get /patients/:owner/report?range=7d', [401, 403, 403, 403, 200, 200, 200]],
    ['get /shared-patients/:owner', [401, 403, 403, 403, 200, 200, 403]],
    ['patch /readings/:reading', [401, 404, 404, 404, 404, 404, 200]],
    ['delete /imports/:import', [401, 404, 403, 404, 404, 404, 204]],
    ['delete /invites/:invite', [401, 404, 403, 404, 404, 404, 204]],
    ['patch /grants/:grant', [401, 404, 403, 404, 404, 404, 200]],
    ['delete /grants/:grant', [401, 404, 404, 404, 404, 204, 204]],
    ['get /appointments/:appointment', [401, 404, 200, 404, 404, 404, 200]],
    ['post /appointments/:appointment/share', [401, 404, 403, 404, 404, 404, 200]],
  ])('has the expected status for each caller at %s', async (route, expectedStatuses) => {
    const { callers, insertIds } = await createOwnerData();
    const [method, path] = insertIds(route).split(' ');

    const statuses = {};
    for (const [callerName, { api }] of Object.entries(callers)) {
      statuses[callerName] = (
        await api[method](path).send({ scope: 'both', note: 'Edited' })
      ).status;
    }

    expect(statuses).toEqual(zipObject(Object.keys(callers), expectedStatuses));
  });

  it.each([
    [':reading', '/patients/:owner/readings', ['grantee', 'owner']],
    [':reading', '/patients/:owner/latest-readings', ['grantee', 'owner']],
    [':reading', '/patients/:owner/trends?kind=glucose&range=all', ['grantee', 'owner']],
    [':reading', '/shared-patients', ['grantee']],
    [':owner', '/shared-patients', ['outOfScope', 'grantee']],
    ['Private note', '/readings/export', ['owner']],
    [':device', '/devices', ['owner']],
    [':import', '/imports', ['owner']],
    [':invite', '/invites', ['owner']],
    [':grant', '/grants?direction=outgoing', ['owner']],
    [':grant', '/grants?direction=incoming', ['grantee']],
    [':appointment', '/appointments', ['bookedDoctor', 'owner']],
    [':appointment', '/shared-patients/:owner', []],
  ])('reveals %s at %s only to %j', async (text, path, expectedCallerNames) => {
    const { callers, insertIds } = await createOwnerData();

    const callerNames = [];
    for (const [callerName, { api }] of Object.entries(callers)) {
      if ((await api.get(insertIds(path))).text.includes(insertIds(text))) {
        callerNames.push(callerName);
      }
    }

    expect(callerNames).toEqual(expectedCallerNames);
  });

  it("is unchanged by a grantee's writes that name its ids", async () => {
    const { callers, resources } = await createOwnerData();
    const { reading, device, owner } = resources;

    const results = await uploadReadings(callers.grantee, [
      buildReading(server, { id: reading.id, glucose_mgdl: 55 }),
      buildReading(server, { source: 'device', device_id: device.id }),
    ]);
    await callers.grantee.api.delete(`/readings/${reading.id}`);
    await callers.grantee.api.delete(`/devices/${device.id}`);

    expect(results).toMatchObject([{ status: 'created' }, { status: 'rejected' }]);
    expect(await listReadings(owner)).toMatchObject([{ id: reading.id, glucose_mgdl: 110 }]);
    expect((await owner.api.get('/devices')).body.items).toMatchObject([{ id: device.id }]);
  });

  it('keeps its alert when another user deletes a reading with the same id', async () => {
    const { callers } = await createOwnerData();
    const reading = buildReading(server, { glucose_mgdl: 55 });
    await uploadReadings(callers.owner, [reading]);

    await uploadReadings(callers.nonGrantee, [{ ...reading, glucose_mgdl: 40 }]);
    await callers.nonGrantee.api.delete(`/readings/${reading.id}`);

    expect(await listNotifications(callers.grantee)).toMatchObject([
      { reading: { glucose_mgdl: 55 } },
    ]);
  });
});
