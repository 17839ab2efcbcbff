import { buildDoctorUser, buildPatient } from '../../../test/factories/accounts';
import {
  buildAlert,
  buildAppointmentNotification,
  buildCancellation,
  buildNotification,
  buildSummary,
} from '../../../test/factories/notifications';
import { formatNotification } from './notifications';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-02-01T15:10:00Z') });
});

function formatLines(notification, viewer = buildPatient()) {
  const { title, message, highlight = [], details = [] } = formatNotification(notification, viewer);
  return [title, message, highlight, details].flat().map((line) => line.replace(/\s/g, ' '));
}

describe('appointments', () => {
  it('gives the doctor, time and reason of a cancellation', () => {
    expect(formatLines(buildCancellation())).toEqual([
      'Visit cancelled',
      'Dr. Amara Okafor cancelled a visit.',
      'Wed, Feb 3, 9:00 AM',
      'Reason: Called to surgery',
    ]);
  });

  it('gives a doctor the patient and both times of a rescheduled appointment', () => {
    const notification = buildAppointmentNotification({
      type: 'appointment_rescheduled',
      previous_starts_at: '2027-02-02T16:00:00.000Z',
    });

    expect(formatLines(notification, buildDoctorUser())).toEqual([
      'Visit rescheduled',
      'Maria Alvarez moved a visit to a new time.',
      'Wed, Feb 3, 9:00 AM',
      'Moved from tomorrow, 11:00 AM',
    ]);
  });

  it('marks the reminder of an appointment that was cancelled later', () => {
    const reminder = buildAppointmentNotification({ appointment: { status: 'cancelled_patient' } });

    expect(formatLines(reminder)).toContain('This visit has since been cancelled.');
  });

  it('calls a deleted account "Former user"', () => {
    const reminder = buildAppointmentNotification({ appointment: { doctor_name: null } });

    expect(formatLines(reminder)).toContain('Your visit with Former user');
  });
});

describe('alerts', () => {
  it("uses the viewer's units and the patient's local time", () => {
    const alert = buildAlert({ utc_offset_minutes: 60 });

    expect(formatLines(alert, buildPatient({ units: 'mmol' }))).toEqual([
      'Low glucose alert',
      'Check how George Tanaka is doing.',
      '3.1 mmol/L · Today, 4:00 PM (their time)',
    ]);
  });

  it('names a very high blood pressure', () => {
    const reading = {
      kind: 'bp',
      flag: 'very_high',
      glucose_mgdl: null,
      systolic: 185,
      diastolic: 110,
    };

    expect(formatLines(buildAlert(reading))).toEqual([
      'Very high blood pressure alert',
      'Check how George Tanaka is doing.',
      '185/110 mmHg · Today, 10:00 AM',
    ]);
  });

  it('lists the readings of a summary with their times', () => {
    const summary = buildSummary([
      { glucose_mgdl: 61, measured_at: '2027-01-31T12:00:00Z' },
      { glucose_mgdl: 52, measured_at: '2027-01-29T13:30:00Z' },
    ]);

    expect(formatLines(summary)).toEqual([
      '2 earlier low readings',
      'George Tanaka added readings from earlier.',
      '61 mg/dL · Yesterday, 7:00 AM',
      '52 mg/dL · Fri, Jan 29, 8:30 AM',
    ]);
  });

  it.each([
    ['1 earlier very high reading', [{ flag: 'very_high' }], false],
    ['2 earlier low or very high readings', [{ flag: 'low' }, { flag: 'very_high' }], false],
    ['Over 20 earlier low or very high readings', Array(20).fill({}), true],
  ])('titles a summary "%s"', (expected, readings, has_more_readings) => {
    const [title] = formatLines(buildSummary(readings, { has_more_readings }));

    expect(title).toBe(expected);
  });
});

it('says who accepted an invite and what they see', () => {
  const grant = { grantee_name: 'Elena Alvarez', scope: 'glucose' };

  expect(formatLines(buildNotification({ type: 'invite_accepted', grant }))).toEqual([
    'Invite accepted',
    'Elena Alvarez can now see your glucose readings.',
  ]);
});

it('asks for an update when the type is unknown', () => {
  expect(formatLines(buildNotification({ type: 'unknown' }))).toContain(
    'Update Wellnear to read it.',
  );
});
