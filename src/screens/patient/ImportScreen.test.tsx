import { act, screen } from '@testing-library/react-native';
import { advanceTime, openScreen, pressButton } from '../../../test/actions';
import { buildImport, buildImportPreview } from '../../../test/factories/imports';
import { buildReading } from '../../../test/factories/readings';
import { delayResponse, FakeApiError } from '../../../test/fakeApi/FakeApi';
import { addGlucose, listRowLabels, renderHealth } from '../../../test/readingActions';
import { apiClient } from '../../services/apiClient';

const UPLOAD_ROUTE = 'POST /imports';
const FILE = { name: 'readings.csv', bytes: Uint8Array.of(0xef, 0xbb, 0xbf).buffer };

async function renderImport({ pickFile = async () => FILE, ...data } = {}) {
  const app = await renderHealth({ adapters: { csvPicker: { pickFile } }, ...data });
  await openScreen('Import');
  return app;
}

async function importFile() {
  await pressButton('Choose CSV file');
  await pressButton('Import 1,204 readings');
}

async function undoImport() {
  await pressButton(/^Undo import/);
  await pressButton('Remove 1,204 readings');
}

describe('file selection', () => {
  it.each([
    ['cancelled', async () => undefined, 'Bring your history'],
    ['too large', async () => ({ name: 'large.csv' }), 'This file is larger than 20 MB'],
    ['unreadable', () => Promise.reject(new Error('EACCES')), 'We couldn’t open that file'],
  ])('uploads nothing when the selection is %s', async (_, pickFile, expectedText) => {
    const { api } = await renderImport({ pickFile });

    await pressButton('Choose CSV file');

    expect(screen.getByText(expectedText)).toBeVisible();
    expect(api.getRequests(UPLOAD_ROUTE)).toEqual([]);
  });

  it('sends the bytes as a dry run in the time zone of the phone', async () => {
    const { api } = await renderImport();

    await pressButton('Choose CSV file');

    const [{ body, headers, query }] = api.getRequests(UPLOAD_ROUTE);
    expect(body).toBe(FILE.bytes);
    expect(headers['Content-Type']).toBe('text/csv');
    expect(query).toEqual({
      dry_run: 'true',
      file_name: 'readings.csv',
      time_zone: 'America/New_York',
    });
  });

  it('previews another file after an invalid one', async () => {
    const { api } = await renderImport();
    api.setError(UPLOAD_ROUTE, 422, 'invalid_import_file', { file: 'It has no Date column.' });
    await pressButton('Choose CSV file');
    expect(screen.getByText('It has no Date column.')).toBeVisible();
    api.setHandler(UPLOAD_ROUTE, () => buildImportPreview());

    await pressButton('Choose another file');

    expect(screen.getByText('1,204 readings to import')).toBeVisible();
  });
});

describe('preview', () => {
  it.each([
    ['the total of a kind', '1,200 readings in mmol/L'],
    ['the date range', 'Mar 4, 2025 – Mar 14, 2026'],
    ['a reading in the unit of the file', '6.1'],
    ['a skipped row', 'Row 7'],
    ['the number of further skipped rows', 'And 2 more'],
  ])('shows %s', async (_description, expectedText) => {
    const skipped = { skipped_count: 3, skipped_rows: [{ line: 7, reason: 'No reading' }] };
    await renderImport({ importPreview: buildImportPreview(skipped) });

    await pressButton('Choose CSV file');

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('offers no import for a file without new readings', async () => {
    await renderImport({ importPreview: buildImportPreview({ created_count: 0 }) });

    await pressButton('Choose CSV file');

    expect(screen.getByText('Nothing new to import')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
  });

  it('uploads queued readings before the file', async () => {
    const readings = [];
    const adapters = { csvPicker: { pickFile: async () => FILE } };
    const { api } = await renderHealth({ readings, adapters });
    api.setHandler(UPLOAD_ROUTE, () => buildImportPreview({ duplicate_count: readings.length }));
    api.failure = 'offline';
    await addGlucose('104');
    await openScreen('Import');
    api.failure = undefined;

    await pressButton('Choose CSV file');

    expect(screen.getByText('Already in Wellnear')).toBeVisible();
  });

  it.each([
    [299_000, 'Checking your file'],
    [301_000, 'This is taking too long'],
  ])('after %i ms without a response shows "%s"', async (durationMs, expectedText) => {
    const { api } = await renderImport();
    api.failure = 'timeout';

    await pressButton('Choose CSV file');
    await advanceTime(durationMs);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});

describe('questions', () => {
  async function answerQuestions() {
    const { api } = await renderImport();
    api.setHandler(UPLOAD_ROUTE, ({ query }) => {
      const field = ['date_order', 'units'].find((name) => query[name] === undefined);
      if (field) {
        throw new FakeApiError(422, `import_${field}_required`);
      }
      return buildImportPreview();
    });
    await pressButton('Choose CSV file');
    await pressButton(/Day first/);
    await pressButton(/mmol\/L/);
    return api;
  }

  it('imports with both answers', async () => {
    const api = await answerQuestions();

    await pressButton('Import 1,204 readings');

    const { query } = api.getRequests(UPLOAD_ROUTE).at(-1);
    expect(query).toMatchObject({ dry_run: 'false', date_order: 'day_first', units: 'mmol' });
  });

  it('asks again on request', async () => {
    await answerQuestions();

    await pressButton('Looks wrong? Answer again');

    expect(screen.getByText('How are the dates written?')).toBeVisible();
  });
});

describe('import', () => {
  it('shows the imported readings in Health', async () => {
    const readings = [];
    await renderImport({ readings });
    readings.push(buildReading());

    await importFile();
    await pressButton('See my readings');

    expect(listRowLabels()).toEqual(['Glucose, 110 mg/dL, Normal, Today, 8:00 AM']);
  });

  it('shows the progress of the upload', async () => {
    const { api } = await renderImport();
    await pressButton('Choose CSV file');
    api.failure = 'timeout';
    const adapter = jest.fn(api.handleRequest);
    apiClient.defaults.adapter = adapter;
    await pressButton('Import 1,204 readings');

    act(() => adapter.mock.lastCall[0].onUploadProgress({ progress: 0.4 }));

    expect(screen.getByText('Sending the file: 40%')).toBeVisible();
  });

  it('can be repeated after a network failure', async () => {
    const { api } = await renderImport();
    await pressButton('Choose CSV file');
    api.failure = 'offline';
    await pressButton('Import 1,204 readings');
    expect(screen.getByText('The import was interrupted')).toBeVisible();
    api.failure = undefined;

    await pressButton('Import 1,204 readings');

    expect(screen.getByText('1,204 readings imported')).toBeVisible();
  });

  it('reports the result after the user has left the screen', async () => {
    const { api } = await renderImport();
    await pressButton('Choose CSV file');
    const result = buildImportPreview({ id: 'import-1' });
    api.setHandler(UPLOAD_ROUTE, () => delayResponse(2000, result));
    await pressButton('Import 1,204 readings');

    await pressButton('Back');
    await advanceTime(2500);

    expect(screen.getByText('1,204 readings imported')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  it('deletes the import from its result', async () => {
    const { api } = await renderImport();
    await importFile();

    await undoImport();

    expect(api.getRequests('DELETE /imports/:id')).toMatchObject([{ params: { id: 'import-1' } }]);
    expect(screen.getByText('Bring your history')).toBeVisible();
    expect(screen.queryByText('Earlier imports')).toBeNull();
  });

  it('deletes nothing without confirmation', async () => {
    const { api } = await renderImport({ imports: [buildImport()] });

    await pressButton('Undo import of readings.csv');
    await pressButton('Cancel');

    expect(api.getRequests('DELETE /imports/:id')).toEqual([]);
  });

  it.each([
    [404, 'not_found', '1,204 readings removed'],
    [500, 'internal_error', 'Something went wrong. Please try again.'],
  ])('reports status %i (%s) as "%s"', async (status, code, expectedText) => {
    const { api } = await renderImport({ imports: [buildImport()] });
    api.setError('DELETE /imports/:id', status, code);

    await undoImport();

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
