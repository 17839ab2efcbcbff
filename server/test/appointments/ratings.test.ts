import { countBy, range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { dailyJobs } from '../../src/jobs/daily-jobs.js';
import { doctorProfiles } from '../../src/modules/doctors/tables.js';
import { createBooking, createCompletedAppointment } from '../factories/scheduling.js';
import { createDoctor } from '../factories/users.js';
import { rateAppointment } from '../support/requests.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function getDoctorProfile() {
  const [profile] = await server.db.select().from(doctorProfiles);
  return profile;
}

async function createRating() {
  const { doctor, patient, appointment } = await createCompletedAppointment(server);
  const response = await rateAppointment(patient, appointment, { feedback: 'Kind' }).expect(201);
  return { doctor, patient, appointment, rating: response.body };
}

describe('POST /ratings', () => {
  it('publishes a review once the doctor has completed the appointment', async () => {
    const { doctor, patient, appointment } = await createBooking(server);
    server.clock.setTime(appointment.ends_at);
    await doctor.api.post(`/appointments/${appointment.id}/complete`);

    await rateAppointment(patient, appointment, { stars: 4 });

    const response = await patient.api.get(`/doctors/${doctor.id}/reviews`);
    expect(response.body.items).toMatchObject([{ author_name: 'Maria A.', stars: 4 }]);
    expect(await getDoctorProfile()).toMatchObject({
      rating_count: 1,
      rating_avg: 4,
      rank_score: expect.closeTo(3.5883, 4),
    });
  });

  it.each(['booked', 'no_show', 'cancelled_patient', 'cancelled_doctor'])(
    'rejects an appointment with status %s',
    async (status) => {
      const { patient, appointment } = await createCompletedAppointment(server, {
        status,
        completed_at: null,
      });

      const response = await rateAppointment(patient, appointment);

      expect(response.body.code).toBe('appointment_not_completed');
    },
  );

  it.each([
    { now: '2027-03-03T12:00:00.000Z', expected: { stars: 4 } },
    { now: '2027-03-03T12:00:00.001Z', expected: { code: 'rating_expired' } },
  ])('returns $expected at $now, 30 days after completion', async ({ now, expected }) => {
    const { patient, appointment } = await createCompletedAppointment(server);
    server.clock.setTime(now);

    const response = await rateAppointment(patient, appointment);

    expect(response.body).toMatchObject(expected);
  });

  it.each([
    { stars: 0, length: 0, status: 422 },
    { stars: 1, length: 0, status: 201 },
    { stars: 4.5, length: 0, status: 422 },
    { stars: 6, length: 0, status: 422 },
    { stars: 5, length: 1000, status: 201 },
    { stars: 5, length: 1001, status: 422 },
  ])(
    'returns $status for $stars stars and $length characters',
    async ({ stars, length, status }) => {
      const { patient, appointment } = await createCompletedAppointment(server);

      const response = await rateAppointment(patient, appointment, {
        stars,
        feedback: 'a'.repeat(length),
      });

      expect(response.status).toBe(status);
    },
  );

  it('accepts one of 10 concurrent ratings of an appointment', async () => {
    const { patient, appointment } = await createCompletedAppointment(server);

    const responses = await Promise.all(range(10).map(() => rateAppointment(patient, appointment)));

    expect(countBy(responses, (response) => response.status)).toEqual({ 201: 1, 422: 9 });
  });

  it('counts each of 50 concurrent ratings of a doctor', async () => {
    const doctor = await createDoctor(server);
    const completions = await Promise.all(
      range(50).map((hour) =>
        createCompletedAppointment(server, { doctor, starts_at: Date.UTC(2027, 0, 20, hour) }),
      ),
    );

    await Promise.all(
      completions.map(({ patient, appointment }, index) =>
        rateAppointment(patient, appointment, { stars: (index % 5) + 1 }),
      ),
    );

    expect(await getDoctorProfile()).toMatchObject({
      rating_count: 50,
      rating_avg: 3,
      rating_histogram: [10, 10, 10, 10, 10],
      rank_score: expect.closeTo(3.14545, 4),
    });
  });
});

describe('PATCH /ratings/:id', () => {
  it('updates the score', async () => {
    const { patient, rating } = await createRating();

    await patient.api.patch(`/ratings/${rating.id}`).send({ stars: 2 });

    expect(await getDoctorProfile()).toMatchObject({
      rating_avg: 2,
      rating_histogram: [0, 1, 0, 0, 0],
    });
  });

  it('clears blank feedback', async () => {
    const { patient, rating } = await createRating();

    const response = await patient.api.patch(`/ratings/${rating.id}`).send({ feedback: ' ' });

    expect(response.body).toMatchObject({ stars: 4, feedback: null });
  });

  it.each([
    { now: '2027-02-08T12:00:00.000Z', expected: { stars: 2, feedback: 'Kind' } },
    { now: '2027-02-08T12:00:00.001Z', expected: { code: 'rating_edit_expired' } },
  ])('returns $expected at $now, 7 days after submission', async ({ now, expected }) => {
    const { patient, rating } = await createRating();
    server.clock.setTime(now);

    const response = await patient.api.patch(`/ratings/${rating.id}`).send({ stars: 2 });

    expect(response.body).toMatchObject(expected);
  });
});

describe('DELETE /ratings/:id', () => {
  it('resets the score, also after the edit period', async () => {
    const { patient, rating } = await createRating();
    server.clock.advanceTime({ days: 60 });

    await patient.api.delete(`/ratings/${rating.id}`);

    expect(await getDoctorProfile()).toMatchObject({
      rating_count: 0,
      rating_avg: null,
      rank_score: 3.505,
    });
  });

  it('does not allow a second rating', async () => {
    const { patient, appointment, rating } = await createRating();
    await patient.api.delete(`/ratings/${rating.id}`);

    const response = await rateAppointment(patient, appointment);

    expect(response.body.code).toBe('appointment_already_rated');
  });
});

describe('rating fields of an appointment', () => {
  it('shows the patient their rating and its edit deadline', async () => {
    const { patient, appointment } = await createRating();

    const response = await patient.api.get(`/appointments/${appointment.id}`);

    expect(response.body).toMatchObject({
      ratable_until: null,
      rating: { stars: 4, editable_until: '2027-02-08T12:00:00.000Z' },
    });
  });

  it.each([
    { state: 'rated', createFixture: createRating },
    { state: 'unrated', createFixture: () => createCompletedAppointment(server) },
  ])('does not show the doctor that an appointment is $state', async ({ createFixture }) => {
    const { doctor, appointment } = await createFixture();

    const response = await doctor.api.get(`/appointments/${appointment.id}`);

    expect(response.body).toMatchObject({ rating: null, ratable_until: null });
    expect(response.body).not.toHaveProperty('rated');
  });

  it.each(['/appointments?period=ratable', '/slots', '/notifications'])(
    "leaves the doctor's response to %s unchanged by a rating",
    async (path) => {
      const { doctor, patient, appointment } = await createCompletedAppointment(server);
      const responseBefore = await doctor.api.get(path).expect(200);

      await rateAppointment(patient, appointment).expect(201);

      expect((await doctor.api.get(path)).body).toEqual(responseBefore.body);
    },
  );
});

describe('GET /appointments?period=ratable', () => {
  it.each([
    { now: '2027-03-03T12:00:00.000Z', items: [{ ratable_until: '2027-03-03T12:00:00.000Z' }] },
    { now: '2027-03-03T12:00:00.001Z', items: [] },
  ])('lists $items.length at $now, 30 days after completion', async ({ now, items }) => {
    const { patient } = await createCompletedAppointment(server);
    server.clock.setTime(now);

    const response = await patient.api.get('/appointments?period=ratable');

    expect(response.body.items).toMatchObject(items);
  });

  it('omits a rated appointment', async () => {
    const { patient } = await createRating();

    const response = await patient.api.get('/appointments?period=ratable');

    expect(response.body.items).toEqual([]);
  });
});

it("returns the caller's public author name with the account", async () => {
  const { patient } = await createCompletedAppointment(server);

  const response = await patient.api.get('/me');

  expect(response.body.review_author_name).toBe('Maria A.');
});

it.each([
  { now: '2027-05-04T14:00:00.000Z', rankScore: 3.505 },
  { now: '2027-05-04T14:00:00.001Z', rankScore: 3.5 },
])(
  'refreshes the score to $rankScore at $now, 90 days after completion',
  async ({ now, rankScore }) => {
    const { doctor, appointment } = await createBooking(server);
    server.clock.setTime('2027-02-03T14:00Z');
    await doctor.api.post(`/appointments/${appointment.id}/complete`);
    server.clock.setTime(now);

    await dailyJobs.refresh_scores(server.createContext());

    expect((await getDoctorProfile()).rank_score).toBe(rankScore);
  },
);
