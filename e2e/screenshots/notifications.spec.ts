import { buildReading, buildSeries, uploadReadings } from '../../server/test/factories/readings';
import { createBooking } from '../../server/test/factories/scheduling';
import {
  acceptInvite,
  createGrant,
  createInvite,
  createRelative,
} from '../../server/test/factories/sharing';
import { pressButton } from '../support/actions';
import { captureScreen, scrollToTop, test, TEST_LOGINS } from '../support/screenshots';

async function createPatientWithNotifications(server) {
  const { patient, doctor, appointment } = await createBooking(server, {
    starts_at: '2027-02-02T10:30-05:00',
  });
  const relative = await createRelative(server);
  await acceptInvite(relative, await createInvite(patient));
  await createGrant(server, relative, patient);

  server.clock.advanceTime({ minutes: 20 });
  await server.runDueJobs();
  server.clock.advanceTime({ minutes: 5 });
  await uploadReadings(
    relative,
    buildSeries(server, {
      count: 4,
      intervalMinutes: 700,
      glucose_mgdl: 62,
      utc_offset_minutes: -300,
    }),
  );
  server.clock.advanceTime({ minutes: 5 });
  await doctor.api
    .post(`/appointments/${appointment.id}/cancel`)
    .send({ cancel_reason: 'I have been called to surgery. Please book another time.' });
  server.clock.advanceTime({ minutes: 5 });
  await uploadReadings(relative, [
    buildReading(server, { glucose_mgdl: 55, utc_offset_minutes: -300 }),
  ]);
  return patient;
}

test("a patient's notices and inbox", async ({ openApp, server }) => {
  const page = await openApp(await createPatientWithNotifications(server));
  await captureScreen(page, 'notifications-alert-notice');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'notifications-cancellation-notice');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'notifications-bell');

  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-inbox');
  await page.context().setOffline(true);
  await captureScreen(page, 'notifications-inbox-offline');
  await page.context().setOffline(false);
  await scrollToTop(page.getByText('Invite accepted'));
  await captureScreen(page, 'notifications-inbox-end');
  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'notifications-settings');
});

test("a doctor's inbox without permission", async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.doctor, { parameters: { notifications: 'denied' } });
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-inbox-doctor');
  await pressButton(page, 'Notification settings');
  await captureScreen(page, 'notifications-settings-denied');
});

test('the permission offer and an empty inbox', async ({ openApp, server }) => {
  const { patient } = await createBooking(server);
  const page = await openApp(patient, { parameters: { notifications: 'undetermined' } });
  await captureScreen(page, 'notifications-offer');
  await pressButton(page, 'Turn on notifications');
  await pressButton(page, /^Notifications/);
  await captureScreen(page, 'notifications-inbox-empty');
});
