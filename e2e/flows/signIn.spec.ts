import { sessions } from '../../server/src/modules/auth/tables';
import { doctorProfiles } from '../../server/src/modules/doctors/tables';
import { createPatient } from '../../server/test/factories/users';
import {
  chooseOption,
  chooseTown,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  requestLoginMail,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a new patient signs in, sets up a profile and finds an empty Health tab', async ({
  openApp,
}) => {
  const page = await openApp({ email: 'new@example.com' });

  await pressButton(page, 'Patient or family member');
  await fillField(page, 'Full name', 'Rosa Lane');
  await fillField(page, 'Year of birth', '1955');
  await chooseOption(page, 'Female');
  await pressButton(page, 'Save and continue');
  await openTab(page, 'Health');

  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();
});

test('a new doctor sets up a profile with a photo and a pin', async ({ openApp, server }) => {
  const page = await openApp({ email: 'new@example.com' });
  page.on('filechooser', (chooser) => chooser.setFiles('assets/icon.png'));

  await pressButton(page, 'Doctor or health expert');
  await pressButton(page, 'Add a photo');
  await fillField(page, 'Full name', 'Dr. Ida Stern');
  await page.getByLabel('Specialty').selectOption('Endocrinology');
  await fillField(page, 'Clinic name', 'Lakeside Clinic');
  await fillField(page, 'Clinic address', '5 Lake Street, Chicago');
  await pressButton(page, 'Choose a place');
  await chooseTown(page, 'Chicago');
  await pressButton(page, 'Save and continue');

  await expect(page.getByRole('heading', { name: 'Schedule' })).toBeVisible();
  expect(await server.db.select().from(doctorProfiles)).toMatchObject([
    { specialty: 'endocrinology', time_zone: 'America/Chicago', photo_url: expect.any(String) },
  ]);
});

test('the e-mailed link signs in', async ({ openApp, server }) => {
  const page = await openApp();
  const appUrl = page.url();
  const mail = await requestLoginMail(page, server, 'new@example.com');

  await page.goto(mail.text.match(/http\S+/)[0]);
  const deepLink = await page.getByRole('link', { name: 'Open Wellnear' }).getAttribute('href');
  // The browser cannot open the app's scheme, so the link is passed within the preview's URL.
  await page.goto(`${appUrl}#${deepLink}`);

  await expect(getVisibleText(page, 'Signed in as new@example.com')).toBeVisible();
});

test('the session survives a restart', async ({ openApp, server }) => {
  const page = await openApp(await createPatient(server));

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Find a doctor' })).toBeVisible();
});

test('signing out ends the session on the server', async ({ openApp, server }) => {
  const page = await openApp(await createPatient(server));
  const initialSessionCount = await server.db.$count(sessions);

  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');

  await expect.poll(() => server.db.$count(sessions)).toBe(initialSessionCount - 1);
});
