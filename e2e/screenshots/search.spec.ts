import { chooseOption, chooseTown, pressButton } from '../support/actions';
import { captureScreen, scrollToTop, test, TEST_LOGINS } from '../support/screenshots';

test('search', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.relative, { permissions: [] });
  await captureScreen(page, 'search-anywhere');
  await pressButton(page, 'See doctors near you');
  await pressButton(page, 'Use my current location');
  await captureScreen(page, 'search-location-denied');
  await page.getByLabel('Type a town or city').fill('Boston');
  await page.getByText('Massachusetts').first().waitFor();
  await captureScreen(page, 'search-towns');
  await chooseTown(page, 'Boston');
  await captureScreen(page, 'search-list');
  await chooseOption(page, 'Map');
  await captureScreen(page, 'search-map');
  await pressButton(page, 'Any specialty');
  await captureScreen(page, 'search-specialties');
  await chooseOption(page, 'Dentistry');
  await captureScreen(page, 'search-empty');
});

test('search failures', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.relative);
  await page.route('**/doctors?*', () => {});
  await page.reload();
  await page.getByLabel('Loading').waitFor();
  await captureScreen(page, 'state-loading', { isLoading: true });
  await page.getByText('This is taking too long').waitFor();
  await captureScreen(page, 'state-timeout');

  await page.route('**/doctors?*', (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }));
  await pressButton(page, 'Try again');
  await captureScreen(page, 'state-error');

  await page.unrouteAll();
  await page.context().setOffline(true);
  await pressButton(page, 'Try again');
  await captureScreen(page, 'state-offline');
});

test('doctor profile and booking', async ({ openApp }) => {
  const page = await openApp(TEST_LOGINS.relative);
  const freeSlots = page.getByRole('button', { name: /^\d+:\d\d.[AP]M$/ });
  await page.getByLabel('Name or specialty').fill('Lindqvist');
  await pressButton(page, 'Dr. Daniel Lindqvist');
  await captureScreen(page, 'doctor-profile');
  await freeSlots.nth(1).click();
  await page.getByText('Your visit:').waitFor();
  await captureScreen(page, 'doctor-booked');
  await freeSlots.first().click();
  await captureScreen(page, 'doctor-booking-refused');
  await pressButton(page, 'Dismiss');
  await page.getByText('Visit booked').waitFor({ state: 'hidden' });

  await page.getByRole('radio', { name: 'None' }).first().click();
  await captureScreen(page, 'doctor-day-without-slots');
  await scrollToTop(page.getByRole('heading', { name: 'Back Bay Medical' }));
  await captureScreen(page, 'doctor-reviews');
});
