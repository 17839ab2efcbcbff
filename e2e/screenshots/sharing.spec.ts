import { createBooking } from '../../server/test/factories/scheduling';
import {
  createInvite,
  createRelative,
  listGrants,
  revokeGrant,
} from '../../server/test/factories/sharing';
import { createDoctor, createPatient } from '../../server/test/factories/users';
import { chooseOption, fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { openHealth } from '../support/readings';
import { captureScreen, scrollToTop, test, TEST_LOGINS } from '../support/screenshots';

test('grants, invites and account deletion', async ({ openApp }) => {
  const page = await openHealth(openApp, TEST_LOGINS.patient);
  await scrollToTop(getVisibleText(page, '% normal'));
  await captureScreen(page, 'health-report-row');
  await pressButton(page, 'Sharing');
  await captureScreen(page, 'sharing-grants');
  await pressButton(page, 'Revoke access for Elena');
  await captureScreen(page, 'sharing-revoke');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Invite$/);
  await chooseOption(page, 'Glucose');
  await captureScreen(page, 'sharing-invite');
  await pressButton(page, 'Create invite code');
  await page.getByText('Your invite is ready').waitFor();
  await captureScreen(page, 'sharing-code');
  await pressButton(page, /^Invite$/);
  await pressButton(page, 'Create invite code');
  await page.getByText('Open invite').waitFor();
  await captureScreen(page, 'sharing-two-codes');

  await pressButton(page, 'Back');
  await openTab(page, 'Account');
  await scrollToTop(page.getByRole('button', { name: 'Sharing' }));
  await captureScreen(page, 'account-patient-end');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account-delete-confirmation');
});

test("a relative's views", async ({ openApp }) => {
  const page = await openHealth(openApp, TEST_LOGINS.relative);
  await page.getByText('Shared with me').waitFor();
  await captureScreen(page, 'shared-health-tab');
  await pressButton(page, 'Maria Alvarez');
  await captureScreen(page, 'shared-view');
  await pressButton(page, 'Stop following');
  await captureScreen(page, 'shared-stop');
  await pressButton(page, 'Cancel');
  await page
    .getByRole('button', { name: /^Glucose,/ })
    .first()
    .click();
  await captureScreen(page, 'shared-reading');
});

test('accepting a code and losing access', async ({ openApp, server }) => {
  const patient = await createPatient(server, { name: 'Margarethe Okonkwo-Lindqvist' });
  const { code } = await createInvite(patient);
  const page = await openApp(await createRelative(server), {
    parameters: { notifications: 'undetermined' },
  });
  await openTab(page, 'Account');
  await pressButton(page, 'Sharing');
  await captureScreen(page, 'sharing-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Shared with me');
  await captureScreen(page, 'shared-list-empty');
  await pressButton(page, 'Enter an invite code');
  await fillField(page, 'Invite code', 'K7M');
  await captureScreen(page, 'shared-code');
  await fillField(page, 'Invite code', '000000');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'shared-code-error');
  await fillField(page, 'Invite code', code);
  await page.getByText('You now follow').waitFor();
  await captureScreen(page, 'shared-accepted');
  await pressButton(page, 'View readings');
  await captureScreen(page, 'shared-view-empty');

  const [grant] = await listGrants(patient);
  await revokeGrant(patient, grant);
  await page.getByText('Access removed').waitFor();
  await captureScreen(page, 'shared-access-removed');
});

test("a doctor's patients", async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.doctor);
  const averagesButton = page.getByRole('button', { name: '30-day average' }).first();
  const appointmentButton = averagesButton.locator('..').getByRole('button').first();
  await scrollToTop(appointmentButton);
  await captureScreen(page, 'patients-schedule-averages');
  await appointmentButton.click();
  await captureScreen(page, 'patients-visit-averages');
  await pressButton(page, '30-day average');
  await captureScreen(page, 'patients-view');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await openTab(page, 'Health');
  await captureScreen(page, 'patients-list');
  await page.context().setOffline(true);
  await captureScreen(page, 'patients-offline');
  await page.context().setOffline(false);
  await page.getByRole('searchbox').fill('Zoe');
  await page.getByText('Nobody by that name').waitFor();
  await captureScreen(page, 'patients-no-match');
});

test('a doctor without patients', async ({ openApp, server }) => {
  const page = await openApp(await createDoctor(server));
  await openTab(page, 'Health');
  await captureScreen(page, 'patients-empty');
  await openTab(page, 'Account');
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'account-delete-doctor');
});

test('sharing from an appointment', async ({ openApp, server }) => {
  const page = await openApp((await createBooking(server)).patient);
  await openTab(page, 'Visits');
  await pressButton(page, 'Dr. Amara Okafor');
  await captureScreen(page, 'sharing-visit-offer');
  await pressButton(page, 'Share readings with this doctor');
  await captureScreen(page, 'sharing-visit-scope');
  await pressButton(page, 'Start sharing');
  await page.getByText('This doctor sees').waitFor();
  await captureScreen(page, 'sharing-visit-done');
});
