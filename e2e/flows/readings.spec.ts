import { readFile } from 'node:fs/promises';
import { readings } from '../../server/src/modules/readings/tables';
import { buildSeries, createReadings, listReadings } from '../../server/test/factories/readings';
import { createPatient } from '../../server/test/factories/users';
import { chooseOption, fillField, getVisibleText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { addBloodPressure, addGlucose, openHealth, swipeLeft } from '../support/readings';

function getRows(page) {
  return page.getByRole('button', { name: /^(Glucose|Blood pressure), / });
}

/** Returns the data rows of the exported file. */
async function exportReadings(page) {
  await openTab(page, 'Account');
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await pressButton(page, 'Export readings as CSV');
  const text = await readFile(await (await download).path(), 'utf8');
  return text.trimEnd().split('\r\n').slice(1);
}

test('a systolic value below the diastolic one cannot be saved', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server));

  await addBloodPressure(page, '120', '130');

  await expect(getVisibleText(page, 'Systolic must exceed diastolic')).toBeVisible();
  expect(await server.db.$count(readings)).toBe(0);
});

test('readings added offline upload on reconnect', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  const page = await openHealth(openApp, patient);
  await page.context().setOffline(true);

  await addGlucose(page, '104');
  await addBloodPressure(page, '128', '82');
  await expect(getVisibleText(page, '2 waiting to upload')).toBeVisible();
  await expect(getRows(page)).toHaveCount(2);

  await page.context().setOffline(false);
  await expect(page.getByText('waiting to upload')).toHaveCount(0);
  expect(await listReadings(patient)).toMatchObject([{ systolic: 128 }, { glucose_mgdl: 104 }]);
});

test('a glucose reading takes two taps and its digits', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server, { units: 'mmol' }));

  await pressButton(page, 'Add manually');
  await page.keyboard.type('7,4');
  await pressButton(page, 'Save reading');

  await expect(page.getByRole('img', { name: 'Average 7.4 mmol/L' })).toBeVisible();
});

test('the focus advances through the blood pressure fields', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server));
  await pressButton(page, 'Add manually');

  await chooseOption(page, 'Blood pressure');
  await page.keyboard.type('1288272', { delay: 100 });
  await pressButton(page, 'Save reading');

  await expect(getRows(page)).toHaveAccessibleName(/128\/82 mmHg.*Pulse 72/);
});

test('offline edits and deletions reach a second phone', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  await createReadings(server, patient, [{ glucose_mgdl: 95 }]);
  const page = await openHealth(openApp, patient);
  await page.context().setOffline(true);

  await addGlucose(page, '45');
  await pressButton(page, 'Edit reading');
  await fillField(page, 'Glucose', '145');
  await pressButton(page, 'Save reading');
  await pressButton(page, 'Back');
  await pressButton(page, 'See all');
  await swipeLeft(page, page.getByRole('button', { name: 'Glucose, 95' }));
  await pressButton(page, 'Delete 95 mg/dL');
  await pressButton(page, /^Delete$/);
  await page.context().setOffline(false);
  await expect.poll(() => listReadings(patient)).toMatchObject([{ glucose_mgdl: 145 }]);

  const secondPage = await openHealth(openApp, patient);
  await expect(getRows(secondPage)).toHaveAccessibleName(/145 mg\/dL/);
});

test('a lost response and a restart store a reading once', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server));
  await page.route('**/readings/batch', (route) => route.fetch().then(() => route.abort()));
  await addGlucose(page, '104');
  await expect.poll(() => server.db.$count(readings)).toBe(1);
  await expect(getVisibleText(page, '1 waiting to upload')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await page.reload();
  await openTab(page, 'Health');

  await expect(getRows(page)).toHaveAccessibleName(/104 mg\/dL.*AM$/);
  expect(await server.db.$count(readings)).toBe(1);
});

test('dragging across the chart reads a value', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  const earlierReading = {
    measured_at: '2027-01-26T14:05:00Z',
    utc_offset_minutes: -300,
    meal_context: 'fasting',
  };
  await createReadings(server, patient, [earlierReading, { glucose_mgdl: 120 }]);
  const page = await openHealth(openApp, patient);

  await swipeLeft(page, page.getByRole('img', { name: 'Glucose chart' }));

  await expect(getVisibleText(page, /^Tue, Jan 26, 9:05\sAM$/)).toBeVisible();
});

test('the export includes uncached and queued readings', async ({ openApp, server }) => {
  const patient = await createPatient(server);
  await createReadings(server, patient, buildSeries(server, { count: 1200, intervalMinutes: 360 }));
  const page = await openHealth(openApp, patient);
  await page.route('**/readings/batch', (route) => route.abort());
  await addGlucose(page, '104');
  await addGlucose(page, '118');
  await expect(getVisibleText(page, '2 waiting to upload')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });

  const rows = await exportReadings(page);

  expect(rows).toHaveLength(1202);
  expect(rows[0]).toContain('2026-04-07T15:10:00');
  expect(rows.at(-1)).toContain('glucose,118');
  await expect(getVisibleText(page, 'Last export: 1,202 readings')).toBeVisible();
});

test('200,000 readings need little storage, open from the cache and export in full', async ({
  openApp,
  server,
}) => {
  test.slow();
  const patient = await createPatient(server);
  await server.db.$client.query(
    `insert into readings (id, owner_id, kind, glucose_mgdl, flag, source, measured_at, utc_offset_minutes, created_at)
     select gen_random_uuid(), $1, 'glucose', 80 + n % 47, 'normal', 'manual', $2::timestamptz - n * interval '1 hour', -300, $2
     from generate_series(1, 200000) as n`,
    [patient.id, server.clock.getCurrentTime()],
  );
  const page = await openHealth(openApp, patient);
  const trendResponse = page.waitForResponse((response) => response.url().includes('range=all'));
  await chooseOption(page, 'All time');
  await expect(getVisibleText(page, '200,000 readings')).toBeVisible();

  expect((await (await trendResponse).body()).length).toBeLessThan(50_000);
  expect(await page.evaluate(() => JSON.stringify(localStorage).length)).toBeLessThan(1_000_000);

  await page.route('**/patients/**', (route) => route.abort());
  await page.reload();
  await openTab(page, 'Health');
  await chooseOption(page, 'All time');
  await expect(getVisibleText(page, '200,000 readings')).toBeVisible();
  await expect(getRows(page)).toHaveCount(5);

  expect((await exportReadings(page)).length).toBe(200_000);
});
