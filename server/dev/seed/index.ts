import type { Context } from '../../src/dependencies.js';
import { refreshScores } from '../../src/modules/ratings/score.js';
import { users } from '../../src/modules/users/tables.js';
import { getUserContext, markOldNotificationsRead } from './appointments.js';
import { seedDoctorSchedule } from './doctor-schedule.js';
import { seedDoctors } from './doctors.js';
import { seedPatientAppointments } from './patient-appointments.js';
import { seedPatients } from './patients.js';
import { seedRatings } from './ratings.js';
import { seedReadings } from './readings.js';
import { seedAlerts, seedSharing } from './sharing.js';
import { TEST_LOGINS } from './test-logins.js';

/** Adds the demo data to a database that has no users. */
export async function seedDatabase(context: Context): Promise<void> {
  if ((await context.db.$count(users)) > 0) {
    return;
  }
  const doctors = await seedDoctors(context);
  const patients = await seedPatients(context);
  await seedRatings(context, doctors, patients.otherPatients);
  await seedPatientAppointments(patients.patient);
  const testDoctor = await getUserContext(context, TEST_LOGINS.doctor.email);
  await seedDoctorSchedule(testDoctor, patients.otherPatients);
  await seedSharing(testDoctor, patients);
  await markOldNotificationsRead(context);
  await refreshScores(context);
  await seedReadings(patients);
  await seedAlerts(patients.patient);
}
