import { getVisibleText, openTab, pressButton } from './actions';
import { openHealth } from './readings';

/** Opens the Devices screen through "Measure with device". */
export async function openDevices(openApp, user, parameters = {}) {
  const page = await openHealth(openApp, user, { parameters });
  await pressButton(page, 'Measure with device');
  return page;
}

/** Restarts the app with other query parameters, and presses "Measure with device". */
export async function reopenDevices(page, parameters = {}) {
  const api = new URL(page.url()).searchParams.get('api');
  await page.goto(`/?${new URLSearchParams({ api, ...parameters })}`);
  await openTab(page, 'Health');
  await pressButton(page, 'Measure with device');
}

export function waitForText(page, text) {
  return getVisibleText(page, text).waitFor();
}
