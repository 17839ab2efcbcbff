import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createAvailableDoctor, createRatings, createSlot } from '../factories/scheduling.js';
import {
  BOSTON,
  createDoctor,
  createPatient,
  getPositionNorthOfBoston,
} from '../factories/users.js';
import { setUpServer } from '../support/set-up-server.js';

const server = await setUpServer();

async function searchDoctors(query = {}) {
  const patient = await createPatient(server);
  return (await patient.api.get('/doctors').query(query).expect(200)).body;
}

async function searchNames(query = {}) {
  return (await searchDoctors(query)).items.map((doctor) => doctor.name);
}

describe('eligibility', () => {
  it('omits an unverified doctor', async () => {
    await createAvailableDoctor(server, { verified: false });

    expect(await searchNames()).toEqual([]);
  });

  it.each(['booked', 'blocked'])('omits a doctor whose only slot is %s', async (status) => {
    await createSlot(server, await createDoctor(server), { status });

    expect(await searchNames()).toEqual([]);
  });

  it.each([
    { starts_at: '2027-02-01T07:00-05:00', count: 0 },
    { starts_at: '2027-02-01T07:01-05:00', count: 1 },
    { starts_at: '2027-02-14T23:59-05:00', count: 1 },
    { starts_at: '2027-02-15T00:00-05:00', count: 0 },
  ])('lists $count doctors for a slot at $starts_at', async ({ starts_at, count }) => {
    await createAvailableDoctor(server, { starts_at });

    expect(await searchNames()).toHaveLength(count);
  });
});

describe('order', () => {
  it('lists a rated doctor before a nearer unrated one', async () => {
    await createAvailableDoctor(server, { name: 'Unrated' });
    const rated = await createAvailableDoctor(server, {
      name: 'Rated',
      ...getPositionNorthOfBoston(3),
    });
    await createRatings(server, rated, [{ stars: 5 }]);

    expect(await searchNames(BOSTON)).toEqual(['Rated', 'Unrated']);
  });

  it('lists the nearer of two doctors with equal scores first', async () => {
    await createAvailableDoctor(server, { name: 'Far', ...getPositionNorthOfBoston(3) });
    await createAvailableDoctor(server, { name: 'Near', ...getPositionNorthOfBoston(1) });

    expect(await searchNames(BOSTON)).toEqual(['Near', 'Far']);
  });

  it.each([{}, BOSTON])('pages through every doctor once for the query %o', async (query) => {
    const doctors = await Promise.all(
      range(25).map((index) =>
        createAvailableDoctor(server, {
          rank_score: 3.1 + (index % 2) / 3,
          ...getPositionNorthOfBoston(index % 3),
        }),
      ),
    );

    const firstPage = await searchDoctors(query);
    const secondPage = await searchDoctors({ ...query, cursor: firstPage.next_cursor });

    const ids = [...firstPage.items, ...secondPage.items].map((doctor) => doctor.id);
    expect(ids.toSorted()).toEqual(doctors.map((doctor) => doctor.id).toSorted());
  });
});

describe('distance', () => {
  it('returns the haversine distance', async () => {
    await createAvailableDoctor(server, { lat: 40.71, lng: -74.01 });

    const { items } = await searchDoctors(BOSTON);

    expect(items[0].distance_km).toBeCloseTo(306.5, 0);
  });

  it.each([
    { radius_km: 7.9, count: 0 },
    { radius_km: 8.1, count: 1 },
  ])('lists $count doctors 8 km away within $radius_km km', async ({ radius_km, count }) => {
    await createAvailableDoctor(server, getPositionNorthOfBoston(8));

    expect(await searchNames({ ...BOSTON, radius_km })).toHaveLength(count);
  });

  it('omits a doctor inside the bounding box but outside the radius', async () => {
    await createAvailableDoctor(server, { lat: 0.08, lng: 0.08 });

    expect(await searchNames({ lat: 0, lng: 0, radius_km: 10 })).toEqual([]);
  });

  it.each([
    { clinic: { lat: 0, lng: 0 }, origin: { lat: 1e-200, lng: 1e-200 } },
    { clinic: { lat: Number.MIN_VALUE, lng: 0 }, origin: BOSTON },
  ])('does not underflow between $origin and $clinic', async ({ clinic, origin }) => {
    const { api, specialty, clinic_name, address } = await createAvailableDoctor(server);
    await api
      .put('/me/doctor-profile')
      .send({ specialty, clinic_name, address, ...clinic })
      .expect(200);

    expect(await searchNames(origin)).toHaveLength(1);
  });

  it('finds a doctor across the antimeridian', async () => {
    await createAvailableDoctor(server, { lat: -16.8, lng: -179.98 });

    expect(await searchNames({ lat: -16.8, lng: 179.98, radius_km: 5 })).toHaveLength(1);
  });
});

describe('time window', () => {
  it.each([
    { time: '11:59', time_of_day: 'morning', count: 1 },
    { time: '12:00', time_of_day: 'morning', count: 0 },
    { time: '12:00', time_of_day: 'afternoon', count: 1 },
    { time: '17:00', time_of_day: 'afternoon', count: 0 },
    { time: '16:59', time_of_day: 'evening', count: 0 },
    { time: '17:00', time_of_day: 'evening', count: 1 },
  ])(
    'lists $count doctors with a $time slot for $time_of_day',
    async ({ time, time_of_day, count }) => {
      await createAvailableDoctor(server, { starts_at: `2027-02-03T${time}-05:00` });

      expect(await searchNames({ time_of_day })).toHaveLength(count);
    },
  );

  it.each([
    { date: '2027-02-03', count: 1 },
    { date: '2027-02-04', count: 0 },
  ])('uses the clinic-local date, listing $count doctors on $date', async ({ date, count }) => {
    await createAvailableDoctor(server, { starts_at: '2027-02-03T21:00-05:00' });

    expect(await searchNames({ date })).toHaveLength(count);
  });

  it('returns the first free slot within the window as next_slot', async () => {
    const doctor = await createAvailableDoctor(server, { starts_at: '2027-02-02T09:00-05:00' });
    await createSlot(server, doctor, { starts_at: '2027-02-04T18:00-05:00' });
    const expectedSlot = await createSlot(server, doctor, { starts_at: '2027-02-03T18:00-05:00' });

    const { items } = await searchDoctors({ time_of_day: 'evening' });

    expect(items[0].next_slot.id).toBe(expectedSlot.id);
  });
});

describe('text and specialty', () => {
  it.each([
    { query: { specialty: 'urology' }, expected: ['Ann Long'] },
    { query: { q: 'ALVAREZ' }, expected: ['José Álvarez'] },
    { query: { q: 'Dr. jos' }, expected: ['José Álvarez'] },
    { query: { q: 'alavrez' }, expected: ['José Álvarez'] },
    { query: { q: 'cardiologist' }, expected: ['José Álvarez'] },
    { query: { q: 'heart doctor' }, expected: ['José Álvarez'] },
    { query: { q: 'cardiolgy' }, expected: ['José Álvarez'] },
    { query: { q: 'urology' }, expected: ['Ann Long'] },
    { query: { q: 'obrien' }, expected: ['Sean O’Brien'] },
    { query: { q: 'long cardiology' }, expected: [] },
    { query: { q: '%' }, expected: [] },
  ])('lists $expected for $query', async ({ query, expected }) => {
    await createAvailableDoctor(server, { name: 'José Álvarez', specialty: 'cardiology' });
    await createAvailableDoctor(server, { name: 'Ann Long', specialty: 'urology' });
    await createAvailableDoctor(server, { name: 'Sean O’Brien', specialty: 'neurology' });

    expect(await searchNames(query)).toEqual(expected);
  });
});
