import { createReading } from '../../server/test/factories/readings';
import { createPatient } from '../../server/test/factories/users';
import { pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { openHealth } from '../support/readings';
import { captureScreen } from '../support/screenshots';

test('report', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  await createReading(server, patient);
  const page = await openHealth(openApp, patient);

  await pressButton(page, 'PDF report');
  await captureScreen(page, 'report');
  await pressButton(page, 'Create and share');
  await page.getByText('Report created').waitFor();
  await captureScreen(page, 'report-created');
  await page.context().setOffline(true);
  await pressButton(page, 'Create and share');
  await captureScreen(page, 'report-offline');
  await page.context().setOffline(false);
  await page.route(/\/report\?/, () => undefined);
  await pressButton(page, 'Create and share');
  await captureScreen(page, 'report-creating');
});
