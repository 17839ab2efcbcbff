import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../test/actions';
import {
  buildAlert,
  buildAppointmentNotification,
  buildCancellation,
} from '../../../test/factories/notifications';
import { renderWithNotifications } from '../../../test/notificationActions';
import { launchApp, restartApp } from '../../../test/renderApp';

it('shows a polled notification as a notice, without permission', async () => {
  const { deliverByPoll } = await renderWithNotifications({ phone: { permission: 'denied' } });

  await deliverByPoll(buildAppointmentNotification());

  expect(screen.getByText('Visit reminder')).toBeVisible();
});

it('closes a reminder after 10 s and leaves it unread', async () => {
  const { deliverByPoll } = await renderWithNotifications();
  await deliverByPoll(buildAppointmentNotification());

  await advanceTime(10_100);

  expect(screen.queryByText('Visit reminder')).toBeNull();
  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

it.each([
  ['Low glucose alert', buildAlert()],
  ['Visit cancelled', buildCancellation()],
])('keeps "%s" until it is closed', async (title, notification) => {
  const { deliverByPoll } = await renderWithNotifications();
  await deliverByPoll(notification);

  await advanceTime(60_000);

  expect(screen.getByText(title)).toBeVisible();
});

it('shows an alert before newer notifications', async () => {
  const { deliverByPoll } = await renderWithNotifications();

  await deliverByPoll(buildAppointmentNotification(), buildCancellation(), buildAlert());

  expect(screen.getByText('Low glucose alert')).toBeVisible();
  expect(screen.queryByText('Visit reminder')).toBeNull();
});

it('shows the next alert when one is dismissed', async () => {
  const { deliverByPoll } = await renderWithNotifications();
  await deliverByPoll(buildAlert(), buildAlert({ glucose_mgdl: 48 }));

  await pressButton('Dismiss');

  expect(screen.getByText(/48.mg\/dL/)).toBeVisible();
});

it('opens the inbox for several notifications', async () => {
  const { deliverByPoll } = await renderWithNotifications();
  await deliverByPoll(buildAlert(), buildAlert());

  await pressButton('See all 2');

  expect(screen.getByText('2 unread')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Dismiss' })).toBeNull();
});

it('does not repeat a dismissed notice after a restart', async () => {
  const { adapters } = await renderWithNotifications({ notifications: [buildAlert()] });
  await pressButton('Dismiss');

  await restartApp(adapters);

  expect(screen.queryByText('Low glucose alert')).toBeNull();
});

it('shows a notification that arrived while the app was closed', async () => {
  const { adapters, notifications } = await renderWithNotifications();
  screen.unmount();
  notifications.unshift(buildAppointmentNotification());

  await launchApp(adapters);

  expect(screen.getByText('Visit reminder')).toBeVisible();
});

it('shows only the urgent part of the backlog at the first sign-in', async () => {
  await renderWithNotifications({ notifications: [buildAppointmentNotification(), buildAlert()] });

  expect(screen.getByText('Low glucose alert')).toBeVisible();
  expect(screen.queryByRole('button', { name: /See all/ })).toBeNull();
});

it('removes the notice of an alert that the server withdrew', async () => {
  const { notifications } = await renderWithNotifications({ notifications: [buildAlert()] });

  notifications.pop();
  await advanceTime(15_100);

  expect(screen.queryByText('Low glucose alert')).toBeNull();
});

it('shows a foreground push at once, and not again at the next poll', async () => {
  const { notifications, emitEvent } = await renderWithNotifications();
  notifications.unshift(buildAlert());

  await emitEvent('delivery');
  await pressButton('Dismiss');
  await advanceTime(15_100);

  expect(screen.queryByText('Low glucose alert')).toBeNull();
});
