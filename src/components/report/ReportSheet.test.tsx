import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  advanceTime,
  openScreen,
  pressButton,
  pressElement,
  setOnline,
} from '../../../test/actions';
import { buildReading } from '../../../test/factories/readings';
import { buildSharedPatient } from '../../../test/factories/sharing';
import { delayResponse } from '../../../test/fakeApi/FakeApi';
import { addGlucose, renderHealth } from '../../../test/readingActions';

const REPORT_ROUTE = 'GET /patients/:id/report';

async function openReportSheet() {
  const { api, adapters } = await renderHealth({ readings: [buildReading()] });
  await pressButton(/^PDF report/);
  return { api, fileSharing: adapters.fileSharing };
}

it('shares the report for the chosen range and keeps the sheet open', async () => {
  const { fileSharing } = await openReportSheet();

  await pressButton('Create and share');
  await pressElement(within(screen.UNSAFE_getByType(Modal)).getByText('90 days'));
  await pressButton('Create and share');

  expect(fileSharing.sharedTexts).toEqual(['%PDF 30d', '%PDF 90d']);
  expect(screen.getByText('Report created')).toBeVisible();
});

it('requests the report of a shared patient', async () => {
  const { api } = await renderHealth({ sharedPatients: [buildSharedPatient({ id: 'george' })] });
  await openScreen('SharedPatient', { patientId: 'george' });

  await pressButton('PDF report');
  await pressButton('Create and share');

  expect(api.getRequests(REPORT_ROUTE)).toMatchObject([{ params: { id: 'george' } }]);
});

it('uploads queued readings before it requests the report', async () => {
  const readings = [buildReading()];
  const { api, adapters } = await renderHealth({ readings });
  api.setHandler(REPORT_ROUTE, () => ({ chunks: [`${readings.length} readings`] }));
  api.failure = 'offline';
  await addGlucose('104');
  await pressButton(/^PDF report/);
  api.failure = undefined;

  await pressButton('Create and share');

  expect(adapters.fileSharing.sharedTexts).toEqual(['2 readings']);
});

it('discards the report when the sheet closes during the download', async () => {
  const { api, fileSharing } = await openReportSheet();
  const response = { chunks: ['%PDF'] };
  api.setHandler(REPORT_ROUTE, () => delayResponse(1000, response));
  await pressButton('Create and share');

  await pressButton('Close');
  await advanceTime(2000);

  expect(fileSharing.sharedTexts).toEqual([]);
  expect(fileSharing.files.size).toBe(0);
});

it.each([
  [403, 'forbidden', 'These readings are no longer shared with you.'],
  [429, 'rate_limited', 'You’ve created a lot of reports. Please try again in a minute.'],
  [500, 'internal_error', 'Something went wrong. Please try again.'],
])('explains status %i and keeps no file', async (status, code, expectedText) => {
  const { api, fileSharing } = await openReportSheet();
  api.setError(REPORT_ROUTE, status, code);

  await pressButton('Create and share');

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(fileSharing.files.size).toBe(0);
});

it('says when the phone is offline', async () => {
  const { api } = await openReportSheet();
  await setOnline(api, false);

  await pressButton('Create and share');

  expect(screen.getByText('You’re offline. Check your connection and try again.')).toBeVisible();
});
