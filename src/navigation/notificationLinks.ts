import type { NotificationPayload } from '../adapters/notifications';
import type { Notification } from '../services/schema.generated';
import { navigationRef } from './navigationRef';

/** Returns the data that the push message for `notification` carries. */
export function getPayload(notification: Notification): NotificationPayload {
  return {
    type: notification.type,
    appointment_id: 'appointment' in notification ? notification.appointment.id : undefined,
    patient_id: 'patient' in notification ? notification.patient.id : undefined,
    reading_id: 'reading' in notification ? notification.reading.id : undefined,
  };
}

export function openPayloadScreen(payload: NotificationPayload): void {
  const {
    type,
    appointment_id: appointmentId,
    patient_id: patientId,
    reading_id: readingId,
  } = payload;
  if (appointmentId !== undefined) {
    navigationRef.navigate('AppointmentDetail', { appointmentId });
  } else if (type === 'reading_alert' && readingId !== undefined) {
    navigationRef.navigate('ReadingDetail', { readingId, patientId });
  } else if (type === 'reading_summary') {
    navigationRef.navigate('ReadingHistory', { patientId });
  } else if (type === 'invite_accepted') {
    navigationRef.navigate('Sharing');
  } else {
    navigationRef.navigate('Notifications');
  }
}
