import { readFile } from 'node:fs/promises';
import { createReading } from '../../server/test/factories/readings';
import { createPatient } from '../../server/test/factories/users';
import { pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openHealth } from '../support/readings';

test('a patient shares the report as a PDF file', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  await createReading(server, patient);
  const page = await openHealth(openApp, patient);

  await pressButton(page, 'PDF report');
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Create and share');

  const download = await downloadPromise;
  expect(download.suggestedFilename()).toMatch(/^wellnear-report-2027-02-01-\d{6}\.pdf$/);
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-.+%%EOF\n$/s);
});
