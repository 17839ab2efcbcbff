import type { Doctor, User } from '../../src/services/schema.generated';

export function buildDoctor(overrides = {}): Doctor {
  return {
    id: 'doctor-1',
    name: 'Dr. Amara Okafor',
    specialty: 'cardiology',
    clinic_name: 'Harbor Heart Clinic',
    address: '24 Beacon Street, Boston',
    lat: 42.36,
    lng: -71.06,
    time_zone: 'America/New_York',
    fee: 120,
    currency: 'USD',
    photo_url: null,
    rating_avg: null,
    rating_count: 0,
    rating_histogram: [0, 0, 0, 0, 0],
    bio: '',
    verified: true,
    ...overrides,
  };
}

export function buildPatient(overrides = {}): User {
  return {
    id: '5f0c1a52-7d0e-4a57-9a53-0d1c6a1b7e01',
    email: 'maria@example.com',
    role: 'patient',
    name: 'Maria Alvarez',
    birth_year: 1958,
    sex: 'female',
    conditions: [],
    units: 'mgdl',
    doctor_profile: null,
    review_author_name: 'Maria A.',
    push_enabled: false,
    notify_appointment_reminders: true,
    notify_bookings: true,
    notify_low_readings: true,
    notify_very_high_readings: true,
    ...overrides,
  };
}

export function buildDoctorUser(profileOverrides = {}): User {
  const doctor = buildDoctor(profileOverrides);
  return buildPatient({ id: doctor.id, name: doctor.name, role: 'doctor', doctor_profile: doctor });
}
