import { addHours, addMinutes, subDays, subHours } from 'date-fns';
import { and, eq, gte, inArray } from 'drizzle-orm';
import { invariant } from 'es-toolkit';
import type { UserContext } from '../../src/http/route.js';
import { createAlerts } from '../../src/modules/alerts/creation.js';
import { ALERT_FLAGS } from '../../src/modules/alerts/rules.js';
import { getLatestReadings, newestFirstOrder } from '../../src/modules/readings/queries.js';
import { readings } from '../../src/modules/readings/tables.js';
import { shareWithDoctor } from '../../src/modules/sharing/grants.js';
import { acceptInvite } from '../../src/modules/sharing/invite-acceptance.js';
import { createInvite } from '../../src/modules/sharing/invites.js';
import type { Scope } from '../../src/modules/sharing/tables.js';
import { lockUser } from '../../src/modules/users/lock.js';
import { markUrgentNotificationsRead } from './appointments.js';
import type { DemoPatients } from './patients.js';

const SCOPE_BY_PATIENT_NAME: Record<string, Scope> = {
  'George Tanaka': 'both',
  'Nadia Karim': 'both',
  'Dolores Reyes': 'bp',
  'Frank Sullivan': 'glucose',
  'Raymond Carter': 'bp',
  'Beatrice Adeyemi': 'both',
  // Has no readings.
  'Walter Hughes': 'both',
};

/** The latest low or very high reading gives an alert, and those before it a summary. */
export async function seedAlerts(patient: UserContext): Promise<void> {
  const { db, now, user } = patient;
  const isRecent = gte(readings.measured_at, subDays(now, 30));
  const [latestReading, ...earlierReadings] = await db
    .select()
    .from(readings)
    .where(and(eq(readings.owner_id, user.id), inArray(readings.flag, ALERT_FLAGS), isRecent))
    .orderBy(...newestFirstOrder);
  invariant(latestReading, 'Expected a low or very high reading within 30 days');
  await db.transaction(async (tx) => {
    await lockUser(tx, user.id);
    await createAlerts(tx, user.id, earlierReadings, subDays(now, 17));
    await createAlerts(tx, user.id, [latestReading], addMinutes(latestReading.measured_at, 1));
  });
  await markUrgentNotificationsRead(patient);
}

export async function seedSharing(doctor: UserContext, patients: DemoPatients): Promise<void> {
  const { patient, relative, otherPatients } = patients;
  const sharedAt = subDays(doctor.now, 40);

  const { code } = await createInvite(
    { ...patient, now: sharedAt },
    { grantee_role: 'relative', scope: 'both' },
  );
  await acceptInvite({ ...relative, now: addHours(sharedAt, 1) }, code);
  await shareWithDoctor({ ...patient, now: sharedAt }, doctor.user.id, 'both');
  for (const otherPatient of otherPatients) {
    const scope = SCOPE_BY_PATIENT_NAME[otherPatient.user.name];
    if (scope !== undefined) {
      await shareWithDoctor({ ...otherPatient, now: sharedAt }, doctor.user.id, scope);
    }
  }

  // Each read sets last_viewed_at.
  await getLatestReadings({ ...relative, now: subDays(doctor.now, 5) }, patient.user.id);
  await getLatestReadings({ ...doctor, now: subHours(doctor.now, 24) }, patient.user.id);
}
