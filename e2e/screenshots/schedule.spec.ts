import { createAppointment, createSlot } from '../../server/test/factories/scheduling';
import { createDoctor, createPatient } from '../../server/test/factories/users';
import { chooseOption, pickDateTime, pressButton } from '../support/actions';
import { captureScreen, scrollToTop, test, TEST_LOGINS } from '../support/screenshots';

test('schedule', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.doctor);
  await captureScreen(page, 'schedule-awaiting');
  await scrollToTop(page.getByRole('button', { name: 'Take the day off' }));
  await captureScreen(page, 'schedule-end-of-day');
  await pickDateTime(page, 'Feb', '2027-01-31');
  await captureScreen(page, 'schedule-past-day');
  await pressButton(page, 'All visits');
  await chooseOption(page, 'Past');
  await captureScreen(page, 'schedule-all-visits');
});

test('appointment in progress', async ({ openApp, server }) => {
  const doctor = await createDoctor(server);
  const patient = await createPatient(server);
  await createAppointment(server, { doctor, patient, starts_at: '2027-02-01T10:00-05:00' });
  await createSlot(server, doctor, { starts_at: '2027-02-01T10:30-05:00', status: 'blocked' });
  await createSlot(server, doctor, { starts_at: '2027-02-01T13:00-05:00' });
  const page = await openApp(doctor);
  await captureScreen(page, 'schedule-in-progress');
  await pressButton(page, /^Maria Alvarez/);
  await captureScreen(page, 'schedule-visit');
  await pressButton(page, 'Cancel visit');
  await captureScreen(page, 'schedule-visit-cancel');
});

test('availability', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.doctor);
  await pressButton(page, 'Hours');
  await captureScreen(page, 'schedule-hours');
  await pressButton(page, 'Add weekly hours');
  await captureScreen(page, 'schedule-add-weekly');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add time off');
  await pickDateTime(page, 'Last day', '2027-02-03');
  await captureScreen(page, 'schedule-add-time-off');
  await pressButton(page, 'Save time off');
  await page.getByText('Time off added').waitFor();
  await captureScreen(page, 'schedule-time-off-added');
});

test('new doctor in another time zone', async ({ openApp, server }) => {
  const doctor = await createDoctor(server, { verified: false });
  const page = await openApp(doctor, { timezoneId: 'Europe/Berlin' });
  await captureScreen(page, 'schedule-empty');
  await pressButton(page, /^Hours$/);
  await captureScreen(page, 'schedule-hours-empty');
  await pressButton(page, 'Add weekly hours');
  await chooseOption(page, 'One day');
  await captureScreen(page, 'schedule-add-one-off');
  await pickDateTime(page, 'Until', '09:10');
  await pressButton(page, 'Save slots');
  await captureScreen(page, 'schedule-add-error');
});
