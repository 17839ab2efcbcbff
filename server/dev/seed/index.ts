import type { Context } from '../../src/dependencies.js';
import { users } from '../../src/modules/users/tables.js';
import { seedDoctors } from './doctors.js';
import { seedPatients } from './patients.js';
import { seedRatings } from './ratings.js';

/** Adds the demo data to a database that has no users. */
export async function seedDatabase(context: Context): Promise<void> {
  if ((await context.db.$count(users)) > 0) {
    return;
  }
  const doctors = await seedDoctors(context);
  const patients = await seedPatients(context);
  await seedRatings(context, doctors, patients.otherPatients);
}
