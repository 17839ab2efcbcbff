import { screen } from '@testing-library/react-native';
import { advanceTime, openTab, pressButton, setOnline } from '../../../test/actions';
import { buildReading } from '../../../test/factories/readings';
import { selectPickerValue } from '../../../test/pickerActions';
import { addGlucose, listRowLabels, renderHealth } from '../../../test/readingActions';
import { renderApp } from '../../../test/renderApp';
import { listStoredTexts } from '../../../test/storage';

async function exportReadings() {
  await openTab('Account');
  await pressButton('Export readings as CSV');
}

it('shows readings in the chosen units', async () => {
  await renderHealth({ readings: [buildReading()] });
  await openTab('Account');

  await selectPickerValue('Glucose units', 'mmol');
  await openTab('Health');

  expect(listRowLabels()).toEqual(['Glucose, 6.1 mmol/L, Normal, Today, 8:00 AM']);
});

describe('export', () => {
  it('uploads the queue, shares the file and shows the count', async () => {
    const { api, adapters } = await renderHealth({ readings: [buildReading()] });
    api.failure = 'offline';
    await addGlucose('104');
    api.failure = undefined;

    await exportReadings();

    expect(adapters.fileSharing.sharedTexts).toEqual(['110\n104\n']);
    expect(screen.getByText('Last export: 2 readings')).toBeVisible();
  });

  it('shares nothing when the queue cannot be uploaded', async () => {
    const { api, adapters } = await renderHealth();
    api.setError('POST /readings/batch', 500, 'internal_error');
    await addGlucose('104');

    await exportReadings();

    expect(adapters.fileSharing.sharedTexts).toEqual([]);
    expect(screen.getByText(/Something went wrong/)).toBeOnTheScreen();
  });

  it.each([
    ['offline', 100, /You’re offline/],
    ['timeout', 15_000, /That took too long/],
  ])('reports the failure "%s" and leaves no file', async (failure, delayMs, message) => {
    const { api, adapters } = await renderApp();
    api.failure = failure;

    await exportReadings();
    await advanceTime(delayMs);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(adapters.fileSharing.files.size).toBe(0);
  });

  it('signs out after a 401', async () => {
    const { api } = await renderApp();
    api.setError('GET /readings/export', 401, 'unauthenticated');

    await exportReadings();

    expect(screen.getByText('Sign in or create an account')).toBeVisible();
  });
});

describe('sign-out', () => {
  it('warns of unsent readings', async () => {
    const { api } = await renderHealth();
    await setOnline(api, false);
    await addGlucose('104');
    await openTab('Account');

    await pressButton('Sign out');

    expect(screen.getByText(/^1 reading hasn’t been uploaded/)).toBeOnTheScreen();
  });

  it('removes the exported file and the cached readings', async () => {
    const { adapters } = await renderHealth({ readings: [buildReading()] });
    await exportReadings();

    await pressButton('Sign out');
    await pressButton('Sign out');

    expect(adapters.fileSharing.files.size).toBe(0);
    expect(await listStoredTexts('reading-cache')).toEqual([]);
  });
});
