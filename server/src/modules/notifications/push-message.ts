import { addHours, differenceInSeconds } from 'date-fns';
import type { PushMessage } from '../../push/sender.js';
import type { Appointment } from '../appointments/tables.js';
import type { Reading } from '../readings/tables.js';
import type { Notification, NotificationType } from './tables.js';

const PUSH_LIFETIME_HOURS = 24;

type PushContent = Pick<PushMessage, 'title' | 'body' | 'channelId'>;

interface PushSource {
  notification: Notification;
  appointment: Appointment | null;
  /** The newest reading of an alert or a summary. */
  reading: Reading | undefined;
}

const KIND_LABELS = { glucose: 'glucose', bp: 'blood pressure' };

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
  invite_accepted: {
    title: 'Invite accepted',
    body: 'Someone you invited can now see your readings. Tap to see who.',
    channelId: 'sharing',
  },
  reading_alert: {
    title: 'Reading alert',
    body: 'Someone who shares with you has a reading that needs attention. Tap to see it.',
    channelId: 'alerts',
  },
  reading_summary: {
    title: 'Earlier readings',
    body: 'Someone who shares with you added earlier readings that were low or very high.',
    channelId: 'alerts',
  },
};

function getContent({ notification, reading }: PushSource): PushContent {
  const content = CONTENT_BY_TYPE[notification.type];
  if (notification.type !== 'reading_alert' || reading === undefined) {
    return content;
  }
  const flagLabel = reading.flag === 'low' ? 'Low' : 'Very high';
  return { ...content, title: `${flagLabel} ${KIND_LABELS[reading.kind]} alert` };
}

/** Returns the ids of what the app opens. */
function getTargetIds({ notification, appointment, reading }: PushSource): PushMessage['data'] {
  if (reading !== undefined) {
    return { patient_id: reading.owner_id, reading_id: reading.id };
  }
  return appointment ? { appointment_id: appointment.id } : { grant_id: notification.grant_id };
}

function getTtlSeconds({ notification, appointment }: PushSource, now: Date) {
  if (notification.type !== 'appointment_reminder') {
    return differenceInSeconds(addHours(notification.created_at, PUSH_LIFETIME_HOURS), now);
  }
  const isUnchanged =
    appointment?.status === 'booked' &&
    appointment.starts_at.getTime() === notification.starts_at?.getTime();
  return isUnchanged ? differenceInSeconds(appointment.starts_at, now) : 0;
}

/** Returns undefined when the notification became obsolete while its job was waiting. */
export function buildPushMessage(source: PushSource, now: Date): PushMessage | undefined {
  const { id, type } = source.notification;
  const ttlSeconds = getTtlSeconds(source, now);
  if (ttlSeconds <= 0) {
    return undefined;
  }
  const data = { notification_id: id, type, ...getTargetIds(source) };
  return { ...getContent(source), id, data, ttlSeconds };
}
