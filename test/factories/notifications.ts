import { randomUUID } from 'node:crypto';

export function buildNotification(overrides) {
  return { id: randomUUID(), created_at: '2027-02-01T15:05:00.000Z', read_at: null, ...overrides };
}

/** By default a reminder of an appointment on Wednesday at 9:00 AM. */
export function buildAppointmentNotification({ appointment, ...overrides } = {}) {
  return buildNotification({
    type: 'appointment_reminder',
    starts_at: '2027-02-03T14:00:00.000Z',
    appointment: {
      id: 'appointment-1',
      status: 'booked',
      time_zone: 'America/New_York',
      cancel_reason: null,
      doctor_id: 'doctor-1',
      doctor_name: 'Dr. Amara Okafor',
      patient_name: 'Maria Alvarez',
      ...appointment,
    },
    ...overrides,
  });
}

export function buildCancellation() {
  return buildAppointmentNotification({
    type: 'appointment_cancelled',
    appointment: { status: 'cancelled_doctor', cancel_reason: 'Called to surgery' },
  });
}

const ALERT_PATIENT = { id: 'patient-2', name: 'George Tanaka' };

const LOW_READING = {
  id: 'reading-1',
  kind: 'glucose',
  glucose_mgdl: 55,
  flag: 'low',
  measured_at: '2027-02-01T15:00:00.000Z',
  utc_offset_minutes: -300,
};

export function buildAlert(readingOverrides = {}) {
  const reading = { ...LOW_READING, ...readingOverrides };
  return buildNotification({ type: 'reading_alert', patient: ALERT_PATIENT, reading });
}

export function buildSummary(readingOverridesList, overrides = {}) {
  return buildNotification({
    type: 'reading_summary',
    patient: ALERT_PATIENT,
    readings: readingOverridesList.map((reading) => ({ ...LOW_READING, ...reading })),
    has_more_readings: false,
    ...overrides,
  });
}
