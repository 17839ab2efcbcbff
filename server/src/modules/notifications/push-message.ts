import { addHours, differenceInSeconds } from 'date-fns';
import type { PushMessage } from '../../push/sender.js';
import type { Appointment } from '../appointments/tables.js';
import type { Notification, NotificationType } from './tables.js';

const PUSH_LIFETIME_HOURS = 24;

type PushContent = Pick<PushMessage, 'title' | 'body' | 'channelId'>;

/** Gateways and lock screens see these texts, so they name no person or value. */
const CONTENT_BY_TYPE: Record<NotificationType, PushContent> = {
  appointment_booked: {
    title: 'New booking',
    body: 'A patient booked a visit with you.',
    channelId: 'appointments',
  },
  appointment_rescheduled: {
    title: 'Visit rescheduled',
    body: 'A patient moved a visit to another time.',
    channelId: 'appointments',
  },
  appointment_cancelled: {
    title: 'Visit cancelled',
    body: 'One of your visits was cancelled. Tap for details.',
    channelId: 'appointments',
  },
  appointment_reminder: {
    title: 'Visit reminder',
    body: 'You have a visit coming up. Tap for the time and place.',
    channelId: 'appointments',
  },
};

function getTtlSeconds(notification: Notification, appointment: Appointment | null, now: Date) {
  if (notification.type !== 'appointment_reminder') {
    return differenceInSeconds(addHours(notification.created_at, PUSH_LIFETIME_HOURS), now);
  }
  const isUnchanged =
    appointment?.status === 'booked' &&
    appointment.starts_at.getTime() === notification.starts_at?.getTime();
  return isUnchanged ? differenceInSeconds(appointment.starts_at, now) : 0;
}

/** Returns undefined when the notification became obsolete while its job was waiting. */
export function buildPushMessage(
  notification: Notification,
  appointment: Appointment | null,
  now: Date,
): PushMessage | undefined {
  const { id, type, appointment_id } = notification;
  const ttlSeconds = getTtlSeconds(notification, appointment, now);
  if (ttlSeconds <= 0) {
    return undefined;
  }
  const data = { notification_id: id, type, appointment_id };
  return { ...CONTENT_BY_TYPE[type], id, data, ttlSeconds };
}
