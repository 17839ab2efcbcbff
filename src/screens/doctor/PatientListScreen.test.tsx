import { screen } from '@testing-library/react-native';
import { fillField } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { buildReading } from '../../../test/factories/readings';
import { buildAppointment } from '../../../test/factories/scheduling';
import { buildSharedPatient } from '../../../test/factories/sharing';
import { renderHealth } from '../../../test/readingActions';

it("shows a patient's recent low, average and upcoming appointment", async () => {
  const patient = buildSharedPatient({
    latest_readings: { glucose: buildReading(), bp: null },
    averages: { glucose: buildReading({ glucose_mgdl: 121 }), bp: null },
    alert_reading: buildReading({ glucose_mgdl: 58, measured_at: '2027-01-30T12:00:00.000Z' }),
    upcoming_appointments: [buildAppointment()],
  });

  await renderHealth({ user: buildDoctorUser(), sharedPatients: [patient] });

  expect(screen.getByText('Low: 58 mg/dL · 2 days ago')).toBeVisible();
  expect(screen.getByText('2 h ago · 7-day average 121')).toBeVisible();
  expect(screen.getByText('No blood pressure readings yet')).toBeVisible();
  expect(screen.getByText('Visit: Wed, Feb 3, 9:00 AM')).toBeVisible();
});

it.each([
  ['Nadia', 'Nadia Karim'],
  ['Zoe', 'Nobody by that name'],
])('answers a search for %s with %s', async (text, expectedText) => {
  const sharedPatients = [
    buildSharedPatient(),
    buildSharedPatient({ id: 'patient-3', name: 'Nadia Karim' }),
  ];
  await renderHealth({ user: buildDoctorUser(), sharedPatients });

  await fillField('Search by name', text);

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByText('George Tanaka')).toBeNull();
});
