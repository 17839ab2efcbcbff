import { addDays, addHours, subHours } from 'date-fns';
import type { UserContext } from '../../src/http/route.js';
import { rescheduleAppointment } from '../../src/modules/appointments/rescheduling.js';
import { cancelAsPatient, recordOutcome } from '../../src/modules/appointments/status-changes.js';
import type { Appointment } from '../../src/modules/appointments/tables.js';
import { createAbsence } from '../../src/modules/slots/absences.js';
import { expandPattern } from '../../src/modules/slots/recurrence.js';
import { getSchedule } from '../../src/modules/slots/schedule.js';
import { setSlotStatus } from '../../src/modules/slots/service.js';
import { slots } from '../../src/modules/slots/tables.js';
import { addLocalDays, getLocalDate, type LocalDate } from '../../src/utils/local-time.js';
import { getFirstFreeSlot, seedBooking } from './appointments.js';
import { pickCyclic } from './cycle.js';
import { WEEKLY_SCHEDULES } from './doctors.js';
import { TEST_LOGIN_TIME_ZONE } from './test-logins.js';

function getRelativeDate({ now }: UserContext, dayOffset: number): LocalDate {
  return addLocalDays(getLocalDate(now, TEST_LOGIN_TIME_ZONE), dayOffset);
}

/** Weekly rules generate neither past slots nor any for a day off, which today can be. */
async function seedRecentSlots(doctor: UserContext): Promise<void> {
  const dateRange = {
    firstDate: getRelativeDate(doctor, -1),
    lastDate: getRelativeDate(doctor, 0),
  };
  const weekdays = [1, 2, 3, 4, 5, 6, 7];
  const recentSlots = pickCyclic(WEEKLY_SCHEDULES, 0)
    .flatMap((pattern) => expandPattern({ ...pattern, weekdays }, dateRange, TEST_LOGIN_TIME_ZONE))
    .map((interval) => ({ ...interval, doctor_id: doctor.user.id }));
  await doctor.db.insert(slots).values(recentSlots).onConflictDoNothing();
}

async function seedBookings(doctor: UserContext, patients: UserContext[]): Promise<Appointment[]> {
  const { items } = await getSchedule(doctor, {
    start_date: getRelativeDate(doctor, -1),
    end_date: getRelativeDate(doctor, 7),
  });
  const chosenSlots = items.filter(
    (slot, index) => slot.status === 'free' && [0, 1, 5].includes(index % 9),
  );
  const appointments: Appointment[] = [];
  for (const [index, slot] of chosenSlots.entries()) {
    const bookedAt = subHours(doctor.now, (chosenSlots.length - index) * 9);
    appointments.push(await seedBooking(pickCyclic(patients, index), slot.id, bookedAt));
  }
  return appointments;
}

/** Leaves the latest appointment that has ended awaiting confirmation. */
async function seedOutcomes(doctor: UserContext, appointments: Appointment[]): Promise<void> {
  const endedAppointments = appointments.filter(({ ends_at }) => ends_at <= doctor.now);
  for (const [index, { id, ends_at }] of endedAppointments.slice(0, -1).entries()) {
    await recordOutcome({ ...doctor, now: ends_at }, id, index === 1 ? 'no_show' : 'completed');
  }
}

async function seedPatientChanges(doctor: UserContext, patient: UserContext): Promise<void> {
  const earliestStart = addDays(doctor.now, 9);
  const slot = await getFirstFreeSlot(doctor, earliestStart);
  const { id } = await seedBooking(patient, slot.id, subHours(doctor.now, 50));
  const laterSlot = await getFirstFreeSlot(doctor, earliestStart);
  await rescheduleAppointment({ ...patient, now: subHours(doctor.now, 30) }, id, laterSlot.id);
  await cancelAsPatient({ ...patient, now: subHours(doctor.now, 2) }, id);
}

export async function seedDoctorSchedule(doctor: UserContext, patients: UserContext[]) {
  await seedRecentSlots(doctor);
  await seedPatientChanges(doctor, pickCyclic(patients, 3));
  await seedOutcomes(doctor, await seedBookings(doctor, patients));
  const nextFreeSlot = await getFirstFreeSlot(doctor, addHours(doctor.now, 1));
  await setSlotStatus(doctor, nextFreeSlot.id, 'blocked');
  await createAbsence(doctor, {
    start_date: getRelativeDate(doctor, 18),
    end_date: getRelativeDate(doctor, 21),
  });
}
