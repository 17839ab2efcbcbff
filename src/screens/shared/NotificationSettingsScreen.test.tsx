import { screen } from '@testing-library/react-native';
import { openScreen, pressButton, pressElement, setForeground } from '../../../test/actions';
import { buildDoctorUser } from '../../../test/factories/accounts';
import { renderWithNotifications } from '../../../test/notificationActions';

async function renderSettings(options = {}) {
  const app = await renderWithNotifications(options);
  await openScreen('NotificationSettings');
  return app;
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

it.each([
  ['notify_appointment_reminders', /Visit reminders/],
  ['notify_low_readings', /Low readings/],
  ['notify_very_high_readings', /Very high readings/],
])('saves %s', async (setting, name) => {
  const { api } = await renderSettings();

  await pressElement(getSwitch(name));

  expect(api.getRequests('PATCH /me')[0].body).toEqual({ [setting]: false });
  expect(getSwitch(name)).not.toBeChecked();
});

it('offers a doctor only the bookings setting', async () => {
  await renderSettings({ user: buildDoctorUser() });

  expect(screen.getByRole('switch')).toHaveTextContent(/Bookings/);
});

it('restores a switch and reports the error when saving fails', async () => {
  const { api } = await renderSettings();
  api.setError('PATCH /me', 500, 'internal_error');

  await pressElement(getSwitch(/Low readings/));

  expect(getSwitch(/Low readings/)).toBeChecked();
  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
});

it('prompts for an undetermined permission', async () => {
  await renderSettings({ phone: { permission: 'undetermined' } });

  await pressButton('Turn on notifications');

  expect(screen.getByText('Notifications are allowed')).toBeVisible();
});

it('links to the system settings after a denial', async () => {
  const { adapters } = await renderSettings({ phone: { permission: 'denied' } });

  await pressButton('Open settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});

it('follows a permission that was granted in the system settings', async () => {
  const { center } = await renderSettings({ phone: { permission: 'denied' } });
  await setForeground(false);

  center.permission = 'granted';
  await setForeground(true);

  expect(screen.getByText('Notifications are allowed')).toBeVisible();
});
