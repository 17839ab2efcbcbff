import { createAvailableDoctor, createRatings } from '../../server/test/factories/scheduling';
import { BOSTON, createPatient, getPositionNorthOfBoston } from '../../server/test/factories/users';
import { chooseOption, chooseTown, getVisibleText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

const IN_BOSTON = {
  permissions: ['geolocation'],
  geolocation: { latitude: BOSTON.lat, longitude: BOSTON.lng },
};

function getDoctorCards(page) {
  return page.getByRole('button', { name: 'Next free' });
}

test('a doctor with ten five-star ratings is listed before one with none', async ({
  openApp,
  server,
}) => {
  await createAvailableDoctor(server, { name: 'Dr. Unrated' });
  const ratedDoctor = await createAvailableDoctor(server, { name: 'Dr. Rated' });
  await createRatings(server, ratedDoctor, Array(10).fill({ stars: 5 }));

  const page = await openApp(await createPatient(server), IN_BOSTON);

  await expect(getDoctorCards(page)).toContainText(['Dr. Rated', 'Dr. Unrated']);
});

test('a doctor 8 km away is absent within 5 km and listed within 10 km', async ({
  openApp,
  server,
}) => {
  await createAvailableDoctor(server, getPositionNorthOfBoston(8));
  const page = await openApp(await createPatient(server), IN_BOSTON);

  await pressButton(page, '25 km');
  await chooseOption(page, '5 km');
  await expect(getVisibleText(page, 'No doctors match – widen distance or time.')).toBeVisible();
  await pressButton(page, '5 km');
  await chooseOption(page, '10 km');

  await expect(getDoctorCards(page)).toContainText('8.0 km');
});

test('a patient who denies location types a town instead', async ({ openApp, server }) => {
  await createAvailableDoctor(server, { name: 'Dr. Near' });
  await createAvailableDoctor(server, { name: 'Dr. Far', ...getPositionNorthOfBoston(200) });
  const page = await openApp(await createPatient(server), { permissions: [] });

  await pressButton(page, 'See doctors near you');
  await pressButton(page, 'Use my current location');
  await expect(getVisibleText(page, 'Type your town above instead.')).toBeVisible();
  await chooseTown(page, 'Boston');

  await expect(getDoctorCards(page)).toHaveText([/Dr. Near/]);
});

test('text and time filters narrow the results together', async ({ openApp, server }) => {
  const starts_at = '2027-02-02T18:00-05:00';
  await createAvailableDoctor(server, { name: 'Dr. Match', starts_at });
  await createAvailableDoctor(server, { name: 'Dr. Urologist', specialty: 'urology', starts_at });
  await createAvailableDoctor(server, { name: 'Dr. Early', starts_at: '2027-02-02T09:00-05:00' });
  const page = await openApp(await createPatient(server));

  await page.getByLabel('Name or specialty').fill('heart');
  await pressButton(page, 'Any day');
  await chooseOption(page, 'Tomorrow');
  await pressButton(page, 'Any time');
  await chooseOption(page, 'Evening');

  await expect(getDoctorCards(page)).toHaveText([/Dr. Match.*Tomorrow, 6:00.PM/]);
});

test('a pin on the map shows its doctor', async ({ openApp, server }) => {
  await createAvailableDoctor(server, { name: 'Dr. Near' });
  await createAvailableDoctor(server, { name: 'Dr. Far', ...getPositionNorthOfBoston(8) });
  const page = await openApp(await createPatient(server), IN_BOSTON);

  await chooseOption(page, 'Map');
  await pressButton(page, 'Pin: Dr. Far');

  await expect(getDoctorCards(page)).toContainText('Dr. Far');
});
