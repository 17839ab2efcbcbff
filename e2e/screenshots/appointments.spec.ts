import { createAppointment } from '../../server/test/factories/scheduling';
import { createDoctor, createPatient } from '../../server/test/factories/users';
import { chooseOption, fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { captureScreen, test, TEST_LOGINS } from '../support/screenshots';

function pressFirstButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function openSeededAppointments(openApp) {
  const page = await openApp(TEST_LOGINS.patient);
  await openTab(page, 'Visits');
  return page;
}

test('upcoming appointments', async ({ openApp }) => {
  const page = await openSeededAppointments(openApp);
  await captureScreen(page, 'visits-upcoming');
  await pressButton(page, 'Dr. Amara Okafor');
  await captureScreen(page, 'visits-detail');
  await pressButton(page, 'Cancel visit');
  await captureScreen(page, 'visits-cancel');
  await pressButton(page, 'Keep visit');
  await pressButton(page, 'Reschedule');
  await captureScreen(page, 'visits-reschedule');
  await pressFirstButton(page, /^\d+:\d\d.[AP]M$/);
  await captureScreen(page, 'visits-reschedule-confirm');
});

test('past appointments and rating', async ({ openApp }) => {
  const page = await openSeededAppointments(openApp);
  await chooseOption(page, 'Past');
  await captureScreen(page, 'visits-past');
  await pressButton(page, 'Cancelled by the doctor');
  await captureScreen(page, 'visits-detail-cancelled');
  await pressButton(page, /^Back$/);

  await pressButton(page, 'Rate this visit');
  await pressButton(page, 'Publish rating');
  await captureScreen(page, 'visits-rate-error');
  await chooseOption(page, '4 stars');
  await fillField(page, 'Your review', 'He listened carefully and explained my results.');
  await captureScreen(page, 'visits-rate');
  await pressButton(page, 'Publish rating');
  await pressButton(page, 'Dismiss');
  await pressFirstButton(page, 'Completed');
  await captureScreen(page, 'visits-detail-rated');
  await pressButton(page, 'Edit rating');
  await captureScreen(page, 'visits-rate-edit');
});

test('empty lists and passed deadlines', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  const page = await openApp(patient, { timezoneId: 'America/Chicago' });
  await openTab(page, 'Visits');
  await captureScreen(page, 'visits-empty');
  await chooseOption(page, 'Past');
  await captureScreen(page, 'visits-empty-past');

  const doctor = await createDoctor(server, { name: 'Dr. Alexandria Montgomery-Featherstone' });
  for (const time of ['09:00', '10:00', '11:30']) {
    await createAppointment(server, { doctor, patient, starts_at: `2027-02-01T${time}-05:00` });
  }
  await page.reload();
  await openTab(page, 'Visits');
  await captureScreen(page, 'visits-deadline-passed');
  await chooseOption(page, 'Past');
  await getVisibleText(page, 'Waiting for the doctor to confirm').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'visits-awaiting-offline');
});
