import { createPatient } from '../../server/test/factories/users';
import { getVisibleText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { AMBIGUOUS_FILE, buildCsvFile, chooseCsvFile } from '../support/imports';
import { openHealth } from '../support/readings';
import { captureScreen, scrollToTop } from '../support/screenshots';

const SAMPLE_PATH = 'server/test/fixtures/imports/mysugr_en_mgdl.csv';

/** Suspends the next upload, and returns a function that resumes it. */
async function suspendUpload(page) {
  let resumeUpload;
  const resumePromise = new Promise((resolve) => (resumeUpload = resolve));
  await page.route(/dry_run/, (route) => resumePromise.then(() => route.continue()), { times: 1 });
  return resumeUpload;
}

test('import', async ({ openApp, server }) => {
  const page = await openHealth(openApp, await createPatient(server));
  async function captureStep(name, text) {
    await getVisibleText(page, text).first().waitFor();
    await captureScreen(page, `import-${name}`);
  }

  await pressButton(page, 'Import from another app');
  await captureStep('start', 'Bring your history');
  await chooseCsvFile(page, buildCsvFile('large.csv', ['0'.repeat(20 * 1024 * 1024 + 1)]));
  await captureStep('too-large', 'larger than 20 MB');
  await chooseCsvFile(
    page,
    buildCsvFile('pressure.csv', ['Date,Systolic', '2025-03-14 07:30,120']),
  );
  await captureStep('invalid-file', 'We can’t import this file');
  await chooseCsvFile(page, AMBIGUOUS_FILE);
  await captureStep('question-dates', 'Day first');
  await pressButton(page, 'Day first');
  await captureStep('question-units', 'Which unit');
  await page.context().setOffline(true);
  await pressButton(page, 'mmol/L');
  await captureStep('offline', 'You’re offline');
  await page.context().setOffline(false);
  await pressButton(page, 'Cancel');

  const resumePreview = await suspendUpload(page);
  await chooseCsvFile(page, SAMPLE_PATH);
  await captureStep('checking', 'Checking your file');
  resumePreview();
  await captureStep('preview', '5 readings to import');
  await scrollToTop(getVisibleText(page, 'First readings'));
  await captureStep('preview-rows', 'Skipped rows');
  await page.context().setOffline(true);
  await pressButton(page, 'Import 5 readings');
  await captureStep('interrupted', 'The import was interrupted');
  await page.context().setOffline(false);

  const resumeImport = await suspendUpload(page);
  await pressButton(page, 'Import 5 readings');
  await captureStep('progress', 'Importing 5 readings');
  resumeImport();
  await captureStep('result', '5 readings imported');
  await chooseCsvFile(page, SAMPLE_PATH);
  await captureStep('nothing-new', 'Nothing new to import');
  await pressButton(page, 'Cancel');
  await scrollToTop(getVisibleText(page, 'Earlier imports'));
  await captureStep('history', 'Undo import');
  await pressButton(page, 'Undo import');
  await captureStep('undo', 'Undo this import?');
});
