import { beforeAll, expect, it } from 'vitest';
import { importTowns } from '../../src/modules/towns/import.js';
import { createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

beforeAll(() => importTowns(server.db), 180_000);

async function searchTowns(q) {
  const patient = await createPatient(server);
  const response = await patient.api.get('/towns').query({ q });
  return response.body.items.map((town) => `${town.name}, ${town.region}, ${town.country}`);
}

it.each([
  { q: 'Boston', expected: 'Boston, Massachusetts, United States' },
  { q: 'bost', expected: 'Boston, Massachusetts, United States' },
  { q: 'Bostno', expected: 'Boston, Massachusetts, United States' },
  { q: 'SAO PAULO', expected: 'São Paulo, São Paulo, Brazil' },
  { q: 'lodz', expected: 'Łódź, Łódź Voivodeship, Poland' },
  { q: 'Paris, Texas', expected: 'Paris, Texas, United States' },
  { q: 'portland me', expected: 'Portland, Maine, United States' },
  { q: 'Cambridge, UK', expected: 'Cambridge, England, United Kingdom' },
  { q: 'Hanoi', expected: 'Hanoi, Hanoi, Vietnam' },
])('lists $expected first for $q', async ({ q, expected }) => {
  const labels = await searchTowns(q);

  expect(labels[0]).toBe(expected);
});

it.each(['', '%', 'xqzxqz'])('returns no towns for "%s"', async (q) => {
  expect(await searchTowns(q)).toEqual([]);
});
