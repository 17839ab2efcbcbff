import type { Transaction } from '../../db/client.js';
import { createNotification } from '../notifications/service.js';
import type { NewNotification } from '../notifications/tables.js';
import type { Role } from '../users/tables.js';
import type { Appointment } from './tables.js';

const SETTING_BY_TYPE = {
  appointment_booked: 'notify_bookings',
  appointment_rescheduled: 'notify_bookings',
  appointment_reminder: 'notify_appointment_reminders',
  // Cannot be disabled: the recipient would attend a cancelled appointment.
  appointment_cancelled: undefined,
} as const;

interface AppointmentEvent extends Pick<NewNotification, 'created_at' | 'previous_starts_at'> {
  type: keyof typeof SETTING_BY_TYPE;
  recipient: Role;
}

export async function notifyParticipant(
  tx: Transaction,
  appointment: Appointment,
  { recipient, ...event }: AppointmentEvent,
): Promise<void> {
  const userId = recipient === 'doctor' ? appointment.doctor_id : appointment.patient_id;
  if (userId === null) {
    return;
  }
  await createNotification(
    tx,
    { ...event, user_id: userId, appointment_id: appointment.id, starts_at: appointment.starts_at },
    SETTING_BY_TYPE[event.type],
  );
}
