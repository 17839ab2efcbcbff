import { eq, inArray } from 'drizzle-orm';
import { invariant, isNotNil } from 'es-toolkit';
import type { Executor } from '../../db/client.js';
import { listAlertReadings } from '../alerts/queries.js';
import { patients } from '../appointments/queries.js';
import { appointments } from '../appointments/tables.js';
import type { ReadingWithDevice } from '../readings/queries.js';
import { selectGrants, type GrantWithNames } from '../sharing/grant-queries.js';
import { grants } from '../sharing/tables.js';
import { users } from '../users/tables.js';
import type { InboxItem } from './schemas.js';
import { notifications } from './tables.js';

export function selectNotifications(db: Executor) {
  return db
    .select({
      notification: notifications,
      appointment: appointments,
      doctor_name: users.name,
      patient_name: patients.name,
    })
    .from(notifications)
    .leftJoin(appointments, eq(appointments.id, notifications.appointment_id))
    .leftJoin(users, eq(users.id, appointments.doctor_id))
    .leftJoin(patients, eq(patients.id, appointments.patient_id));
}

type NotificationRow = Awaited<ReturnType<typeof selectNotifications>>[number];

function getAppointmentFields(row: NotificationRow) {
  const { notification, appointment, doctor_name, patient_name } = row;
  const { id, starts_at } = notification;
  invariant(appointment && starts_at, `Notification ${id} has no appointment_id or starts_at`);
  return { starts_at, appointment: { ...appointment, doctor_name, patient_name } };
}

/** Returns undefined when the grant or the readings were deleted after `row` was read. */
function serializeNotification(
  row: NotificationRow,
  grant: GrantWithNames | undefined,
  readings: ReadingWithDevice[],
): InboxItem | undefined {
  const { notification } = row;
  const { id, type, previous_starts_at } = notification;
  const patient = grant && { id: grant.owner_id, name: grant.owner_name };
  const [reading] = readings;
  switch (type) {
    case 'invite_accepted':
      return grant && { ...notification, type, grant };
    case 'reading_alert':
      return patient && reading && { ...notification, type, patient, reading };
    case 'reading_summary':
      return patient && reading && { ...notification, type, patient, readings };
    case 'appointment_rescheduled':
      invariant(previous_starts_at, `Notification ${id} has no previous_starts_at`);
      return { ...notification, ...getAppointmentFields(row), type, previous_starts_at };
    default:
      return { ...notification, ...getAppointmentFields(row), type };
  }
}

async function getSharingDetails(db: Executor, rows: NotificationRow[]) {
  const grantIds = rows.map((row) => row.notification.grant_id).filter(isNotNil);
  if (grantIds.length === 0) {
    return { grants: [], readings: [] };
  }
  const notificationIds = rows.map((row) => row.notification.id);
  return {
    grants: await selectGrants(db).where(inArray(grants.id, grantIds)),
    readings: await listAlertReadings(db, notificationIds),
  };
}

export async function buildInboxItems(db: Executor, rows: NotificationRow[]): Promise<InboxItem[]> {
  const details = await getSharingDetails(db, rows);
  return rows
    .map((row) => {
      const { id, grant_id } = row.notification;
      const grant = details.grants.find((candidate) => candidate.id === grant_id);
      const readings = details.readings.filter((reading) => reading.notification_id === id);
      return serializeNotification(row, grant, readings);
    })
    .filter(isNotNil);
}
