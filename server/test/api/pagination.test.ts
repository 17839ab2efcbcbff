import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { imports } from '../../src/modules/imports/tables.js';
import { createAppointment } from '../factories/scheduling.js';
import { createGrant, createRelative } from '../factories/sharing.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function listIdsOfTwoPages(user, path) {
  const { body: firstPage } = await user.api.get(path);
  const { body: secondPage } = await user.api.get(path).query({ cursor: firstPage.next_cursor });
  return [firstPage, secondPage].map((page) => page.items.map((item) => item.id));
}

it.each([
  { period: 'upcoming', getStart: (index) => Date.UTC(2027, 1, 3, index) },
  { period: 'past', getStart: (index) => Date.UTC(2027, 0, 20, -index) },
])('splits 21 $period appointments after the 20th', async ({ period, getStart }) => {
  const [doctor, patient] = [await createDoctor(server), await createPatient(server)];
  const appointments = await Promise.all(
    range(21).map((index) =>
      createAppointment(server, { doctor, patient, starts_at: getStart(index) }),
    ),
  );

  const pages = await listIdsOfTwoPages(patient, `/appointments?period=${period}`);

  const ids = appointments.map((appointment) => appointment.id);
  expect(pages).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

it('splits 21 imports after the 20th', async () => {
  const patient = await createPatient(server);
  const values = range(21).map((index) => ({
    owner_id: patient.id,
    created_at: new Date(Date.UTC(2027, 0, 20, -index)),
  }));
  const rows = await server.db.insert(imports).values(values).returning();

  const pages = await listIdsOfTwoPages(patient, '/imports');

  const ids = rows.map((row) => row.id);
  expect(pages).toEqual([ids.slice(0, 20), ids.slice(20)]);
});

it('splits 51 simultaneous grants after the 50th, in descending id order', async () => {
  const patient = await createPatient(server);
  const grants = await Promise.all(
    range(51).map(async () => createGrant(server, patient, await createRelative(server))),
  );

  const pages = await listIdsOfTwoPages(patient, '/grants');

  const ids = grants
    .map((grant) => grant.id)
    .sort()
    .reverse();
  expect(pages).toEqual([ids.slice(0, 50), ids.slice(50)]);
});
