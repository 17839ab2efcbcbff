import { t } from 'i18next';
import type {
  Notification,
  NotificationAppointment,
  Reading,
  ReadingAlertNotification,
  ReadingSummaryNotification,
  User,
} from '../../services/schema.generated';
import { formatClinicDateTime } from './dates';
import { formatReadingDateTime, formatValueWithUnit } from './readings';

const MAX_LISTED_READINGS = 3;

type AppointmentNotification = Extract<Notification, { appointment: NotificationAppointment }>;

interface NotificationTexts {
  title: string;
  message: string;
  /** The time or value that the notification is about. */
  highlight?: string;
  details?: string[];
  actionLabel: string;
}

function formatAppointmentNotification(
  notification: AppointmentNotification,
  viewer: User,
): NotificationTexts {
  const { appointment, starts_at, type } = notification;
  const name = viewer.role === 'doctor' ? appointment.patient_name : appointment.doctor_name;
  return {
    title: t(`notifications.${type}.title`),
    message: t(`notifications.${type}.message`, {
      name: name ?? t('appointments.formerUser'),
    }),
    highlight: formatClinicDateTime(starts_at, appointment.time_zone),
    details: listAppointmentDetails(notification),
    actionLabel: t('notifications.viewAppointment'),
  };
}

function listAppointmentDetails(notification: AppointmentNotification): string[] {
  const { status, cancel_reason, time_zone } = notification.appointment;
  if (notification.type === 'appointment_cancelled') {
    return cancel_reason ? [t('notifications.cancelReason', { reason: cancel_reason })] : [];
  }
  if (status === 'cancelled_doctor' || status === 'cancelled_patient') {
    return [t('notifications.cancelledLater')];
  }
  if (notification.type === 'appointment_rescheduled') {
    const time = formatClinicDateTime(notification.previous_starts_at, time_zone);
    return [t('notifications.previousTime', { time })];
  }
  return [];
}

function formatReading(reading: Reading, viewer: User): string {
  return `${formatValueWithUnit(reading, viewer.units)} · ${formatReadingDateTime(reading)}`;
}

function formatAlert(
  { patient, reading }: ReadingAlertNotification,
  viewer: User,
): NotificationTexts {
  const flag = reading.flag === 'low' ? 'low' : 'very_high';
  return {
    title: t(`notifications.reading_alert.${flag}.${reading.kind}`),
    message: t('notifications.reading_alert.message', { name: patient.name }),
    highlight: formatReading(reading, viewer),
    actionLabel: t('notifications.viewReading'),
  };
}

function formatSummaryFlags({ readings, has_more_readings }: ReadingSummaryNotification): string {
  const flags = new Set(readings.map(({ flag }) => flag));
  if (has_more_readings || flags.size > 1) {
    return t('notifications.reading_summary.flags.mixed');
  }
  return t(`notifications.reading_summary.flags.${flags.has('low') ? 'low' : 'very_high'}`);
}

function formatSummary(summary: ReadingSummaryNotification, viewer: User): NotificationTexts {
  const { patient, readings, has_more_readings } = summary;
  const count = readings.length;
  const lines = readings
    .slice(0, MAX_LISTED_READINGS)
    .map((reading) => formatReading(reading, viewer));
  return {
    title: t(`notifications.reading_summary.${has_more_readings ? 'truncatedTitle' : 'title'}`, {
      count,
      flags: formatSummaryFlags(summary),
    }),
    message: t('notifications.reading_summary.message', { name: patient.name, count }),
    details: count > lines.length ? [...lines, t('notifications.reading_summary.more')] : lines,
    actionLabel: t('notifications.viewReadings'),
  };
}

export function formatNotification(notification: Notification, viewer: User): NotificationTexts {
  switch (notification.type) {
    case 'appointment_booked':
    case 'appointment_rescheduled':
    case 'appointment_cancelled':
    case 'appointment_reminder':
      return formatAppointmentNotification(notification, viewer);
    case 'reading_alert':
      return formatAlert(notification, viewer);
    case 'reading_summary':
      return formatSummary(notification, viewer);
    case 'invite_accepted':
      return {
        title: t('notifications.invite_accepted.title'),
        message: t(`notifications.invite_accepted.${notification.grant.scope}`, {
          name: notification.grant.grantee_name,
        }),
        actionLabel: t('notifications.viewSharing'),
      };
    // A type that a newer server added.
    default:
      return {
        title: t('notifications.unknown.title'),
        message: t('notifications.unknown.message'),
        actionLabel: t('notifications.open'),
      };
  }
}
