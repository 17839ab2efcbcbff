import { screen } from '@testing-library/react-native';
import { advanceTime, openTab, pressButton, setOnline } from '../../../test/actions';
import {
  buildAppointmentNotification,
  buildCancellation,
} from '../../../test/factories/notifications';
import { buildAppointment } from '../../../test/factories/scheduling';
import { launchApp, renderApp } from '../../../test/renderApp';
import { navigationRef } from '../../navigation/navigationRef';

async function renderInbox(notifications = [buildAppointmentNotification()]) {
  const app = await renderApp({
    notifications,
    appointments: [buildAppointment({ id: 'appointment-1' })],
  });
  await pressButton(/^Notifications/);
  return app;
}

it.each(['Doctors', 'Health', 'Visits', 'Account'])(
  'shows the unread count on the %s tab',
  async (tab) => {
    await renderApp({ notifications: [buildAppointmentNotification()] });

    await openTab(tab);

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
  },
);

it('explains an empty inbox', async () => {
  await renderInbox([]);

  expect(screen.getByText('No notifications yet')).toBeVisible();
});

it('opens an entry and marks it as read', async () => {
  const { api } = await renderInbox([buildAppointmentNotification({ id: 'notification-1' })]);

  await pressButton(/Visit reminder/);

  expect(navigationRef.getCurrentRoute().params).toEqual({ appointmentId: 'appointment-1' });
  expect(api.getRequests('POST /notifications/read')[0].body).toEqual({ ids: ['notification-1'] });
});

it('marks all entries as read', async () => {
  await renderInbox();

  await pressButton('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
  expect(screen.queryByText('1 unread')).toBeNull();
});

it('keeps the entries unread and reports the error when marking fails', async () => {
  const { api } = await renderInbox();
  api.setError('POST /notifications/read', 500, 'internal_error');

  await pressButton('Mark all as read');

  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Unread')).toBeVisible();
});

it('follows the poll while it is open', async () => {
  const notifications = [];
  await renderInbox(notifications);

  notifications.unshift(buildAppointmentNotification());
  await advanceTime(15_000);
  await advanceTime();

  expect(screen.getByRole('button', { name: /Visit reminder/ })).toBeVisible();
});

it('loads the next page', async () => {
  const { api } = await renderApp();
  api.setHandler('GET /notifications', ({ query }) => ({
    items: [query.cursor ? buildCancellation() : buildAppointmentNotification()],
    next_cursor: query.cursor ? null : 'cursor-1',
    unread_count: 2,
  }));
  await pressButton('Notifications');

  await pressButton('Show more');

  expect(screen.getByRole('button', { name: /Visit cancelled/ })).toBeVisible();
});

it('shows the last poll while offline', async () => {
  const { api } = await renderApp({ notifications: [buildAppointmentNotification()] });
  await setOnline(api, false);

  await pressButton(/^Notifications/);

  expect(screen.getByText('You’re offline')).toBeVisible();
  expect(screen.getByText('Visit reminder')).toBeVisible();
});

it('offers a retry when nothing has loaded', async () => {
  const { api, adapters } = await renderApp({ notifications: [buildAppointmentNotification()] });
  screen.unmount();
  api.failure = 'offline';
  await launchApp(adapters);
  await pressButton('Notifications');

  api.failure = undefined;
  await pressButton('Try again');

  expect(screen.getByText('Visit reminder')).toBeVisible();
});
