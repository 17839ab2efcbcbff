import { screen } from '@testing-library/react-native';
import { advanceTime, openScreen, pressButton } from '../../../test/actions';
import { buildPatient } from '../../../test/factories/accounts';
import { buildAlert } from '../../../test/factories/notifications';
import { buildReading } from '../../../test/factories/readings';
import { buildSharedPatient } from '../../../test/factories/sharing';
import { listRowLabels, renderHealth } from '../../../test/readingActions';
import { renderApp } from '../../../test/renderApp';

async function renderSharedWithMe(reading, options = {}) {
  const readings = [reading];
  const latest_readings = { glucose: reading, bp: null };
  const sharedPatients = [buildSharedPatient({ scope: 'glucose', latest_readings })];
  const { api } = await renderApp({ readings, sharedPatients, ...options });
  await openScreen('SharedWithMe');
  return { api, readings, sharedPatients };
}

it('opens in one tap from the Health tab of a relative without readings', async () => {
  await renderHealth({ sharedPatients: [buildSharedPatient()] });

  await pressButton(/George Tanaka/);

  expect(screen.getByText('Shared with you: all readings, read-only')).toBeVisible();
});

it('shows the age of an old value to a relative who turned alerts off', async () => {
  const user = buildPatient({ notify_low_readings: false, notify_very_high_readings: false });
  const reading = buildReading({ glucose_mgdl: 105, measured_at: '2027-01-29T15:10:00.000Z' });

  await renderSharedWithMe(reading, { user });

  expect(screen.getByRole('button', { name: /George Tanaka/ })).toHaveTextContent(
    /105.*3 days ago/,
  );
});

it("is read-only and uses the viewer's units", async () => {
  await renderSharedWithMe(buildReading(), { user: buildPatient({ units: 'mmol' }) });

  await pressButton(/George Tanaka/);

  expect(listRowLabels()).toEqual(['Glucose, 6.1 mmol/L, Normal, Today, 8:00 AM']);
  expect(screen.queryByText('Add manually')).toBeNull();
  expect(screen.queryByText('Blood pressure')).toBeNull();
});

it("shows the patient's date and time when the viewer's date is a day earlier", async () => {
  const time = { measured_at: '2027-01-10T03:30:00.000Z', utc_offset_minutes: 240 };
  await renderSharedWithMe(buildReading({ glucose_mgdl: 112, meal_context: 'fasting', ...time }));

  await pressButton(/George Tanaka/);

  expect(listRowLabels()).toEqual([
    'Glucose, 112 mg/dL, High, Sun, Jan 10, 7:30 AM (their time), Fasting',
  ]);
});

it('shows a new reading while it is open', async () => {
  const { readings } = await renderSharedWithMe(buildReading());
  await pressButton(/George Tanaka/);

  readings.push(buildReading({ glucose_mgdl: 131, measured_at: '2027-02-01T15:10:00.000Z' }));
  await advanceTime(10_000);
  await advanceTime();

  expect(listRowLabels()[0]).toBe('Glucose, 131 mg/dL, Normal, Today, 10:10 AM');
});

it('leaves no value on any screen after a revocation, even when refetching fails', async () => {
  const reading = buildReading({ glucose_mgdl: 55 });
  const { api, sharedPatients } = await renderSharedWithMe(reading, {
    notifications: [buildAlert()],
  });
  await openScreen('Notifications');
  await openScreen('SharedPatient', { patientId: 'patient-2' });
  api.setError('GET /shared-patients', 500, 'internal_error');
  api.setError('GET /notifications', 500, 'internal_error');

  sharedPatients.pop();
  await advanceTime(6000);

  expect(screen.getByText('Access removed')).toBeVisible();
  expect(screen.queryAllByText(/55/, { includeHiddenElements: true })).toHaveLength(0);
});

it("withdraws a patient's alert as soon as the list loses the patient", async () => {
  const notifications = [buildAlert()];
  const { sharedPatients } = await renderSharedWithMe(buildReading(), { notifications });

  sharedPatients.pop();
  notifications.pop();
  await advanceTime(10_000);
  await advanceTime();

  expect(screen.queryByText('Low glucose alert')).toBeNull();
});

it('lets the grantee stop following', async () => {
  const { sharedPatients } = await renderSharedWithMe(buildReading());
  await pressButton(/George Tanaka/);

  await pressButton('Stop following');
  await pressButton('Stop following');

  expect(sharedPatients).toEqual([]);
  expect(screen.getByText('Nobody shares with you yet')).toBeVisible();
});
