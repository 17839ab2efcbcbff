import { buildAppointment } from '../../test/factories/scheduling';
import { getAppointmentPhase, isBeforeDeadline } from './appointmentState';

describe('getAppointmentPhase', () => {
  it.each([
    ['booked', '13:59:59.999', 'booked'],
    ['booked', '14:00:00.000', 'in_progress'],
    ['booked', '14:29:59.999', 'in_progress'],
    ['booked', '14:30:00.000', 'awaiting_confirmation'],
    ['completed', '14:10:00.000', 'completed'],
  ])('maps a %s appointment of 14:00 to 14:30 at %s to %s', (status, time, expectedPhase) => {
    const appointment = buildAppointment({ status, starts_at: '2027-02-03T14:00:00Z' });

    expect(getAppointmentPhase(appointment, Date.parse(`2027-02-03T${time}Z`))).toBe(expectedPhase);
  });
});

describe('isBeforeDeadline', () => {
  it.each([
    ['2027-02-03T12:00:00.001Z', true],
    ['2027-02-03T12:00:00.000Z', false],
    [null, false],
  ])('at 12:00 with the deadline %s returns %s', (deadline, expectedResult) => {
    expect(isBeforeDeadline(deadline, Date.parse('2027-02-03T12:00:00Z'))).toBe(expectedResult);
  });
});
