import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton } from '../../../test/actions';
import { buildAlert, buildAppointmentNotification } from '../../../test/factories/notifications';
import { buildAppointment } from '../../../test/factories/scheduling';
import { renderWithNotifications } from '../../../test/notificationActions';
import { navigationRef } from '../../navigation/navigationRef';

const APPOINTMENT_ROUTE = { name: 'AppointmentDetail', params: { appointmentId: 'appointment-1' } };
const READING_ROUTE = {
  name: 'ReadingDetail',
  params: { readingId: 'reading-1', patientId: 'patient-2' },
};
const READING_IDS = { reading_id: 'reading-1', patient_id: 'patient-2' };

function renderWithAppointment(options = {}) {
  return renderWithNotifications({
    appointments: [buildAppointment({ id: 'appointment-1' })],
    ...options,
  });
}

it.each([
  ['appointment_cancelled', { appointment_id: 'appointment-1' }, APPOINTMENT_ROUTE],
  ['reading_alert', READING_IDS, READING_ROUTE],
  ['reading_summary', READING_IDS, { name: 'ReadingHistory', params: { patientId: 'patient-2' } }],
  ['invite_accepted', {}, { name: 'Sharing' }],
  ['unknown', {}, { name: 'Notifications' }],
])('opens the screen of a tapped %s push', async (type, ids, expectedRoute) => {
  const { emitEvent } = await renderWithAppointment();

  await emitEvent('tap', { notification_id: 'notification-1', type, ...ids });

  expect(navigationRef.getCurrentRoute()).toMatchObject(expectedRoute);
});

it('opens the screen of the tap that launched the app, above the tabs', async () => {
  await renderWithAppointment({ phone: { launchPayload: { appointment_id: 'appointment-1' } } });

  expect(navigationRef.getRootState().routes).toMatchObject([{ name: 'Home' }, APPOINTMENT_ROUTE]);
});

it.each([
  ['push', { notification_id: 'notification-1', appointment_id: 'appointment-1' }],
  ['local reminder', { appointment_id: 'appointment-1' }],
])('marks a tapped %s as read and shows no notice for it', async (_source, payload) => {
  const { notifications, emitEvent } = await renderWithAppointment();
  notifications.unshift(buildAppointmentNotification({ id: 'notification-1' }));

  await emitEvent('tap', payload);
  await advanceTime();

  expect(notifications[0].read_at).not.toBeNull();
  expect(screen.queryByText('Visit reminder')).toBeNull();
});

it("opens the reading from an alert's notice and marks the alert as read", async () => {
  const { notifications } = await renderWithNotifications({ notifications: [buildAlert()] });

  await pressButton('View reading');

  expect(navigationRef.getCurrentRoute()).toMatchObject(READING_ROUTE);
  expect(notifications[0].read_at).not.toBeNull();
});
