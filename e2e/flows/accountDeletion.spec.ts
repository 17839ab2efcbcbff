import { createReading } from '../../server/test/factories/readings';
import { createAvailableDoctor, createRatings } from '../../server/test/factories/scheduling';
import { createPatientWithRelative, listGrants } from '../../server/test/factories/sharing';
import {
  chooseOption,
  fillField,
  getVisibleText,
  openTab,
  pressButton,
  signIn,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openHealth } from '../support/readings';

test('a deleted account signs in empty, and its reviews show "Former user"', async ({
  openApp,
  server,
}) => {
  const { patient, relative } = await createPatientWithRelative(server);
  const doctor = await createAvailableDoctor(server);
  await createRatings(server, doctor, [{ stars: 5, feedback: 'Very thorough.' }], patient);
  await createReading(server, patient);
  const page = await openHealth(openApp, patient);

  await openTab(page, 'Account');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(patient.id);
  expect(await listGrants(relative, 'incoming')).toEqual([]);

  await signIn(page, server, patient.email);
  await pressButton(page, 'Patient or family member');
  await expect(page.getByRole('textbox', { name: 'Full name' })).toBeEmpty();
  await fillField(page, 'Full name', 'Maria Alvarez');
  await fillField(page, 'Year of birth', '1958');
  await chooseOption(page, 'Female');
  await pressButton(page, 'Save and continue');
  await openTab(page, 'Health');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();

  await openTab(page, 'Doctors');
  await pressButton(page, 'Dr. Amara Okafor');
  await expect(getVisibleText(page, 'Very thorough.')).toBeVisible();
  await expect(getVisibleText(page, 'Former user')).toBeVisible();
});
