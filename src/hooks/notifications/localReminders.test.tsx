import { screen } from '@testing-library/react-native';
import { advanceTime, pressButton, setForeground, setOnline } from '../../../test/actions';
import { bookSlot } from '../../../test/bookingActions';
import { buildDoctorUser, buildPatient } from '../../../test/factories/accounts';
import { buildCancellation } from '../../../test/factories/notifications';
import { buildAppointment, buildSearchResult, buildSlot } from '../../../test/factories/scheduling';
import { createPage } from '../../../test/fakeApi/FakeApi';
import { renderWithNotifications } from '../../../test/notificationActions';
import { launchApp } from '../../../test/renderApp';
import { signOut } from '../../../test/sessionActions';

function renderWithAppointment(options = {}) {
  return renderWithNotifications({
    phone: { permission: 'granted' },
    appointments: [buildAppointment()],
    ...options,
  });
}

async function renderAndBookSlot() {
  const app = await renderWithAppointment({
    appointments: [],
    doctors: [buildSearchResult()],
    slots: [buildSlot()],
  });
  await bookSlot();
  return app;
}

describe('scheduling', () => {
  it.each([
    ['2027-02-02T15:11Z', ['2027-02-01T15:11Z', '2027-02-02T14:11Z']],
    ['2027-02-02T15:09Z', ['2027-02-02T14:09Z']],
    ['2027-02-01T16:11Z', ['2027-02-01T15:11Z']],
    ['2027-02-01T16:09Z', []],
  ])('at 15:10Z, reminds of a start at %s at %j', async (starts_at, expectedTimes) => {
    const { center } = await renderWithAppointment({
      appointments: [buildAppointment({ starts_at })],
    });

    expect(center.reminders.map(({ date }) => date)).toEqual(
      expectedTimes.map((time) => new Date(time)),
    );
  });

  it('follows a booking', async () => {
    const { center } = await renderAndBookSlot();

    expect(center.reminders).toHaveLength(2);
  });

  it.each([
    ['without permission', { phone: { permission: 'denied' } }],
    ['when push is enabled', { user: buildPatient({ push_enabled: true }) }],
    ['when the setting is off', { user: buildPatient({ notify_appointment_reminders: false }) }],
    ['for a doctor', { user: buildDoctorUser() }],
  ])('is skipped %s', async (_condition, options) => {
    const { center } = await renderWithAppointment(options);

    expect(center.reminders).toEqual([]);
  });
});

describe('removal', () => {
  it('follows Undo', async () => {
    const { center } = await renderAndBookSlot();

    await pressButton('Undo');

    expect(center.reminders).toEqual([]);
  });

  it("follows the notification of a doctor's cancellation", async () => {
    const { api, center, deliverByPoll } = await renderWithAppointment();
    api.setHandler('GET /appointments', () => createPage([]));

    await deliverByPoll(buildCancellation());

    expect(center.reminders).toEqual([]);
  });

  it('follows a cancellation on another phone, on return to the foreground', async () => {
    const { api, center } = await renderWithAppointment();
    await setForeground(false);
    api.setHandler('GET /appointments', () => createPage([]));

    await setForeground(true);

    expect(center.reminders).toEqual([]);
  });

  it('follows sign-out', async () => {
    const { center } = await renderWithAppointment();

    await signOut();

    expect(center.clearNotifications).toHaveBeenCalledTimes(1);
    expect(center.reminders).toEqual([]);
  });

  it('follows a 401', async () => {
    const { api, center } = await renderWithAppointment();

    api.setError('GET /notifications', 401, 'unauthenticated');
    await advanceTime(15_100);

    expect(center.clearNotifications).toHaveBeenCalledTimes(1);
  });

  it('does not follow closing the app or an offline launch', async () => {
    const { api, adapters, center } = await renderWithAppointment();

    screen.unmount();
    await setOnline(api, false);
    await launchApp(adapters);

    expect(center.reminders).toHaveLength(2);
  });
});
