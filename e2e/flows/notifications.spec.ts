import { buildReading, uploadReadings } from '../../server/test/factories/readings';
import { createBooking } from '../../server/test/factories/scheduling';
import { createPatientWithRelative } from '../../server/test/factories/sharing';
import { getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { deliverNotifications, waitForFirstPoll } from '../support/notifications';

const STARTS_AT = '2027-02-03T09:00-05:00';
const FIRST_REMINDER_TIME = '2027-02-02T09:00-05:00';

async function openAppWithBooking(openApp, server, role) {
  const booking = await createBooking(server, { starts_at: STARTS_AT });
  const page = await openApp(booking[role], { parameters: { notifications: 'denied' } });
  await waitForFirstPoll(page);
  return { ...booking, page };
}

test("a doctor's cancellation reaches the patient and opens the appointment", async ({
  openApp,
  server,
}) => {
  const { page, doctor, appointment } = await openAppWithBooking(openApp, server, 'patient');

  await doctor.api
    .post(`/appointments/${appointment.id}/cancel`)
    .send({ cancel_reason: 'Called to surgery' })
    .expect(200);
  await deliverNotifications(page, server);
  await expect(page.getByRole('alert')).toContainText('Dr. Amara Okafor cancelled a visit.');
  await pressButton(page, 'View visit');

  await expect(page.getByRole('alert')).toBeHidden();
  await expect(getVisibleText(page, 'Called to surgery')).toBeVisible();
});

test('a reminder reaches a patient who denied permission', async ({ openApp, server }) => {
  const { page } = await openAppWithBooking(openApp, server, 'patient');

  server.clock.setTime(FIRST_REMINDER_TIME);
  await deliverNotifications(page, server);
  await expect(page.getByRole('alert')).toContainText('Visit reminder');
  await pressButton(page, 'Dismiss');
  await pressButton(page, 'Notifications, 1 unread');

  await expect(getVisibleText(page, 'Your visit with Dr. Amara Okafor')).toBeVisible();
});

test('a patient who turned reminders off gets none', async ({ openApp, server }) => {
  const { page, patient } = await openAppWithBooking(openApp, server, 'patient');
  await pressButton(page, 'Notifications');
  await pressButton(page, 'Notification settings');

  const savedResponse = page.waitForResponse((response) => response.request().method() === 'PATCH');
  await page.getByRole('switch', { name: 'Visit reminders' }).click();
  await savedResponse;
  server.clock.setTime(FIRST_REMINDER_TIME);
  await server.runDueJobs();

  expect((await patient.api.get('/notifications')).body.items).toEqual([]);
});

test('a booking reaches the doctor once Undo has expired', async ({ openApp, server }) => {
  const { page } = await openAppWithBooking(openApp, server, 'doctor');

  server.clock.advanceTime({ seconds: 16 });
  await deliverNotifications(page, server);

  await expect(page.getByRole('alert')).toContainText('Maria Alvarez booked a visit.');
});

test('a low glucose alert reaches a relative and opens the reading', async ({
  openApp,
  server,
}) => {
  const { patient, relative } = await createPatientWithRelative(server, { scope: 'glucose' });
  const page = await openApp(relative);
  await waitForFirstPoll(page);

  await uploadReadings(patient, [buildReading(server, { glucose_mgdl: 55, note: 'Felt shaky' })]);
  await deliverNotifications(page, server);
  await expect(page.getByRole('alert')).toContainText('Low glucose alert');
  await expect(page.getByRole('alert')).toContainText('55 mg/dL');
  await pressButton(page, 'View reading');

  await expect(getVisibleText(page, 'Felt shaky')).toBeVisible();
});
