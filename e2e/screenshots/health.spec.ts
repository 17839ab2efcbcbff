import { createPatient } from '../../server/test/factories/users';
import { chooseOption, fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { addBloodPressure, addGlucose, openHealth, swipeLeft } from '../support/readings';
import { captureScreen, scrollToTop, test, TEST_LOGINS } from '../support/screenshots';

test('health and charts', async ({ openApp }) => {
  const page = await openHealth(openApp, TEST_LOGINS.patient);
  await captureScreen(page, 'health');

  for (const [kind, kindLabel] of Object.entries({ glucose: 'Glucose', bp: 'Blood pressure' })) {
    await chooseOption(page, kindLabel);
    for (const range of ['7 days', '30 days', '90 days', 'All time']) {
      await chooseOption(page, range);
      await page.getByRole('img', { name: range }).waitFor();
      await scrollToTop(page.getByRole('button', { name: 'Add manually' }));
      await captureScreen(page, `chart-${kind}-${range.toLowerCase().replace(' ', '-')}`);
    }
    await page.getByRole('img', { name: 'chart' }).tap();
    await captureScreen(page, `chart-${kind}-selection`);
  }
  await scrollToTop(getVisibleText(page, '% normal'));
  await captureScreen(page, 'health-statistics');
});

test('history and detail', async ({ openApp }) => {
  const page = await openHealth(openApp, TEST_LOGINS.patient);
  await pressButton(page, 'See all');
  await captureScreen(page, 'history');
  await swipeLeft(page, page.getByRole('button', { name: /^Glucose,/ }).first());
  await captureScreen(page, 'history-swipe');
  await page
    .getByRole('button', { name: /^Blood pressure,/ })
    .first()
    .click();
  await captureScreen(page, 'reading-detail');
  await pressButton(page, 'Delete reading');
  await captureScreen(page, 'reading-delete');
});

test('first readings, offline', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server, { units: 'mmol' }));
  await captureScreen(page, 'health-empty');
  await page.context().setOffline(true);

  await pressButton(page, 'Add manually');
  await fillField(page, 'Glucose', '2.8');
  await captureScreen(page, 'reading-form-glucose');
  await pressButton(page, 'Save reading');
  await captureScreen(page, 'reading-guidance-low');
  await pressButton(page, 'Back');
  await addGlucose(page, '5.6');

  await addBloodPressure(page, '120', '130');
  await page.getByText('Reading saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'reading-form-error');
  await fillField(page, 'Diastolic', '86');
  await pressButton(page, 'Save reading');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'health-waiting');

  await openTab(page, 'Account');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'account-sign-out-unsent');
});

test('a glucose value in the other unit', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server));
  await addGlucose(page, '22');
  await captureScreen(page, 'reading-form-unit-confirmation');
  await pressButton(page, 'No, choose the unit');
  await captureScreen(page, 'reading-form-unit-choice');
});

test('date and time picker', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server));
  await pressButton(page, 'Add manually');
  await pressButton(page, 'Measured');
  await captureScreen(page, 'reading-form-picker');
});

test('rejected reading', async ({ openApp, server }) => {
  const page = await openHealth(openApp, TEST_LOGINS.patient);
  await page.clock.setSystemTime('2027-02-01T18:00:00Z');
  await addGlucose(page, '104');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'health-rejected');
  await pressButton(page, '1 reading couldn’t be uploaded');
  await captureScreen(page, 'reading-rejected');
});

test('health without a cache, offline', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.patient);
  await page.context().setOffline(true);
  await openTab(page, 'Health');
  await captureScreen(page, 'health-offline');
  await addGlucose(page, '104');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'health-offline-queued');
});

test('very high values on a narrow grayscale screen', async ({ openApp, server }) => {
  const patient = await createPatient(server, { units: 'mmol' });
  const page = await openHealth(openApp, patient, { viewport: { width: 320, height: 690 } });
  await page.addStyleTag({ content: 'html { filter: grayscale(1) }' });
  await addGlucose(page, '13.9');
  await pressButton(page, 'Dismiss');
  await addBloodPressure(page, '188', '121');
  await captureScreen(page, 'reading-guidance-high');
  await pressButton(page, 'Edit reading');
  await captureScreen(page, 'reading-form-narrow');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await scrollToTop(page.getByRole('button', { name: '13.9' }).first());
  await captureScreen(page, 'health-narrow');
});
