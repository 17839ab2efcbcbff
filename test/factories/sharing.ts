import type {
  AppointmentSharing,
  Grant,
  Invite,
  PatientOverview,
} from '../../src/services/schema.generated';
import { buildPatient } from './accounts';
import { buildBloodPressure } from './readings';

/** Expires on Wednesday at 10:10 AM. */
export function buildInvite(overrides = {}): Invite {
  return {
    id: 'invite-1',
    code: 'K7M4QX',
    grantee_role: 'relative',
    scope: 'both',
    expires_at: '2027-02-03T15:10:00.000Z',
    ...overrides,
  };
}

export function buildGrant(overrides = {}): Grant {
  return {
    id: 'grant-1',
    owner_id: buildPatient().id,
    owner_name: buildPatient().name,
    grantee_id: 'relative-1',
    grantee_name: 'Elena Ortiz',
    grantee_photo_url: null,
    grantee_role: 'relative',
    scope: 'both',
    created_at: '2027-01-01T15:00:00.000Z',
    last_viewed_at: null,
    ...overrides,
  };
}

export function buildSharedPatient({ scope = 'both', ...overrides } = {}): PatientOverview {
  return {
    id: 'patient-2',
    name: 'George Tanaka',
    birth_year: 1954,
    sex: 'male',
    grant_id: 'grant-2',
    grantee_role: 'relative',
    scope,
    kinds: scope === 'both' ? ['glucose', 'bp'] : [scope],
    conditions: null,
    upcoming_appointments: [],
    latest_readings: { glucose: null, bp: null },
    averages: { glucose: null, bp: null },
    alert_reading: null,
    ...overrides,
  };
}

/** Has a blood pressure average of 142/88. */
export function buildAppointmentSharing(overrides = {}): AppointmentSharing {
  const bp = { ...buildBloodPressure({ systolic: 142, diastolic: 88 }), reading_count: 15 };
  return {
    grant_id: 'grant-2',
    grantee_role: 'doctor',
    scope: 'bp',
    conditions: null,
    averages: { glucose: null, bp },
    ...overrides,
  };
}
