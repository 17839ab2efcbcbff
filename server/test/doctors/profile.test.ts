import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createRatings, createSlot } from '../factories/scheduling.js';
import { createDoctor, createPatient } from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function getAsPatient(path) {
  const patient = await createPatient(server);
  return patient.api.get(path);
}

describe('unverified doctor', () => {
  it.each(['', '/slots', '/reviews'])(
    'returns 404 to others for /doctors/:id%s',
    async (suffix) => {
      const doctor = await createDoctor(server, { verified: false });

      const response = await getAsPatient(`/doctors/${doctor.id}${suffix}`);

      expect(response.status).toBe(404);
    },
  );

  it('can open their own profile', async () => {
    const doctor = await createDoctor(server, { verified: false });

    const response = await doctor.api.get(`/doctors/${doctor.id}`);

    expect(response.status).toBe(200);
  });
});

describe('GET /doctors/:id', () => {
  it('summarizes the ratings', async () => {
    const doctor = await createDoctor(server);
    await createRatings(server, doctor, [{ stars: 5 }, { stars: 5 }, { stars: 2 }]);

    const response = await getAsPatient(`/doctors/${doctor.id}`);

    expect(response.body).toMatchObject({
      rating_avg: 4,
      rating_count: 3,
      rating_histogram: [0, 1, 0, 0, 2],
    });
  });

  it('omits the e-mail address', async () => {
    const doctor = await createDoctor(server);

    const response = await getAsPatient(`/doctors/${doctor.id}`);

    expect(response.text).not.toContain(doctor.email);
  });
});

describe('GET /doctors/:id/slots', () => {
  it('lists only free slots, earliest first', async () => {
    const doctor = await createDoctor(server);
    const later = await createSlot(server, doctor, { starts_at: '2027-02-04T14:00Z' });
    const earlier = await createSlot(server, doctor, { starts_at: '2027-02-03T14:00Z' });
    await createSlot(server, doctor, { starts_at: '2027-02-02T14:00Z', status: 'booked' });

    const response = await getAsPatient(`/doctors/${doctor.id}/slots`);

    expect(response.body.items.map((slot) => slot.id)).toEqual([earlier.id, later.id]);
  });
});

describe('GET /doctors/:id/reviews', () => {
  it.each([
    { page: 1, indexes: range(0, 20), next_page: 2 },
    { page: 2, indexes: [20], next_page: null },
  ])('returns page $page of 21 reviews, newest first', async ({ page, indexes, next_page }) => {
    const doctor = await createDoctor(server);
    await createRatings(
      server,
      doctor,
      range(21).map((index) => ({ stars: 5, feedback: `${index}` })),
    );

    const response = await getAsPatient(`/doctors/${doctor.id}/reviews?page=${page}`);

    expect(response.body).toMatchObject({
      items: indexes.map((index) => ({ feedback: `${index}` })),
      next_page,
    });
  });

  it('identifies the author by first name and initial only', async () => {
    const doctor = await createDoctor(server);
    await createRatings(server, doctor, [{ stars: 4, feedback: 'Kind' }]);

    const response = await getAsPatient(`/doctors/${doctor.id}/reviews`);

    expect(response.body.items).toEqual([
      {
        id: expect.any(String),
        author_name: 'Maria A.',
        stars: 4,
        feedback: 'Kind',
        created_at: '2027-01-31T12:00:00.000Z',
      },
    ]);
  });
});
