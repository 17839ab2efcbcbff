import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createRatings } from '../factories/scheduling.js';
import { createDoctor } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

function runCommandOn(databaseUrl, commandArguments) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/operator.ts', ...commandArguments],
    { env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}

function runCommand(...commandArguments) {
  return runCommandOn(server.databaseUrl, commandArguments);
}

it('lists the doctors awaiting verification', async () => {
  const verifiedDoctor = await createDoctor(server);
  const newDoctor = await createDoctor(server, { verified: false });

  const { stdout } = await runCommand('doctors:list', '--unverified');

  expect(stdout).toContain(newDoctor.id);
  expect(stdout).not.toContain(verifiedDoctor.id);
});

it('verifies a doctor', async () => {
  const doctor = await createDoctor(server, { verified: false });

  await runCommand('doctors:verify', doctor.id);

  expect((await doctor.api.get(`/doctors/${doctor.id}`)).body.verified).toBe(true);
});

it('removes a listed rating and recalculates the score', async () => {
  const doctor = await createDoctor(server);
  await createRatings(server, doctor, [{ stars: 5 }, { stars: 1, feedback: 'Abusive' }]);
  const { stdout } = await runCommand('ratings:list', doctor.id);
  const [ratingId] = stdout.match(/[\da-f-]{36}(?=.*Abusive)/);

  await runCommand('ratings:remove', ratingId);

  const response = await doctor.api.get(`/doctors/${doctor.id}`);
  expect(response.body).toMatchObject({ rating_count: 1, rating_avg: 5 });
});

it.each([
  { id: randomUUID(), message: 'No doctor with id' },
  { id: 'okafor', message: 'Expected a UUID' },
])('exits with code 1 and the message $message', async ({ id, message }) => {
  await expect(runCommand('doctors:verify', id)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
});

it('explains a missing database in one line', async () => {
  const result = runCommandOn(`${server.databaseUrl}_missing`, ['doctors:list']);

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: 'The database in DATABASE_URL does not exist. Create it with createdb.\n',
  });
});
