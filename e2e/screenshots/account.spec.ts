import { chooseTown, fillField, openTab, pressButton, requestLoginMail } from '../support/actions';
import { captureScreen, scrollToTop, test, TEST_LOGINS } from '../support/screenshots';

test('sign-in', async ({ openApp, server }) => {
  const page = await openApp();
  await page.getByLabel('E-mail').waitFor();
  await captureScreen(page, 'auth-sign-in');
  await fillField(page, 'E-mail', 'rosa.lane');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'auth-sign-in-error');

  const mail = await requestLoginMail(page, server, 'rosa.lane@example.com');
  await fillField(page, '6-digit code', '482');
  await captureScreen(page, 'auth-code');
  await fillField(page, '6-digit code', mail.subject.startsWith('0') ? '111111' : '000000');
  await captureScreen(page, 'auth-code-error');

  await page.goto(mail.text.match(/http\S+/)[0]);
  await captureScreen(page, 'auth-link-page');
  await page.setContent(mail.html);
  await captureScreen(page, 'auth-mail');
});

test('profile setup', async ({ openApp }) => {
  const page = await openApp({ email: 'rosa.lane@example.com' });
  await captureScreen(page, 'setup-role');
  await pressButton(page, 'Patient or family member');
  await pressButton(page, 'Save and continue');
  await captureScreen(page, 'setup-patient-errors');

  await pressButton(page, 'Back');
  await pressButton(page, 'Doctor or health expert');
  await captureScreen(page, 'setup-doctor');
  await pressButton(page, 'Choose a place');
  await chooseTown(page, 'Chicago');
  await scrollToTop(page.getByText('Clinic on the map'));
  await captureScreen(page, 'setup-doctor-pin');
  await pressButton(page, 'Back');
  await captureScreen(page, 'setup-discard');
});

test('account', async ({ openApp }) => {
  for (const role of ['patient', 'doctor']) {
    const page = await openApp(TEST_LOGINS[role]);
    await openTab(page, 'Account');
    await captureScreen(page, `account-${role}`);
    await pressButton(page, 'Edit profile');
    await captureScreen(page, `account-${role}-edit`);
  }
});
