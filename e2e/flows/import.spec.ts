import { listReadings } from '../../server/test/factories/readings';
import { createPatient } from '../../server/test/factories/users';
import { getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { AMBIGUOUS_FILE, chooseCsvFile } from '../support/imports';
import { openHealth } from '../support/readings';

test('a patient answers the questions, imports a file once and undoes it', async ({
  openApp,
  server,
}) => {
  const patient = await createPatient(server);
  const page = await openHealth(openApp, patient);

  await pressButton(page, 'Import from another app');
  await chooseCsvFile(page, AMBIGUOUS_FILE);
  await pressButton(page, 'Day first');
  await pressButton(page, 'mmol/L');
  await expect(getVisibleText(page, 'Apr 3, 2025 – Apr 5, 2025')).toBeVisible();
  expect(await listReadings(patient)).toEqual([]);

  await pressButton(page, 'Import 2 readings');
  await pressButton(page, 'See my readings');
  await expect(page.getByRole('button', { name: /^Glucose, / })).toHaveCount(2);
  expect(await listReadings(patient)).toMatchObject([
    { measured_at: '2025-04-05T23:05:00.000Z', note: null },
    { measured_at: '2025-04-03T11:30:00.000Z', note: 'Café' },
  ]);

  await openTab(page, 'Account');
  await pressButton(page, 'Import from another app');
  await chooseCsvFile(page, AMBIGUOUS_FILE);
  await pressButton(page, 'Day first');
  await pressButton(page, 'mmol/L');
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Undo import of diary.csv');
  await pressButton(page, 'Remove 2 readings');
  await expect(getVisibleText(page, '2 readings removed')).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Health');
  await expect(getVisibleText(page, 'No readings yet')).toBeVisible();
});
