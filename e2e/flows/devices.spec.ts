import { readingTombstones } from '../../server/src/modules/readings/tables';
import { listReadings } from '../../server/test/factories/readings';
import { createPatient } from '../../server/test/factories/users';
import { getVisibleText, pressButton } from '../support/actions';
import { openDevices, reopenDevices, waitForText } from '../support/devices';
import { expect, test } from '../support/fixtures';

test('a sync adds 4 of 5 readings when one is already imported', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  const page = await openDevices(openApp, patient, { meters: 'oldest-record' });
  await pressButton(page, 'Pair FORA GD40');
  await waitForText(page, '1 reading added');

  await reopenDevices(page);

  await waitForText(page, '4 readings added');
  await expect(getVisibleText(page, '1 already imported · 2 skipped')).toBeVisible();
  await expect
    .poll(() => listReadings(patient))
    .toMatchObject(
      [132, 109, 97, 151, 104].map((value) => ({
        glucose_mgdl: value,
        source: 'device',
        device_name: 'FORA GD40',
      })),
    );
});

test('a reading deleted offline stays deleted on a second phone', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  const page = await openDevices(openApp, patient);
  await page.context().setOffline(true);
  await pressButton(page, 'Pair FORA GD40');
  await waitForText(page, '5 readings added');
  await pressButton(page, /^Glucose, 132/);
  await pressButton(page, 'Delete reading');
  await pressButton(page, /^Delete$/);
  await waitForText(page, 'Reading deleted');
  await page.context().setOffline(false);
  await expect.poll(() => server.db.$count(readingTombstones)).toBe(1);

  const secondPage = await openDevices(openApp, patient);

  await waitForText(secondPage, 'No new readings');
  await expect(getVisibleText(secondPage, '5 already imported')).toBeVisible();
  expect(await listReadings(patient)).toHaveLength(4);
});
