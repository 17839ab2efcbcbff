import { addDays, subDays, subHours } from 'date-fns';
import type { UserContext } from '../../src/http/route.js';
import {
  cancelAsDoctor,
  cancelAsPatient,
  recordOutcome,
} from '../../src/modules/appointments/status-changes.js';
import { createRating } from '../../src/modules/ratings/service.js';
import { createSlot } from '../../src/modules/slots/service.js';
import { addLocalDays, getInstant, getLocalDate } from '../../src/utils/local-time.js';
import { getFirstFreeSlot, getUserContext, seedBooking, seedReminder } from './appointments.js';
import { TEST_LOGINS, TEST_LOGIN_TIME_ZONE } from './test-logins.js';

async function seedPastBooking(patient: UserContext, doctor: UserContext, daysAgo: number) {
  const date = addLocalDays(getLocalDate(patient.now, TEST_LOGIN_TIME_ZONE), -daysAgo);
  const bookedAt = subDays(patient.now, daysAgo + 3);
  const slot = await createSlot(
    { ...doctor, now: bookedAt },
    {
      starts_at: getInstant(date, 15 * 60, TEST_LOGIN_TIME_ZONE),
      ends_at: getInstant(date, 15 * 60 + 30, TEST_LOGIN_TIME_ZONE),
    },
  );
  return seedBooking(patient, slot.id, bookedAt);
}

async function seedFutureBooking(patient: UserContext, doctor: UserContext, daysAhead: number) {
  const slot = await getFirstFreeSlot(doctor, addDays(patient.now, daysAhead));
  return seedBooking(patient, slot.id, subDays(patient.now, 2));
}

/** Covers every status, and leaves room for one more booking within the limit of three. */
export async function seedPatientAppointments(patient: UserContext): Promise<void> {
  const cardiologist = await getUserContext(patient, TEST_LOGINS.doctor.email);
  const endocrinologist = await getUserContext(patient, 'marin@example.com');
  const familyDoctor = await getUserContext(patient, 'whitfield@example.com');

  const noShow = await seedPastBooking(patient, endocrinologist, 75);
  await recordOutcome({ ...endocrinologist, now: noShow.ends_at }, noShow.id, 'no_show');

  const rated = await seedPastBooking(patient, cardiologist, 41);
  await recordOutcome({ ...cardiologist, now: rated.ends_at }, rated.id, 'completed');
  await createRating(
    { ...patient, now: rated.ends_at },
    { appointment_id: rated.id, stars: 5, feedback: 'She showed me how to use my cuff properly.' },
  );

  const cancelledByPatient = await seedPastBooking(patient, familyDoctor, 19);
  await cancelAsPatient(
    { ...patient, now: subDays(cancelledByPatient.starts_at, 1) },
    cancelledByPatient.id,
  );

  const ratable = await seedPastBooking(patient, familyDoctor, 4);
  await seedReminder(patient, ratable);
  await recordOutcome({ ...familyDoctor, now: ratable.ends_at }, ratable.id, 'completed');

  const cancelledByDoctor = await seedFutureBooking(patient, endocrinologist, 1);
  await cancelAsDoctor(
    { ...endocrinologist, now: subHours(patient.now, 20) },
    cancelledByDoctor.id,
    'I am needed at the hospital that day. I am sorry for the short notice.',
  );

  await seedFutureBooking(patient, cardiologist, 3);
  await seedFutureBooking(patient, endocrinologist, 10);
}
