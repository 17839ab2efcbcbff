import { addDays, addMinutes, addSeconds, subHours } from 'date-fns';
import type {
  Appointment,
  DoctorSearchResult,
  Rating,
  Slot,
} from '../../src/services/schema.generated';
import { buildDoctor, buildPatient } from './accounts';

/** By default Wednesday 9:00 AM, two days after the tests' current time. */
export function buildSlot({ starts_at = '2027-02-03T14:00:00.000Z', ...overrides } = {}): Slot {
  const ends_at = addMinutes(starts_at, 30).toISOString();
  return { id: `slot-${Date.parse(starts_at)}`, starts_at, ends_at, status: 'free', ...overrides };
}

export function buildSearchResult(overrides = {}): DoctorSearchResult {
  return { ...buildDoctor(), distance_km: 1.2, next_slot: buildSlot(), ...overrides };
}

export function buildAppointment({ starts_at, ...overrides } = {}): Appointment {
  const slot = buildSlot({ starts_at });
  const doctor = buildDoctor();
  return {
    id: `appointment-for-${slot.id}`,
    slot_id: slot.id,
    patient_id: buildPatient().id,
    doctor_id: doctor.id,
    doctor,
    patient: buildPatient(),
    status: 'booked',
    starts_at: slot.starts_at,
    ends_at: slot.ends_at,
    time_zone: doctor.time_zone,
    created_at: new Date().toISOString(),
    undoable_until: addSeconds(Date.now(), 10).toISOString(),
    cancellable_until: subHours(slot.starts_at, 2).toISOString(),
    cancel_reason: null,
    completed_at: null,
    ratable_until: null,
    rating: null,
    sharing: null,
    ...overrides,
  };
}

/** An appointment of Friday 9:00 AM, three days before the tests' current time. */
export function buildPastAppointment(overrides = {}): Appointment {
  return buildAppointment({
    starts_at: '2027-01-29T14:00:00.000Z',
    status: 'completed',
    cancellable_until: null,
    ...overrides,
  });
}

export function buildRating({
  created_at = '2027-01-29T15:00:00.000Z',
  ...overrides
} = {}): Rating {
  return {
    id: 'rating-1',
    appointment_id: buildPastAppointment().id,
    stars: 5,
    feedback: 'Very thorough.',
    created_at,
    updated_at: created_at,
    editable_until: addDays(created_at, 7).toISOString(),
    ...overrides,
  };
}
